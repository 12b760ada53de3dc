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

export function toSharp({ pixels, width, height }: GreyImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

/** Takes the green channel: the sharpest in a photo, and twice as quick to get as true grey. */
export async function toGreyImage(image: Sharp): Promise<GreyImage> {
  const green = image.extractChannel("green");
  const { data, info } = await green.raw().toBuffer({ resolveWithObject: true });
  return { pixels: new Uint8Array(data), width: info.width, height: info.height };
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
  const [width, height] = [widthOf(box), heightOf(box)];
  const [left, right] = [Math.max(0, box.left), Math.min(image.width, box.right)];
  const pixels = new Uint8Array(width * height).fill(WHITE);
  for (let y = Math.max(0, box.top); y < Math.min(image.height, box.bottom); y++) {
    const row = image.pixels.subarray(y * image.width + left, y * image.width + right);
    pixels.set(row, (y - box.top) * width + left - box.left);
  }
  return { pixels, width, height };
}
