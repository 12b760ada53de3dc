import { expect, test } from "vitest";
import { toPlainTypography, withTypographyOf } from "./plainTypography";

test.each([
  ["“Don’t”—he said…", `"Don't" - he said...`],
  ["It cost €5", "It cost EUR 5"],
  ["RELATED WORK ON ZX1", "Related work on ZX1"],
  ["Barriers to Women's Work in the EU", "Barriers to women's work in the EU"],
])("%s is sent as %s", (text, plain) => {
  expect(toPlainTypography(text, "en")).toBe(plain);
});

test.each([
  ["an acronym", "WHO", "en"],
  ["a list of people", "Paul Green and Mary Brown", "en"],
  ["a sentence with names", "She met Paul Green in New York", "en"],
  ["German nouns", "Migration in Europa", "de"],
  ["Chinese quotation marks", "他说：“好——”", "zh-Hans"],
])("%s is sent unchanged", (_name, text, language) => {
  expect(toPlainTypography(text, language)).toBe(text);
});

test.each([
  ["its capitals", "RELATED WORK", "Trabalho relacionado", "TRABALHO RELACIONADO"],
  ["its names", "The Life of Tycho Brahe", "A vida de tycho brahe", "A vida de Tycho Brahe"],
  ["its currency sign", "It cost €5", "Custou EUR 5", "Custou €5"],
])("a translation gets back %s", (_name, source, reply, result) => {
  expect(withTypographyOf(source, "en", reply)).toBe(result);
});

test("a label keeps its first capital", () => {
  expect(withTypographyOf("Trees", "en", "árvores")).toBe("Árvores");
});
