// The backend in memory, for tests of the app. It runs under Babel too, so it imports only core.
import { type ErrorCode, Refusal, STATUS_OF_ERROR } from "@twinleaf/core/errors";
import { ACCOUNT_ROUTES, PUBLIC_ROUTES } from "./standInRoutes";
import { createState, type StandInRequest, type StandInState } from "./standInState";

export interface StandInResponse {
  status: number;
  /** JSON as a value, or a file's bytes. */
  body: unknown;
}

export interface StandInServer {
  handle(request: StandInRequest): StandInResponse;
  /** Every request that it got, oldest first. */
  requests: StandInRequest[];
  /** A test reads and sets this freely. */
  state: StandInState;
  /** Refuses the paths that start so, until it is called with null. `server_error` is the 500. */
  failWith(code: ErrorCode | null, paths?: string[]): void;
}

const CHARGED_PATHS = ["/translate", "/ocr"];

export function createStandInServer(): StandInServer {
  const state = createState();
  const requests: StandInRequest[] = [];
  let failure: { code: ErrorCode; paths: string[] } | null = null;

  function handle(request: StandInRequest): StandInResponse {
    requests.push(request);
    try {
      if (failure?.paths.some((path) => request.path.startsWith(path))) {
        throw new Refusal(failure.code, "The stand-in was switched to fail.");
      }
      const body = answer(state, request);
      return { status: body === undefined ? 204 : 200, body };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return {
        status: STATUS_OF_ERROR[error.code],
        body: { error: error.code, message: error.message },
      };
    }
  }

  return {
    handle,
    requests,
    state,
    failWith(code, paths = CHARGED_PATHS) {
      failure = code && { code, paths };
    },
  };
}

function answer(state: StandInState, request: StandInRequest): unknown {
  const [path, search] = request.path.split("?");
  const route = `${request.method.toUpperCase().replace("HEAD", "GET")} ${path}`;
  if (route in PUBLIC_ROUTES) return PUBLIC_ROUTES[route](state);

  for (const [pattern, handler] of Object.entries(ACCOUNT_ROUTES)) {
    const params = route.match(`^${pattern.replace(/:\w+/g, "([^/]+)")}$`)?.slice(1);
    if (!params) continue;
    const account = state.accounts.find(
      ({ id }) => header(request, "authorization") === `Bearer ${id}`,
    );
    if (!account) throw new Refusal("unknown_account", "The stand-in has no such account.");
    const key = header(request, "idempotency-key");
    return handler({
      state,
      account,
      params,
      key,
      query: new URLSearchParams(search),
      body: request.body,
    });
  }
  throw new Refusal("not_found", "There is no such route.");
}

function header({ headers }: StandInRequest, name: string): unknown {
  return Object.entries(headers).find(([given]) => given.toLowerCase() === name)?.[1];
}
