// Measures the break between two lines, for paragraphs.ts to judge.
import { groupBy, median, splitWhere } from "../../collections";
import { centreOf, overlapAcross, spanOf, widthOf } from "./geometry";
import { readListMarker } from "./labels";
import { isProse, type Line } from "./line";
import { endsClause, endsSentence, isWrittenWithoutSpaces, startsInLowerCase } from "./writing";

// All in ems.
export const FLUSH = 0.25;
export const RAGGED_SLACK = 4;
export const MAX_INDENT = 4;
const USUAL_LEADING = 1.35;
const WORD_SPACE = 0.3;

export interface Seam {
  above: Line;
  below: Line;
  following?: Line;
  /** How much further in `below` starts, in ems. */
  indent: number;
  /** How much of `above` was still free after the first word of `below`, in ems. */
  room: number;
  /** How much further apart the two are than the lines of a paragraph, in ems. */
  extraLeading: number;
}

type Pair = Pick<Seam, "above" | "below">;

/** Gives a function that measures the seam above a line of one of the page's stacks. */
export function createSeamGauge(stacks: Line[][]): (stack: Line[], index: number) => Seam {
  const wraps = stacks.flatMap(pairsOf).filter(runsOn);
  const fullLines = wraps.map(({ above }) => above).filter(isProse);
  const leadingOfSize = new Map(
    groupBy(wraps, sizeOf).map((pairs) => [sizeOf(pairs[0]), median(pairs.map(leadingOf))]),
  );

  return (stack, index) => {
    const [above, below, following] = stack.slice(index - 1, index + 2);
    const pair = { above, below };
    const nearby = stack.slice(Math.max(0, index - 3), index + 2);
    // The lines close by know best, since one page can set the same size at several leadings.
    const leadings = pairsOf(nearby).filter(runsOn).map(leadingOf);
    const usual = leadings.length > 1 ? median(leadings) : leadingOfSize.get(sizeOf(pair));
    return {
      above,
      below,
      following,
      indent: (below.left - above.left) / below.size,
      room: roomAt(pair, nearby, fullLines),
      extraLeading: leadingOf(pair) - (usual ?? USUAL_LEADING),
    };
  };
}

export function areCentred([first, ...others]: Line[]): boolean {
  return others.every((line) => Math.abs(centreOf(line) - centreOf(first)) < FLUSH * first.size);
}

function roomAt({ above, below }: Pair, nearby: Line[], fullLines: Line[]): number {
  const [first] = splitWhere(below.words, (_, word) => word.hasSpaceBefore);
  const needed = isWrittenWithoutSpaces(below.text[0]) ? 2 * below.size : widthOf(spanOf(first));
  if (areCentred([above, below]) && Math.abs(above.left - below.left) > below.size) {
    return endsSentence(above.text) ? (widthOf(below) - widthOf(above) - needed) / above.size : 0;
  }
  return (rightMarginOf(above, nearby, fullLines) - above.right - needed) / above.size - WORD_SPACE;
}

/** Only a line that had to wrap shows where the margin is: one close by, or else in the column. */
function rightMarginOf(line: Line, nearby: Line[], fullLines: Line[]): number {
  const { right } = spanOf(nearby);
  if (nearby.slice(0, -1).some((other) => isProse(other) && !endsClause(other.text))) return right;
  const column = fullLines.filter((other) => sharesMargin(other, line));
  if (column.length > 0) return Math.max(right, median(column.map((other) => other.right)));
  const isLineByLine = nearby.length > 2 && nearby.every((other) => endsSentence(other.text));
  return isLineByLine ? Infinity : right;
}

function sharesMargin(a: Line, b: Line): boolean {
  return (
    a.size === b.size && overlapAcross(a, b) > 0 && Math.abs(a.left - b.left) < MAX_INDENT * a.size
  );
}

/** Whether a pair of lines is plainly within one paragraph. */
function runsOn({ above, below }: Pair): boolean {
  if (above.right < below.right - RAGGED_SLACK * above.size) return false;
  const isCaselessProse = isProse(above) && /^\p{Lo}/u.test(below.text);
  return (
    (startsInLowerCase(below.text) || isCaselessProse) &&
    !endsClause(above.text) &&
    !readListMarker(below.text)
  );
}

function pairsOf(lines: Line[]): Pair[] {
  return lines.slice(1).map((below, index) => ({ above: lines[index], below }));
}

function sizeOf({ below }: Pair): number {
  return Math.round(below.size);
}

function leadingOf({ above, below }: Pair): number {
  return (below.baseline - above.baseline) / Math.max(above.size, below.size);
}
