import { Refusal } from "@twinleaf/core/errors";
import fastify from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { LONGEST_UPLOAD_MS } from "../documents/storage";
import type { App } from "../services";
import type { Settings } from "../settings";
import { MINUTE_MS } from "../time";
import { addJsonParser, addValidator } from "./bodies";
import { sendError } from "./errorReplies";
import { loggingOptions, logRequest } from "./logging";

/** A phone that loses its network in mid-upload never says so. */
const LONGEST_SILENCE_MS = 5 * MINUTE_MS;

export function createApp(settings: Settings): App {
  const app = fastify({
    ...loggingOptions(settings),
    trustProxy: settings.TRUSTED_PROXIES,
    requestTimeout: LONGEST_UPLOAD_MS,
    connectionTimeout: LONGEST_SILENCE_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.addHook("onResponse", logRequest);
  addJsonParser(app);
  addValidator(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal("not_found", "There is no such route.");
  });
  return app.withTypeProvider<ZodTypeProvider>();
}
