import { heightOf, widthOf } from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";
import { type Blot, findBlots } from "./blots";
import { type GreyImage, resized, WHITE } from "./greyImage";

/** Panels are looked for on a copy this many times smaller. */
const CELL = 4;
const LIGHTEST_PANEL = 170;
const MIN_PANEL_CELLS = { across: 40, down: 8 };
/** A row is judged in stretches of this many pixels: a few letters. */
const STRETCH = 64;
const MIN_CONTRAST = 50;
/** Heavy black type is also mostly dark, but has no plain margin around light strokes. */
const MIN_PLAIN_SHARE = 0.25;

/** Turns light text on a dark banner, slide or screen into dark text on light. */
export async function invertDarkPanels(photo: GreyImage): Promise<GreyImage> {
  const image = { ...photo, pixels: photo.pixels.slice() };
  const areas = findBlots(await resized(image, 1 / CELL), LIGHTEST_PANEL).filter(
    (area) => widthOf(area) >= MIN_PANEL_CELLS.across && heightOf(area) >= MIN_PANEL_CELLS.down,
  );
  for (const area of areas) {
    const rows = pixelRows(image, area);
    if (!holdsLightText(rows.filter((_, at) => at % CELL === 0))) continue;
    for (const row of rows) {
      for (let x = 0; x < row.length; x++) row[x] = WHITE - row[x];
    }
  }
  return image;
}

/** The area's pixels, and those that it encloses. */
function pixelRows({ pixels, width, height }: GreyImage, area: Blot): Uint8Array[] {
  const spans = new Map<number, Box>();
  for (const run of area.runs)
    spans.set(run.top, { ...(spans.get(run.top) ?? run), right: run.right });
  const rows: Uint8Array[] = [];
  for (const { left, top, right, bottom } of spans.values()) {
    for (let y = top * CELL; y < Math.min(height, bottom * CELL); y++) {
      rows.push(
        pixels.subarray(y * width + left * CELL, y * width + Math.min(width, right * CELL)),
      );
    }
  }
  return rows;
}

function holdsLightText(rows: Uint8Array[]): boolean {
  const votes = { none: 0, light: 0, dark: 0 };
  for (const row of rows) {
    for (let x = 0; x + STRETCH <= row.length; x += STRETCH)
      votes[inkOf(row.subarray(x, x + STRETCH))]++;
  }
  const { none, light, dark } = votes;
  return light > 2 * dark + rows.length / 4 && none >= MIN_PLAIN_SHARE * (none + light + dark);
}

/** Ink covers less than its ground does. */
function inkOf(stretch: Uint8Array): "none" | "light" | "dark" {
  let darkest = WHITE;
  let lightest = 0;
  let total = 0;
  for (let x = 0; x < stretch.length; x++) {
    darkest = Math.min(darkest, stretch[x]);
    lightest = Math.max(lightest, stretch[x]);
    total += stretch[x];
  }
  if (lightest - darkest < MIN_CONTRAST) return "none";
  return total / stretch.length < (darkest + lightest) / 2 ? "light" : "dark";
}
