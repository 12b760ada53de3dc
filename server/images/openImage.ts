import { Refusal } from "@twinleaf/core/errors";
import { fileTypeFromBuffer } from "file-type";
import sharp, { type Sharp } from "sharp";
import { createWorkerPool } from "../workers/workerPool";
import type * as heicTasks from "./heicTasks";
import { checkByteCount, checkPixelCount, refuseAsDamaged } from "./imageRefusals";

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
    .flatten({ background: "white" })
    .resize(maxSide, maxSide, { fit: "inside", withoutEnlargement: true });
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
