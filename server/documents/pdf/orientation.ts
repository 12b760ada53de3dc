import { commonest } from "../../collections";
import { isIdeographic } from "../layout/writing";
import type { Glyph } from "./glyphs";
import { type Matrix, moveBox, movePoint, wrapTurns } from "./pageSpace";

// All in ems.
const BASELINE_BELOW_CENTRE = 0.3;
const MAX_DRIFT = 0.4;
const MAX_ADVANCE = 1.4;

/** Both are clockwise quarter turns of the page. They differ only for vertical writing. */
export interface Orientation {
  /** What stands the glyphs, and so the pictures, upright. */
  glyphTurns: number;
  /** What makes the lines run across the page and follow each other downwards. */
  lineTurns: number;
}

/** Goes by the text itself, since a page's declared rotation may well show it sideways. */
export function findOrientation(glyphs: Glyph[]): Orientation {
  const glyphTurns = commonest(glyphs, (glyph) => glyph.setting.turns) ?? 0;
  const ideographs = glyphs.filter((glyph) => isIdeographic(glyph.text));
  const stacked = ideographs.filter((glyph, index) => isStacked(ideographs[index - 1], glyph));
  const isVertical = stacked.length > glyphs.length / 2;
  return { glyphTurns, lineTurns: wrapTurns(isVertical ? glyphTurns - 1 : glyphTurns) };
}

/** Parts the glyphs that run with the page's lines from those that run across them. */
export function partByDirection(
  glyphs: Glyph[],
  { glyphTurns, lineTurns }: Orientation,
): { along: Glyph[]; across: Glyph[] } {
  const along: Glyph[] = [];
  const across: Glyph[] = [];
  glyphs.forEach((glyph, index) => {
    const neighbours = [glyphs[index - 1], glyphs[index + 1]];
    const isAlong =
      glyphTurns === lineTurns
        ? glyph.setting.turns === lineTurns && !isWrittenDownwards(glyph, neighbours)
        : glyph.setting.turns === lineTurns || !isWrittenAcross(glyph, neighbours);
    (isAlong && !glyph.setting.isDiagonal ? along : across).push(glyph);
  });
  return { along, across };
}

export function turnGlyph(glyph: Glyph, matrix: Matrix): Glyph {
  return { ...glyph, ...moveBox(glyph, matrix), ...movePoint(glyph, matrix) };
}

/** Glyphs of a vertical line share a centre, not a baseline, so each is given a full square. */
export function squareUp(glyph: Glyph): Glyph {
  const { size } = glyph.setting;
  const y = (glyph.top + glyph.bottom) / 2 + BASELINE_BELOW_CENTRE * size;
  if (!isIdeographic(glyph.text)) return { ...glyph, y };
  const centre = (glyph.left + glyph.right) / 2;
  return { ...glyph, y, left: centre - size / 2, right: centre + size / 2 };
}

function isWrittenDownwards(glyph: Glyph, neighbours: (Glyph | undefined)[]): boolean {
  return (
    isIdeographic(glyph.text) &&
    neighbours.some((other) => isStacked(other, glyph)) &&
    !neighbours.some((other) => isAbreast(other, glyph))
  );
}

function isWrittenAcross(glyph: Glyph, neighbours: (Glyph | undefined)[]): boolean {
  return (
    neighbours.some((other) => isAbreast(other, glyph)) &&
    !neighbours.some((other) => isStacked(other, glyph))
  );
}

function isStacked(other: Glyph | undefined, glyph: Glyph): boolean {
  if (!other) return false;
  const { sideways, downwards } = stepInEms(other, glyph);
  return sideways < MAX_DRIFT && downwards > MAX_DRIFT && downwards < MAX_ADVANCE;
}

function isAbreast(other: Glyph | undefined, glyph: Glyph): boolean {
  if (other?.setting.size !== glyph.setting.size) return false;
  const { sideways, downwards } = stepInEms(other, glyph);
  return downwards < MAX_DRIFT && sideways < MAX_ADVANCE;
}

function stepInEms(from: Glyph, to: Glyph): { sideways: number; downwards: number } {
  const x = Math.abs(to.x - from.x) / to.setting.size;
  const y = Math.abs(to.y - from.y) / to.setting.size;
  return to.setting.turns % 2 === 0 ? { sideways: x, downwards: y } : { sideways: y, downwards: x };
}
