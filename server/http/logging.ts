import type { FastifyRequest, FastifyServerOptions } from "fastify";
import type { Settings } from "../settings";

type LoggedError = { type: string; message: string; stack: string };

/** An error's message can quote a document or a query's values, so its code and frames stand in. */
function describeError(error: Error & { code?: string }): LoggedError {
  const cause = error.cause instanceof Error ? describeError(error.cause).message : undefined;
  const lines = (error.stack ?? "").replace(error.message, "").split("\n");
  return {
    type: error.constructor.name,
    message: error.code ?? cause ?? error.name,
    stack: lines.filter((line) => line.startsWith("    at ")).join("\n"),
  };
}

/** Logs name the route, and nothing that a caller sent. */
export function loggerOptions(settings: Settings): FastifyServerOptions["logger"] {
  return {
    level: settings.LOG_LEVEL,
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      err: describeError,
    },
  };
}
