import { inflectedForms } from "./glossaryMatchingForms";
import type { Language } from "./languages";

export interface TermHit {
  start: number;
  end: number;
  termIndex: number;
}

interface TermLookup {
  language: Language;
  termOfForm: Map<string, number>;
  /** The lengths of the forms that start with each character. */
  lengthsAfter: Map<string, Set<number>>;
}

const lookups = new WeakMap<readonly string[], TermLookup>();

/**
 * Where the terms stand in the text, in any letter case and in the simple plurals of `language`.
 * Hits come in text order; of two that overlap, the longer is kept. The terms are indexed once
 * for each `terms` array, so pass the same one again.
 */
export function findTerms(
  text: string,
  terms: readonly string[],
  language: Language = "en",
): TermHit[] {
  if (terms.length === 0) return [];
  const { termOfForm, lengthsAfter } = lookupFor(terms, language);
  const folded = fold(text);
  const hits: TermHit[] = [];
  for (let start = 0; start < folded.length; start++) {
    const lengths = lengthsAfter.get(folded[start]);
    if (!lengths || !canStartAt(folded, start)) continue;
    for (const length of lengths) {
      const end = start + length;
      const termIndex = end <= folded.length ? termOfForm.get(folded.slice(start, end)) : undefined;
      if (termIndex !== undefined && canEndAt(folded, end)) hits.push({ start, end, termIndex });
    }
  }
  return withoutOverlaps(hits.sort((a, b) => b.end - b.start - (a.end - a.start)));
}

/** Keeps each range that overlaps none listed before it, and returns them in text order. */
export function withoutOverlaps<Range extends { start: number; end: number }>(
  ranges: Range[],
): Range[] {
  const isTaken = new Uint8Array(ranges.reduce((last, { end }) => Math.max(last, end), 0));
  const kept: Range[] = [];
  for (const range of ranges) {
    if (isTaken.subarray(range.start, range.end).includes(1)) continue;
    isTaken.fill(1, range.start, range.end);
    kept.push(range);
  }
  return kept.sort((a, b) => a.start - b.start);
}

function lookupFor(terms: readonly string[], language: Language): TermLookup {
  const known = lookups.get(terms);
  if (known?.language === language) return known;

  const lookup: TermLookup = { language, termOfForm: new Map(), lengthsAfter: new Map() };
  const folded = terms.map((term) => fold(term.normalize().trim().replace(/\s+/g, " ")));
  // Terms as written go first, so that an entry "goods" wins over the plural of "good".
  folded.forEach((term, termIndex) => addForm(lookup, term, termIndex));
  folded.forEach((term, termIndex) => {
    for (const form of inflectedForms(term, language)) addForm(lookup, form, termIndex);
  });
  lookups.set(terms, lookup);
  return lookup;
}

function addForm({ termOfForm, lengthsAfter }: TermLookup, form: string, termIndex: number): void {
  if (form === "" || termOfForm.has(form)) return;
  termOfForm.set(form, termIndex);
  lengthsAfter.set(form[0], (lengthsAfter.get(form[0]) ?? new Set<number>()).add(form.length));
}

/** Evens out letter case and typography, and keeps every character in its place. */
function fold(text: string): string {
  return text
    .replace(/İ/g, "i") // the one letter whose lower case is two characters
    .toLowerCase()
    .replace(/\s/g, " ")
    .replace(/[’ʼ]/g, "'")
    .replace(/[‐‑–]/g, "-")
    .replace(/ё/g, "е");
}

const WORD_CHARACTERS = /^[\p{L}\p{N}\p{M}]{2}$/u;
const KATAKANA_PAIR = /^[\p{Script=Katakana}ー]{2}$/u;
const HANGUL_PAIR = /^\p{Script=Hangul}{2}$/u;
const JOINS_WITHOUT_SPACE =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー\p{Script=Hangul}\p{Script=Thai}]/u;
/** A Thai vowel that is written before its consonant, or a vowel or mark that follows one. */
const THAI_SYLLABLE = /^[เ-ไ].$|^.[ะ-ฺ็-๎]$/;

function isInsideWord(text: string, position: number): boolean {
  const pair = text.substring(position - 1, position + 1);
  if (!WORD_CHARACTERS.test(pair)) return false;
  if (!JOINS_WITHOUT_SPACE.test(pair)) return true;
  return KATAKANA_PAIR.test(pair) || HANGUL_PAIR.test(pair) || THAI_SYLLABLE.test(pair);
}

function canStartAt(text: string, start: number): boolean {
  return !isInsideWord(text, start) || followsArabicParticle(text, start);
}

function canEndAt(text: string, end: number): boolean {
  const isBeforeKoreanParticle = HANGUL_PAIR.test(text.substring(end - 1, end + 1));
  return isBeforeKoreanParticle || !isInsideWord(text, end);
}

/** Arabic joins "and", "with" and "as" to the article ال, and merges "for" with it into لل. */
function followsArabicParticle(text: string, start: number): boolean {
  const particle = text.startsWith("ال", start) ? /(^|\P{L})[وف]?[بك]?$/u : /(^|\P{L})[وف]?لل$/u;
  return particle.test(text.substring(start - 4, start));
}
