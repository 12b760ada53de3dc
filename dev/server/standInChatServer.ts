import Fastify from "fastify";
import { SIGHT_TEST } from "../../server/translation/chat/sightTest";

type Part = { type: "text"; text: string } | { type: "image_url"; image_url: { url: string } };

export interface ChatRequest {
  model: string;
  max_tokens?: number;
  messages: { role: string; content: string | Part[] }[];
}

export interface ChatBehaviour {
  /** The model's reply to the passage at the end of the last message. */
  reply(passage: string): string | Promise<string>;
  finishReason: "stop" | "length";
  /** With a text-only model, llama.cpp fails on an image and Ollama ignores it. */
  images: "reads" | "fails" | "ignores";
  /** Answers every request with this status, such as 503 while a model loads. */
  status?: number;
  apiKey?: string;
}

export interface StandInChatServer {
  url: string;
  /** May be changed while the server runs. */
  behaviour: ChatBehaviour;
  /** Every request for a translation so far. */
  requests: ChatRequest[];
  close(): Promise<void>;
}

/** Speaks as much of the OpenAI-compatible chat protocol as our engine uses, with no model. */
export async function startStandInChatServer(
  given: Pick<ChatBehaviour, "reply"> & Partial<ChatBehaviour>,
): Promise<StandInChatServer> {
  const behaviour: ChatBehaviour = { finishReason: "stop", images: "reads", ...given };
  const requests: ChatRequest[] = [];
  const app = Fastify({ forceCloseConnections: true });

  app.addHook("onRequest", async ({ headers }, reply) => {
    const { apiKey } = behaviour;
    const status = apiKey && headers.authorization !== `Bearer ${apiKey}` ? 401 : behaviour.status;
    if (status) return reply.code(status).send({ error: { code: status, message: "Refused" } });
  });

  app.get("/v1/models", async () => ({ object: "list", data: [] }));

  app.post<{ Body: ChatRequest }>("/v1/chat/completions", async ({ body }) => {
    const hasImage = body.messages.some(({ content }) => Array.isArray(content));
    if (hasImage && behaviour.images === "fails") throw new Error("This model takes no images");

    const { content } = body.messages[body.messages.length - 1];
    const isSightTest = Array.isArray(content);
    if (isSightTest)
      return completion(behaviour.images === "reads" ? SIGHT_TEST.answer : "42", "stop");
    requests.push(body);
    const passage = /: (.*)\n.*:$/.exec(content)?.[1] ?? "";
    return completion(await behaviour.reply(passage), behaviour.finishReason);
  });

  const address = await app.listen({ host: "127.0.0.1", port: 0 });
  return { url: `${address}/v1`, behaviour, requests, close: () => app.close() };
}

function completion(content: string, finishReason: string): object {
  return { choices: [{ message: { role: "assistant", content }, finish_reason: finishReason }] };
}
