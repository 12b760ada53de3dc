import type { Word } from "./printedPage";

const MAX_OFFSET_IN_EMS = 0.15;

/** Text drawn twice, a hair apart, is a shadow or a poor man's bold, and is read once. */
export function dropOverprint(lines: Word[][]): Word[][] {
  const seen = new Map<string, Word[]>();
  return lines
    .map((words) =>
      words.filter((word) => {
        const namesakes = seen.get(word.text) ?? [];
        if (namesakes.some((other) => coincide(word, other))) return false;
        if (namesakes.push(word) === 1) seen.set(word.text, namesakes);
        return true;
      }),
    )
    .filter((words) => words.length > 0);
}

function coincide(a: Word, b: Word): boolean {
  const reach = MAX_OFFSET_IN_EMS * a.size;
  return Math.abs(a.baseline - b.baseline) < reach && Math.abs(a.left - b.left) < reach;
}
