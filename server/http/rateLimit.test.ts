import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { call, clientFor } from "../test/client";
import { serverForTest, setClock } from "../test/fixtures";
import { DAY_MS, fromNow } from "../time";

const LIMIT = 3;
const limited = () => serverForTest({ settings: { REQUESTS_A_MINUTE: LIMIT } });

async function pastTheLimit(client, path = "/usage") {
  for (let count = 0; count < LIMIT; count++) await client.get(path);
  return client.get(path);
}

test("an account past its rate is told when to try again", async () => {
  const { body, headers } = await pastTheLimit((await limited()).client);
  expect(body.error).toBe("rate_limited");
  expect(Number(headers.get("retry-after"))).toBeGreaterThan(0);
});

test("accounts behind one address have a rate each", async () => {
  const { server, client } = await limited();
  await pastTheLimit(client);
  expect((await (await server.signUp()).get("/usage")).status).toBe(200);
});

test("guesses at an account id share their address's rate", async () => {
  const { server } = await limited();
  const guesser = { get: (path) => clientFor(server.url, randomUUID()).get(path) };
  expect((await pastTheLimit(guesser)).status).toBe(429);
});

test("/health is never limited", async () => {
  expect((await pastTheLimit((await limited()).client, "/health")).status).toBe(200);
});

function signUpFrom(server, address) {
  return call(`${server.url}/accounts`, {
    method: "POST",
    headers: { "x-forwarded-for": address },
  });
}

test("an address gets only so many new accounts, whatever it claims to be", async () => {
  const { server } = await serverForTest({ settings: { NEW_ACCOUNTS_A_DAY: 1 } });
  expect((await signUpFrom(server, "192.0.2.1")).body.error).toBe("rate_limited");
});

test("an address gets new accounts again the next day", async () => {
  const { server } = await serverForTest({ settings: { NEW_ACCOUNTS_A_DAY: 1 } });
  setClock(fromNow(DAY_MS));
  expect((await signUpFrom(server, "192.0.2.1")).status).toBe(200);
});

test("a trusted proxy's callers are told apart", async () => {
  const { server } = await serverForTest({
    settings: { NEW_ACCOUNTS_A_DAY: 1, TRUSTED_PROXIES: "127.0.0.1, 10.0.0.0/8" },
  });
  expect((await signUpFrom(server, "192.0.2.1")).status).toBe(200);
});
