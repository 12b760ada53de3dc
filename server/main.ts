import { runServer } from "./runServer";
import { readSettings } from "./settings";
import { exitOnSetupError } from "./setupError";
import { createTranslationEngines } from "./translation/createEngines";
import { refuseEveryPurchase } from "./usage/purchaseVerifier";

try {
  const settings = readSettings(process.env);
  const translationEngines = createTranslationEngines(settings, console.log);
  await runServer({ settings, translationEngines, verifyPurchase: refuseEveryPurchase });
} catch (error) {
  exitOnSetupError(error);
}
