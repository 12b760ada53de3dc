import { splitWhere } from "../../collections";
import { heightOf, intersection, widthOf } from "../layout/geometry";
import type { Box, Graphic } from "../layout/printedPage";
import {
  boxAround,
  combine,
  type Matrix,
  moveBox,
  movePoint,
  type Point,
  type Sheet,
} from "./pageSpace";
import { pdfium, scratch, scratchFloat, scratchInteger } from "./pdfium";

const OBJECT = { text: 1, path: 2, image: 3, shading: 4, form: 5 };
const SEGMENT = { curve: 1, move: 2 };
const MAX_RULE_THICKNESS = 3;
const MAX_RECTANGLE_SEGMENTS = 6;
const MAX_GRID_SEGMENTS = 2000;
const NEARLY_WHITE = 250;

interface Segment extends Point {
  type: number;
}

export interface PageObjects {
  graphics: Graphic[];
  /** Each text object's place in the drawing order. */
  textOrder: Map<number, number>;
}

export function readPageObjects(page: number, sheet: Sheet): PageObjects {
  const found: PageObjects = { graphics: [], textOrder: new Map() };
  const visible = { left: 0, top: 0, right: sheet.width, bottom: sheet.height };
  const count = pdfium.FPDFPage_CountObjects(page);
  for (let index = 0; index < count; index++) {
    visit(pdfium.FPDFPage_GetObject(page, index), sheet.matrix, visible, found);
  }
  return found;
}

function visit(object: number, toSheet: Matrix, outerClip: Box, found: PageObjects): void {
  const type = pdfium.FPDFPageObj_GetType(object);
  if (type === OBJECT.text) {
    found.textOrder.set(object, found.textOrder.size);
    return;
  }
  const clip = readClips(object, toSheet).reduce(intersection, outerClip);
  if (type === OBJECT.form) {
    const formToSheet = combine(readMatrix(object), toSheet);
    const count = pdfium.FPDFFormObj_CountObjects(object);
    for (let index = 0; index < count; index++) {
      visit(pdfium.FPDFFormObj_GetObject(object, index), formToSheet, clip, found);
    }
    return;
  }
  for (const graphic of readGraphics(object, type, toSheet)) {
    const box = intersection(graphic, clip);
    if (widthOf(box) >= 0 && heightOf(box) >= 0) found.graphics.push({ ...graphic, ...box });
  }
}

function readGraphics(object: number, type: number, toSheet: Matrix): Graphic[] {
  if (type === OBJECT.path) return readPath(object, toSheet);
  return [{ ...readBounds(object, toSheet), shape: type === OBJECT.image ? "image" : "panel" }];
}

function readPath(path: number, toSheet: Matrix): Graphic[] {
  pdfium.FPDFPath_GetDrawMode(path, scratch, scratch + 4);
  const [fills, strokes] = [0, 1].map(scratchInteger);
  const isStroked = strokes !== 0 && showsOnPaper(path, pdfium.FPDFPageObj_GetStrokeColor);
  const isFilled = fills !== 0 && showsOnPaper(path, pdfium.FPDFPageObj_GetFillColor);
  if (!isStroked && !isFilled) return [];

  const count = pdfium.FPDFPath_CountSegments(path);
  if (count > MAX_GRID_SEGMENTS) return [{ ...readBounds(path, toSheet), shape: "drawing" }];
  const pathToSheet = combine(readMatrix(path), toSheet);
  const segments = Array.from({ length: count }, (_, index) =>
    readSegment(pdfium.FPDFPath_GetPathSegment(path, index), pathToSheet),
  );
  return shapesOf(segments, isStroked);
}

function shapesOf(segments: Segment[], isStroked: boolean): Graphic[] {
  const outlines = splitWhere(segments, (_, segment) => segment.type === SEGMENT.move);
  const isSquare =
    segments.every(({ type }) => type !== SEGMENT.curve) &&
    outlines.every((outline) => isThin(boxAround(outline)) || strokesOf(outline).every(isOnAxis));
  if (!isSquare) return [{ ...boxAround(segments), shape: "drawing" }];

  return outlines.flatMap((outline): Graphic[] => {
    const box = boxAround(outline);
    if (isThin(box)) return [{ ...box, shape: "rule" }];
    if (outline.length <= MAX_RECTANGLE_SEGMENTS)
      return [{ ...box, shape: isStroked ? "frame" : "panel" }];
    return strokesOf(outline).map((stroke) => ({ ...stroke, shape: "rule" }));
  });
}

function strokesOf(outline: Point[]): Box[] {
  return outline.slice(1).map((point, index) => boxAround([outline[index], point]));
}

function isOnAxis(stroke: Box): boolean {
  return Math.min(widthOf(stroke), heightOf(stroke)) < 0.1;
}

function isThin(box: Box): boolean {
  return Math.min(widthOf(box), heightOf(box)) <= MAX_RULE_THICKNESS;
}

function showsOnPaper(path: number, readColor: typeof pdfium.FPDFPageObj_GetFillColor): boolean {
  const isPlainColor = readColor(path, scratch, scratch + 4, scratch + 8, scratch + 12);
  const [red, green, blue, alpha] = [0, 1, 2, 3].map(scratchInteger);
  return !isPlainColor || (alpha > 0 && Math.min(red, green, blue) < NEARLY_WHITE);
}

function readClips(object: number, toSheet: Matrix): Box[] {
  const clip = pdfium.FPDFPageObj_GetClipPath(object);
  return Array.from({ length: pdfium.FPDFClipPath_CountPaths(clip) }, (_, path) => {
    const length = pdfium.FPDFClipPath_CountPathSegments(clip, path);
    const corners = Array.from({ length }, (_, index) =>
      readSegment(pdfium.FPDFClipPath_GetPathSegment(clip, path, index), toSheet),
    );
    return boxAround(corners);
  });
}

function readSegment(segment: number, toSheet: Matrix): Segment {
  pdfium.FPDFPathSegment_GetPoint(segment, scratch, scratch + 4);
  const { x, y } = movePoint({ x: scratchFloat(0), y: scratchFloat(1) }, toSheet);
  return { x, y, type: pdfium.FPDFPathSegment_GetType(segment) };
}

function readBounds(object: number, toSheet: Matrix): Box {
  pdfium.FPDFPageObj_GetBounds(object, scratch, scratch + 4, scratch + 8, scratch + 12);
  const [left, bottom, right, top] = [0, 1, 2, 3].map(scratchFloat);
  return moveBox({ left, top, right, bottom }, toSheet);
}

function readMatrix(object: number): Matrix {
  pdfium.FPDFPageObj_GetMatrix(object, scratch);
  return [0, 1, 2, 3, 4, 5].map(scratchFloat) as Matrix;
}
