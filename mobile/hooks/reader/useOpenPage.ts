import type { ShelfDocument } from "@/database/documents";
import { pageIdOf, type StoredPage } from "@/database/pages";
import { type PageStatus, statusOf } from "@/features/translating/pageStatus";
import { usePage } from "@/hooks/useDocument";
import { useActivity } from "@/stores/activityStore";

export interface OpenPage {
  document: ShelfDocument;
  page: StoredPage;
  status: PageStatus;
}

/** Undefined while it loads, and null where the page is not on the phone. */
export function useOpenPage(document: ShelfDocument, index: number): OpenPage | null | undefined {
  const page = usePage(document.id, index);
  const job = useActivity((activity) => activity.pageJobs[pageIdOf(document.id, index)]);
  const isOnline = useActivity((activity) => activity.isOnline);
  return page && { document, page, status: statusOf(document, page, job, isOnline) };
}
