import type { Script } from "@twinleaf/core/languages";
import { type Box, boxAround, heightOf, widened } from "./pixels/boxes";
import { cropped, type GreyImage } from "./pixels/greyImage";
import type { LineShape } from "./pixels/lineShape";

/** In heights of the line. Tesseract's models were trained with about this much paper around one. */
const MARGIN = 0.17;
/** How far above and below the line its ink may reach. Further out stand Japanese reading aids. */
const ACCENT_REACH: Record<Script, number> = {
  latin: 0.55,
  cyrillic: 0.55,
  arabic: 0.8,
  thai: 1.2,
  hangul: 0.15,
  han: 0.15,
  japanese: 0.1,
};

/** Where the picture of a line is cut for Tesseract. */
export function stripBox(line: LineShape, script: Script): Box {
  const ink = boxAround(line.blots);
  const reach = Math.round(heightOf(line) * ACCENT_REACH[script]);
  const top = Math.max(ink.top, line.top - reach);
  const bottom = Math.min(ink.bottom, line.bottom + reach);
  return { ...ink, top, bottom };
}

export interface Strip extends GreyImage {
  /** Where it was cut from the page. */
  box: Box;
}

export function cutStrip(page: GreyImage, ink: Box): Strip {
  const margin = Math.round(MARGIN * heightOf(ink));
  const tight = cropped(page, widened(ink, 1));
  const frame = { left: 0, top: 0, right: tight.width, bottom: tight.height };
  return { ...cropped(tight, widened(frame, margin)), box: widened(ink, margin + 1) };
}

export function erase({ pixels, width, height, box }: Strip, spot: Box): void {
  const { left, top, right, bottom } = widened(spot, 1);
  for (let y = Math.max(0, top - box.top); y < Math.min(height, bottom - box.top); y++) {
    pixels
      .subarray(y * width, (y + 1) * width)
      .fill(255, Math.max(0, left - box.left), right - box.left);
  }
}
