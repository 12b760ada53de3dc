import { type Block, isTranslatable } from "@twinleaf/core/blocks";
import type { Language } from "@twinleaf/core/languages";
import { guessLanguage } from "./detectLanguage";
import { textLength } from "./textLength";

const MIN_SURE_LENGTH = 40;
const MIN_SURE_LEAD = 3;
const SAMPLE_LENGTH = 600;

/** Sets `lang` on the blocks that are long enough to be sure of. */
export function withBlockLanguages(blocks: Block[]): Block[] {
  return blocks.map((block) => {
    const lang = sureLanguage(block.sourceText);
    return lang && isTranslatable(block) ? { ...block, lang } : block;
  });
}

/** The language of running prose; null for a name, a label, a formula or noise. */
export function sureLanguage(text: string): Language | null {
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (textLength(sample) < MIN_SURE_LENGTH) return null;
  const { language, lead } = guessLanguage(sample);
  return lead >= MIN_SURE_LEAD ? language : null;
}
