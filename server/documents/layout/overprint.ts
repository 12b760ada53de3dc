import { indexByBaseline } from "./baselineIndex";
import { overlapAcross, spanOf } from "./geometry";
import type { Word } from "./printedPage";

const MAX_OFFSET_IN_EMS = 0.15;

/** Text drawn twice, a hair apart, is a shadow or a poor man's bold, and is read once. */
export function dropOverprint(lines: Word[][]): Word[][] {
  const places = lines.flatMap((words, order) =>
    words.length > 0 ? [{ words, order, span: spanOf(words), baseline: words[0].baseline }] : [],
  );
  const placesBetween = indexByBaseline(places);
  return places
    .map(({ words, order, span, baseline }) => {
      const drawnBefore = placesBetween(baseline - words[0].size / 2, baseline + words[0].size / 2)
        .filter((other) => other.order < order && overlapAcross(other.span, span) > 0)
        .flatMap((other) => other.words);
      return words.filter(
        (word) => !drawnBefore.some((other) => other.text === word.text && coincide(word, other)),
      );
    })
    .filter((words) => words.length > 0);
}

function coincide(a: Word, b: Word): boolean {
  const reach = MAX_OFFSET_IN_EMS * a.size;
  return Math.abs(a.baseline - b.baseline) < reach && Math.abs(a.left - b.left) < reach;
}
