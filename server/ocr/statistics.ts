import { last, minBy, range, sumOf } from "../collections";

/** The first of the items with the highest score. For lists that are never empty. */
export function best<Item>(items: Item[], scoreOf: (item: Item) => number): Item {
  return minBy(items, (item) => -scoreOf(item)) ?? items[0];
}

/** The value that this share of the values lies below. */
export function quantile(values: number[], share: number): number {
  return values.toSorted((a, b) => a - b)[Math.round(share * (values.length - 1))];
}

/** The value that this share of the items' weight lies below: by default, half. */
export function weightedQuantile<Item>(
  items: Item[],
  valueOf: (item: Item) => number,
  weightOf: (item: Item) => number,
  share = 0.5,
): number {
  const sorted = items.toSorted((a, b) => valueOf(a) - valueOf(b));
  let weightLeft = share * sumOf(items, weightOf);
  return valueOf(sorted.find((item) => (weightLeft -= weightOf(item)) <= 0) ?? last(sorted));
}

/** Up to `count` of the items, evenly spread. */
export function spreadSample<Item>(items: Item[], count: number): Item[] {
  if (items.length <= count) return items;
  return range(0, count).map((at) => items[Math.floor(((at + 0.5) * items.length) / count)]);
}

/** Whether the larger of the two is at most `ratio` times the smaller. */
export function isWithin(ratio: number, a: number, b: number): boolean {
  return Math.max(a, b) <= ratio * Math.min(a, b);
}
