// What the layout stages need to know about scripts and punctuation.

const IDEOGRAPHIC = /[\u2e80-\u30ff\u3400-\u9fff\uf900-\ufaff\ufe10-\ufe4f\uff01-\uff9f]/;
const THAI = /[\u0e00-\u0e7f]/;
const AFTER_STOP = String.raw`(\s?[)\]"'’”»」』）*†‡⁰¹²³⁴-⁹⁽⁾⁻]|\[\^[^\]]+\])*$`;
/** A font may raise a note's number by itself, which then reads as "colours.49". */
const SENTENCE_END = new RegExp(
  String.raw`((?<!et al)[.!?…。！？．؟]|[a-z]{3}[.!?]”?\d{1,3})${AFTER_STOP}`,
);
const CLAUSE_END = new RegExp(`[:;：；؛]${AFTER_STOP}`);
const ENDING_LENGTH = 24;

/** Chinese or Japanese, with their punctuation. */
export function isIdeographic(text: string): boolean {
  return IDEOGRAPHIC.test(text);
}

export function isThai(text: string): boolean {
  return THAI.test(text);
}

export function isWrittenWithoutSpaces(text: string): boolean {
  return isIdeographic(text) || isThai(text);
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-ENDING_LENGTH));
}

export function endsClause(text: string): boolean {
  return endsSentence(text) || CLAUSE_END.test(text.slice(-ENDING_LENGTH));
}

export function startsInLowerCase(text: string): boolean {
  return /^\p{Ll}/u.test(text);
}

export function isInCapitals(text: string): boolean {
  return !/[\p{Ll}\p{Lo}]/u.test(text) && /\p{Lu}{4}/u.test(text);
}

export function hasWords(text: string): boolean {
  return /\p{L}{2}|\p{Lo}/u.test(text);
}

export function isNumeric(text: string): boolean {
  return /\d/.test(text) && !hasWords(text);
}
