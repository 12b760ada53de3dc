import { median } from "../../collections";
import { isIdeographic } from "../layout/writing";
import type { Glyph } from "./glyphs";

/** The narrowest gap that counts as a space, in ems. Justified CJK opens gaps that are none. */
const MIN_SPACE = { any: 0.02, beforeStopOrIndex: 0.15, ideographic: 0.7 };
const TIGHT_SPACE = { min: 0.11, max: 0.3 };
const MIN_HYPHEN_WIDTH_IN_EMS = 0.1;
const SOFT_HYPHEN = "\u00ad";

/** Drops the spaces that the page does not show, such as the one some files put in a ligature. */
export function mendSpaces(line: Glyph[]): Glyph[] {
  return line.map((glyph, index) =>
    index > 0 && glyph.spaceBefore !== "none" && !showsSpace(line[index - 1], glyph)
      ? { ...glyph, spaceBefore: "none" }
      : glyph,
  );
}

/** PDFium misses the untyped spaces of a tightly justified line. */
export function addTightSpaces(line: Glyph[]): Glyph[] {
  const wordStarts = line.slice(1).filter((glyph, index) => mayBeTightSpace(line[index], glyph));
  if (wordStarts.length === 0 || isLetterSpaced(line)) return line;
  if (line.some((glyph) => glyph.spaceBefore === "typed")) return line;
  return line.map((glyph) =>
    wordStarts.includes(glyph) ? { ...glyph, spaceBefore: "guessed" } : glyph,
  );
}

function mayBeTightSpace(previous: Glyph, glyph: Glyph): boolean {
  const gap = gapBetween(previous, glyph);
  if (glyph.spaceBefore !== "none" || gap <= TIGHT_SPACE.min || gap >= TIGHT_SPACE.max)
    return false;
  const { font } = glyph.setting;
  if (!font?.name || font.isMathematical || font.isMonospaced) return false;
  return font === previous.setting.font && /^[\p{Ll}.,:?]\p{LC}$/u.test(previous.text + glyph.text);
}

function isLetterSpaced(line: Glyph[]): boolean {
  const gaps = line.slice(1).map((glyph, index) => gapBetween(line[index], glyph));
  return median(gaps) > TIGHT_SPACE.min / 2;
}

function gapBetween(previous: Glyph, glyph: Glyph): number {
  return (glyph.x - previous.right) / glyph.setting.size;
}

/** A soft hyphen that takes up no room only marks where a word might have been broken. */
export function dropUnprintedHyphens(glyphs: Glyph[]): Glyph[] {
  return glyphs.filter((glyph, index) => {
    if (glyph.text !== SOFT_HYPHEN) return true;
    const advance = Math.abs((glyphs[index + 1]?.x ?? glyph.right) - glyph.x);
    return advance > MIN_HYPHEN_WIDTH_IN_EMS * glyph.setting.size;
  });
}

function showsSpace(previous: Glyph, glyph: Glyph): boolean {
  const gap = gapBetween(previous, glyph);
  if (glyph.spaceBefore === "guessed") {
    if (isIdeographic(previous.text + glyph.text)) return gap >= MIN_SPACE.ideographic;
    const clings = ",.;:)".includes(glyph.text) || glyph.setting.size < previous.setting.size;
    if (clings && glyph.setting.font) return gap >= MIN_SPACE.beforeStopOrIndex;
  }
  // A leaning letter hangs over the space after it, and the boxes over a scan are only rough.
  const { font } = previous.setting;
  return Math.abs(gap) >= MIN_SPACE.any || !font || font.isItalic;
}
