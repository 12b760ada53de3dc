import { splitWhere } from "../../documents/layout/collections";
import { mergeSpans, overlapAcross, type Span } from "../../documents/layout/geometry";
import { best } from "../statistics";
import type { Reading, ReadWord } from "./readings";
import type { LineStrip } from "./strips";

// In type sizes.
const MIN_WIDE_GAP = 0.7;
const SPACE = 0.25;

/**
 * Places a strip's words on the page, cut into phrases wherever the ink has a wide gap. Tesseract's
 * word boxes can be off by a few letters, which the layout would take for gutters, so the words
 * of a phrase are made to fill its ink exactly.
 */
export function toPhrases(
  reading: Reading,
  { box, blots }: Pick<LineStrip, "box" | "blots">,
  size: number,
): ReadWord[][] {
  if (blots.length === 0) return [];
  const reach = MIN_WIDE_GAP * size;
  const spans = mergeSpans(blots.map(({ left, right }) => ({ left, right: right + reach }))).map(
    ({ left, right }) => ({ left, right: right - reach }),
  );
  const spanUnder = (word: ReadWord): Span => best(spans, (span) => overlapAcross(span, word));

  const words = reading.map((word) => ({
    ...word,
    left: box.left + word.left,
    right: box.left + word.right,
  }));
  return splitWhere(words, (before, word) => spanUnder(before) !== spanUnder(word)).map((phrase) =>
    spreadOver(spanUnder(phrase[0]), phrase, SPACE * size),
  );
}

function spreadOver(span: Span, words: ReadWord[], space: number): ReadWord[] {
  const fromLeft = words.toSorted((a, b) => a.left - b.left);
  const starts = fromLeft.map(({ left }, at) =>
    at === 0 ? span.left : Math.max(span.left, Math.min(span.right, left)),
  );
  return words.map((word) => {
    const at = fromLeft.indexOf(word);
    const next = fromLeft[at + 1];
    const right = next ? starts[at + 1] - (next.hasSpaceBefore ? space : 0) : span.right;
    return { ...word, left: starts[at], right: Math.max(starts[at], right) };
  });
}
