import { countMatches } from "@twinleaf/core/scripts";
import { boxAround, horizontalGap, widthOf } from "./pixels/boxes";
import { confidenceOf, type ReadWord, textOf } from "./readings";
import type { ReadLine } from "./readLines";
import { weightedMedian } from "./statistics";

const CONFIDENCE = { sure: 75, fair: 55 };
// In type sizes.
const MIN_SURE_WIDTH = 2.5;
const MIN_PROSE_WIDTH = 10;
const MAX_DISTANCE_FROM_TEXT = 4;

/** Drops what Tesseract made of illustrations, the desk and the edges of the book. */
export function withoutNoise(lines: ReadLine[]): ReadLine[] {
  const trimmed = lines
    .map(withoutStrayEnds)
    .filter((line) => line.bullet || line.phrases.length > 0);
  const sure = trimmed.filter(
    (line) =>
      isText(line, CONFIDENCE.sure, MIN_SURE_WIDTH) ||
      isText(line, CONFIDENCE.fair, MIN_PROSE_WIDTH),
  );
  if (sure.length === 0) return [];

  const textArea = boxAround(sure.map((line) => line.shape));
  const bodySize = weightedMedian(sure, (line) => line.size, lengthOf);
  const bodyStroke = weightedMedian(sure, (line) => line.shape.strokeWidth, lengthOf);
  const isLikeBody = (line: ReadLine, ratio: number): boolean =>
    isWithin(ratio, line.size, bodySize) && isWithin(ratio, line.shape.strokeWidth, bodyStroke);

  return trimmed.filter((line) => {
    if (sure.includes(line)) return line.size > bodySize / 3;
    if (horizontalGap(line.shape, textArea) > MAX_DISTANCE_FROM_TEXT * bodySize) return false;
    if (line.phrases.length === 0)
      return sure.some(
        (other) =>
          Math.abs(other.baseline - line.baseline) < other.size / 2 &&
          horizontalGap(other.shape, line.shape) < MAX_DISTANCE_FROM_TEXT * other.size &&
          line.shape.left < other.shape.left,
      );
    // A line of the body stays however badly it was read: a hole in a paragraph would not show.
    if (isLikeBody(line, 1.3) && isText(line, 0, MIN_SURE_WIDTH)) return true;
    return (
      isLikeBody(line, 2) &&
      lengthOf(line) > 0 &&
      confidenceOf(line.phrases.flat()) >= CONFIDENCE.fair
    );
  });
}

function isText(line: ReadLine, minConfidence: number, minWidth: number): boolean {
  const words = line.phrases.flat();
  return (
    confidenceOf(words) >= minConfidence &&
    widthOf(line.shape) >= minWidth * line.size &&
    new Set(textOf(words).match(/[\p{LC}\p{Lo}]/gu)).size >= 3
  );
}

function withoutStrayEnds(line: ReadLine): ReadLine {
  const isRead = (phrase: ReadWord[]): boolean =>
    confidenceOf(phrase) >= CONFIDENCE.fair ||
    letterCount(phrase) >= 3 ||
    /\d/.test(textOf(phrase));
  const { phrases } = line;
  return {
    ...line,
    phrases: phrases.slice(phrases.findIndex(isRead), phrases.findLastIndex(isRead) + 1),
  };
}

export function lengthOf(line: ReadLine): number {
  return letterCount(line.phrases.flat());
}

function letterCount(words: ReadWord[]): number {
  return countMatches(textOf(words), /[\p{L}\p{N}]/gu);
}

export function isWithin(ratio: number, a: number, b: number): boolean {
  return Math.max(a, b) <= ratio * Math.min(a, b);
}
