import { expect, test } from "vitest";
import {
  blocksOf,
  draw,
  page,
  print,
  PROSE,
  PROSE_TEXT,
  rolesOf,
  textsOf,
  textsOfPages,
} from "./test/print";

const body = print(PROSE);

test("a picture takes its place in the flow, before its caption", () => {
  const caption = print("Figure 1. The ferry", { top: 415, size: 8 });
  expect(rolesOf(body, caption, draw("image", 72, 260, 200, 140))).toEqual([
    "paragraph",
    "figure",
    "caption",
  ]);
});

test("a bar chart takes in the labels around it", () => {
  const bars = [40, 90, 60].map((height, index) =>
    draw("panel", 100 + 40 * index, 400 - height, 20, height),
  );
  const labels = print("May       June      July", { left: 100, top: 412, size: 8 });
  const blocks = blocksOf(body, labels, ...bars, draw("rule", 90, 400, 130, 0));
  expect(blocks.slice(1)).toMatchObject([{ role: "figure", sourceText: "May June July" }]);
});

test.each([
  ["the shading behind a paragraph", draw("drawing", 60, 180, 260, 70)],
  ["a picture behind the whole page", draw("image", 0, 0, 600, 800)],
  ["a stamp up the margin", { ...draw("sidewaysText", 15, 200, 20, 300), text: "Preprint" }],
])("%s is left out", (_, graphic) => {
  expect(textsOf(body, graphic)).toEqual([PROSE_TEXT]);
});

test("a scatter plot of many thousand dots is one figure", () => {
  const dots = Array.from({ length: 20_000 }, (_, dot) =>
    draw("drawing", 100 + ((dot * 37) % 400), 300 + (dot % 307), 1, 1),
  );
  expect(rolesOf(body, ...dots)).toEqual(["paragraph", "figure"]);
});

test("sideways text within the page is still read", () => {
  expect(
    textsOf(body, { ...draw("sidewaysText", 400, 300, 10, 80), text: "North pier" }),
  ).toContain("North pier");
});

test("a logo that returns on every page is left out", () => {
  const withLogo = page(body, draw("image", 480, 60, 50, 50));
  expect(textsOfPages(withLogo, withLogo, withLogo)[0]).toEqual([PROSE_TEXT]);
});
