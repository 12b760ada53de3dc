import { sumOf, without } from "../../documents/layout/collections";
import { type ReadLine, usualOf } from "../reading/readLines";
import { best, isWithin } from "../statistics";

/** How far a measured size may be off. A few letters give a rougher measure than a full line. */
const SAME_SIZE_RATIO = { long: 1.08, short: 1.17 };
const MIN_LONG_LETTERS = 20;

/** Measured sizes scatter. Those near the commonest become exactly it, and so on with the rest. */
export function withSteadySizes(lines: ReadLine[]): ReadLine[] {
  if (lines.length === 0) return [];
  const near = (size: number): ReadLine[] =>
    lines.filter((line) =>
      isWithin(
        SAME_SIZE_RATIO[line.letterCount < MIN_LONG_LETTERS ? "short" : "long"],
        line.size,
        size,
      ),
    );
  const commonest = best(lines, ({ size }) => sumOf(near(size), (line) => line.letterCount));
  const size = usualOf(near(commonest.size), (line) => line.size);
  const alike = near(size);
  return [...alike.map((line) => ({ ...line, size })), ...withSteadySizes(without(lines, alike))];
}
