import {
  grow,
  holds,
  isNear,
  overlapAcross,
  overlapDown,
  union,
  widthOf,
} from "../../documents/layout/geometry";
import { isNumeric } from "../../documents/layout/writing";
import { isWithin } from "../statistics";
import { confidenceOf, lettersOf, type ReadWord, textOf } from "./readings";
import { type ReadLine, usualOf } from "./readLines";

const CONFIDENCE = { high: 75, fair: 55 };
const SYLLABLE = /[\p{Script=Han}\p{Script=Hangul}]/u;
// In type sizes.
const MIN_WORD_WIDTH = 1.5;
const MIN_PROSE_WIDTH = 10;
const NEIGHBOURHOOD = 2;
const MAX_BULLET_DISTANCE = 4;
/** How far a line's size and stroke width may be from those of a line that is surely text. */
const LIKENESS = { close: 1.3, rough: 1.6 };

/** Drops what Tesseract made of illustrations, the desk and the edges of the book. */
export function withoutNoise(all: ReadLine[]): ReadLine[] {
  const lines = all.map(withoutStrayEnds);
  const sure = lines.filter(
    (line) =>
      readsAsText(line, CONFIDENCE.high, MIN_WORD_WIDTH) ||
      readsAsText(line, CONFIDENCE.fair, MIN_PROSE_WIDTH),
  );
  if (sure.length === 0) return [];

  const textArea = grow(
    union(sure.map((line) => line.shape)),
    usualOf(sure, (line) => line.size),
  );
  return lines.filter((line) => {
    if (sure.includes(line)) return true;
    if (line.letterCount === 0)
      return line.bullet !== null && sure.some((item) => standsBefore(line, item));

    const neighbours = sure.filter(({ shape, size }) =>
      isNear(shape, line.shape, NEIGHBOURHOOD * size),
    );
    // A line of a paragraph stays however badly it was read: the hole would not show.
    if (
      readsAsText(line, 0, MIN_WORD_WIDTH) &&
      neighbours.some((other) => areAlike(line, other, LIKENESS.close))
    )
      return true;

    const words = line.phrases.flat();
    if (
      confidenceOf(words) < CONFIDENCE.fair ||
      !sure.some((other) => areAlike(line, other, LIKENESS.rough))
    )
      return false;
    // Out in the margin a lone letter is a speck, but a number may be a list's or a table's.
    return (
      holds(textArea, line.shape) ||
      isNumeric(textOf(words)) ||
      (line.letterCount > 1 &&
        confidenceOf(words) >= CONFIDENCE.high &&
        overlapAcross(textArea, line.shape) > 0) ||
      /^\s*\p{L}[.)]$/u.test(textOf(words))
    );
  });
}

function areAlike(a: ReadLine, b: ReadLine, ratio: number): boolean {
  return (
    isWithin(ratio, a.size, b.size) && isWithin(ratio, a.shape.strokeWidth, b.shape.strokeWidth)
  );
}

function readsAsText(line: ReadLine, minConfidence: number, minWidth: number): boolean {
  const words = line.phrases.flat();
  return (
    confidenceOf(words) >= minConfidence &&
    widthOf(line.shape) >= minWidth * line.size &&
    makeAWord(lettersOf(words))
  );
}

/** A pattern reads as one letter again and again, so only different letters count. */
function makeAWord(letters: string[]): boolean {
  return new Set(letters).size >= (SYLLABLE.test(letters.join("")) ? 2 : 3);
}

function standsBefore({ shape }: ReadLine, item: ReadLine): boolean {
  const distance = item.shape.left - shape.left;
  return (
    overlapDown(shape, item.shape) > 0 && distance > 0 && distance < MAX_BULLET_DISTANCE * item.size
  );
}

/** A line may have picked up a stroke of the picture beside it. */
function withoutStrayEnds(line: ReadLine): ReadLine {
  const { phrases } = line;
  return {
    ...line,
    phrases: phrases.slice(phrases.findIndex(isLegible), phrases.findLastIndex(isLegible) + 1),
  };
}

function isLegible(phrase: ReadWord[]): boolean {
  if (/^[\s|_~]*$/.test(textOf(phrase))) return false;
  return (
    confidenceOf(phrase) >= CONFIDENCE.fair ||
    makeAWord(lettersOf(phrase)) ||
    /\d/.test(textOf(phrase))
  );
}
