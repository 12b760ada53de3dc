import fc from "fast-check";
import { expect, test } from "vitest";
import { SAMPLE_SENTENCES } from "../checkModels";
import { joinPieces, splitSentences } from "./sentences";
import { findSpans, NO_GLOSSARY } from "./spans";

const split = (text, language = "en") =>
  splitSentences(text, language, findSpans(text, language, NO_GLOSSARY));
const withFullStops = Object.entries(SAMPLE_SENTENCES).filter(([language]) => language !== "th");

test.each(withFullStops)("%s sentences that were joined split again", (language, sentence) => {
  expect(split(joinPieces([sentence, sentence], language), language)).toEqual([sentence, sentence]);
});

test("a long Thai paragraph is cut only at its spaces", () => {
  const text = Array(20).fill(SAMPLE_SENTENCES.th).join(" ");
  const pieces = split(text, "th");
  expect(pieces.length).toBeGreaterThan(2);
  expect(pieces.join(" ")).toBe(text);
});

test("an abbreviation ends no sentence", () => {
  expect(split("Dr. Lee met Mr. Young. They talked.")).toHaveLength(2);
});

test("a marker after the full stop stays with its sentence", () => {
  expect(split("It was paid.[^1] Then he left.")).toEqual(["It was paid.[^1]", "Then he left."]);
});

test("a long sentence is cut at a clause", () => {
  const clause = "the tenant shall keep every room of the house clean and in good repair;";
  const pieces = split(Array(10).fill(clause).join(" "));
  expect(pieces.length).toBeGreaterThan(1);
  expect(pieces.filter((piece) => !piece.endsWith(";"))).toEqual([]);
});

test("Chinese is joined without spaces", () => {
  expect(joinPieces(["你好。", "再见。"], "zh-Hans")).toBe("你好。再见。");
});

test("Latin words amid Chinese keep a space between them", () => {
  expect(joinPieces(["使用 Apache", "Spark 处理"], "zh-Hans")).toBe("使用 Apache Spark 处理");
});

test("splitting loses no character and repeats none", () => {
  const unit = fc.constantFrom(
    "Word",
    "and",
    " ",
    ". ",
    "。",
    "[^1]",
    "字",
    "😀",
    "“",
    "”",
    "(",
    ")",
    "1.",
    "ก",
    "؟",
  );
  const text = fc.string({ unit, minLength: 1, maxLength: 400, size: "max" });
  const language = fc.constantFrom(...Object.keys(SAMPLE_SENTENCES));
  const holds = fc.property(text, language, (whole, code) => {
    expect(split(whole, code).join("").replaceAll(" ", "")).toBe(whole.replaceAll(" ", ""));
  });
  fc.assert(holds, { seed: 1, numRuns: 300 });
});
