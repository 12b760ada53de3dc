import { groupBy, last, splitWhere } from "../../collections";
import {
  centreOf,
  heightOf,
  mergeSpans,
  middleOf,
  overlapAcross,
  overlapDown,
  type Span,
  widthOf,
} from "./geometry";
import { cutAt, gapsBetween, isWide } from "./gutters";
import { textOfLines, type Vocabulary } from "./hyphens";
import { readBullet } from "./labels";
import { type Line, toLine, toRows } from "./line";
import type { Cell } from "./passage";
import type { Box, Word } from "./printedPage";
import { hasWords, isNumeric, startsInLowerCase } from "./writing";

/** The most that a block can name, and that Word can show. */
const MAX_COLUMNS = 63;
const MAX_ENTRIES = 1500;
const MIN_RULED_SHARE = 0.6;
const MAX_ROW_SHARE_OF_LINES = 0.6;
const MAX_SPANNING_SHARE = 0.2;

export interface Grid {
  cells: Cell[];
  rowCount: number;
  columnCount: number;
  /** Whether nearly all of the text keeps to one column, so that cells can stand for the table. */
  isClear: boolean;
}

/** Reads a table's cells from its text and from the borders drawn between them, if any. */
export function readGrid(lines: Line[], borders: Box[], vocabulary: Vocabulary): Grid {
  const uprights = borders.filter((border) => heightOf(border) > widthOf(border));
  const levels = borders.filter((border) => heightOf(border) <= widthOf(border));
  const entries = lines.flatMap((line) => cutIntoEntries(line, uprights));
  const textRows = toRows(entries);
  const keptToColumn = entries.filter((entry) => !spansColumns(entry, textRows));
  const columns = findColumns(keptToColumn, uprights);
  const columnOf = (entry: Line): number =>
    Math.max(
      0,
      columns.findIndex((column) => entry.left < column.right),
    );

  const rows = findRows(textRows, levels, columnOf);
  const cells = rows.flatMap((entriesOfRow, row) =>
    groupBy(entriesOfRow, columnOf)
      .map((cell) => ({ row, column: columnOf(cell[0]), text: textOfLines(cell, vocabulary) }))
      .sort((a, b) => a.column - b.column),
  );
  const isClear =
    keptToColumn.length >= (1 - MAX_SPANNING_SHARE) * entries.length &&
    columns.length <= MAX_COLUMNS &&
    entries.length <= MAX_ENTRIES;
  return { cells, rowCount: rows.length, columnCount: columns.length, isClear };
}

function cutIntoEntries(line: Line, uprights: Box[]): Line[] {
  const crossing = uprights.filter((upright) => overlapDown(upright, line) > line.size / 2);
  const words = line.words.map((word) => trimToBorder(word, crossing));
  const cuts = gapsBetween(words).filter(
    (gap, index) =>
      (isWide(gap) && !(index === 0 && hasPrefix(line))) ||
      crossing.some((upright) => centreOf(upright) > gap.left && centreOf(upright) < gap.right),
  );
  return cutAt(words, cuts).map((entry) => toLine(entry, line.source));
}

/** The blank half of a full-width bracket or stop may hang over its cell's border. */
function trimToBorder(word: Word, uprights: Box[]): Word {
  const border = uprights.find(
    ({ left }) => left < word.right && left > Math.max(word.left + 1, word.right - word.size),
  );
  return border ? { ...word, right: border.left - 1 } : word;
}

/** A bullet or a currency sign is set at the cell's edge, away from what it belongs to. */
function hasPrefix({ text, words: [first] }: Line): boolean {
  const isNilValue = /^[-–]$/.test(first.text) && !hasWords(text);
  return /^\p{Sc}$/u.test(first.text) || (readBullet(`${first.text} `)?.rest === "" && !isNilValue);
}

function spansColumns(entry: Line, textRows: Line[][]): boolean {
  const straddled = textRows.filter(
    (row) => row.filter((other) => overlapAcross(entry, other) > 0).length > 1,
  );
  return straddled.length >= Math.max(1, textRows.length / 4);
}

/** Columns are parted by white. In a fully ruled table, only where a border runs through it. */
function findColumns(entries: Line[], uprights: Box[]): Span[] {
  const stretches = mergeSpans(entries);
  const ruled = splitWhere(stretches, (before, after) =>
    uprights.some(
      (upright) => centreOf(upright) >= before.right - 1 && centreOf(upright) <= after.left + 1,
    ),
  );
  if (ruled.length < 2 || ruled.length < MIN_RULED_SHARE * stretches.length) return stretches;
  return ruled.map((group) => ({ left: group[0].left, right: last(group).right }));
}

function findRows(textRows: Line[][], levels: Box[], columnOf: (entry: Line) => number): Line[][] {
  const bands = splitWhere(textRows, ([above], [below]) =>
    levels.some((level) => middleOf(level) > middleOf(above) && middleOf(level) < middleOf(below)),
  );
  const isFullyRuled =
    bands.length >= 3 &&
    bands.every((band) => band.length <= MAX_ROW_SHARE_OF_LINES * textRows.length);
  return bands.flatMap((band) =>
    splitWhere(
      band,
      (_, below, row) =>
        repeatsFigures(row.flat(), below, columnOf) ||
        (!isFullyRuled && opensRow(row.flat(), below, columnOf)),
    ).map((row) => row.flat()),
  );
}

/** Figures do not wrap, so a line of them under another is a new row. */
function repeatsFigures(row: Line[], below: Line[], columnOf: (entry: Line) => number): boolean {
  const filled = new Set(row.filter((entry) => isNumeric(entry.text)).map(columnOf));
  const repeats = below.filter((entry) => isNumeric(entry.text) && filled.has(columnOf(entry)));
  return repeats.length >= Math.max(2, below.length / 2);
}

/** Without a border, a row starts with an entry in the first column that is not a wrapped line. */
function opensRow(row: Line[], below: Line[], columnOf: (entry: Line) => number): boolean {
  const [first] = below;
  if (first.top - last(row).bottom > first.size) return true;
  if (columnOf(first) > 0) return false;
  const wraps = below.every((entry) => startsInLowerCase(entry.text));
  return !wraps || (below.length > 1 && below.length >= new Set(row.map(columnOf)).size);
}
