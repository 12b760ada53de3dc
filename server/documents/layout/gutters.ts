import { groupBy, median, splitWhere } from "../../collections";
import { type BaselineIndex, indexByBaseline } from "./baselineIndex";
import { centreOf, overlapAcross, type Span, widthOf } from "./geometry";
import { isBareLabel } from "./labels";
import { type Line, toLine } from "./line";
import type { Word } from "./printedPage";
import { isNumeric } from "./writing";

// All in ems.
const MIN_SPACE = 0.1;
const MIN_GUTTER = 0.75;
const MAX_LONE_SPACE = 2;
const MAX_STRETCHED_SPACE = 8;
const MAX_LABEL_GAP = 4;
const MAX_FLANK_INDENT = 2;
const MAX_MISALIGNMENT = 0.15;
const ROWS_REACH = 4.5;

const MAX_SPACE_VARIATION = 1.3;
const MIN_FLANKING_ROWS = 2;

/** Cuts each printed line where it crosses from one column, or table cell, into the next. */
export function cutAtGutters(printed: Word[][]): Line[] {
  const wordsBetween = indexByBaseline(printed.flat());
  return printed.flatMap((words, source) => {
    const gaps = gapsBetween(words);
    const gutters = gaps.filter(
      (gap) =>
        isWide(gap) &&
        !isBridged(gap, words) &&
        isGutter(gap, isStretched(gap, gaps), wordsBetween),
    );
    return cutAt(words, gutters).map((piece) => toLine(piece, source));
  });
}

/** The white before a word. */
export interface Gap extends Span {
  next: Word;
}

export function gapsBetween(words: Word[]): Gap[] {
  const [first, ...others] = words.toSorted((a, b) => a.left - b.left);
  let reach = first.right;
  return others.map((next) => {
    const gap = { left: reach, right: next.left, next };
    reach = Math.max(reach, next.right);
    return gap;
  });
}

export function isWide(gap: Gap): boolean {
  return widthOf(gap) >= MIN_GUTTER * gap.next.size;
}

export function cutAt(words: Word[], gaps: Gap[]): Word[][] {
  if (gaps.length === 0) return [words];
  return groupBy(words, (word) => gaps.findIndex((gap) => word.left < gap.right));
}

/** A marker belongs with the text after it, and a row of dots with its page number. */
function isBridged(gap: Gap, words: Word[]): boolean {
  const before = words
    .filter((word) => word.left < gap.right)
    .map((word) => word.text)
    .join(" ");
  if (/([.·…] ?){5}$/.test(before)) return true;
  return widthOf(gap) <= MAX_LABEL_GAP * gap.next.size && isBareLabel(before);
}

/** Justification widens all the spaces of a line alike. */
function isStretched(gap: Gap, gaps: Gap[]): boolean {
  const spaces = gaps.map(widthOf).filter((width) => width > MIN_SPACE * gap.next.size);
  return (
    widthOf(gap) <
    Math.min(MAX_SPACE_VARIATION * median(spaces), MAX_STRETCHED_SPACE * gap.next.size)
  );
}

/** A gutter runs on through the rows above or below; a wide space is closed off by them. */
function isGutter(gap: Gap, mayBeSpace: boolean, wordsBetween: BaselineIndex<Word>): boolean {
  const { baseline, size } = gap.next;
  const above = follow(
    gap,
    wordsBetween(baseline - ROWS_REACH * size, baseline - size / 2).reverse(),
  );
  const below = follow(gap, wordsBetween(baseline + size / 2, baseline + ROWS_REACH * size));
  // Wide spaces can fall under each other by chance, but the words after them will not line up.
  const flanks = [...above.flanks, ...below.flanks].filter(
    (word) => !mayBeSpace || linesUp(word, gap.next),
  );
  if (flanks.length >= MIN_FLANKING_ROWS) return true;
  if (mayBeSpace && (above.isClosed || below.isClosed)) return false;
  const isEnclosed = above.isClosed && below.isClosed && flanks.length === 0;
  return widthOf(gap) > (isEnclosed ? MAX_STRETCHED_SPACE : MAX_LONE_SPACE) * size;
}

/**
 * Follows a gap through nearby rows, nearest first, until text runs across it. Its flanks are the
 * words that stand right after it in those rows.
 */
function follow(gap: Gap, words: Word[]): { flanks: Word[]; isClosed: boolean } {
  const { size } = gap.next;
  const flanks: Word[] = [];
  let channel: Span = gap;
  for (const row of splitWhere(words, (a, b) => Math.abs(a.baseline - b.baseline) > size / 2)) {
    channel = row.reduce(narrow, channel);
    if (widthOf(channel) < MIN_GUTTER * size) return { flanks, isClosed: true };
    const { left, right } = channel;
    const flank = row.find(
      (word) => word.left >= right && word.left < right + MAX_FLANK_INDENT * size,
    );
    const isTwoSided =
      row.some((word) => word.right <= left) || widthOf(gap) > MAX_LONE_SPACE * size;
    if (flank && isTwoSided) flanks.push(flank);
  }
  return { flanks, isClosed: false };
}

function linesUp(a: Word, b: Word): boolean {
  const offsets = [a.left - b.left, centreOf(a) - centreOf(b)];
  if (isNumeric(a.text)) offsets.push(a.right - b.right);
  return offsets.some((offset) => Math.abs(offset) < MAX_MISALIGNMENT * b.size);
}

/** The wider part of the channel that a word leaves open. */
function narrow(channel: Span, word: Span): Span {
  if (overlapAcross(channel, word) <= 0) return channel;
  return word.left - channel.left > channel.right - word.right
    ? { left: channel.left, right: word.left }
    : { left: word.right, right: channel.right };
}
