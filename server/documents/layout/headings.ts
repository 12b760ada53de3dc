import { last, shareOf, splitWhere } from "../../collections";
import type { BodyType } from "./houseStyle";
import { readBullet, readListMarker, sectionDepth } from "./labels";
import { hasLeader, isLarger, isSameSize, isSmaller, type Line } from "./line";
import { isInset, isPlain, type Passage } from "./passage";
import {
  endsClause,
  hasWords,
  isInCapitals,
  isWrittenWithoutSpaces,
  startsInLowerCase,
} from "./writing";

const MAX_LINES = 4;
const MAX_LENGTH = 200;
const MAX_QUIET_LENGTH = 90;
const MAX_COMMAS = 3;
const MIN_SIZE_RATIO = 0.9;
const DISPLAY_SIZE_RATIO = 1.2;
const DEEPEST_LEVEL = 6;

const CHAPTER_LABEL =
  /^((chapter|part|appendix|kapitel|chapitre|capítulo|глава|bab) (\d+|[IVX]+|[A-Z])\.?|第\S{1,4}章)$/iu;

/** A heading is a short paragraph that stands out from the body by size, weight or lettering. */
export function markHeadings(
  passages: Passage[],
  body: BodyType,
  headingSizes: number[],
): Passage[] {
  const marked = passages.map((passage, index): Passage =>
    isPlain(passage) &&
    standsOut(passage, passages[index + 1], body) &&
    headsSomething(passages, index) &&
    !isEntry(passages, index)
      ? { ...passage, kind: "heading", level: levelOf(passage, headingSizes) }
      : passage,
  );
  return splitWhere(marked, (above, below) => !isNumberOf(above, below)).map((parts) => ({
    ...last(parts),
    text: parts.map((part) => part.text).join(" "),
  }));
}

/** The distinct sizes of the headings, largest first. */
export function findHeadingSizes(passages: Passage[]): number[] {
  const lines = passages.filter(({ kind }) => kind === "heading").map(({ lines }) => lines[0]);
  return splitWhere(
    lines.sort((a, b) => b.size - a.size),
    (_, line, [largest]) => isSmaller(line, largest.size),
  ).map(([largest]) => largest.size);
}

/** A chapter's number, on a line of its own over the title. */
function isNumberOf(above: Passage, heading: Passage): boolean {
  if (heading.kind !== "heading" || isInset(above)) return false;
  return (
    /^(\d{1,2}|[IVX]+)\.?$/.test(above.text) && !isSmaller(above.lines[0], heading.lines[0].size)
  );
}

/** An entry of a table of contents, a list or a row may stand out, and still heads nothing. */
function isEntry(passages: Passage[], index: number): boolean {
  const neighbours = [passages[index - 1], passages[index + 1]];
  if (neighbours.every((other) => other && isContents(other))) return true;
  return neighbours.some((other) => other && isPlain(other) && areSiblings(passages[index], other));
}

function areSiblings(a: Passage, b: Passage): boolean {
  const [first, second] = [a.lines[0], b.lines[0]];
  if (!isSameSize(first, second) || first.isBold !== second.isBold) return false;
  const [form, otherForm] = [a, b].map(({ text }) =>
    readListMarker(text)?.marker.replace(/\d+/, "1"),
  );
  return (
    (first.source === second.source && hasWords(b.text)) ||
    (form !== undefined && form === otherForm)
  );
}

function isContents({ text, cells }: Passage): boolean {
  return (
    cells?.every((cell) => cell.column === 0 || /^[\divx]+$/.test(cell.text)) ?? hasLeader(text)
  );
}

/** Authors and their addresses are set large too, but no text follows them. */
function headsSomething(passages: Passage[], index: number): boolean {
  const { text, lines } = passages[index];
  if (lines[0].isBold || sectionDepth(text) > 0 || CHAPTER_LABEL.test(text)) return true;
  const isLargest = passages.every(
    (other) => isInset(other) || !isLarger(other.lines[0], lines[0].size),
  );
  return isLargest || passages.slice(index + 1, index + 3).some(isSubstantial);
}

function isSubstantial(passage: Passage): boolean {
  const { text } = passage;
  return (
    !isPlain(passage) ||
    endsClause(text) ||
    text.length > MAX_QUIET_LENGTH ||
    !!readListMarker(text)
  );
}

function standsOut({ text, lines }: Passage, next: Passage | undefined, body: BodyType): boolean {
  if (lines.length > MAX_LINES || text.length > MAX_LENGTH) return false;
  if (!hasWords(text) || hasLeader(text) || readBullet(text) || /@|:\/\//.test(text)) return false;
  const [first] = lines;
  if (isLarger(first, DISPLAY_SIZE_RATIO * body.size) || CHAPTER_LABEL.test(text)) return true;

  const isSentence = /[.,;。]$/.test(text) && sectionDepth(text) === 0 && !isInCapitals(text);
  const isListOfNames = text.split(",").length > MAX_COMMAS + 1;
  if (isSentence || isListOfNames || isSmaller(first, MIN_SIZE_RATIO * body.size)) return false;
  const isBold = lines.every(isSetBold) && !(body.font?.isBold && next && !isContents(next));
  if (isLarger(first, body.size)) return isBold || !startsInLowerCase(text);
  if (startsInLowerCase(text)) return false;
  // The bold line over a chart or a table is its title, and no section's.
  if (isBold) return !(next && isInset(next) && isSmaller(first, body.size));
  return next !== undefined && !isInset(next) && isQuietHeading(text, first, next, body);
}

/** Many Thai and CJK fonts have no bold, so there the rest of the line speaks for it. */
function isSetBold({ isBold, words }: Line): boolean {
  const others = words.filter((word) => !isWrittenWithoutSpaces(word.text));
  return isBold || shareOf(others, (word) => word.font?.isBold === true) === 1;
}

/** In the body's size and weight, it takes capitals, another typeface, or a number and italics. */
function isQuietHeading(text: string, line: Line, next: Passage, body: BodyType): boolean {
  if (text.length > MAX_QUIET_LENGTH) return false;
  const leadsIntoText = next.text.length > MAX_QUIET_LENGTH && !startsInLowerCase(next.text);
  if (isInCapitals(text)) return leadsIntoText || sectionDepth(text) > 0;
  if (!leadsIntoText || endsClause(text)) return false;
  if (sectionDepth(text) > 1) return true;
  // A name such as "AdvOT863180fb" or "CIDFont+F2" shows no weight, only that the face is another.
  const isSetOff = line.words.every(
    ({ font, text }) =>
      !hasWords(text) || (font && !font.isMonospaced && font.name !== body.font?.name),
  );
  const isAside = isSmaller(line, body.size) || !!readListMarker(text) || text.includes(": ");
  const isUnlikeNext = line.font?.name !== next.lines[0].font?.name;
  return isSetOff && isUnlikeNext && (sectionDepth(text) > 0 || !isAside);
}

function levelOf({ text, lines: [first] }: Passage, headingSizes: number[]): number {
  const rank = 1 + headingSizes.filter((size) => isSmaller(first, size)).length;
  return Math.min(DEEPEST_LEVEL, Math.max(rank, sectionDepth(text)));
}
