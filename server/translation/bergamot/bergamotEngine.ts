import { Refusal } from "@twinleaf/core/errors";
import type { Language } from "@twinleaf/core/languages";
import { REQUEST_TIMEOUT_MS } from "@twinleaf/core/limits";
import { MINUTE_MS } from "../../time";
import { createWorkerPool } from "../../workers/workerPool";
import type { TranslationEngine } from "../engine";
import { createEngineQueue } from "../engineQueue";
import { intoBatches } from "./batches";
import type { ModelFiles } from "./modelFolder";
import { createModelStore, type ModelStoreOptions } from "./modelStore";
import { toPlainTypography, withTypographyOf } from "./plainTypography";
import { directionsFor } from "./registry";
import type * as tasks from "./tasks";

/** About ten seconds of work. */
const MAX_WAITING_CHARACTERS_A_THREAD = 20_000;
/** A thread that has had no work for this long gives its memory back. */
const IDLE_TIMEOUT_MS = 30 * MINUTE_MS;

export interface BergamotOptions extends ModelStoreOptions {
  threads: number;
}

/** Smart: Mozilla's models on Bergamot, with a page's sentences shared out among the threads. */
export function createBergamotEngine({
  threads,
  ...storeOptions
}: BergamotOptions): TranslationEngine {
  const store = createModelStore(storeOptions);
  const queue = createEngineQueue(threads, threads * MAX_WAITING_CHARACTERS_A_THREAD);
  const pool = createWorkerPool<typeof tasks>(new URL("./tasks.ts", import.meta.url), {
    minThreads: 0,
    maxThreads: threads,
    idleTimeout: IDLE_TIMEOUT_MS,
  });

  async function translateBatch(
    route: ModelFiles[],
    texts: string[],
    language: Language,
  ): Promise<string[]> {
    const task = { route, sentences: texts.map((text) => toPlainTypography(text, language)) };
    try {
      // It runs to its end even if its page is given up, since aborting costs a warm thread.
      const replies = await pool.run(
        "translateBatch",
        task,
        AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      );
      return replies.map((reply, index) => withTypographyOf(texts[index], language, reply));
    } catch (cause) {
      throw Object.assign(new Refusal("engine_failed", "Bergamot stopped on this page."), {
        cause,
      });
    }
  }

  return {
    reads: "sentences",
    isAvailable: async () => true,
    async translate(job) {
      const route = await Promise.all(directionsFor(job.sourceLang, job.targetLang).map(store.get));
      const batches = intoBatches(job.texts, threads);
      const translating = batches.map((texts) =>
        queue.run(job, texts.join("").length, () => translateBatch(route, texts, job.sourceLang)),
      );
      const replies = (await Promise.all(translating)).flat();
      const replyTo = Object.fromEntries(batches.flat().map((text, at) => [text, replies[at]]));
      return job.texts.map((text) => replyTo[text]);
    },
    async close() {
      store.close();
      await pool.close();
    },
  };
}
