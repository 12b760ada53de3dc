import { addAccountRoutes } from "./accounts/routes";
import { addSignIn } from "./accounts/signIn";
import { createDocxReader } from "./documents/docx/docxReader";
import { createPdfReader } from "./documents/pdf/pdfReader";
import { addDocumentRoutes } from "./documents/routes";
import { prepareFilesFolder } from "./documents/storage";
import { addExportRoutes } from "./export/routes";
import { createWordWriter } from "./export/wordWriter";
import { addGlossaryRoutes } from "./glossary/routes";
import { createApp } from "./http/createApp";
import { addGentleClose } from "./http/gentleClose";
import { addLoadShedding } from "./http/loadShedding";
import { addRateLimit } from "./http/rateLimit";
import { addOcrRoutes } from "./ocr/routes";
import { addExpiry } from "./privacy/expiry";
import { addPrivacyRoutes } from "./privacy/routes";
import type { App, ServerParts, Services } from "./services";
import { allowancesOf } from "./settings";
import { addStatusRoutes } from "./status/routes";
import { addTranslationRoutes } from "./translation/routes";
import { keepLeases } from "./usage/leases";
import { addUsageRoutes } from "./usage/routes";

/** Closing the server also closes the parts that it was handed. */
export async function buildServer(parts: ServerParts): Promise<App> {
  const { settings, database } = parts;
  await prepareFilesFolder(settings.FILES_DIR);
  const allowances = allowancesOf(settings);
  const services: Services = {
    ...parts,
    allowances,
    leases: keepLeases({ database, allowances }),
    readers: { pdf: createPdfReader(), docx: createDocxReader() },
    wordWriter: createWordWriter(),
  };

  const app = createApp(settings);
  await parts.addPlugins?.(app);
  // Closing hooks run last to first, so the services outlive all that uses them.
  app.addHook("onClose", () => closeServices(services));
  addGentleClose(app);
  addExpiry(app, services);
  addSignIn(app, database);
  addLoadShedding(app, settings);
  await addRateLimit(app, settings.REQUESTS_A_MINUTE);

  addStatusRoutes(app, services);
  addAccountRoutes(app, services);
  addUsageRoutes(app, services);
  addGlossaryRoutes(app, services);
  addDocumentRoutes(app, services);
  addOcrRoutes(app, services);
  addTranslationRoutes(app, services);
  addExportRoutes(app, services);
  addPrivacyRoutes(app, services);
  return app;
}

async function closeServices(services: Services): Promise<void> {
  const { readers, wordWriter, ocrEngine, translationEngines, leases, database } = services;
  const engines = new Set(Object.values(translationEngines));
  const closable = [...Object.values(readers), wordWriter, ocrEngine, ...engines, leases];
  await Promise.all(closable.map((service) => service.close()));
  await database.$client.end();
}
