// Running headers, running footers and page numbers.
import { groupBy, shareOf, splitWhere, without } from "./collections";
import { overlapDown, union } from "./geometry";
import { opensCaption, readListMarker, readNoteMarker } from "./labels";
import { hasLeader, isLarger, isSameSize, isSmaller, type Line, textOfRows, toRows } from "./line";
import { startsWithSuperscript, toSuperscript } from "./superscripts";
import { endsClause, isInCapitals } from "./writing";

/** How far in from the top or bottom edge each kind is found, as a share of the page's height. */
const REACH = { pageNumber: 0.25, numberedTitle: 0.16, smallTitle: 0.12, anything: 0.05 };
const MAX_SIZE_RATIO = 1.25;
const MAX_ROWS = 2;
const MIN_GAP_IN_EMS = 0.7;
const PLACE_TOLERANCE = 2;

const NUMBER = String.raw`(\p{Nd}{1,4}|(?=[ivxl])l?x{0,3}(ix|iv|v?i{0,3}))`;
const PAGE_NUMBER = new RegExp(
  String.raw`^[-–—[(|\s]*((page|seite|página|стр\.?|halaman|หน้า|صفحة|第)\s*)?${NUMBER}(\s*(/|of|von|de|sur|из)\s*\d+)?[-–—\])|\s页頁]*$`,
  "iu",
);
const NUMBER_AT_AN_END = new RegExp(String.raw`^${NUMBER}\s|\s${NUMBER}(/\d+)?$`, "iu");

export interface LinedPage {
  height: number;
  lines: Line[];
}

/** A row or two at the head or foot of a page, set apart from the rest. */
interface Strip {
  lines: Line[];
  text: string;
  baseline: number;
  isAtFoot: boolean;
  /** Its distance from the page's edge, as a share of the page's height. */
  depth: number;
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
      baselines.some((baseline) => isAt(strip, baseline)) || looksLikeFurniture(strip, bodySize),
  );
  return without(
    page.lines,
    furniture.flatMap((strip) => strip.lines),
  );
}

function candidatesOf(page: LinedPage, bodySize: number): Strip[] {
  const bands = splitWhere(toRows(page.lines), isSetApart);
  if (bands.length < 2) return [];
  return bands
    .filter((rows, index) => rows.length <= MAX_ROWS && (index < 2 || index >= bands.length - 2))
    .map((rows) => toStrip(rows.flat(), page))
    .filter(
      (strip) =>
        strip.depth < (isOutermost(strip, bands) ? REACH.pageNumber : 1.5 * REACH.anything),
    )
    .filter((strip) => PAGE_NUMBER.test(strip.text) || !isContent(strip, page, bodySize));
}

function isOutermost(strip: Strip, bands: Line[][][]): boolean {
  return bands.at(strip.isAtFoot ? -1 : 0)?.[0][0] === strip.lines[0];
}

function isSetApart(above: Line[], below: Line[]): boolean {
  const gap = -overlapDown(union(above), union(below));
  const size = Math.min(above[0].size, below[0].size);
  return gap > (isSameSize(above[0], below[0]) ? MIN_GAP_IN_EMS : MIN_GAP_IN_EMS / 2) * size;
}

function toStrip(lines: Line[], { height }: LinedPage): Strip {
  const { top, bottom } = union(lines);
  return {
    lines,
    text: textOfRows(lines),
    baseline: lines[0].baseline,
    isAtFoot: top > height / 2,
    depth: Math.min(top, height - bottom) / height,
  };
}

/** A title, a caption, a footnote or a sentence may stand alone at the page's edge too. */
function isContent(strip: Strip, page: LinedPage, bodySize: number): boolean {
  const { lines, text } = strip;
  if (lines.every((line) => line.size > MAX_SIZE_RATIO * bodySize)) return true;
  if (opensCaption(text) || hasLeader(text)) return true;
  if (strip.isAtFoot && isFootnote(text, page)) return true;
  return (
    toRows(lines).length === lines.length &&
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
function looksLikeFurniture({ lines, text, depth, isAtFoot }: Strip, bodySize: number): boolean {
  if (PAGE_NUMBER.test(text)) return true;
  const isSmall = lines.every((line) => isSmaller(line, bodySize));
  const isSpread = lines.length > toRows(lines).length;
  const isHeadingLike =
    !isAtFoot &&
    !isSpread &&
    !isSmall &&
    (lines[0].isBold || isLarger(lines[0], bodySize) || isInCapitals(text));
  if (isHeadingLike || lines.length > 4 || (readListMarker(text) && !isSmall)) return false;
  const hasPageNumber = lines.some(
    (line) => PAGE_NUMBER.test(line.text) || NUMBER_AT_AN_END.test(line.text),
  );
  if (hasPageNumber && (isSmall || isSpread)) return depth < REACH.numberedTitle;
  if (endsClause(text)) return isSmall && depth < REACH.anything;
  if (hasPageNumber || isSmall) return depth < REACH.smallTitle;
  return isSpread && depth < 1.5 * REACH.anything;
}

function isAt(item: { baseline: number }, baseline: number): boolean {
  return Math.abs(item.baseline - baseline) < PLACE_TOLERANCE;
}
