export function range(from: number, to: number): number[] {
  return Array.from({ length: to - from }, (_, index) => from + index);
}

export function sumOf<Item>(items: Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** The share of the items that pass, from 0 to 1. It is 0 for no items. */
export function shareOf<Item>(items: Item[], passes: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(passes).length / items.length;
}

/** Of two middle values, the lower. */
export function median(values: number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor((values.length - 1) / 2)];
}

export function minBy<Item>(items: Item[], valueOf: (item: Item) => number): Item | undefined {
  let best: Item | undefined;
  let least = Infinity;
  for (const item of items) {
    const value = valueOf(item);
    if (value >= least) continue;
    best = item;
    least = value;
  }
  return best;
}

export function commonest<Item, Key>(
  items: Item[],
  keyOf: (item: Item) => Key,
  weightOf?: (item: Item) => number,
): Key | undefined {
  const weights = new Map<Key, number>();
  for (const item of items) {
    const key = keyOf(item);
    weights.set(key, (weights.get(key) ?? 0) + (weightOf?.(item) ?? 1));
  }
  return minBy([...weights], ([, weight]) => -weight)?.[0];
}

export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Item[][] {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** Cuts a list into runs, before each item that `startsRun`. */
export function splitWhere<Item>(
  items: Item[],
  startsRun: (previous: Item, item: Item, run: Item[], index: number) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    const run = runs[runs.length - 1];
    if (index === 0 || startsRun(items[index - 1], item, run, index)) runs.push([item]);
    else run.push(item);
  });
  return runs;
}

export function without<Item>(items: Item[], unwanted: Item[]): Item[] {
  const set = new Set(unwanted);
  return items.filter((item) => !set.has(item));
}

/** For lists that are never empty. */
export function last<Item>(items: Item[]): Item {
  return items[items.length - 1];
}
