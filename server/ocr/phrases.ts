import { horizontalGap } from "./pixels/boxes";

import type { ReadWord } from "./readings";
import { best } from "./statistics";

interface Span {
  left: number;
  right: number;
}

/**
 * Cuts a line's words into phrases wherever its ink has a gap of `minGap` pixels. Tesseract's own
 * word boxes can be off by a few letters, which the layout would take for gutters, so each
 * phrase's words are made to fill its ink exactly.
 */
export function toPhrases(words: ReadWord[], blots: Span[], minGap: number): ReadWord[][] {
  const spans = inkSpans(blots, minGap);
  const phrases: { span: Span; words: ReadWord[] }[] = [];
  for (const word of spans.length > 0 ? words : []) {
    const span = best(spans, (span) => -horizontalGap(span, word));
    if (phrases.at(-1)?.span !== span) phrases.push({ span, words: [] });
    phrases[phrases.length - 1].words.push(word);
  }
  return phrases.map(({ span, words }) => fill(span, words, minGap / 3));
}

function inkSpans(blotsFromLeft: Span[], minGap: number): Span[] {
  const spans: Span[] = [];
  for (const { left, right } of blotsFromLeft) {
    const open = spans.at(-1);
    if (open && left - open.right < minGap) open.right = Math.max(open.right, right);
    else spans.push({ left, right });
  }
  return spans;
}

function fill(span: Span, words: ReadWord[], space: number): ReadWord[] {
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
