import { expect, test } from "vitest";
import { blocksOf, gridOf, print, PROSE, PROSE_TEXT, textsOf } from "./test/print";

test("rows that leave a gutter in common are a table", () => {
  const rows = ["Port      Ships", "Dover     12", "Calais    7"];
  expect(gridOf(blocksOf(print(rows)))).toEqual(rows.map((row) => row.split(/ +/)));
});

test("an entry that wraps stays in its cell", () => {
  const rows = [
    "Bow       The front",
    "Keel      The beam along",
    "          the bottom",
    "Stern     The back",
  ];
  expect(gridOf(blocksOf(print(rows)))[1]).toEqual(["Keel", "The beam along the bottom"]);
});

test("two columns of prose printed row by row are no table", () => {
  expect(textsOf(print(PROSE.map((line) => line.padEnd(48) + line)))).toEqual([
    PROSE_TEXT,
    PROSE_TEXT,
  ]);
});
