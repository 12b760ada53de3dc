import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { afterAll } from "vitest";
import { typeset, type Typesetter } from "../../../../dev/samples/pdfTypesetter";
import { createPdfReader } from "../pdfReader";

/** A reader and a folder for its files, both gone after the test file. */
export function readerForTests() {
  const folder = mkdtempSync(join(tmpdir(), "twinleaf-pdf-"));
  const reader = createPdfReader();
  afterAll(() => reader.close().finally(() => rmSync(folder, { recursive: true })));

  function save(file: Uint8Array) {
    const path = join(folder, randomUUID());
    writeFileSync(path, file);
    return path;
  }

  async function blocksOf(...pages: ((page: Typesetter) => unknown)[]) {
    const read = await reader.readPages(save(await typeset(pages)), 0, pages.length);
    return read.flatMap((page) => page.blocks);
  }

  async function textsOf(...pages: ((page: Typesetter) => unknown)[]) {
    return (await blocksOf(...pages)).map((block) => block.sourceText);
  }

  return { reader, save, blocksOf, textsOf };
}

/** The share of an image that is not paper. */
export async function inkOf(image: Buffer) {
  const pixels = await sharp(image).greyscale().raw().toBuffer();
  return pixels.filter((value) => value < 200).length / pixels.length;
}
