import { Refusal } from "@twinleaf/core/errors";
import { heightOf, widthOf } from "../layout/geometry";
import type { Box } from "../layout/printedPage";
import type { Crop } from "./crops";
import { readSheet, turn, wrapTurns } from "./pageSpace";
import { pdfium, runtime } from "./pdfium";

const WHITE = 0xffffffff;
const WITH_ANNOTATIONS = 0x01;
const IN_RGB_ORDER = 0x10;

/** A page as long as a till roll comes out narrower than asked, rather than without bound. */
const MAX_PAGE_HEIGHT = 6000;
const MAX_PICTURE_SIDE = 1600;
const PICTURE_PIXELS_A_POINT = 4;

/** Four bytes a pixel: red, green, blue and one unused. */
export interface Bitmap {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function drawPage(page: number, pixelWidth: number): Bitmap {
  const turns = pdfium.FPDFPage_GetRotation(page);
  const { width, height } = turn(readSheet(page), turns);
  const scale = Math.min(pixelWidth / width, MAX_PAGE_HEIGHT / height);
  return draw(page, { left: 0, top: 0, right: width, bottom: height }, turns, scale);
}

export function drawCrop(page: number, crop: Crop): Bitmap {
  const { width, height } = turn(readSheet(page), crop.turns);
  if (crop.left > width || crop.top > height) {
    throw new Refusal("not_found", "The picture lies outside its page.");
  }
  const longerSide = Math.max(widthOf(crop), heightOf(crop));
  const scale = Math.min(PICTURE_PIXELS_A_POINT, MAX_PICTURE_SIDE / longerSide);
  return draw(page, crop, crop.turns, scale);
}

function draw(page: number, part: Box, turns: number, scale: number): Bitmap {
  const toPixels = (length: number): number => Math.max(1, Math.round(length * scale));
  const whole = turn(readSheet(page), turns);
  const width = toPixels(widthOf(part));
  const height = toPixels(heightOf(part));
  const bitmap = pdfium.FPDFBitmap_Create(width, height, 0);
  try {
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    pdfium.FPDF_RenderPageBitmap(
      bitmap,
      page,
      -Math.round(part.left * scale),
      -Math.round(part.top * scale),
      toPixels(whole.width),
      toPixels(whole.height),
      wrapTurns(turns - pdfium.FPDFPage_GetRotation(page)),
      WITH_ANNOTATIONS | IN_RGB_ORDER,
    );
    const start = pdfium.FPDFBitmap_GetBuffer(bitmap);
    return { pixels: runtime.HEAPU8.slice(start, start + width * height * 4), width, height };
  } finally {
    pdfium.FPDFBitmap_Destroy(bitmap);
  }
}
