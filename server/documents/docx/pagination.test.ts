import { blockSchema } from "@twinleaf/core/blocks";
import { MAX_PAGE_BLOCKS, MAX_PAGE_CHARACTERS } from "@twinleaf/core/limits";
import fc from "fast-check";
import { expect, test } from "vitest";
import { paginate } from "./pagination";
import { docx, pagesIn, textsByPage } from "./test/wordFiles";
import { p, PAGE_BREAK, PROSE, r, row, set, table } from "./test/wordXml";

const section = (type: string) => `<w:sectPr>${set("type", type)}</w:sectPr>`;

test.each([
  ["a page break", p(r("One") + PAGE_BREAK + r("Two"))],
  ["two page breaks in a row", p("One") + p(PAGE_BREAK) + p(PAGE_BREAK) + p("Two")],
  ["a paragraph that starts a page", p("One") + p("Two", "<w:pageBreakBefore/>")],
  ["a new section", p("One", section("continuous")) + p("Two") + section("nextPage")],
])("the page turns once at %s", async (_, body) => {
  expect(await textsByPage(body)).toEqual([["One"], ["Two"]]);
});

test("a continuous section stays on its page", async () => {
  const body = p("One", section("nextPage")) + p("Two") + section("continuous");
  expect(await textsByPage(body)).toEqual([["One", "Two"]]);
});

test("running text is cut between paragraphs at about a printed page", async () => {
  expect(await textsByPage(p(PROSE).repeat(18))).toEqual(Array(3).fill(Array(6).fill(PROSE)));
});

test("a last short paragraph gets no page of its own", async () => {
  expect(await textsByPage(p(PROSE).repeat(7))).toHaveLength(1);
});

test("a heading moves to the page of its text", async () => {
  const body = p(PROSE).repeat(5) + p("Costs", set("outlineLvl", 0)) + p(PROSE.repeat(4));
  expect((await textsByPage(body))[1][0]).toBe("Costs");
});

const LONG_TABLE = table(row("Item", PROSE).repeat(12));

test("a long table is cut between rows", async () => {
  expect((await textsByPage(LONG_TABLE)).map(([first]) => first)).toEqual(["Item", "Item"]);
});

test("each page counts a table's rows from 0", async () => {
  const pages = await pagesIn(docx(LONG_TABLE));
  expect(pages.map(([first]) => first.cell)).toEqual(
    Array(2).fill({ table: 0, row: 0, column: 0 }),
  );
});

test("a paragraph of many pages is cut at the ends of sentences", async () => {
  const pages = await textsByPage(p(`${PROSE} `.repeat(20)));
  expect(pages).toEqual(Array(3).fill([expect.stringMatching(/^The river.*water\.$/)]));
});

test("an empty document has one empty page", async () => {
  expect(await textsByPage(p(""))).toEqual([[]]);
});

const anyText = fc
  .tuple(
    fc.constantFrom("word ", "End. ", "字", "😀", "x[^12]", "a\n"),
    fc.integer({ min: 1, max: 9000 }),
  )
  .map(([unit, count]) => unit.repeat(count));
const anyDrafts = fc.array(
  fc.record({
    kind: fc.constantFrom("heading", "paragraph"),
    sourceText: anyText,
    startsPage: fc.boolean(),
  }),
);
const SEEDED = { seed: 1, numRuns: 40 };

test("cutting loses no character and splits no anchor", () => {
  const tokensOf = (blocks: { sourceText: string }[]) =>
    blocks.flatMap((block) => block.sourceText.match(/\[\^12\]|\S/gu) ?? []).join(" ");
  const keepsText = fc.property(anyDrafts, (drafts) => {
    expect(tokensOf(paginate(drafts).flatMap((page) => page.blocks))).toBe(tokensOf(drafts));
  });
  fc.assert(keepsText, SEEDED);
});

test("every page is one that the server will translate", () => {
  const isWithinLimits = fc.property(anyDrafts, (drafts) => {
    for (const { blocks } of paginate(drafts)) {
      expect(blockSchema.array().max(MAX_PAGE_BLOCKS).safeParse(blocks).success).toBe(true);
      expect(blocks.map((block) => block.sourceText).join("").length).toBeLessThan(
        MAX_PAGE_CHARACTERS,
      );
    }
  });
  fc.assert(isWithinLimits, SEEDED);
});
