import { rm } from "node:fs/promises";
import { expect, test } from "vitest";
import { textPdf } from "../../dev/samples/pdfSamples";
import { chargedRequests, signUps } from "../database/schema";
import { pathOf } from "../documents/storage";
import { call } from "../test/client";
import { serverForTest, setClock, storedFiles } from "../test/fixtures";
import { DAY_MS, fromNow } from "../time";
import { removeExpired } from "./expiry";

async function withDocument() {
  const { server, client } = await serverForTest();
  const { id } = (await client.upload(await textPdf([["A page that is ours alone."]]))).body;
  return { server, client, id };
}

async function sweepAfter(days, server) {
  setClock(fromNow(days * DAY_MS));
  await removeExpired(server);
}

test("a file unused for 30 days is removed", async () => {
  const { server } = await withDocument();
  await sweepAfter(30, server);
  expect(await storedFiles(server)).toEqual([]);
});

test("using a document keeps it for 30 days more", async () => {
  const { server, client, id } = await withDocument();
  await sweepAfter(29, server);
  await client.get(`/documents/${id}/pages/0/image?width=100`);
  await sweepAfter(29, server);
  expect((await client.get(`/documents/${id}/pages`)).status).toBe(200);
});

test("a document whose file was lost is not found", async () => {
  const { server, client, id } = await withDocument();
  await rm(pathOf(server, id));
  expect((await client.get(`/documents/${id}/pages`)).body.error).toBe("not_found");
});

test("a stored reply is removed after a day", async () => {
  const { server, client } = await serverForTest();
  await client.translate();
  await sweepAfter(1, server);
  expect(await server.database.$count(chargedRequests)).toBe(0);
});

test("a network address is forgotten after a day", async () => {
  const { server } = await serverForTest();
  await sweepAfter(1, server);
  expect(await server.database.$count(signUps)).toBe(0);
});

test("deleting an account's data removes its files", async () => {
  const { server, client } = await withDocument();
  await client.send("DELETE", "/account/data");
  expect(await storedFiles(server)).toEqual([]);
});

test("deleting an account's data leaves the files of others", async () => {
  const { server, id } = await withDocument();
  await (await server.signUp()).send("DELETE", "/account/data");
  expect(await storedFiles(server)).toEqual([id]);
});

test.each([
  ["en", "unused for 30 days"],
  ["zh-Hans", "30 天未使用"],
  ["fr", "unused for 30 days"],
])("anyone who asks for the notice in %s reads how long files are kept", async (lang, words) => {
  const { server } = await serverForTest();
  expect(String((await call(`${server.url}/privacy?lang=${lang}`)).body)).toContain(words);
});
