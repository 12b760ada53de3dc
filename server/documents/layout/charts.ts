import { groupBy } from "./collections";
import { heightOf, holds, widthOf } from "./geometry";
import type { Line } from "./line";
import type { Graphic, Word } from "./printedPage";

const MIN_BARS = 3;
const MIN_TICKS = 4;

/** A bar chart is made of rules and rectangles, as a table is. Its bars or its scale tell. */
export function isChart(graphics: Graphic[], linesNearby: Line[]): boolean {
  return hasBars(graphics, linesNearby) || hasScale(linesNearby.flatMap((line) => line.words));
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
