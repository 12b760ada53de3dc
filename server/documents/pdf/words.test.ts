import { expect, test } from "vitest";
import { describeFont } from "./fonts";
import { toLinesOfWords } from "./words";

const font = describeFont("Book", 0);

function glyph(text, left, { width = 5, order = 0, spaceBefore = "none" } = {}) {
  const setting = { font, size: 10, turns: 0, isDiagonal: false, order };
  return {
    text,
    left,
    right: left + width,
    top: 92,
    bottom: 102,
    x: left,
    y: 100,
    setting,
    spaceBefore,
  };
}

/** The characters as they stand from left to right. */
const row = (characters) =>
  [...characters].flatMap((text, index) => (text === " " ? [] : glyph(text, 5 * index)));
const backwards = (text) => [...text].reverse().join("");

function read(glyphs) {
  const words = toLinesOfWords(glyphs).flat();
  return words
    .map((word) => (word.hasSpaceBefore ? " " : "") + word.text)
    .join("")
    .trim();
}

test("a ligature becomes its letters", () => {
  expect(read(row("oﬃce"))).toBe("office");
});

test("an accent printed over a letter joins it", () => {
  expect(read([glyph("t", 0), glyph("´", 5), glyph("e", 5)])).toBe("té");
});

test("an accent that comes after its word joins the letter under it", () => {
  expect(read([...row("Oguz"), glyph("˘", 5, { spaceBefore: "guessed" })])).toBe("Oğuz");
});

test("a space that takes up no room is dropped", () => {
  expect(read([glyph("ﬁ", 0), glyph("n", 5, { spaceBefore: "typed" })])).toBe("fin");
});

test("a soft hyphen that is not printed is dropped", () => {
  expect(read([glyph("a", 0), glyph("\u00ad", 5, { width: 0 }), glyph("b", 5)])).toBe("ab");
});

test("the gaps of justified Chinese are no spaces", () => {
  expect(read([glyph("河", 0), glyph("岸", 8, { spaceBefore: "guessed" })])).toBe("河岸");
});

test("Arabic is read from the right", () => {
  expect(read(row(backwards("ضفة النهر")))).toBe("ضفة النهر");
});

test("numbers and Latin words within Arabic keep their direction", () => {
  const glyphs = row(`Blue Line ${backwards("دينار إلى شركة")} 1,500 ${backwards("دفعت")}`);
  expect(read(glyphs)).toBe("دفعت 1,500 دينار إلى شركة Blue Line");
});

test("the letters of an Arabic ligature are put in order", () => {
  expect(read([glyph("س", 10), glyph("ا", 5), glyph("ل", 5), glyph("م", 0)])).toBe("سلام");
});

test("brackets in Arabic face their contents", () => {
  expect(read(row(backwards("ضفة )النهر) هنا")))).toBe("ضفة (النهر) هنا");
});

test("stacked Thai marks come in the order they were drawn", () => {
  const sorted = [
    glyph("ท", 0),
    glyph("\u0e48", 1, { order: 2 }),
    glyph("\u0e35", 2, { order: 1 }),
  ];
  expect(read(sorted)).toBe("ที่");
});

test("the two parts of the Thai vowel am are one letter", () => {
  expect(read(row("น\u0e4d\u0e49\u0e32"))).toBe("น้ำ");
});

const at = (text, lefts) => lefts.map((left, index) => glyph(text[index], left));

test("a narrow gap parts the words of a tightly set line", () => {
  expect(read(at("onit", [0, 5, 11.5, 16.5]))).toBe("on it");
});

test("a letter-spaced word stays whole", () => {
  expect(read(at("wide", [0, 6.5, 13, 19.5]))).toBe("wide");
});
