import { expect, test } from "vitest";
import { serverForTest, setClock } from "../test/fixtures";
import { refuseEveryPurchase } from "./purchaseVerifier";

const plan = { planId: "plus", periodEnd: "2027-02-10T00:00:00.000Z" };

test("an unverified purchase sets no plan", async () => {
  setClock("2027-01-10");
  const { client } = await serverForTest({ verifyPurchase: refuseEveryPurchase });
  const reply = await client.send("PUT", "/entitlement", plan);
  expect(reply).toMatchObject({ status: 403, body: { error: "purchase_unverified" } });
  expect((await client.get("/usage")).body.planId).toBeNull();
});

test("a plan's allowance is a setting", async () => {
  setClock("2027-01-10");
  const { client } = await serverForTest({ settings: { PLUS_UNITS: 750 } });
  expect((await client.send("PUT", "/entitlement", plan)).body.allowanceUnits).toBe(750);
});

test("the free tier returns when a plan has lapsed", async () => {
  setClock("2027-01-10");
  const { client } = await serverForTest();
  await client.send("PUT", "/entitlement", plan);
  setClock(plan.periodEnd);
  expect((await client.translate()).body.unitsRemaining).toBe(19);
});

test("an account made on the 31st has new units on the last of February", async () => {
  setClock("2027-01-31");
  const { client } = await serverForTest({ settings: { FREE_UNITS: 1 } });
  await client.translate();
  setClock("2027-02-28");
  expect((await client.translate()).status).toBe(200);
  expect((await client.get("/usage")).body).toMatchObject({
    usedUnits: 1,
    periodEnd: "2027-03-31T00:00:00.000Z",
  });
});
