import { commonest, median, splitWhere } from "../../collections";
import { spanOf, widthOf } from "./geometry";
import type { Box, Font, Word } from "./printedPage";
import { toSubscript, toSuperscript } from "./superscripts";
import { hasWords, startsInLowerCase } from "./writing";

// All in ems.
const ASCENT = 0.8;
const DESCENT = 0.2;
const MIN_SCRIPT_SIZE = 0.59;
const MAX_SCRIPT_SIZE = 0.9;
const MIN_RAISE = 0.15;
const MIN_DROP = 0.08;
const MAX_ROW_SPREAD = 0.4;
const MIN_PROSE_WIDTH = 14;
const MIN_NARROW_PROSE_WIDTH = 9;
const DOT_LEADER = /\s?(?:[.·…]\s?){5,}/g;

/** Type sizes this far apart are different. Those of scans and bitmap fonts are estimates. */
const SIZE_TOLERANCE = { exact: 1.06, estimated: 1.12 };

/** Words that are read straight on: one line of one column, or of one table cell. */
export interface Line extends Box {
  words: Word[];
  text: string;
  size: number;
  baseline: number;
  /** The font of most of its letters. */
  font?: Font;
  /** Whether all of it is. */
  isBold: boolean;
  /** Which of the page's printed lines it was cut from. */
  source: number;
}

export function toLine(words: Word[], source: number): Line {
  const size = mainSize(words);
  const fullSized = words.filter((word) => roundedSize(word) === size);
  const baseline = median(fullSized.map((word) => word.baseline));
  const { left, right } = spanOf(words);
  return {
    left,
    top: baseline - ASCENT * size,
    right,
    bottom: baseline + DESCENT * size,
    words,
    text: writeOut(words, size, baseline),
    size,
    baseline,
    font: commonest(words, (word) => word.font, lengthOf),
    isBold: words.some(isBold) && words.every((word) => isBold(word) || !hasWords(word.text)),
    source,
  };
}

export function isSameSize(a: Line, b: Line): boolean {
  return !isLarger(a, b.size) && !isSmaller(a, b.size);
}

export function isLarger(line: Line, size: number): boolean {
  return line.size > size * toleranceOf(line);
}

export function isSmaller(line: Line, size: number): boolean {
  return line.size * toleranceOf(line) < size;
}

/** A line too long to be a label or a table's figure. */
export function isProse(line: Line): boolean {
  return widthOf(line) >= MIN_PROSE_WIDTH * line.size && /\p{L}{3}/u.test(line.text);
}

/** A line that may be running text in a column as narrow as a newspaper's. */
export function isNarrowProse(line: Line): boolean {
  return widthOf(line) >= MIN_NARROW_PROSE_WIDTH * line.size && startsInLowerCase(line.text);
}

export function isCode(line: Line): boolean {
  return line.words.every((word) => word.font?.isMonospaced);
}

/** A line of a table of contents or an index, which leads to a page number. */
export function hasLeader(text: string): boolean {
  return / … [\divx, –-]+$/.test(text);
}

/** Groups lines that share a baseline, from the top down and each row from the left. */
export function toRows(lines: Line[]): Line[][] {
  return splitWhere(
    lines.toSorted((a, b) => a.baseline - b.baseline),
    (_, line, [first]) =>
      line.baseline - first.baseline > MAX_ROW_SPREAD * Math.min(first.size, line.size),
  ).map((row) => row.sort((a, b) => a.left - b.left));
}

export function textOfRows(lines: Line[]): string {
  return toRows(lines)
    .flat()
    .map((line) => line.text)
    .join(" ");
}

/** Small capitals and indices do not set a line's size, however many there are. */
function mainSize(words: Word[]): number {
  const usual = commonest(words, roundedSize, lengthOf) ?? 0;
  const larger = words.filter(
    (word) => usual < MAX_SCRIPT_SIZE * word.size && usual > MIN_SCRIPT_SIZE * word.size,
  );
  if (larger.length === 0) return usual;
  const hasText = words.some(
    (word) => roundedSize(word) === usual && /\p{Ll}{3}|\p{Lo}/u.test(word.text),
  );
  return hasText ? usual : roundedSize(larger[0]);
}

function writeOut(words: Word[], size: number, baseline: number): string {
  let text = "";
  for (const word of words) {
    const raise = word.size < MAX_SCRIPT_SIZE * size ? (baseline - word.baseline) / size : 0;
    if (word.hasSpaceBefore && text !== "") text += " ";
    if (raise > MIN_RAISE) text += toSuperscript(word.text);
    else text += raise < -MIN_DROP ? toSubscript(word.text) : word.text;
  }
  return text.replace(DOT_LEADER, " … ").trim();
}

function toleranceOf(line: Line): number {
  return line.font?.name ? SIZE_TOLERANCE.exact : SIZE_TOLERANCE.estimated;
}

function roundedSize(word: Word): number {
  return Math.max(0.1, Math.round(word.size * 10) / 10);
}

function lengthOf(word: Word): number {
  return word.text.length;
}

export function isBold(word: Word): boolean {
  return word.font?.isBold ?? word.isBold ?? false;
}
