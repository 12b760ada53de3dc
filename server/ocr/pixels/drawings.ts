import { groupBy, sumOf } from "../../collections";
import { heightOf, middleOf, widthOf } from "../../documents/layout/geometry";
import type { Blot } from "./blots";
import { surrounds } from "./boxes";

/** In pixels. */
const MAX_LETTER_HEIGHT = 400;
// In heights of the page's usual letter.
const MIN_DRAWING_HEIGHT = 2.5;
const MIN_RULE_LENGTH = 5;
const RULE_HEIGHT = { sure: 0.5, max: 1.5 };
const MIN_RULED_RUN = 2;
const MAX_HOLLOW_WIDTH = 12;

const MIN_UPRIGHT_RULE_SLENDERNESS = 15;
// Shares of a blot's box that are inked.
const MIN_LETTER_COVERAGE = 0.12;
const MAX_GRID_COVERAGE = 0.25;
/** A Chinese character such as 圖 surrounds a few blots; a frame surrounds many. */
const MAX_SURROUNDED = 8;

/** A level line: lower than any word, or made of longer runs. */
export function isRule(blot: Blot, letterHeight: number): boolean {
  const height = heightOf(blot) / letterHeight;
  if (widthOf(blot) < MIN_RULE_LENGTH * letterHeight || height > RULE_HEIGHT.max) return false;
  return height < RULE_HEIGHT.sure || blot.area / blot.runs.length > MIN_RULED_RUN * letterHeight;
}

/** A frame, a grid, an upright rule or a picture: too tall for the text, and unlike a headline. */
export function isDrawing(blot: Blot, blots: Blot[], letterHeight: number): boolean {
  if (heightOf(blot) > MAX_LETTER_HEIGHT) return true;
  if (heightOf(blot) < MIN_DRAWING_HEIGHT * letterHeight) return false;
  return (
    heightOf(blot) > MIN_UPRIGHT_RULE_SLENDERNESS * widthOf(blot) ||
    coverageOf(blot) < MIN_LETTER_COVERAGE ||
    blots.filter((other) => surrounds(blot, other)).length > MAX_SURROUNDED
  );
}

/** The loose strokes in a picture's narrow hollows. What a frame or a grid holds is text. */
export function loosePartsOf(drawing: Blot, blots: Blot[], letterHeight: number): Blot[] {
  if (isGrid(drawing, letterHeight)) return [];
  const rows = groupBy(drawing.runs, (run) => run.top);
  return blots.filter((blot) => {
    if (!surrounds(drawing, blot)) return false;
    const row = rows[Math.floor(middleOf(blot)) - drawing.top];
    const after = row.findIndex((run) => run.left > blot.left);
    return after > 0 && row[after].left - row[after - 1].right < MAX_HOLLOW_WIDTH * letterHeight;
  });
}

function isGrid(drawing: Blot, letterHeight: number): boolean {
  const ruled = drawing.runs.filter((run) => widthOf(run) > MIN_RULED_RUN * letterHeight);
  return coverageOf(drawing) < MAX_GRID_COVERAGE && sumOf(ruled, widthOf) > drawing.area / 4;
}

function coverageOf(blot: Blot): number {
  return blot.area / (widthOf(blot) * heightOf(blot));
}
