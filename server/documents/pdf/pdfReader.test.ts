import { blockSchema } from "@twinleaf/core/blocks";
import fc from "fast-check";
import { degrees } from "pdf-lib";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { reportPdf, scanPdf, textPdf } from "../../../dev/samples/pdfSamples";
import { typeset } from "../../../dev/samples/pdfTypesetter";
import { createPdfReader } from "./pdfReader";
import { lockedPdf, withPagesLost } from "./test/rawPdf";
import { inkOf, readerForTests } from "./test/readerForTests";

const { reader, save } = readerForTests();
const report = save(await reportPdf());
const blankPages = async (count) => save(await textPdf(Array(count).fill([])));

describe("opening", () => {
  test("a summary gives the page count and the language", async () => {
    expect(await reader.summarize(report)).toEqual({ pageCount: 3, sourceLang: "en" });
  });

  test("a scan has no language", async () => {
    expect((await reader.summarize(save(await scanPdf(2, 0.01)))).sourceLang).toBeNull();
  });

  test("a file with only an owner password opens", async () => {
    expect((await reader.summarize(save(await lockedPdf("")))).pageCount).toBe(1);
  });

  test.each([
    ["needs a password", () => lockedPdf("secret")],
    ["is corrupt", async () => Buffer.from("%PDF-1.7\nnothing of use\n%%EOF")],
    ["is cut off", async () => (await reportPdf()).subarray(0, -200)],
    ["has lost all its pages", async () => withPagesLost(await reportPdf(), [0, 1, 2])],
  ])("a file that %s cannot be opened", async (_, makeFile) => {
    await expect(reader.summarize(save(await makeFile()))).rejects.toMatchObject({
      code: "cannot_open",
    });
  });

  test("a file with padding after its end opens", async () => {
    const padded = Buffer.concat([await reportPdf(), Buffer.alloc(3000)]);
    expect((await reader.summarize(save(padded))).pageCount).toBe(3);
  });

  test("the last of 1,000 pages can be read", async () => {
    expect(await reader.readPages(await blankPages(1000), 999, 50)).toMatchObject([{ index: 999 }]);
  });

  test("1,001 pages are refused", async () => {
    await expect(reader.summarize(await blankPages(1001))).rejects.toMatchObject({
      code: "too_many_pages",
    });
  });

  test("a damaged file is either read or refused", async () => {
    const file = await reportPdf();
    const damage = fc.tuple(
      fc.nat(file.length - 40),
      fc.uint8Array({ minLength: 1, maxLength: 40 }),
    );
    await fc.assert(
      fc.asyncProperty(damage, async ([position, bytes]) => {
        const damaged = Buffer.from(file);
        damaged.set(bytes, position);
        const outcome = await reader.readPages(save(damaged), 0, 3).then(
          () => "read",
          (error) => error.code,
        );
        expect(["read", "cannot_open"]).toContain(outcome);
      }),
      { seed: 5, numRuns: 50 },
    );
  });
});

describe("pages", () => {
  test.each([
    [19, true],
    [20, false],
  ])("a page with %i characters has isScanned %s", async (length, isScanned) => {
    const [page] = await reader.readPages(save(await textPdf([["x".repeat(length)]])), 0, 1);
    expect(page.isScanned).toBe(isScanned);
  });

  test("a scan too large to be kept in memory is read to its end", async () => {
    const pages = await reader.readPages(save(await scanPdf(4, 40)), 0, 4);
    expect(pages.map((page) => page.isScanned)).toEqual([true, true, true, true]);
  });

  test("the report's blocks are valid", async () => {
    const blocks = (await reader.readPages(report, 0, 3)).flatMap((page) => page.blocks);
    expect(blockSchema.array().nonempty().parse(blocks)).toEqual(blocks);
  });

  test("the report's parts come out in their order", async () => {
    const pages = await reader.readPages(report, 0, 3);
    const parts = pages.map(({ blocks }) => blocks.map((block) => block.role ?? block.kind));
    expect(parts).toEqual([
      ["heading", "heading", "paragraph", "paragraph", ...Array(3).fill("listItem"), "footnote"],
      ["heading", "paragraph", "caption", ...Array(9).fill("tableCell"), "paragraph"],
      ["heading", "paragraph", "figure", "caption", "paragraph"],
    ]);
  });

  test("a damaged page has no blocks, and leaves the others whole", async () => {
    const [first, , third] = await reader.readPages(report, 0, 3);
    const damaged = save(await withPagesLost(await reportPdf(), [1]));
    expect(await reader.readPages(damaged, 0, 3)).toEqual([
      first,
      { index: 1, isScanned: false, blocks: [] },
      third,
    ]);
  });

  test("a page is the same in any batch", async () => {
    const pages = Array.from({ length: 40 }, (_, day) => [
      `ended at the inn. Day ${day} began with rain.`,
      "They walked along the river for many hours without meeting anyone at all, and the long road",
    ]);
    const file = await textPdf(pages);
    const whole = await reader.readPages(save(file), 0, 40);
    expect(whole[24].blocks[1].sourceText).toMatch(/road ended at the inn\.$/);
    await fc.assert(
      fc.asyncProperty(fc.nat(39), fc.integer({ min: 1, max: 50 }), async (from, count) => {
        expect(await reader.readPages(save(file), from, count)).toEqual(
          whole.slice(from, from + count),
        );
      }),
      { seed: 7, numRuns: 25 },
    );
  });
});

describe("images", () => {
  test("a page is a JPEG of the width asked for", async () => {
    const image = await reader.renderPage(report, 0, 595);
    expect(await sharp(image).metadata()).toMatchObject({
      format: "jpeg",
      width: 595,
      height: 842,
    });
  });

  test("a page is drawn with its declared rotation", async () => {
    const path = save(await typeset([({ page }) => page.setRotation(degrees(90))]));
    expect((await sharp(await reader.renderPage(path, 0, 842)).metadata()).height).toBe(595);
  });

  test("a figure's picture is a crop that the figure fills", async () => {
    const [{ blocks }] = await reader.readPages(report, 2, 1);
    const { picture } = blocks.find((block) => block.role === "figure");
    expect(await inkOf(await reader.renderPicture(report, picture.ref))).toBeGreaterThan(0.5);
  });

  test("a file that takes minutes to draw holds up no other", async () => {
    const veil = { width: 595, height: 842, opacity: 0.5 };
    const drawVeils = ({ page }) => Array.from({ length: 5000 }, () => page.drawRectangle(veil));
    const slow = save(await typeset([drawVeils]));
    const busyReader = createPdfReader();
    const stuck = Promise.any([1, 2, 3, 4].map(() => busyReader.renderPage(slow, 0, 2400)));
    const first = await Promise.race([stuck.catch(() => "gave up"), busyReader.summarize(report)]);
    await busyReader.close();
    expect(first).toMatchObject({ pageCount: 3 });
  });

  test("a damaged page cannot be drawn", async () => {
    const damaged = save(await withPagesLost(await reportPdf(), [1]));
    await expect(reader.renderPage(damaged, 1, 100)).rejects.toMatchObject({ code: "cannot_open" });
  });

  test("a page past the end is not found", async () => {
    await expect(reader.renderPage(report, 3, 100)).rejects.toMatchObject({ code: "not_found" });
  });

  test.each(["cover", "3-0-0-0-10-10", "0-0-9000-0-10-10", "0-0-0-0-0-0"])(
    "the picture %s is not found",
    async (ref) => {
      await expect(reader.renderPicture(report, ref)).rejects.toMatchObject({ code: "not_found" });
    },
  );
});
