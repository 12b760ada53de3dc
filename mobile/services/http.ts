import { type ErrorCode, STATUS_OF_ERROR } from "@twinleaf/core/errors";
import { REQUEST_TIMEOUT_MS } from "@twinleaf/core/limits";
import { AxiosError, type AxiosInstance, type AxiosRequestConfig, isAxiosError } from "axios";
import { Failure } from "./failures";

/** Sends a request, and turns whatever goes wrong into a `Failure`. */
export async function send<Reply>(
  http: AxiosInstance,
  request: AxiosRequestConfig,
): Promise<Reply> {
  try {
    const response = await http.request<Reply>({
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      ...request,
    });
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    if (error.code === AxiosError.ETIMEDOUT) throw new Failure("timeout");
    if (!error.response) throw new Failure("offline");

    const { data, headers } = error.response;
    const isBinary = request.responseType === "arraybuffer";
    const body = isBinary ? new TextDecoder().decode(data) : JSON.stringify(data);
    throw new Failure(errorCodeIn(body), Number(headers["retry-after"]) || undefined);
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
