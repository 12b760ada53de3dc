import type { TranslateRequest } from "@twinleaf/core/api";
import { type Block, isTranslatable } from "@twinleaf/core/blocks";
import { type Language, LANGUAGES } from "@twinleaf/core/languages";
import { sureLanguage } from "../language/blockLanguages";
import { detectLanguage } from "../language/detectLanguage";
import { textLength } from "../language/textLength";
import type { TranslationEngine } from "./engine";
import { LETTERS_OF_SCRIPT } from "./text/scriptLetters";
import { joinPieces, splitSentences } from "./text/sentences";
import { findSpans, type Glossary, hasWordsBeside, NO_GLOSSARY } from "./text/spans";

/** About 200 words. Small models drop sentences from longer passages. */
const MAX_PASSAGE_LENGTH = 1200;
/** A bullet, a blank to fill in, or the dots of a contents line: the text on each side stands alone. */
const DIVIDER = /(•|^·|_{3,}|(?:[.·…] ?){5,})/;

/** The language to translate a block from, or null where it comes back as it is. */
export function languageToTranslate(
  block: Block,
  { sourceLang, targetLang }: Pick<TranslateRequest, "sourceLang" | "targetLang">,
): Language | null {
  if (!isTranslatable(block)) return null;
  const text = block.sourceText;
  const isInPageScript = text.search(LETTERS_OF_SCRIPT[LANGUAGES[sourceLang].script]) >= 0;
  const language =
    block.lang ?? (isInPageScript ? sureLanguage(text) : detectLanguage(text)) ?? sourceLang;
  if (language === targetLang) return null;
  return hasWordsBeside(text, findSpans(text, language, NO_GLOSSARY)) ? language : null;
}

/** Cuts one line of a block into what the engine reads at a time. */
export function splitPassages(
  line: string,
  language: Language,
  glossary: Glossary,
  reads: TranslationEngine["reads"],
): string[] {
  const text = line
    .normalize()
    .replace(/[\u00ad\u200b]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
  return text.split(DIVIDER).flatMap((part) => passagesOf(part.trim(), language, glossary, reads));
}

function passagesOf(
  text: string,
  language: Language,
  glossary: Glossary,
  reads: TranslationEngine["reads"],
): string[] {
  if (text === "") return [];
  if (DIVIDER.test(text)) return [text];
  if (reads === "blocks" && fitsOnePassage(text)) return [text];
  const sentences = splitSentences(text, language, findSpans(text, language, glossary));
  if (reads === "sentences") return sentences;

  const passages = [""];
  for (const sentence of sentences) {
    const longer = joinPieces([passages[passages.length - 1], sentence], language);
    if (!fitsOnePassage(longer)) passages.push(sentence);
    else passages[passages.length - 1] = longer;
  }
  return passages;
}

function fitsOnePassage(text: string): boolean {
  return Math.max(text.length, textLength(text)) <= MAX_PASSAGE_LENGTH;
}
