// Mistakes that Tesseract's models make again and again.
import { last, splitWhere } from "../../collections";
import { type Reading, type ReadWord, textOf } from "./readings";

const SARA_AM = { parts: "\u0e4d\u0e32", whole: "\u0e33" };
/** No Arabic word ends in a hamza after one of these letters. */
const FALSE_HAMZA = /(?<=[ةىمنعتهكقسح])ء$/;

export function corrected(words: Reading): Reading {
  return withChineseCommas(withArabicCommas(withSaraAm(withPronounI(words))));
}

/** In a sans-serif face, a lone "I" is taken for a bar. */
function withPronounI(words: Reading): Reading {
  return words.map((word, at) =>
    /^["“]?\|$/.test(word.text) && /^[a-z]+[.,]?$/.test(words[at + 1]?.text ?? "")
      ? { ...word, text: word.text.replace("|", "I") }
      : word,
  );
}

/** This Thai vowel comes as its two parts, which no glossary term would match. */
function withSaraAm(words: Reading): Reading {
  const areApart = (before: ReadWord, word: ReadWord): boolean =>
    before.text.slice(-1) + word.text[0] !== SARA_AM.parts;
  return splitWhere(words, areApart).map((parts) => {
    const text = parts.map((part) => part.text).join("");
    return {
      ...parts[0],
      right: last(parts).right,
      text: text.replaceAll(SARA_AM.parts, SARA_AM.whole),
    };
  });
}

/** The Arabic comma comes as a closing quotation mark or a hamza. */
function withArabicCommas(words: Reading): Reading {
  const hasQuotation = textOf(words).includes("«");
  return words.map((word) => {
    const text = word.text.replace(FALSE_HAMZA, "،");
    return { ...word, text: hasQuotation ? text : text.replace(/(?<=\p{Script=Arabic})»$/u, "،") };
  });
}

/** The full-width comma often comes as a Latin one. */
function withChineseCommas(words: Reading): Reading {
  return words.map((word, at) =>
    word.text === "," && /\p{Script=Han}$/u.test(words[at - 1]?.text ?? "")
      ? { ...word, text: "，" }
      : word,
  );
}
