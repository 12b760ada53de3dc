import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { Refusal } from "@twinleaf/core/errors";
import { MEGABYTE } from "@twinleaf/core/limits";
import { LRUCache } from "lru-cache";
import { MINUTE_MS } from "../../time";
import { type ModelFiles, readModelFolder, writeModelFolder } from "./modelFolder";
import {
  fetchFile,
  fetchRegistry,
  filesToFetch,
  type Registry,
  type RegistryFile,
} from "./registry";

const MEGABYTES_A_REPORT = 5;
/** A request waits this long for a download before it is told to come back. */
const PATIENCE_SECONDS = 2;

export interface ModelStoreOptions {
  folder: string;
  registryUrl: string;
  /** Gets a line for the terminal as each download starts, advances and ends. */
  onProgress(line: string): void;
}

export interface ModelStore {
  /** Starts to download a model that is not there yet, and refuses with `engine_preparing`. */
  get(direction: string): Promise<ModelFiles>;
  close(): void;
}

export function createModelStore({
  folder,
  registryUrl,
  onProgress,
}: ModelStoreOptions): ModelStore {
  const closing = new AbortController();
  const registries = new LRUCache<string, Registry>({
    max: 1,
    ttl: 5 * MINUTE_MS,
    fetchMethod: (url) => fetchRegistry(url),
  });
  /** A download stays here until a request has been told how it ended. */
  const downloads = new Map<string, Promise<ModelFiles | Refusal>>();

  async function lookUp(direction: string): Promise<RegistryFile[]> {
    const registry = await registries.forceFetch(registryUrl).catch(() => {
      const advice = "Check the connection or MODEL_REGISTRY_URL, or fill MODELS_DIR by hand.";
      throw new Refusal("engine_unavailable", `The model registry cannot be read. ${advice}`);
    });
    const files = filesToFetch(registry, direction);
    if (files.length > 0) return files;
    throw new Refusal("unsupported_language", `The model registry has no ${direction} model.`);
  }

  async function download(direction: string, files: RegistryFile[]): Promise<ModelFiles | Refusal> {
    const signal = AbortSignal.any([closing.signal, AbortSignal.timeout(30 * MINUTE_MS)]);
    const onBytes = progressReporter(direction, onProgress);
    try {
      const unpacked = await Promise.all(files.map((file) => fetchFile(file, signal, onBytes)));
      const model = await writeModelFolder(join(folder, direction), unpacked);
      onProgress(`The ${direction} model is ready.`);
      return model;
    } catch (error) {
      const message = `The ${direction} model could not be downloaded: ${(error as Error).message}`;
      onProgress(message);
      return new Refusal("engine_unavailable", message);
    }
  }

  return {
    async get(direction) {
      const installed = await readModelFolder(join(folder, direction));
      if (installed) {
        downloads.delete(direction);
        return installed;
      }
      const files = await lookUp(direction);
      if (!downloads.has(direction)) downloads.set(direction, download(direction, files));
      const patience = setTimeout(PATIENCE_SECONDS * 1000, undefined, { ref: false });
      const outcome = await Promise.race([downloads.get(direction), patience]);
      if (!outcome) {
        const message = `The ${direction} model is being downloaded.`;
        throw new Refusal("engine_preparing", message, PATIENCE_SECONDS);
      }
      downloads.delete(direction);
      if (outcome instanceof Refusal) throw outcome;
      return outcome;
    },
    close: () => closing.abort(),
  };
}

function progressReporter(
  direction: string,
  onProgress: ModelStoreOptions["onProgress"],
): (byteCount: number) => void {
  let megabytes = 0;
  let nextReport = 0;
  return (byteCount) => {
    megabytes += byteCount / MEGABYTE;
    if (megabytes < nextReport) return;
    onProgress(`Downloading the ${direction} model: ${Math.floor(megabytes)} MB so far`);
    nextReport += MEGABYTES_A_REPORT;
  };
}
