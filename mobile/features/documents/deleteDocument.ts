import { t } from "i18next";
import { countOwnWork, removeDocument, type ShelfDocument } from "@/database/documents";
import { confirmLoss } from "@/features/prompts";
import type { Services } from "@/services/services";
import { paths } from "./paths";
import { cancelUpload } from "./serverCopy";

export async function deleteDocument({ database, files }: Services, id: string): Promise<void> {
  await removeDocument(database, id);
  cancelUpload(id);
  await files.removeFolder(paths.folder(id));
}

/** Says what would go with the document. True if it was deleted. */
export async function askToDelete(services: Services, document: ShelfDocument): Promise<boolean> {
  const { notes, edits } = await countOwnWork(services.database, document.id);
  const isConfirmed = await confirmLoss(services, {
    title: t("deleteDocument.title", { title: document.title }),
    message: t(notes + edits > 0 ? "deleteDocument.hint" : "deleteDocument.plainHint", {
      notes: t("counts.notes", { count: notes }),
      edits: t("counts.edits", { count: edits }),
    }),
    action: t("common.delete"),
  });
  if (isConfirmed) await deleteDocument(services, document.id);
  return isConfirmed;
}

/** Reading can start before an import ends, so a document that has been opened may hold work. */
export async function cancelImport(services: Services, document: ShelfDocument): Promise<void> {
  if (document.lastOpenedAt) await askToDelete(services, document);
  else await deleteDocument(services, document.id);
}
