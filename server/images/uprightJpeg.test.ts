import { readFile } from "node:fs/promises";
import { MAX_IMAGE_BYTES } from "@twinleaf/core/limits";
import sharp from "sharp";
import { expect, test } from "vitest";
import { toUprightJpeg } from "./uprightJpeg";

// 128 × 64 pixels, black on the left. It is kept as a file, since sharp cannot write HEIC.
const heic = await readFile(new URL("./test/blackThenWhite.heic", import.meta.url));

function plain(width, height, background = "grey") {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function described(image, maxSide = 1000) {
  return sharp(await toUprightJpeg(image, maxSide)).metadata();
}

async function greys(image) {
  return sharp(await toUprightJpeg(image, 1000))
    .greyscale()
    .raw()
    .toBuffer();
}

async function refusalOf(image) {
  return (await toUprightJpeg(image, 1000).catch((error) => error)).code;
}

test("a large PNG becomes a JPEG that fits the longest side", async () => {
  const png = await plain(400, 200).png().toBuffer();
  expect(await described(png, 100)).toMatchObject({ format: "jpeg", width: 100, height: 50 });
});

test("a small image is not enlarged", async () => {
  expect(await described(await plain(40, 20).jpeg().toBuffer())).toMatchObject({ width: 40 });
});

test("a photo is turned as its EXIF data says", async () => {
  const sideways = await plain(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(await described(sideways)).toMatchObject({ width: 20, height: 40 });
});

test("what is transparent becomes white", async () => {
  const clear = await plain(8, 8, "#00000000").png().toBuffer();
  expect((await greys(clear))[0]).toBe(255);
});

test("a HEIC keeps its pixels", async () => {
  const pixels = await greys(heic);
  expect([pixels.length, pixels[0] < 10, pixels[127] > 245]).toEqual([128 * 64, true, true]);
});

test("a JPEG with stray bytes between its parts opens, as it does in a viewer", async () => {
  const jpeg = await plain(40, 20).jpeg().toBuffer();
  const scan = jpeg.indexOf(Buffer.from([0xff, 0xda]));
  const sloppy = Buffer.concat([jpeg.subarray(0, scan), Buffer.alloc(2), jpeg.subarray(scan)]);
  expect(await described(sloppy)).toMatchObject({ width: 40 });
});

test.each([
  ["an SVG", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ["a GIF", await plain(8, 8).gif().toBuffer()],
  ["an empty file", Buffer.alloc(0)],
])("%s is an unsupported type", async (_, image) => {
  expect(await refusalOf(image)).toBe("unsupported_type");
});

test.each([
  ["JPEG", await plain(800, 800).jpeg().toBuffer()],
  ["PNG", await plain(800, 800).png().toBuffer()],
  ["HEIC", heic],
])("half a %s cannot be opened", async (_, image) => {
  expect(await refusalOf(image.subarray(0, image.length / 2))).toBe("cannot_open");
});

test("a file past the size limit is too large", async () => {
  expect(await refusalOf(Buffer.alloc(MAX_IMAGE_BYTES + 1))).toBe("too_large");
});

test("a JPEG is too large by the pixels that its header claims", async () => {
  const jpeg = await plain(8, 8).jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(9000, frame + 5);
  jpeg.writeUInt16BE(9000, frame + 7);
  expect(await refusalOf(jpeg)).toBe("too_large");
});

test("a HEIC is too large by the pixels that its header claims", async () => {
  const huge = Buffer.from(heic);
  const extents = huge.indexOf("ispe");
  huge.writeUInt32BE(9000, extents + 8);
  huge.writeUInt32BE(9000, extents + 12);
  expect(await refusalOf(huge)).toBe("too_large");
});
