import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import { Refusal } from "@twinleaf/core/errors";
import type { FastifyInstance, FastifyRequest } from "fastify";

/** An IPv6 network counts as one address, since a device picks any address in it. */
export function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** Counted by account, so that a campus behind one address does not share one limit. */
export async function addRateLimit(app: FastifyInstance, requestsAMinute: number): Promise<void> {
  await app.register(rateLimit, {
    max: requestsAMinute,
    timeWindow: "1 minute",
    keyGenerator: (request) => request.account?.id ?? addressOf(request),
    errorResponseBuilder: () =>
      new Refusal("rate_limited", `The limit is ${requestsAMinute} requests a minute.`),
  });
}
