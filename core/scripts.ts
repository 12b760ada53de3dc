import type { Script } from "./languages";

// Counted in rough words, so that a few Latin names do not outweigh a Chinese sentence.
const WORDS_OF_SCRIPT: [Script, RegExp][] = [
  ["latin", /\p{Script=Latin}{2,}/gu],
  ["cyrillic", /\p{Script=Cyrillic}+/gu],
  ["arabic", /\p{Script=Arabic}+/gu],
  ["thai", /\p{Script=Thai}{1,4}/gu],
  ["hangul", /\p{Script=Hangul}{1,2}/gu],
  ["han", /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/gu],
];

const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/gu;
/** Chinese may quote a Japanese word; even a Japanese statute is a third kana. */
const MIN_KANA_SHARE = 0.1;
/** Arabic and Thai digits belong to their scripts, yet make no words. */
const NATIVE_DIGITS = /[٠-٩۰-۹๐-๙]+/g;

/** Most text has only Latin letters and punctuation, and needs no counting. */
const BEYOND_LATIN = /[\u0400-\u1fff\u2e80-\uffff]/;

/** The script that most of the text is written in, or null where it has no words of ours. */
export function mainScript(text: string): Script | null {
  if (!BEYOND_LATIN.test(text)) return /\p{Script=Latin}{2}/u.test(text) ? "latin" : null;
  const withoutDigits = text.replace(NATIVE_DIGITS, "");
  let main: Script | null = null;
  let mostWords = 0;
  for (const [script, word] of WORDS_OF_SCRIPT) {
    const words = countMatches(withoutDigits, word);
    if (words > mostWords) {
      main = script;
      mostWords = words;
    }
  }
  const isJapanese = main === "han" && countMatches(text, KANA) >= mostWords * MIN_KANA_SHARE;
  return isJapanese ? "japanese" : main;
}

/** How often a global pattern occurs in the text. */
export function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}
