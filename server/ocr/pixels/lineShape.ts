import { median } from "../../collections";
import { centreOf, grow, heightOf, union } from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";
import { weightedQuantile } from "../statistics";
import { type Blot, strokeWidthOf } from "./blots";
import { type GreyImage, WHITE } from "./greyImage";
import { isLetterHigh } from "./ink";
import type { TextLine } from "./textLines";

/** What a line's ink tells before it is read. Lengths are in pixels. */
export interface LineShape extends Box {
  /** From the left. */
  blots: Omit<Blot, "runs">[];
  /** The foot of the rows thick with ink, where the line is set in an alphabet. */
  baseline: number;
  /** The height of those rows: that of an "x", or of an "X" in a line of capitals. */
  coreHeight: number;
  /** The row with the most ink, along which Arabic letters join. */
  densestRow: number;
  /** The rows that hold all the ink but for stray ends. */
  inkTop: number;
  inkBottom: number;
  strokeWidth: number;
  /** From 0 for white to 255. */
  darkness: number;
}

/** In heights of the line. Ink further outside it is accents or reading aids. */
const MAX_OVERSHOOT = 0.15;
/** Of a typical row's ink. */
const MIN_THICK_SHARE = 0.55;
const STRAY_INK_SHARE = 0.015;

export function shapeOf(line: TextLine, image: GreyImage): LineShape {
  const box = grow(line, Math.round(MAX_OVERSHOOT * heightOf(line)));
  const inkOfRow = countInkByRow(line, box);
  const core = thickRows(inkOfRow);
  const rowAtShare = (share: number): number =>
    weightedQuantile(
      [...inkOfRow.keys()],
      (row) => box.top + row,
      (row) => inkOfRow[row],
      share,
    );
  return {
    ...line,
    blots: line.blots
      .map((blot) => ({ ...union([blot]), area: blot.area }))
      .sort((a, b) => a.left - b.left),
    baseline: box.top + core.end,
    coreHeight: core.end - core.start,
    densestRow: box.top + inkOfRow.indexOf(Math.max(...inkOfRow)),
    inkTop: rowAtShare(STRAY_INK_SHARE),
    inkBottom: rowAtShare(1 - STRAY_INK_SHARE) + 1,
    strokeWidth: strokeWidthOf(line.blots),
    darkness: median(line.blots.filter(isLetterHigh).map((blot) => darknessOf(blot, image))),
  };
}

function countInkByRow(line: TextLine, { top, bottom }: Box): number[] {
  // Counted in full, an underline would pass for the foot of the letters.
  const longestStroke = Math.ceil(heightOf(line) / 2);
  const inkOfRow = new Array<number>(bottom - top).fill(0);
  for (const blot of line.blots) {
    for (const run of blot.runs) {
      if (run.top < top || run.top >= bottom) continue;
      inkOfRow[run.top - top] += Math.min(run.right - run.left, longestStroke);
    }
  }
  return inkOfRow;
}

function darknessOf({ runs }: Blot, { pixels, width }: GreyImage): number {
  const greys = runs.map((run) => pixels[run.top * width + Math.floor(centreOf(run))]);
  return WHITE - greys.reduce((darkest, grey) => Math.min(darkest, grey));
}

/** Measured to a fraction of a row, since an "x" may be only a dozen rows high. */
function thickRows(inkOfRow: number[]): { start: number; end: number } {
  const level =
    MIN_THICK_SHARE *
    weightedQuantile(
      inkOfRow,
      (ink) => ink,
      (ink) => ink,
    );
  const first = inkOfRow.findIndex((ink) => ink >= level);
  const last = inkOfRow.findLastIndex((ink) => ink >= level);
  const overhang = (inside: number, outside = 0): number => (inside - level) / (inside - outside);
  return {
    start: first + 0.5 - overhang(inkOfRow[first], inkOfRow[first - 1]),
    end: last + 0.5 + overhang(inkOfRow[last], inkOfRow[last + 1]),
  };
}
