import { type ExportRequest, exportRequestSchema } from "@twinleaf/core/api";
import { Refusal } from "@twinleaf/core/errors";
import { MAX_BODY_BYTES, MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from "@twinleaf/core/limits";
import { accountOf } from "../accounts/signIn";
import { openDocument } from "../documents/storage";
import { whenCallerLeaves } from "../http/whenCallerLeaves";
import type { App, Services } from "../services";

const DOCX_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document";

export function addExportRoutes(app: App, services: Services): void {
  const options = { schema: { body: exportRequestSchema }, bodyLimit: MAX_BODY_BYTES };
  app.post("/export", options, async (request, reply) => {
    const signal = whenCallerLeaves(reply);
    const pictures = await collectPictures(services, accountOf(request).id, request.body, signal);
    const file = await services.wordWriter.write(request.body, pictures, signal);
    reply.type(DOCX_TYPE);
    return file;
  });
}

/** One at a time, so that a book of plates does not take every worker from other readers. */
async function collectPictures(
  services: Services,
  accountId: string,
  { documentId, blocks, range }: ExportRequest,
  signal: AbortSignal,
): Promise<Map<string, Uint8Array>> {
  const pictures = new Map<string, Uint8Array>();
  if (!documentId) return pictures;
  const { reader, path } = await openDocument(services, accountId, documentId);
  let bytes = 0;
  for (const { picture, pageIndex } of blocks) {
    const isInRange = range.from <= pageIndex && pageIndex <= range.to;
    if (!picture || !isInRange || pictures.has(picture.ref)) continue;
    signal.throwIfAborted();
    const jpeg = await reader.renderPicture(path, picture.ref).catch(skipIfUnreadable);
    if (!jpeg) continue;
    pictures.set(picture.ref, jpeg);
    bytes += jpeg.length;
    if (bytes > MAX_FILE_BYTES) {
      throw new Refusal("too_large", `An export may hold ${MAX_FILE_MEGABYTES} MB of pictures.`);
    }
  }
  return pictures;
}

/** One damaged picture must not cost the whole export. The file marks its place. */
function skipIfUnreadable(error: unknown): null {
  if (error instanceof Refusal && ["not_found", "cannot_open"].includes(error.code)) return null;
  throw error;
}
