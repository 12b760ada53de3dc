import { groupBy, shareOf, splitWhere, sumOf, without } from "../../collections";
import { isChart, isPlot } from "./charts";
import {
  areaOf,
  type Cluster,
  gather,
  grow,
  heightOf,
  holds,
  isNear,
  union,
  widthOf,
} from "./geometry";
import type { Vocabulary } from "./hyphens";
import { opensCaption } from "./labels";
import { isNarrowProse, isProse, type Line, toRows } from "./line";
import { type Extraction, type Passage, toInset } from "./passage";
import { type Box, type Graphic, isStraight, type PrintedPage } from "./printedPage";
import { readGrid } from "./tableGrid";
import { endsSentence } from "./writing";

// In points.
const TOUCHING = 2.5;
const MIN_WIDTH = 60;
const MAX_EMPTY_BAND = 20;
const MIN_PICTURE_SIDE = 20;
const SCALE_REACH = 30;

const MAX_CELL_SHARE_OF_PAGE = 0.4;
const MAX_ENTRY_SHARE_OF_WIDTH = 0.85;
const MIN_SHARE_OF_SPLIT_ROWS = 0.4;
const MAX_ROW_HEIGHT_IN_EMS = 3;
const MIN_FILLED_SHARE = 0.3;

/** Finds the tables that are drawn with borders, with shaded rows, or with level rules alone. */
export function extractRuledTables(
  lines: Line[],
  page: PrintedPage,
  vocabulary: Vocabulary,
): Extraction {
  const insets: Passage[] = [];
  let rest = lines;
  for (const outline of findOutlines(lines, page)) {
    const inside = rest.filter((line) => holds(grow(outline, TOUCHING), line));
    const body = toRows(inside)
      .filter(([first]) => !opensCaption(first.text))
      .flat();
    const nearby = rest.filter((line) => isNear(outline, line, SCALE_REACH));
    if (body.length < 3 || isChart(outline.members, nearby) || isPlot(outline, nearby, page))
      continue;
    const table = readTable(outline, body, page, vocabulary);
    if (!table) continue;
    insets.push(table);
    rest = without(rest, body);
  }
  return { insets, rest };
}

function readTable(
  outline: Cluster<Graphic>,
  lines: Line[],
  page: PrintedPage,
  vocabulary: Vocabulary,
): Passage | undefined {
  const { cells, rowCount, columnCount, isClear } = readGrid(lines, bordersOf(outline), vocabulary);
  if (rowCount < 2 || columnCount < 2 || cells.length < MIN_FILLED_SHARE * rowCount * columnCount) {
    return undefined;
  }
  const hasPictures = page.graphics.some(
    (graphic) => isPicture(graphic, lines) && holds(outline, graphic),
  );
  // A crop is not translated, so sentences are better left to be read as paragraphs.
  if (!isClear || hasPictures)
    return isMostlySentences(lines) ? undefined : toInset(outline, "figure", lines);
  return {
    ...toInset({ ...union(lines), left: outline.left, right: outline.right }, "tableCell", []),
    cells,
  };
}

function isMostlySentences(lines: Line[]): boolean {
  const prose = lines.filter((line) => isProse(line) || isNarrowProse(line));
  return (
    sumOf(prose, areaOf) > sumOf(lines, areaOf) / 2 && prose.some((line) => endsSentence(line.text))
  );
}

function isPicture(graphic: Graphic, lines: Line[]): boolean {
  if (graphic.shape === "sidewaysText") return true;
  return (
    !isStraight(graphic) &&
    Math.min(widthOf(graphic), heightOf(graphic)) > MIN_PICTURE_SIDE &&
    !lines.some((line) => holds(graphic, line))
  );
}

function findOutlines(lines: Line[], page: PrintedPage): Cluster<Graphic>[] {
  const parts = page.graphics.filter(
    (graphic) =>
      isStraight(graphic) && areaOf(graphic) < MAX_CELL_SHARE_OF_PAGE * page.width * page.height,
  );
  const pieces = gather(parts, (a, b) => isNear(a, b, TOUCHING))
    .filter((piece) => widthOf(piece) >= MIN_WIDTH)
    .sort((a, b) => a.top - b.top);
  return groupBy(pieces, ({ left, right }) => `${Math.round(left / 4)} ${Math.round(right / 4)}`)
    .flatMap((aligned) => splitWhere(aligned, (above, below) => !enclosesRows(above, below, lines)))
    .map((group) => ({ ...union(group), members: group.flatMap((piece) => piece.members) }))
    .filter(({ members }) => members.length > 1);
}

/** Whether what stands between two rules of one width is part of a table, and not running text. */
function enclosesRows(above: Box, below: Box, lines: Line[]): boolean {
  const band = { ...grow(above, TOUCHING), top: above.bottom, bottom: below.top };
  const inside = lines.filter((line) => holds(band, line));
  if (inside.length === 0) return heightOf(band) < MAX_EMPTY_BAND;
  if (inside.some((line) => opensCaption(line.text))) return false;
  const rows = toRows(inside);
  if (rows.length === 1) return heightOf(band) < MAX_ROW_HEIGHT_IN_EMS * inside[0].size;
  return (
    inside.every((line) => widthOf(line) < MAX_ENTRY_SHARE_OF_WIDTH * widthOf(band)) &&
    shareOf(rows, (row) => row.length > 1 && !row.every(isProse)) >= MIN_SHARE_OF_SPLIT_ROWS
  );
}

/** Shading marks the cells only where nothing is ruled: word processors shade line by line. */
function bordersOf({ members }: Cluster<Graphic>): Box[] {
  const ruled = members.filter(({ shape }) => shape !== "panel");
  return (ruled.length > 2 ? ruled : members)
    .filter((graphic) => Math.max(widthOf(graphic), heightOf(graphic)) > 2 * TOUCHING)
    .flatMap((graphic) => (graphic.shape === "rule" ? [graphic] : edgesOf(graphic)));
}

function edgesOf(box: Box): Box[] {
  return [
    { ...box, bottom: box.top },
    { ...box, top: box.bottom },
    { ...box, right: box.left },
    { ...box, left: box.right },
  ];
}
