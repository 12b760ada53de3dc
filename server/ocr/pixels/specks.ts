import { areaOf, heightOf, widthOf } from "../../documents/layout/geometry";
import { weightedQuantile } from "../statistics";
import type { LineShape } from "./lineShape";

/** A line with this many letters is read whatever it looks like, as a pale caption must be. */
const MIN_TRUSTED_LETTERS = 6;
/** Of the body text's height, stroke width and darkness. */
const MIN_SHARE = { height: 0.4, strokeWidth: 0.5, darkness: 0.55 };

/** Of its box. The dots of a border and the bars of a chart are solid. */
const MAX_LETTER_COVERAGE = 0.75;

/** Leaves out scraps that are much smaller, finer or paler than the text: dust, hatching, grain. */
export function withoutSpecks(lines: LineShape[]): LineShape[] {
  if (lines.length === 0) return [];
  const usual = (valueOf: (line: LineShape) => number): number =>
    weightedQuantile(lines, valueOf, (line) => roughLetterCount(line) ** 2);
  const minHeight = MIN_SHARE.height * usual(heightOf);
  const minStrokeWidth = MIN_SHARE.strokeWidth * usual((line) => line.strokeWidth);
  const minDarkness = MIN_SHARE.darkness * usual((line) => line.darkness);
  return lines.filter(
    (line) =>
      roughLetterCount(line) >= MIN_TRUSTED_LETTERS ||
      (heightOf(line) >= minHeight &&
        line.strokeWidth >= minStrokeWidth &&
        line.darkness >= minDarkness),
  );
}

/** A streak is long but has few blots; a patch of grain has many but is not long. */
export function roughLetterCount(line: LineShape): number {
  const letters = line.blots.filter(
    (blot) => heightOf(blot) > heightOf(line) / 2 && blot.area < MAX_LETTER_COVERAGE * areaOf(blot),
  );
  return Math.min(widthOf(line) / heightOf(line), 2 * letters.length);
}
