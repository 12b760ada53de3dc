import { groupBy, last, median, splitWhere } from "./collections";
import { centreOf, overlapAcross, spanOf, widthOf } from "./geometry";
import { isBareLabel, opensCaption, readBullet, readListMarker, readNoteMarker } from "./labels";
import { hasLeader, isCode, isProse, type Line } from "./line";
import { startsWithSuperscript } from "./superscripts";
import {
  endsClause,
  endsSentence,
  isInCapitals,
  isWrittenWithoutSpaces,
  startsInLowerCase,
} from "./writing";

// All in ems.
const USUAL_LEADING = 1.35;
const MIN_EXTRA_LEADING = { exact: 0.2, estimated: 0.45 };
const MAX_PUSH = 0.45;
const FLUSH = 0.25;
const MIN_INDENT = 0.6;
const MIN_LABEL_GAP = 0.6;
const RAGGED_SLACK = 4;

/** The break between two lines of a stack, with what is needed to judge it. */
interface Seam {
  /** The paragraph so far, which ends with `above`. */
  paragraph: Line[];
  above: Line;
  below: Line;
  following?: Line;
  /** How much of `above` was still free after the first word of `below`, in ems. */
  room: number;
  /** How much further apart the two are than the lines of a paragraph, in ems. */
  extraLeading: number;
}

/** Cuts stacks of lines into paragraphs. */
export function toParagraphs(stacks: Line[][]): Line[][] {
  const leadingOfSize = measureLeading(stacks);
  const prose = stacks.flat().filter(isProse);
  return stacks.flatMap((stack) =>
    splitWhere(stack, (above, below, paragraph, index) => {
      const nearby = stack.slice(Math.max(0, index - 3), index + 2);
      const usual = usualLeading(nearby, leadingOfSize.get(Math.round(below.size)));
      return endsParagraph({
        paragraph,
        above,
        below,
        following: stack[index + 1],
        room: roomAfter(above, below, nearby, prose),
        extraLeading: leadingBetween(above, below) - usual,
      });
    }),
  );
}

function endsParagraph(seam: Seam): boolean {
  const { above, below, extraLeading } = seam;
  if (extraLeading > MIN_EXTRA_LEADING[below.font ? "exact" : "estimated"]) {
    // A tall formula within a sentence pushes its lines a little apart.
    const isCutOff =
      seam.room < 0 && isProse(above) && !endsClause(above.text) && above.isBold === below.isBold;
    if (!isCutOff || extraLeading > MAX_PUSH) return true;
  }
  if (isCode(above) && isCode(below) && !seam.paragraph.some((line) => endsSentence(line.text)))
    return false;
  if (hasLeader(above.text) || opensItem(seam)) return true;
  const isDisplayed = seam.paragraph.length > 1 && below.left - above.left > below.size;
  if (isCode(above) !== isCode(below) && (seam.room > RAGGED_SLACK || isDisplayed)) return true;
  if (isMidSentence(seam) && seam.room < 3 * RAGGED_SLACK) return false;
  return changesStyle(seam) || stopsShort(seam) || changesIndent(seam);
}

function isMidSentence({ above, below }: Seam): boolean {
  return !endsClause(above.text) && startsInLowerCase(below.text) && !readListMarker(below.text);
}

/** A number that a sentence happens to carry to the start of a line opens nothing. */
function opensItem({ paragraph, above, below, room }: Seam): boolean {
  const isAfterStop = endsClause(above.text) || room > 0;
  if (readBullet(below.text))
    return isAfterStop || !/^[-–]/.test(below.text) || !!readBullet(paragraph[0].text);
  if (opensCaption(below.text)) return endsSentence(above.text) && room > 0;
  const isMarked =
    readListMarker(below.text) ||
    startsWithSuperscript(below.text) ||
    /^[*∗＊†‡]/.test(below.text) ||
    hasSpacedLabel(below);
  if (!isMarked) return false;
  const [opening] = paragraph;
  const followsItem = !!(readListMarker(opening.text) ?? readNoteMarker(opening.text));
  const isOutdented = above.left - below.left > MIN_INDENT * below.size;
  return (
    isAfterStop ||
    (followsItem && (paragraph.length === 1 || isOutdented || startsWithSuperscript(below.text)))
  );
}

function hasSpacedLabel({ words: [first, second, third], size }: Line): boolean {
  if (!second || second.left - first.right < MIN_LABEL_GAP * size) return false;
  const isStretched = third && third.left - second.right > 0.8 * (second.left - first.right);
  return !isStretched && isBareLabel(first.text);
}

