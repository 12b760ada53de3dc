import { expect, test } from "vitest";
import { findKeystone } from "./keystone";

function linesBetween(leftAt, rightAt) {
  return Array.from({ length: 30 }, (_, row) => {
    const y = 50 * row;
    return { left: leftAt(y), right: rightAt(y), top: y - 15, bottom: y + 15 };
  });
}

test("margins that draw apart are made upright", () => {
  const { squareX } = findKeystone(
    linesBetween(
      (y) => 200 - 0.04 * y,
      (y) => 1200 + 0.04 * y,
    ),
  );
  const drifts = [squareX(200, 0) - squareX(144, 1400), squareX(1200, 0) - squareX(1256, 1400)];
  expect(Math.max(...drifts.map(Math.abs))).toBeLessThan(15);
});

test("a ragged margin is not taken for a tilt", () => {
  const { squareX } = findKeystone(
    linesBetween(
      () => 200,
      (y) => 1200 - ((y * y) % 131),
    ),
  );
  expect(Math.abs(squareX(1200, 0) - 1200)).toBeLessThan(9);
});
