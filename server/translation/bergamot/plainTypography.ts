// The models learnt from plainly typed text: they drop printer's marks and misread capitals.

const PLAIN_MARKS: [RegExp, string][] = [
  [/[“”„]/g, '"'],
  [/[‘’‚]/g, "'"],
  [/…/g, "..."],
  [/ ?— ?/g, " - "],
  [/[‐‑–]/g, "-"],
];
const CURRENCY_CODES = Object.entries({ "€": "EUR", "£": "GBP" });

/** Shorter words on their own are likely to be acronyms. */
const WORDS_IN_CAPITALS = /\p{Lu}{5,}|\p{Lu}{2,} \p{Lu}{2,} \p{Lu}{2,}/u;
const CASELESS_LETTER = /\p{Lo}/u;

export function toPlainTypography(text: string): string {
  // Curly quotation marks and long dashes are the plain ones in Chinese, Japanese and Korean.
  if (CASELESS_LETTER.test(text)) return text;
  let plain = isInCapitals(text) ? inSentenceCase(text) : text;
  for (const [mark, typed] of PLAIN_MARKS) plain = plain.replace(mark, typed);
  for (const [sign, code] of CURRENCY_CODES) plain = plain.replaceAll(sign, ` ${code} `);
  return plain.replace(/ +/g, " ").trim();
}

/** Gives a translation the capitals and currency signs of its source. */
export function withTypographyOf(source: string, translation: string): string {
  let text = isInCapitals(source) ? translation.toUpperCase() : translation;
  for (const [sign, code] of CURRENCY_CODES) {
    if (source.includes(sign))
      text = text.replace(new RegExp(`\\b${code}\\b( (?=\\d))?`, "g"), sign);
  }
  return text;
}

function isInCapitals(text: string): boolean {
  return WORDS_IN_CAPITALS.test(text) && !/\p{Ll}/u.test(text) && !CASELESS_LETTER.test(text);
}

/** A word with a digit, such as a token or a model number, keeps its capitals. */
function inSentenceCase(text: string): string {
  return text
    .replace(/[\p{L}\d]+/gu, (word) => (/\d/.test(word) ? word : word.toLowerCase()))
    .replace(/\p{L}/u, (first) => first.toUpperCase());
}
