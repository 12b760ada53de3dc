import { groupBy, minBy } from "../../collections";
import { indexByBaseline } from "./baselineIndex";
import { overlapAcross, widthOf } from "./geometry";
import { isSameSize, type Line } from "./line";
import { MAX_INDENT } from "./seams";

/** Double spacing, in ems from one baseline to the next. */
const MAX_LEADING = 2.6;
const MAX_CODE_SIZE_RATIO = 1.25;

/** Groups lines of one size that stand directly under each other: the makings of paragraphs. */
export function toStacks(lines: Line[]): Line[][] {
  const linesBetween = indexByBaseline(lines);
  const fromTop = linesBetween(-Infinity, Infinity);
  const topOf = new Map<Line, Line>();
  for (const line of fromTop) {
    const reach = MAX_LEADING * line.size;
    const above = nearest(line, linesBetween(line.baseline - reach, line.baseline - line.size / 2));
    const isLinked =
      above !== undefined &&
      isOfOneType(above, line) &&
      nearest(above, linesBetween(above.baseline + above.size / 2, above.baseline + reach)) ===
        line;
    topOf.set(line, (isLinked && topOf.get(above)) || line);
  }
  return groupBy(fromTop, (line) => topOf.get(line));
}

/** Of several lines in the nearest row, the one that starts most nearly where this one does. */
function nearest(line: Line, candidates: Line[]): Line | undefined {
  return minBy(
    candidates.filter((other) => overlapAcross(line, other) > 0 || isIndentedPast(line, other)),
    (other) => Math.abs(other.baseline - line.baseline) + Math.abs(other.left - line.left) / 100,
  );
}

/** A paragraph's last line can be shorter than the indent of the line above it. */
function isIndentedPast(a: Line, b: Line): boolean {
  const [upper, lower] = a.baseline < b.baseline ? [a, b] : [b, a];
  const indent = upper.left - lower.left;
  return indent > 0 && indent < MAX_INDENT * upper.size && widthOf(upper) > 3 * indent;
}

/** Code or an address within a paragraph is often set a little smaller, and can fill a line. */
function isOfOneType(a: Line, b: Line): boolean {
  if (isSameSize(a, b)) return true;
  const isClose = Math.max(a.size, b.size) < MAX_CODE_SIZE_RATIO * Math.min(a.size, b.size);
  return isClose && !a.isBold && !b.isBold && a.font?.isMonospaced !== b.font?.isMonospaced;
}
