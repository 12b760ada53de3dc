import { expect, test } from "vitest";
import { BOLD, print, PROSE, rolesOf } from "./test/print";

test("a reference list is known without its title on a later page", () => {
  const entries = ["Ames", "Birch", "Cole", "Dunn"].flatMap((name) => [
    `${name}, K. (2001). Ferries of the narrow seas`,
    "   and their ports. Tide Press.",
  ]);
  expect(rolesOf(print(entries))).toEqual(Array(4).fill("reference"));
});

test("prose under a heading that reads References is still translated", () => {
  expect(rolesOf(print("References", { top: 175, font: BOLD }), print(PROSE))).toEqual([
    "heading",
    "paragraph",
  ]);
});
