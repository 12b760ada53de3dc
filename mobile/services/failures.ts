import type { ErrorCode } from "@twinleaf/core/errors";

/** The server's codes and the phone's own. Each has its wording under `failures` in i18n/. */
export type FailureCode =
  | ErrorCode
  | "offline"
  | "upload_interrupted"
  | "file_too_large"
  | "no_text_found"
  | "permission_denied"
  | "store_unavailable"
  | "unexpected";

export class Failure extends Error {
  readonly code: FailureCode;
  readonly retryAfterSeconds?: number;

  constructor(code: FailureCode, retryAfterSeconds?: number) {
    super(code);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function failureCodeOf(error: unknown): FailureCode {
  return error instanceof Failure ? error.code : "unexpected";
}
