import { LANGUAGE_CODES } from "@twinleaf/core/languages";
import * as fc from "fast-check";
import { identityOf } from "@/database/glossary";
import { ENGLISH_TO_CHINESE } from "@/test/samples";
import { CsvError, readGlossaryCsv, writeGlossaryCsv } from "./glossaryCsv";

const entry = (sourceTerm, targetTerm, note = "") => ({
  sourceTerm,
  targetTerm,
  note,
  ...ENGLISH_TO_CHINESE,
});
const read = (file) => readGlossaryCsv(Buffer.from(file), ENGLISH_TO_CHINESE);

function errorOf(file) {
  try {
    read(file);
    return null;
  } catch (error) {
    return error;
  }
}

test.each([
  ["commas", "bank,河岸\nlevee,堤坝"],
  ["semicolons", "bank;河岸\nlevee;堤坝\n"],
  ["tabs", "bank\t河岸\nlevee\t堤坝\n"],
  ["a byte-order mark", "\uFEFFbank,河岸\nlevee,堤坝\n"],
  ["mixed line ends", "bank,河岸\r\nlevee,堤坝\n"],
  ["empty rows", "\n\nbank;河岸\n;\n\nlevee;堤坝\n;;\n"],
  ["spaces around cells", " bank , 河岸\nlevee,\u00A0堤坝 \n"],
  ["a header in capitals", "SOURCE TERM,TARGET TERM\nbank,河岸\nlevee,堤坝\n"],
  ["a Chinese header", "原文,译文\nbank,河岸\nlevee,堤坝\n"],
  ["its columns in another order", "Id,Translation,Term\n1,河岸,bank\n2,堤坝,levee\n"],
  ["a title row", "River words\nbank;河岸\nlevee;堤坝\n"],
  ["a title with a comma above semicolons", "River words, 2026\nbank;河岸\nlevee;堤坝\n"],
  [
    "a title above a header",
    "River words;;\n;;\nsource_term;target_term;note\nbank;河岸;\nlevee;堤坝;\n",
  ],
  ["Excel's separator line", "sep=;\nbank;河岸\nlevee;堤坝\n"],
  ["languages named in a row", "bank,河岸\nlevee,堤坝,,en,Chinese\n"],
  ["a row repeated", "bank,河岸\nlevee,堤坝\nBank,河岸\n"],
])("a file with %s gives the same entries", (_, file) => {
  expect(read(file)).toEqual([entry("bank", "河岸"), entry("levee", "堤坝")]);
});

test("commas in the notes of a semicolon file stay in the notes", () => {
  expect(read("bank;河岸;river, not money\nlevee;堤坝;built, not grown\n")).toEqual([
    entry("bank", "河岸", "river, not money"),
    entry("levee", "堤坝", "built, not grown"),
  ]);
});

test("a header of language names sets the languages", () => {
  expect(read("Deutsch,French\nUfer,rive\n")).toMatchObject([
    { sourceLang: "de", targetLang: "fr" },
  ]);
});

test.each([
  ["missingTerm", 3, "bank,河岸\n\nlevee,\n"],
  ["tooLong", 1, `${"x".repeat(101)},河岸\n`],
  ["conflict", 2, "bank,河岸\nBank,银行\n"],
  ["language", 1, "bank,河岸,,Klingon,zh\n"],
  ["sameLanguage", 1, "bank,shore,,en,English\n"],
  ["quotes", 2, 'bank,河岸\n"levee,堤坝\n'],
  ["empty", undefined, "bank\nlevee\n"],
  ["encoding", undefined, Buffer.from("côte,coast\n", "latin1")],
])("the problem %s is reported, with its row", (problem, row, file) => {
  expect(errorOf(file)).toMatchObject({ problem, row });
});

test.each(["=1+1", "+1", "-ism", "@name"])("%s is exported as text, not as a formula", (term) => {
  expect(writeGlossaryCsv([entry(term, "词")])).toContain(`"'${term}"`);
});

const awkwardText = (constraints) =>
  fc.string({ unit: fc.constantFrom(..."ab河я ,;\t\n\"'=-@"), ...constraints });

test("whatever is exported is imported unchanged", () => {
  const trimmed = awkwardText().map((text) => text.trim());
  const language = fc.constantFrom(...LANGUAGE_CODES);
  const term = trimmed.filter(Boolean);
  const anyEntry = fc
    .record({
      sourceTerm: term,
      targetTerm: term,
      note: trimmed,
      sourceLang: language,
      targetLang: language,
    })
    .filter(({ sourceLang, targetLang }) => sourceLang !== targetLang);
  const glossary = fc.uniqueArray(anyEntry, { minLength: 1, selector: identityOf });
  fc.assert(
    fc.property(glossary, (entries) => {
      expect(read(writeGlossaryCsv(entries))).toEqual(entries);
    }),
    { seed: 1 },
  );
});

test("any text is either read or refused with a named problem", () => {
  fc.assert(
    fc.property(awkwardText({ maxLength: 60 }), (text) => {
      expect(errorOf(text) ?? new CsvError("empty")).toBeInstanceOf(CsvError);
    }),
    { seed: 1 },
  );
});
