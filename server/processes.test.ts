// The server as it is deployed: processes of its own, around one database and one files folder.
import { beforeEach, expect, onTestFinished, test } from "vitest";
import { textPdf } from "../dev/samples/pdfSamples";
import { withConnection } from "./database/connect";
import { openDatabase } from "./database/database";
import { clientFor, paragraphs, signUp } from "./test/client";
import { startDatabaseProxy } from "./test/databaseProxy";
import { eventually } from "./test/fixtures";
import { createScratch } from "./test/scratch";
import { PRODUCTION_ENTRY, spawnServer, STAND_IN_ENTRY } from "./test/serverProcess";

let shared;
beforeEach(async () => {
  const { settings, remove } = await createScratch();
  shared = settings;
  onTestFinished(remove);
});

async function start(settings = {}, entry = STAND_IN_ENTRY) {
  const server = await spawnServer(entry, { ...shared, ...settings });
  onTestFinished(() => server.stop("SIGKILL"));
  return server;
}

const query = (text) => withConnection(shared.DATABASE_URL, (client) => client.query(text));

function untilReserved() {
  return eventually(async () => expect((await query("table charged_requests")).rowCount).toBe(1));
}

test("migrations that start together do not collide", async () => {
  const databases = await Promise.all([1, 2, 3, 4].map(() => openDatabase(shared.DATABASE_URL)));
  await Promise.all(databases.map((database) => database.$client.end()));
  expect((await query("table accounts")).rows).toEqual([]);
});

test("200 requests at once to two processes never overspend", async () => {
  const servers = await Promise.all([
    start({ ENGINE_DELAY_MS: 20 }),
    start({ ENGINE_DELAY_MS: 20 }),
  ]);
  const { accountId } = await signUp(servers[0].url);
  const clients = servers.map(({ url }) => clientFor(url, accountId));
  const replies = await Promise.all(
    Array.from({ length: 200 }, (_, at) => clients[at % 2].translate()),
  );
  const statuses = replies.map(({ status }) => status).sort();
  expect(statuses).toEqual([...Array(20).fill(200), ...Array(180).fill(402)]);
  expect(await clients[0].usedUnits()).toBe(20);
});

test("one process reads what was uploaded to another", async () => {
  const [first, second] = await Promise.all([start(), start()]);
  const client = await signUp(first.url);
  const { id } = (await client.upload(await textPdf([["Both processes read this page."]]))).body;
  const { body } = await clientFor(second.url, client.accountId).get(`/documents/${id}/pages`);
  expect(body.pages[0].blocks[0].sourceText).toBe("Both processes read this page.");
});

test("a process killed in mid-request leaves the last unit to Retry", async () => {
  const [doomed, survivor] = await Promise.all([
    start({ FREE_UNITS: 1, ENGINE_DELAY_MS: 60_000 }),
    start({ FREE_UNITS: 1 }),
  ]);
  const client = await signUp(survivor.url);
  clientFor(doomed.url, client.accountId)
    .translate({}, "key")
    .catch(() => {});
  await untilReserved();
  await doomed.stop("SIGKILL");
  expect(await client.usedUnits()).toBe(0);
  expect((await client.translate({}, "key")).body.unitsCharged).toBe(1);
});

test("SIGTERM ends a process after the request in hand", async () => {
  const server = await start({ ENGINE_DELAY_MS: 1000 });
  const reply = (await signUp(server.url)).translate();
  await untilReserved();
  expect(await server.stop("SIGTERM")).toBe(0);
  expect((await reply).status).toBe(200);
});

test("pages caught by a restart of PostgreSQL are charged once after Retry", async () => {
  const proxy = await startDatabaseProxy(shared.DATABASE_URL);
  const client = await signUp((await start({ DATABASE_URL: proxy.url, FREE_UNITS: 99 })).url);
  const sendPages = () => Array.from({ length: 30 }, (_, at) => client.translate({}, `key-${at}`));
  const caught = sendPages();
  await Promise.race(caught);
  proxy.goDown();
  await Promise.all(caught);
  proxy.comeBack();
  const retried = await Promise.all(sendPages());
  expect(retried.map(({ status }) => status)).toEqual(Array(30).fill(200));
  expect(await client.usedUnits()).toBe(30);
});

test("/health fails while PostgreSQL is away", async () => {
  const proxy = await startDatabaseProxy(shared.DATABASE_URL);
  const { url } = await start({ DATABASE_URL: proxy.url });
  proxy.goDown();
  expect((await fetch(`${url}/health`)).ok).toBe(false);
});

test("logs hold no document text and no account id, even when a query fails", async () => {
  const server = await start();
  const client = await signUp(server.url);
  await query("alter table charged_requests add check (reply is null)");
  await client.translate({ blocks: paragraphs("The vault opens with 86420975318642097531.") });
  await client.get(`/documents/${client.accountId}/pages`);
  await server.stop();
  expect(server.output()).toContain("A request failed");
  expect(server.output()).not.toMatch(new RegExp(`vault|86420975318642097531|${client.accountId}`));
});

test("a database that does not answer is reported in one line", async () => {
  const proxy = await startDatabaseProxy(shared.DATABASE_URL);
  proxy.goDown();
  const starting = start({ DATABASE_URL: proxy.url }, PRODUCTION_ENTRY);
  await expect(starting).rejects.toThrow(/^The server stopped: PostgreSQL does not answer.*\n$/);
});

test("a login that is refused is reported in one line", async () => {
  const url = new URL(shared.DATABASE_URL);
  url.username = "no_such_user";
  const starting = start({ DATABASE_URL: url.href }, PRODUCTION_ENTRY);
  await expect(starting).rejects.toThrow(
    /^The server stopped: PostgreSQL .* refused the login.*\n$/,
  );
});

test("the production entry takes no client's word for a plan", async () => {
  const client = await signUp((await start({}, PRODUCTION_ENTRY)).url);
  const plan = { planId: "max", periodEnd: "2099-01-01T00:00:00Z" };
  expect((await client.send("PUT", "/entitlement", plan)).body.error).toBe("purchase_unverified");
});
