import fc from "fast-check";
import { expect, test } from "vitest";
import { intoBatches } from "./batches";

test("every sentence is in exactly one batch", () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ size: "large" })),
      fc.integer({ min: 1, max: 8 }),
      (sentences, threads) => {
        expect(intoBatches(sentences, threads).flat().sort()).toEqual(sentences.toSorted());
      },
    ),
    { seed: 1 },
  );
});

test("the threads get like shares, each of sentences of like length", () => {
  expect(intoBatches(["ab", "abcdef", "cd", "ef"], 2)).toEqual([["abcdef"], ["ab", "cd", "ef"]]);
});

test("a long page is cut into more batches than there are threads", () => {
  expect(intoBatches(Array(40).fill("x".repeat(100)), 2)).toHaveLength(8);
});
