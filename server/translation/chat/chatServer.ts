import { Refusal } from "@twinleaf/core/errors";
import OpenAI, { APIConnectionError, APIError } from "openai";
import type { ChatCompletionMessageParam } from "openai/resources";

const STATUS_TIMEOUT_MS = 1500;
const REPLY_TIMEOUT_MS = 180_000;
const RETRY_SECONDS = 5;

export interface ChatServerOptions {
  url: string;
  model: string;
  apiKey?: string;
}

export interface ChatServer {
  /** Whether it answers at all, if only to say that its model is loading. */
  isUp(): Promise<boolean>;
  /** The model's reply; empty where it was cut off. */
  complete(
    messages: ChatCompletionMessageParam[],
    maxTokens: number,
    signal: AbortSignal,
  ): Promise<string>;
}

/** A self-hosted server that speaks the OpenAI-compatible chat protocol. */
export function connectToChatServer({ url, model, apiKey }: ChatServerOptions): ChatServer {
  // Every option that the package would otherwise take from an OPENAI_ variable is set here.
  const client = new OpenAI({
    baseURL: url,
    apiKey: apiKey ?? "none",
    organization: null,
    project: null,
    logLevel: "off",
    maxRetries: 1,
    timeout: REPLY_TIMEOUT_MS,
  });

  return {
    isUp: () =>
      client.models.list({ timeout: STATUS_TIMEOUT_MS, maxRetries: 0 }).then(
        () => true,
        (error: unknown) => refusalFor(error).code === "engine_preparing",
      ),

    async complete(messages, maxTokens, signal) {
      try {
        const { choices } = await client.chat.completions.create(
          { model, messages, max_tokens: maxTokens, temperature: 0, reasoning_effort: "none" },
          { signal },
        );
        return choices[0].finish_reason === "length" ? "" : (choices[0].message.content ?? "");
      } catch (error) {
        signal.throwIfAborted();
        throw refusalFor(error);
      }
    },
  };
}

/** The server's own message is left out, since it may quote the document. */
function refusalFor(error: unknown): Refusal {
  if (error instanceof APIConnectionError) {
    return new Refusal("engine_unavailable", "The chat server at CHAT_URL does not answer.");
  }
  if (!(error instanceof APIError)) {
    return new Refusal("engine_failed", "The chat server's reply could not be read.");
  }
  switch (error.status) {
    case 401:
    case 403:
    case 404:
      return new Refusal(
        "engine_unavailable",
        `The chat server answered ${error.status}. Check CHAT_URL, CHAT_MODEL and CHAT_API_KEY.`,
      );
    case 429:
      return new Refusal("engine_busy", "The chat server is busy.", RETRY_SECONDS);
    case 503:
      return new Refusal("engine_preparing", "The chat model is loading.", RETRY_SECONDS);
    default:
      return new Refusal("engine_failed", `The chat server answered ${error.status}.`);
  }
}
