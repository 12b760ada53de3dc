import { findDocument, type ShelfDocument } from "@/database/documents";
import {
  countPages,
  findPage,
  type PageCounts,
  type PageRange,
  type StoredPage,
} from "@/database/pages";
import { useLiveQuery } from "./useLiveQuery";

export function useDocument(id: string): ShelfDocument | null | undefined {
  return useLiveQuery({
    key: ["document", id],
    topics: ["documents"],
    read: (database) => findDocument(database, id),
  });
}

/** Null where the page has not been imported, or there is none. */
export function usePage(documentId: string, index: number): StoredPage | null | undefined {
  return useLiveQuery({
    key: ["page", documentId, index],
    topics: ["documents", "pages"],
    read: (database) => findPage(database, documentId, index),
  });
}

export function usePageCounts(documentId: string, range: PageRange): PageCounts | undefined {
  return useLiveQuery({
    key: ["pageCounts", documentId, range],
    topics: ["pages"],
    read: (database) => countPages(database, documentId, range),
    keepsLastData: true,
  });
}
