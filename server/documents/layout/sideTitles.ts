// Running titles and page numbers that stand beside the text, and not over or under it.
import { groupBy } from "../../collections";
import { type LinedPage, REACH } from "./edgeStrips";
import { overlapAcross, overlapDown, union } from "./geometry";
import { isProse, type Line } from "./line";
import { isPageNumber, wordingOf } from "./pageNumbers";

const MAX_LINES = 4;
const MIN_PAGES = 4;
const MAX_THUMB_TABS = 2;

/** The places where page after page has its number beside the text, with the same few words. */
export function findSideTitlePlaces(sample: LinedPage[]): string[] {
  const margins = sample
    .map(linesBesideText)
    .filter((lines) => lines.length <= MAX_LINES && lines.some((line) => isPageNumber(line.text)))
    .map((lines) => lines.map(placeOf));
  return groupBy(margins, (places) => places.join("\n"))
    .filter((repeats) => repeats.length >= MIN_PAGES)
    .flatMap(([places]) => places);
}

export function findSideTitles(page: LinedPage, places: string[]): Line[] {
  const titles = linesBesideText(page).filter((line) => places.includes(placeOf(line)));
  return [...titles, ...findThumbTabs(page)];
}

function linesBesideText({ lines }: LinedPage): Line[] {
  const prose = lines.filter(isProse);
  if (prose.length === 0) return [];
  const text = union(prose);
  return lines.filter((line) => overlapAcross(line, text) < 0 && overlapDown(line, text) > 0);
}

function placeOf(line: Line): string {
  return `${Math.round(line.baseline)} ${line.size} ${wordingOf(line)}`;
}

/** A chapter's number, printed at the page's side so that the thumb can find it. */
function findThumbTabs({ lines, width }: LinedPage): Line[] {
  const atSide = lines.filter(
    (line) => Math.min(line.right, width - line.left) < REACH.anything * width,
  );
  return atSide.length <= MAX_THUMB_TABS ? atSide.filter((line) => isPageNumber(line.text)) : [];
}
