import { afterAll, expect, test } from "vitest";
import { createWorkerPool } from "./workerPool";

const pool = createWorkerPool(new URL("./test/tasks.ts", import.meta.url), { maxThreads: 1 });
afterAll(() => pool.close());

test("a task's result comes back", async () => {
  expect(await pool.run("double", 21)).toBe(42);
});

test("a refusal keeps its code across threads", async () => {
  await expect(pool.run("refuse")).rejects.toMatchObject({ code: "cannot_open" });
});

test("a task that hangs fails alone", async () => {
  await expect(pool.run("hang", null, AbortSignal.timeout(200))).rejects.toThrow("aborted");
  expect(await pool.run("double", 1)).toBe(2);
});

test("a task that ends its thread fails alone", async () => {
  await expect(pool.run("crash")).rejects.toThrow("exited");
  expect(await pool.run("double", 1)).toBe(2);
});
