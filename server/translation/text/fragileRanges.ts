import type { Script } from "@twinleaf/core/languages";
import { countMatches } from "@twinleaf/core/scripts";
import { blankOut, type Range, rangesOf } from "./ranges";
import { LETTERS_OF_SCRIPT } from "./scriptLetters";

/** A word long enough to be no variable, unless it names a function. */
const PLAIN_WORD = /\p{sc=Latin}{4,}(?![\p{sc=Latin}(])/gu;
/** In Chinese and Korean, a middle dot joins words. */
const JOINING_DOT = /(?<=\p{Lo})·/gu;
/** What stands between spaces, without the sentence's own punctuation at its ends. */
const PIECE = /[^\s.,;:!?'"“”‘’«»—–\-。，、；：！？](\S*[^\s.,;:!?'"“”‘’«»—–\-。，、；：！？])?/gu;
/** A sign, an emoji, a raised figure, or a letter of another script. */
const FRAGILE =
  /[\p{Sm}\p{So}\p{No}\p{Co}^{}@µ§¶†‡•·¥₩₽₹฿\u{1d400}-\u{1d7ff}ℂ-ℿ]|[^\P{L}\p{sc=Latin}\p{Lm}]/u;
/** Such as f(x, y), which its spaces must not break up. */
const CALL = /\p{L}\([^\s()]{1,3}(, [^\s()]{1,3})+\)/gu;
const OPERATOR = /^[\p{Sm}·]+$/u;
const TWO_LETTERS = /\p{L}{2}(?![\p{L}]*\()/u;

/** Inline formulas, signs and words in another script: what a small model garbles or drops. */
export function findFragileRanges(text: string, script: Script): Range[] {
  if (!FRAGILE.test(text)) return [];
  const ownWords = script === "latin" ? [] : [LETTERS_OF_SCRIPT[script]];
  const withoutWords = blankOut(
    text,
    [PLAIN_WORD, JOINING_DOT, ...ownWords].flatMap((words) => rangesOf(text, words)),
  );
  const pieces = rangesOf(blankOut(withoutWords, rangesOf(withoutWords, CALL), "x"), PIECE);
  const textOf = ({ start, end }: Range): string => text.slice(start, end);
  const touches = (a: Range, b: Range): boolean =>
    /^,? ?$/.test(text.slice(Math.min(a.end, b.end), Math.max(a.start, b.start)));

  const isOperand = (piece: Range, index: number): boolean =>
    !TWO_LETTERS.test(textOf(piece)) &&
    [pieces[index - 1], pieces[index + 1]].some(
      (other) => other && OPERATOR.test(textOf(other)) && touches(piece, other),
    );

  const runs: Range[] = [];
  pieces.forEach((piece, index) => {
    if (!FRAGILE.test(textOf(piece)) && !isOperand(piece, index)) return;
    const last = runs.at(-1);
    if (last && touches(last, piece)) last.end = piece.end;
    else runs.push({ ...piece });
  });
  return runs.map((run) => withoutStrayBrackets(text, run));
}

/** Leaves out a bracket at either end whose partner lies outside the range. */
export function withoutStrayBrackets(text: string, { start, end }: Range): Range {
  const inside = text.slice(start, end);
  const unclosed = countMatches(inside, /[(（]/g) - countMatches(inside, /[)）]/g);
  if (unclosed > 0 && /^[(（]/.test(inside)) return { start: start + 1, end };
  if (unclosed < 0 && /[)）]$/.test(inside)) return { start, end: end - 1 };
  return { start, end };
}
