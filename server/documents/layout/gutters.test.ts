import { expect, test } from "vitest";
import { cutAtGutters } from "./gutters";
import { print } from "./test/print";

const cut = (lines) => cutAtGutters(print(lines)).map((line) => line.text);

test("lines printed across two columns are cut at the gutter", () => {
  const lines = [
    "the left side  and the right",
    "goes on to be  is read after",
    "read at first  it has ended",
  ];
  expect(cut(lines).slice(0, 2)).toEqual(["the left side", "and the right"]);
});

test("the stretched spaces of a justified line are not gutters", () => {
  const lines = [
    "a narrow column that holds",
    "very       long      words",
    "must stretch all its spaces",
  ];
  expect(cut(lines)[1]).toBe("very long words");
});

test("one wide gap in the midst of a paragraph is not a gutter", () => {
  const lines = [
    "old printers left a wide gap after",
    "a full stop.        Then they went",
    "on with the very next sentence",
  ];
  expect(cut(lines)).toHaveLength(3);
});

test("a marker stays with its text across a wide gap", () => {
  expect(cut("2.1      Methods")).toEqual(["2.1 Methods"]);
});

test("a row of dots stays with its page number", () => {
  expect(cut("Methods . . . . . . .      12")).toEqual(["Methods … 12"]);
});
