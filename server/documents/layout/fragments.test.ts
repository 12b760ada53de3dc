import { expect, test } from "vitest";
import { joinFragments } from "./fragments";
import { linesOf, print } from "./test/print";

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
