import { expect, test } from "vitest";
import { joinLines, textOfLines, wordsOf } from "./hyphens";
import { linesOf, print } from "./test/print";

test.each([
  ["a broken word is mended", "are usual-", "ly defined", "are usually defined"],
  ["a compound keeps its hyphen", "a well-", "known fact", "a well-known fact"],
  ["an ending makes no compound", "a high-", "ly rated", "a highly rated"],
  ["a name keeps its hyphen", "the Navier-", "Stokes law", "the Navier-Stokes law"],
  ["a number keeps its hyphen", "with COVID-", "19 cases", "with COVID-19 cases"],
  ["a word in capitals is mended", "INTRO-", "DUCTION", "INTRODUCTION"],
  ["a suspended hyphen keeps its space", "Ein-", "und Ausgang", "Ein- und Ausgang"],
  [
    "an address is joined without a space",
    "at https://example.org/a-",
    "b.html",
    "at https://example.org/a-b.html",
  ],
  [
    "a word after an address gets its space",
    "at https://example.org",
    "today",
    "at https://example.org today",
  ],
  ["Chinese gets no space", "我们需要", "一种方法", "我们需要一种方法"],
  ["Thai gets no space", "ชาวนา", "ต้องการ", "ชาวนาต้องการ"],
])("%s", (_, before, after, joined) => {
  expect(joinLines(before, after, new Set())).toBe(joined);
});

test("a compound that the document spells with a hyphen keeps it", () => {
  const vocabulary = wordsOf(linesOf(print("an open-domain system")));
  expect(joinLines("the open-", "domain case", vocabulary)).toBe("the open-domain case");
});

test("the halves of a broken word are not words of the document", () => {
  expect([...wordsOf(linesOf(print(["are usual-", "ly here"])))]).toEqual(["are", "here"]);
});

test("a Korean word broken between two lines is joined", () => {
  const printed = print(["누적 확", "진자는 많다"]);
  printed[1][0].hasSpaceBefore = false;
  expect(textOfLines(linesOf(printed), new Set())).toBe("누적 확진자는 많다");
});
