import fc from "fast-check";
import { expect, test } from "vitest";
import { findBlots } from "./blots";

function blotsOf(...rows) {
  const pixels = Uint8Array.from(rows.join(""), (pixel) => (pixel === "#" ? 0 : 255));
  return findBlots({ pixels, width: rows[0].length, height: rows.length }, 128);
}

test("arms that meet further down are one blot", () => {
  expect(blotsOf("#.#", "#.#", "###")).toMatchObject([
    { left: 0, top: 0, right: 3, bottom: 3, area: 7 },
  ]);
});

test("pixels that touch at a corner are one blot", () => {
  expect(blotsOf("#.", ".#")).toHaveLength(1);
});

test("a dot is apart from its stem", () => {
  expect(blotsOf("#", ".", "#", "#")).toMatchObject([{ area: 1 }, { area: 2 }]);
});

test("a picture has the same blots upside down", () => {
  const areasOf = (rows) =>
    blotsOf(...rows)
      .map((blot) => blot.area)
      .sort();
  const property = fc.property(
    fc.array(fc.stringMatching(/^[.#]{12}$/), { minLength: 1 }),
    (rows) => {
      expect(areasOf(rows.toReversed())).toEqual(areasOf(rows));
    },
  );
  fc.assert(property, { seed: 1 });
});
