import { expect, test } from "vitest";
import { inReadingOrder } from "./readingOrder";

const box = (name, left, top, width, height) => ({
  name,
  left,
  top,
  right: left + width,
  bottom: top + height,
});
const order = (...boxes) =>
  inReadingOrder(boxes.toReversed())
    .map(({ name }) => name)
    .join("");

test("columns that break at one height are still read one after the other", () => {
  const columns = [
    box("b", 0, 50, 200, 90),
    box("c", 0, 150, 200, 90),
    box("d", 220, 50, 200, 90),
    box("e", 220, 150, 200, 90),
  ];
  expect(order(box("a", 100, 0, 220, 20), ...columns)).toBe("abcde");
});

test("what spans both columns parts them into an upper and a lower pair", () => {
  const upper = [box("a", 0, 0, 200, 90), box("b", 220, 0, 200, 90)];
  const lower = [box("d", 0, 200, 200, 90), box("e", 220, 200, 200, 90)];
  expect(order(...upper, box("c", 0, 100, 420, 90), ...lower)).toBe("abcde");
});

test("terms beside their definitions are read row by row", () => {
  expect(
    order(
      box("a", 0, 0, 50, 10),
      box("b", 80, 0, 300, 40),
      box("c", 0, 50, 50, 10),
      box("d", 80, 50, 300, 40),
    ),
  ).toBe("abcd");
});

test("a short heading under two columns goes with the text after it", () => {
  expect(
    order(
      box("a", 0, 0, 200, 90),
      box("b", 220, 0, 200, 90),
      box("c", 0, 120, 80, 12),
      box("d", 0, 140, 420, 90),
    ),
  ).toBe("abcd");
});
