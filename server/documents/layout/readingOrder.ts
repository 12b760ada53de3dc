import { last, shareOf, splitWhere, without } from "../../collections";
import { heightOf, mergeSpans, overlapDown, union, widthOf } from "./geometry";
import type { Box } from "./printedPage";

/** Boxes may overlap by this many points and still count as side by side, or one under the other. */
const OVERLAP_ALLOWED = 2;
const MAX_LABEL_HEIGHT = 45;
const MIN_LEVEL_SHARE = 0.3;

/** More than this in one column are the labels of a map, which have no order worth seeking. */
const MAX_ITEMS = 500;

/** Reads columns from left to right, and whatever spans them from the top down. */
export function inReadingOrder<Item extends Box>(items: Item[]): Item[] {
  if (items.length < 2) return items;
  const columns = toColumns(items);
  if (columns) return columns.flatMap(inReadingOrder);
  const sections = items.length > MAX_ITEMS ? [items] : toSections(toBands(items));
  if (sections.length > 1) return sections.flatMap(inReadingOrder);
  return items.toSorted((a, b) => (startLevel(a, b) ? a.left - b.left : a.top - b.top));
}

/** Cuts at the first gutter that runs the whole way down between two columns. */
function toColumns<Item extends Box>(items: Item[]): Item[][] | undefined {
  const stretches = mergeSpans(
    items.map(({ left, right }) => ({ left, right: Math.max(left, right - OVERLAP_ALLOWED) })),
  );
  for (const { left: edge } of stretches.slice(1)) {
    const left = items.filter((item) => item.left < edge);
    const right = without(items, left);
    const standAbreast = overlapDown(union(left), union(right)) > 0;
    if (standAbreast && !areLabels(left, right) && !areLabels(right, left)) return [left, right];
  }
  return undefined;
}

/** Terms beside their definitions, or dates beside entries, are read row by row. */
function areLabels(side: Box[], other: Box[]): boolean {
  return (
    widthOf(union(side)) < widthOf(union(other)) / 2 &&
    side.every((label) => heightOf(label) < MAX_LABEL_HEIGHT) &&
    shareOf(side, (label) => other.some((item) => startLevel(label, item))) > MIN_LEVEL_SHARE
  );
}

function startLevel(a: Box, b: Box): boolean {
  return Math.abs(a.top - b.top) < 2 * OVERLAP_ALLOWED;
}

/** Cuts wherever white runs the whole way across. */
function toBands<Item extends Box>(items: Item[]): Item[][] {
  let bottom = -Infinity;
  return splitWhere(
    items.toSorted((a, b) => a.top - b.top),
    (previous, item) => {
      bottom = Math.max(bottom, previous.bottom);
      return item.top > bottom - OVERLAP_ALLOWED;
    },
  );
}

/** Two columns may happen to break at one height, so bands with a gutter in common go together. */
function toSections<Item extends Box>(bands: Item[][]): Item[][] {
  const sections = splitWhere(bands, (_, band, section, index) => {
    const sharesGutter = toColumns([...section.flat(), ...band]) !== undefined;
    return !sharesGutter || leadsInto(band, bands[index + 1], section);
  });
  return sections.map((section) => section.flat());
}

/** A short heading under two columns belongs to the full-width text that it stands closer to. */
function leadsInto(band: Box[], next: Box[] | undefined, section: Box[][]): boolean {
  if (!next || band.length > 1) return false;
  const [item] = band;
  const isCloser = union(next).top - item.bottom < item.top - union(last(section)).bottom;
  return isCloser && toColumns([...section.flat(), item, ...next]) === undefined;
}