/** A heading can sit right on its text. A bold phrase that fills a line runs on into the next. */
function changesStyle({ paragraph, above, below, room }: Seam): boolean {
  if (paragraph.every((line) => line.isBold) && !below.isBold)
    return room > 0 || !below.words[0].font?.isBold;
  if (below.isBold && !above.isBold) return room > 0 || endsSentence(above.text);
  return room > 0 && isInCapitals(above.text) !== isInCapitals(below.text);
}

/** A typesetter ends a line early only at the end of a paragraph. */
function stopsShort({ above, below, room }: Seam): boolean {
  if (endsClause(above.text)) return room > 0.5;
  const isDisplayType = above.isBold && below.isBold;
  return room > (isDisplayType ? 3 * RAGGED_SLACK : RAGGED_SLACK) && !/[,-]$/.test(above.text);
}

function changesIndent(seam: Seam): boolean {
  const { paragraph, above, below, following } = seam;
  const indent = (below.left - above.left) / below.size;
  if (Math.abs(indent) < MIN_INDENT) return false;
  const isLoneIndent =
    indent > 0 &&
    following !== undefined &&
    Math.abs(following.left - above.left) < FLUSH * below.size;
  if (!isLoneIndent && areCentred([above, below])) return false;
  if (indent < 0 && readListMarker(above.text)) return endsSentence(above.text);
  if (paragraph.length > 1) {
    // Text also shifts, in the middle of a sentence, to flow round a picture.
    const leavesHangingIndent =
      indent < 0 && Math.abs(below.left - paragraph[0].left) < MIN_INDENT * below.size;
    return (
      isLoneIndent ||
      endsClause(above.text) ||
      seam.room > 0 ||
      (leavesHangingIndent && indent > -4)
    );
  }
  // After a first line, a step in is a hanging indent, unless the next line carries on further out.
  return (
    isLoneIndent &&
    endsSentence(above.text) &&
    !endsSentence(below.text) &&
    below.right > above.right - below.size &&
    !readListMarker(above.text)
  );
}

function roomAfter(above: Line, below: Line, nearby: Line[], prose: Line[]): number {
  const [first] = splitWhere(below.words, (_, word) => word.hasSpaceBefore);
  const firstWord = isWrittenWithoutSpaces(below.text[0]) ? 2 * below.size : widthOf(spanOf(first));
  if (areCentred([above, below]) && Math.abs(above.left - below.left) > below.size) {
    return endsSentence(above.text)
      ? (widthOf(below) - widthOf(above) - firstWord) / above.size
      : 0;
  }
  // Short lines alone do not show how wide their column is; the prose above or below them does.
  const column = nearby.some(isProse) ? [] : prose.filter((line) => sharesMargin(line, above));
  const right = Math.max(spanOf(nearby).right, median(column.map((line) => line.right)) ?? 0);
  return (right - above.right - firstWord) / above.size - 0.3;
}

function sharesMargin(line: Line, other: Line): boolean {
  return (
    line.size === other.size &&
    overlapAcross(line, other) > 0 &&
    Math.abs(line.left - other.left) < 4 * line.size
  );
}

function areCentred([a, b]: Line[]): boolean {
  return Math.abs(centreOf(a) - centreOf(b)) < FLUSH * a.size;
}

function leadingBetween(above: Line, below: Line): number {
  return (below.baseline - above.baseline) / Math.max(above.size, below.size);
}

/** The leading of each type size, from pairs of lines that plainly run on. */
function measureLeading(stacks: Line[][]): Map<number, number> {
  const pairs = stacks
    .flatMap((stack) => stack.slice(1).map((below, index) => ({ above: stack[index], below })))
    .filter(({ above, below }) => runsOn(above, below));
  return new Map(
    groupBy(pairs, ({ below }) => Math.round(below.size)).map((group) => [
      Math.round(last(group).below.size),
      median(group.map(({ above, below }) => leadingBetween(above, below))),
    ]),
  );
}

function runsOn(above: Line, below: Line): boolean {
  if (endsClause(above.text) || readListMarker(below.text)) return false;
  const isFull = above.right > below.right - RAGGED_SLACK * above.size;
  return (
    isFull && (startsInLowerCase(below.text) || (isProse(above) && /^\p{Lo}/u.test(below.text)))
  );
}

/** The lines close by know best, since one page can set the same size at several leadings. */
function usualLeading(nearby: Line[], leadingOfPage = USUAL_LEADING): number {
  const leadings = nearby
    .slice(1)
    .flatMap((below, index) =>
      runsOn(nearby[index], below) ? leadingBetween(nearby[index], below) : [],
    );
  return leadings.length > 1 ? median(leadings) : leadingOfPage;
}
