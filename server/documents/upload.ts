import { createWriteStream } from "node:fs";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { UploadedDocument } from "@twinleaf/core/api";
import { Refusal } from "@twinleaf/core/errors";
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES, MAX_PAGES } from "@twinleaf/core/limits";
import { documentTypeOf } from "./documentType";
import { beginUpload, discard, finishUpload, pathOf, type Storage } from "./storage";

export interface Upload {
  accountId: string;
  content: Readable;
  /** An upload that does not state its size counts as the largest until it is in. */
  statedBytes?: number;
  signal: AbortSignal;
}

/** Streams the file to disk and opens it. A refused or broken upload leaves nothing behind. */
export async function receiveUpload(
  storage: Storage,
  { accountId, content, statedBytes = MAX_FILE_BYTES, signal }: Upload,
): Promise<UploadedDocument> {
  checkSize(statedBytes);
  const id = await beginUpload(storage, accountId, statedBytes);
  try {
    const path = pathOf(storage, id);
    const bytes = await writeToFile(content, path);
    const type = await documentTypeOf(path);
    const { pageCount, sourceLang } = await storage.readers[type].summarize(path);
    if (pageCount > MAX_PAGES) {
      throw new Refusal("too_many_pages", `A document may have ${MAX_PAGES} pages.`);
    }
    await finishUpload(storage, id, { type, pageCount, bytes });
    // A caller who never learns the id could never delete the file.
    signal.throwIfAborted();
    return { id, type, pageCount, sourceLang };
  } catch (error) {
    await discard(storage, id);
    throw error;
  }
}

function checkSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) {
    throw new Refusal("too_large", `A file may be ${MAX_FILE_MEGABYTES} MB.`);
  }
}

async function writeToFile(content: Readable, path: string): Promise<number> {
  let bytes = 0;
  async function* countedChunks(): AsyncGenerator<Buffer> {
    // Destroying the request would cut the connection before a refusal could be sent.
    for await (const chunk of content.iterator({ destroyOnReturn: false })) {
      bytes += chunk.length;
      checkSize(bytes);
      yield chunk;
    }
  }
  try {
    await pipeline(countedChunks, createWriteStream(path, { mode: 0o600 }));
    return bytes;
  } catch (error) {
    content.resume();
    throw content.readableAborted ? new Refusal("invalid_request", "The upload broke off.") : error;
  }
}
