import type { Language, Script } from "@twinleaf/core/languages";
import { countMatches, mainScript } from "@twinleaf/core/scripts";
import { COMMON_WORDS } from "./commonWords";

/** More than this changes no answer. */
const SAMPLE_LENGTH = 20_000;

const LETTER = /\p{L}/gu;
const LETTER_OF_OTHER_SCRIPT =
  /[^\P{L}\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Thai}\p{sc=Hangul}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Common}]/gu;
/** Letters of Ukrainian, Serbian, Kazakh and others, and Bulgarian's ъ used as a vowel. */
const NOT_RUSSIAN = /[ђ-џґ-ӿ]|ъ[бвгджзклмнпрстцчшщ]/giu;
/** Letters of Persian and Urdu. */
const NOT_ARABIC = /[پچژگکٹڈڑںہے]/gu;
/** Below this share, such letters are those of a name or a quotation. */
const MAX_TELLTALE_SHARE = 0.008;

// Common characters that only one of the two forms of Chinese uses.
const SIMPLIFIED =
  /[这个们来为国说时会对发学经过现动进种还实没从样长开问关点业将两间应头体机无与义当电数见产条内气员论处变总题结报设认计务资统组议记区场门车东书话语万亿网页图传让给该则么吗]/g;
const TRADITIONAL =
  /[這個們來為國說時會對發學經過現動進種還實沒從樣長開問關點業將兩間應頭體機無與義當電數見產條內氣員論處變總題結報設認計務資統組議記區場門車東書話語萬億網頁圖傳讓給該則麼嗎]/g;

const MIN_COMMON_WORD_SHARE = 0.08;

/** For each common word, the rows of `COMMON_WORDS` that list it. */
const ROWS_OF_WORD = new Map<string, number[]>();
COMMON_WORDS.forEach(([, words], row) => {
  for (const word of words.split(/\s+/)) {
    ROWS_OF_WORD.set(word, [...(ROWS_OF_WORD.get(word) ?? []), row]);
  }
});

export interface LanguageGuess {
  language: Language | null;
  /** By how many telling words or characters it beats the next language of its script. */
  lead: number;
}

const UNKNOWN: LanguageGuess = { language: null, lead: 0 };

const GUESS_OF_SCRIPT: Record<Script, (text: string) => LanguageGuess> = {
  latin: guessByCommonWords,
  han: guessFormOfChinese,
  cyrillic: (text) => (hasTelltales(text, NOT_RUSSIAN) ? UNKNOWN : unrivalled("ru")),
  arabic: (text) => (hasTelltales(text, NOT_ARABIC) ? UNKNOWN : unrivalled("ar")),
  japanese: () => unrivalled("ja"),
  hangul: () => unrivalled("ko"),
  thai: () => unrivalled("th"),
};

/** The language of the text; null where it has no words, or is not in a language of ours. */
export function detectLanguage(text: string): Language | null {
  return guessLanguage(text.slice(0, SAMPLE_LENGTH)).language;
}

export function guessLanguage(text: string): LanguageGuess {
  const script = mainScript(text);
  if (script === null || shareOfLetters(text, LETTER_OF_OTHER_SCRIPT) > 0.5) return UNKNOWN;
  return GUESS_OF_SCRIPT[script](text);
}

function guessByCommonWords(text: string): LanguageGuess {
  const words = text.toLowerCase().match(/[a-zß-öø-țḀ-ỿ]+/g) ?? [];
  const scores = COMMON_WORDS.map(([language]) => ({ language, hits: 0 }));
  for (const word of words) {
    // A single letter may as well be a variable or an initial.
    const weight = word.length === 1 ? 0.5 : 1;
    for (const row of ROWS_OF_WORD.get(word) ?? []) scores[row].hits += weight;
  }
  const [best, second] = scores.sort((a, b) => b.hits - a.hits);
  if (best.hits === second.hits || best.hits < words.length * MIN_COMMON_WORD_SHARE) return UNKNOWN;
  return { language: best.language, lead: best.hits - second.hits };
}

function guessFormOfChinese(text: string): LanguageGuess {
  const balance = countMatches(text, SIMPLIFIED) - countMatches(text, TRADITIONAL);
  // A Japanese heading may have no kana, but a Japanese sentence always has.
  const isSentence = /[，。]/.test(text);
  return {
    language: balance >= 0 ? "zh-Hans" : "zh-Hant",
    lead: isSentence ? Math.abs(balance) : 0,
  };
}

function unrivalled(language: Language): LanguageGuess {
  return { language, lead: Infinity };
}

function hasTelltales(text: string, telltale: RegExp): boolean {
  return shareOfLetters(text, telltale) > MAX_TELLTALE_SHARE;
}

function shareOfLetters(text: string, pattern: RegExp): number {
  const matches = countMatches(text, pattern);
  return matches === 0 ? 0 : matches / countMatches(text, LETTER);
}
