import { LANGUAGE_CODES } from "@twinleaf/core/languages";
import sharp from "sharp";
import { afterAll, describe, expect, test } from "vitest";
import { pagePhoto } from "../../dev/samples/photoSamples";
import { PARAGRAPH_IN } from "../../dev/samples/photoTexts";
import { createTesseractEngine } from "./tesseractEngine";
import { jobFor, textsOf } from "./test/jobs";

const engine = await createTesseractEngine();
afterAll(() => engine.close());

async function recognize(text, sourceLang = null) {
  return engine.recognize(jobFor(await pagePhoto([text]), { sourceLang }));
}

/** The share of the printed pairs of characters that the first block holds. */
function shareRead(printed, page) {
  const [wanted, read] = [printed, textsOf(page)[0]].map((text) => text.normalize("NFKC"));
  const pairs = [...wanted.slice(1)].map((second, at) => wanted[at] + second);
  return pairs.filter((pair) => read.includes(pair)).length / pairs.length;
}

function inColumns(text) {
  const characters = [...text].map(
    (character, at) =>
      `<text x="${800 - 80 * Math.floor(at / 22)}" y="${200 + 44 * (at % 22)}">${character}</text>`,
  );
  const svg = `<svg width="1000" height="1400" font-family="Noto Sans CJK JP" font-size="44">${characters.join("")}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

describe.each(LANGUAGE_CODES)("a page in %s", (language) => {
  test("shows its language", async () => {
    expect((await recognize(PARAGRAPH_IN[language])).sourceLang).toBe(language);
  });

  test("is read as one paragraph", async () => {
    const text = PARAGRAPH_IN[language];
    expect(shareRead(text, await recognize(text, language))).toBeGreaterThan(0.85);
  });
});

test.each(["zh-Hans", "ja", "th"])("no spaces are invented in %s", async (language) => {
  const [text] = textsOf(await recognize(PARAGRAPH_IN[language], language));
  expect(text.split(" ").length).toBeLessThanOrEqual(PARAGRAPH_IN[language].split(" ").length);
});

test("Korean keeps its own spaces", async () => {
  expect(textsOf(await recognize(PARAGRAPH_IN.ko, "ko"))[0]).toContain(
    "매일 아침 강을 따라 학교에",
  );
});

test("vertical Japanese is read from the right column to the left", async () => {
  const text = PARAGRAPH_IN.ja.replace(/[、。]/g, "");
  const page = await engine.recognize(jobFor(await inColumns(text), { sourceLang: null }));
  expect(textsOf(page)).toEqual([expect.stringMatching(/^子どもたち.*待っています$/)]);
});

test("a page in another script than the one given is read in its own", async () => {
  expect(textsOf(await recognize(PARAGRAPH_IN.ru, "en"))[0]).toContain("дети идут в школу");
});

test("German given as English keeps its umlauts", async () => {
  expect(textsOf(await recognize(PARAGRAPH_IN.de, "en"))[0]).toMatch(/Brücke.*Fähre/);
});

test("an English name in a Russian paragraph stays in Latin letters", async () => {
  const page = await recognize(`${PARAGRAPH_IN.ru} Паром называется Northern Light.`, "ru");
  expect(textsOf(page)[0]).toContain("Northern Light");
});
