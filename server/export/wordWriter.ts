import type { ExportRequest } from "@twinleaf/core/api";
import { createWorkerPool } from "../workers/workerPool";
import type * as exportTasks from "./wordFile";

export interface WordWriter {
  /** `pictures` holds JPEGs by `picture.ref`. One that is missing is marked in the file. */
  write(
    request: ExportRequest,
    pictures: Map<string, Uint8Array>,
    signal: AbortSignal,
  ): Promise<Buffer>;
  close(): Promise<void>;
}

const THREADS = 2;
const THREAD_MEGABYTES = 1024;
const IDLE_THREAD_MS = 60_000;

export function createWordWriter(): WordWriter {
  const pool = createWorkerPool<typeof exportTasks>(new URL("./wordFile.ts", import.meta.url), {
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: IDLE_THREAD_MS,
    resourceLimits: { maxOldGenerationSizeMb: THREAD_MEGABYTES },
  });
  return {
    async write(request, pictures, signal) {
      const file = await pool.run("writeWordFile", { request, pictures }, signal);
      return Buffer.from(file.buffer, file.byteOffset, file.byteLength);
    },
    close: () => pool.close(),
  };
}
