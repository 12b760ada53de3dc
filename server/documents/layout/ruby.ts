import { indexByBaseline } from "./baselineIndex";
import { overlapAcross } from "./geometry";
import type { Word } from "./printedPage";

const KANA = /^[\u3041-\u30ff]+$/;
const KANJI = /\p{Script=Han}/u;
const MAX_RAISE_IN_EMS = 1.45;
const MAX_RUBY_SIZE = 0.65;

/** Ruby, the small kana that spell out the kanji beneath them, would say each word twice. */
export function dropRuby(lines: Word[][]): Word[][] {
  if (!lines.some((words) => words.some((word) => KANA.test(word.text)))) return lines;
  const kanjiBetween = indexByBaseline(lines.flat().filter((word) => KANJI.test(word.text)));
  const isRuby = (word: Word): boolean =>
    KANA.test(word.text) &&
    kanjiBetween(word.baseline + word.size, word.baseline + 4 * word.size).some(
      (base) =>
        word.size <= MAX_RUBY_SIZE * base.size &&
        base.baseline - word.baseline < MAX_RAISE_IN_EMS * base.size &&
        overlapAcross(word, base) > -word.size,
    );
  return lines
    .map((words) => words.filter((word) => !isRuby(word)))
    .filter((words) => words.length > 0);
}
