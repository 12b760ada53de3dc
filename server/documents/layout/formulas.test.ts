import { expect, test } from "vitest";
import { blocksOf, draw, print, PROSE, rolesOf } from "./test/print";

test("a fraction and its number are one formula", () => {
  const fraction = [
    print("a + b", { left: 170, top: 262 }),
    print("x =", { left: 150, top: 270 }),
    print("2", { left: 180, top: 278 }),
  ];
  expect(rolesOf(print(PROSE), ...fraction, print("(1)", { left: 275, top: 270 }))).toEqual([
    "paragraph",
    "formula",
  ]);
});

test("a formula on the last line of its paragraph stays in it", () => {
  expect(rolesOf(print([...PROSE.slice(0, 3), "x = 2y."]))).toEqual(["paragraph"]);
});

test("a formula set into a sentence as an image leaves the sentence whole", () => {
  const lines = print([PROSE[0], "speed was          knots for most of the way", "across."]);
  expect(blocksOf(lines, draw("image", 122, 203, 40, 12))).toMatchObject([
    { sourceText: `${PROSE[0]} speed was […] knots for most of the way across.` },
    { role: "formula" },
  ]);
});
