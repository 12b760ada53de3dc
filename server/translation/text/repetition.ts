import { textLength } from "../../language/textLength";

/** A word, or one letter of a script that has no spaces. */
const UNIT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]|[\p{L}\d]+/gu;
const MAX_PHRASE_UNITS = 200;
/** People do say a short phrase twice or three times. */
const MAX_SHORT_REPEATS = 3;
const MIN_LONG_PHRASE_LENGTH = 20;

/** Whether a word stands four times running, or a long phrase twice. */
export function repeatsItself(text: string): boolean {
  const units = text.toLowerCase().match(UNIT) ?? [];
  const longest = Math.min(units.length / 2, MAX_PHRASE_UNITS);
  for (let period = 1; period <= longest; period++) {
    let repeated = 0;
    for (let index = period; index < units.length; index++) {
      repeated = units[index] === units[index - period] ? repeated + 1 : 0;
      if (repeated === period * MAX_SHORT_REPEATS) return true;
      if (repeated === period && isLong(units.slice(index - period, index))) return true;
    }
  }
  return false;
}

function isLong(phrase: string[]): boolean {
  return textLength(phrase.join("")) >= MIN_LONG_PHRASE_LENGTH;
}
