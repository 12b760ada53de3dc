import { availableParallelism } from "node:os";
import { Refusal } from "@twinleaf/core/errors";
import { z } from "zod";
import { createBergamotEngine } from "./bergamot/bergamotEngine";
import { MOZILLA_REGISTRY_URL } from "./bergamot/registry";
import { createChatEngines } from "./chat/chatEngines";
import type { TranslationEngine, TranslationEngines } from "./engine";

const DEFAULT_CHAT_MODEL = "IndexTeam/Index-Translate-2B-GGUF:Q4_K_M";
/** Each thread holds its own copy of the models. */
const MAX_DEFAULT_THREADS = 4;

const httpUrl = z.url({ protocol: /^https?$/ });
const count = z.coerce.number().int().min(1);

export const engineSettingsSchema = z.object({
  MODELS_DIR: z.string().min(1).default("data/models"),
  MODEL_REGISTRY_URL: httpUrl.default(MOZILLA_REGISTRY_URL),
  SMART_THREADS: count.default(Math.min(availableParallelism(), MAX_DEFAULT_THREADS)),
  CHAT_URL: httpUrl.optional(),
  CHAT_MODEL: z.string().min(1).default(DEFAULT_CHAT_MODEL),
  CHAT_API_KEY: z.string().min(1).optional(),
  CHAT_CONCURRENCY: count.default(4),
});
export type EngineSettings = z.infer<typeof engineSettingsSchema>;

const NO_CHAT_SERVER: TranslationEngine = {
  reads: "blocks",
  isAvailable: async () => false,
  translate: async () => {
    throw new Refusal("engine_unavailable", "Advanced and Visual need a chat server at CHAT_URL.");
  },
  close: async () => {},
};

/** The real engine of each mode. `onProgress` gets lines for the terminal about model downloads. */
export function createTranslationEngines(
  settings: EngineSettings,
  onProgress: (line: string) => void = () => {},
): TranslationEngines {
  const smart = createBergamotEngine({
    folder: settings.MODELS_DIR,
    registryUrl: settings.MODEL_REGISTRY_URL,
    threads: settings.SMART_THREADS,
    onProgress,
  });
  if (!settings.CHAT_URL) return { smart, advanced: NO_CHAT_SERVER, visual: NO_CHAT_SERVER };
  const chatEngines = createChatEngines({
    url: settings.CHAT_URL,
    model: settings.CHAT_MODEL,
    apiKey: settings.CHAT_API_KEY,
    concurrency: settings.CHAT_CONCURRENCY,
  });
  return { smart, ...chatEngines };
}
