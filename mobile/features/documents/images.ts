import { MAX_PAGE_IMAGE_WIDTH } from "@twinleaf/core/limits";
import type { ShelfDocument } from "@/database/documents";
import type { Backend } from "@/services/backend";
import type { Services } from "@/services/services";
import { singleFlight } from "@/services/singleFlight";
import { paths } from "./paths";
import { withServerCopy } from "./serverCopy";

const COVER_WIDTH = 480;

export interface DocumentImage {
  documentId: string;
  path: string;
  /** Missing for a photo, which is on the phone from the start. */
  download?: (backend: Backend, serverDocId: string) => Promise<Uint8Array>;
}

type DocumentKey = Pick<ShelfDocument, "id" | "type">;

export function pageImageOf({ id, type }: DocumentKey, index: number): DocumentImage {
  if (type === "image") return { documentId: id, path: paths.photo(id, index) };
  return {
    documentId: id,
    path: paths.pageImage(id, index),
    download: (backend, copy) => backend.getPageImage(copy, index, MAX_PAGE_IMAGE_WIDTH),
  };
}

export function coverOf(document: DocumentKey): DocumentImage {
  if (document.type === "image") return pageImageOf(document, 0);
  return {
    documentId: document.id,
    path: paths.cover(document.id),
    download: (backend, copy) => backend.getPageImage(copy, 0, COVER_WIDTH),
  };
}

export function pictureOf(documentId: string, ref: string): DocumentImage {
  return {
    documentId,
    path: paths.picture(documentId, ref),
    download: (backend, copy) => backend.getPicture(copy, ref),
  };
}

const oneDownloadAtATime = singleFlight<string | null>();

/** The image's address on the phone. It is downloaded once and kept, so that it opens offline. */
export function loadImage(services: Services, image: DocumentImage): Promise<string | null> {
  const { backend, files } = services;
  const { documentId, path, download } = image;
  return oneDownloadAtATime(path, async () => {
    const keptUri = await files.uriOf(path);
    if (keptUri || !download) return keptUri;

    const bytes = await withServerCopy(services, documentId, (copy) => download(backend, copy));
    const wasDeletedMeanwhile = !(await files.uriOf(paths.original(documentId)));
    if (wasDeletedMeanwhile) return null;
    await files.write(path, bytes);
    return files.uriOf(path);
  });
}

export async function imageAsBase64(services: Services, image: DocumentImage): Promise<string> {
  await loadImage(services, image);
  return services.files.readBase64(image.path);
}
