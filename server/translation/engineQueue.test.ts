import { expect, test } from "vitest";
import { createEngineQueue } from "./engineQueue";

const CAPACITY = 100;
const page = (isAhead = false, signal = new AbortController().signal) => ({ isAhead, signal });

/** A queue whose one slot is taken until `release`. */
function heldQueue(characters) {
  const queue = createEngineQueue(1, CAPACITY);
  const holder = page();
  const ran = [];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  queue.run(holder, characters, () => released);
  return {
    holder,
    ran,
    release,
    add: (job, name) => queue.run(job, 1, async () => ran.push(name)),
  };
}

test("the page that a reader waits for goes ahead of one being prepared", async () => {
  const { add, ran, release } = heldQueue(1);
  await Promise.all([add(page(true), "prepared"), add(page(), "awaited"), release()]);
  expect(ran).toEqual(["awaited", "prepared"]);
});

test("a page's second question goes ahead of a later page", async () => {
  const { add, holder, ran, release } = heldQueue(1);
  await Promise.all([add(page(), "later"), add(holder, "second question"), release()]);
  expect(ran).toEqual(["second question", "later"]);
});

test("a saturated engine refuses a new page at once", async () => {
  await expect(heldQueue(CAPACITY + 1).add(page())).rejects.toMatchObject({ code: "engine_busy" });
});

test("a page being prepared is refused sooner", async () => {
  await expect(heldQueue(CAPACITY - 1).add(page(true))).rejects.toMatchObject({
    code: "engine_busy",
  });
});

test("a page that was let in may finish however full the queue is", async () => {
  const { add, holder, ran, release } = heldQueue(CAPACITY + 1);
  await Promise.all([add(holder, "rest"), release()]);
  expect(ran).toEqual(["rest"]);
});

test("the waiting tasks of a page that was given up never run", async () => {
  const { add, ran, release } = heldQueue(1);
  const reader = new AbortController();
  await Promise.allSettled([add(page(false, reader.signal), "dropped"), reader.abort(), release()]);
  expect(ran).toEqual([]);
});
