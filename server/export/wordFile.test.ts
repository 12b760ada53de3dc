import fc from "fast-check";
import { expect, test } from "vitest";
import { exported, note, text, valueIn } from "./test/exported";

const PAIRS = [text("The river.", "O rio."), text("The bank.", "A margem.")];

test.each([
  ["source", ["The river.", "The bank."]],
  ["translation", ["O rio.", "A margem."]],
  ["bilingual", ["The river.", "O rio.", "The bank.", "A margem."]],
] as const)("a %s export holds its own side or sides in order", async (kind, lines) => {
  expect((await exported(PAIRS, { kind })).lines).toEqual(lines);
});

test("blocks are written by page and order, however they arrive", async () => {
  const blocks = [
    text("Third", null, { pageIndex: 1 }),
    text("Second", null, { order: 9 }),
    text("First", null, { order: 2 }),
  ];
  expect((await exported(blocks, { kind: "source" })).lines).toEqual(["First", "Second", "Third"]);
});

test("pages outside the range are left out", async () => {
  const blocks = ["One", "Two", "Three"].map((word, pageIndex) => text(word, null, { pageIndex }));
  const { lines } = await exported(blocks, { kind: "source", range: { from: 1, to: 1 } });
  expect(lines).toEqual(["Two"]);
});

test("a heading has Word's heading style on both sides", async () => {
  const { html } = await exported([text("Costs", "Custos", { kind: "heading", level: 2 })]);
  expect(html).toBe("<h2>Costs</h2><h2>Custos</h2>");
});

test("the deepest heading style still shows in the navigation pane", async () => {
  const { all, style } = await exported([text("Costs", "Custos", { kind: "heading", level: 9 })]);
  expect(valueIn(style(valueIn(all("w:p")[0], "w:pStyle")), "w:outlineLvl")).toBe("8");
});

test("an untranslated page is marked and keeps its source", async () => {
  const blocks = [PAIRS[0], text("The bank.", null, { pageIndex: 1 })];
  expect((await exported(blocks, { kind: "translation" })).lines).toEqual([
    "O rio.",
    "Page 2 is not translated. Its source text follows.",
    "The bank.",
  ]);
});

test("a page with one untranslated paragraph is marked as partly translated", async () => {
  const { lines } = await exported([PAIRS[0], text("The bank.")]);
  expect(lines[0]).toMatch(/^Part of page 1 is not translated/);
});

test("a page with no blocks is marked", async () => {
  const { lines } = await exported([], { range: { from: 4, to: 4 } });
  expect(lines).toEqual([expect.stringMatching(/^Page 5 has no text/)]);
});

test("remarks are in the interface language", async () => {
  const { lines } = await exported([text("The bank.")], { uiLang: "zh-Hans" });
  expect(lines[0]).toBe("第 1 页尚未翻译，以下为原文。");
});

test("what is kept as printed is written once and not marked", async () => {
  const blocks = [text("Smith, J. Rivers.", null, { role: "reference" }), text("1,500")];
  expect((await exported(blocks)).lines).toEqual(["Smith, J. Rivers.", "1,500"]);
});

test("a block that came back the same is written once", async () => {
  expect((await exported([text("Ana Silva", "Ana Silva")])).lines).toEqual(["Ana Silva"]);
});

test("a translation that was edited to nothing leaves no empty paragraph", async () => {
  expect((await exported([text("The river.", "")])).all("w:p")).toHaveLength(1);
});

test("markup in the text stays text", async () => {
  const markup = `</w:t></w:r><w:r><w:t>&amp; "]]>" <!--`;
  const { all } = await exported([text("The river.", markup)], { kind: "translation" });
  expect(all("w:t").map((element) => element.textContent)).toEqual([markup]);
});

test("characters that XML cannot hold are dropped", async () => {
  const { lines } = await exported([text("a\u0000b\u001bc\ud800d\uffff😀")], { kind: "source" });
  expect(lines).toEqual(["abcd😀"]);
});

test("line ends and tabs become Word's own", async () => {
  const { html } = await exported([text("one\r\ntwo\vthree\tfour")], { kind: "source" });
  expect(html).toBe("<p>one<br />two<br />three\tfour</p>");
});

test("any text, marker and title give well-formed parts", async () => {
  const unit = fc.constantFrom(..."<>&\"'%\0\b\t\n\r\ufffeaب字 ", "\ud83d", "]]>", "[^1]");
  const anyText = fc.string({ unit });
  const isWellFormed = fc.asyncProperty(anyText, anyText, async (a, b) => {
    const blocks = [text(a, b, { role: "listItem", marker: b }), note(a, b, a)];
    const { parts, all } = await exported(blocks, { title: a, targetLang: "ar" });
    for (const [name, bytes] of Object.entries(parts)) {
      expect(all("*", name)).not.toHaveLength(0);
      expect(Buffer.from(bytes).toString()).not.toMatch(/[^\P{Cc}\t\n]|\ufffe/u);
    }
  });
  await fc.assert(isWellFormed, { seed: 1, numRuns: 25 });
});
