import { Refusal } from "@twinleaf/core/errors";
import PQueue from "p-queue";
import type { TranslationJob } from "./engine";

const BUSY_RETRY_SECONDS = 5;
/** Puts every page prepared in advance behind every page that a reader waits for. */
const AHEAD_PENALTY = 2 ** 48;

export interface EngineQueue {
  run<Result>(
    job: TranslationJob,
    characters: number,
    task: () => Promise<Result>,
  ): Promise<Result>;
}

/**
 * Runs an engine's tasks page by page, in order of arrival. While over `capacity` characters wait,
 * a new page is refused at once; a page that was let in may always finish.
 */
export function createEngineQueue(concurrency: number, capacity: number): EngineQueue {
  const queue = new PQueue({ concurrency });
  // The jobs of one page share their signal.
  const priorityOfPage = new WeakMap<AbortSignal, number>();
  let pagesLetIn = 0;
  let waitingCharacters = 0;

  function letIn({ signal, isAhead }: TranslationJob): number {
    if (waitingCharacters > (isAhead ? capacity / 2 : capacity)) {
      throw new Refusal("engine_busy", "The translation engine is busy.", BUSY_RETRY_SECONDS);
    }
    pagesLetIn += 1;
    const priority = -pagesLetIn - (isAhead ? AHEAD_PENALTY : 0);
    priorityOfPage.set(signal, priority);
    return priority;
  }

  return {
    async run(job, characters, task) {
      const priority = priorityOfPage.get(job.signal) ?? letIn(job);
      waitingCharacters += characters;
      try {
        return await queue.add(task, { priority, signal: job.signal });
      } finally {
        waitingCharacters -= characters;
      }
    },
  };
}
