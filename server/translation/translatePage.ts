import { hash } from "node:crypto";
import { setMaxListeners } from "node:events";
import type { TranslatedBlock, TranslateRequest } from "@twinleaf/core/api";
import type { Block } from "@twinleaf/core/blocks";
import type { Language } from "@twinleaf/core/languages";
import { askerFor } from "./askEngine";
import { isEngineMissing, type TranslationEngine } from "./engine";
import type { Fault } from "./guards";
import { languageToTranslate, splitPassages } from "./passages";
import { joinPieces } from "./text/sentences";
import { failure, translatePassage, type Translator } from "./translatePassage";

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
    return await translateBlocks(engine, request, { ...attempt, signal });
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
  const { blocks, targetLang } = request;
  const glossary = {
    entries: request.glossary,
    sourceTerms: request.glossary.map(({ sourceTerm }) => sourceTerm),
  };
  const reasonsLeftAsPrinted: unknown[] = [];
  const onGivenUp = (fault: Fault): void => void reasonsLeftAsPrinted.push(failure(fault));
  const languages = blocks.map((block) => languageToTranslate(block, request));
  const texts = blocks.map(({ sourceText }) => sourceText);

  const translateFrom = async (sourceLang: Language): Promise<void> => {
    const ask = askerFor(engine, request, sourceLang, glossary, attempt.signal);
    const translator = { sourceLang, targetLang, glossary, reads: engine.reads, ask, onGivenUp };
    const translating = blocks.map(async (block, index) => {
      if (languages[index] !== sourceLang) return;
      texts[index] = await translateBlock(block, translator, attempt);
    });
    await Promise.all(translating).catch((error: unknown) => {
      // A quotation in a language that has no model must not hold up the rest of the page.
      if (sourceLang === request.sourceLang || !isEngineMissing(error)) throw error;
      reasonsLeftAsPrinted.push(error);
    });
  };
  await Promise.all([...new Set(languages)].filter((code) => code !== null).map(translateFrom));

  const isUnchanged = blocks.every(({ sourceText }, index) => texts[index] === sourceText);
  if (isUnchanged && reasonsLeftAsPrinted.length > 0) throw reasonsLeftAsPrinted[0];
  return blocks.map(({ id }, index) => ({ id, machineText: texts[index] }));
}

async function translateBlock(
  { sourceText }: Block,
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
