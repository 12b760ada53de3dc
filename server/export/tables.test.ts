import { expect, test } from "vitest";
import { type Draft, exported, has, text } from "./test/exported";

const SOURCE = { kind: "source" } as const;

/** A null is an empty cell, which has no block. */
function grid(rows: (Draft | null)[][], { table = 0, pageIndex = 0 } = {}): Draft[] {
  return rows.flatMap((cells, row) =>
    cells.flatMap((draft, column) =>
      draft
        ? { ...draft, role: "tableCell" as const, cell: { table, row, column }, pageIndex }
        : [],
    ),
  );
}

const ROW = [text("Wall", "Muro"), text("1,500")];

test("a cell holds both languages", async () => {
  expect((await exported(grid([[text("Wall", "Muro"), text("Cost", "Custo")]]))).html).toBe(
    "<table><tr><td><p>Wall</p><p>Muro</p></td><td><p>Cost</p><p>Custo</p></td></tr></table>",
  );
});

test("a cell's number stands once", async () => {
  expect((await exported(grid([ROW]))).html).toContain("<td><p>1,500</p></td></tr></table>");
});

test("an empty cell keeps its place", async () => {
  const { all } = await exported(grid([[null, text("Cost")], ROW]), SOURCE);
  expect(all("w:tc").map((cell) => cell.textContent)).toEqual(["", "Cost", "Wall", "1,500"]);
});

test("rows and columns that hold nothing are left out", async () => {
  const { all } = await exported(grid([[], [ROW[0], null, ROW[1]]]), SOURCE);
  expect(all("w:tc")).toHaveLength(2);
});

test("a table that crosses a page break is one table", async () => {
  const { all } = await exported([...grid([ROW]), ...grid([ROW], { pageIndex: 1 })]);
  expect(all("w:tbl").map((table) => table.getElementsByTagName("w:tr").length)).toEqual([2]);
});

test("two tables of one page stay apart", async () => {
  const { all } = await exported([...grid([ROW]), ...grid([ROW], { table: 1 })]);
  expect(all("w:tbl").map((table) => table.nextSibling?.nodeName)).toEqual(["w:p", "w:p"]);
});

test("an Arabic table starts at the right", async () => {
  const blocks = grid([[text("Wall", "جدار"), text("85"), text("1,500")]]);
  const { all } = await exported(blocks, { kind: "translation", targetLang: "ar" });
  expect(has(all("w:tbl")[0], "w:bidiVisual")).toBe(true);
});
