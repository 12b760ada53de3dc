import type { Language } from "./languages";

/** A word's ending, and what may stand in its place. */
type EndingRule = [ending: RegExp, replacements: string[]];

const ADD_S: EndingRule = [/(\p{L})$/u, ["$1s"]];

const ENDING_RULES: Partial<Record<Language, EndingRule[]>> = {
  en: [
    ADD_S,
    [/([sxzo]|ch|sh)$/, ["$1es"]],
    [/y$/, ["ies"]],
    [/sis$/, ["ses"]],
    [/(l|ea|i)fe?$/, ["$1ves"]],
  ],
  fr: [ADD_S, [/([aeo]u)$/, ["$1x"]], [/ai?l$/, ["aux"]]],
  es: [ADD_S, [/([dlnry])$/, ["$1es"]], [/ón$/, ["ones"]], [/és$/, ["eses"]], [/z$/, ["ces"]]],
  pt: [
    ADD_S,
    [/([rsz])$/, ["$1es"]],
    [/ão$/, ["ões", "ães"]],
    [/m$/, ["ns"]],
    [/([au])l$/, ["$1is"]],
    [/el$/, ["éis", "eis"]],
  ],
  de: [ADD_S, [/(e|el|er)$/, ["$1n"]], [/([^e])$/, ["$1e", "$1en", "$1er", "$1es"]]],
  id: [[/^(\p{L}+)$/u, ["$1-$1", "$1nya"]]],
  // A Russian noun seldom stands in its dictionary form, so its cases count too.
  ru: [
    [/([б-джзк-нп-тф-щ])$/, ["$1ы", "$1и", "$1а", "$1у", "$1е", "$1ом", "$1ов", "$1ами", "$1ах"]],
    [/[ао]$/, ["ы", "и", "а", "у", "е", "ой", "ом", "ами", "ах"]],
    [/[яьей]$/, ["и", "я", "ю", "й", "ей", "ем", "ью", "ями", "ях"]],
  ],
  ar: [[/ة?$/, ["ات", "ون", "ين"]]],
};

/** Shorter words turn into other words: "a" and "as", "it" and "its". */
const MIN_INFLECTED_LENGTH = 3;

/** A lower-case term's simple plurals; in Arabic also the forms with the article joined on. */
export function inflectedForms(term: string, language: Language): string[] {
  if (term.length < MIN_INFLECTED_LENGTH) return [];
  const plurals = (ENDING_RULES[language] ?? [])
    .filter(([ending]) => ending.test(term))
    .flatMap(([ending, replacements]) => replacements.map((form) => term.replace(ending, form)));
  if (language !== "ar") return plurals;
  return [...plurals, ...[term, ...plurals].map((form) => `ال${form}`)];
}
