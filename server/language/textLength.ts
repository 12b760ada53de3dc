const SYLLABLES = /[가-힣]+/g;
const IDEOGRAPHS = /[\u3400-\u9fff]+/g;

/** The text's length in Latin letters' worth, so that it can be compared across scripts. */
export function textLength(text: string): number {
  const lengthOf = (runs: RegExp): number => text.length - text.replace(runs, "").length;
  return lengthOf(/\p{L}+/gu) + lengthOf(SYLLABLES) + 2 * lengthOf(IDEOGRAPHS);
}
