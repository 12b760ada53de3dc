export const STATUS_OF_ERROR = {
  invalid_request: 400,
  unknown_account: 401,
  quota_exceeded: 402,
  purchase_unverified: 403,
  not_found: 404,
  too_large: 413,
  too_many_pages: 413,
  storage_full: 413,
  unsupported_type: 415,
  cannot_open: 422,
  same_language: 422,
  unsupported_language: 422,
  rate_limited: 429,
  server_error: 500,
  engine_failed: 502,
  engine_unavailable: 503,
  engine_preparing: 503,
  engine_busy: 503,
  timeout: 504,
} as const;

export type ErrorCode = keyof typeof STATUS_OF_ERROR;

export interface ErrorReply {
  error: ErrorCode;
  message: string;
}

/** A request that was turned down. The app words the code itself; the message is for developers. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.name = "Refusal";
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
