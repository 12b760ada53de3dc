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

const chapter = (footerOf) =>
  [1, 2, 3, 4, 5].map((number) => page(body, print(footerOf(number), { top: 770, size: 8 })));
const textsInBook = (...parts) => textsOfPages(page(body, ...parts), ...chapter(String))[0];

test.each([
  ["a title page's date", "Lisbon, May 2020", 730],
  ["a line where other pages have only their number", "From an old song", 770],
])("%s stays, though it is small and at the foot", (_, text, top) => {
  expect(textsInBook(print(text, { top, size: 8 }))).toContain(text);
});

test("a footer that changes on every page is known by the number beside it", () => {
  const pages = chapter((number) => `Part ${"ABCDEF"[number]}                    ${number}`);
  expect(textsOfPages(...pages)[4]).toEqual([PROSE_TEXT]);
});

test("a small list item at the foot of a slide stays", () => {
  expect(textsOf(body, print("• Mind the gap", { top: 770, size: 8 }))).toContain("Mind the gap");
});

test("a large title stays, though a small line stands right under it", () => {
  const title = "A Song for the Winter Crossing";
  const head = [print(title, { top: 50, size: 18 }), print("Slowly", { top: 60, size: 8 })];
  expect(textsOf(...head, body)).toContain(title);
});
