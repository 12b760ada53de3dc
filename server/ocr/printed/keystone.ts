import { median } from "../../documents/layout/collections";
import { heightOf, middleOf, union, widthOf } from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";
import { best } from "../statistics";

const MAX_SLANT = 0.12;
const SLANT_STEP = 0.004;
/** In heights of a line: how far apart two line ends may be and still stand at one margin. */
const FLUSH = 0.4;
const MIN_LINES = 5;

/** How far the page's upright edges lean, in pixels sideways for each pixel down. */
interface Slants {
  left: number;
  right: number;
}

export interface Keystone {
  /** Where a point would lie from the left, had the camera faced the page squarely. */
  squareX(x: number, y: number): number;
  /** How much too large the type looks at this height. */
  scaleAt(y: number): number;
}

/** A tilted camera makes the margins lean. The slants at which most line ends stand flush undo it. */
export function findKeystone(lines: Box[]): Keystone {
  const area = union(lines);
  const steps = lines.length < MIN_LINES ? 0 : MAX_SLANT / SLANT_STEP;
  const slants = Array.from({ length: 2 * steps + 1 }, (_, at) => (at - steps) * SLANT_STEP);
  const tolerance = FLUSH * median(lines.map(heightOf));
  const scoreOf = (left: number, right: number): number => {
    // Ragged ends fall in line by chance at some slant, so a slant has to earn its place.
    const cost =
      25 * (Math.abs(left) + Math.abs(right)) +
      50 * Math.abs(left - right) +
      (left === right ? 0 : 2);
    return flushEnds(lines, keystoneOf({ left, right }, area), tolerance) - cost;
  };
  const shared = best(slants, (slant) => scoreOf(slant, slant));
  const right = best(slants, (slant) => scoreOf(shared, slant));
  const left = best(slants, (slant) => scoreOf(slant, right));
  return keystoneOf({ left, right }, area);
}

function keystoneOf({ left, right }: Slants, area: Box): Keystone {
  const stretchAt = (y: number): number =>
    Math.max(0.5, 1 + ((right - left) * (y - middleOf(area))) / widthOf(area));
  return {
    squareX: (x, y) => area.left + (x - area.left - left * (y - middleOf(area))) / stretchAt(y),
    // What is further away is both narrower and more foreshortened.
    scaleAt: (y) => stretchAt(y) ** 2,
  };
}

/** Counts the ends that have several others flush with them. */
function flushEnds(lines: Box[], { squareX }: Keystone, tolerance: number): number {
  let count = 0;
  for (const side of ["left", "right"] as const) {
    const ends = new Float64Array(lines.map((line) => squareX(line[side], middleOf(line)))).sort();
    for (let at = 0, from = 0; at < ends.length; at++) {
      while (ends[at] - ends[from] > tolerance) from++;
      count += Math.max(0, Math.log2((at - from + 1) / 3));
    }
  }
  return count;
}
