export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The value that this share of the values lies below. */
export function quantile(values: number[], share: number): number {
  return values.toSorted((a, b) => a - b)[Math.round(share * (values.length - 1))];
}

export function median(values: number[]): number {
  return quantile(values, 0.5);
}

/** The first of the items with the highest score. */
export function best<Item>(items: Item[], scoreOf: (item: Item) => number): Item {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
}

/** The index by which this share of the total has been counted. */
export function indexAtShare(counts: number[], share: number): number {
  let left = share * sum(counts);
  return counts.findIndex((count) => (left -= count) <= 0);
}

/** Up to `count` of the items, evenly spread. */
export function sample<Item>(items: Item[], count: number): Item[] {
  if (items.length <= count) return items;
  return Array.from(
    { length: count },
    (_, at) => items[Math.floor(((at + 0.5) * items.length) / count)],
  );
}

export function weightedMedian<Item>(
  items: Item[],
  valueOf: (item: Item) => number,
  weightOf: (item: Item) => number,
): number {
  const sorted = items.toSorted((a, b) => valueOf(a) - valueOf(b));
  return valueOf(sorted[indexAtShare(sorted.map(weightOf), 0.5)]);
}
