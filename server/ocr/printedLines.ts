import type { PrintedPage, Word } from "../documents/layout/printedPage";
import { splitWhere } from "../documents/layout/collections";
import { findKeystone } from "./keystone";
import { isWithin, lengthOf } from "./noise";
import { type Box } from "./pixels/boxes";
import { textOf } from "./readings";
import type { ReadLine } from "./readLines";
import { best, sum, weightedMedian } from "./statistics";

/** A photo has no scale, so its body type is taken to have this many points. */
const BODY_POINTS = 10;
const SAME_SIZE_RATIO = { long: 1.08, short: 1.17 };
const MIN_LONG_LETTERS = 20;
const MIN_BOLD_RATIO = 1.25;
const SUPERSCRIPT = { size: 0.65, rise: 0.35 };

/** In pixels. */
export interface ScannedPage {
  width: number;
  height: number;
  lines: ReadLine[];
  rules: Box[];
}

/** Turns recognized lines into what the layout stages take from a PDF. */
export function toPrintedPage({ width, height, rules, lines: read }: ScannedPage): PrintedPage {
  const keystone = findKeystone(read.map((line) => line.shape));
  const lines = withSteadySizes(
    read.map((line) => ({ ...line, size: line.size / keystone.scaleAt(line.baseline) })),
  );
  const strokeOf = (line: ReadLine): number => line.shape.strokeWidth / Math.sqrt(line.size);
  const bodyStroke = weightedMedian(lines, strokeOf, lengthOf);
  const scale = BODY_POINTS / weightedMedian(lines, (line) => line.size, lengthOf);
  const across = (
    { left, right }: { left: number; right: number },
    y: number,
  ): { left: number; right: number } => ({
    left: scale * keystone.squareX(left, y),
    right: scale * keystone.squareX(right, y),
  });

  return {
    width: scale * width,
    height: scale * height,
    lines: toRows(lines).map((row) =>
      row.flatMap((line) =>
        wordsOf(line).map((word) => ({
          ...word,
          ...across(word, line.baseline),
          baseline: scale * word.baseline,
          size: scale * word.size,
          isBold: strokeOf(line) > MIN_BOLD_RATIO * bodyStroke,
        })),
      ),
    ),
    graphics: rules.map((rule) => ({
      shape: "rule",
      ...across(rule, rule.top),
      top: scale * rule.top,
      bottom: scale * rule.bottom,
    })),
  };
}

/** Measured sizes scatter. Those near the commonest become exactly it, and so on with the rest. */
function withSteadySizes(lines: ReadLine[]): ReadLine[] {
  const steady = new Map<ReadLine, number>();
  for (let rest = lines; rest.length > 0; rest = rest.filter((line) => !steady.has(line))) {
    const near = (size: number): ReadLine[] =>
      rest.filter((line) =>
        isWithin(
          lengthOf(line) < MIN_LONG_LETTERS ? SAME_SIZE_RATIO.short : SAME_SIZE_RATIO.long,
          line.size,
          size,
        ),
      );
    const commonest = best(
      rest.map((line) => near(line.size)),
      (group) => sum(group.map((line) => line.shape.blots.length)),
    );
    const size = weightedMedian(commonest, (line) => line.size, lengthOf);
    for (const line of near(size)) steady.set(line, size);
  }
  return lines.map((line) => ({ ...line, size: steady.get(line)! }));
}

/** Gathers the pieces that share a baseline. One too short to measure takes the longest one's type. */
function toRows(lines: ReadLine[]): ReadLine[][] {
  const rows = splitWhere(
    lines.toSorted((a, b) => a.baseline - b.baseline),
    (_, line, [first]) => line.baseline - first.baseline > 0.3 * Math.max(line.size, first.size),
  );
  return rows.map((row) => {
    const { size, baseline } = best(row, lengthOf);
    const direction = /\p{Script=Arabic}/u.test(textOf(best(row, lengthOf).phrases.flat()))
      ? -1
      : 1;
    return row
      .map((line) => (lengthOf(line) < 5 ? { ...line, size, baseline } : line))
      .sort((a, b) => direction * (a.shape.left - b.shape.left));
  });
}

function wordsOf({ phrases, bullet, superscripts, size, baseline }: ReadLine): Word[] {
  const words: Word[] = phrases.flat().map(({ text, left, right, hasSpaceBefore }, at) => ({
    text,
    left,
    right,
    size,
    baseline,
    hasSpaceBefore: hasSpaceBefore || at === 0,
  }));
  for (const { text, left, right } of superscripts) {
    const at = words.findLastIndex((word) => word.left < left - size / 10) + 1;
    const raised = { size: SUPERSCRIPT.size * size, baseline: baseline - SUPERSCRIPT.rise * size };
    if (words[at - 1]) words[at - 1].right = Math.min(words[at - 1].right, left);
    // The hole that it left in the line was read as a space.
    if (words[at] && /^[.,;:)‚]/.test(words[at].text)) words[at].hasSpaceBefore = false;
    words.splice(at, 0, { text, left, right, ...raised, hasSpaceBefore: at === 0 });
  }
  return bullet
    ? [
        { text: "•", left: bullet.left, right: bullet.right, size, baseline, hasSpaceBefore: true },
        ...words,
      ]
    : words;
}
