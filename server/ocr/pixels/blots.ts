import { groupBy, sumOf } from "../../collections";
import { union, widthOf } from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";
import type { GreyImage } from "./greyImage";

/** Dark pixels that touch: a letter, a part of one, several that run together, or a drawing. */
export interface Blot extends Box {
  /** Its pixels, as boxes one pixel high, from the top left. */
  runs: Box[];
  area: number;
}

interface Run extends Box {
  /** Another run of the same blot. Following these leads all of a blot's runs to the same one. */
  joined: Run | null;
}

export function findBlots(image: GreyImage, darkerThan: number): Blot[] {
  const all: Run[] = [];
  let above: Run[] = [];
  for (let y = 0; y < image.height; y++) {
    const row = runsOfRow(image, y, darkerThan);
    joinTouching(above, row);
    all.push(...row);
    above = row;
  }
  return groupBy(all, rootOf).map((runs) => {
    const { left, top, right, bottom } = union(runs);
    return { left, top, right, bottom, runs, area: sumOf(runs, widthOf) };
  });
}

/** In pixels. The longest quarter of the runs lie along serifs and bars; the rest cross a stroke. */
export function strokeWidthOf(blots: Blot[]): number {
  const widths = new Uint16Array(sumOf(blots, (blot) => blot.runs.length));
  let count = 0;
  for (const blot of blots) for (const { left, right } of blot.runs) widths[count++] = right - left;
  const crossings = widths.sort().subarray(0, Math.ceil(0.75 * count));
  return crossings.reduce((total, width) => total + width) / crossings.length;
}

function runsOfRow({ pixels, width }: GreyImage, y: number, darkerThan: number): Run[] {
  const runs: Run[] = [];
  const start = y * width;
  for (let x = 0; x < width; x++) {
    if (pixels[start + x] >= darkerThan) continue;
    const left = x;
    while (x < width && pixels[start + x] < darkerThan) x++;
    runs.push({ left, top: y, right: x, bottom: y + 1, joined: null });
  }
  return runs;
}

function joinTouching(above: Run[], below: Run[]): void {
  for (let a = 0, b = 0; a < above.length && b < below.length;) {
    if (above[a].left <= below[b].right && below[b].left <= above[a].right) {
      const upper = rootOf(above[a]);
      const lower = rootOf(below[b]);
      if (upper !== lower) lower.joined = upper;
    }
    if (above[a].right < below[b].right) a++;
    else b++;
  }
}

function rootOf(run: Run): Run {
  while (run.joined) {
    // Skipping a step on the way keeps later walks short.
    run.joined = run.joined.joined ?? run.joined;
    run = run.joined;
  }
  return run;
}
