import type { TranslateRequest } from "@twinleaf/core/api";
import type { Refusal } from "@twinleaf/core/errors";
import { findTerms } from "@twinleaf/core/glossaryMatching";
import DataLoader from "dataloader";
import type { TranslationEngine } from "./engine";
import type { LanguagePair } from "./guards";
import type { Glossary } from "./text/spans";

/** An engine, set up for one page and one pair of languages. */
export interface Translator extends LanguagePair {
  glossary: Glossary;
  reads: TranslationEngine["reads"];
  /** The texts asked for at one moment reach an engine that reads sentences as one job. */
  ask(text: string): Promise<string>;
  onLeftAsPrinted(text: string, reason: Refusal): void;
}

export function createTranslator(
  engine: TranslationEngine,
  request: TranslateRequest,
  signal: AbortSignal,
  onLeftAsPrinted: Translator["onLeftAsPrinted"],
): Translator {
  const { mode, sourceLang, targetLang, glossary: entries, isAhead = false } = request;
  const sourceTerms = entries.map(({ sourceTerm }) => sourceTerm);
  const context = mode === "smart" ? [] : request.context;
  const image =
    mode === "visual" && request.image ? Buffer.from(request.image, "base64") : undefined;

  function translate(texts: readonly string[]): Promise<string[]> {
    const hits = texts.flatMap((text) => findTerms(text, sourceTerms, sourceLang));
    const terms = [...new Set(hits.map(({ termIndex }) => entries[termIndex]))];
    return engine.translate({
      texts,
      sourceLang,
      targetLang,
      context,
      image,
      terms,
      isAhead,
      signal,
    });
  }
  const questions = new DataLoader(translate, { batch: engine.reads === "sentences" });

  return {
    sourceLang,
    targetLang,
    glossary: { entries, sourceTerms },
    reads: engine.reads,
    ask: (text) => questions.load(text),
    onLeftAsPrinted,
  };
}
