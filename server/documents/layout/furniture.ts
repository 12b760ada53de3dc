// Running headers, running footers and page numbers.
import { last, median, shareOf, without } from "../../collections";
import { findEdgeStrips, type LinedPage, REACH, type Strip } from "./edgeStrips";
import { opensCaption, readBullet, readListMarker, readNoteMarker } from "./labels";
import { hasLeader, isCode, isLarger, isProse, isSmaller, type Line } from "./line";
import { hasPageNumber, isPageNumber, wordingOf } from "./pageNumbers";
import { startsWithSuperscript, toSuperscript } from "./superscripts";
import { endsClause, hasWords, isInCapitals, startsInLowerCase } from "./writing";

const MIN_SHARE_SET_APART = 0.8;
const MAX_SIZE_RATIO = 1.25;
const MAX_PARTS = 4;
const WIDE_GAP_IN_EMS = 3;
const PLACE_TOLERANCE = 2;
/** A first page without a header, and the left and the right header twice. */
const MIN_PAGES_TO_RECUR = 5;

/** A header or footer that is found on several pages. */
interface Recurring extends Pick<Strip, "baseline" | "rowCount"> {
  wording: string;
}

/** Where a document keeps its body text, and where its headers and footers, as baselines. */
export interface Margins {
  firstBodyLine: number;
  lastBodyLine: number;
  furniture: Recurring[];
  /** Whether there were pages enough for every header and footer to recur. */
  isWellSampled: boolean;
}

export function findMargins(sample: LinedPage[], bodySize: number): Margins {
  const strips = sample.flatMap((page) => candidatesOf(page, bodySize));
  const setApart = strips.flatMap((strip) => strip.lines);
  const lines = sample.flatMap((page) => page.lines);
  const furniture = strips
    .filter((strip) => strips.some((other) => other !== strip && repeats(strip, other)))
    // Where other pages have their body text, what repeats is a table's head or a heading.
    .filter((strip) => {
      const level = lines.filter((line) => isAt(line, strip) && !isTitleSized(line, bodySize));
      return shareOf(level, (line) => setApart.includes(line)) > MIN_SHARE_SET_APART;
    })
    .map((strip) => ({
      baseline: strip.baseline,
      rowCount: strip.rowCount,
      wording: wordingOf(strip),
    }));
  const bodies = sample
    .map((page) => without(page.lines, setApart).filter((line) => hasWords(line.text)))
    .filter((body) => body.length > 0);
  return {
    firstBodyLine: median(bodies.map((body) => body[0].baseline)),
    lastBodyLine: median(bodies.map((body) => last(body).baseline)),
    furniture,
    isWellSampled: bodies.length >= MIN_PAGES_TO_RECUR,
  };
}

export function dropFurniture(page: LinedPage, bodySize: number, margins: Margins): Line[] {
  const strips = candidatesOf(page, bodySize).filter(
    (strip) =>
      isPageNumber(strip.text) ||
      margins.furniture.some((known) => isAt(strip, known) && resembles(strip, known)) ||
      (!isOneOff(strip, margins) &&
        isOutsideBody(strip, margins, bodySize) &&
        looksLikeFurniture(strip, page, bodySize)),
  );
  return without(
    page.lines,
    strips.flatMap((strip) => strip.lines),
  );
}

/** Such as a title page's date. On scans, places and wording vary too much to tell. */
function isOneOff(strip: Strip, { furniture, isWellSampled }: Margins): boolean {
  const [{ font, size }] = strip.lines;
  if (!isWellSampled || !font) return false;
  return !furniture.some(
    (known) =>
      (isAt(strip, known, size) && resembles(strip, known)) || known.wording === wordingOf(strip),
  );
}

function resembles({ rowCount, text }: Strip, known: Recurring): boolean {
  return rowCount <= known.rowCount && (hasWords(known.wording) || hasPageNumber(text));
}

function candidatesOf(page: LinedPage, bodySize: number): Strip[] {
  return findEdgeStrips(page).filter((strip) => !isContent(strip, page, bodySize));
}

