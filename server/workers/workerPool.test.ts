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

test("a task that runs out of time is refused as a timeout", async () => {
  const late = pool.run("hang", null, AbortSignal.timeout(50));
  await expect(late).rejects.toMatchObject({ code: "timeout" });
});

test("a task that finds the queue full is refused as busy", async () => {
  const outcomes = await Promise.allSettled(
    Array.from({ length: 110 }, () => pool.run("double", 1)),
  );
  expect(outcomes[0].value).toBe(2);
  expect(outcomes.at(-1).reason).toMatchObject({ code: "engine_busy" });
});
