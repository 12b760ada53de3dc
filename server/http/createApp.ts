import { Refusal } from "@twinleaf/core/errors";
import fastify from "fastify";
import { validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import { LONGEST_UPLOAD_MS } from "../documents/storage";
import type { App } from "../services";
import type { Settings } from "../settings";
import { MINUTE_MS } from "../time";
import { sendError } from "./errorReplies";
import { loggerOptions } from "./logging";

/** A phone that loses its network in mid-upload never says so. */
const LONGEST_SILENCE_MS = 5 * MINUTE_MS;

export function createApp(settings: Settings): App {
  const app = fastify({
    logger: loggerOptions(settings),
    trustProxy: settings.TRUSTED_PROXIES,
    requestTimeout: LONGEST_UPLOAD_MS,
    connectionTimeout: LONGEST_SILENCE_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal("not_found", "There is no such route.");
  });
  // Phones' HTTP clients give a type even to an empty body, which no parser would accept.
  app.addHook("onRequest", async ({ headers }) => {
    const hasBody = Number(headers["content-length"]) > 0 || "transfer-encoding" in headers;
    if (!hasBody) delete headers["content-type"];
  });
  return app.withTypeProvider<ZodTypeProvider>();
}
