import { expect, test } from "vitest";
import { formatNumber } from "./numberFormats";
import { blocksOf, textsOf } from "./test/wordFiles";
import { p, set, style } from "./test/wordXml";

function level(index: number, format: string, pattern: string): string {
  const settings = set("start", 1) + set("numFmt", format) + set("lvlText", pattern);
  return `<w:lvl w:ilvl="${index}">${settings}</w:lvl>`;
}

const [CLAUSES, MORE_CLAUSES, RESTARTED, BULLETS] = [1, 2, 3, 4];

const numbering = `
  <w:abstractNum w:abstractNumId="0">
    ${level(0, "decimal", "%1.")}${level(1, "decimal", "%1.%2")}${level(2, "lowerLetter", "(%3)")}
  </w:abstractNum>
  <w:abstractNum w:abstractNumId="1">${level(0, "bullet", "\uf0b7")}</w:abstractNum>
  <w:num w:numId="${CLAUSES}">${set("abstractNumId", 0)}</w:num>
  <w:num w:numId="${MORE_CLAUSES}">${set("abstractNumId", 0)}</w:num>
  <w:num w:numId="${RESTARTED}">
    ${set("abstractNumId", 0)}<w:lvlOverride w:ilvl="0">${set("startOverride", 1)}</w:lvlOverride>
  </w:num>
  <w:num w:numId="${BULLETS}">${set("abstractNumId", 1)}</w:num>`;

function inList(list: number, depth = 0): string {
  return `<w:numPr>${set("ilvl", depth)}${set("numId", list)}</w:numPr>`;
}

async function markersOf(formats: string[]) {
  const blocks = await blocksOf(formats.map((format) => p("Item", format)).join(""), { numbering });
  return blocks.map((block) => block.marker);
}

test("an item has its marker and depth apart from its text", async () => {
  expect(await blocksOf(p("Rent is due.", inList(CLAUSES, 1)), { numbering })).toMatchObject([
    { role: "listItem", marker: "1.1", level: 2, sourceText: "Rent is due." },
  ]);
});

test("deeper levels start again under each new clause", async () => {
  const markers = await markersOf([0, 1, 2, 2, 1, 2, 0, 1].map((depth) => inList(CLAUSES, depth)));
  expect(markers).toEqual(["1.", "1.1", "(a)", "(b)", "1.2", "(a)", "2.", "2.1"]);
});

test("lists with one definition count on from each other", async () => {
  expect(await markersOf([inList(CLAUSES), inList(MORE_CLAUSES)])).toEqual(["1.", "2."]);
});

test("a restarted list starts again once", async () => {
  const lists = [CLAUSES, CLAUSES, RESTARTED, RESTARTED];
  expect(await markersOf(lists.map((list) => inList(list)))).toEqual(["1.", "2.", "1.", "2."]);
});

test("a symbol font's bullet is a plain bullet", async () => {
  expect(await markersOf([inList(BULLETS)])).toEqual(["•"]);
});

test("a number with no text beside it is read as text", async () => {
  expect(await textsOf(p("", inList(CLAUSES)), { numbering })).toEqual(["1."]);
});

test("a clause deleted with changes tracked takes no number", async () => {
  const deleted = p("<w:del/>", `${inList(CLAUSES)}<w:rPr><w:del/></w:rPr>`);
  const blocks = await blocksOf(deleted + p("Kept", inList(CLAUSES)), { numbering });
  expect(blocks).toMatchObject([{ marker: "1." }]);
});

test("a heading's number comes from its style and stands in its text", async () => {
  const styles = style("H", "heading 1", `<w:pPr>${inList(CLAUSES)}</w:pPr>`);
  const body = p("Scope", set("pStyle", "H")) + p("Terms", set("pStyle", "H"));
  expect(await textsOf(body, { numbering, styles })).toEqual(["1. Scope", "2. Terms"]);
});

test.each([
  [1994, "upperRoman", "MCMXCIV"],
  [28, "lowerLetter", "bb"],
  [3, "russianLower", "в"],
  [10, "chineseCounting", "十"],
  [21, "chineseCounting", "二十一"],
  [105, "chineseCountingThousand", "一百零五"],
  [110, "japaneseCounting", "百十"],
  [2, "ganada", "나"],
  [12, "thaiNumbers", "๑๒"],
  [7, "anUnknownFormat", "7"],
])("%i in the format %s is %s", (value, format, written) => {
  expect(formatNumber(value, format)).toBe(written);
});
