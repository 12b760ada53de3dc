import { expect, test } from "vitest";
import { withSteadySizes } from "./steadySizes";

const full = (size, baseline = 0) => ({
  size,
  baseline,
  letterCount: 60,
  phrases: [],
  shape: { left: 0, right: 900 },
});
const sizesOf = (lines) => withSteadySizes(lines).map((line) => line.size);

test("sizes that scatter become one", () => {
  expect(sizesOf([39, 40, 41.5].map(full))).toEqual([40, 40, 40]);
});

test("notes keep a smaller size of their own", () => {
  expect(sizesOf([40, 40, 41, 34, 34].map(full))).toEqual([40, 40, 40, 34, 34]);
});

test("a short line may be further off and still be of the body's size", () => {
  expect(sizesOf([full(40), { ...full(45), letterCount: 6 }])).toEqual([40, 40]);
});

test("a line in the middle of a paragraph has the paragraph's size", () => {
  expect(sizesOf([full(40, 100), full(52, 150), full(40, 200)])).toEqual([40, 40, 40]);
});
