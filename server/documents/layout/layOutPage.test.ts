import fc from "fast-check";
import { expect, test } from "vitest";
import { dropOverprint } from "./overprint";
import { blocksOf, BOLD, CODE, draw, page, print, PROSE, PROSE_TEXT, textsOf } from "./test/print";

const SEEDED = { seed: 11, numRuns: 150 };

test("a page without text has no blocks", () => {
  expect(blocksOf()).toEqual([]);
});

test("a drop cap is the first letter of its paragraph", () => {
  const initial = print("T", { top: 212, size: 28 });
  const beside = print([PROSE[0].slice(1), PROSE[1]], { left: 88 });
  expect(textsOf(initial, beside, print(PROSE.slice(2), { top: 224 }))).toEqual([PROSE_TEXT]);
});

test("ruby is left out", () => {
  expect(textsOf(print("かわぎし", { top: 190, size: 5 }), print("川岸を歩いた。"))).toEqual([
    "川岸を歩いた。",
  ]);
});

test("an Arabic page is read from its right column", () => {
  const column = (word, left) => print(Array(3).fill(`${word} `.repeat(6) + "."), { left });
  const [first] = textsOf(column("يسار", 72), column("يمين", 320));
  expect(first).toContain("يمين");
});

const word = fc.stringMatching(/^[a-z]{3,9}$/);

test("paragraphs set in two columns come out as they were written", () => {
  const sentence = fc
    .array(word, { minLength: 12, maxLength: 40 })
    .map((words) => `Then ${words.join(" ")}.`);
  fc.assert(
    fc.property(fc.array(sentence, { minLength: 3, maxLength: 6 }), (paragraphs) => {
      const lines = paragraphs.flatMap((text) => `  ${text} `.match(/.{1,44} /g));
      const half = Math.ceil(lines.length / 2);
      expect(textsOf(print(lines.slice(0, half)), print(lines.slice(half), { left: 320 }))).toEqual(
        paragraphs,
      );
    }),
    SEEDED,
  );
});

test("no letter in the body of a page vanishes or doubles, however the page is arranged", () => {
  const between = (min, max) => fc.integer({ min, max });
  const line = fc.array(fc.oneof(word, fc.constantFrom("    ", "•", "1.", "x = y", "Table 1.")), {
    maxLength: 8,
  });
  const text = fc
    .tuple(
      fc.array(line, { maxLength: 5 }),
      between(70, 300),
      between(230, 480),
      between(7, 16),
      fc.constantFrom(undefined, null, BOLD, CODE),
    )
    .map(([lines, left, top, size, font]) =>
      print(
        lines.map((words) => words.join(" ")),
        { left, top, size, font },
      ),
    );
  const graphic = fc
    .tuple(
      fc.constantFrom("image", "drawing", "rule", "frame", "panel"),
      between(0, 400),
      between(200, 500),
      between(0, 300),
      between(0, 200),
    )
    .map((shape) => draw(...shape));
  const lettersOf = (texts) =>
    [
      ...texts
        .join("")
        .normalize("NFKD")
        .replace(/[^a-z]/gi, ""),
    ]
      .sort()
      .join("");

  fc.assert(
    fc.property(fc.array(fc.oneof(text, graphic), { maxLength: 14, size: "max" }), (parts) => {
      const printed = dropOverprint(page(...parts).lines)
        .flat()
        .map(({ text }) => text);
      const read = blocksOf(...parts).map(({ marker = "", sourceText }) => marker + sourceText);
      expect(lettersOf(read)).toBe(lettersOf(printed));
    }),
    SEEDED,
  );
});
