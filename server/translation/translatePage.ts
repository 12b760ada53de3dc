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
    return await translateBlocks(engine, request, {
      ...attempt,
      finished: [...attempt.finished],
      signal,
    });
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
  attempt: Attempt,
): Promise<TranslatedBlock[]> {
  const { blocks } = request;
  const languages = blocks.map((block) => languageToTranslate(block, request));
  const texts = blocks.map(({ sourceText }) => sourceText);
  const leftovers: Leftover[] = [];
  const leave = (text: string, reason: Refusal): void => void leftovers.push({ text, reason });

  async function translateFrom(sourceLang: Language): Promise<void> {
    const translator = createTranslator(engine, { ...request, sourceLang }, attempt.signal, leave);
    const translating = blocks.map(async ({ sourceText }, index) => {
      if (languages[index] !== sourceLang) return;
      try {
        texts[index] = await translateBlock(sourceText, translator, attempt);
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
  attempt: Attempt,
): Promise<string> {
  const { sourceLang, targetLang, glossary, reads } = translator;
  const lines = sourceText.split("\n").map(async (line) => {
    const passages = splitPassages(line, sourceLang, glossary, reads);
    const translating = passages.map((passage) => translateOnce(passage, translator, attempt));
    return joinPieces(await Promise.all(translating), targetLang);
  });
  return (await Promise.all(lines)).join("\n");
}

async function translateOnce(
  passage: string,
  translator: Translator,
  attempt: Attempt,
): Promise<string> {
  const id = hash("sha1", passage, "base64url");
  const earlier = attempt.finished.find((part) => part.id === id);
  if (earlier) return earlier.machineText;
  const machineText = await translatePassage(passage, translator);
  if (machineText !== passage) attempt.onFinished({ id, machineText });
  return machineText;
}
