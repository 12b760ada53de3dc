import { setTimeout as sleep } from "node:timers/promises";
import type { Charge } from "@twinleaf/core/api";
import { Refusal } from "@twinleaf/core/errors";
import type { Leases } from "./leases";
import { type Attempt, freeReply, type Ledger, release, reserve, settle } from "./ledger";

const ASK_AGAIN_AFTER_MS = 200;

export type Work<Result> = (signal: AbortSignal) => Promise<{ result: Result; isFree: boolean }>;

/** Runs the work and charges for it, unless another try at the same request has done so. */
export async function chargeFor<Result extends object>(
  ledger: Ledger & { leases: Leases },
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

  ledger.leases.running.add(attempt);
  try {
    const { result, isFree } = await before(deadline, () => work(deadline));
    if (!isFree) return (await settle(ledger, attempt, result)) as Result & Charge;
    await release(ledger, attempt);
    return freeReply(result, reservation.unitsRemaining);
  } catch (error) {
    // If the database is away, the lease runs out instead.
    await release(ledger, attempt).catch(() => {});
    throw error;
  } finally {
    ledger.leases.running.delete(attempt);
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
