import type { Block } from "@twinleaf/core/blocks";
import type { TermPair } from "@twinleaf/core/glossary";
import { useMemo } from "react";
import { listTermsOfPair } from "@/database/glossary";
import { termsIn } from "@/features/glossary/termsIn";
import type { PageLanguages } from "@/features/reading/blockText";
import { useLiveQuery } from "@/hooks/useLiveQuery";

const NO_TERMS: TermPair[] = [];

/** The glossary's terms that occur on a page. */
export function useGlossaryOfPage(
  blocks: Block[] | undefined,
  { sourceLang, targetLang }: PageLanguages,
): TermPair[] {
  const glossary = useLiveQuery({
    key: ["termsOfPair", sourceLang, targetLang],
    topics: ["glossary"],
    read: async (database) => sourceLang && listTermsOfPair(database, { sourceLang, targetLang }),
  });
  return useMemo(() => {
    if (!blocks || !glossary?.length || !sourceLang) return NO_TERMS;
    return termsIn(blocks, glossary, sourceLang);
  }, [blocks, glossary, sourceLang]);
}
