import { Refusal } from "@twinleaf/core/errors";
import { MAX_IMAGE_BYTES, MAX_IMAGE_MEGABYTES, MAX_IMAGE_PIXELS } from "@twinleaf/core/limits";

export function checkByteCount(image: Uint8Array): void {
  if (image.length > MAX_IMAGE_BYTES) {
    throw new Refusal("too_large", `An image may have up to ${MAX_IMAGE_MEGABYTES} MB`);
  }
}

export function checkPixelCount({ width, height }: { width: number; height: number }): void {
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new Refusal("too_large", `An image may have up to ${MAX_IMAGE_PIXELS / 1e6} megapixels`);
  }
}

export function refuseAsDamaged(error: Error): never {
  throw new Refusal("cannot_open", `The image is damaged: ${error.message}`);
}
