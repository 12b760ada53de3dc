import { sumOf } from "../../collections";

/** A page that a reader waits for is held up by no more than one batch of a page being prepared. */
const MAX_BATCH_CHARACTERS = 600;

/**
 * Shares sentences out among the threads. A batch runs until its longest sentence ends, so each
 * holds sentences of like length. The longest come first, so that the threads finish together.
 */
export function intoBatches(sentences: readonly string[], threads: number): string[][] {
  const longestFirst = sentences.toSorted((a, b) => b.length - a.length);
  const total = sumOf(longestFirst, (sentence) => sentence.length);
  const count = threads * (Math.floor(total / threads / MAX_BATCH_CHARACTERS) + 1);

  const batches = Array.from({ length: count }, (): string[] => []);
  let charactersBefore = 0;
  for (const sentence of longestFirst) {
    const middle = charactersBefore + sentence.length / 2;
    batches[Math.floor((middle / (total + 1)) * count)].push(sentence);
    charactersBefore += sentence.length;
  }
  return batches.filter((batch) => batch.length > 0);
}
