import { expect, onTestFinished, test } from "vitest";
import { heldEngines } from "../test/engines";
import { eventually, serverForTest } from "../test/fixtures";

const largePage = { image: "A".repeat(2_000_000) };

async function busyWithOnePage(limit, page = {}) {
  const { translationEngines, started, release } = heldEngines();
  const { server, client } = await serverForTest({
    translationEngines,
    settings: { REQUESTS_AT_ONCE: limit },
  });
  onTestFinished(release);
  const reply = client.translate(page).catch(() => {});
  await started;
  return { server, client, reply, release };
}

test("a saturated server refuses without waiting", async () => {
  const { client } = await busyWithOnePage(1);
  expect(await client.translate()).toMatchObject({ status: 503, body: { error: "engine_busy" } });
});

test("a large body counts as several requests", async () => {
  const { client } = await busyWithOnePage(3, largePage);
  expect((await client.get("/usage")).status).toBe(503);
});

test("large bodies get only half of the room", async () => {
  const { client } = await busyWithOnePage(8, largePage);
  expect((await client.translate(largePage)).status).toBe(503);
});

test("large bodies leave room for small requests", async () => {
  const { client } = await busyWithOnePage(8, largePage);
  expect((await client.get("/usage")).status).toBe(200);
});

test("a saturated server is still healthy", async () => {
  const { client } = await busyWithOnePage(1);
  expect((await client.get("/health")).status).toBe(200);
});

test("a finished request makes room", async () => {
  const { client, reply, release } = await busyWithOnePage(1);
  release();
  await reply;
  expect((await client.get("/usage")).status).toBe(200);
});

test("a caller who leaves makes room", async () => {
  const { server, client } = await busyWithOnePage(1);
  server.app.server.closeAllConnections();
  await eventually(async () => expect((await client.get("/usage")).status).toBe(200));
});
