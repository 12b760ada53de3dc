import { availableParallelism } from "node:os";
import type { RecognizedPage } from "@twinleaf/core/api";
import { Refusal } from "@twinleaf/core/errors";
import type { Language } from "@twinleaf/core/languages";
import PQueue from "p-queue";
import { refuseAsDamaged } from "../images/imageRefusals";
import { openImage } from "../images/openImage";
import { createWorkerPool } from "../workers/workerPool";
import type { OcrEngine, OcrJob } from "./ocrEngine";
import type * as ocrTasks from "./ocrTasks";
import { toGreyImage } from "./pixels/greyImage";
import { createLineReader } from "./reading/lineReader";
import { modelsOf, readableLanguages } from "./reading/models";
import { readPage } from "./reading/readPage";
import { installedModels } from "./reading/tesseract";

/** Enough for a long screenshot. A page is made smaller still before it is read. */
const MAX_SIDE = 8000;
/** With more pages before it, a page would not be read before its request ends. */
const MAX_WAITING_A_CORE = 2;
const RETRY_AFTER_SECONDS = 5;
const PRIORITY = { ahead: 0, awaited: 1 };

export async function createTesseractEngine(cores = availableParallelism()): Promise<OcrEngine> {
  const languages = readableLanguages(await installedModels());
  const queue = new PQueue({ concurrency: cores });
  const pool = createWorkerPool<typeof ocrTasks>(new URL("./ocrTasks.ts", import.meta.url), {
    minThreads: 1,
    maxThreads: cores,
    idleTimeout: 30_000,
  });

  async function recognize({ image, sourceLang, signal }: OcrJob): Promise<RecognizedPage> {
    const photo = await toGreyImage(await openImage(image, MAX_SIDE)).catch(refuseAsDamaged);
    const level = await pool.run("levelPage", photo, signal);
    const { page, lines, language } = await readPage(level, sourceLang, {
      models: languages.flatMap(modelsOf),
      read: createLineReader(() => Math.ceil(cores / queue.pending), signal),
      turnOver: (page) => pool.run("turnOver", page.image, signal),
    });
    const { width, height } = page.image;
    const blocks = await pool.run(
      "layOutScan",
      { width, height, lines, rules: page.rules },
      signal,
    );
    return { blocks, sourceLang: blocks.length > 0 ? language : null };
  }

  return {
    languages,
    async recognize(job) {
      checkLanguage(job.sourceLang, languages);
      const priority = job.isAhead ? PRIORITY.ahead : PRIORITY.awaited;
      const waitingBefore = job.isAhead ? queue.size : queue.sizeBy({ priority });
      if (waitingBefore >= MAX_WAITING_A_CORE * cores) {
        throw new Refusal("engine_busy", "Too many pages are waiting.", RETRY_AFTER_SECONDS);
      }
      return queue.add(() => recognize(job), { priority, signal: job.signal });
    },
    close: () => pool.close(),
  };
}

function checkLanguage(language: Language | null, readable: Language[]): void {
  if (readable.length === 0) throw new Refusal("engine_unavailable", "Tesseract is not installed.");
  if (language && !readable.includes(language)) {
    throw new Refusal("unsupported_language", `Tesseract's data for ${language} is not installed.`);
  }
}
