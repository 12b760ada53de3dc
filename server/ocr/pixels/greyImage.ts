import sharp, { type Sharp } from "sharp";
import { heightOf, widthOf } from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";

export const WHITE = 255;

/** One byte a pixel, row by row. */
export interface GreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

function toSharp({ pixels, width, height }: GreyImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

/** Takes the green channel: the sharpest in a photo, and twice as quick to get as true grey. */
export async function toGreyImage(image: Sharp): Promise<GreyImage> {
  const green = image.extractChannel("green");
  const { data, info } = await green.raw().toBuffer({ resolveWithObject: true });
  const pixels = new Uint8Array(data.buffer, data.byteOffset, data.length);
  return { pixels, width: info.width, height: info.height };
}

/** Turns clockwise. */
export function turned(image: GreyImage, degrees: number): Promise<GreyImage> {
  return toGreyImage(toSharp(image).rotate(degrees, { background: "white" }));
}

export function resized(image: GreyImage, scale: number): Promise<GreyImage> {
  const [width, height] = [image.width, image.height].map((side) => Math.ceil(side * scale));
  return toGreyImage(toSharp(image).resize(width, height, { fit: "fill" }));
}

export function upsideDown(image: GreyImage): GreyImage {
  return { ...image, pixels: image.pixels.toReversed() };
}

/** Where the box reaches past the image, the copy is white. */
export function cropped(image: GreyImage, box: Box): GreyImage {
  const copy = blank(widthOf(box), heightOf(box));
  paste(copy, image, -box.left, -box.top);
  return copy;
}

export function blank(width: number, height: number): GreyImage {
  return { pixels: new Uint8Array(width * height).fill(WHITE), width, height };
}

/** What falls outside the target is left out. */
export function paste(target: GreyImage, source: GreyImage, left: number, top: number): void {
  const from = Math.max(0, left);
  const to = Math.min(target.width, left + source.width);
  if (from >= to) return;
  for (let y = Math.max(0, top); y < Math.min(target.height, top + source.height); y++) {
    const start = (y - top) * source.width + from - left;
    target.pixels.set(source.pixels.subarray(start, start + to - from), y * target.width + from);
  }
}
