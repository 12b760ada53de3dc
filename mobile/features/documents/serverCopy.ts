import { findDocument, storeUpload } from "@/database/documents";
import { Failure, failureCodeOf } from "@/services/failures";
import type { Services } from "@/services/services";
import { singleFlight } from "@/services/singleFlight";
import { setUploadProgress } from "@/stores/activityStore";
import { paths } from "./paths";

const oneUploadAtATime = singleFlight<string>();
const runningUploads = new Map<string, AbortController>();

/** Makes a request about the server's copy of a document, uploading ours whenever it has none. */
export async function withServerCopy<Reply>(
  services: Services,
  documentId: string,
  request: (serverDocId: string) => Promise<Reply>,
): Promise<Reply> {
  const serverDocId = await copyOtherThan(services, documentId, null);
  try {
    return await request(serverDocId);
  } catch (error) {
    if (failureCodeOf(error) !== "not_found") throw error;
    return request(await copyOtherThan(services, documentId, serverDocId));
  }
}

export function cancelUpload(documentId: string): void {
  runningUploads.get(documentId)?.abort();
}

function copyOtherThan(
  services: Services,
  documentId: string,
  lostId: string | null,
): Promise<string> {
  return oneUploadAtATime(`${documentId} ${lostId}`, async () => {
    const document = await findDocument(services.database, documentId);
    if (!document) throw new Failure("not_found");
    const { serverDocId } = document;
    return serverDocId && serverDocId !== lostId ? serverDocId : upload(services, documentId);
  });
}

async function upload({ backend, database }: Services, documentId: string): Promise<string> {
  const controller = new AbortController();
  runningUploads.set(documentId, controller);
  setUploadProgress(documentId, 0);
  try {
    const uploaded = await backend.uploadDocument(paths.original(documentId), {
      signal: controller.signal,
      onProgress: (sent) => setUploadProgress(documentId, sent.bytesSent / sent.totalBytes),
    });
    await storeUpload(database, documentId, uploaded);
    return uploaded.id;
  } finally {
    runningUploads.delete(documentId);
    setUploadProgress(documentId, undefined);
  }
}
