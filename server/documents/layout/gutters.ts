import { type BaselineIndex, indexByBaseline } from "./baselineIndex";
import { groupBy, median, splitWhere } from "./collections";
import { overlapAcross, type Span, widthOf } from "./geometry";
import { isBareLabel } from "./labels";
import { type Line, toLine } from "./line";
import type { Word } from "./printedPage";

// All in ems.
const MIN_GUTTER = 0.75;
const MAX_LONE_SPACE = 2;
const MAX_STRETCHED_SPACE = 8;
const MAX_LABEL_GAP = 4;
const ROWS_REACH = 4.5;

const MIN_FLANKING_ROWS = 2;

/** Cuts each printed line where it crosses from one column, or table cell, into the next. */
export function cutAtGutters(printed: Word[][]): Line[] {
  const wordsBetween = indexByBaseline(printed.flat());
  return printed.flatMap((words, source) => {
    const gaps = gapsBetween(words);
    const gutters = gaps.filter(
      (gap) =>
        isWide(gap) &&
        !followsLabel(gap, words) &&
        isGutter(gap, isStretched(gap, gaps), wordsBetween),
    );
    return cutAt(words, gutters).map((piece) => toLine(piece, source));
  });
}

/** The white before a word. */
export interface Gap extends Span {
  size: number;
  baseline: number;
}

export function gapsBetween(words: Word[]): Gap[] {
  const [first, ...others] = words.toSorted((a, b) => a.left - b.left);
  let reach = first.right;
  return others.map(({ left, right, size, baseline }) => {
    const gap = { left: reach, right: left, size, baseline };
    reach = Math.max(reach, right);
    return gap;
  });
}

export function isWide(gap: Gap): boolean {
  return widthOf(gap) >= MIN_GUTTER * gap.size;
}

export function cutAt(words: Word[], gaps: Gap[]): Word[][] {
  if (gaps.length === 0) return [words];
  return groupBy(words, (word) => gaps.findIndex((gap) => word.left < gap.right));
}

function followsLabel(gap: Gap, words: Word[]): boolean {
  if (widthOf(gap) > MAX_LABEL_GAP * gap.size) return false;
  const before = words.filter((word) => word.left < gap.right);
  return isBareLabel(before.map((word) => word.text).join(" "));
}

/** Justification widens all the spaces of a line alike. */
function isStretched(gap: Gap, gaps: Gap[]): boolean {
  const spaces = gaps.map(widthOf).filter((width) => width > 0.1 * gap.size);
  return widthOf(gap) < Math.min(1.3 * median(spaces), MAX_STRETCHED_SPACE * gap.size);
}

/** A gutter runs on through the rows above or below; a wide space is closed off by them. */
function isGutter(gap: Gap, isStretchedSpace: boolean, wordsBetween: BaselineIndex<Word>): boolean {
  const { baseline, size } = gap;
  const above = follow(
    gap,
    wordsBetween(baseline - ROWS_REACH * size, baseline - size / 2).reverse(),
  );
  const below = follow(gap, wordsBetween(baseline + size / 2, baseline + ROWS_REACH * size));
  if (above.flankingRows + below.flankingRows >= MIN_FLANKING_ROWS) return true;
  const isInParagraph = isStretchedSpace && (above.isClosedAtOnce || below.isClosedAtOnce);
  return widthOf(gap) > MAX_LONE_SPACE * size && !isInParagraph;
}

/** Follows a gap through the words of nearby rows, nearest first, until text runs across it. */
function follow(gap: Gap, words: Word[]): { flankingRows: number; isClosedAtOnce: boolean } {
  let channel: Span = gap;
  let flankingRows = 0;
  for (const row of splitWhere(words, (a, b) => Math.abs(a.baseline - b.baseline) > gap.size / 2)) {
    channel = row.reduce(narrow, channel);
    if (widthOf(channel) < MIN_GUTTER * gap.size) {
      return {
        flankingRows,
        isClosedAtOnce: Math.abs(row[0].baseline - gap.baseline) < 2 * gap.size,
      };
    }
    const { left, right } = channel;
    const isFlanked =
      row.some((word) => word.left >= right && word.left < right + gap.size) &&
      (row.some((word) => word.right <= left) || widthOf(gap) > MAX_LONE_SPACE * gap.size);
    if (isFlanked) flankingRows += 1;
  }
  return { flankingRows, isClosedAtOnce: false };
}

/** The wider part of the channel that a word leaves open. */
function narrow(channel: Span, word: Span): Span {
  if (overlapAcross(channel, word) <= 0) return channel;
  return word.left - channel.left > channel.right - word.right
    ? { left: channel.left, right: word.left }
    : { left: word.right, right: channel.right };
}
