import { Refusal } from "@twinleaf/core/errors";
import { expect, test, vi } from "vitest";
import { checkModel, SAMPLE_SENTENCES } from "./checkModels";
import { scriptedEngine } from "./test/pages";

const pair = { sourceLang: "en", targetLang: "ja" };

test("a model is waited for while it downloads", async () => {
  const reply = vi.fn().mockRejectedValueOnce(new Refusal("engine_preparing", "Downloading"));
  const engine = scriptedEngine(reply.mockResolvedValue(SAMPLE_SENTENCES.ja));
  expect(await checkModel(engine, pair)).toEqual({ works: true, detail: SAMPLE_SENTENCES.ja });
});

test("a model that writes the wrong script is reported", async () => {
  const check = await checkModel(
    scriptedEngine(() => SAMPLE_SENTENCES.id),
    pair,
  );
  expect(check).toEqual({ works: false, detail: expect.stringContaining("wrong language") });
});

test("a model that cannot be had is reported with the reason", async () => {
  const engine = scriptedEngine(() =>
    Promise.reject(new Refusal("unsupported_language", "No model")),
  );
  expect(await checkModel(engine, pair)).toEqual({ works: false, detail: "No model" });
});
