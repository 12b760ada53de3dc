// Running headers, running footers and page numbers.
import { last, median, shareOf, without } from "../../collections";
import { findEdgeStrips, type LinedPage, REACH, type Strip } from "./edgeStrips";
import { opensCaption, readListMarker, readNoteMarker } from "./labels";
import { hasLeader, isCode, isLarger, isProse, isSmaller, type Line } from "./line";
import { startsWithSuperscript, toSuperscript } from "./superscripts";
import { endsClause, hasWords, isInCapitals, startsInLowerCase } from "./writing";

const MIN_SHARE_SET_APART = 0.8;
const MAX_SIZE_RATIO = 1.25;
const MAX_PARTS = 4;
const WIDE_GAP_IN_EMS = 3;
const MAX_THUMB_TABS = 2;
const PLACE_TOLERANCE = 2;

const NUMBER = String.raw`(\p{Nd}{1,4}|(?=[ivxl])l?x{0,3}(ix|iv|v?i{0,3}))`;
const PAGE_NUMBER = new RegExp(
  String.raw`^[-–—[(|\s]*((page|seite|página|стр\.?|halaman|หน้า|صفحة|第)\s*)?${NUMBER}(\s*(/|of|von|de|sur|из)\s*\d+)?[-–—\])|\s页頁]*$`,
  "iu",
);
const NOT_A_YEAR = String.raw`(?!(19|20)\d\d)`;
const NUMBER_AT_AN_END = new RegExp(
  String.raw`^${NOT_A_YEAR}${NUMBER}\s|\s${NOT_A_YEAR}${NUMBER}(/\d+)?$`,
  "iu",
);

/** Where a document keeps its body text, and where its headers and footers, as baselines. */
export interface Margins {
  firstBodyLine: number;
  lastBodyLine: number;
  /** Where pages repeat the same words, whatever their numbers. */
  furniture: number[];
}

export function findMargins(sample: LinedPage[], bodySize: number): Margins {
  const strips = sample.flatMap((page) => candidatesOf(page, bodySize));
  const setApart = strips.flatMap((strip) => strip.lines);
  const lines = sample.flatMap((page) => page.lines);
  const furniture = strips
    .filter((strip) => strips.some((other) => other !== strip && repeats(strip, other)))
    .map((strip) => strip.baseline)
    // Where other pages have their body text, what repeats is a table's head or a heading.
    .filter((baseline) => {
      const level = lines.filter((line) => isAt(line, baseline) && !isTitleSized(line, bodySize));
      return shareOf(level, (line) => setApart.includes(line)) > MIN_SHARE_SET_APART;
    });
  const bodies = sample
    .map((page) => without(page.lines, setApart).filter((line) => hasWords(line.text)))
    .filter((body) => body.length > 0);
  return {
    firstBodyLine: median(bodies.map((body) => body[0].baseline)),
    lastBodyLine: median(bodies.map((body) => last(body).baseline)),
    furniture,
  };
}

export function dropFurniture(page: LinedPage, bodySize: number, margins: Margins): Line[] {
  const strips = candidatesOf(page, bodySize).filter(
    (strip) =>
      PAGE_NUMBER.test(strip.text) ||
      margins.furniture.some((baseline) => isAt(strip, baseline)) ||
      (isOutsideBody(strip, margins, bodySize) && looksLikeFurniture(strip, page, bodySize)),
  );
  return without(page.lines, [...strips.flatMap((strip) => strip.lines), ...findThumbTabs(page)]);
}

function candidatesOf(page: LinedPage, bodySize: number): Strip[] {
  return findEdgeStrips(page).filter((strip) => !isContent(strip, page, bodySize));
}

/** A header can drift a little from page to page, as it does on scans. */
function repeats(a: Strip, b: Strip): boolean {
  const isLevel = Math.abs(a.baseline - b.baseline) < a.lines[0].size;
  return isLevel && a.text.replace(/\d+/g, "") === b.text.replace(/\d+/g, "");
}

function isOutsideBody({ lines }: Strip, margins: Margins, bodySize: number): boolean {
  return lines.every(
    ({ baseline }) =>
      baseline < margins.firstBodyLine - bodySize / 2 ||
      baseline > margins.lastBodyLine + bodySize / 2,
  );
}

/** A title, a caption, a footnote or a sentence may stand alone at the page's edge too. */
function isContent(strip: Strip, page: LinedPage, bodySize: number): boolean {
  const { lines, text } = strip;
  const isLarge = lines.every((line) => isTitleSized(line, bodySize));
  if (PAGE_NUMBER.test(text)) return isLarge && !strip.isAtFoot && strip.depth > REACH.anything;
  if (isLarge) return true;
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

  const hasPageNumber = lines.some(
    (line) => PAGE_NUMBER.test(line.text) || NUMBER_AT_AN_END.test(line.text),
  );
  const isTitleLine = strip.rowCount === 1 && (isSmall || /^\d{3} /.test(text));
  if (hasPageNumber && (isSpread || isTitleLine)) {
    // A photo shows some of the desk around its page.
    return depth < (lines[0].font ? REACH.numberedTitle : REACH.pageNumber);
  }
  const isRemote = depth < REACH.anything && (isSpread || strip.clearance > WIDE_GAP_IN_EMS);
  if (endsClause(text)) return isSmall && isRemote;
  if (isRemote || interruptsSentence(strip, page, bodySize)) return true;

  const standsOut = lines[0].isBold || isLarger(lines[0], bodySize) || isInCapitals(text);
  return depth < REACH.smallTitle && (isSmall || (hasPageNumber && (strip.isAtFoot || !standsOut)));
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

/** A chapter's number, printed at the page's side so that the thumb can find it. */
function findThumbTabs({ lines, width }: LinedPage): Line[] {
  const atSide = lines.filter(
    (line) => Math.min(line.right, width - line.left) < REACH.anything * width,
  );
  return atSide.length <= MAX_THUMB_TABS
    ? atSide.filter((line) => PAGE_NUMBER.test(line.text))
    : [];
}

function isTitleSized(line: Line, bodySize: number): boolean {
  return line.size > MAX_SIZE_RATIO * bodySize;
}

function isAt(item: { baseline: number }, baseline: number): boolean {
  return Math.abs(item.baseline - baseline) < PLACE_TOLERANCE;
}
