import type { TranslateRequest } from "@twinleaf/core/api";
import { findTerms } from "@twinleaf/core/glossaryMatching";
import type { Language } from "@twinleaf/core/languages";
import DataLoader from "dataloader";
import type { TranslationEngine, TranslationJob } from "./engine";
import type { Glossary } from "./text/spans";

/**
 * Lets each passage of a page ask for its own translation, while the engine gets the questions of
 * the moment as one job, each text once, with as much of the page as the mode pays for.
 */
export function askerFor(
  engine: TranslationEngine,
  request: TranslateRequest,
  sourceLang: Language,
  glossary: Glossary,
  signal: AbortSignal,
): (text: string) => Promise<string> {
  const { mode, targetLang, image, isAhead = false } = request;
  const shared: Omit<TranslationJob, "texts" | "terms"> = {
    sourceLang,
    targetLang,
    context: mode === "smart" ? [] : request.context,
    image: mode === "visual" && image ? Buffer.from(image, "base64") : undefined,
    isAhead,
    signal,
  };
  const translate = (texts: readonly string[]): Promise<string[]> => {
    const hits = texts.flatMap((text) => findTerms(text, glossary.sourceTerms, sourceLang));
    const terms = [...new Set(hits.map(({ termIndex }) => glossary.entries[termIndex]))];
    return engine.translate({ ...shared, texts, terms });
  };
  const questions = new DataLoader(translate, { batch: engine.reads === "sentences" });
  return (text) => questions.load(text);
}
