import { expect, test } from "vitest";
import { blocksOf } from "./test/wordFiles";
import { p, PROSE, r, set, style } from "./test/wordXml";

const styles =
  style("Titel", "Title") +
  style("berschrift2", "heading 2", `<w:pPr>${set("outlineLvl", 1)}</w:pPr>`) +
  style("Annex", "Annex", set("basedOn", "berschrift2"));

const HEADING_2 = set("pStyle", "berschrift2");

/** The heading level of each paragraph above some body text, or null. */
async function levelsOf(body: string) {
  const blocks = await blocksOf(body + p(PROSE), { styles });
  return blocks.slice(0, -1).map((block) => (block.kind === "heading" ? block.level : null));
}

test.each([
  ["the Title style", set("pStyle", "Titel"), 1],
  ["a heading style with a German id", HEADING_2, 2],
  ["a style that is based on a heading", set("pStyle", "Annex"), 2],
  ["a heading style that the file does not define", set("pStyle", "Heading3"), 3],
  ["an outline level", set("outlineLvl", 3), 4],
])("%s makes a heading", async (_, format, level) => {
  expect(await levelsOf(p("Costs", format))).toEqual([level]);
});

test("the outline level of body text overrides a heading style", async () => {
  expect(await levelsOf(p("Costs", HEADING_2 + set("outlineLvl", 9)))).toEqual([null]);
});

test("a long paragraph in a heading style is body text", async () => {
  expect(await levelsOf(p(r(PROSE, "<w:b/>"), HEADING_2))).toEqual([null]);
});

test("a short sentence in a heading style that looks like the body is body text", async () => {
  expect(await levelsOf(p("These options were weighed:", HEADING_2))).toEqual([null]);
});

test("a clause in a heading style that starts with a small letter is body text", async () => {
  expect(await levelsOf(p("their part in the work; and", HEADING_2))).toEqual([null]);
});

test("headings made by hand are ranked by size", async () => {
  const body = p(r("Lease", set("sz", 36))) + p(r("1. Rent", "<w:b/>"));
  expect(await levelsOf(body)).toEqual([1, 2]);
});

test("a heading made by hand ranks under the styled heading above it", async () => {
  const body = p("Costs", HEADING_2) + p("Benefits", HEADING_2) + p(r("Farms", "<w:b/>"));
  expect(await levelsOf(body)).toEqual([2, 2, 3]);
});

test("a bold sentence is no heading", async () => {
  expect(await levelsOf(p(r("Do not sign yet.", "<w:b/>")))).toEqual([null]);
});

test("a line that only starts in bold is no heading", async () => {
  expect(await levelsOf(p(r("Tenant ", "<w:b/>") + r("Ana Silva")))).toEqual([null]);
});
