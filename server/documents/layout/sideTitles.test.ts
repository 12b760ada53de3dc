import { expect, test } from "vitest";
import { page, print, PROSE, PROSE_TEXT, textsOf, textsOfPages } from "./test/print";

const body = print(PROSE);
const firstOfFour = (marginOf) =>
  textsOfPages(
    ...[1, 2, 3, 4].map((number) =>
      page(body, print(marginOf(number), { left: 420, leading: 24 })),
    ),
  )[0];

test("a title and page number beside the text of every page are left out", () => {
  expect(firstOfFour((number) => ["Ferries", `${number}`])).toEqual([PROSE_TEXT]);
});

test("a side heading without a page number stays, however often it recurs", () => {
  expect(firstOfFour(() => ["Summary"])).toContain("Summary");
});

test("a chapter's number at the page's side is left out", () => {
  expect(textsOf(body, print("4", { left: 585, top: 400 }))).toEqual([PROSE_TEXT]);
});
