import { Refusal } from "@twinleaf/core/errors";
import { fileTypeFromBuffer } from "file-type";
import sharp, { type Sharp } from "sharp";
import { range, sumOf } from "../collections";
import { createWorkerPool } from "../workers/workerPool";
import type * as heicTasks from "./heicTasks";
import { checkByteCount, checkPixelCount, refuseAsDamaged } from "./imageRefusals";

/** As shares of full opacity and of white. Ink covers less than its ground does. */
const LIGHT_INK = { maxCover: 0.5, minLightness: 0.7 };
const THUMBNAIL_SIDE = 200;

// The decoder's WebAssembly memory never shrinks, so an idle thread is let go.
const heicPool = createWorkerPool<typeof heicTasks>(new URL("./heicTasks.ts", import.meta.url), {
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 30_000,
});

/**
 * A JPEG, PNG or HEIC as its viewer shows it: turned as EXIF says, and no side over `maxSide`.
 * sharp decodes only when output is asked for, so catch that with `refuseAsDamaged`.
 */
export async function openImage(image: Buffer, maxSide: number): Promise<Sharp> {
  checkByteCount(image);
  const opened = await openByType(image);
  return opened
    .flatten({ background: await groundFor(opened).catch(refuseAsDamaged) })
    .resize(maxSide, maxSide, { fit: "inside", withoutEnlargement: true });
}

/** What goes behind the transparent parts: white, unless it would hide light lettering. */
async function groundFor(image: Sharp): Promise<"white" | "black"> {
  if (!(await image.metadata()).hasAlpha) return "white";
  const thumbnail = await image
    .clone()
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: "fill" })
    .toColourspace("srgb")
    .raw()
    .toBuffer();
  const pixels = range(0, THUMBNAIL_SIDE ** 2).map((at) => ({
    green: thumbnail[4 * at + 1] / 255,
    opacity: thumbnail[4 * at + 3] / 255,
  }));
  const ink = sumOf(pixels, ({ opacity }) => opacity);
  const light = sumOf(pixels, ({ green, opacity }) => green * opacity);
  const isLightInk =
    ink < LIGHT_INK.maxCover * pixels.length && light > LIGHT_INK.minLightness * ink;
  return isLightInk ? "black" : "white";
}

async function openByType(image: Buffer): Promise<Sharp> {
  const type = await fileTypeFromBuffer(image);
  if (type?.ext === "heic") {
    const { data, width, height } = await heicPool.run("decodeHeic", image);
    return sharp(data, { raw: { width, height, channels: 4 } });
  }
  if (type && ["jpg", "png", "apng"].includes(type.ext)) {
    // Many phones and scanners write JPEGs that draw a warning and are whole all the same.
    const opened = sharp(image, { autoOrient: true, failOn: "error", limitInputPixels: false });
    checkPixelCount(await opened.metadata().catch(refuseAsDamaged));
    return opened;
  }
  throw new Refusal("unsupported_type", "An image must be a JPEG, PNG or HEIC");
}
