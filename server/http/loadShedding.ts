import { finished } from "node:stream";
import { Refusal } from "@twinleaf/core/errors";
import { MEGABYTE } from "@twinleaf/core/limits";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Settings } from "../settings";

const RETRY_AFTER_SECONDS = 5;

/** A body that is held in memory counts as a further request for each half megabyte. */
function weightOf({ headers, routeOptions }: FastifyRequest): number {
  const bytes = Math.min(Number(headers["content-length"] ?? 0), routeOptions.bodyLimit);
  return 1 + Math.floor(bytes / (MEGABYTE / 2));
}

/** A process that has all it can serve in time refuses more at once, before it reads the body. */
export function addLoadShedding(app: FastifyInstance, { REQUESTS_AT_ONCE }: Settings): void {
  let load = 0;
  app.addHook("preParsing", async (request, reply) => {
    if (request.routeOptions.config.isPublic) return;
    const weight = weightOf(request);
    // Large bodies get half of the room, so that slow photo uploads never keep out pages.
    if (load >= (weight > 1 ? REQUESTS_AT_ONCE / 2 : REQUESTS_AT_ONCE)) {
      throw new Refusal("engine_busy", "The server has too much to do.", RETRY_AFTER_SECONDS);
    }
    load += weight;
    finished(reply.raw, () => (load -= weight));
  });
}
