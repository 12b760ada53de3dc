import { hash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import Fastify from "fastify";

const ROLE_OF_PREFIX: Record<string, string> = {
  model: "model",
  lex: "lexicalShortlist",
  vocab: "vocab",
  srcvocab: "srcVocab",
  trgvocab: "trgVocab",
};

export interface PublishedModel {
  /** Such as "en-pt". */
  direction: string;
  /** The unpacked files, by Mozilla's names for them. */
  files: Record<string, Buffer>;
  architecture?: string;
  releaseStatus?: string | null;
}

export interface StandInRegistry {
  url: string;
  /** The path of each file asked for so far. */
  downloads: string[];
  /** May be replaced to delay or damage what is served. */
  serve(packed: Buffer): Buffer | Promise<Buffer>;
  close(): Promise<void>;
}

/** Serves models in the shape of Mozilla's registry. */
export async function startStandInRegistry(published: PublishedModel[]): Promise<StandInRegistry> {
  const app = Fastify({ forceCloseConnections: true });
  const models: Record<string, object[]> = {};

  published.forEach((model, run) => {
    const { direction, architecture = "tiny", releaseStatus = "Release" } = model;
    const files = Object.entries(model.files).map(([name, bytes]) => {
      const role = ROLE_OF_PREFIX[name.split(".")[0]];
      const path = `models/${direction}/${run}/${name}.gz`;
      app.get(`/${path}`, async () => {
        registry.downloads.push(path);
        return registry.serve(gzipSync(bytes, { level: 1 }));
      });
      return [
        role,
        role === "model" ? { path, uncompressedHash: hash("sha256", bytes) } : { path },
      ];
    });
    (models[direction] ??= []).push({
      architecture,
      releaseStatus,
      files: Object.fromEntries(files),
    });
  });
  app.get("/db/models.json", async () => ({ baseUrl, models }));

  const baseUrl: string = await app.listen({ host: "127.0.0.1", port: 0 });
  const registry: StandInRegistry = {
    url: `${baseUrl}/db/models.json`,
    downloads: [],
    serve: (packed) => packed,
    close: () => app.close(),
  };
  return registry;
}

/** A real model, from a folder laid out like MODELS_DIR. */
export async function readPublishedModel(
  folder: string,
  direction: string,
): Promise<PublishedModel> {
  const files: PublishedModel["files"] = {};
  for (const name of await readdir(join(folder, direction))) {
    files[name] = await readFile(join(folder, direction, name));
  }
  return { direction, files };
}
