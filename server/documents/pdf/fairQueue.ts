import { Refusal } from "@twinleaf/core/errors";
import PQueue from "p-queue";

const MAX_WAITING_JOBS = 200;
const RETRY_AFTER_SECONDS = 5;

export type FairQueue = <Result>(
  owner: string,
  job: () => Promise<Result>,
  priority: number,
) => Promise<Result>;

/**
 * Runs jobs in so many slots, of which one owner never takes the last. So a long import, or a
 * file that hangs, leaves room for everyone else. An owner's own jobs go by priority.
 */
export function createFairQueue(slots: number): FairQueue {
  const shared = new PQueue({ concurrency: slots });
  const lanes = new Map<string, PQueue>();

  function openLane(owner: string): PQueue {
    const lane = new PQueue({ concurrency: slots - 1 });
    lane.on("idle", () => lanes.delete(owner));
    lanes.set(owner, lane);
    return lane;
  }

  return async (owner, job, priority) => {
    if (shared.size + (lanes.get(owner)?.size ?? 0) >= MAX_WAITING_JOBS) {
      throw new Refusal(
        "engine_busy",
        "Too many pages are waiting to be read.",
        RETRY_AFTER_SECONDS,
      );
    }
    const lane = lanes.get(owner) ?? openLane(owner);
    return lane.add(() => shared.add(job), { priority });
  };
}
