import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { afterAll, beforeEach, expect, test } from "vitest";
import { createScratchDatabase } from "../../dev/server/databases";
import { createAccount, findAccount } from "../accounts/accounts";
import { openDatabase } from "../database/database";
import { usageEvents } from "../database/schema";
import { setClock } from "../test/fixtures";
import { fromNow } from "../time";
import { LEASE_MS, release, renew, reserve, settle } from "./ledger";

const ALLOWANCE = 5;
const scratch = await createScratchDatabase();
const database = await openDatabase(scratch.url);
const ledger = { database, allowances: { free: ALLOWANCE } };
afterAll(() => database.$client.end().then(scratch.drop));

let accountId;
beforeEach(async () => {
  setClock("2027-01-01");
  accountId = await createAccount(database);
});

function attemptAt(pageRef, units) {
  return {
    attemptId: randomUUID(),
    requestId: accountId + pageRef,
    accountId,
    pageRef,
    mode: "smart",
    units,
  };
}

test("reserved units cannot be reserved again", async () => {
  await reserve(ledger, attemptAt("a", 3));
  await expect(reserve(ledger, attemptAt("b", 3))).rejects.toMatchObject({
    code: "quota_exceeded",
  });
});

test("released units can be reserved again", async () => {
  const attempt = attemptAt("a", 3);
  await reserve(ledger, attempt);
  await release(ledger, attempt);
  expect((await reserve(ledger, attemptAt("b", 3))).state).toBe("reserved");
});

test("a reservation that nobody renews runs out", async () => {
  await reserve(ledger, attemptAt("a", 3));
  setClock(fromNow(LEASE_MS));
  expect((await reserve(ledger, attemptAt("b", 3))).state).toBe("reserved");
});

test("a renewed reservation holds", async () => {
  const attempt = attemptAt("a", 3);
  await reserve(ledger, attempt);
  setClock(fromNow(LEASE_MS - 1));
  await renew(ledger, [attempt]);
  setClock(fromNow(LEASE_MS - 1));
  expect((await reserve(ledger, attemptAt("a", 3))).state).toBe("running");
});

test("a try that has lost its lease cannot release the next one's", async () => {
  const stalled = attemptAt("a", 3);
  await reserve(ledger, stalled);
  setClock(fromNow(LEASE_MS));
  await reserve(ledger, attemptAt("a", 3));
  await release(ledger, stalled);
  expect((await reserve(ledger, attemptAt("a", 3))).state).toBe("running");
});

const anyHistory = fc.array(
  fc.record({
    event: fc.constantFrom("start", "start", "succeed", "succeed", "fail", "stall"),
    choice: fc.nat(5),
  }),
  { minLength: 10, maxLength: 25 },
);

/** Plays tries at six pages against a new account, and returns what was charged by three counts. */
async function play(history) {
  accountId = await createAccount(database);
  const running = [];
  let unitsInReplies = 0;
  async function step({ event, choice }) {
    if (event === "stall") return setClock(fromNow(LEASE_MS));
    if (event === "start") {
      const attempt = attemptAt(`page-${choice}`, 1 + (choice % 3));
      if ((await reserve(ledger, attempt)).state === "reserved") running.push(attempt);
      return;
    }
    const [attempt] = running.splice(choice % running.length, 1);
    if (attempt && event === "fail") await release(ledger, attempt);
    else if (attempt) unitsInReplies += (await settle(ledger, attempt, {})).unitsCharged;
  }
  for (const next of history) {
    await step(next).catch((error) => expect(error.code).toBe("quota_exceeded"));
  }
  const events = await database
    .select()
    .from(usageEvents)
    .where(eq(usageEvents.accountId, accountId));
  return { events, unitsInReplies, usedUnits: (await findAccount(database, accountId)).usedUnits };
}

function inAnyHistory(check) {
  const property = fc.asyncProperty(anyHistory, (history) => play(history).then(check));
  return fc.assert(property, { seed: 1, numRuns: 25 });
}

test("no history spends more than the allowance", () =>
  inAnyHistory(({ usedUnits }) => {
    expect(usedUnits).toBeLessThanOrEqual(ALLOWANCE);
  }));

test("no history charges a request twice", () =>
  inAnyHistory(({ events }) => {
    expect(new Set(events.map(({ pageRef }) => pageRef)).size).toBe(events.length);
  }));

test("in every history, usage, events and replies agree", () =>
  inAnyHistory(({ usedUnits, events, unitsInReplies }) => {
    expect(events.reduce((sum, { units }) => sum + units, 0)).toBe(usedUnits);
    expect(unitsInReplies).toBe(usedUnits);
  }));
