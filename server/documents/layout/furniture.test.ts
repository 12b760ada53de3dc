import { expect, test } from "vitest";
import { page, print, PROSE, PROSE_TEXT, textsOf, textsOfPages } from "./test/print";

const body = print(PROSE);

test.each(["7", "- 7 -", "xiv", "Page 7 of 12", "第 7 页"])(
  "the page number %s is left out",
  (number) => {
    expect(textsOf(body, print(number, { top: 760 }))).toEqual([PROSE_TEXT]);
  },
);

test("a small title at the head of a single page is left out", () => {
  expect(textsOf(print("A Winter Crossing", { top: 50, size: 8 }), body)).toEqual([PROSE_TEXT]);
});

test("a header that changes with the chapter is known by its place", () => {
  const pages = ["Departure", "Departure", "Arrival"].map((title) =>
    page(print(title, { top: 120 }), body),
  );
  expect(textsOfPages(...pages)[2]).toEqual([PROSE_TEXT]);
});

test("a header that drifts from page to page is left out", () => {
  const pages = [120, 125].map((top) => page(print("Departure", { top }), body));
  expect(textsOfPages(...pages)).toEqual([[PROSE_TEXT], [PROSE_TEXT]]);
});

test("a large title that repeats from slide to slide stays", () => {
  const slide = page(print("Results", { top: 50, size: 24 }), body);
  expect(textsOfPages(slide, slide)[1]).toEqual(["Results", PROSE_TEXT]);
});

test("a short line stays where other pages have their text", () => {
  const full = page(body, print(PROSE, { top: 700 }));
  const signed = page(body, print("Lisbon, May 2020", { top: 730 }));
  expect(textsOfPages(full, full, signed)[2]).toContain("Lisbon, May 2020");
});

test("a caption at the foot of the page stays", () => {
  expect(textsOf(body, print("Figure 3", { top: 750, size: 8 }))).toContain("Figure 3");
});
