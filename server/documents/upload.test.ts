import { request } from "node:http";
import { MEGABYTE } from "@twinleaf/core/limits";
import { PDFDocument } from "pdf-lib";
import { expect, test } from "vitest";
import { reportDocx } from "../../dev/samples/docxSamples";
import { documents } from "../database/schema";
import { call } from "../test/client";
import { eventually, serverForTest, storedFiles } from "../test/fixtures";

const OLD_WORD_FILE = Buffer.concat([Buffer.from("d0cf11e0a1b11ae1", "hex"), Buffer.alloc(1024)]);

async function blankPdf({ pages = 1, megabytes = 0 } = {}) {
  const pdf = await PDFDocument.create();
  for (let page = 0; page < pages; page++) pdf.addPage();
  pdf.context.register(pdf.context.stream(new Uint8Array(megabytes * MEGABYTE)));
  return pdf.save({ useObjectStreams: false });
}

/** Sends no Content-Length. */
function uploadInChunks(server, client, file) {
  const headers = { authorization: `Bearer ${client.accountId}` };
  const body = new Blob([file]).stream();
  return call(`${server.url}/documents`, { method: "POST", headers, body, duplex: "half" });
}

test.each([
  ["a PDF of 199 MB", { type: "pdf" }, () => blankPdf({ megabytes: 199 })],
  ["a PDF of 1,000 pages", { pageCount: 1000 }, () => blankPdf({ pages: 1000 })],
  ["a PDF with no text", { sourceLang: null }, () => blankPdf()],
  [
    "a PDF after stray bytes",
    { type: "pdf" },
    async () => Buffer.concat([Buffer.from("\r\n "), await blankPdf()]),
  ],
  ["a Word file", { type: "docx", sourceLang: "en" }, () => reportDocx()],
])("%s opens", async (_, facts, makeFile) => {
  const { client } = await serverForTest();
  expect((await client.upload(await makeFile())).body).toMatchObject(facts);
});

test("a file of 201 MB is refused with the limit", async () => {
  const { client } = await serverForTest();
  const { body } = await client.upload(await blankPdf({ megabytes: 201 }));
  expect(body).toEqual({ error: "too_large", message: expect.stringContaining("200 MB") });
});

test("a document of 1,001 pages is refused with the limit", async () => {
  const { client } = await serverForTest();
  const { body } = await client.upload(await blankPdf({ pages: 1001 }));
  expect(body).toEqual({ error: "too_many_pages", message: expect.stringMatching(/1,?000/) });
});

test("a file that does not state its size opens", async () => {
  const { server, client } = await serverForTest();
  expect((await uploadInChunks(server, client, await blankPdf())).status).toBe(200);
});

test("a file that does not state its size is stopped at the limit", async () => {
  const { server, client } = await serverForTest();
  const { body } = await uploadInChunks(server, client, Buffer.alloc(201 * MEGABYTE));
  expect(body.error).toBe("too_large");
});

test.each([
  ["a cut-off PDF", "cannot_open", async () => (await blankPdf()).subarray(0, 100)],
  ["a cut-off Word file", "cannot_open", async () => (await reportDocx()).subarray(0, 1000)],
  ["an empty file", "cannot_open", () => Buffer.alloc(0)],
  ["a .doc", "unsupported_type", () => OLD_WORD_FILE],
  ["plain text", "unsupported_type", () => Buffer.from("Dear reader,")],
])("%s gets %s and leaves nothing behind", async (_, error, makeFile) => {
  const { server, client } = await serverForTest();
  expect((await client.upload(await makeFile())).body.error).toBe(error);
  expect(await storedFiles(server)).toEqual([]);
  expect(await server.database.$count(documents)).toBe(0);
});

test("an upload that breaks off leaves nothing behind", async () => {
  const { server, client } = await serverForTest();
  const headers = { authorization: `Bearer ${client.accountId}`, "content-length": MEGABYTE };
  const upload = request(`${server.url}/documents`, { method: "POST", headers });
  upload.on("error", () => {}).write("%PDF-1.7");
  await eventually(async () => expect(await storedFiles(server)).toHaveLength(1));
  upload.destroy();
  await eventually(async () => expect(await server.database.$count(documents)).toBe(0));
  expect(await storedFiles(server)).toEqual([]);
});

test("an upload that is cancelled after its last byte leaves nothing behind", async () => {
  const { server, client } = await serverForTest();
  server.app.server.once("request", (upload) => upload.on("end", () => upload.socket.destroy()));
  await expect(client.upload(await blankPdf())).rejects.toThrow();
  await eventually(async () => expect(await server.database.$count(documents)).toBe(0));
  expect(await storedFiles(server)).toEqual([]);
});

test("uploads made at once cannot overfill an account's storage", async () => {
  const { client } = await serverForTest({ settings: { STORAGE_MEGABYTES: 3 } });
  const file = await blankPdf({ megabytes: 1 });
  const replies = await Promise.all([1, 2, 3, 4].map(() => client.upload(file)));
  expect(replies.filter(({ body }) => body.error === "storage_full")).toHaveLength(2);
});

test("deleting a document frees its storage", async () => {
  const { client } = await serverForTest({ settings: { STORAGE_MEGABYTES: 2 } });
  const file = await blankPdf({ megabytes: 1 });
  await client.send("DELETE", `/documents/${(await client.upload(file)).body.id}`);
  expect((await client.upload(file)).status).toBe(200);
});
