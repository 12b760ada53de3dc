import type { Capabilities } from "@twinleaf/core/api";
import { LANGUAGE_CODES } from "@twinleaf/core/languages";
import { MODES } from "@twinleaf/core/units";
import type { App, Services } from "../services";

export function addStatusRoutes(app: App, services: Services): void {
  const { database, translationEngines, ocrEngine, allowances } = services;

  // Every phone polls this to learn whether it is online, so it is neither limited nor logged.
  app.get(
    "/health",
    { config: { isPublic: true, rateLimit: false }, logLevel: "silent" },
    async () => {
      await database.execute("select 1");
      return { status: "ok" };
    },
  );

  app.get("/capabilities", { config: { isPublic: true } }, async (): Promise<Capabilities> => {
    const available = await Promise.all(
      MODES.map((mode) => translationEngines[mode].isAvailable()),
    );
    return {
      modes: MODES.filter((_, index) => available[index]),
      languages: LANGUAGE_CODES,
      ocrLanguages: ocrEngine.languages,
      allowances,
    };
  });
}
