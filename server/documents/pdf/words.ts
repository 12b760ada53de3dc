import { median, shareOf, splitWhere } from "../../collections";
import { overlapAcross } from "../layout/geometry";
import type { Word } from "../layout/printedPage";
import { isThai } from "../layout/writing";
import { placeAccents } from "./accents";
import type { Glyph } from "./glyphs";
import { hasRightToLeft, inLogicalOrder } from "./rightToLeft";
import { addTightSpaces, dropUnprintedHyphens, mendSpaces } from "./spaces";
import { inThaiOrder, mendThai } from "./thai";

const MIN_TYPED_BREAKS = 0.15;

/** Ligatures, Arabic letter shapes, and the radicals and vertical forms that stand in for CJK. */
const PRESENTATION_FORMS = /[\ufb00-\ufdff\ufe70-\ufefc\u2e80-\u2fdf\ufe10-\ufe19\ufe30-\ufe48]/g;

/** Groups glyphs, which come in the file's order, into lines of words in reading order. */
export function toLinesOfWords(glyphs: Glyph[]): Word[][] {
  const lines = splitWhere(dropUnprintedHyphens(glyphs), startsLine);
  // Some files keep the space at which a line broke. There, a line without one starts mid-word.
  const keepsSpaces = shareOf(lines, ([first]) => first.spaceBefore === "typed") > MIN_TYPED_BREAKS;
  return lines.flatMap((line) => {
    const text = textOf(line);
    const words = splitWhere(inReadingOrder(line, text), startsWord).map(toWord);
    words[0].hasSpaceBefore = !keepsSpaces || line[0].spaceBefore === "typed";
    const sized = words[0].font ? words : evenOut(words);
    return hasRightToLeft(text) ? [sized] : splitWhere(sized, stepsBack);
  });
}

function startsLine(previous: Glyph, glyph: Glyph): boolean {
  const size = Math.max(previous.setting.size, glyph.setting.size);
  const smallerSize = Math.min(previous.setting.size, glyph.setting.size);
  return Math.abs(glyph.y - previous.y) > Math.min(0.75 * size, 1.1 * smallerSize);
}

/** What is drawn after its line, as a footnote marker may be, is put in its place by the layout. */
function stepsBack(previous: Word, word: Word): boolean {
  return word.right < previous.left - word.size;
}

function inReadingOrder(line: Glyph[], text: string): Glyph[] {
  if (hasRightToLeft(text)) return inLogicalOrder(line);
  if (isThai(text)) return inThaiOrder(line);
  return addTightSpaces(mendSpaces(placeAccents(line)));
}

function startsWord(previous: Glyph, glyph: Glyph): boolean {
  const { size, font } = glyph.setting;
  if (glyph.spaceBefore !== "none" || overlapAcross(previous, glyph) < -size) return true;
  if (glyph.setting === previous.setting || /\p{M}/u.test(glyph.text)) return false;
  return font?.name !== previous.setting.font?.name || Math.abs(size - previous.setting.size) > 0.1;
}

function toWord(glyphs: Glyph[]): Word {
  const [{ y, setting, spaceBefore }] = glyphs;
  return {
    text: plainLetters(textOf(glyphs)),
    left: glyphs.reduce((left, glyph) => Math.min(left, glyph.left), Infinity),
    right: glyphs.reduce((right, glyph) => Math.max(right, glyph.right), -Infinity),
    baseline: y,
    size: setting.size,
    hasSpaceBefore: spaceBefore !== "none",
    font: setting.font,
  };
}

function textOf(glyphs: Glyph[]): string {
  return glyphs.reduce((text, glyph) => text + glyph.text, "");
}

export function plainLetters(text: string): string {
  if (/^[ -~]*$/.test(text)) return text;
  const plain = text.replace(PRESENTATION_FORMS, (form) => form.normalize("NFKC").trim());
  return mendThai(plain)
    .replaceAll("\u00ad", "-")
    .replace(/\p{Surrogate}/gu, "\ufffd")
    .normalize("NFC");
}

/** The text laid over a scan sizes each word to its ink, which says nothing about the type. */
function evenOut(words: Word[]): Word[] {
  const size = median(words.map((word) => word.size));
  const baseline = median(words.map((word) => word.baseline));
  return words.map((word) => ({ ...word, size, baseline }));
}
