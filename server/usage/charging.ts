import { setTimeout as sleep } from "node:timers/promises";
import type { Charge } from "@twinleaf/core/api";
import { Refusal } from "@twinleaf/core/errors";
import {
  type Attempt,
  freeReply,
  LEASE_MS,
  type Ledger,
  release,
  renew,
  reserve,
  settle,
} from "./ledger";

const RENEW_EVERY_MS = LEASE_MS / 3;
const ASK_AGAIN_AFTER_MS = 200;

export type Work<Result> = (signal: AbortSignal) => Promise<{ result: Result; isFree: boolean }>;

/** Runs the work and charges for it, unless another try at the same request has done so. */
export async function chargeFor<Result extends object>(
  ledger: Ledger,
  attempt: Attempt,
  deadline: AbortSignal,
  work: Work<Result>,
): Promise<Result & Charge> {
  let reservation = await reserve(ledger, attempt);
  while (reservation.state === "running") {
    await before(deadline, () => sleep(ASK_AGAIN_AFTER_MS));
    reservation = await reserve(ledger, attempt);
  }
  if (reservation.state === "finished") return reservation.reply as Result & Charge;

  // A renewal or release that cannot reach the database does no harm: the lease runs out.
  const renewal = setInterval(() => renew(ledger, attempt).catch(() => {}), RENEW_EVERY_MS);
  try {
    const { result, isFree } = await before(deadline, () => work(deadline));
    if (!isFree) return (await settle(ledger, attempt, result)) as Result & Charge;
    await release(ledger, attempt);
    return freeReply(result, reservation.unitsRemaining);
  } catch (error) {
    await release(ledger, attempt).catch(() => {});
    throw error;
  } finally {
    clearInterval(renewal);
  }
}

/** Gives up at the deadline, also on a task that does not heed it. */
function before<Result>(deadline: AbortSignal, task: () => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new Refusal("timeout", "The page took too long."));
    if (deadline.aborted) return giveUp();
    deadline.addEventListener("abort", giveUp);
    task()
      .then(resolve, reject)
      .finally(() => deadline.removeEventListener("abort", giveUp));
  });
}
