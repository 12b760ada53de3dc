import { createContext, useContext } from "react";
import type { PageLanguages } from "@/features/reading/blockText";
import type { Selecting } from "@/hooks/reader/useSelection";
import type { Side } from "@/stores/settingsStore";

/** What all of a page's blocks share. It holds no text, so that an edit renders one block alone. */
export interface PageScope {
  documentId: string;
  pageIndex: number;
  languages: PageLanguages;
  /** The glossary's terms to underline on each side. */
  terms: Record<Side, string[]>;
  textScale: number;
  isSourceInSight: boolean;
  isSelecting: boolean;
  onSelect: Selecting["toggle"];
}

export const PageContext = createContext<PageScope | null>(null);

export function usePageScope(): PageScope {
  const scope = useContext(PageContext);
  if (!scope) throw new Error("A block is rendered outside a page");
  return scope;
}
