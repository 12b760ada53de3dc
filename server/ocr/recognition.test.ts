import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { asPhoneShot } from "../../dev/samples/photoFaults";
import { pagePhoto } from "../../dev/samples/photoSamples";
import { PARAGRAPH_IN } from "../../dev/samples/photoTexts";
import { createTesseractEngine } from "./tesseractEngine";
import { jobFor, textsOf } from "./test/jobs";

const PARAGRAPHS = [PARAGRAPH_IN.en, "The ferry leaves at eight and comes back at noon."];
const page = await pagePhoto(PARAGRAPHS);

const engine = await createTesseractEngine();
afterAll(() => engine.close());

const recognize = (image, changes) => engine.recognize(jobFor(image, changes));

// Whether a blurred comma reads as a full stop depends on the system's font.
const wordsOf = (text) => text.match(/\w+/g);

async function onNothing(image, colour) {
  const { width, height } = await sharp(image).metadata();
  const ink = await sharp(image).extractChannel(0).negate().png().toBuffer();
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .joinChannel(ink)
    .png()
    .toBuffer();
}

function withSvg(image, shapes) {
  const input = Buffer.from(`<svg width="1400" height="1900">${shapes}</svg>`);
  return sharp(image).composite([{ input }]).toBuffer();
}

const HATCHING = Array.from({ length: 400 }, (_, at) => {
  const [x, y] = [300 + ((at * 137) % 700), 800 + ((at * at * 31) % 600)];
  return `<path d="M${x} ${y} q 20 ${at % 30} ${(at % 70) - 30} 40" fill="none" stroke="black"/>`;
}).join("");

test.each([
  ["as printed", (image) => image],
  ["on its right side", (image) => sharp(image).rotate(90).toBuffer()],
  ["upside down", (image) => sharp(image).rotate(180).toBuffer()],
  ["on its left side", (image) => sharp(image).rotate(270).toBuffer()],
  ["far askew", (image) => sharp(image).rotate(-25, { background: "white" }).toBuffer()],
  ["bent and half in shadow on a desk", asPhoneShot],
  ["light on dark", (image) => sharp(image).negate().toBuffer()],
  ["faint", (image) => sharp(image).linear(0.35, 140).toBuffer()],
  ["at 100 dots an inch", (image) => sharp(image).resize(700).png().toBuffer()],
  ["in black on a transparent ground", (image) => onNothing(image, "black")],
  ["in white on a transparent ground", (image) => onNothing(image, "white")],
  ["over a sketch", (image) => withSvg(image, HATCHING)],
])("a page %s gives its paragraphs", async (_, change) => {
  expect(textsOf(await recognize(await change(page))).map(wordsOf)).toEqual(
    PARAGRAPHS.map(wordsOf),
  );
});

test("white words on a dark banner are read", async () => {
  const banner = `<rect x="130" y="700" width="1100" height="110" fill="#204070"/>
    <text x="170" y="770" font-family="sans-serif" font-size="44" fill="white">Winter timetable</text>`;
  expect(textsOf(await recognize(await withSvg(page, banner)))).toContain("Winter timetable");
});

test("two columns are read one after the other", async () => {
  const column = await sharp(page)
    .extract({ left: 130, top: 0, width: 1150, height: 1200 })
    .toBuffer();
  const both = await sharp([column, column], { join: { across: 2 } })
    .jpeg()
    .toBuffer();
  expect(textsOf(await recognize(both)).map(wordsOf)).toEqual(
    [...PARAGRAPHS, ...PARAGRAPHS].map(wordsOf),
  );
});

test("a large bold line is a heading", async () => {
  const { blocks } = await recognize(await pagePhoto(PARAGRAPHS, { heading: "The Way to School" }));
  expect(blocks[0]).toMatchObject({ kind: "heading", sourceText: "The Way to School" });
});

test("a footnote is tied to its raised number", async () => {
  const paragraphs = [PARAGRAPH_IN.en, "The ferry[^1] leaves at eight and comes back at noon."];
  const { blocks } = await recognize(
    await pagePhoto(paragraphs, { footnotes: ["Bicycles are carried free."] }),
  );
  expect(blocks.slice(1)).toMatchObject([
    { kind: "paragraph", sourceText: paragraphs[1] },
    { kind: "footnote", marker: "1", sourceText: "Bicycles are carried free." },
  ]);
});

test("the language is found where none is given", async () => {
  expect((await recognize(page, { sourceLang: null })).sourceLang).toBe("en");
});

test("a blank page on a desk gives no blocks and no language", async () => {
  expect(await recognize(await asPhoneShot(await pagePhoto([])))).toEqual({
    blocks: [],
    sourceLang: null,
  });
});

test("a sketch alone gives no blocks", async () => {
  expect(textsOf(await recognize(await withSvg(await pagePhoto([]), HATCHING)))).toEqual([]);
});
