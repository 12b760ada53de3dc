import fc from "fast-check";
import { expect, test } from "vitest";
import { DAY_MS } from "../time";
import { inCurrentPeriod, nextMonthlyDate, unitsLeft, withEntitlement } from "./periods";

const day = (date) => new Date(`${date}T12:00:00Z`);
const buy = (account, planId, until, on) =>
  withEntitlement(
    inCurrentPeriod(account, day(on)),
    { planId, periodEnd: day(until).toISOString() },
    day(on),
  );

const free = {
  createdAt: day("2027-01-31"),
  periodEnd: day("2027-02-28"),
  planId: null,
  paidUntil: null,
  usedUnits: 7,
};
const plus = buy(free, "plus", "2027-03-10", "2027-02-10");

test("usage stands until the period ends", () => {
  expect(inCurrentPeriod(free, new Date(free.periodEnd - 1)).usedUnits).toBe(7);
});

test("usage resets when the next period starts", () => {
  expect(inCurrentPeriod(free, free.periodEnd).usedUnits).toBe(0);
});

test.each([
  ["2027-02-28", "2027-03-31"],
  ["2027-04-01", "2027-04-30"],
  ["2027-12-31", "2028-01-31"],
  ["2028-02-01", "2028-02-29"],
])("periods that began on the 31st: on %s, the current one ends on %s", (today, end) => {
  expect(inCurrentPeriod(free, day(today)).periodEnd).toEqual(day(end));
});

test("a purchase moves the reset to the plan's end", () => {
  expect(plus).toMatchObject({ planId: "plus", periodEnd: day("2027-03-10") });
});

test("a plan of 30 days bought in February is one period", () => {
  expect(buy(free, "plus", "2027-03-12", "2027-02-10").periodEnd).toEqual(day("2027-03-12"));
});

test("a plan paid for months ahead still resets each month", () => {
  const prepaid = buy(free, "plus", "2027-08-10", "2027-02-10");
  expect(inCurrentPeriod(prepaid, day("2027-05-08"))).toMatchObject({
    planId: "plus",
    usedUnits: 0,
    periodEnd: day("2027-05-10"),
  });
});

test("a cancelled plan lasts to its end", () => {
  expect(inCurrentPeriod(plus, day("2027-03-09")).planId).toBe("plus");
});

test("a whole free month follows a plan that has lapsed", () => {
  expect(inCurrentPeriod(plus, day("2027-03-10"))).toMatchObject({
    planId: null,
    usedUnits: 0,
    periodEnd: day("2027-04-10"),
  });
});

test("an upgrade keeps the units used", () => {
  expect(buy(plus, "max", "2027-03-20", "2027-02-20")).toMatchObject({
    planId: "max",
    usedUnits: 7,
  });
});

test("restoring changes nothing", () => {
  expect(buy(plus, "plus", "2027-03-10", "2027-03-08")).toEqual(plus);
});

test("a renewal reported a day early resets usage on the day", () => {
  const renewed = buy(plus, "plus", "2027-04-10", "2027-03-09");
  expect(renewed.usedUnits).toBe(7);
  expect(inCurrentPeriod(renewed, day("2027-03-10"))).toMatchObject({
    planId: "plus",
    usedUnits: 0,
    periodEnd: day("2027-04-10"),
  });
});

test("a renewal reported late starts without last month's usage", () => {
  expect(buy(plus, "plus", "2027-04-10", "2027-03-15")).toMatchObject({
    planId: "plus",
    usedUnits: 0,
  });
});

test("a smaller plan leaves no debt", () => {
  expect(unitsLeft({ ...plus, usedUnits: 900 }, { plus: 500 })).toBe(0);
});

test("the next monthly date is always ahead, by a month at most", () => {
  const anyDate = fc.date({ min: day("2020-01-01"), max: day("2040-01-01"), noInvalidDate: true });
  const property = fc.property(anyDate, anyDate, (anchor, now) => {
    const wait = nextMonthlyDate(anchor, now) - now;
    expect(wait).toBeGreaterThan(0);
    expect(wait).toBeLessThanOrEqual(31 * DAY_MS);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
