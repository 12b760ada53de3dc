import { setTimeout as sleep } from "node:timers/promises";
import { runServer } from "../runServer";
import { readSettings } from "../settings";
import { refuseEveryPurchase } from "../usage/purchaseVerifier";
import { standInAfter } from "./engines";

const delayMs = Number(process.env.ENGINE_DELAY_MS ?? 0);

await runServer({
  settings: readSettings(process.env),
  translationEngines: standInAfter(() => sleep(delayMs)),
  verifyPurchase: refuseEveryPurchase,
});
