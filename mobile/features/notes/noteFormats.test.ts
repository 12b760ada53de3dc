import { parse } from "papaparse";
import { notesAsAnkiCsv, notesAsMarkdown } from "./noteFormats";

const note = (fields) => ({
  documentId: "d",
  documentTitle: "Floods",
  pageIndex: 0,
  sourceExcerpt: "",
  translationExcerpt: "",
  comment: "",
  createdAt: 0,
  ...fields,
});

const cardsOf = (...notes) => parse(notesAsAnkiCsv(notes), { comments: "#", delimiter: "," }).data;

test("a card has the source, the translation, the comment and its origin", () => {
  const fields = {
    sourceExcerpt: '#1, "the bank"',
    translationExcerpt: "河岸",
    comment: "Two\nlines",
  };
  expect(cardsOf(note(fields))).toEqual([[...Object.values(fields), "Floods · Page 1"]]);
});

test("no cell of a card runs as a formula", () => {
  expect(cardsOf(note({ sourceExcerpt: "=1+1\nand more" }))[0][0]).toBe("'=1+1\nand more");
});

test("Markdown lists a document's notes by page", () => {
  const markdown = notesAsMarkdown([note({ pageIndex: 4 }), note({ pageIndex: 1 })]);
  expect(markdown).toBe("# Floods\n\n## Page 2\n\n## Page 5\n");
});

test("markup in a note stays text in Markdown", () => {
  const markdown = notesAsMarkdown([note({ comment: "# a *b* <i>\n1. c" })]);
  expect(markdown).toContain("\\# a \\*b\\* \\<i\\>\n1\\. c");
});
