import { groupBy, shareOf, sumOf } from "../collections";
import { TEXT_AREA, TWIPS_A_POINT } from "./pageSetup";
import { writePassage, type Writing } from "./paragraphs";
import { columnOf, type Passage } from "./passages";
import { writeParagraph } from "./textRuns";
import { type Xml, xml } from "./xml";

// In characters. Shorter or longer texts change a column's width no further.
const MIN_COLUMN_LENGTH = 6;
const MAX_COLUMN_LENGTH = 200;

const EMPTY_PARAGRAPH = writeParagraph("TableText", []);

interface Column {
  number: number;
  points: number;
}

export function writeTable(cells: Passage[], writing: Writing): Xml {
  const columns = columnsOf(cells);
  const rows = groupBy(cells, ({ block }) => `${block.pageIndex}:${block.cell?.row}`);
  const worded = cells.filter(({ block }) => /\p{L}/u.test(block.sourceText));
  const isRightToLeft = shareOf(worded, ({ wordings }) => wordings[0].isRightToLeft) > 0.5;

  // Without a paragraph after it, Word leaves no space under a table, and joins two that touch.
  return xml`
    <w:tbl>
      <w:tblPr>
        <w:tblStyle w:val="TableGrid"/>
        ${isRightToLeft && xml`<w:bidiVisual/>`}
        <w:tblW w:w="${twips(TEXT_AREA.width)}" w:type="dxa"/>
      </w:tblPr>
      <w:tblGrid>${columns.map(({ points }) => xml`<w:gridCol w:w="${twips(points)}"/>`)}</w:tblGrid>
      ${rows.map((row) => writeRow(row, columns, writing))}
    </w:tbl>
    ${EMPTY_PARAGRAPH}`;
}

function writeRow(row: Passage[], columns: Column[], writing: Writing): Xml {
  const cells = columns.map(({ number, points }) => {
    const paragraphs = row
      .filter((passage) => columnOf(passage) === number)
      .flatMap((passage) => writePassage(passage, points, writing));
    return xml`
      <w:tc>
        <w:tcPr><w:tcW w:w="${twips(points)}" w:type="dxa"/></w:tcPr>
        ${paragraphs.length > 0 ? paragraphs : EMPTY_PARAGRAPH}
      </w:tc>`;
  });
  return xml`<w:tr>${cells}</w:tr>`;
}

/** The columns that hold anything, sharing the width of the page. */
function columnsOf(cells: Passage[]): Column[] {
  const columns = groupBy(cells, columnOf).sort(([a], [b]) => columnOf(a) - columnOf(b));
  const total = sumOf(columns, claimToWidth);
  return columns.map((column) => ({
    number: columnOf(column[0]),
    points: (TEXT_AREA.width * claimToWidth(column)) / total,
  }));
}

/** By the square root of its longest text, so that prose leaves room for labels and figures. */
function claimToWidth(column: Passage[]): number {
  const longest = column.reduce((most, { block }) => Math.max(most, block.sourceText.length), 0);
  return Math.sqrt(Math.max(MIN_COLUMN_LENGTH, Math.min(longest, MAX_COLUMN_LENGTH)));
}

function twips(points: number): number {
  return Math.floor(points * TWIPS_A_POINT);
}
