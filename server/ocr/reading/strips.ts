import type { Script } from "@twinleaf/core/languages";
import { grow, heightOf, intersection, spanOf, union } from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";
import { surrounds } from "../pixels/boxes";
import { cropped, type GreyImage, WHITE } from "../pixels/greyImage";
import type { LineShape } from "../pixels/lineShape";

// In heights of the line.
/** Tesseract reads best with about this much paper around the ink. */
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

/** The picture of one line, as Tesseract gets it. */
export interface Strip extends GreyImage {
  /** Where it lies on the page. */
  box: Box;
}

export interface LineStrip extends Strip {
  /** The ink in it, from the left. */
  blots: Box[];
}

export function cutLine(
  page: GreyImage,
  line: LineShape,
  script: Script,
  leftOut: Box[],
): LineStrip {
  const spots = leftOut.map((box) => grow(box, 1));
  const blots = line.blots.filter((blot) => !spots.some((spot) => surrounds(spot, blot)));
  const strip = cutStrip(page, {
    ...inkBoxOf(line, script),
    ...spanOf(blots.length > 0 ? blots : [line]),
  });
  for (const spot of spots) erase(strip, spot);
  return { ...strip, blots };
}

export function inkBoxOf(line: LineShape, script: Script): Box {
  return intersection(
    union(line.blots),
    grow(line, Math.round(ACCENT_REACH[script] * heightOf(line))),
  );
}

/** The margin is blank, so that it shows nothing of the lines above and below. */
export function cutStrip(page: GreyImage, ink: Box): Strip {
  const margin = Math.round(MARGIN * heightOf(ink));
  const tight = cropped(page, grow(ink, 1));
  const frame = { left: 0, top: 0, right: tight.width, bottom: tight.height };
  return { ...cropped(tight, grow(frame, margin)), box: grow(ink, margin + 1) };
}

function erase({ pixels, width, box }: Strip, spot: Box): void {
  const { left, top, right, bottom } = intersection(spot, box);
  if (left >= right) return;
  for (let y = top; y < bottom; y++) {
    const start = (y - box.top) * width + left - box.left;
    pixels.fill(WHITE, start, start + right - left);
  }
}
