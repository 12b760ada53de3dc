import { Refusal } from "@twinleaf/core/errors";
import type { FastifyReply } from "fastify";

/** For work that is of no use unless its reply arrives. */
export function whenCallerLeaves(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  reply.raw.on("close", () => controller.abort(new Refusal("invalid_request", "The caller left.")));
  return controller.signal;
}
