// How a charged HTTP request is read: which request it is a try at, and how long it may take.
import { createHash, randomUUID } from "node:crypto";
import type { OcrRequest, TranslateRequest } from "@twinleaf/core/api";
import { Refusal } from "@twinleaf/core/errors";
import type { FastifyReply, FastifyRequest } from "fastify";
import { accountOf } from "../accounts/signIn";
import type { Settings } from "../settings";
import type { Attempt } from "./ledger";

type ChargedRequest = FastifyRequest & { body: OcrRequest | TranslateRequest };

export function attemptOf(request: ChargedRequest, mode: Attempt["mode"], units: number): Attempt {
  const { id: accountId } = accountOf(request);
  if (request.body.accountId.toLowerCase() !== accountId) {
    throw new Refusal("invalid_request", "The body's accountId is not the one that signed in.");
  }
  const { pageRef } = request.body;
  if (pageRef.includes("\0")) throw new Refusal("invalid_request", "A pageRef cannot hold U+0000.");
  return {
    attemptId: randomUUID(),
    requestId: requestIdOf(request, mode),
    accountId,
    pageRef,
    mode,
    units,
  };
}

/**
 * The body counts as well as the key, so a key can never fetch the reply to another request.
 * A Retry may come with more urgency, more context or a scan's language, and is still the same.
 */
function requestIdOf({ headers, body }: ChargedRequest, mode: Attempt["mode"]): string {
  const key = headers["idempotency-key"] || randomUUID();
  const sourceLang = mode === "ocr" ? undefined : body.sourceLang;
  const meaning = { ...body, sourceLang, isAhead: undefined, context: undefined };
  return createHash("sha256")
    .update(JSON.stringify([key, meaning]))
    .digest("base64url");
}

/** Counted from the request's first byte, since the app's clock also runs while it uploads. */
export function deadlineOf(reply: FastifyReply, settings: Settings): AbortSignal {
  return AbortSignal.timeout(Math.max(0, settings.PAGE_TIMEOUT_MS - Math.round(reply.elapsedTime)));
}
