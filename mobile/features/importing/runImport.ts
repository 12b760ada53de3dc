import { withoutAnchors } from "@twinleaf/core/anchors";
import type { Page } from "@twinleaf/core/blocks";
import { MAX_PAGES_A_BATCH } from "@twinleaf/core/limits";
import { t } from "i18next";
import {
  changeDocument,
  fillInDocument,
  findDocument,
  listDocuments,
  MAX_TITLE_LENGTH,
} from "@/database/documents";
import { addPages } from "@/database/pages";
import { withServerCopy } from "@/features/documents/serverCopy";
import { failureCodeOf } from "@/services/failures";
import type { Services } from "@/services/services";
import { singleFlight } from "@/services/singleFlight";
import { setOnline, useActivity } from "@/stores/activityStore";

// The first batch is small, so that reading can start while the rest comes in.
const FIRST_BATCH_SIZE = 3;

const oneRunADocument = singleFlight<void>();

/** Carries an import on from wherever it stands. Offline, it stays queued. */
export function runImport(services: Services, documentId: string): Promise<void> {
  return oneRunADocument(documentId, async () => {
    if (!useActivity.getState().isOnline) return;
    try {
      await fetchMissingPages(services, documentId);
      await changeDocument(services.database, documentId, { status: "ready" });
    } catch (error) {
      const failure = failureCodeOf(error);
      if (failure === "offline") setOnline(false);
      else await changeDocument(services.database, documentId, { status: "failed", failure });
    }
  });
}

export async function retryImport(services: Services, documentId: string): Promise<void> {
  await changeDocument(services.database, documentId, { status: "importing", failure: null });
  await runImport(services, documentId);
}

export async function resumeImports(services: Services): Promise<void> {
  const documents = await listDocuments(services.database);
  const queued = documents.filter((document) => document.status === "importing");
  await Promise.all(queued.map((document) => runImport(services, document.id)));
}

async function fetchMissingPages(services: Services, documentId: string): Promise<void> {
  const { backend, database } = services;
  let document = await findDocument(database, documentId);
  while (document && (!document.serverDocId || document.storedPageCount < document.pageCount)) {
    const from = document.storedPageCount;
    const count = from === 0 ? FIRST_BATCH_SIZE : MAX_PAGES_A_BATCH;
    const { pages } = await withServerCopy(services, documentId, (serverDocId) =>
      backend.getPages(serverDocId, from, count),
    );
    await addPages(database, documentId, pages);
    const title = from === 0 && firstHeadingIn(pages);
    if (title) await fillInDocument(database, documentId, "title", t("shelf.untitled"), title);
    document = await findDocument(database, documentId);
  }
}

function firstHeadingIn(pages: Page[]): string | undefined {
  const heading = pages.flatMap((page) => page.blocks).find((block) => block.kind === "heading");
  return heading && withoutAnchors(heading.sourceText).slice(0, MAX_TITLE_LENGTH);
}
