// Faults that are common in readers, from the file to the blocks.
import { isTranslatable } from "@twinleaf/core/blocks";
import { degrees } from "pdf-lib";
import { expect, test } from "vitest";
import { typeset } from "../../../dev/samples/pdfTypesetter";
import { gridOf, PROSE, PROSE_TEXT } from "../layout/test/print";
import { boxFont, drawRaw, japaneseFont, utf16 } from "./test/rawPdf";
import { inkOf, readerForTests } from "./test/readerForTests";

const { reader, save, blocksOf, textsOf } = readerForTests();

test("a sentence that crosses a footnote and a page break is whole, once", async () => {
  const texts = await textsOf(
    (page) =>
      page
        .text("The trial ran for two years in nine hospitals.¹ The drug did not")
        .footnote("¹ All were in Europe.")
        .pageNumber(1),
    (page) => page.text("reduce mortality. It was withdrawn.").pageNumber(2),
  );
  expect(texts).toEqual([
    "The trial ran for two years in nine hospitals.[^1] The drug did not reduce mortality.",
    "All were in Europe.",
    "It was withdrawn.",
  ]);
});

test("a word broken between columns is mended, and a compound keeps its hyphen", async () => {
  const texts = await textsOf((page) =>
    page
      .text("Among sailors it has long been a well-\nknown fact that spring tides are usual-")
      .text("ly defined as those which follow a new\nor a full moon.", {
        left: 310,
        baseline: 100,
      }),
  );
  expect(texts).toEqual([
    "Among sailors it has long been a well-known fact that spring tides are usually defined as those which follow a new or a full moon.",
  ]);
});

test("line numbers, the running header and the page number are in no block", async () => {
  const texts = await textsOf((page) => {
    page.text(PROSE.join("\n")).text("A Winter Crossing", { baseline: 50 }).pageNumber(7);
    PROSE.forEach((_, row) => page.text(`${row + 1}`, { left: 45, baseline: 100 + 15 * row }));
  });
  expect(texts).toEqual([PROSE_TEXT]);
});

test("a paragraph drawn twice, 0.3 points apart, is one block", async () => {
  const text = `${PROSE_TEXT} ${PROSE_TEXT}`;
  const texts = await textsOf((page) =>
    page.text(text, { width: 170 }).text(text, { width: 170, left: 72.3, baseline: 100.3 }),
  );
  expect(texts).toEqual([text]);
});

test("a 3×3 table comes out cell by cell", async () => {
  const rows = [
    ["Port", "Ships", "Dues"],
    ["Dover", "12", "1,500.25"],
    ["Calais", "7", "980.00"],
  ];
  expect(gridOf(await blocksOf((page) => page.table(rows)))).toEqual(rows);
});

test("a displayed equation is a picture that no engine gets", async () => {
  const blocks = await blocksOf((page) =>
    page.text(PROSE_TEXT).text("E = mc² + pv", { face: "italic", left: 260 }).text(PROSE_TEXT),
  );
  expect(blocks.filter((block) => !isTranslatable(block))).toMatchObject([
    { role: "formula", sourceText: "E = mc² + pv", picture: { ref: expect.any(String) } },
  ]);
});

test("the entries under References are kept as printed", async () => {
  const entries = ["Ames", "Birch", "Cole", "Dunn", "Ewart"].map(
    (name) => `${name}, K. Ferries of the narrow seas. Tide Press, 2001.`,
  );
  const [, ...blocks] = await blocksOf((page) =>
    page.heading("References").text(entries.join("\n")),
  );
  expect(blocks).toMatchObject(entries.map((sourceText) => ({ role: "reference", sourceText })));
});

test.each([90, 180, 270])(
  "a page shown turned by %i degrees reads as an upright one",
  async (angle) => {
    const texts = await textsOf((page) => page.text(PROSE_TEXT).page.setRotation(degrees(angle)));
    expect(texts).toEqual([PROSE_TEXT]);
  },
);

test.each([90, 180, 270])(
  "text printed turned by %i degrees reads as upright text",
  async (angle) => {
    const setting = { x: 300, y: 400, size: 11, lineHeight: 14, rotate: degrees(angle) };
    expect(await textsOf(({ page }) => page.drawText(PROSE.join("\n"), setting))).toEqual([
      PROSE_TEXT,
    ]);
  },
);

test("a diagonal watermark is left out", async () => {
  const stamp = { x: 150, y: 300, size: 80, rotate: degrees(45) };
  expect(await textsOf((page) => page.text(PROSE_TEXT).page.drawText("DRAFT", stamp))).toEqual([
    PROSE_TEXT,
  ]);
});

const JAPANESE = ["朝早く私は川岸を歩いてから家", "に帰って手紙を書いた。"];

test("vertical Japanese is read down its lines, from the right", async () => {
  const [first, second] = JAPANESE.map(utf16);
  const operators = `BT /F 12 Tf 400 700 Td <${first}> Tj -20 0 Td <${second}> Tj ET`;
  expect(await textsOf(({ page }) => drawRaw(page, japaneseFont("V"), operators))).toEqual([
    JAPANESE.join(""),
  ]);
});

test("Japanese in a font that is not embedded is drawn", async () => {
  const operators = `BT /F 30 Tf 72 700 Td <${utf16(JAPANESE[0])}> Tj ET`;
  const path = save(await typeset([({ page }) => drawRaw(page, japaneseFont("H"), operators)]));
  expect(await inkOf(await reader.renderPage(path, 0, 600))).toBeGreaterThan(0.003);
});

test("text that a file names once for several glyphs is read once", async () => {
  const named = `/Span <</ActualText (that)>> BDC (x) Tj 5 0 Td (yyy) Tj EMC`;
  const operators = `BT /F 10 Tf 72 700 Td (abcdefghijklmnopqrst) Tj 100 0 Td ${named} ET`;
  expect(await textsOf(({ page }) => drawRaw(page, boxFont(page, 0.01), operators))).toEqual([
    "abcdefghijklmnopqrstthat",
  ]);
});

test("lines in a bitmap font of no stated size are one paragraph", async () => {
  const line = "(the) Tj 18 0 Td (ferry) Tj 28 0 Td (sailed) Tj -46 -12 Td";
  const operators = `BT /F 0.1 Tf 72 500 Td ${line} ${line} ET`;
  expect(await textsOf(({ page }) => drawRaw(page, boxFont(page, 1), operators))).toEqual([
    "the ferry sailed the ferry sailed",
  ]);
});

test("a bullet that a file names again on the blank after it is read once", async () => {
  const operators = `BT /F 10 Tf 72 500 Td (-) Tj /Span <</ActualText (-)>> BDC ( ) Tj EMC 12 0 Td (${PROSE[0]}) Tj ET`;
  const font = { Subtype: "Type1", BaseFont: "Helvetica" };
  expect(await blocksOf(({ page }) => drawRaw(page, font, operators))).toMatchObject([
    { marker: "-", sourceText: PROSE[0] },
  ]);
});
