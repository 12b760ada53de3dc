import fc from "fast-check";
import { expect, test } from "vitest";
import { findTerms } from "./glossaryMatching";

function matched(text, terms, language?) {
  return findTerms(text, terms, language).map(({ start, end }) => text.slice(start, end));
}

test("bank matches Bank, BANK and banks, but not embankment", () => {
  expect(matched("Bank, BANK, banks, embankment", ["bank"])).toEqual(["Bank", "BANK", "banks"]);
});

test("a longer word that starts with the term is no hit", () => {
  expect(matched("The banker went bankrupt.", ["bank"])).toEqual([]);
});

test("a hit names its term and its place", () => {
  expect(findTerms("A river bank", ["lake", "bank"])).toEqual([
    { start: 8, end: 12, termIndex: 1 },
  ]);
});

test("the longest term wins, even over one that starts earlier", () => {
  const terms = ["bank", "river bank", "bank erosion rate"];
  expect(matched("the river bank erosion rate", terms)).toEqual(["bank erosion rate"]);
});

test("an entry of its own wins over another's plural", () => {
  expect(findTerms("goods", ["good", "goods"])[0].termIndex).toBe(1);
});

test("signs in a term are plain text", () => {
  expect(matched("C, C++ and a.b or axb", ["C++", "a.b"])).toEqual(["C++", "a.b"]);
});

test("printer's apostrophes, hyphens and spaces match typed ones", () => {
  expect(matched("Ohm’s\u00a0law is well‑known", ["ohm's law", "well-known"])).toHaveLength(2);
});

test("a dotted capital I earlier in the text shifts no hit", () => {
  expect(matched("İzmir bank", ["bank"])).toEqual(["bank"]);
});

test.each([
  ["en", "study", "studies"],
  ["en", "tax", "taxes"],
  ["en", "attention head", "attention heads"],
  ["pt", "órgão", "órgãos"],
  ["pt", "nação", "nações"],
  ["es", "nación", "naciones"],
  ["fr", "journal", "journaux"],
  ["de", "Regierung", "Regierungen"],
  ["ru", "система", "системы"],
  ["id", "buku", "buku-buku"],
  ["ar", "شركة", "الشركات"],
])("in %s, %s matches its plural %s", (language, term, plural) => {
  expect(matched(plural, [term], language)).toEqual([plural]);
});

test("one language's plural does not apply in another", () => {
  const terms = ["plan"];
  expect([matched("planes", terms, "es"), matched("planes", terms, "en")]).toEqual([
    ["planes"],
    [],
  ]);
});

test.each([
  ["zh-Hans", "模型", "这个模型很大"],
  ["zh-Hans", "API", "这个API很好"],
  ["ja", "バンク", "そのバンクは"],
  ["ko", "은행", "그 은행은 크다"],
  ["th", "ธนาคาร", "ไปธนาคารวันนี้"],
  ["ar", "بنك", "ذهب للبنك"],
  ["ar", "بنك", "المدرسة والبنك"],
])("in %s, %s is found with no space beside it in %s", (language, term, text) => {
  expect(matched(text, [term], language)).toHaveLength(1);
});

test.each([
  ["ja", "バンク", "バンクーバー"],
  ["ko", "행", "은행"],
  ["th", "กา", "เกา"],
  ["ru", "банк", "банкрот"],
])("in %s, %s is not found inside %s", (language, term, text) => {
  expect(matched(text, [term], language)).toEqual([]);
});

test("hits are always in order, inside the text and apart", () => {
  const text = fc.string({ unit: fc.constantFrom("a", "B", "s", " ", "河", "İ", "😀") });
  const holds = fc.property(text, fc.array(text), (haystack, terms) => {
    const edges = findTerms(haystack, terms).flatMap(({ start, end }) => [start, end]);
    const all = [0, ...edges, haystack.length];
    expect(all).toEqual(all.toSorted((a, b) => a - b));
  });
  fc.assert(holds, { seed: 1 });
});
