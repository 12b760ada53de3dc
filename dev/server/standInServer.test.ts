import { expect, onTestFinished, test } from "vitest";
import { signUp } from "../../server/test/client";
import { listenWithStandIn } from "./standInListener";
import { createStandInServer } from "./standInServer";

async function start() {
  const standIn = createStandInServer();
  const { url, close } = await listenWithStandIn(standIn);
  onTestFinished(close);
  return { standIn, client: await signUp(url) };
}

test.each([
  ["timeout", 504],
  ["server_error", 500],
  ["quota_exceeded", 402],
])("the %s switch fails a page for free", async (error, status) => {
  const { standIn, client } = await start();
  standIn.failWith(error);
  expect(await client.translate()).toMatchObject({ status, body: { error } });
  expect(await client.usedUnits()).toBe(0);
});

test("a switch can be turned off again", async () => {
  const { standIn, client } = await start();
  standIn.failWith("timeout");
  standIn.failWith(null);
  expect((await client.translate()).status).toBe(200);
});

test("it lists the requests that it got", async () => {
  const { standIn, client } = await start();
  await client.translate();
  expect(standIn.requests.map(({ path }) => path)).toEqual(["/accounts", "/translate"]);
});
