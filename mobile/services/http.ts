import { type ErrorCode, STATUS_OF_ERROR } from "@twinleaf/core/errors";
import { REQUEST_TIMEOUT_MS } from "@twinleaf/core/limits";
import { type AxiosInstance, type AxiosRequestConfig, isAxiosError } from "axios";
import { Failure } from "./failures";

/** Sends a request, and turns whatever goes wrong into a `Failure`. */
export async function send<Reply>(
  http: AxiosInstance,
  request: AxiosRequestConfig,
): Promise<Reply> {
  // Android reports axios's own timeout as a lost connection, so the time is kept here.
  const { timeout = REQUEST_TIMEOUT_MS, ...rest } = request;
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeout);
  try {
    return (await http.request<Reply>({ ...rest, signal: deadline.signal })).data;
  } catch (error) {
    if (deadline.signal.aborted) throw new Failure("timeout");
    if (!isAxiosError(error)) throw error;
    if (!error.response) throw new Failure("offline");

    const { data, headers } = error.response;
    const isBinary = request.responseType === "arraybuffer";
    const body = isBinary ? new TextDecoder().decode(data) : JSON.stringify(data);
    throw new Failure(errorCodeIn(body), Number(headers["retry-after"]) || undefined);
  } finally {
    clearTimeout(timer);
  }
}

export function errorCodeIn(body: string): ErrorCode {
  try {
    const { error } = JSON.parse(body);
    return error in STATUS_OF_ERROR ? error : "server_error";
  } catch {
    // A proxy in front of the server answers with a page of its own.
    return "server_error";
  }
}
