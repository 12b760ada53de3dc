// sharp writes several pages only at one size, and lines differ in theirs.
import type { GreyImage } from "../pixels/greyImage";

/** Little-endian, with the first page's directory right after these eight bytes. */
const HEADER = Buffer.from([0x49, 0x49, 42, 0, 8, 0, 0, 0]);
const TAG = { width: 256, height: 257, bitsAPixel: 258, colours: 262, start: 273, length: 279 };
const BLACK_IS_ZERO = 1;
const INTEGER_TYPE = 4;

/** A directory is a count, that many fields, and the place of the next directory. */
const BYTES = { count: 2, field: 12, next: 4 };
const DIRECTORY_BYTES = BYTES.count + Object.keys(TAG).length * BYTES.field + BYTES.next;

/** An uncompressed TIFF with a page for each image. */
export function toTiff(images: GreyImage[]): Buffer {
  const parts: Uint8Array[] = [HEADER];
  let end = HEADER.length;
  for (const [index, image] of images.entries()) {
    const start = end + DIRECTORY_BYTES;
    end = start + image.pixels.length;
    parts.push(directoryOf(image, start, index + 1 < images.length ? end : 0), image.pixels);
  }
  return Buffer.concat(parts);
}

function directoryOf({ pixels, width, height }: GreyImage, start: number, next: number): Buffer {
  const fields = [
    fieldOf(TAG.width, width),
    fieldOf(TAG.height, height),
    fieldOf(TAG.bitsAPixel, 8),
    fieldOf(TAG.colours, BLACK_IS_ZERO),
    fieldOf(TAG.start, start),
    fieldOf(TAG.length, pixels.length),
  ];
  const directory = Buffer.alloc(DIRECTORY_BYTES);
  directory.writeUInt16LE(fields.length);
  directory.set(Buffer.concat(fields), BYTES.count);
  directory.writeUInt32LE(next, DIRECTORY_BYTES - BYTES.next);
  return directory;
}

/** A field is its tag, its type, a count of values, and here the one value itself. */
function fieldOf(tag: number, value: number): Buffer {
  const field = Buffer.alloc(BYTES.field);
  field.writeUInt16LE(tag);
  field.writeUInt16LE(INTEGER_TYPE, 2);
  field.writeUInt32LE(1, 4);
  field.writeUInt32LE(value, 8);
  return field;
}
