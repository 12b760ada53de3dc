import { expect, test } from "vitest";
import { blocksOf, draw, print, PROSE, textsOf } from "./test/print";

const body = (lastLine) => print([...PROSE.slice(0, 3), lastLine]);
const notes = (lines, size = 8) => print(lines, { top: 700, size });
const footnotesOf = (...parts) =>
  blocksOf(...parts)
    .filter(({ kind }) => kind === "footnote")
    .map((note) => [note.marker, note.sourceText]);

test("each note at the foot is a footnote with its own marker", () => {
  expect(
    footnotesOf(
      body("tower^1 and wall^2 were seen."),
      notes(["^1 Built in stone.", "^2 Now in ruins."]),
    ),
  ).toEqual([
    ["1", "Built in stone."],
    ["2", "Now in ruins."],
  ]);
});

test.each([
  ["raised number", "tower^1 was seen.", "1 Built in stone.", "tower[^1] was"],
  ["asterisk", "tower* was seen.", "* Built in stone.", "tower[^*] was"],
  [
    "number that is not raised",
    "tower was seen.12 Then rain fell.",
    "12 Built in stone.",
    "seen.[^12] Then",
  ],
])("a callout's %s becomes an anchor", (_, line, note, anchored) => {
  expect(textsOf(body(line), notes(note))[0]).toContain(anchored);
});

test("a power stays a power beside the footnote of its number", () => {
  const [text] = textsOf(body("tower of 90 m^2 was seen.^2"), notes("^2 Built in stone."));
  expect(text).toContain("90 m² was seen.[^2]");
});

test("a note in the body's size is a footnote where the text calls it", () => {
  expect(footnotesOf(body("tower^1 was seen."), notes("1. Built in stone.", 10))).toHaveLength(1);
});

test("a numbered item at the foot that nothing calls is no footnote", () => {
  expect(footnotesOf(body("tower was seen."), notes("1. Built in stone.", 10))).toEqual([]);
});

test("small type under the separating rule is a footnote without a marker", () => {
  expect(
    footnotesOf(
      body("tower was seen."),
      draw("rule", 72, 688, 100, 0),
      notes("and was never rebuilt."),
    ),
  ).toEqual([[undefined, "and was never rebuilt."]]);
});
