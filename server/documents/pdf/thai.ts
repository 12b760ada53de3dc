import type { Glyph } from "./glyphs";

const MARK = /\p{M}/u;
const MIN_SPACE_IN_EMS = 0.15;

/**
 * PDFium sorts a line from left to right, which shuffles the vowels and tone marks stacked on a
 * letter and invents spaces after them. The order of drawing is the order of typing.
 */
export function inThaiOrder(line: Glyph[]): Glyph[] {
  // The boxes of named text fall short, but a file that names its text also types its spaces.
  const typesSpaces = line.some((glyph) => glyph.setting.actualTextMark);
  let reach = -Infinity;
  return line
    .toSorted((a, b) => a.setting.order - b.setting.order)
    .map((glyph): Glyph => {
      if (MARK.test(glyph.text)) return { ...glyph, spaceBefore: "none" };
      const hasGap = glyph.left - reach > MIN_SPACE_IN_EMS * glyph.setting.size;
      reach = Math.max(reach, glyph.right);
      const isSpaced = typesSpaces ? glyph.spaceBefore === "typed" : hasGap;
      return isSpaced ? glyph : { ...glyph, spaceBefore: "none" };
    });
}

/** The vowel "ำ" is printed as a ring and "า", and files name either part as the whole. */
export function mendThai(text: string): string {
  return text
    .replace(/\u0e4d([\u0e48-\u0e4b]?)[\u0e32\u0e33]/g, "$1\u0e33")
    .replace(/\u0e33([\u0e48-\u0e4b]?)\u0e32/g, "$1\u0e33");
}
