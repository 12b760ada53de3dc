// The models misread words in capitals, and take a Heading In Title Case for a row of names.
import type { Language } from "@twinleaf/core/languages";

/** Shorter words on their own are likely to be acronyms. */
const WORDS_IN_CAPITALS = /\p{Lu}{5,}|\p{Lu}{2,} \p{Lu}{2,} \p{Lu}{2,}/u;
const CAPITALISED_AFTER_A_WORD = /(?<=[A-Za-z,][ -])[A-Z][a-z]+\b/g;
const SMALL_WORDS = /\b(an?|and|as|at|by|for|from|in|into|of|on|or|s|the|to|with)\b/g;
/** What a title has, and a list of people has not. */
const SIGN_OF_A_TITLE = / (for|in|of|on|the|to|with) |[a-z]{3}(ing|tion|ment|ity|ance|ence|al)s?\b/;

export function inSentenceCase(text: string, language: Language): string {
  if (isEnglishTitle(text, language))
    return text.replace(CAPITALISED_AFTER_A_WORD, (word) => word.toLowerCase());
  if (!isInCapitals(text)) return text;
  // A word with a digit, such as a token or a model number, keeps its capitals.
  return text
    .replace(/[\p{L}\d]+/gu, (word) => (/\d/.test(word) ? word : word.toLowerCase()))
    .replace(/\p{L}/u, (first) => first.toUpperCase());
}

/** Undoes `inSentenceCase`: all capitals again, or a capital for each name that came through. */
export function inCaseOf(source: string, language: Language, translation: string): string {
  if (isInCapitals(source)) return translation.toUpperCase();
  // A label of a word or two often comes back with no capital.
  const text = /^\p{Lu}/u.test(source) ? withFirstCapital(translation) : translation;
  if (!isEnglishTitle(source, language)) return text;
  const names = source.match(CAPITALISED_AFTER_A_WORD) ?? [];
  return text.replace(
    /\p{sc=Latin}+/gu,
    (word) => names.find((name) => name.toLowerCase() === word) ?? word,
  );
}

function withFirstCapital(text: string): string {
  return text.replace(/^\p{Ll}(?=\p{Ll}*(?:[ ,:]|$))/u, (first) => first.toUpperCase());
}

function isInCapitals(text: string): boolean {
  return WORDS_IN_CAPITALS.test(text) && !/[\p{Ll}\p{Lo}]/u.test(text);
}

function isEnglishTitle(text: string, language: Language): boolean {
  if (language !== "en") return false;
  const hasLowerCaseWord = /(?<!\p{L})[\p{Ll}\p{Lo}]/u.test(text.replace(SMALL_WORDS, ""));
  return !hasLowerCaseWord && !text.endsWith(".") && SIGN_OF_A_TITLE.test(text);
}
