import { expect, test } from "vitest";
import {
  blocksOf,
  blocksOfPages,
  BOLD,
  ITALIC,
  page,
  print,
  PROSE,
  rolesOf,
  ROMAN,
  textsOf,
} from "./test/print";

const body = print(PROSE);
const kindOf = (text, setting) => blocksOf(print(text, { top: 175, ...setting }), body)[0].kind;

test.each([
  ["larger type", "The Crossing", { size: 14 }],
  ["bold type", "The Crossing", { font: BOLD }],
  ["a face whose name shows no weight", "The Crossing", { font: { ...ROMAN, name: "Book7" } }],
  ["capitals", "THE CROSSING", {}],
  ["a number and italics", "2. The crossing", { font: ITALIC }],
])("a short line in %s is a heading", (_, text, setting) => {
  expect(kindOf(text, setting)).toBe("heading");
});

test.each([
  ["a bold sentence", "Do not lean over the rail."],
  ["a bold caption", "Table 2. Fares"],
  ["a bold entry of the contents", "The Crossing . . . . . . . 12"],
])("%s is no heading", (_, text) => {
  expect(kindOf(text, { font: BOLD })).toBe("paragraph");
});

test("a line that is bold by its strokes is a heading on a scan", () => {
  const heading = [
    print("The Crossing", { top: 188, font: null })[0].map((word) => ({ ...word, isBold: true })),
  ];
  expect(rolesOf(heading, print(PROSE, { font: null }))).toEqual(["heading", "paragraph"]);
});

test("a heading's level is the rank of its size in the whole document", () => {
  const pages = [18, 13].map((size) => page(print("The Crossing", { top: 170, size }), body));
  expect(blocksOfPages(...pages).map(([heading]) => heading.level)).toEqual([1, 2]);
});

test("a section number sets the level where sizes are alike", () => {
  expect(blocksOf(print("2.1.3 Fares", { top: 175, font: BOLD }), body)[0].level).toBe(3);
});

test("a chapter's number joins the title under it", () => {
  const texts = textsOf(
    print("4", { top: 130, size: 24 }),
    print("The Crossing", { top: 165, size: 16 }),
    body,
  );
  expect(texts[0]).toBe("4 The Crossing");
});

test("headlines do not pass for the body type of narrow columns", () => {
  const headlines = print(Array(4).fill("The Last Ferry Has Left The Harbour"), { size: 24 });
  const column = print(Array(12).fill("and on it sailed, and"), { top: 330 });
  expect(rolesOf(headlines, column)).toEqual(["heading", "paragraph"]);
});
