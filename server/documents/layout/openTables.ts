import { groupBy, last, shareOf, splitWhere, without } from "./collections";
import { holds, overlapAcross, type Span, union } from "./geometry";
import type { Vocabulary } from "./hyphens";
import { hasLeader, isProse, isSameSize, type Line } from "./line";
import { isCode } from "./paragraphs";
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
    const { cells, columnCount, isClear } = readGrid(inside, [], vocabulary);
    if (!isClear || columnCount < 2) continue;
    insets.push({ ...toInset(box, "tableCell", []), cells });
    rest = without(rest, inside);
  }
  return { insets, rest };
}

/** Columns of running text, and code with its comments lined up, have gutters too. */
function isTabular(rows: Row[]): boolean {
  return (
    rows.length >= MIN_ROWS &&
    shareOf(rows, ({ entries }) => entries.filter(isWordy).length > 1) < 0.5 &&
    shareOf(rows, ({ entries }) => entries.every(isCode)) < 0.5
  );
}

function isWordy(line: Line): boolean {
  return isProse(line) || line.words.length >= 4;
}

function findWrapped(entries: Line[], candidates: Line[]): Line[] {
  const wrapped: Line[] = [];
  const [first] = entries;
  let { bottom } = first;
  for (const line of candidates) {
    const isNext =
      line.baseline > first.bottom && line.top - bottom < MAX_WRAP_GAP_IN_EMS * line.size;
    if (
      !isNext ||
      line.left < first.right ||
      line.left > last(entries).right ||
      !isSameSize(line, last(entries))
    )
      continue;
    wrapped.push(line);
    bottom = line.bottom;
  }
  return wrapped;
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
