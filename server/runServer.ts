import { buildServer } from "./buildServer";
import { openDatabase } from "./database/database";
import { describeMissingLanguages } from "./ocr/missingLanguages";
import { createTesseractEngine } from "./ocr/tesseractEngine";
import type { ServerParts } from "./services";
import { SetupError } from "./setupError";

/** Serves until SIGINT or SIGTERM, then lets the requests in hand finish and ends the process. */
export async function runServer(parts: Omit<ServerParts, "database" | "ocrEngine">): Promise<void> {
  const { DATABASE_URL, HOST, PORT } = parts.settings;
  const database = await openDatabase(DATABASE_URL);
  const ocrEngine = await createTesseractEngine();
  const missingLanguages = describeMissingLanguages(ocrEngine);
  if (missingLanguages) console.warn(missingLanguages);

  const app = await buildServer({ ...parts, database, ocrEngine });
  const address = await app.listen({ host: HOST, port: PORT }).catch((cause) => {
    throw new SetupError(`Cannot listen on ${HOST}:${PORT} (${cause.code}): set PORT or HOST.`);
  });
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => app.close().then(() => process.exit()));
  }
  console.log(`Twinleaf's server is listening at ${address}`);
}
