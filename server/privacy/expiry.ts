import type { FastifyInstance } from "fastify";
import { removeExpiredSignUps } from "../accounts/signUps";
import { removeExpiredDocuments, type Storage } from "../documents/storage";
import { MINUTE_MS } from "../time";
import { removeExpiredRequests } from "../usage/ledger";
import { removeExpiredParts } from "../usage/unfinishedPages";

const SWEEP_EVERY_MS = 10 * MINUTE_MS;

export async function removeExpired(storage: Storage): Promise<void> {
  await removeExpiredRequests(storage.database);
  await removeExpiredParts(storage.database);
  await removeExpiredSignUps(storage.database);
  await removeExpiredDocuments(storage);
}

/** Every process sweeps, at its start and then regularly. Two that overlap do no harm. */
export function addExpiry(app: FastifyInstance, storage: Storage): void {
  function sweep(): Promise<void> {
    return removeExpired(storage).catch((err) => app.log.error({ err }, "A sweep failed"));
  }
  let latestSweep = sweep();
  const timer = setInterval(() => (latestSweep = sweep()), SWEEP_EVERY_MS);
  app.addHook("onClose", async () => {
    clearInterval(timer);
    await latestSweep;
  });
}
