import { mainScript } from "@twinleaf/core/scripts";
import { sumOf, without } from "../../collections";
import { overlapAcross } from "../../documents/layout/geometry";
import { textOf } from "../reading/readings";
import { type ReadLine, usualOf } from "../reading/readLines";
import { best, isWithin } from "../statistics";

/** How far a measured size may be off. A few letters give a rougher measure than a full line. */
const SAME_SIZE_RATIO = { long: 1.08, short: 1.17 };
/** Arabic letters have no common height to measure. */
const SAME_ARABIC_SIZE_RATIO = { long: 1.2, short: 1.45 };
const MIN_LONG_LETTERS = 20;

/** In type sizes. */
const MAX_LEADING = 1.6;
const SAME_LEADING_RATIO = 1.15;

/** Measured sizes scatter, and the layout would start a new block at each change. */
export function withSteadySizes(lines: ReadLine[]): ReadLine[] {
  const snapped = snapSizes(lines);
  return snapped.map((line) => ({ ...line, size: sizeAround(line, snapped) ?? line.size }));
}

/** The size of the lines above and below, where the line stands evenly between two alike. */
function sizeAround(line: ReadLine, lines: ReadLine[]): number | undefined {
  const [above, below] = [-1, 1].map((direction) =>
    lines.find((other) => {
      const leading = (direction * (other.baseline - line.baseline)) / other.size;
      return leading > 0.5 && leading < MAX_LEADING && overlapAcross(line.shape, other.shape) > 0;
    }),
  );
  if (!above || above.size !== below?.size) return undefined;
  const isEven = isWithin(
    SAME_LEADING_RATIO,
    line.baseline - above.baseline,
    below.baseline - line.baseline,
  );
  return isEven ? above.size : undefined;
}

/** The sizes near the commonest become exactly it, and so on with the rest. */
function snapSizes(lines: ReadLine[]): ReadLine[] {
  if (lines.length === 0) return [];
  const tolerances = lines.map(toleranceOf);
  const near = (size: number): ReadLine[] =>
    lines.filter((line, at) => isWithin(tolerances[at], line.size, size));
  const commonest = best(lines, ({ size }) => sumOf(near(size), (line) => line.letterCount));
  const size = usualOf(near(commonest.size), (line) => line.size);
  const alike = near(size);
  return [...alike.map((line) => ({ ...line, size })), ...snapSizes(without(lines, alike))];
}

function toleranceOf({ phrases, letterCount }: ReadLine): number {
  const isArabic = mainScript(textOf(phrases.flat())) === "arabic";
  const ratios = isArabic ? SAME_ARABIC_SIZE_RATIO : SAME_SIZE_RATIO;
  return letterCount < MIN_LONG_LETTERS ? ratios.short : ratios.long;
}
