import { randomUUID } from "node:crypto";
import type { Block } from "@twinleaf/core/blocks";

export function paragraphs(...texts: string[]): Block[] {
  return texts.map((sourceText, order) => ({
    id: `b${order}`,
    kind: "paragraph",
    order,
    sourceText,
  }));
}

/** Never throws on a refusal. `body` is parsed JSON, or else a Buffer. */
export async function call(url: string, options: RequestInit = {}) {
  const response = await fetch(url, options);
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = bytes.length > 0 && response.headers.get("content-type")?.includes("json");
  const body = isJson ? JSON.parse(bytes.toString()) : bytes;
  return { status: response.status, headers: response.headers, body };
}

export function clientFor(url: string, accountId: string) {
  function send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const isBytes = body instanceof Uint8Array;
    const type = isBytes ? "application/octet-stream" : "application/json";
    return call(url + path, {
      method,
      headers: {
        authorization: `Bearer ${accountId}`,
        ...(body !== undefined && { "content-type": type }),
        ...headers,
      },
      body: isBytes ? (body as BodyInit) : JSON.stringify(body),
    });
  }

  function sendCharged(path: string, fields: object, key: string) {
    return send(
      "POST",
      path,
      { accountId, pageRef: "page-0", ...fields },
      { "idempotency-key": key },
    );
  }

  return {
    accountId,
    send,
    get: (path: string) => send("GET", path),
    upload: (file: Uint8Array) => send("POST", "/documents", file),
    usedUnits: async (): Promise<number> => (await send("GET", "/usage")).body.usedUnits,
    /** A Smart page from English to Portuguese, but for what `changes` says. */
    translate(changes: object = {}, key: string = randomUUID()) {
      const blocks = paragraphs("The house has two windows.");
      const page = { mode: "smart", sourceLang: "en", targetLang: "pt", blocks };
      return sendCharged("/translate", { ...page, context: [], glossary: [], ...changes }, key);
    },
    recognize(image: Buffer, changes: object = {}, key: string = randomUUID()) {
      return sendCharged("/ocr", { image: image.toString("base64"), ...changes }, key);
    },
  };
}

export type Client = ReturnType<typeof clientFor>;

export async function signUp(url: string): Promise<Client> {
  const { body } = await call(`${url}/accounts`, { method: "POST" });
  return clientFor(url, body.accountId);
}
