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

test("pictures are taken from the uploaded document", async () => {
  const { client } = await serverForTest();
  const { id: documentId } = (await client.upload(await reportDocx())).body;
  const { pages } = (await client.get(`/documents/${documentId}/pages`)).body;
  const figure = pages.flatMap((page) => page.blocks).find((block) => block.picture);
  const blocks = [{ ...figure, pageIndex: 0, translatedText: null }];
  const range = { from: 0, to: 0 };

  const picture = await client.get(`/documents/${documentId}/pictures/${figure.picture.ref}`);
  const { body } = await client.send("POST", "/export", { ...request, blocks, range, documentId });
  const copies = Object.values(unzipSync(body)).filter((part) => picture.body.equals(part));
  expect(copies).toHaveLength(1);
});
