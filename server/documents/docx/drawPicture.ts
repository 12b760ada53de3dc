import { openAsBlob } from "node:fs";
import { MAX_IMAGE_PIXELS } from "@twinleaf/core/limits";
import { convertMetafileToSvg } from "emf-converter";
import { LRUCache } from "lru-cache";
import sharp from "sharp";
import { type Archive, openArchive } from "./archive";
import type { Picture } from "./pictures";

const MAX_PICTURE_SIDE = 1600;
const PIXELS_A_POINT = 2;

/** Windows' drawing formats, in which MathType equations and Visio diagrams are shown. */
const METAFILE_NAME = /\.[ew]m[fz]$/i;
const METAFILE_SIZE = { dpiScale: 3, maxWidth: MAX_PICTURE_SIDE, maxHeight: MAX_PICTURE_SIDE };

/** An export asks for a file's pictures one by one, and its directory can be long. */
const archives = new LRUCache<string, Archive>({
  max: 4,
  fetchMethod: async (path) => openArchive(await openAsBlob(path)),
});

/** A picture as a JPEG. One that is only linked, or cannot be decoded, is drawn as its frame. */
export async function drawPicture(input: { path: string; picture: Picture }): Promise<Buffer> {
  const { path, picture } = input;
  const archive = await archives.forceFetch(path);
  try {
    const bytes = await archive.readBytes(picture.partName);
    if (!bytes) return drawEmptyFrame(picture);
    const svg =
      METAFILE_NAME.test(picture.partName) && (await convertMetafileToSvg(bytes, METAFILE_SIZE));
    return await croppedJpeg(svg ? Buffer.from(svg) : bytes, picture.crop);
  } catch {
    return drawEmptyFrame(picture);
  }
}

async function croppedJpeg(bytes: Buffer, crop: Picture["crop"]): Promise<Buffer> {
  const image = sharp(bytes, { limitInputPixels: MAX_IMAGE_PIXELS, failOn: "none" });
  const { width, height } = await image.metadata();
  return image
    .extract({
      left: Math.floor(width * crop.left),
      top: Math.floor(height * crop.top),
      width: Math.round(width * (1 - crop.left - crop.right)),
      height: Math.round(height * (1 - crop.top - crop.bottom)),
    })
    .resize(MAX_PICTURE_SIDE, MAX_PICTURE_SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 85 })
    .toBuffer();
}

/** A grey frame with a struck-out picture sign, which needs no language. */
function drawEmptyFrame({ width, height }: Picture): Promise<Buffer> {
  const scale = Math.min(PIXELS_A_POINT, MAX_PICTURE_SIDE / Math.max(width, height));
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="-24 -24 72 72"
         width="${Math.ceil(width * scale)}" height="${Math.ceil(height * scale)}">
      <g fill="none" stroke="#5F666D" stroke-linecap="round" stroke-linejoin="round">
        <rect x="2" y="4" width="20" height="16" rx="2"/>
        <path d="M2 17l6-6 5 5 3-3 6 5M1 1l22 22"/>
      </g>
    </svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: "#F3F4F6" }).jpeg().toBuffer();
}
