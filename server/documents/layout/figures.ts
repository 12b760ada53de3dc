import { shareOf, sumOf, without } from "../../collections";
import { isChart } from "./charts";
import {
  areaOf,
  type Cluster,
  gather,
  heightOf,
  holds,
  isNear,
  overlapAcross,
  overlapDown,
  union,
  widthOf,
} from "./geometry";
import { opensCaption, readListMarker } from "./labels";
import { isLarger, isNarrowProse, isProse, isSmaller, type Line } from "./line";
import { type Extraction, type Passage, toInset } from "./passage";
import { type Box, type Graphic, isStraight, type PrintedPage } from "./printedPage";
import { toStacks } from "./stacks";
import { endsClause, hasWords } from "./writing";

// In points.
const PARTS_REACH = 8;
const LABEL_REACH = 14;
const MIN_SHORTER_SIDE = 10;
const MIN_LONGER_SIDE = 30;

const MAX_BANNER_HEIGHT_IN_EMS = 3.5;
const MARGIN_SHARE = 0.1;
const MIN_BORDER_SHARE = 0.6;
const MIN_BACKGROUND_SHARE = 0.8;
const MAX_TEXT_COVER = 0.25;
const MIN_NARROW_LINES = 5;

/** Such as "Source: " or "Notes: ". */
const SOURCE_NOTE = /^\p{L}{2,}\s?[:：]/u;

/** Finds pictures, charts and diagrams, each with the labels printed in and around it. */
export function extractFigures(lines: Line[], page: PrintedPage, bodySize: number): Extraction {
  const clusters = findClusters(lines, page, bodySize);
  const drawn = clusters.filter((cluster) => isFigure(cluster, lines, bodySize));
  const loose = without(clusters, drawn).flatMap(toSidewaysCaption);
  if (drawn.length === 0) return { insets: loose, rest: lines };

  const stacks = toStacks(lines).filter((stack) => !stack.some((line) => opensCaption(line.text)));
  const labels = stacks.filter((stack) => isLabel(stack, bodySize)).map(union);
  const labelled = drawn.map((cluster) => withLabels(cluster, [...labels, ...loose]));
  const lettering = new Set(stacks.filter((stack) => !isRunningText(stack, bodySize)).flat());
  let rest = lines;
  const figures = gather(labelled, (a, b) => isNear(a, b, 0)).map((outline) => {
    const inside = rest.filter((line) => lettering.has(line) && holds(outline, line));
    rest = without(rest, inside);
    const figure = toInset(union([outline, ...inside]), "figure", inside);
    const sideways = textOfGraphics(page.graphics.filter((part) => holds(outline, part)));
    return { ...figure, text: `${figure.text} ${sideways}`.trim() };
  });
  const apart = loose.filter((text) => !figures.some((figure) => holds(figure, text)));
  return { insets: [...figures, ...apart], rest };
}

function findClusters(lines: Line[], page: PrintedPage, bodySize: number): Cluster<Graphic>[] {
  const parts = page.graphics.filter((graphic) => !isDecoration(graphic, lines, page, bodySize));
  return gatherParts(parts)
    .flatMap((cluster) =>
      // A box drawn round both a picture and its text is not part of the picture.
      isBehindText(cluster, lines, bodySize) || isBoxWithPhotos(cluster)
        ? gatherParts(cluster.members.filter((part) => !isStraight(part)))
        : [cluster],
    )
    .filter(({ members }) => !members.every((part) => isInMargin(part, page)));
}

function gatherParts(parts: Graphic[]): Cluster<Graphic>[] {
  return gather(parts, (a, b) => isNear(a, b, PARTS_REACH));
}

function isBoxWithPhotos({ members }: Cluster<Graphic>): boolean {
  const pictures = members.filter((part) => !isStraight(part));
  return pictures.length > 0 && pictures.every(({ shape }) => shape === "image");
}

/** Logos, thumb tabs, crop marks and stamps. */
function isInMargin(box: Box, { width, height }: PrintedPage): boolean {
  return (
    Math.min(box.right, width - box.left) < MARGIN_SHARE * width ||
    Math.min(box.bottom, height - box.top) < MARGIN_SHARE * height
  );
}

