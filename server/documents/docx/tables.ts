import { sumOf } from "../../collections";
import { shownDescendants } from "./shownChildren";
import type { Draft, Story } from "./story";
import { child, numberAt, type XmlElement } from "./xml";

/** Word allows 63 columns. */
export const LAST_COLUMN = 62;

/** A row of one cell with more characters than this is no label for the rows below it. */
const MAX_BANNER_LENGTH = 150;

interface Cell {
  column: number;
  drafts: Draft[];
}

/** A cell gives one draft a paragraph. What is only a frame around text is read as that text. */
export function readTable(element: XmlElement, story: Story): Draft[] {
  const table = story.tableCount++;
  const rows = shownDescendants(element, "tr")
    .filter((row) => !child(row, "trPr", "del"))
    .map((row) => readCells(row, story));
  const hasColumns = rows.some((cells) => cells.filter(isFilled).length > 1);

  return rows.flatMap((cells, row) =>
    cells.flatMap(({ column, drafts }) => {
      const isFrame = !hasColumns || (cells.length === 1 && lengthOf(drafts) > MAX_BANNER_LENGTH);
      return isFrame ? drafts : drafts.map((draft) => inCell(draft, { table, row, column }));
    }),
  );
}

function readCells(row: XmlElement, story: Story): Cell[] {
  let nextColumn = numberAt(row, "trPr", "gridBefore") ?? 0;
  return shownDescendants(row, "tc").map((cell) => {
    const column = Math.min(nextColumn, LAST_COLUMN);
    nextColumn += numberAt(cell, "tcPr", "gridSpan") || 1;
    return { column, drafts: story.read(cell.children) };
  });
}

function isFilled(cell: Cell): boolean {
  return cell.drafts.length > 0;
}

function lengthOf(drafts: Draft[]): number {
  return sumOf(drafts, (draft) => draft.sourceText.length);
}

/** A table within a cell keeps its own grid, and interrupts the outer one. */
function inCell(draft: Draft, cell: Draft["cell"]): Draft {
  if (draft.cell) return draft;
  const keepsRole = draft.role && ["figure", "formula", "code", "reference"].includes(draft.role);
  return { ...draft, cell, role: keepsRole ? draft.role : "tableCell" };
}
