import fc from "fast-check";
import { expect, test } from "vitest";
import { confidenceOf, parseReadings, textOf } from "./readings";

/** Tesseract's output for the lines. A "·" parts two words that have no space between them. */
function parsed(...lines) {
  const pages = lines.map((line, at) => {
    const rows = line
      .split(/[ ·]/)
      .map((word) => [5, at + 1, 1, 1, 1, 1, 10, 0, 30, 20, 90, `${word}\n`].join("\t"));
    const plainText = line && `${line.replaceAll("·", "")}\n`;
    return rows.join("") + (at > 0 ? "\f" : "") + plainText;
  });
  return parseReadings(`level\tpage_num\n${pages.join("")}`, lines.length);
}

const textsRead = (...lines) => parsed(...lines).map(textOf);

test("any lines come back with their words and spaces, empty ones too", () => {
  const line = fc.stringMatching(/^([a-z0-9"가-힣]{1,6}([ ·][a-z0-9"가-힣]{1,6}){0,8})?$/);
  const property = fc.property(fc.array(line), (lines) => {
    expect(textsRead(...lines)).toEqual(lines.map((text) => text.replaceAll("·", "")));
  });
  fc.assert(property, { seed: 1 });
});

test("a space between Chinese characters is dropped", () => {
  expect(textsRead("河水， 上涨 3 米")).toEqual(["河水，上涨 3 米"]);
});

test("the last word of an Arabic line keeps its space", () => {
  expect(textsRead("عند·الباب")[0].trim()).toBe("عند الباب");
});

test("a long word counts for more in the confidence", () => {
  expect(
    confidenceOf([
      { text: "a", confidence: 0 },
      { text: "ferry", confidence: 96 },
    ]),
  ).toBe(80);
});
