import { type Block, isTranslatable } from "@twinleaf/core/blocks";
import type { TermPair } from "@twinleaf/core/glossary";
import { findTerms } from "@twinleaf/core/glossaryMatching";
import type { Language } from "@twinleaf/core/languages";

/** The glossary's terms that occur in the blocks, in the glossary's order. */
export function termsIn(blocks: Block[], glossary: TermPair[], language: Language): TermPair[] {
  if (glossary.length === 0) return [];
  const sourceTerms = glossary.map((term) => term.sourceTerm);
  const hits = blocks
    .filter(isTranslatable)
    .flatMap((block) => findTerms(block.sourceText, sourceTerms, language));
  const found = new Set(hits.map((hit) => hit.termIndex));
  return glossary.filter((_, index) => found.has(index));
}
