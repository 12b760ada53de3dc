import type { Box } from "../layout/printedPage";
import { pdfium, scratch, scratchFloat } from "./pdfium";

export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The visible page before any rotation. `matrix` leads from PDF's space to its top left corner. */
export interface Sheet extends Size {
  matrix: Matrix;
}

export function readSheet(page: number): Sheet {
  pdfium.FPDF_GetPageBoundingBox(page, scratch);
  const [left, top, right, bottom] = [0, 1, 2, 3].map(scratchFloat);
  return { width: right - left, height: top - bottom, matrix: [1, 0, 0, -1, -left, top] };
}

export function movePoint({ x, y }: Point, matrix: Matrix): Point {
  return {
    x: matrix[0] * x + matrix[2] * y + matrix[4],
    y: matrix[1] * x + matrix[3] * y + matrix[5],
  };
}

export function boxAround(points: Point[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

export function moveBox({ left, top, right, bottom }: Box, matrix: Matrix): Box {
  return boxAround([
    movePoint({ x: left, y: top }, matrix),
    movePoint({ x: right, y: top }, matrix),
    movePoint({ x: left, y: bottom }, matrix),
    movePoint({ x: right, y: bottom }, matrix),
  ]);
}

/** The matrix that applies `first`, then `second`. */
export function combine(first: Matrix, second: Matrix): Matrix {
  const [a, b, c, d, e, f] = first;
  const [g, h, i, j] = second;
  const { x, y } = movePoint({ x: e, y: f }, second);
  return [a * g + b * i, a * h + b * j, c * g + d * i, c * h + d * j, x, y];
}

export function wrapTurns(turns: number): number {
  return ((turns % 4) + 4) % 4;
}

/** A page after so many clockwise quarter turns, and the matrix that leads there. */
export function turn({ width, height }: Size, turns: number): Sheet {
  const sheets: Sheet[] = [
    { width, height, matrix: [1, 0, 0, 1, 0, 0] },
    { width: height, height: width, matrix: [0, 1, -1, 0, height, 0] },
    { width, height, matrix: [-1, 0, 0, -1, width, height] },
    { width: height, height: width, matrix: [0, -1, 1, 0, 0, width] },
  ];
  return sheets[wrapTurns(turns)];
}
