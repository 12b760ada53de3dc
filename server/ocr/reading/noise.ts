import { overlapDown, union, widthOf } from "../../documents/layout/geometry";
import { isNumeric } from "../../documents/layout/writing";
import { gapAcross } from "../pixels/boxes";
import { isWithin } from "../statistics";
import { confidenceOf, lettersOf, type ReadWord, textOf } from "./readings";
import { type ReadLine, usualOf } from "./readLines";

const CONFIDENCE = { high: 75, fair: 55 };
const MIN_WORD_LETTERS = 3;
// In type sizes.
const MIN_WORD_WIDTH = 2.5;
const MIN_PROSE_WIDTH = 10;
const MAX_DISTANCE_FROM_TEXT = 4;
/** How far a line's size and stroke width may be from the body's. */
const LIKENESS = { close: 1.3, rough: 2 };

/** Drops what Tesseract made of illustrations, the desk and the edges of the book. */
export function withoutNoise(all: ReadLine[]): ReadLine[] {
  const lines = all.map(withoutStrayEnds);
  const sure = lines.filter(
    (line) =>
      readsAsText(line, CONFIDENCE.high, MIN_WORD_WIDTH) ||
      readsAsText(line, CONFIDENCE.fair, MIN_PROSE_WIDTH),
  );
  if (sure.length === 0) return [];

  const textArea = union(sure.map((line) => line.shape));
  const bodySize = usualOf(sure, (line) => line.size);
  const bodyStroke = usualOf(sure, (line) => line.shape.strokeWidth);
  const isLikeBody = (line: ReadLine, ratio: number): boolean =>
    isWithin(ratio, line.size, bodySize) && isWithin(ratio, line.shape.strokeWidth, bodyStroke);

  return lines.filter((line) => {
    if (sure.includes(line)) return true;
    if (gapAcross(line.shape, textArea) > MAX_DISTANCE_FROM_TEXT * bodySize && !isSureNumber(line))
      return false;
    if (line.phrases.length === 0)
      return line.bullet && sure.some((item) => standsBefore(line, item));
    // A line of the body stays however badly it was read: a hole in a paragraph would not show.
    if (isLikeBody(line, LIKENESS.close) && readsAsText(line, 0, MIN_WORD_WIDTH)) return true;
    return (
      isLikeBody(line, LIKENESS.rough) &&
      line.letterCount > 0 &&
      confidenceOf(line.phrases.flat()) >= CONFIDENCE.fair
    );
  });
}

/** A pattern reads as one letter again and again, so only different letters count. */
function readsAsText(line: ReadLine, minConfidence: number, minWidth: number): boolean {
  const words = line.phrases.flat();
  return (
    confidenceOf(words) >= minConfidence &&
    widthOf(line.shape) >= minWidth * line.size &&
    new Set(lettersOf(words)).size >= MIN_WORD_LETTERS
  );
}

/** A table's last column, or the page numbers of a table of contents, can lie far from any word. */
function isSureNumber({ phrases }: ReadLine): boolean {
  return isNumeric(textOf(phrases.flat())) && confidenceOf(phrases.flat()) >= CONFIDENCE.high;
}

function standsBefore({ shape }: ReadLine, item: ReadLine): boolean {
  const distance = item.shape.left - shape.left;
  return (
    overlapDown(shape, item.shape) > 0 &&
    distance > 0 &&
    distance < MAX_DISTANCE_FROM_TEXT * item.size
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
  return (
    confidenceOf(phrase) >= CONFIDENCE.fair ||
    lettersOf(phrase).length >= MIN_WORD_LETTERS ||
    /\d/.test(textOf(phrase))
  );
}
