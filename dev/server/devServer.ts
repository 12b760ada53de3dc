import { runServer } from "../../server/runServer";
import { readSettings, type Settings } from "../../server/settings";
import { createTranslationEngines } from "../../server/translation/createEngines";
import type { TranslationEngine, TranslationEngines } from "../../server/translation/engine";
import { allowBrowsers } from "./allowBrowsers";
import { createDatabaseIfMissing, DATABASE_URL } from "./databases";
import { startLlamaServer } from "./llamaServer";
import { STAND_IN_MARK, withStandIn } from "./standInEngine";
import { trustEveryPurchase } from "./trustEveryPurchase";

const TO_GET_MODELS = "go online, or put the models in MODELS_DIR";
const TO_GET_CHAT = "put llama.cpp's llama-server on the PATH, or set CHAT_URL";

/** The real server with the real engines, and the stand-in wherever one cannot be had. */
export async function runDevServer(): Promise<Settings> {
  const settings = readSettings({ LOG_LEVEL: "warn", ...process.env, DATABASE_URL });
  await createDatabaseIfMissing(DATABASE_URL);
  settings.CHAT_URL ??= await startLlamaServer(settings.CHAT_MODEL);

  const real = createTranslationEngines(settings, console.log);
  const translationEngines: TranslationEngines = {
    smart: orStandIn(real.smart, "Smart", TO_GET_MODELS),
    advanced: orStandIn(real.advanced, "Advanced", TO_GET_CHAT),
    visual: orStandIn(real.visual, "Visual", TO_GET_CHAT),
  };
  await runServer({
    settings,
    translationEngines,
    verifyPurchase: trustEveryPurchase,
    addPlugins: allowBrowsers,
  });
  return settings;
}

function orStandIn(engine: TranslationEngine, mode: string, remedy: string): TranslationEngine {
  return withStandIn(engine, (reason) => {
    console.warn(`${mode} gives sample text marked ${STAND_IN_MARK}: ${reason.message}`);
    console.warn(`For real translations, ${remedy}.`);
  });
}
