import { expect, test } from "vitest";
import { blocksIn } from "../documents/docx/test/wordFiles";
import { exported, requestFor, text, valueIn } from "./test/exported";
import { writeWordFile } from "./wordFile";

const SOURCE = { kind: "source" } as const;

function item(marker: string, level = 1) {
  return text("Step", "Passo", { role: "listItem", marker, level });
}

test("items become Word's own nested lists", async () => {
  const { html } = await exported([item("1."), item("•", 2), item("2.")], SOURCE);
  expect(html).toBe("<ol><li>Step<ul><li>Step</li></ul></li><li>Step</li></ol>");
});

test.each([
  ["an item that counts on stays in its list", "3.", ["1", "1", "1"]],
  ["an item that starts again begins another list", "1.", ["1", "1", "2"]],
])("%s", async (_, marker, listIds) => {
  const { all } = await exported([item("1."), item("2."), item(marker)], SOURCE);
  expect(all("w:p").map((paragraph) => valueIn(paragraph, "w:numId"))).toEqual(listIds);
});

test("an item's translation has no number of its own", async () => {
  expect((await exported([item("1.")])).html).toBe("<ol><li>Step</li></ol><p>Passo</p>");
});

test("the lists print the markers of the source", async () => {
  const markers = ["7.", "8.", "2.9", "2.10", "(c)", "(d)", "B)", "iv.", "一、", "01", "•", "8."];
  const items = markers.map((marker) => item(marker));
  const file = await writeWordFile({ request: requestFor(items, SOURCE), pictures: new Map() });
  expect((await blocksIn(file)).map((block) => block.marker)).toEqual(markers);
});
