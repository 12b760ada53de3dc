import { expect, test } from "vitest";
import { exported, note, text, valueIn } from "./test/exported";

const NOTE = note("1", "In cash.", "Em dinheiro.");
const TRANSLATION = { kind: "translation" } as const;
const SOURCE = { kind: "source" } as const;

test("a note is a real footnote at its anchor", async () => {
  const { lines, notes } = await exported([text("Damages[^1] were paid."), NOTE], SOURCE);
  expect(lines).toEqual(["Damages[1] were paid."]);
  expect(notes).toEqual([["In cash."]]);
});

test("a bilingual footnote holds both languages", async () => {
  const { notes } = await exported([text("Damages[^1]", "Danos[^1]"), NOTE]);
  expect(notes).toEqual([["In cash.", "Em dinheiro."]]);
});

test("the translation's anchor is a cross-reference to the source's footnote", async () => {
  const { all } = await exported([text("Damages[^1]", "Danos[^1]"), NOTE]);
  const [source, translation] = all("w:p");
  const bookmark = valueIn(source, "w:bookmarkStart", "w:name");
  expect(translation.textContent).toContain(`NOTEREF ${bookmark} `);
});

test("a note with no marker hangs on its page's last paragraph", async () => {
  const blocks = [
    text("First."),
    text("Last."),
    text("Next part", null, { kind: "heading" }),
    note(undefined, "With thanks."),
    text("Overleaf.", null, { pageIndex: 1 }),
  ];
  const { lines } = await exported(blocks, SOURCE);
  expect(lines).toEqual(["First.", "Last.[1]*", "Next part", "Overleaf."]);
});

test("a note whose anchor was edited away hangs on its own paragraph", async () => {
  const blocks = [text("Damages[^1]", "Danos"), text("Costs", "Custos"), NOTE];
  expect((await exported(blocks, TRANSLATION)).lines).toEqual(["Danos[1]", "Custos"]);
});

test("an anchor that an edit repeats gives one footnote", async () => {
  const blocks = [text("Damages[^1]", "Perdas[^1] e danos[^1]"), NOTE];
  expect((await exported(blocks, TRANSLATION)).lines).toEqual(["Perdas[1] e danos1"]);
});

test("a note follows an anchor that an edit moved to another paragraph", async () => {
  const blocks = [text("Damages[^1]", "Danos"), text("Costs", "Custos[^1]"), NOTE];
  expect((await exported(blocks, TRANSLATION)).lines).toEqual(["Danos", "Custos[1]"]);
});

test("an anchor with no note is a raised marker", async () => {
  expect((await exported([text("Damages[^7]")], SOURCE)).html).toBe("<p>Damages<sup>7</sup></p>");
});

test("two notes with one marker on a page go to their anchors in order", async () => {
  const blocks = [text("One[^*]"), text("Two[^*]"), note("*", "First."), note("*", "Second.")];
  const { lines, notes } = await exported(blocks, SOURCE);
  expect(lines).toEqual(["One[1]*", "Two[2]*"]);
  expect(notes).toEqual([["First."], ["Second."]]);
});

test("a note starts with its own mark, written as symbols", async () => {
  const { all } = await exported([text("Title[^*†]"), note("*†", "Thanks.")], SOURCE);
  const codes = all("w:sym", "word/footnotes.xml").map((symbol) => symbol.getAttribute("w:char"));
  expect(codes).toEqual(["002a", "2020"]);
});

test("an anchor's own mark is written sign by sign", async () => {
  const { all } = await exported([text("Title[^iv]"), note("iv", "Thanks.")], SOURCE);
  expect(all("w:t").map((element) => element.textContent)).toEqual(["Title", "i", "v"]);
});

test("notes that start again at 1 on each page stay apart", async () => {
  const second = [text("Costs[^1]"), note("1", "Net.")].map((each) => ({ ...each, pageIndex: 1 }));
  const { notes } = await exported([text("Damages[^1]"), NOTE, ...second], SOURCE);
  expect(notes).toEqual([["In cash."], ["Net."]]);
});

test("numbering starts at the first printed number", async () => {
  const { all } = await exported([text("Damages[^12]"), note("12", "In cash.")], SOURCE);
  expect(valueIn(all("w:sectPr")[0], "w:numStart")).toBe("12");
});

test.each([
  ["skips ahead", "9"],
  ["starts again", "1"],
])("a number that %s stays as printed", async (_, marker) => {
  const blocks = [
    text(`Damages[^3] and costs[^${marker}]`),
    note("3", "Net."),
    note(marker, "Due."),
  ];
  expect((await exported(blocks, SOURCE)).lines).toEqual([`Damages[1] and costs[2]${marker}`]);
});

test("a starred note takes no number", async () => {
  const blocks = [text("Title[^*]", "Título"), text("Damages[^1]", "Danos[^1]")];
  const { lines } = await exported([...blocks, note("*", "Thanks.", "Obrigado."), NOTE]);
  expect(lines.slice(-2)).toEqual(["Damages[2]", "Danos1"]);
});

test("a page of notes alone is written as text", async () => {
  expect((await exported([NOTE])).lines).toEqual(["In cash.", "Em dinheiro."]);
});

test("a character class in code is no anchor", async () => {
  expect((await exported([text("/[^a]/", null, { role: "code" })])).lines).toEqual(["/[^a]/"]);
});
