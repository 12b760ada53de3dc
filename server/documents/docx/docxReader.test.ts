import { writeFile } from "node:fs/promises";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { reportDocx } from "../../../dev/samples/docxSamples";
import { createDocxReader } from "./docxReader";
import { docx, saved } from "./test/wordFiles";
import { p, PROSE } from "./test/wordXml";

const REPORT = await reportDocx();

const reader = createDocxReader();
afterAll(() => reader.close());

test("the summary gives the page count and the language", async () => {
  expect(await reader.summarize(await saved(REPORT))).toEqual({ pageCount: 2, sourceLang: "en" });
});

test("a page is the same whichever batch it is in", async () => {
  const [, second] = await reader.readPages(await saved(REPORT), 0, 2);
  expect(await reader.readPages(await saved(REPORT), 1, 50)).toEqual([second]);
});

test("a later batch does not parse the file again", async () => {
  const path = await saved(REPORT);
  await reader.summarize(path);
  await writeFile(path, "no longer a Word file");
  expect(await reader.readPages(path, 0, 50)).toHaveLength(2);
});

test("each long paragraph has its own language", async () => {
  const chinese = "这条河在夜里涨了水，下游的农田都被淹没了，村民们只好绕路进城。";
  const [page] = await reader.readPages(await saved(docx(p(PROSE) + p(chinese))), 0, 1);
  expect(page.blocks.map((block) => block.lang)).toEqual(["en", "zh-Hans"]);
});

test.each([0, 1])("page %i is drawn as an A4 JPEG of the width asked for", async (index) => {
  const image = await reader.renderPage(await saved(REPORT), index, 300);
  expect(await sharp(image).metadata()).toMatchObject({ format: "jpeg", width: 300, height: 425 });
});

test("text that looks like markup is drawn", async () => {
  const path = await saved(docx(p("a &lt;/span&gt; &amp; &lt;b")));
  const { channels } = await sharp(await reader.renderPage(path, 0, 600)).stats();
  expect(channels[0].min).toBeLessThan(128);
});

test("a line of blank signs does not fail its page", async () => {
  const image = await reader.renderPage(await saved(docx(p("\u2800"))), 0, 300);
  expect(await sharp(image).metadata()).toMatchObject({ format: "jpeg" });
});

test("a figure's ref gives its picture", async () => {
  const path = await saved(REPORT);
  const [{ blocks }] = await reader.readPages(path, 1, 1);
  const { ref } = blocks.find((block) => block.picture)!.picture!;
  const image = await reader.renderPicture(path, ref);
  expect(await sharp(image).metadata()).toMatchObject({ format: "jpeg", width: 800, height: 400 });
});

test("a page past the end is not found", async () => {
  const drawing = reader.renderPage(await saved(REPORT), 2, 300);
  await expect(drawing).rejects.toMatchObject({ code: "not_found" });
});

test("an unknown picture is not found", async () => {
  const drawing = reader.renderPicture(await saved(REPORT), "picture-9");
  await expect(drawing).rejects.toMatchObject({ code: "not_found" });
});

test("a damaged file is refused", async () => {
  const summary = reader.summarize(await saved(REPORT.subarray(0, 2000)));
  await expect(summary).rejects.toMatchObject({ code: "cannot_open" });
});
