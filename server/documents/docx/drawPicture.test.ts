import { zipSync } from "fflate";
import sharp from "sharp";
import { expect, test } from "vitest";
import { drawPicture } from "./drawPicture";
import { parseDocx } from "./parseDocx";
import { docx, entriesOf, saved } from "./test/wordFiles";
import { p, picture } from "./test/wordXml";

/** Black on the left and transparent on the right. */
const HALF_BLACK = await sharp(
  Buffer.from(`<svg width="80" height="40"><rect width="40" height="40"/></svg>`),
)
  .png()
  .toBuffer();

/** A Windows metafile, in 16-bit words. Each record is its length, its function and its values. */
const BLACK_METAFILE = Uint16Array.from(
  [
    [1, 9, 0x300, 35, 0, 1, 7, 0, 0], // header
    [5, 0, 0x20c, 100, 200], // window size
    [7, 0, 0x2fc, 0, 0, 0, 0], // a solid black brush
    [4, 0, 0x12d, 0], // choose it
    [7, 0, 0x41b, 100, 200, 0, 0], // rectangle
    [3, 0, 0], // end
  ].flat(),
);

function drawn(name: string, bytes: Uint8Array, crop?: string) {
  return drawnFrom(docx(p(picture(crop)), { image: [name, bytes] }));
}

async function drawnFrom(file: Uint8Array) {
  const path = await saved(file);
  const [only] = (await parseDocx(path)).pictures.values();
  const image = sharp(await drawPicture({ path, picture: only }));
  return { ...(await image.metadata()), lightness: (await image.stats()).channels[0].mean / 255 };
}

test("what is transparent turns white", async () => {
  expect((await drawn("a.png", HALF_BLACK)).lightness).toBeCloseTo(0.5, 1);
});

test("a picture is cropped as the document shows it", async () => {
  const image = await drawn("a.png", HALF_BLACK, `<a:srcRect r="50000"/>`);
  expect(image).toMatchObject({ width: 40, height: 40, lightness: 0 });
});

test("a Windows metafile is drawn", async () => {
  const { lightness } = await drawn("a.wmf", new Uint8Array(BLACK_METAFILE.buffer));
  expect(lightness).toBeLessThan(0.1);
});

test("a picture that cannot be decoded is a frame of its shape", async () => {
  const image = await drawn("a.png", Buffer.from("not a picture"));
  expect(image).toMatchObject({ format: "jpeg", width: 400, height: 200 });
});

test("a picture that is damaged within the archive is a frame of its shape", async () => {
  const file = zipSync(entriesOf(p(picture()), { image: ["a.png", HALF_BLACK] }), { level: 0 });
  file[Buffer.from(file).indexOf(HALF_BLACK)] = 0;
  expect(await drawnFrom(file)).toMatchObject({ format: "jpeg", width: 400, height: 200 });
});
