import { Refusal } from "@twinleaf/core/errors";
import { type Language, LANGUAGES } from "@twinleaf/core/languages";
import { sureLanguage } from "../language/blockLanguages";
import { detectLanguage } from "../language/detectLanguage";
import { textLength } from "../language/textLength";
import { repeatsItself } from "./text/repetition";
import { LETTERS_OF_SCRIPT } from "./text/scriptLetters";

export type Fault = "empty" | "cut off" | "looping" | "echoed" | "in the wrong language";

export interface LanguagePair {
  sourceLang: Language;
  targetLang: Language;
}

const MIN_PROSE_LENGTH = 16;
/** A translation is between these multiples of its source's length, give or take the slack. */
const MIN_LENGTH_RATIO = 0.33;
const MAX_LENGTH_RATIO = 2.3;
const LENGTH_SLACK = 25;
/** A reply that also lacks its source's full stop is trusted less. */
const MIN_UNFINISHED_LENGTH_RATIO = 0.75;
const MIN_TARGET_SCRIPT_SHARE = 0.4;

const CAPITALISED_WORD = /\p{Lu}[\p{Lu}\p{Ll}\d]*/gu;

/** What is wrong with an engine's reply, or null where it passes for a translation. */
export function findFault(source: string, reply: string, pair: LanguagePair): Fault | null {
  const [sourceLength, replyLength] = [textLength(source), textLength(reply)];
  if (replyLength === 0) return "empty";
  const [sourceWords, replyWords] = [wordsOf(source), wordsOf(reply)];
  if (replyWords === sourceWords) return mustChange(source, pair) ? "echoed" : null;
  if (replyWords.includes(sourceWords)) return "echoed";
  const minRatio = breaksOff(source, reply, pair) ? MIN_UNFINISHED_LENGTH_RATIO : MIN_LENGTH_RATIO;
  if (replyLength < (sourceLength - LENGTH_SLACK) * minRatio) return "cut off";
  if (replyLength > (sourceLength + LENGTH_SLACK) * MAX_LENGTH_RATIO) return "looping";
  if (repeatsItself(reply) && !repeatsItself(source)) return "looping";
  return isInLanguage(reply, pair.targetLang) ? null : "in the wrong language";
}

export function failure(fault: Fault): Refusal {
  return new Refusal("engine_failed", `The engine's reply was ${fault}.`);
}

/** Whether the text is running words of the language, and not a name, a label or noise. */
export function isProse(text: string, language: Language): boolean {
  const length = textLength(language === "de" ? text : withoutNames(text));
  return length >= MIN_PROSE_LENGTH && detectLanguage(text) === language;
}

/** Whether a reply that is the same as the source cannot be its translation. */
export function mustChange(source: string, { sourceLang, targetLang }: LanguagePair): boolean {
  // Many a sentence is written alike in both forms of Chinese.
  const isWithinChinese = [sourceLang, targetLang].every(
    (code) => LANGUAGES[code].script === "han",
  );
  return isWithinChinese ? sureLanguage(source) === sourceLang : isProse(source, sourceLang);
}

function breaksOff(source: string, reply: string, { targetLang }: LanguagePair): boolean {
  const hasFullStops = targetLang !== "th";
  return hasFullStops && /[.!?。！？]$/.test(source) && /[\p{L},，]$/u.test(reply);
}

function isInLanguage(reply: string, language: Language): boolean {
  const { script } = LANGUAGES[language];
  const words = withoutNames(reply);
  const inScript = (reply.match(LETTERS_OF_SCRIPT[script]) ?? []).join("");
  if (textLength(inScript) < textLength(words) * MIN_TARGET_SCRIPT_SHARE) return false;
  const sure = sureLanguage(words);
  return sure === null || sure === language || LANGUAGES[sure].script !== script;
}

/** Names may stay as they are in any language. */
function withoutNames(text: string): string {
  return text.replace(CAPITALISED_WORD, "");
}

/** The text without its case, digits and punctuation. */
export function wordsOf(text: string): string {
  return ` ${text.toLowerCase()} `.replace(/\P{L}+/gu, " ");
}
