import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { Database } from "./database/database";
import type { Storage } from "./documents/storage";
import type { WordWriter } from "./export/wordWriter";
import type { OcrEngine } from "./ocr/ocrEngine";
import type { Allowances, Settings } from "./settings";
import type { TranslationEngines } from "./translation/engine";
import type { Leases } from "./usage/leases";
import type { PurchaseVerifier } from "./usage/purchaseVerifier";

/** What an entry hands in. */
export interface ServerParts {
  settings: Settings;
  database: Database;
  translationEngines: TranslationEngines;
  ocrEngine: OcrEngine;
  verifyPurchase: PurchaseVerifier;
  /** Adds the entry's own plugins, which then see each request first. */
  addPlugins?: (app: App) => Promise<void>;
}

/** What the routes work with. */
export interface Services extends ServerParts {
  allowances: Allowances;
  leases: Leases;
  readers: Storage["readers"];
  wordWriter: WordWriter;
}

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
