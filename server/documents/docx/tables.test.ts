import { isTranslatable } from "@twinleaf/core/blocks";
import { expect, test } from "vitest";
import { blocksOf, textsOf } from "./test/wordFiles";
import { cell, p, row, set, table } from "./test/wordXml";

const COSTS = table(
  row("Work", "Metres", "Cost"),
  row("Trees", "240", "1,500"),
  row("Wall", "85", "9.5%"),
);

/** Each block as "table:row:column text". */
async function placesOf(body: string) {
  return (await blocksOf(body)).map(({ cell, sourceText }) =>
    cell ? `${cell.table}:${cell.row}:${cell.column} ${sourceText}` : sourceText,
  );
}

test("a table of three by three is read cell by cell", async () => {
  expect((await placesOf(COSTS)).join(" | ")).toBe(
    "0:0:0 Work | 0:0:1 Metres | 0:0:2 Cost | " +
      "0:1:0 Trees | 0:1:1 240 | 0:1:2 1,500 | " +
      "0:2:0 Wall | 0:2:1 85 | 0:2:2 9.5%",
  );
});

test("a table's numbers go to no engine", async () => {
  const sent = (await blocksOf(COSTS)).filter(isTranslatable).map((block) => block.sourceText);
  expect(sent).toEqual(["Work", "Metres", "Cost", "Trees", "Wall"]);
});

test("the cell after a merged one keeps its column", async () => {
  const merged = `<w:tr>${cell("Total", set("gridSpan", 2))}${cell("9")}</w:tr>`;
  expect(await placesOf(table(merged))).toEqual(["0:0:0 Total", "0:0:2 9"]);
});

test("each paragraph of a cell is a block", async () => {
  const body = table(row("Aims", p("One") + p("Two")));
  expect(await placesOf(body)).toEqual(["0:0:0 Aims", "0:0:1 One", "0:0:1 Two"]);
});

test("a table of one column is read as plain text", async () => {
  expect(await placesOf(table(row("Boxed"), row("text")))).toEqual(["Boxed", "text"]);
});

test("a table within a cell keeps its own grid", async () => {
  const body = table(row("Outer", table(row("Left", "Right"))));
  expect(await placesOf(body)).toEqual(["0:0:0 Outer", "1:0:0 Left", "1:0:1 Right"]);
});

test("a row deleted with changes tracked is left out", async () => {
  const deleted = `<w:tr><w:trPr><w:del/></w:trPr>${cell("Old")}${cell("1")}</w:tr>`;
  expect(await textsOf(table(deleted, row("New", "2")))).toEqual(["New", "2"]);
});
