import { expect, test } from "vitest";
import { blocksOfPages, draw, page, print, PROSE, PROSE_TEXT, textsOfPages } from "./test/print";

const OPEN = PROSE.slice(0, 3);
const note = (text) => print(text, { top: 700, size: 8 });

test("only the end of the broken sentence goes back", () => {
  const pages = textsOfPages(
    page(print(OPEN)),
    page(print("tower could be seen. Then the rain began.")),
  );
  expect(pages).toEqual([[PROSE_TEXT], ["Then the rain began."]]);
});

test("an abbreviation does not end the sentence", () => {
  const [, second] = textsOfPages(
    page(print(OPEN)),
    page(print("house of Dr. Vale was seen. Then it rained.")),
  );
  expect(second).toEqual(["Then it rained."]);
});

test("a sentence runs past a figure at the top of the next page", () => {
  const next = page(draw("image", 72, 100, 200, 150), print("tower could be seen.", { top: 300 }));
  expect(textsOfPages(page(print(OPEN)), next)[0]).toEqual([PROSE_TEXT]);
});

test("a footnote goes back with its anchor", () => {
  const next = page(print(["tower^1 could be seen.", ...PROSE]), note("^1 Built in stone."));
  const kinds = blocksOfPages(page(print(OPEN)), next).map((blocks) =>
    blocks.map(({ kind }) => kind),
  );
  expect(kinds).toEqual([["paragraph", "footnote"], ["paragraph"]]);
});

test("a page never gets two footnotes with one marker", () => {
  const first = page(print(["It was cold.^1", ...OPEN]), note("^1 It was March."));
  const next = page(print(["tower^1 could be seen.", ...PROSE]), note("^1 Built in stone."));
  const [blocks] = blocksOfPages(first, next);
  expect(blocks.slice(1)).toMatchObject([
    { sourceText: expect.stringContaining("only the tower[^*] could be seen.") },
    { marker: "1", sourceText: "It was March." },
    { marker: "*", sourceText: "Built in stone." },
  ]);
});

test("a footnote that runs over is completed where it starts", () => {
  const first = page(print([...OPEN, "tower^1 was seen."]), note("^1 It was built in stone and"));
  const next = page(print(PROSE), draw("rule", 72, 688, 100, 0), note("never repaired."));
  expect(textsOfPages(first, next)[0][1]).toBe("It was built in stone and never repaired.");
});

test("nothing goes back past a heading", () => {
  const next = page(print("Arrival", { top: 170, size: 16 }), print(PROSE));
  expect(textsOfPages(page(print(OPEN)), next)[1]).toEqual(["Arrival", PROSE_TEXT]);
});

test("a sentence runs past the small print that closes a paper's first page", () => {
  const imprint = print(["Received in May.", "Accepted in June.", "All rights reserved."], {
    top: 400,
    size: 8,
    leading: 30,
  });
  const [first] = textsOfPages(
    page(print(OPEN), imprint),
    page(print(["tower could be seen.", ...PROSE])),
  );
  expect(first[0]).toBe(PROSE_TEXT);
});
