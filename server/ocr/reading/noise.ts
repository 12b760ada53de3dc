import { without } from "../../collections";
import {
  isNear,
  overlapAcross,
  overlapDown,
  spanOf,
  widthOf,
} from "../../documents/layout/geometry";
import { isNumeric } from "../../documents/layout/writing";
import { isWithin } from "../statistics";
import { confidenceOf, lettersOf, type ReadWord, textOf } from "./readings";
import type { ReadLine } from "./readLines";

const CONFIDENCE = { high: 75, fair: 55 };
// In type sizes.
const MIN_WORD_WIDTH = 1.5;
const MIN_PROSE_WIDTH = 10;
const NEIGHBOURHOOD = 2;
const MAX_STRETCHED_SPACE = 6;
const MAX_BASELINE_STEP = 0.2;
const MAX_BULLET_DISTANCE = 4;
/** How far a line's size and stroke width may be from those of a line that is surely text. */
const LIKENESS = { close: 1.3, rough: 1.6 };

const SYLLABLE = /[\p{Script=Han}\p{Script=Hangul}]/u;
const LIST_LETTER = /^\s*\p{L}[.)]$/u;
/** What a piece of a frame reads as. */
const STROKE = /^[|_~]+$/;

/** Drops what Tesseract made of illustrations, the desk and the edges of the book. */
export function withoutNoise(all: ReadLine[]): ReadLine[] {
  const lines = all.map(withoutStrayEnds);
  const sure = lines.filter(
    (line) =>
      readsAsText(line, CONFIDENCE.high, MIN_WORD_WIDTH) ||
      readsAsText(line, CONFIDENCE.fair, MIN_PROSE_WIDTH),
  );
  return lines.filter(
    (line) =>
      sure.includes(line) ||
      opensOneOf(sure, line) ||
      isBadlyReadAmong(sure, line) ||
      isShortEntryAmong(sure, line),
  );
}

/** A bullet or a drop cap. */
function opensOneOf(sure: ReadLine[], line: ReadLine): boolean {
  const words = line.phrases.flat();
  const isInitial = /^\s*\p{Lu}$/u.test(textOf(words)) && confidenceOf(words) >= CONFIDENCE.fair;
  if (!line.bullet && !isInitial) return false;
  return sure.some(({ shape, size }) => {
    const gap = (shape.left - (line.bullet ?? line.shape).right) / size;
    return (
      overlapDown(line.shape, shape) > 0 && gap > 0 && gap < (line.bullet ? MAX_BULLET_DISTANCE : 1)
    );
  });
}

/** A line of a paragraph stays however badly it was read, since the hole would not show. */
function isBadlyReadAmong(sure: ReadLine[], line: ReadLine): boolean {
  const neighbours = sure.filter(({ shape, size }) =>
    isNear(shape, line.shape, NEIGHBOURHOOD * size),
  );
  return readsAsText(line, 0, MIN_WORD_WIDTH) && isSetLike(neighbours, line, LIKENESS.close);
}

/** A number, a list's letter, or a short word that a wide space has cut off. */
function isShortEntryAmong(sure: ReadLine[], line: ReadLine): boolean {
  const words = line.phrases.flat();
  const isInRow = sure.some(
    (other) => Math.abs(other.baseline - line.baseline) < MAX_BASELINE_STEP * other.size,
  );
  const minConfidence = isInRow ? CONFIDENCE.fair : CONFIDENCE.high;
  if (confidenceOf(words) < minConfidence || !isSetLike(sure, line, LIKENESS.rough)) return false;
  if (isNumeric(textOf(words)) || LIST_LETTER.test(textOf(words))) return true;

  const reach = isInRow ? MAX_STRETCHED_SPACE : NEIGHBOURHOOD;
  const text = spanOf(sure.map(({ shape }) => shape));
  const hasCompany = sure.some(({ shape, size }) => isNear(shape, line.shape, reach * size));
  return line.letterCount > 0 && overlapAcross(text, line.shape) > 0 && hasCompany;
}

function isSetLike(others: ReadLine[], { size, shape }: ReadLine, ratio: number): boolean {
  return others.some(
    (other) =>
      isWithin(ratio, size, other.size) &&
      isWithin(ratio, shape.strokeWidth, other.shape.strokeWidth),
  );
}

function readsAsText(line: ReadLine, minConfidence: number, minWidth: number): boolean {
  const words = line.phrases.flat();
  return (
    confidenceOf(words) >= minConfidence &&
    widthOf(line.shape) >= minWidth * line.size &&
    holdsWord(words)
  );
}

/** A pattern reads as one letter again and again, so only different letters count. */
function holdsWord(words: ReadWord[]): boolean {
  return new Set(lettersOf(words)).size >= (SYLLABLE.test(textOf(words)) ? 2 : 3);
}

/** A line may have picked up a stroke of the picture or frame beside it. */
function withoutStrayEnds(line: ReadLine): ReadLine {
  const words = line.phrases.flat();
  const strokes = words.slice(
    0,
    words.findIndex((word) => !STROKE.test(word.text)),
  );
  const phrases = line.phrases.map((phrase) => without(phrase, strokes));
  return {
    ...line,
    phrases: phrases.slice(phrases.findIndex(isLegible), phrases.findLastIndex(isLegible) + 1),
  };
}

function isLegible(phrase: ReadWord[]): boolean {
  if (phrase.every((word) => STROKE.test(word.text))) return false;
  return confidenceOf(phrase) >= CONFIDENCE.fair || holdsWord(phrase) || /\d/.test(textOf(phrase));
}
