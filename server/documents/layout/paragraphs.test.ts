import { expect, test } from "vitest";
import { ITALIC, print, PROSE, PROSE_TEXT, textsOf } from "./test/print";

const FULL_STOP = "Nobody on board spoke for the next two hours.";

test("extra space between lines parts paragraphs", () => {
  expect(textsOf(print([PROSE[0], FULL_STOP]), print(PROSE, { top: 230 }))).toHaveLength(2);
});

test("an indent opens a paragraph, also after a full line", () => {
  const texts = textsOf(print([PROSE[0], FULL_STOP, `  ${PROSE[0]}`, ...PROSE.slice(1)]));
  expect(texts[1]).toBe(PROSE_TEXT);
});

test("a line that stops short ends its paragraph", () => {
  expect(textsOf(print([...PROSE, ...PROSE]))).toEqual([PROSE_TEXT, PROSE_TEXT]);
});

test("a sentence that ends on a full line does not end its paragraph", () => {
  expect(textsOf(print([FULL_STOP, ...PROSE]))).toHaveLength(1);
});

test("double-spaced lines are one paragraph", () => {
  expect(textsOf(print(PROSE, { leading: 23 }))).toEqual([PROSE_TEXT]);
});

test("entries with a hanging indent are parted where a line steps out", () => {
  const entry = [
    "Harbour dues are paid by the owner of a ship",
    "  before she sails, in the money of the port",
  ];
  expect(textsOf(print([...entry, ...entry]))).toHaveLength(2);
});

test("a number that a sentence carries to the start of a line opens nothing", () => {
  expect(
    textsOf(
      print([
        "The number of passengers on the ferry was just",
        "12. All of them stood at the rail to watch.",
      ]),
    ),
  ).toHaveLength(1);
});

test("lines of slightly different sizes are one paragraph on a scan", () => {
  const lines = PROSE.map((line, row) =>
    print(line, { top: 200 + 12 * row, size: 10 + (row % 2), font: null }),
  );
  expect(textsOf(...lines)).toEqual([PROSE_TEXT]);
});

test("a full line in another face, a little apart, does not run on", () => {
  const heading = "The Crossing from Dover to Calais in Winter";
  expect(textsOf(print(heading, { top: 184.5, font: ITALIC }), print(PROSE))).toEqual([
    heading,
    PROSE_TEXT,
  ]);
});

test("a full line of Chinese runs on, though a scan takes only that line for bold", () => {
  const lines = ["渡轮在黎明时分离开港口乘客们站在栏杆旁看着身后的小镇渐渐变得很小", "直到消失"];
  const [first, second] = print(lines, { font: null });
  expect(textsOf([first.map((word) => ({ ...word, isBold: true })), second])).toEqual([
    lines.join(""),
  ]);
});