/** A header can drift a little, as on scans, and the title beside a page number can change. */
function repeats(a: Strip, b: Strip): boolean {
  if (!isAt(a, b, a.lines[0].size)) return false;
  const areNumbered = [a, b].every(({ lines }) => lines.some((line) => isPageNumber(line.text)));
  return wordingOf(a) === wordingOf(b) || (areNumbered && a.depth < REACH.numberedTitle);
}

function isOutsideBody({ lines }: Strip, margins: Margins, bodySize: number): boolean {
  return lines.every(
    ({ baseline }) =>
      baseline < margins.firstBodyLine - bodySize / 2 ||
      baseline > margins.lastBodyLine + bodySize / 2,
  );
}

/** A title, list item, caption, footnote or sentence may stand alone at the page's edge too. */
function isContent(strip: Strip, page: LinedPage, bodySize: number): boolean {
  const { lines, text } = strip;
  const isLarge = lines.every((line) => isTitleSized(line, bodySize));
  if (isPageNumber(text)) return isLarge && !strip.isAtFoot && strip.depth > REACH.anything;
  if (isLarge || lines.some((line) => isTitleSized(line, bodySize) && isProse(line))) return true;
  if (/^\p{L}/u.test(readBullet(text)?.rest ?? "")) return true;
  if (lines.some((line) => opensCaption(line.text) || hasLeader(line.text))) return true;
  if (strip.isAtFoot && isFootnote(text, page)) return true;
  return (
    strip.rowCount === lines.length &&
    endsClause(text) &&
    !isSmaller(lines[0], bodySize) &&
    !isInCapitals(text)
  );
}

function isFootnote(text: string, page: LinedPage): boolean {
  const marker = readNoteMarker(text)?.marker;
  if (!marker) return false;
  const isAnchored = page.lines.some((line) => line.text.includes(toSuperscript(marker), 1));
  const isTaken = page.lines.some(
    (line) => !text.startsWith(line.text) && line.text.startsWith(toSuperscript(marker)),
  );
  return startsWithSuperscript(text) || endsClause(text) || (isAnchored && !isTaken);
}

/** What one page alone can show. */
function looksLikeFurniture(strip: Strip, page: LinedPage, bodySize: number): boolean {
  const { lines, text, depth } = strip;
  const isSmall = lines.every((line) => isSmaller(line, bodySize));
  const isSpread = lines.length > strip.rowCount;
  if (lines.length > MAX_PARTS || lines.every(isCode) || (readListMarker(text) && !isSmall))
    return false;

  const isNumbered = lines.some((line) => hasPageNumber(line.text));
  const isTitleLine = strip.rowCount === 1 && (isSmall || /^\d{3} /.test(text));
  if (isNumbered && (isSpread || isTitleLine)) {
    // A photo shows some of the desk around its page.
    return depth < (lines[0].font ? REACH.numberedTitle : REACH.pageNumber);
  }
  const isRemote = depth < REACH.anything && (isSpread || strip.clearance > WIDE_GAP_IN_EMS);
  if (endsClause(text)) return isSmall && isRemote;
  if (isRemote || interruptsSentence(strip, page, bodySize)) return true;

  const standsOut = lines[0].isBold || isLarger(lines[0], bodySize) || isInCapitals(text);
  return depth < REACH.smallTitle && (isSmall || (isNumbered && (strip.isAtFoot || !standsOut)));
}

/** No heading stands over text that starts in the middle of a sentence. */
function interruptsSentence(strip: Strip, page: LinedPage, bodySize: number): boolean {
  if (strip.isAtFoot || strip.rowCount > 1 || strip.depth > REACH.numberedTitle) return false;
  const opening = without(page.lines, strip.lines).find(
    (line) => !isSmaller(line, bodySize) && !opensCaption(line.text),
  );
  return (
    opening !== undefined &&
    isProse(opening) &&
    !opening.font?.isMonospaced &&
    /^\p{Ll}{2}/u.test(opening.text) &&
    !startsInLowerCase(strip.text)
  );
}

function isTitleSized(line: Line, bodySize: number): boolean {
  return line.size > MAX_SIZE_RATIO * bodySize;
}

function isAt(
  a: { baseline: number },
  b: { baseline: number },
  tolerance = PLACE_TOLERANCE,
): boolean {
  return Math.abs(a.baseline - b.baseline) < tolerance;
}
