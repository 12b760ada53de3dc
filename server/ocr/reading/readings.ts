import { sumOf } from "../../collections";
import { isIdeographic } from "../../documents/layout/writing";

export interface ReadWord {
  text: string;
  left: number;
  right: number;
  /** From 0 to 100. */
  confidence: number;
  hasSpaceBefore: boolean;
}

/** What Tesseract made of one line, in reading order. */
export type Reading = ReadWord[];

/** What Tesseract gives a word that it has no doubt of. */
const FULL_CONFIDENCE = 93;

const WORD_LEVEL = "5";
const TABLE_ROW = /\w+\t.*\r?\n/g;
const DIRECTION_MARKS = /[\u200e\u200f]/g;

/**
 * The output has the rows of a table and then the plain text, line after line. The table gives each
 * word's place and confidence, but only the plain text shows the spaces.
 */
export function parseReadings(output: string, count: number): Reading[] {
  const readings = Array.from({ length: count }, (): Reading => []);
  const unmarked = output.replace(DIRECTION_MARKS, "");
  const unmatched = unmarked.replace(TABLE_ROW, "").split("\f");
  for (const [row] of unmarked.matchAll(TABLE_ROW)) {
    const [level, page, , , , , left, , width, , confidence, cell] = row.split("\t");
    const text = cell?.trim();
    if (level !== WORD_LEVEL || !text) continue;
    const line = Number(page) - 1;
    readings[line].push({
      text,
      left: Number(left),
      right: Number(left) + Number(width),
      confidence: comparableConfidence(text, Number(confidence)),
      hasSpaceBefore: isSpaced(
        readings[line].at(-1)?.text ?? "",
        text,
        !unmatched[line].startsWith(text),
      ),
    });
    unmatched[line] = unmatched[line].trimStart().slice(text.length);
  }
  return readings;
}

/**
 * A word's confidence is that of its worst letter. Thai comes letter by letter, so even nonsense
 * would seem likely: its doubt counts double.
 */
function comparableConfidence(text: string, confidence: number): number {
  if (!/\p{Script=Thai}/u.test(text)) return confidence;
  return Math.max(0, confidence - Math.max(0, FULL_CONFIDENCE - confidence));
}

function isSpaced(before: string, word: string, isSpacedInText: boolean): boolean {
  // In right-to-left text Tesseract reports the space on a word's other side.
  if (/\p{Script=Arabic}/u.test(before + word)) return true;
  return isSpacedInText && !(isIdeographic(before.slice(-1)) && isIdeographic(word[0]));
}

export function textOf(words: ReadWord[]): string {
  return words.map((word) => (word.hasSpaceBefore ? " " : "") + word.text).join("");
}

/** With the digits. */
export function lettersOf(words: ReadWord[]): string[] {
  return textOf(words).match(/[\p{LC}\p{Lo}\p{Nd}]/gu) ?? [];
}

/** The average over the characters; 0 where there are none. */
export function confidenceOf(words: ReadWord[]): number {
  const length = sumOf(words, (word) => word.text.length);
  return length === 0 ? 0 : sumOf(words, (word) => word.confidence * word.text.length) / length;
}
