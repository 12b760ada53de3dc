// Prints pages as plain data, in a typeface whose every character is half an em wide.
import { layOutPage, layOutPages, studyPages } from "../layOutPage";
import { toLine } from "../line";
import type { Font, Graphic, PrintedPage, Word } from "../printedPage";
import { toBlocks } from "../toBlocks";

const PLAIN = { isBold: false, isItalic: false, isMonospaced: false, isMathematical: false };
export const ROMAN: Font = { ...PLAIN, name: "Book-Roman" };
export const BOLD: Font = { ...PLAIN, name: "Book-Bold", isBold: true };
export const ITALIC: Font = { ...PLAIN, name: "Book-Italic", isItalic: true };
export const CODE: Font = { ...PLAIN, name: "Typewriter", isMonospaced: true };

export const PROSE = [
  "The ferry left the harbour at dawn, and the",
  "passengers stood along the rail to watch the",
  "town grow small behind them, until only the",
  "tower could be seen.",
];
export const PROSE_TEXT = PROSE.join(" ");

interface Setting {
  left?: number;
  top?: number;
  size?: number;
  leading?: number;
  /** Null prints as on a scan. */
  font?: Font | null;
}

/** Spaces take their width, so they can indent and part columns. "^" raises the rest of a word. */
export function print(text: string | string[], setting: Setting = {}): Word[][] {
  const { left = 72, top = 200, size = 10, leading = 1.2 * size, font = ROMAN } = setting;
  return [text].flat().map((line, row) =>
    [...line.matchAll(/\^?[^\s^]+/g)].map(({ 0: word, index }) => {
      const isRaised = word.startsWith("^");
      return {
        text: word.replace("^", ""),
        left: left + (index * size) / 2,
        right: left + ((index + word.length) * size) / 2,
        baseline: top + row * leading - (isRaised ? size / 3 : 0),
        size: isRaised ? 0.7 * size : size,
        hasSpaceBefore: !isRaised,
        font: font ?? undefined,
      };
    }),
  );
}

export function draw(
  shape: Graphic["shape"],
  left: number,
  top: number,
  width: number,
  height: number,
): Graphic {
  return { shape, left, top, right: left + width, bottom: top + height };
}

type Part = Word[][] | Graphic;

export function page(...parts: Part[]): PrintedPage {
  return {
    width: 600,
    height: 800,
    lines: parts.filter((part) => Array.isArray(part)).flat(),
    graphics: parts.filter((part): part is Graphic => !Array.isArray(part)),
  };
}

export const blocksOf = (...parts: Part[]) => layOutPage(page(...parts));
export const textsOf = (...parts: Part[]) => blocksOf(...parts).map((block) => block.sourceText);
export const rolesOf = (...parts: Part[]) =>
  blocksOf(...parts).map((block) => block.role ?? block.kind);
export const linesOf = (...parts: Word[][][]) => parts.flat().map(toLine);

/** The table cells among some blocks, as rows of texts. */
export function gridOf(blocks) {
  const rows: string[][] = [];
  for (const { cell, sourceText } of blocks)
    if (cell) (rows[cell.row] ??= [])[cell.column] = sourceText;
  return rows;
}

export function blocksOfPages(...pages: PrintedPage[]) {
  return layOutPages(pages, studyPages(pages).style).map((passages) => toBlocks(passages));
}

export function textsOfPages(...pages: PrintedPage[]) {
  return blocksOfPages(...pages).map((blocks) => blocks.map((block) => block.sourceText));
}
