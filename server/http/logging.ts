import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from "fastify";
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

export function loggingOptions(
  settings: Settings,
): Pick<FastifyServerOptions, "logger" | "logController"> {
  return {
    logger: { level: settings.LOG_LEVEL, serializers: { err: describeError } },
    logController: new LogController({ disableRequestLogging: true }),
  };
}

/** Unlike Fastify's own lines, this one holds nothing that a caller sent, nor their address. */
export async function logRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const facts = { status: reply.statusCode, milliseconds: Math.round(reply.elapsedTime) };
  reply.log.info(facts, `${request.method} ${request.routeOptions.url ?? "(no such route)"}`);
}
