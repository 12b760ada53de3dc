import { median, range, sumOf } from "../../collections";
import { heightOf, middleOf, union, widthOf } from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";
import { best } from "../statistics";

// Slants are in pixels sideways for each pixel down.
const MAX_SLANT = 0.12;
const SLANT_STEP = 0.003;
const SLANTS = range(-MAX_SLANT / SLANT_STEP, MAX_SLANT / SLANT_STEP + 1).map(
  (step) => step * SLANT_STEP,
);
/** In heights of a line: how far apart two line ends may be and still stand at one margin. */
const FLUSH = 0.3;
const MIN_MARGIN_LINES = 3;
/** Ragged ends fall in line by chance at some slant, so it has to earn these many flush ends. */
const COST = { ofSlant: 50, ofTaperALine: 0.15, ofTaper: 2 };

interface Slants {
  left: number;
  right: number;
}

export interface Keystone {
  /** Where a point would lie from the left, had the camera faced the page squarely. */
  squareX(x: number, y: number): number;
  /** How much too large the type looks this far down. */
  scaleAt(y: number): number;
}

/** A tilted camera makes the margins lean. The slants at which most line ends are flush undo it. */
export function findKeystone(lines: Box[]): Keystone {
  const area = union(lines);
  const scoreOf = (left: number, right: number): number =>
    flushEnds(lines, keystoneOf({ left, right }, area)) -
    COST.ofSlant * Math.max(Math.abs(left), Math.abs(right)) -
    (left === right ? 0 : COST.ofTaper + COST.ofTaperALine * lines.length);

  const shared = best(SLANTS, (slant) => scoreOf(slant, slant));
  const right = best(SLANTS, (slant) => scoreOf(shared, slant));
  const left = best(SLANTS, (slant) => scoreOf(slant, right));
  return keystoneOf({ left, right }, area);
}

function keystoneOf({ left, right }: Slants, area: Box): Keystone {
  const stretchAt = (y: number): number =>
    Math.exp(((right - left) * (y - middleOf(area))) / widthOf(area));
  return {
    squareX: (x, y) => area.left + (x - area.left - left * (y - middleOf(area))) / stretchAt(y),
    // What is further away is both smaller and more foreshortened.
    scaleAt: (y) => stretchAt(y) ** 2,
  };
}

/** Each end counts for more, the more ends are flush with it. */
function flushEnds(lines: Box[], { squareX }: Keystone): number {
  const tolerance = FLUSH * median(lines.map(heightOf));
  return sumOf(["left", "right"] as const, (side) => {
    const ends = lines.map((line) => squareX(line[side], middleOf(line))).sort((a, b) => a - b);
    let score = 0;
    for (let at = 0, from = 0; at < ends.length; at++) {
      while (ends[at] - ends[from] > tolerance) from++;
      score += Math.max(0, Math.log2((at - from + 1) / MIN_MARGIN_LINES));
    }
    return score;
  });
}
