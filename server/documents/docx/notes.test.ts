import { expect, test } from "vitest";
import { blocksOf, textsByPage, textsOf } from "./test/wordFiles";
import { p, PAGE_BREAK, r, set } from "./test/wordXml";

const footnote = (id: number, content: string) =>
  `<w:footnote w:id="${id}">${content}</w:footnote>`;
const anchor = (id: number) => r(`<w:footnoteReference w:id="${id}"/>`);
const starred = (id: number) =>
  r(`<w:footnoteReference w:id="${id}" w:customMarkFollows="1"/><w:t>*</w:t>`);

const footnotes = footnote(5, p("Five.")) + footnote(9, p("Nine."));

test("notes are numbered in reading order, whatever their ids", async () => {
  const blocks = await blocksOf(p(r("A") + anchor(9) + r(" B") + anchor(5)), { footnotes });
  expect(blocks).toMatchObject([
    { sourceText: "A[^1] B[^2]" },
    { kind: "footnote", marker: "1", sourceText: "Nine." },
    { kind: "footnote", marker: "2", sourceText: "Five." },
  ]);
});

test("an endnote stands on the page of its anchor", async () => {
  const body = p(r("A") + r(`<w:endnoteReference w:id="2"/>`) + PAGE_BREAK) + p("B");
  const endnotes = `<w:endnote w:id="2">${p("Note.")}</w:endnote>`;
  expect(await textsByPage(body, { endnotes })).toEqual([["A[^i]", "Note."], ["B"]]);
});

test("a note of two paragraphs is one block", async () => {
  const texts = await textsOf(p(anchor(1)), { footnotes: footnote(1, p("One.") + p("Two.")) });
  expect(texts).toEqual(["[^1]", "One.\nTwo."]);
});

test("a mark of a note's own is not repeated in its text", async () => {
  const parts = { footnotes: footnote(1, p("* Thanks.")) };
  expect(await textsOf(p(r("A") + starred(1)), parts)).toEqual(["A[^*]", "Thanks."]);
});

test("a note with a mark of its own takes no number", async () => {
  const texts = await textsOf(p(r("A") + starred(9) + anchor(5)), { footnotes });
  expect(texts).toEqual(["A[^*][^1]", "Nine.", "Five."]);
});

test("two notes with the same mark get a page each", async () => {
  expect(await textsByPage(p(starred(5)) + p(starred(9)), { footnotes })).toEqual([
    ["[^*]", "Five."],
    ["[^*]", "Nine."],
  ]);
});

test("the document's settings give the format and the first number", async () => {
  const format = set("numFmt", "lowerLetter") + set("numStart", 3);
  const settings = `<w:footnotePr>${format}</w:footnotePr>`;
  expect(await textsOf(p(anchor(5)), { footnotes, settings })).toEqual(["[^c]", "Five."]);
});

test("a note whose anchor was deleted is left out", async () => {
  const body = p(`<w:del>${anchor(5)}</w:del>${anchor(9)}`);
  expect(await textsOf(body, { footnotes })).toEqual(["[^1]", "Nine."]);
});

test("a note that refers to itself is read once", async () => {
  const parts = { footnotes: footnote(1, p(r("Loop.") + anchor(1))) };
  expect(await textsOf(p(anchor(1)), parts)).toEqual(["[^1]", "Loop."]);
});
