import { splitWhere } from "../../collections";
import { overlapAcross, type Span } from "../../documents/layout/geometry";
import { best } from "../statistics";
import type { Reading, ReadWord } from "./readings";
import type { PhraseSpan } from "./strips";

/** In type sizes. */
const SPACE = 0.25;

/**
 * Places a strip's words on the page, phrase by phrase. Tesseract's word boxes can be off by a few
 * letters, which the layout would take for gutters, so the words are made to fill their phrase.
 */
export function toPhrases(reading: Reading, phrases: PhraseSpan[], size: number): ReadWord[][] {
  if (phrases.length === 0) return [];
  const phraseOf = (word: ReadWord): PhraseSpan =>
    best(phrases, (phrase) => overlapAcross(phrase, word));
  return splitWhere(reading, (before, word) => phraseOf(before) !== phraseOf(word)).map((words) => {
    const { shift, ...span } = phraseOf(words[0]);
    return spreadOver(span, words, SPACE * size).map((word) => ({
      ...word,
      left: word.left + shift,
      right: word.right + shift,
    }));
  });
}

function spreadOver(span: Span, words: ReadWord[], space: number): ReadWord[] {
  const fromLeft = words.toSorted((a, b) => a.left - b.left);
  const starts = fromLeft.map(({ left }, at) =>
    at === 0 ? span.left : Math.max(span.left, Math.min(span.right, left)),
  );
  return words.map((word) => {
    const at = fromLeft.indexOf(word);
    const next = fromLeft[at + 1];
    const right = next ? starts[at + 1] - (next.hasSpaceBefore ? space : 0) : span.right;
    return { ...word, left: starts[at], right: Math.max(starts[at], right) };
  });
}
