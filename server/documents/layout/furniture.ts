// Running headers, running footers and page numbers.
import { groupBy, shareOf, splitWhere, without } from "./collections";
import { overlapDown, union } from "./geometry";
import { opensCaption, readListMarker, readNoteMarker } from "./labels";
import { hasLeader, isLarger, isProse, isSameSize, isSmaller, type Line, toRows } from "./line";
import { startsWithSuperscript, toSuperscript } from "./superscripts";
import { endsClause, isInCapitals, startsInLowerCase } from "./writing";

/** How far in from the top or bottom edge each kind is found, as a share of the page's height. */
const REACH = { pageNumber: 0.25, numberedTitle: 0.16, smallTitle: 0.12, anything: 0.075 };
const MAX_SIZE_RATIO = 1.25;
const MAX_ROWS = 2;
const MAX_PARTS = 4;
const MIN_GAP_IN_EMS = 0.7;
const WIDE_GAP_IN_EMS = 3;
const MAX_THUMB_TABS = 2;
const PLACE_TOLERANCE = 2;

const NUMBER = String.raw`(\p{Nd}{1,4}|(?=[ivxl])l?x{0,3}(ix|iv|v?i{0,3}))`;
const PAGE_NUMBER = new RegExp(
  String.raw`^[-–—[(|\s]*((page|seite|página|стр\.?|halaman|หน้า|صفحة|第)\s*)?${NUMBER}(\s*(/|of|von|de|sur|из)\s*\d+)?[-–—\])|\s页頁]*$`,
  "iu",
);
const NUMBER_AT_AN_END = new RegExp(String.raw`^${NUMBER}\s|\s${NUMBER}(/\d+)?$`, "iu");

export interface LinedPage {
  width: number;
  height: number;
  lines: Line[];
}

/** A row or two at the head or foot of a page, set apart from the rest. */
interface Strip {
  lines: Line[];
  text: string;
  rowCount: number;
  baseline: number;
  isAtFoot: boolean;
  /** Its distance from the page's edge, as a share of the page's height. */
  depth: number;
  /** The white between it and the rest of the page, in ems. */
  clearance: number;
}

/** The baselines at which the sample's pages repeat the same words, whatever their numbers. */
export function findFurnitureBaselines(sample: LinedPage[], bodySize: number): number[] {
  const strips = sample.flatMap((page) => candidatesOf(page, bodySize));
  const repeated = groupBy(
    strips,
    (strip) => `${Math.round(strip.baseline)} ${strip.text.replace(/\d+/g, "")}`,
  ).filter((group) => group.length > 1);
  // Where other pages have their body text, what repeats is a table's head or a heading.
  return repeated
    .map(([strip]) => strip.baseline)
    .filter((baseline) => {
      const lines = sample.flatMap((page) => page.lines.filter((line) => isAt(line, baseline)));
      return shareOf(lines, (line) => strips.some((strip) => strip.lines.includes(line))) > 0.8;
    });
}

export function dropFurniture(page: LinedPage, bodySize: number, baselines: number[]): Line[] {
  const furniture = candidatesOf(page, bodySize).filter(
    (strip) =>
      baselines.some((baseline) => isAt(strip, baseline)) ||
      looksLikeFurniture(strip, page, bodySize),
  );
  return without(page.lines, [
    ...furniture.flatMap((strip) => strip.lines),
    ...findThumbTabs(page),
  ]);
}

/** The outermost strip at each end, and a second one where it too is close to the edge. */
function candidatesOf(page: LinedPage, bodySize: number): Strip[] {
  const rows = toRows(page.lines).filter((row) =>
    row.some((line) => /[\p{L}\p{N}]/u.test(line.text)),
  );
  const bands = splitWhere(rows, isSetApart).map((band) => band.flat());
  return [bands, bands.toReversed()]
    .flatMap(([outer, inner, third]) => [
      ...(inner
        ? [toStrip(outer, inner, page)].filter(({ depth }) => depth < REACH.pageNumber)
        : []),
      ...(third ? [toStrip(inner, third, page)].filter(({ depth }) => depth < REACH.anything) : []),
    ])
    .filter((strip) => strip.rowCount <= MAX_ROWS)
    .filter((strip) => !isContent(strip, page, bodySize));
}

function isSetApart(above: Line[], below: Line[]): boolean {
  const gap = -overlapDown(union(above), union(below));
  const size = Math.min(above[0].size, below[0].size);
  return gap > (isSameSize(above[0], below[0]) ? MIN_GAP_IN_EMS : MIN_GAP_IN_EMS / 2) * size;
}

function toStrip(lines: Line[], inward: Line[], { height }: LinedPage): Strip {
  const box = union(lines);
  const isAtFoot = box.top > inward[0].top;
  return {
    lines,
    text: lines.map((line) => line.text).join(" "),
    rowCount: toRows(lines).length,
    baseline: lines[0].baseline,
    isAtFoot,
    depth: (isAtFoot ? height - box.bottom : box.top) / height,
    clearance: -overlapDown(box, union(inward)) / lines[0].size,
  };
}

/** A title, a caption, a footnote or a sentence may stand alone at the page's edge too. */
function isContent(strip: Strip, page: LinedPage, bodySize: number): boolean {
  const { lines, text } = strip;
  const isLarge = lines.every((line) => line.size > MAX_SIZE_RATIO * bodySize);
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
  if (PAGE_NUMBER.test(text)) return true;
  const isSmall = lines.every((line) => isSmaller(line, bodySize));
  const isSpread = lines.length > strip.rowCount;
  if (lines.length > MAX_PARTS || (readListMarker(text) && !isSmall)) return false;

  const hasPageNumber = lines.some(
    (line) => PAGE_NUMBER.test(line.text) || NUMBER_AT_AN_END.test(line.text),
  );
  if (hasPageNumber && (isSmall || isSpread)) return depth < REACH.numberedTitle;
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

function isAt(item: { baseline: number }, baseline: number): boolean {
  return Math.abs(item.baseline - baseline) < PLACE_TOLERANCE;
}
