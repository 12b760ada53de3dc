import { createStandInEngine } from "../../dev/server/standInEngine";
import type { TranslationEngine, TranslationEngines, TranslationJob } from "../translation/engine";

export function inEveryMode(engine: TranslationEngine): TranslationEngines {
  return { smart: engine, advanced: engine, visual: engine };
}

/** The stand-in engine, with a step before each job that can wait or throw. */
export function standInAfter(step: (job: TranslationJob) => unknown): TranslationEngines {
  const standIn = createStandInEngine();
  return inEveryMode({
    ...standIn,
    async translate(job) {
      await step(job);
      return standIn.translate(job);
    },
  });
}

/** Engines that take jobs, and finish none before `release`. */
export function heldEngines() {
  const jobs: TranslationJob[] = [];
  let release!: () => void;
  let noteStart!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const started = new Promise<void>((resolve) => (noteStart = resolve));
  const translationEngines = standInAfter((job) => {
    jobs.push(job);
    noteStart();
    return released;
  });
  return { translationEngines, jobs, started, release };
}
