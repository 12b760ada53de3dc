import type { ExportBlock, ExportKind, ExportRequest } from "@twinleaf/core/api";
import type { ShelfDocument } from "@/database/documents";
import { listPages, type PageRange, type StoredPage } from "@/database/pages";
import { translatedTextOf } from "@/database/translations";
import { withServerCopy } from "@/features/documents/serverCopy";
import type { Services } from "@/services/services";
import type { SharedFile } from "@/services/sharing";
import { useSettings } from "@/stores/settingsStore";
import { exportFileName } from "./fileName";

/** The file holds what the Reader shows, saved edits included. */
export async function exportToWord(
  services: Services,
  document: ShelfDocument,
  kind: ExportKind,
  range: PageRange,
): Promise<SharedFile> {
  const { backend, database } = services;
  const { title, sourceLang, targetLang } = document;
  const { uiLang } = useSettings.getState();
  const blocks = (await listPages(database, document.id, range)).flatMap(blocksToExport);
  const request: ExportRequest = { blocks, range, kind, title, sourceLang, targetLang, uiLang };

  const content = blocks.some((block) => block.picture)
    ? await withServerCopy(services, document.id, (documentId) =>
        backend.exportToWord({ ...request, documentId }),
      )
    : await backend.exportToWord(request);
  return { name: exportFileName(document, kind, range), type: "docx", content };
}

function blocksToExport({ blocks, index, translation }: StoredPage): ExportBlock[] {
  return blocks.map((block) => ({
    ...block,
    pageIndex: index,
    translatedText: translatedTextOf(translation, block.id),
    translatedLang: translation?.targetLang,
  }));
}
