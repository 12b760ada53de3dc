import { last, shareOf, splitWhere } from "./collections";
import type { BodyType } from "./houseStyle";
import { readBullet, readListMarker, sectionDepth } from "./labels";
import { hasLeader, isLarger, isSmaller, type Line } from "./line";
import { isInset, isPlain, type Passage } from "./passage";
import type { Font } from "./printedPage";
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
const DISPLAY_SIZE_RATIO = 1.2;
const DEEPEST_LEVEL = 6;

/** A heading is a short paragraph that stands out from the body by size, weight or lettering. */
export function markHeadings(
  passages: Passage[],
  body: BodyType,
  headingSizes: number[],
): Passage[] {
  const marked = passages.map((passage, index): Passage =>
    isPlain(passage) && isHeading(passage, passages[index + 1], body) && !isEntry(passages, index)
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

/** A line within a table of contents, or one of several in a row, stands out and heads nothing. */
function isEntry(passages: Passage[], index: number): boolean {
  const neighbours = [passages[index - 1], passages[index + 1]];
  const [{ source }] = passages[index].lines;
  return (
    neighbours.every((other) => other && isContents(other)) ||
    neighbours.some(
      (other) =>
        other?.lines[0]?.source === source && other.lines.length === 1 && hasWords(other.text),
    )
  );
}

function isContents({ text, cells }: Passage): boolean {
  return (
    cells?.every((cell) => cell.column === 0 || /^[\divx]+$/.test(cell.text)) ?? hasLeader(text)
  );
}

function isHeading({ text, lines }: Passage, next: Passage | undefined, body: BodyType): boolean {
  if (lines.length > MAX_LINES || text.length > MAX_LENGTH) return false;
  if (!hasWords(text) || hasLeader(text) || readBullet(text) || /@|:\/\//.test(text)) return false;
  const [first] = lines;
  if (isLarger(first, DISPLAY_SIZE_RATIO * body.size)) return true;

  const isSentence = /[.,;。]$/.test(text) && sectionDepth(text) === 0 && !isInCapitals(text);
  const isListOfNames = text.split(",").length > MAX_COMMAS + 1;
  if (isSentence || isListOfNames || isSmaller(first, 0.9 * body.size)) return false;
  const isBold = lines.every(isSetBold) && !body.font?.isBold;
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
  const isSetOff = line.words.every(
    ({ font, text }) =>
      !hasWords(text) ||
      (font && !font.isMonospaced && (font.isItalic || familyOf(font) !== familyOf(body.font))),
  );
  const isUnlikeNext = line.font?.name !== next.lines[0].font?.name;
  return (
    isSetOff &&
    isUnlikeNext &&
    !isSmaller(line, body.size) &&
    (sectionDepth(text) > 0 || !(readListMarker(text) || /:\s/.test(text)))
  );
}

function familyOf(font: Font | undefined): string | undefined {
  return font?.name.split(/[-,\d]/)[0];
}

function levelOf({ text, lines: [first] }: Passage, headingSizes: number[]): number {
  const rank = 1 + headingSizes.filter((size) => isSmaller(first, size)).length;
  return Math.min(DEEPEST_LEVEL, Math.max(rank, sectionDepth(text)));
}
