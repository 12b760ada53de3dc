import { expect, test } from "vitest";
import { findTextLines } from "./textLines";

function blot(left, top, width, height) {
  const runs = Array.from({ length: height }, () => ({ left, right: left + 3 }));
  return { left, top, right: left + width, bottom: top + height, runs, area: 3 * height };
}

/** Letters 20 pixels apart, whose heights repeat. */
function letters(count, left, baseline, heights = [20, 30]) {
  return Array.from({ length: count }, (_, at) => {
    const height = heights[at % heights.length];
    return blot(left + 20 * at, baseline - height, 16, height);
  });
}

const blotCounts = (...blots) => findTextLines(blots.flat()).map((line) => line.blots.length);

test("an accent and a full stop belong to their line", () => {
  expect(blotCounts(letters(10, 0, 100), blot(24, 59, 8, 8), blot(200, 96, 4, 4))).toEqual([12]);
});

test("a last line of three low letters is no accent of the lines around it", () => {
  expect(blotCounts(letters(20, 0, 100), letters(3, 0, 142, [20]), letters(20, 0, 184))).toEqual([
    20, 3, 20,
  ]);
});

test("a word after a stretched space joins its line", () => {
  expect(blotCounts(letters(20, 0, 100), letters(4, 450, 100))).toEqual([24]);
});

test("two columns stay apart across a narrow gutter", () => {
  expect(blotCounts(letters(20, 0, 100), letters(20, 440, 100))).toEqual([20, 20]);
});

test("a line does not run on into the dots of a printed photo", () => {
  const dots = Array.from({ length: 50 }, (_, at) => blot(420 + 8 * at, 88, 3, 3));
  expect(findTextLines([...letters(20, 0, 100), ...dots])[0].right).toBeLessThan(440);
});

test("a word beside the tall stripes of a desk is a line of its own", () => {
  expect(blotCounts(letters(4, 0, 200), letters(12, 150, 300, [250]))).toEqual([12, 4]);
});
