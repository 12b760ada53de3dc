import { type Language, LANGUAGES, type Script } from "@twinleaf/core/languages";

export const LETTERS_OF_SCRIPT: Record<Script, RegExp> = {
  latin: /\p{sc=Latin}+/gu,
  cyrillic: /\p{sc=Cyrillic}+/gu,
  arabic: /\p{scx=Arabic}+/gu,
  thai: /\p{sc=Thai}+/gu,
  hangul: /\p{sc=Hangul}+/gu,
  han: /\p{sc=Han}+/gu,
  japanese: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー]+/gu,
};

/** Chinese and Japanese put no space between words, nor between sentences. */
export function isUnspaced(language: Language): boolean {
  return ["han", "japanese"].includes(LANGUAGES[language].script);
}
