import { type Language, LANGUAGES } from "@twinleaf/core/languages";
import { sureLanguage } from "../language/blockLanguages";
import { detectLanguage } from "../language/detectLanguage";
import { textLength } from "../language/textLength";
import { LETTERS_OF_SCRIPT } from "./text/scriptLetters";

export type Fault = "empty" | "cut off" | "looping" | "echoed" | "in the wrong language";

export interface LanguagePair {
  sourceLang: Language;
  targetLang: Language;
}

const MIN_PROSE_LENGTH = 16;
/** A translation is between these multiples of its source's length, give or take the slack. */
const MIN_LENGTH_RATIO = 0.35;
const MAX_LENGTH_RATIO = 2.3;
const LENGTH_SLACK = 25;
const MIN_TARGET_SCRIPT_SHARE = 0.4;

/** A word four times running, or a whole phrase twice. */
const REPETITION = /(\p{L}.{1,23}?)\1{3}|(\p{L}.{24,400}?)\2/u;
const CAPITALISED_WORD = /\p{Lu}[\p{Lu}\p{Ll}\d]*/gu;

/** What is wrong with an engine's reply, or null where it passes for a translation. */
export function findFault(source: string, reply: string, pair: LanguagePair): Fault | null {
  const [sourceLength, replyLength] = [textLength(source), textLength(reply)];
  if (replyLength === 0) return "empty";
  if (wordsOf(reply) === wordsOf(source)) return mustChange(source, pair) ? "echoed" : null;
  if (wordsOf(reply).includes(wordsOf(source))) return "echoed";
  if (replyLength < (sourceLength - LENGTH_SLACK) * MIN_LENGTH_RATIO) return "cut off";
  if (replyLength > (sourceLength + LENGTH_SLACK) * MAX_LENGTH_RATIO) return "looping";
  if (repeatsItself(reply) && !repeatsItself(source)) return "looping";
  return isInLanguage(reply, pair.targetLang) ? null : "in the wrong language";
}

/** Whether the text is running words of the language, and not a name, a label or noise. */
export function isProse(text: string, language: Language): boolean {
  const length = textLength(language === "de" ? text : withoutNames(text));
  return length >= MIN_PROSE_LENGTH && detectLanguage(text) === language;
}

function mustChange(source: string, { sourceLang, targetLang }: LanguagePair): boolean {
  // Many a sentence is written alike in both forms of Chinese.
  const isWithinChinese = [sourceLang, targetLang].every(
    (code) => LANGUAGES[code].script === "han",
  );
  return isWithinChinese ? sureLanguage(source) === sourceLang : isProse(source, sourceLang);
}

function isInLanguage(reply: string, language: Language): boolean {
  const { script } = LANGUAGES[language];
  const words = withoutNames(reply);
  const inScript = (reply.match(LETTERS_OF_SCRIPT[script]) ?? []).join("");
  if (textLength(inScript) < textLength(words) * MIN_TARGET_SCRIPT_SHARE) return false;
  const sure = sureLanguage(words);
  return sure === null || sure === language || LANGUAGES[sure].script !== script;
}

function repeatsItself(text: string): boolean {
  return REPETITION.test(`${text.toLowerCase()} `.replace(/[\s\p{P}]+/gu, " "));
}

/** Names may stay as they are in any language. */
function withoutNames(text: string): string {
  return text.replace(CAPITALISED_WORD, "");
}

function wordsOf(text: string): string {
  return ` ${text.toLowerCase()} `.replace(/\P{L}+/gu, " ");
}
