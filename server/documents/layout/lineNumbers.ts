import { last, shareOf } from "../../collections";
import { spanOf } from "./geometry";
import type { Word } from "./printedPage";
import { startsInLowerCase } from "./writing";

const MIN_COUNT = 4;
const MIN_SHARE_OF_HEIGHT = 0.6;
const MIN_SHARE_MID_SENTENCE = 0.3;
const MIN_SHARE_IN_STEP = 0.7;
const MIN_WORDS_A_LINE = 5;
const STEPS = [1, 5, 10];

/**
 * Manuscripts and court papers number their lines: a column of numbers outside the text that
 * counts evenly down the page and, unlike a list's numbers, takes no notice of sentences.
 */
export function dropLineNumbers(lines: Word[][]): Word[][] {
  const numbers = lines.flatMap((words) => words.filter(isNumber));
  if (numbers.length < MIN_COUNT) return lines;
  const prose = lines
    .map((words) => words.filter((word) => !isNumber(word)))
    .filter((words) => words.length >= MIN_WORDS_A_LINE)
    .sort((a, b) => a[0].baseline - b[0].baseline);
  if (shareOf(prose, ([first]) => startsInLowerCase(first.text)) < MIN_SHARE_MID_SENTENCE) {
    return lines;
  }

  const { left, right } = spanOf(prose.flat());
  const height = last(prose)[0].baseline - prose[0][0].baseline;
  const margins = [
    numbers.filter((number) => number.right < left - number.size / 2),
    numbers.filter((number) => number.left > right + number.size / 2),
  ];
  const dropped = new Set(
    margins.filter((margin) => countsLines(margin, height, prose.length)).flat(),
  );
  return lines
    .map((words) => words.filter((word) => !dropped.has(word)))
    .filter((words) => words.length > 0);
}

function countsLines(margin: Word[], textHeight: number, lineCount: number): boolean {
  if (margin.length < MIN_COUNT) return false;
  const column = margin.toSorted((a, b) => a.baseline - b.baseline);
  const steps = column
    .slice(1)
    .map((word, index) => Number(word.text) - Number(column[index].text));
  const step =
    STEPS.find((usual) => shareOf(steps, (found) => found === usual) > MIN_SHARE_IN_STEP) ?? 0;
  return (
    step * column.length >= MIN_SHARE_OF_HEIGHT * lineCount &&
    last(column).baseline - column[0].baseline >= MIN_SHARE_OF_HEIGHT * textHeight
  );
}

function isNumber(word: Word): boolean {
  return /^\d{1,4}$/.test(word.text);
}
