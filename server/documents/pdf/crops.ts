import type { Block } from "@twinleaf/core/blocks";
import { Refusal } from "@twinleaf/core/errors";
import { grow, heightOf, intersection, widthOf } from "../layout/geometry";
import type { Box } from "../layout/printedPage";
import { moveBox, turn } from "./pageSpace";
import type { PdfPage } from "./readPrintedPage";

const CROP_MARGIN = 2;

/** A part of a page, measured after so many clockwise quarter turns. */
export interface Crop extends Box {
  pageIndex: number;
  turns: number;
}

/** A picture's `ref` spells out its crop, so nothing has to be stored to render it later. */
export function pictureOf(page: PdfPage, pageIndex: number, box: Box): Block["picture"] {
  const { width, height, matrix } = turn(page, page.glyphTurns - page.lineTurns);
  const whole = { left: 0, top: 0, right: width, bottom: height };
  const crop = intersection(grow(moveBox(box, matrix), CROP_MARGIN), whole);
  const size = {
    width: Math.max(1, Math.round(widthOf(crop))),
    height: Math.max(1, Math.round(heightOf(crop))),
  };
  const corner = [Math.round(crop.left), Math.round(crop.top)];
  return {
    ref: [pageIndex, page.glyphTurns, ...corner, size.width, size.height].join("-"),
    ...size,
  };
}

export function parseCrop(ref: string): Crop {
  if (!/^\d{1,4}-[0-3](-\d{1,6}){2}(-[1-9]\d{0,5}){2}$/.test(ref)) {
    throw new Refusal("not_found", "The document has no such picture.");
  }
  const [pageIndex, turns, left, top, width, height] = ref.split("-").map(Number);
  return { pageIndex, turns, left, top, right: left + width, bottom: top + height };
}
