import type { Database } from "@/database/database";
import { findLikelyPassages, type Passage } from "@/database/passages";
import { snippetAround } from "./snippet";

const MOST_PASSAGES_READ = 200;

export interface Findings {
  /** The findings stay on screen while the next query runs, so they carry their own. */
  query: string;
  passages: Passage[];
  mayBeMore: boolean;
}

export async function findInDocument(
  database: Database,
  documentId: string,
  query: string,
): Promise<Findings> {
  const likely = query
    ? await findLikelyPassages(database, documentId, query, MOST_PASSAGES_READ)
    : [];
  const passages = likely.filter(
    ({ sourceText, translatedText }) =>
      snippetAround(sourceText, query) ?? snippetAround(translatedText ?? "", query),
  );
  return { query, passages, mayBeMore: likely.length === MOST_PASSAGES_READ };
}
