import { Paragraph, Table, TableCell, TableRow } from "docx";
import { groupBy } from "../documents/layout/collections";
import { writePassage, type Writing } from "./paragraphs";
import type { Passage } from "./passages";
import { TABLE_STYLE, TEXT_AREA, TWIPS_A_POINT } from "./styles";
import { isRightToLeft } from "./textRuns";

// A column is as wide as its longest text asks for, within these lengths in characters.
const MIN_COLUMN_LENGTH = 10;
const MAX_COLUMN_LENGTH = 50;

export function writeTable(passages: Passage[], writing: Writing): Table {
  const columns = groupBy(passages, columnOf).sort(([a], [b]) => columnOf(a) - columnOf(b));
  const rows = groupBy(passages, ({ block }) => `${block.pageIndex}:${block.cell?.row}`);
  const rightToLeft = passages.filter(({ wordings }) => isRightToLeft(wordings[0]));

  function writeRow(row: Passage[]): TableRow {
    const cells = columns.map(([top]) => row.filter((cell) => columnOf(cell) === columnOf(top)));
    return new TableRow({ children: cells.map((cell) => writeCell(cell, writing)) });
  }

  return new Table({
    style: TABLE_STYLE.id,
    width: { size: 100, type: "pct" },
    columnWidths: columnWidths(columns),
    visuallyRightToLeft: rightToLeft.length > passages.length / 2,
    rows: rows.map(writeRow),
  });
}

function writeCell(passages: Passage[], writing: Writing): TableCell {
  const paragraphs = passages.flatMap((passage) => writePassage(passage, writing));
  return new TableCell({
    children: paragraphs.length > 0 ? paragraphs : [new Paragraph({ style: "TableText" })],
  });
}

export function lastColumnOf(cells: Passage[]): number {
  return cells.reduce((last, cell) => Math.max(last, columnOf(cell)), 0);
}

function columnOf({ block }: Passage): number {
  return block.cell?.column ?? 0;
}

function columnWidths(columns: Passage[][]): number[] {
  const lengths = columns
    .map((column) =>
      column.reduce(
        (most, { block }) => Math.max(most, block.sourceText.length),
        MIN_COLUMN_LENGTH,
      ),
    )
    .map((length) => Math.min(length, MAX_COLUMN_LENGTH));
  const total = lengths.reduce((sum, length) => sum + length);
  return lengths.map((length) => Math.floor((TEXT_AREA.width * TWIPS_A_POINT * length) / total));
}
