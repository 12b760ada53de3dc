import type { Language } from "@twinleaf/core/languages";
import { segment } from "sentencex";
import { textLength } from "../../language/textLength";
import { blankOut, rangesOf } from "./ranges";
import { isUnspaced } from "./scriptLetters";
import type { Span } from "./spans";

/** Bergamot cuts a sentence of over 128 tokens anywhere, so ours stay well below that. */
const MAX_SENTENCE_TOKENS = 100;
const LETTERS_A_TOKEN = 3.5;

/** Where to cut a long sentence, best first. Thai ends its clauses and sentences in a space. */
const BREAKS = [/[;:؛] +|[；：]|[—–] +/g, /[,،] +|[，、]/g, / +/g];

/** Cuts a text into sentences, never inside a span, and a long sentence at its clauses. */
export function splitSentences(text: string, language: Language, spans: Span[]): string[] {
  const outline = outlineOf(text, spans);
  const pieces = segment(language.slice(0, 2), outline).flatMap(shortened);
  return cutLike(text, outline, pieces);
}

/** Cuts a sentence in two near its middle, or leaves it whole where it is one word. */
export function splitInTwo(text: string, spans: Span[]): string[] {
  const outline = outlineOf(text, spans);
  return cutLike(text, outline, halves(outline));
}

export function joinPieces(pieces: string[], language: Language): string {
  return pieces
    .filter((piece) => piece !== "")
    .reduce((text, piece) => text + (needsSpace(text, piece, language) ? " " : "") + piece, "");
}

function needsSpace(before: string, after: string, language: Language): boolean {
  const last = before.slice(-1);
  if (/^[(（[“]?$/.test(last) || /^([.,;:!?](?![\p{L}\d])|[)\]”]|\[\^)/u.test(after)) return false;
  return !isUnspaced(language) || /^[!-~]{2}$/.test(last + after[0]);
}

/** The text with each span as one plain word, and markers as spaces that trail their sentence. */
function outlineOf(text: string, spans: Span[]): string {
  const markers = spans.filter(({ kind }) => kind === "marker");
  const numbers = spans.filter(({ kind }) => kind === "number");
  return blankOut(blankOut(blankOut(text, spans, "X"), numbers, "0"), markers);
}

/** Cuts the text where each piece of its outline has its first visible character. */
function cutLike(text: string, outline: string, pieces: string[]): string[] {
  let searchFrom = 0;
  const starts = pieces
    .map((piece) => piece.trim())
    .filter((piece) => piece !== "")
    .map((piece) => {
      const start = outline.indexOf(piece, searchFrom);
      searchFrom = start + piece.length;
      return start;
    });
  const cuts = [0, ...starts.slice(1)];
  return cuts.map((cut, index) => text.slice(cut, cuts[index + 1]).trim());
}

function shortened(sentence: string): string[] {
  // A digit or a sign is about a token of its own.
  const tokens =
    textLength(sentence) / LETTERS_A_TOKEN + sentence.replace(/[\p{L}\p{M}\s]/gu, "").length;
  const parts = tokens > MAX_SENTENCE_TOKENS ? halves(sentence) : [sentence];
  return parts.length > 1 ? parts.flatMap(shortened) : parts;
}

function halves(sentence: string): string[] {
  const middle = sentence.length / 2;
  const offCentre = (cut: number): number => Math.abs(cut - middle);
  const cutAt = (cut: number): string[] => [sentence.slice(0, cut), sentence.slice(cut)];

  for (const pattern of BREAKS) {
    const cuts = rangesOf(sentence, pattern).map(({ end }) => end);
    const [nearest] = cuts.sort((a, b) => offCentre(a) - offCentre(b));
    if (offCentre(nearest) < middle * 0.7) return cutAt(nearest);
  }
  const word = new Intl.Segmenter(undefined, { granularity: "word" })
    .segment(sentence)
    .containing(middle);
  return word && word.index > 0 ? cutAt(word.index) : [sentence];
}
