import { hash } from "node:crypto";
import { basename } from "node:path";
import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import type { Language } from "@twinleaf/core/languages";
import { z } from "zod";
import type { UnpackedFile } from "./modelFolder";

export const MOZILLA_REGISTRY_URL =
  "https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data/db/models.json";

const REGISTRY_TIMEOUT_MS = 8000;
const REGISTRY_CODES: Partial<Record<Language, string>> = { "zh-Hans": "zh", "zh-Hant": "zh_hant" };

const fileSchema = z.object({ path: z.string(), uncompressedHash: z.string().nullish() });
export type RegistryFile = z.infer<typeof fileSchema>;

const entrySchema = z.object({
  architecture: z.string().nullish(),
  releaseStatus: z.string().nullish(),
  files: z.object({
    model: fileSchema,
    lexicalShortlist: fileSchema,
    vocab: fileSchema.nullish(),
    srcVocab: fileSchema.nullish(),
    trgVocab: fileSchema.nullish(),
  }),
});
type Entry = z.infer<typeof entrySchema>;

// Entries are checked one by one, so that an odd one for another language stops nothing.
const registrySchema = z.object({
  baseUrl: z.url(),
  models: z.record(z.string(), z.array(z.unknown())),
});
export type Registry = z.infer<typeof registrySchema>;

/** The registry's names for the models that a pair needs: it has none but to and from English. */
export function directionsFor(sourceLang: Language, targetLang: Language): string[] {
  const [source, target] = [sourceLang, targetLang].map((code) => REGISTRY_CODES[code] ?? code);
  return [`${source}-en`, `en-${target}`].filter((direction) => direction !== "en-en");
}

export async function fetchRegistry(url: string): Promise<Registry> {
  const response = await fetchOrThrow(url, AbortSignal.timeout(REGISTRY_TIMEOUT_MS));
  return registrySchema.parse(await response.json());
}

/** The files of the best model for a direction; none where the registry has no such model. */
export function filesToFetch(registry: Registry, direction: string): RegistryFile[] {
  const [best] = (registry.models[direction] ?? [])
    .flatMap((entry) => entrySchema.safeParse(entry).data ?? [])
    .sort((a, b) => rank(b) - rank(a));
  if (!best) return [];
  return Object.values(best.files)
    .flatMap((file) => file ?? [])
    .map((file) => ({ ...file, path: `${registry.baseUrl}/${file.path}` }));
}

/** Fetches and unpacks a file. Gzip's own checksum covers the files that have no hash. */
export async function fetchFile(
  { path, uncompressedHash }: RegistryFile,
  signal: AbortSignal,
  onBytes: (count: number) => void,
): Promise<UnpackedFile> {
  const chunks: Uint8Array[] = [];
  for await (const chunk of (await fetchOrThrow(path, signal)).body ?? []) {
    chunks.push(chunk);
    onBytes(chunk.length);
  }
  const name = basename(path, ".gz");
  const bytes = await promisify(gunzip)(Buffer.concat(chunks));
  if (uncompressedHash && hash("sha256", bytes) !== uncompressedHash) {
    throw new Error(`${name} does not match its checksum`);
  }
  return { name, bytes };
}

function rank({ releaseStatus, architecture }: Entry): number {
  return (releaseStatus?.startsWith("Release") ? 2 : 0) + (architecture === "base-memory" ? 1 : 0);
}

async function fetchOrThrow(url: string, signal: AbortSignal): Promise<Response> {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`it answered ${response.status}`);
  return response;
}