/** A page's background or border, the shading behind a paragraph, or an underline. */
function isDecoration(
  graphic: Graphic,
  lines: Line[],
  page: PrintedPage,
  bodySize: number,
): boolean {
  if (graphic.shape === "rule") return heightOf(graphic) > MIN_BORDER_SHARE * page.height;
  if (graphic.shape === "sidewaysText" || widthOf(graphic) < MIN_LONGER_SIDE) return false;
  const fillsPage = areaOf(graphic) > MIN_BACKGROUND_SHARE * page.width * page.height;
  if (fillsPage) return graphic.shape !== "image" || lines.some((line) => holds(graphic, line));
  return (
    isBehindText(graphic, lines, bodySize) &&
    lines.some((line) => holds(graphic, line) && !isLabel([line], bodySize))
  );
}

function isBehindText(box: Box, lines: Line[], bodySize: number): boolean {
  const inside = lines.filter((line) => holds(box, line));
  if (sumOf(inside, areaOf) > MAX_TEXT_COVER * areaOf(box)) return true;
  const isBanner = inside.some((line) => heightOf(box) < MAX_BANNER_HEIGHT_IN_EMS * line.size);
  return (
    isBanner ||
    toStacks(inside).some((stack) => isRunningText(stack, bodySize) && !opensCaption(stack[0].text))
  );
}

function isRunningText(stack: Line[], bodySize: number): boolean {
  const prose = stack.filter(
    (line) => isProse(line) || (stack.length >= MIN_NARROW_LINES && isNarrowProse(line)),
  );
  if (prose.length === 0) return false;
  return (
    stack.some((line) => endsClause(line.text)) ||
    (prose.length > 1 && !isSmaller(prose[0], bodySize))
  );
}

function isFigure(cluster: Cluster<Graphic>, lines: Line[], bodySize: number): boolean {
  const sides = [widthOf(cluster), heightOf(cluster)];
  if (Math.min(...sides) < MIN_SHORTER_SIDE || Math.max(...sides) < MIN_LONGER_SIDE) return false;
  if (isBehindText(cluster, lines, bodySize) || isWithinLine(cluster, lines)) return false;
  const { members } = cluster;
  if (members.some(({ shape }) => shape === "image" || shape === "drawing")) return true;
  const nearby = lines.filter((line) => isNear(cluster, line, 2 * LABEL_REACH));
  return isChart(members, nearby);
}

function isWithinLine(box: Box, lines: Line[]): boolean {
  return lines.some(
    (line) =>
      overlapAcross(line, box) > widthOf(box) / 2 && overlapDown(line, box) > heightOf(box) / 2,
  );
}

/** Ticks, legends and axis titles: short, and either small or without words. */
function isLabel(stack: Line[], bodySize: number): boolean {
  if (stack.some((line) => isLarger(line, bodySize) || SOURCE_NOTE.test(line.text))) return false;
  if (shareOf(stack, isMostlyFigures) > 0.5) return true;
  return stack.every(
    (line) => isSmaller(line, bodySize) && !isProse(line) && !endsClause(line.text),
  );
}

function isMostlyFigures({ text, words }: Line): boolean {
  if (readListMarker(`${text} `)) return false;
  return (
    !hasWords(text) ||
    (words.length > 3 && shareOf(words, (word) => /\d/.test(word.text)) >= 0.5 && !endsClause(text))
  );
}

/** Grows twice: first to the ticks, then to the axis titles and the legend beyond them. */
function withLabels(figure: Box, labels: Box[]): Box {
  const reachOut = (box: Box): Box =>
    union([box, ...labels.filter((label) => isNear(box, label, LABEL_REACH))]);
  return reachOut(reachOut(figure));
}

/** Text that runs across the page's lines and belongs to no figure is still read. */
function toSidewaysCaption({ members }: Cluster<Graphic>): Passage[] {
  const runs = members.filter((member) => member.text);
  const text = textOfGraphics(runs);
  return text === "" ? [] : [{ ...toInset(union(runs), "caption", []), text }];
}

function textOfGraphics(graphics: Graphic[]): string {
  return graphics.flatMap((graphic) => graphic.text ?? []).join(" ");
}
