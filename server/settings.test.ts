import { expect, test } from "vitest";
import { readSettings } from "./settings";

const DATABASE_URL = "postgres://localhost/twinleaf";

test("the database's address is required", () => {
  expect(() => readSettings({})).toThrow("DATABASE_URL: must be set");
});

test("a setting left empty takes its default", () => {
  expect(readSettings({ DATABASE_URL, FREE_UNITS: "" }).FREE_UNITS).toBe(20);
});

test.each([
  ["FREE_UNITS", "twenty"],
  ["PLUS_UNITS", "-1"],
  ["PORT", "70000"],
  ["PAGE_TIMEOUT_MS", "30000"],
  ["DATABASE_URL", "localhost"],
  ["TRUSTED_PROXIES", "my-proxy"],
])("%s=%s is refused by name", (name, value) => {
  expect(() => readSettings({ DATABASE_URL, [name]: value })).toThrow(name);
});
