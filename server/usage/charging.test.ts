import { Refusal } from "@twinleaf/core/errors";
import { expect, test, vi } from "vitest";
import { chargedRequests, usageEvents } from "../database/schema";
import { paragraphs } from "../test/client";
import { heldEngines, standInAfter } from "../test/engines";
import { eventually, serverForTest, setClock } from "../test/fixtures";
import { fromNow, HOUR_MS } from "../time";

test("Smart, Advanced, back to Smart, then a glossary change cost 1, 2, 0 and 1", async () => {
  const { client } = await serverForTest();
  const replies = [
    await client.translate({}, "smart"),
    await client.translate({ mode: "advanced" }, "advanced"),
    await client.translate({}, "smart"),
    await client.translate({ glossary: [{ sourceTerm: "house", targetTerm: "lar" }] }, "again"),
  ];
  expect(replies.map(({ body }) => body.unitsCharged)).toEqual([1, 2, 0, 1]);
});

test("a charge leaves a usage event", async () => {
  const { server, client } = await serverForTest();
  await client.translate({ mode: "advanced", pageRef: "book:4" });
  expect(await server.database.select().from(usageEvents)).toMatchObject([
    { accountId: client.accountId, pageRef: "book:4", mode: "advanced", units: 2 },
  ]);
});

test("no engine is called for an account without units", async () => {
  const onJob = vi.fn();
  const { client } = await serverForTest({
    translationEngines: standInAfter(onJob),
    settings: { FREE_UNITS: 0 },
  });
  expect((await client.translate()).status).toBe(402);
  expect(onJob).not.toHaveBeenCalled();
});

test("a failure gives its units back at once", async () => {
  const onJob = vi.fn().mockRejectedValueOnce(new Refusal("engine_failed", "It broke."));
  const { client } = await serverForTest({
    translationEngines: standInAfter(onJob),
    settings: { FREE_UNITS: 1 },
  });
  expect((await client.translate()).status).toBe(502);
  expect((await client.translate()).status).toBe(200);
});

test("an engine that never answers times out for free", async () => {
  const { translationEngines } = heldEngines();
  const { client } = await serverForTest({
    translationEngines,
    settings: { PAGE_TIMEOUT_MS: 100 },
  });
  expect(await client.translate()).toMatchObject({ status: 504, body: { error: "timeout" } });
  expect(await client.usedUnits()).toBe(0);
});

test("a page that takes long keeps its reservation", async () => {
  const { translationEngines, started, release } = heldEngines();
  const { server, client } = await serverForTest({ translationEngines });
  const leaseEnd = async () => +(await server.database.select().from(chargedRequests))[0].expiresAt;
  const reply = client.translate();
  const firstEnd = await started.then(leaseEnd);
  await eventually(async () => expect(await leaseEnd()).toBeGreaterThan(firstEnd));
  release();
  await reply;
});

test("a request repeated while it runs shares the one result", async () => {
  const { translationEngines, started, release, jobs } = heldEngines();
  const { client } = await serverForTest({ translationEngines, settings: { FREE_UNITS: 1 } });
  const replies = Promise.all([1, 2, 3].map(() => client.translate({}, "key")));
  await started.then(release);
  expect((await replies).map(({ body }) => body.unitsCharged).sort()).toEqual([0, 0, 1]);
  expect(jobs).toHaveLength(1);
});

test("a reply whose caller has left is kept, and charged once", async () => {
  const { translationEngines, started, release, jobs } = heldEngines();
  const { server, client } = await serverForTest({ translationEngines });
  const abandoned = client.translate({}, "key");
  await started;
  server.app.server.closeAllConnections();
  await expect(abandoned).rejects.toThrow();
  release();
  await eventually(async () => expect(await client.usedUnits()).toBe(1));
  expect((await client.translate({}, "key")).body).toMatchObject({
    unitsCharged: 0,
    unitsRemaining: 19,
  });
  expect(jobs).toHaveLength(1);
});

test.each([
  [23, 0],
  [25, 1],
])("a request repeated after %i hours costs %i", async (hours, units) => {
  const { client } = await serverForTest();
  await client.translate({}, "key");
  setClock(fromNow(hours * HOUR_MS));
  expect((await client.translate({}, "key")).body.unitsCharged).toBe(units);
});

test("a reply with characters that PostgreSQL's text lacks is replayed as it was", async () => {
  const { client } = await serverForTest();
  const page = { blocks: paragraphs("The house is old.", "1\u0000 \ud800 2") };
  await client.translate(page, "key");
  expect((await client.translate(page, "key")).body.blocks[1].machineText).toBe("1\u0000 \ud800 2");
});

test("a pageRef that cannot be stored is refused", async () => {
  const { client } = await serverForTest();
  expect((await client.translate({ pageRef: "a\u0000" })).body.error).toBe("invalid_request");
});
