import { setTimeout } from "node:timers/promises";
import { Refusal } from "@twinleaf/core/errors";
import { LRUCache } from "lru-cache";
import { toUprightJpeg } from "../../images/uprightJpeg";
import { textLength } from "../../language/textLength";
import type { TranslationEngines, TranslationJob } from "../engine";
import { createEngineQueue } from "../engineQueue";
import { type ChatServerOptions, connectToChatServer } from "./chatServer";
import { cleanReply } from "./cleanReply";
import { keepingLateReplies } from "./lateReplies";
import { messagesFor } from "./prompt";
import { readsImages } from "./sightTest";

/** About what a GPU gets through before the app gives up. */
const MAX_WAITING_CHARACTERS_A_SLOT = 8000;
const MAX_IMAGE_SIDE = 1280;
/** The server may come back with another model, so the test is taken again. */
const SIGHT_TEST_TTL_MS = 60_000;
const SIGHT_TEST_PATIENCE_MS = 1500;

export interface ChatOptions extends ChatServerOptions {
  /** How many requests the chat server works on at once. */
  concurrency: number;
}

/** Advanced and Visual: one language model, asked for one block a request. */
export function createChatEngines(options: ChatOptions): Omit<TranslationEngines, "smart"> {
  const server = connectToChatServer(options);
  const { concurrency, model } = options;
  const queue = createEngineQueue(concurrency, concurrency * MAX_WAITING_CHARACTERS_A_SLOT);
  const askPatiently = keepingLateReplies();
  const sightTests = new LRUCache<string, boolean>({
    max: 1,
    ttl: SIGHT_TEST_TTL_MS,
    allowStale: true,
    fetchMethod: () => readsImages(server),
  });

  function translate(job: TranslationJob, pageJpeg?: Buffer): Promise<string[]> {
    const translating = job.texts.map((text) =>
      queue.run(job, text.length, async () => {
        const messages = messagesFor(text, job, pageJpeg);
        const reply = await askPatiently(messages, job.signal, (signal) =>
          server.complete(messages, maxTokensFor(text), signal),
        );
        return cleanReply(reply, text);
      }),
    );
    return Promise.all(translating);
  }

  async function translateWithImage(job: TranslationJob): Promise<string[]> {
    if (!job.image) throw new Refusal("invalid_request", "Visual needs the page's image.");
    if (!(await sightTests.forceFetch(model))) {
      throw new Refusal("engine_unavailable", "Visual needs a CHAT_MODEL that reads images.");
    }
    return translate(job, await pageJpegOf(job.image));
  }

  async function isKnownToReadImages(): Promise<boolean> {
    const patience = setTimeout(SIGHT_TEST_PATIENCE_MS, false, { ref: false });
    return Promise.race([sightTests.forceFetch(model).catch(() => false), patience]);
  }

  const close = async (): Promise<void> => {};
  return {
    advanced: { reads: "blocks", isAvailable: server.isUp, translate, close },
    visual: {
      reads: "blocks",
      isAvailable: async () => (await server.isUp()) && isKnownToReadImages(),
      translate: translateWithImage,
      close,
    },
  };
}

const pageJpegs = new WeakMap<Buffer, Promise<Buffer>>();

/** Scaled once a page, though each of its blocks is a job. */
function pageJpegOf(image: Buffer): Promise<Buffer> {
  const jpeg = pageJpegs.get(image) ?? toUprightJpeg(image, MAX_IMAGE_SIDE);
  pageJpegs.set(image, jpeg);
  return jpeg;
}

/** Room for Thai, which some models spell out nearly letter by letter; yet a loop ends soon. */
function maxTokensFor(text: string): number {
  return 32 + Math.max(text.length, textLength(text));
}
