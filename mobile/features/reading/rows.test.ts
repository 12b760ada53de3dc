import { blocksOf } from "@/test/samples";
import { gridOf, groupIntoRows } from "./rows";

const cell = (sourceText, row, column, table = 0) => ({ sourceText, cell: { table, row, column } });

function textsOf(...cells) {
  return gridOf(blocksOf(...cells)).map((row) =>
    row.map((blocks) => blocks.map((block) => block.sourceText).join("+")),
  );
}

test("each table is one row of the page", () => {
  const rows = groupIntoRows(
    blocksOf("Text", cell("a", 0, 0), cell("b", 0, 1), cell("c", 0, 0, 1)),
  );
  expect(rows.map((row) => row.blocks.length)).toEqual([1, 2, 1]);
});

test("an empty cell keeps its place in the grid", () => {
  expect(textsOf(cell("a", 0, 1), cell("b", 1, 0))).toEqual([
    ["", "a"],
    ["b", ""],
  ]);
});

test("a column that no cell uses is left out", () => {
  expect(textsOf(cell("a", 0, 0), cell("b", 0, 5))).toEqual([["a", "b"]]);
});

test("a cell holds all of its paragraphs", () => {
  expect(textsOf(cell("a", 0, 0), cell("b", 0, 0))).toEqual([["a+b"]]);
});
