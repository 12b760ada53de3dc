import { listTerms } from "@/database/glossary";
import { type Errand, finishErrand, newestErrand, queueGlossaryCopy } from "@/database/outbox";
import { refreshEntitlement } from "@/features/billing/entitlement";
import { resumeImports } from "@/features/importing/runImport";
import { failureCodeOf } from "@/services/failures";
import type { Services } from "@/services/services";
import { singleFlight } from "@/services/singleFlight";
import { setOnline, useActivity } from "@/stores/activityStore";

const RECHECK_EVERY_MS = 5000;
const SYNC_EVERY_MS = 60_000;

const oneRunAtATime = singleFlight<void>();

async function runErrand({ backend, database }: Services, errand: Errand): Promise<void> {
  if (errand.errand === "copyGlossary") {
    await backend.putGlossary({ entries: await listTerms(database) });
    return;
  }
  await backend.deleteDocument(errand.serverDocId).catch((error) => {
    if (failureCodeOf(error) !== "not_found") throw error;
  });
}

function emptyOutbox(services: Services): Promise<void> {
  return oneRunAtATime("outbox", async () => {
    let errand = await newestErrand(services.database);
    while (errand) {
      await runErrand(services, errand);
      await finishErrand(services.database, errand);
      errand = await newestErrand(services.database);
    }
  });
}

/** Nobody waits for this work, and whatever fails of it is still due at the next sync. */
function inBackground(work: () => Promise<void>): void {
  if (!useActivity.getState().isOnline) return;
  work().catch((error) => {
    if (failureCodeOf(error) === "offline") setOnline(false);
  });
}

function syncWithServer(services: Services): void {
  inBackground(() => refreshEntitlement(services));
  inBackground(() => emptyOutbox(services));
  inBackground(() => resumeImports(services));
}

/** Syncs now and whenever there is cause to, until the returned function is called. */
export function keepInSync(services: Services): () => void {
  const { backend, database, network } = services;
  const recheckTimer = setInterval(async () => {
    if (!useActivity.getState().isOnline && (await network.check())) setOnline(true);
  }, RECHECK_EVERY_MS);
  const syncTimer = setInterval(() => syncWithServer(services), SYNC_EVERY_MS);

  const stops = [
    () => clearInterval(syncTimer),
    () => clearInterval(recheckTimer),
    network.watch(setOnline),
    useActivity.subscribe((now, before) => {
      if (now.isOnline && !before.isOnline) syncWithServer(services);
    }),
    database.onChange((topics) => {
      if (topics.includes("outbox")) inBackground(() => emptyOutbox(services));
    }),
    backend.account.onReplaced(() => {
      void queueGlossaryCopy(database);
      inBackground(() => refreshEntitlement(services));
    }),
  ];
  syncWithServer(services);
  return () => stops.forEach((stop) => stop());
}
