import { Refusal } from "@twinleaf/core/errors";
import { REQUEST_TIMEOUT_MS } from "@twinleaf/core/limits";
import sharp from "sharp";
import type { ChatServer } from "./chatServer";
import { pictureMessage } from "./prompt";

export const SIGHT_TEST = {
  question: "Which number is in the picture? Reply with its digits alone.",
  answer: "4717",
};

/** The answer in strokes, since a server may have no fonts. */
const PICTURE = `<svg xmlns="http://www.w3.org/2000/svg" width="336" height="168">
  <rect width="336" height="168" fill="white"/>
  <path fill="none" stroke="black" stroke-width="10" stroke-linejoin="round" stroke-linecap="round"
    d="M76 124V44L36 102H90 M112 44H160L128 124 M186 60L208 44V124 M244 44H292L260 124"/>
</svg>`;
const MAX_ANSWER_TOKENS = 32;

/**
 * Whether the model reads a number back from a picture. Asking is the only way to know: given an
 * image for a text-only model, llama.cpp fails, but Ollama ignores it and answers all the same.
 */
export async function readsImages(server: ChatServer): Promise<boolean> {
  const jpeg = await sharp(Buffer.from(PICTURE)).jpeg().toBuffer();
  const messages = [pictureMessage(jpeg, SIGHT_TEST.question)];
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const reply = await server.complete(messages, MAX_ANSWER_TOKENS, signal);
    return reply.replace(/\D/g, "").includes(SIGHT_TEST.answer);
  } catch (error) {
    if (error instanceof Refusal && error.code === "engine_failed") return false;
    throw error;
  }
}
