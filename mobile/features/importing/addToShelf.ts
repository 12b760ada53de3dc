import type { Page } from "@twinleaf/core/blocks";
import { MAX_FILE_BYTES, MAX_PAGES } from "@twinleaf/core/limits";
import { randomUUID } from "expo-crypto";
import { t } from "i18next";
import { addDocument, type ShelfDocument } from "@/database/documents";
import { paths } from "@/features/documents/paths";
import { formatDateAndTime } from "@/i18n/formats";
import { Failure } from "@/services/failures";
import type { PickedFile } from "@/services/pickers";
import type { Services } from "@/services/services";
import { useSettings } from "@/stores/settingsStore";
import { runImport } from "./runImport";

export function titleOf(file: PickedFile): string {
  // iOS hands over names with their accents as separate characters, which no search would match.
  const title = file.name.normalize().replace(/\.(pdf|docx)$/i, "");
  return title.trim() || t("shelf.untitled");
}

function readingDefaults(): Pick<ShelfDocument, "targetLang" | "mode"> {
  const { targetLang, defaultMode } = useSettings.getState();
  return { targetLang, mode: defaultMode };
}

/** Resolves once the file is on the shelf. Its import carries on in the background. */
export async function addFile(services: Services, file: PickedFile): Promise<void> {
  if (file.size > MAX_FILE_BYTES) throw new Failure("file_too_large");
  if (/\.doc$/i.test(file.name)) throw new Failure("unsupported_type");

  const id = randomUUID();
  await services.files.keep(file.uri, paths.original(id));
  await addDocument(services.database, {
    id,
    title: titleOf(file),
    type: /\.docx$/i.test(file.name) ? "docx" : "pdf",
    sizeBytes: file.size,
    status: "importing",
    ...readingDefaults(),
  });
  void runImport(services, id);
}

/** Each photo is a scanned page, which is recognized when it is read. Nothing is uploaded now. */
export async function addPhotos(services: Services, uris: string[]): Promise<void> {
  if (uris.length > MAX_PAGES) throw new Failure("too_many_pages");

  const id = randomUUID();
  const pages: Page[] = [];
  let sizeBytes = 0;
  for (const [index, uri] of uris.entries()) {
    sizeBytes += await services.files.keep(uri, paths.photo(id, index));
    pages.push({ index, isScanned: true, blocks: [] });
  }
  const title = t("shelf.photosTitle", { date: formatDateAndTime(Date.now()) });
  await addDocument(
    services.database,
    { id, title, type: "image", sizeBytes, status: "ready", ...readingDefaults() },
    pages,
  );
}
