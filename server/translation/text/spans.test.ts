import { expect, test } from "vitest";
import { findSpans } from "./spans";

const glossary = { entries: [{ sourceTerm: "bank", targetTerm: "河岸" }], sourceTerms: ["bank"] };
const spansOf = (text, language = "en") =>
  findSpans(text, language, glossary).map(({ kind, output }) => [kind, output]);

test.each([
  ["damages[^1] were awarded", "marker", "[^1]"],
  ["damages¹ were awarded", "marker", "¹"],
  ["as shown [12], [14–16].", "marker", "[12], [14–16]"],
  ["(see https://example.org/a?b=1).", "literal", "https://example.org/a?b=1"],
  ["Write to ann@example.org.", "literal", "ann@example.org"],
  ["Call read_file first", "literal", "read_file"],
  ["It holds if x < 5 only", "literal", "x < 5"],
  ["We use sim(q, p) = 1 here", "literal", "sim(q, p) = 1"],
  ["Take a · b here", "literal", "a · b"],
  ["Some β-blockers work", "literal", "β"],
  ["in km² or so", "literal", "km²"],
  ["That was great😀", "literal", "😀"],
  ["The word 图书馆 means library", "literal", "图书馆"],
  ["Filed as DEFRA013(C)-24-RED today", "literal", "DEFRA013(C)-24-RED"],
  ["The ZX1 printer", "literal", "ZX1"],
  ["Share 90 81 76 80 by year", "literal", "90 81 76 80"],
  ["Then Dvořák left", "name", "Dvořák"],
  ["It cost 1,500 USD.", "number", "1,500"],
  ["Both banks", "term", "河岸"],
])("%s holds one %s, %s", (text, kind, output) => {
  expect(spansOf(text)).toEqual([[kind, output]]);
});

test("a term inside an address stays part of the address", () => {
  expect(spansOf("at www.bank.example")).toEqual([["literal", "www.bank.example"]]);
});

test("a term that looks like an address is still a term", () => {
  const entries = [{ sourceTerm: "ASP.NET", targetTerm: "框架" }];
  expect(findSpans("Use ASP.NET", "en", { entries, sourceTerms: ["ASP.NET"] })).toMatchObject([
    { output: "框架" },
  ]);
});

test("Latin words amid Chinese are a name", () => {
  expect(spansOf("我们用Apache Spark处理。", "zh-Hans")).toEqual([["name", "Apache Spark"]]);
});

test("the dot in a Chinese name is no formula", () => {
  expect(spansOf("约翰·史密斯", "zh-Hans")).toEqual([]);
});

test("a one-letter word between two signs is still translated", () => {
  expect(spansOf("α e β", "pt")).toHaveLength(2);
});

test.each([
  ["1.25 billion people", "en"],
  ["at 10:30 pm", "en"],
  ["3万5000人", "ja"],
  ["3月", "zh-Hans"],
])("the digits of %s may change", (text, language) => {
  expect(spansOf(text, language)).toEqual([]);
});
