import { expect, test } from "vitest";
import { joinFragments } from "./fragments";
import { BOLD, linesOf, print, PROSE } from "./test/print";

const join = (...parts) => joinFragments(linesOf(...parts)).map((line) => line.text);

test("a word drawn after its line is put into its gap", () => {
  expect(join(print("see the      for more"), print("link", { left: 112 }))).toEqual([
    "see the link for more",
  ]);
});

test("a number drawn apart from its list item joins it", () => {
  expect(join(print("Boil the water", { left: 95 }), print("1."))).toEqual(["1. Boil the water"]);
});

test("the lines of two columns stay apart", () => {
  expect(join(print("left column"), print("right column", { left: 140 }))).toHaveLength(2);
});

test("a bold heading joins the paragraph that it runs into", () => {
  expect(join(print("Fares.", { font: BOLD }), print("Children go free", { left: 109 }))).toEqual([
    "Fares. Children go free",
  ]);
});

test("an equation's number does not join the next column", () => {
  const column = print([PROSE[0], PROSE[0], "(1)".padStart(PROSE[0].length)]);
  expect(join(column, print("right column", { left: 310, top: 224 }))).toContain("(1)");
});
