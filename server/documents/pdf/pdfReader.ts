import { Refusal } from "@twinleaf/core/errors";
import { LRUCache } from "lru-cache";
import sharp from "sharp";
import { range } from "../../collections";
import { detectLanguage } from "../../language/detectLanguage";
import { createWorkerPool } from "../../workers/workerPool";
import type { DocumentReader } from "../documentReader";
import { createFairQueue } from "./fairQueue";
import type * as pdfTasks from "./pdfTasks";
import type { Bitmap } from "./rendering";

const THREADS = 3;
const PAGES_A_TASK = 25;
const TASK_TIMEOUT_MS = 25_000;
const SURVEYS_KEPT = 100;
const JPEG_QUALITY = 85;

/** Someone is looking at a picture's empty frame; an import's pages can wait a moment. */
const PRIORITY = { onScreen: 1, import: 0 };

export function createPdfReader(): DocumentReader {
  const pool = createWorkerPool<typeof pdfTasks>(new URL("./pdfTasks.ts", import.meta.url), {
    minThreads: THREADS,
    maxThreads: THREADS,
  });
  const enqueue = createFairQueue(THREADS);
  let isClosed = false;

  /** A task that was waiting when the reader closed would start a new thread. */
  function deadline(): AbortSignal {
    return isClosed ? AbortSignal.abort() : AbortSignal.timeout(TASK_TIMEOUT_MS);
  }

  /** The time limit starts when the task does, so waiting in line never fails a file. */
  async function work<Result>(
    path: string,
    priority: number,
    task: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await enqueue(path, () => task(deadline()), priority);
    } catch (error) {
      const hasCrashed = /worker exited|memory limit/i.test(String(error));
      throw hasCrashed ? new Refusal("cannot_open", "The PDF crashed its reader.") : error;
    }
  }

  const surveys = new LRUCache<string, pdfTasks.Survey>({
    max: SURVEYS_KEPT,
    ignoreFetchAbort: true,
    fetchMethod: (path) =>
      work(path, PRIORITY.onScreen, (signal) => pool.run("survey", path, signal)),
  });

  return {
    async summarize(path) {
      const { pageCount, prose } = await surveys.forceFetch(path);
      return { pageCount, sourceLang: detectLanguage(prose) };
    },

    async readPages(path, first, count) {
      const { pageCount, style } = await surveys.forceFetch(path);
      const end = Math.min(first + count, pageCount);
      const parts = range(0, Math.ceil((end - first) / PAGES_A_TASK)).map((part) => {
        const from = first + part * PAGES_A_TASK;
        const request = { path, from, to: Math.min(from + PAGES_A_TASK, end), style };
        return work(path, PRIORITY.import, (signal) => pool.run("readPages", request, signal));
      });
      return (await Promise.all(parts)).flat();
    },

    renderPage: (path, index, width) =>
      work(path, PRIORITY.onScreen, (signal) =>
        pool.run("renderPage", { path, index, width }, signal),
      ).then(toJpeg),

    renderPicture: (path, ref) =>
      work(path, PRIORITY.onScreen, (signal) =>
        pool.run("renderPicture", { path, ref }, signal),
      ).then(toJpeg),

    close() {
      isClosed = true;
      return pool.close();
    },
  };
}

function toJpeg({ pixels, width, height }: Bitmap): Promise<Buffer> {
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
