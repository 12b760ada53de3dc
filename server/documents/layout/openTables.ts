import { groupBy, last, shareOf, splitWhere, without } from "../../collections";
import { holds, overlapAcross, type Span, spanOf, union } from "./geometry";
import type { Vocabulary } from "./hyphens";
import { hasLeader, isCode, isLarger, isProse, type Line } from "./line";
import { type Extraction, type Passage, toInset } from "./passage";
import { readGrid } from "./tableGrid";

const MIN_ROWS = 3;
const MAX_ROW_GAP_IN_EMS = 2;
const MAX_WRAP_GAP_IN_EMS = 0.5;

interface Row {
  entries: Line[];
  /** The further lines of entries that wrap. */
  wrapped: Line[];
}

/** Finds tables without rules: three or more rows whose entries leave a gutter in common. */
export function extractOpenTables(lines: Line[], vocabulary: Vocabulary): Extraction {
  const printedLines = groupBy(lines, (line) => line.source);
  const single = printedLines.filter((entries) => entries.length === 1).flat();
  const rows = printedLines
    .filter((entries) => entries.length > 1 && !entries.some((entry) => hasLeader(entry.text)))
    .map((entries) => entries.sort((a, b) => a.left - b.left))
    .map((entries) => ({ entries, wrapped: findWrapped(entries, single) }))
    .sort((a, b) => a.entries[0].source - b.entries[0].source);

  const insets: Passage[] = [];
  let rest = lines;
  for (const run of splitWhere(rows, (above, below) => !follows(above, below)).filter(isTabular)) {
    const box = union(run.flatMap(linesOf));
    const inside = rest.filter((line) => holds(box, line));
    const { cells, rowCount, columnCount, isClear } = readGrid(inside, [], vocabulary);
    if (!isClear || columnCount < 2 || rowCount < MIN_ROWS) continue;
    insets.push({ ...toInset(box, "tableCell", []), cells });
    rest = without(rest, inside);
  }
  return { insets, rest };
}

/** Columns of running text, and code with its comments lined up, have gutters too. */
function isTabular(rows: Row[]): boolean {
  return (
    (rows.length >= MIN_ROWS || rows[0].entries.length > 2) &&
    shareOf(rows, ({ entries }) => entries.filter(isWordy).length > 1) < 0.5 &&
    shareOf(rows, ({ entries }) => entries.every(isCode)) < 0.5
  );
}

function isWordy(line: Line): boolean {
  return isProse(line) || line.words.length >= 4;
}

/** The lines under a row that keep to its columns. In a row of two, only the second entry wraps. */
function findWrapped(entries: Line[], candidates: Line[]): Line[] {
  const [first] = entries;
  const isWide = entries.length > 2;
  const maxGap = (isWide ? MAX_ROW_GAP_IN_EMS : MAX_WRAP_GAP_IN_EMS) * first.size;
  const span = spanOf(entries);
  const wrapped: Line[] = [];
  let { bottom } = first;
  for (const line of candidates) {
    if (line.baseline <= first.bottom || overlapAcross(line, span) <= 0) continue;
    const column = entries.findLastIndex((entry) => entry.left < line.left + line.size / 2);
    const fits = column >= (isWide ? 0 : 1) && line.right < (entries[column + 1]?.left ?? Infinity);
    if (!fits || line.top - bottom > maxGap || isLarger(line, last(entries).size)) break;
    wrapped.push(line);
    bottom = line.bottom;
  }
  // A last line at the left margin is more likely the text after the table.
  return wrapped.slice(0, wrapped.findLastIndex((line) => line.left > first.right) + 1);
}

function follows(above: Row, below: Row): boolean {
  const [first] = below.entries;
  const gap = first.top - union(linesOf(above)).bottom;
  return (
    first.baseline > above.entries[0].baseline &&
    gap < MAX_ROW_GAP_IN_EMS * first.size &&
    guttersOf(above).some((a) => guttersOf(below).some((b) => overlapAcross(a, b) > first.size / 2))
  );
}

function guttersOf({ entries }: Row): Span[] {
  return entries
    .slice(1)
    .map((entry, index) => ({ left: entries[index].right, right: entry.left }));
}

function linesOf({ entries, wrapped }: Row): Line[] {
  return [...entries, ...wrapped];
}
