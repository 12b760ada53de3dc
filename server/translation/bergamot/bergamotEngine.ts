import { Refusal } from "@twinleaf/core/errors";
import type { Language } from "@twinleaf/core/languages";
import { REQUEST_TIMEOUT_MS } from "@twinleaf/core/limits";
import { createWorkerPool } from "../../workers/workerPool";
import type { TranslationEngine } from "../engine";
import { createEngineQueue } from "../engineQueue";
import type { ModelFiles } from "./modelFolder";
import { createModelStore, type ModelStoreOptions } from "./modelStore";
import { toPlainTypography, withTypographyOf } from "./plainTypography";
import { directionsFor } from "./registry";
import type * as tasks from "./tasks";

/** About ten seconds of work. */
const MAX_WAITING_CHARACTERS_A_THREAD = 20_000;
/** A thread that has had no work for this long gives its memory back. */
const IDLE_TIMEOUT_MS = 30 * 60_000;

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

  // One sentence a task: batches are hardly quicker, and make a result depend on its neighbours.
  async function translateSentence(
    route: ModelFiles[],
    text: string,
    language: Language,
  ): Promise<string> {
    const task = { route, sentence: toPlainTypography(text, language) };
    try {
      // It runs to its end even if its page is given up, since aborting costs a warm thread.
      const reply = await pool.run(
        "translateSentence",
        task,
        AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      );
      return withTypographyOf(text, language, reply);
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
      // With the longest sentences first, the threads finish together.
      const longestFirst = [...job.texts.entries()].sort(([, a], [, b]) => b.length - a.length);
      const replies: string[] = [];
      const translating = longestFirst.map(async ([index, text]) => {
        replies[index] = await queue.run(job, text.length, () =>
          translateSentence(route, text, job.sourceLang),
        );
      });
      await Promise.all(translating);
      return replies;
    },
    async close() {
      store.close();
      await pool.close();
    },
  };
}
