import { expect, test } from "vitest";
import { createFairQueue } from "./fairQueue";

const hang = () => new Promise(() => {});

test("an owner whose jobs all hang leaves a slot for others", async () => {
  const enqueue = createFairQueue(3);
  for (let job = 0; job < 10; job++) enqueue("book", hang, 0);
  expect(await enqueue("letter", async () => "done", 0)).toBe("done");
});

test("an owner's urgent job overtakes its waiting ones", async () => {
  const enqueue = createFairQueue(2);
  const done = [];
  const jobs = [
    ["first", 0],
    ["second", 0],
    ["urgent", 1],
  ];
  await Promise.all(
    jobs.map(([name, priority]) => enqueue("book", async () => done.push(name), priority)),
  );
  expect(done).toEqual(["first", "urgent", "second"]);
});

test("a job that fails frees its slot", async () => {
  const enqueue = createFairQueue(2);
  await expect(enqueue("book", () => Promise.reject(new Error("crashed")), 0)).rejects.toThrow(
    "crashed",
  );
  expect(await enqueue("book", async () => "done", 0)).toBe("done");
});

test("an owner with too many jobs waiting is refused", async () => {
  const enqueue = createFairQueue(2);
  const jobs = Array.from({ length: 300 }, () => enqueue("book", hang, 0));
  await expect(Promise.all(jobs)).rejects.toMatchObject({ code: "engine_busy" });
});
