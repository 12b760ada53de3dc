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

const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;

/** The script that most of the text is written in, or null where it has no words of ours. */
export function mainScript(text: string): Script | null {
  let main: Script | null = null;
  let mostWords = 0;
  for (const [script, word] of WORDS_OF_SCRIPT) {
    const words = text.match(word)?.length ?? 0;
    if (words > mostWords) {
      main = script;
      mostWords = words;
    }
  }
  return main === "han" && KANA.test(text) ? "japanese" : main;
}
