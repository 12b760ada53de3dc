import { unzipSync } from "fflate";
import mammoth from "mammoth";
import { expect, test } from "vitest";
import { reportDocx } from "../../dev/samples/docxSamples";
import { paragraphs } from "../test/client";
import { serverForTest } from "../test/fixtures";

const request = { kind: "bilingual", title: "Report", sourceLang: "en", targetLang: "pt" };

test("500 translated pages are exported with no units left", async () => {
  const { client } = await serverForTest({ settings: { FREE_UNITS: 0 } });
  const blocks = Array.from({ length: 500 }, (_, pageIndex) => ({
    ...paragraphs(`Page ${pageIndex + 1}. ${"Some words. ".repeat(200)}`)[0],
    pageIndex,
    translatedText: `Página ${pageIndex + 1}.`,
  }));
  const { body } = await client.send("POST", "/export", {
    ...request,
    blocks,
    range: { from: 0, to: 499 },
  });
  const { value: text } = await mammoth.extractRawText({ buffer: body });
  expect(text.match(/Página \d+/g)).toHaveLength(500);
});

async function exportPicture(ref) {
  const { client } = await serverForTest();
  const { id: documentId } = (await client.upload(await reportDocx())).body;
  const { pages } = (await client.get(`/documents/${documentId}/pages`)).body;
  const figure = pages.flatMap((page) => page.blocks).find((block) => block.picture);
  const picture = { ...figure.picture, ref: ref ?? figure.picture.ref };
  const blocks = [{ ...figure, picture, pageIndex: 0, translatedText: null }];
  const range = { from: 0, to: 0 };
  return {
    file: (await client.send("POST", "/export", { ...request, blocks, range, documentId })).body,
    jpeg: (await client.get(`/documents/${documentId}/pictures/${picture.ref}`)).body,
  };
}

test("pictures are taken from the uploaded document", async () => {
  const { file, jpeg } = await exportPicture();
  expect(Object.values(unzipSync(file)).filter((part) => jpeg.equals(part))).toHaveLength(1);
});

test("a picture that cannot be read is marked, and the export goes on", async () => {
  const { file } = await exportPicture("no-such-picture");
  expect((await mammoth.extractRawText({ buffer: file })).value).toContain("not included");
});
