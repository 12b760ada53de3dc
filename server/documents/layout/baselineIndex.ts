/** Finds the items whose baseline lies between two heights, from the top down. */
export type BaselineIndex<Item> = (from: number, to: number) => Item[];

/** Lets a stage look at a line's neighbours without going through the whole page. */
export function indexByBaseline<Item extends { baseline: number }>(
  items: Item[],
): BaselineIndex<Item> {
  const sorted = items.toSorted((a, b) => a.baseline - b.baseline);
  return (from, to) => sorted.slice(countAbove(sorted, from), countAbove(sorted, to));
}

function countAbove(sorted: { baseline: number }[], height: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sorted[middle].baseline < height) low = middle + 1;
    else high = middle;
  }
  return low;
}
