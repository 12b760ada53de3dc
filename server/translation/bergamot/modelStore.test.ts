import { readdir, readFile } from "node:fs/promises";
import { basename } from "node:path";
import { gzipSync } from "node:zlib";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { startStandInRegistry } from "../../../dev/server/standInRegistry";
import { emptyFolder, whenPrepared } from "../test/pages";
import { createModelStore } from "./modelStore";
import { directionsFor } from "./registry";

function model(weights = "weights", facts = {}, vocabularies = ["vocab.enpt.spm"]) {
  const others = ["lex.50.50.enpt.s2t.bin", ...vocabularies].map((name) => [
    name,
    Buffer.from(name),
  ]);
  const files = {
    "model.enpt.intgemm.alphas.bin": Buffer.from(weights),
    ...Object.fromEntries(others),
  };
  return { direction: "en-pt", files, ...facts };
}

async function setUp(published = [model()]) {
  const registry = await startStandInRegistry(published);
  onTestFinished(registry.close);
  const options = { folder: await emptyFolder(), registryUrl: registry.url, onProgress: vi.fn() };
  const store = createModelStore(options);
  return {
    ...options,
    options,
    registry,
    store,
    get: () => whenPrepared(() => store.get("en-pt")),
  };
}

test.each([
  ["en", "zh-Hant", ["en-zh_hant"]],
  ["zh-Hans", "en", ["zh-en"]],
  ["de", "ja", ["de-en", "en-ja"]],
])("%s to %s takes %j", (source, target, directions) => {
  expect(directionsFor(source, target)).toEqual(directions);
});

test("a model is downloaded and unpacked on first use", async () => {
  const { get } = await setUp();
  expect(await readFile((await get()).weights, "utf8")).toBe("weights");
});

test("the released model that needs least memory is chosen", async () => {
  const { get } = await setUp([
    model("unreleased", { architecture: "base-memory", releaseStatus: null }),
    model("large", { architecture: "base" }),
    model("best", { architecture: "base-memory", releaseStatus: "Release Desktop" }),
  ]);
  expect(await readFile((await get()).weights, "utf8")).toBe("best");
});

test("of two vocabularies, the source's comes first", async () => {
  const { get } = await setUp([model("weights", {}, ["trgvocab.enpt.spm", "srcvocab.enpt.spm"])]);
  expect((await get()).vocabularies.map((path) => basename(path))).toEqual([
    "srcvocab.enpt.spm",
    "trgvocab.enpt.spm",
  ]);
});

test("a download's progress is reported", async () => {
  const { get, onProgress } = await setUp();
  await get();
  expect(onProgress).toHaveBeenCalledWith(expect.stringContaining("Downloading the en-pt model"));
});

test("a model that is there needs no network", async () => {
  const { get, registry, options } = await setUp();
  const files = await get();
  await registry.close();
  expect(await createModelStore(options).get("en-pt")).toEqual(files);
});

test("there is one download however many ask", async () => {
  const { get, registry } = await setUp();
  await Promise.all(Array.from({ length: 10 }, get));
  expect(registry.downloads).toHaveLength(3);
});

test("two servers that share the folder both get the model", async () => {
  const { get, options, folder } = await setUp();
  const other = createModelStore(options);
  await Promise.all([get(), whenPrepared(() => other.get("en-pt"))]);
  expect(await readdir(folder)).toContain("en-pt");
});

test("a slow download outlives the request that is told to come back", async () => {
  const { get, store, registry } = await setUp();
  const refusal = store.get("en-pt").catch((error) => error);
  registry.serve = (packed) => refusal.then(() => packed);
  expect(await refusal).toMatchObject({ code: "engine_preparing", retryAfterSeconds: 2 });
  await get();
  expect(registry.downloads).toHaveLength(3);
});

describe.each([
  ["cut off", (packed) => packed.subarray(0, -6)],
  ["corrupt", () => gzipSync("other bytes")],
])("a download that is %s", (_fault, damage) => {
  test("is refused and leaves nothing behind", async () => {
    const { get, registry, folder } = await setUp();
    registry.serve = damage;
    await expect(get()).rejects.toMatchObject({ code: "engine_unavailable" });
    expect(await readdir(folder)).toEqual([]);
  });

  test("is tried again by the next request", async () => {
    const { get, registry } = await setUp();
    registry.serve = damage;
    await get().catch(() => {});
    registry.serve = (packed) => packed;
    await expect(get()).resolves.toHaveProperty("weights");
  });
});

test("a registry out of reach makes the engine unavailable", async () => {
  const { get, registry } = await setUp();
  await registry.close();
  await expect(get()).rejects.toMatchObject({ code: "engine_unavailable" });
});

test("a pair that the registry lacks is unsupported", async () => {
  const { store } = await setUp();
  await expect(store.get("en-th")).rejects.toMatchObject({ code: "unsupported_language" });
});
