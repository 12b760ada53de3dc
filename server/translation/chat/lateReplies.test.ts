import { expect, test, vi } from "vitest";
import { keepingLateReplies } from "./lateReplies";

const TIMED_OUT = new DOMException("Too slow", "TimeoutError");

/** Asks in a try that ends for the reason, and gives the reply that the next try gets. */
function secondReply(firstAsk, reason) {
  const askPatiently = keepingLateReplies();
  const firstTry = new AbortController();
  askPatiently("question", firstTry.signal, firstAsk).catch(() => {});
  firstTry.abort(reason);
  return askPatiently("question", new AbortController().signal, async () => "fresh");
}

test("after a timeout, the next try takes the earlier question's reply", async () => {
  expect(await secondReply(async () => "late", TIMED_OUT)).toBe("late");
});

test("a question runs on after its page has timed out", async () => {
  const ask = vi.fn(async () => "late");
  await secondReply(ask, TIMED_OUT);
  expect(ask.mock.lastCall[0].aborted).toBe(false);
});

test("after any other failure, the next try asks afresh", async () => {
  expect(await secondReply(async () => "late", new Error("A bad reply"))).toBe("fresh");
});

test("a question that failed meanwhile is asked afresh", async () => {
  expect(await secondReply(() => Promise.reject(new Error("Down")), TIMED_OUT)).toBe("fresh");
});
