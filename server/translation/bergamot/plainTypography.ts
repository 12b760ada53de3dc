// The models learnt from plainly typed text, and drop the marks that only printers use.
import type { Language } from "@twinleaf/core/languages";
import { isUnspaced } from "../text/scriptLetters";
import { inCaseOf, inSentenceCase } from "./letterCase";

const PLAIN_MARKS: [RegExp, string][] = [
  [/[“”„]/g, '"'],
  [/[‘’‚]/g, "'"],
  [/…/g, "..."],
  [/ ?— ?/g, " - "],
  [/[‐‑–]/g, "-"],
];
const CURRENCY_CODES = Object.entries({ "€": "EUR", "£": "GBP" });

export function toPlainTypography(text: string, language: Language): string {
  // Curly quotation marks and long dashes are the plain ones in Chinese and Japanese.
  if (isUnspaced(language)) return text;
  let plain = inSentenceCase(text, language);
  for (const [mark, typed] of PLAIN_MARKS) plain = plain.replace(mark, typed);
  for (const [sign, code] of CURRENCY_CODES) plain = plain.replaceAll(sign, ` ${code} `);
  return plain.replace(/ +/g, " ").trim();
}

/** Gives a translation the capitals and currency signs of its source. */
export function withTypographyOf(source: string, language: Language, translation: string): string {
  return CURRENCY_CODES.filter(([sign]) => source.includes(sign)).reduce(
    (text, [sign, code]) => text.replace(new RegExp(`\\b${code}\\b( (?=\\d))?`, "g"), sign),
    inCaseOf(source, language, translation),
  );
}
