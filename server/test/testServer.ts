import { allowBrowsers } from "../../dev/server/allowBrowsers";
import { createStandInEngine } from "../../dev/server/standInEngine";
import { trustEveryPurchase } from "../../dev/server/trustEveryPurchase";
import { buildServer } from "../buildServer";
import { openDatabase } from "../database/database";
import { createTesseractEngine } from "../ocr/tesseractEngine";
import type { ServerParts } from "../services";
import { readSettings } from "../settings";
import { signUp } from "./client";
import { inEveryMode } from "./engines";
import { createScratch } from "./scratch";
import type { GivenSettings } from "./serverProcess";

export type TestServerOptions = Partial<Omit<ServerParts, "settings" | "database">> & {
  settings?: GivenSettings;
};

/** The real server on a free port, with an empty database and files folder of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const scratch = await createScratch();
  try {
    const settings = readSettings({ ...scratch.settings, LOG_LEVEL: "error", ...options.settings });
    const database = await openDatabase(settings.DATABASE_URL);
    const app = await buildServer({
      settings,
      database,
      translationEngines: options.translationEngines ?? inEveryMode(createStandInEngine()),
      ocrEngine: options.ocrEngine ?? (await createTesseractEngine()),
      verifyPurchase: options.verifyPurchase ?? trustEveryPurchase,
      addPlugins: allowBrowsers,
    });
    const url = await app.listen({ host: settings.HOST, port: settings.PORT });
    const close = () => app.close().finally(scratch.remove);
    return { url, app, settings, database, signUp: () => signUp(url), close };
  } catch (error) {
    await scratch.remove();
    throw error;
  }
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
