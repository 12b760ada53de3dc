import { join } from "node:path";
import fastify from "fastify";
import { afterAll, beforeAll, expect, test } from "vitest";
import { call, signUp } from "../../server/test/client";
import { createScratch } from "../../server/test/scratch";
import { spawnServer } from "../../server/test/serverProcess";
import { STAND_IN_MARK } from "./standInEngine";

// It starts with no database and no files folder, and finds nothing at its engines' addresses.
let scratch, server, client;
const nothing = fastify();
nothing.server.on("connection", (socket) => socket.destroy());

beforeAll(async () => {
  scratch = await createScratch();
  await scratch.remove();
  const deadEnd = await nothing.listen({ host: "127.0.0.1", port: 0 });
  server = await spawnServer(join(import.meta.dirname, "test/devEntry.ts"), {
    ...scratch.settings,
    MODELS_DIR: join(scratch.settings.FILES_DIR, "models"),
    MODEL_REGISTRY_URL: deadEnd,
    CHAT_URL: deadEnd,
  });
  client = await signUp(server.url);
});

afterAll(async () => {
  await server?.stop();
  await nothing.close();
  await scratch.remove();
});

test("it makes the database that it lacks", async () => {
  expect(await client.usedUnits()).toBe(0);
});

test.each(["smart", "advanced"])("%s falls back on marked stand-in text", async (mode) => {
  expect((await client.translate({ mode })).body.blocks[0].machineText).toContain(STAND_IN_MARK);
});

test("it trusts the fake Billing", async () => {
  const plan = { planId: "pro", periodEnd: "2099-01-01T00:00:00Z" };
  expect((await client.send("PUT", "/entitlement", plan)).body.planId).toBe("pro");
});

test("a browser may read even a refusal", async () => {
  const origin = "http://localhost:8081";
  const { status, headers } = await call(`${server.url}/usage`, { headers: { origin } });
  expect([status, headers.get("access-control-allow-origin")]).toEqual([401, origin]);
});
