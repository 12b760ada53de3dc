import { hash } from "node:crypto";
import { setMaxListeners } from "node:events";
import type { TranslatedBlock, TranslateRequest } from "@twinleaf/core/api";
import type { Refusal } from "@twinleaf/core/errors";
import type { Language } from "@twinleaf/core/languages";
import { isEngineMissing, type TranslationEngine } from "./engine";
import { failure, mustChange } from "./guards";
import { languageToTranslate, splitPassages } from "./passages";
import { joinPieces } from "./text/sentences";
import { translatePassage } from "./translatePassage";
import { createTranslator, type Translator } from "./translator";

const MAX_SHARE_LEFT_AS_PRINTED = 0.5;

/** Text that is left as printed, for want of a model or of a good reply. */
interface Leftover {
  text: string;
  reason: Refusal;
}

type PartTranslator = (passage: string, translator: Translator) => Promise<string>;

/** One try at a page. A long block is finished in parts, so these ids are not the blocks' own. */
export interface Attempt {
  signal: AbortSignal;
  /** What `onFinished` was given in earlier tries under the same key. */
  finished: readonly TranslatedBlock[];
  onFinished(part: TranslatedBlock): void;
}

/** Whether any block needs an engine. A page with none is free. */
export function hasTextToTranslate(request: TranslateRequest): boolean {
  return request.blocks.some((block) => languageToTranslate(block, request) !== null);
}

/** Every block comes back, in order, or the page is refused. */
export async function translatePage(
  engine: TranslationEngine,
  request: TranslateRequest,
  attempt: Attempt,
): Promise<TranslatedBlock[]> {
  const pageIsOver = new AbortController();
  const signal = AbortSignal.any([attempt.signal, pageIsOver.signal]);
  setMaxListeners(Infinity, signal);
  try {
    return await translateBlocks(engine, request, signal, resumingFrom(attempt));
  } catch (error) {
    attempt.signal.throwIfAborted();
    throw error;
  } finally {
    pageIsOver.abort();
  }
}

async function translateBlocks(
  engine: TranslationEngine,
  request: TranslateRequest,
  signal: AbortSignal,
  translatePart: PartTranslator,
): Promise<TranslatedBlock[]> {
  const { blocks } = request;
  const languages = blocks.map((block) => languageToTranslate(block, request));
  const texts = blocks.map(({ sourceText }) => sourceText);
  const leftovers: Leftover[] = [];
  const leave = (text: string, reason: Refusal): void => void leftovers.push({ text, reason });

  async function translateFrom(sourceLang: Language): Promise<void> {
    const translator = createTranslator(engine, { ...request, sourceLang }, signal, leave);
    const translating = blocks.map(async ({ sourceText }, index) => {
      if (languages[index] !== sourceLang) return;
      try {
        texts[index] = await translateBlock(sourceText, translator, translatePart);
      } catch (error) {
        // A quotation in a language that has no model must not hold up the rest of the page.
        if (sourceLang === request.sourceLang || !isEngineMissing(error)) throw error;
        leave(sourceText, error);
      }
    });
    await Promise.all(translating);
  }
  await Promise.all([...new Set(languages)].filter((code) => code !== null).map(translateFrom));

  const sent = blocks
    .flatMap(({ sourceText }, index) => (languages[index] ? sourceText : []))
    .join(" ");
  const left = leftovers.map(({ text }) => text).join(" ");
  if (left.length > sent.length * MAX_SHARE_LEFT_AS_PRINTED) throw leftovers[0].reason;
  // Each line of a slide may pass for a name when it comes back the same, but not all together.
  const isUnchanged = blocks.every(({ sourceText }, index) => texts[index] === sourceText);
  if (isUnchanged && mustChange(sent, request)) throw failure("echoed");

  return blocks.map(({ id }, index) => ({ id, machineText: texts[index] }));
}

async function translateBlock(
  sourceText: string,
  translator: Translator,
  translatePart: PartTranslator,
): Promise<string> {
  const { sourceLang, targetLang, glossary, reads } = translator;
  const lines = sourceText.split("\n").map(async (line) => {
    const passages = splitPassages(line, sourceLang, glossary, reads);
    const translating = passages.map((passage) => translatePart(passage, translator));
    return joinPieces(await Promise.all(translating), targetLang);
  });
  return (await Promise.all(lines)).join("\n");
}

/** Translates only the passages that no earlier try has finished. */
function resumingFrom({ finished, onFinished }: Attempt): PartTranslator {
  const earlier = new Map(finished.map(({ id, machineText }) => [id, machineText]));
  return async (passage, translator) => {
    const id = hash("sha1", passage, "base64url");
    const machineText = earlier.get(id) ?? (await translatePassage(passage, translator));
    if (!earlier.has(id) && machineText !== passage) onFinished({ id, machineText });
    return machineText;
  };
}
