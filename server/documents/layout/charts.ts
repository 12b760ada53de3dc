import { groupBy, shareOf } from "../../collections";
import { heightOf, holds, isNear, widthOf } from "./geometry";
import type { Line } from "./line";
import type { Box, Graphic, PrintedPage, Word } from "./printedPage";
import { isNumeric } from "./writing";

const MIN_BARS = 3;
const MIN_TICKS = 4;
const MIN_BOXES = 3;
const BOXES_CHECKED = 50;
const MAX_TICK_BOX = 16;

/** Bar charts and flow charts are made of rules and rectangles, as tables are. */
export function isChart(graphics: Graphic[], linesNearby: Line[]): boolean {
  return (
    hasLooseBoxes(graphics) ||
    hasBars(graphics, linesNearby) ||
    hasScale(linesNearby.flatMap((line) => line.words))
  );
}

/** A grid with a curve across it, and ticks around it. */
export function isPlot(grid: Box, linesNearby: Line[], { graphics }: PrintedPage): boolean {
  const ticks = linesNearby.filter((line) => isNumeric(line.text) && !holds(grid, line));
  return (
    ticks.length >= MIN_TICKS &&
    graphics.some(
      (part) => part.shape === "drawing" && holds(grid, part) && widthOf(part) > widthOf(grid) / 2,
    )
  );
}

/** A table's cells share their borders; the boxes of a flow chart stand apart. */
function hasLooseBoxes(graphics: Graphic[]): boolean {
  const frames = graphics.filter(
    (graphic) => graphic.shape === "frame" && widthOf(graphic) > MAX_TICK_BOX,
  );
  if (frames.length < MIN_BOXES) return false;
  return (
    shareOf(frames.slice(0, BOXES_CHECKED), (a) => frames.some((b) => abuts(a, b) || abuts(b, a))) <
    0.5
  );
}

function abuts(a: Graphic, b: Graphic): boolean {
  return isNear(a, b, 1) && Math.min(Math.abs(a.right - b.left), Math.abs(a.bottom - b.top)) < 1;
}

/** Rectangles without text, of one thickness and many lengths. */
function hasBars(graphics: Graphic[], lines: Line[]): boolean {
  const rectangles = graphics.filter(({ shape }) => shape === "panel" || shape === "frame");
  const empty = rectangles.filter((box) => !lines.some((line) => holds(box, line)));
  if (empty.length < rectangles.length / 2) return false;
  return [
    [widthOf, heightOf],
    [heightOf, widthOf],
  ].some(([thicknessOf, lengthOf]) =>
    groupBy(empty, (bar) => Math.round(thicknessOf(bar))).some((bars) => {
      const lengths = new Set(bars.map((bar) => Math.round(lengthOf(bar))));
      return lengths.size >= Math.max(MIN_BARS, bars.length / 3);
    }),
  );
}

/** Numbers under each other that fall by equal steps to zero. */
function hasScale(words: Word[]): boolean {
  const numbers = words.filter((word) => /^[\d.,]+%?$/.test(word.text));
  return groupBy(numbers, (word) => Math.round(word.right / 4)).some((column) => {
    const values = column
      .sort((a, b) => b.baseline - a.baseline)
      .map((word) => parseFloat(word.text.replaceAll(",", "")));
    return (
      values.length >= MIN_TICKS &&
      values[1] > 0 &&
      values.every((value, index) => Math.abs(value - index * values[1]) < 1e-6)
    );
  });
}
