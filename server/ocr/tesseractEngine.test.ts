import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { pagePhoto } from "../../dev/samples/photoSamples";
import { createTesseractEngine } from "./tesseractEngine";
import { withFakeTesseract, withoutTesseract } from "./test/fakeTesseract";
import { jobFor } from "./test/jobs";

const PATIENCE = { timeout: 45_000 };
const page = await pagePhoto(["The ferry leaves at noon."]);
const blankPage = await pagePhoto([]);

async function engineOfOneCore() {
  const engine = await createTesseractEngine(1);
  onTestFinished(() => engine.close());
  return engine;
}

/** Starts a job, and waits until a Tesseract that never finishes is at work on it. */
async function startReading() {
  const folder = await withFakeTesseract(["eng"], 'echo "$$ started" > log; exec /bin/sleep 60');
  vi.stubEnv("TMPDIR", folder);
  vi.stubEnv("TSX_DISABLE_CACHE", "1");
  const engine = await engineOfOneCore();
  const controller = new AbortController();
  const reading = engine.recognize(jobFor(page, { signal: controller.signal }));
  const log = () => readFileSync(join(folder, "log"), "utf8");
  await vi.waitFor(() => expect(log()).toContain("started"), PATIENCE);
  async function abort() {
    controller.abort();
    await expect(reading).rejects.toThrow("aborted");
  }
  return { pid: parseInt(log()), temporaryFolder: folder, abort };
}

test("without Tesseract the engine starts, and refuses pages as unavailable", async () => {
  await withoutTesseract();
  const engine = await engineOfOneCore();
  await expect(engine.recognize(jobFor(page))).rejects.toMatchObject({
    code: "engine_unavailable",
  });
});

test("a language counts only when all its models are installed", async () => {
  await withFakeTesseract(["eng", "deu", "jpn", "osd"]);
  expect((await engineOfOneCore()).languages).toEqual(["en", "de"]);
});

test("a language that is not installed is refused", async () => {
  await withFakeTesseract(["eng"]);
  const reading = (await engineOfOneCore()).recognize(jobFor(page, { sourceLang: "th" }));
  await expect(reading).rejects.toMatchObject({ code: "unsupported_language" });
});

test("a Tesseract that fails is a failed engine", async () => {
  await withFakeTesseract(["eng"], "exit 1");
  const reading = (await engineOfOneCore()).recognize(jobFor(page));
  await expect(reading).rejects.toMatchObject({ code: "engine_failed" });
});

test("the signal ends the Tesseract process", async () => {
  const { pid, abort } = await startReading();
  await abort();
  await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow("ESRCH"), PATIENCE);
});

test("a page that is being read has no temporary files for a crash to leave", async () => {
  const { temporaryFolder, abort } = await startReading();
  onTestFinished(abort);
  expect(readdirSync(temporaryFolder)).toEqual(["log", "tesseract"]);
});

test("a page that would wait too long is refused as busy", async () => {
  const engine = await engineOfOneCore();
  const accepted = [1, 2, 3].map(() => engine.recognize(jobFor(blankPage)));
  await expect(engine.recognize(jobFor(blankPage))).rejects.toMatchObject({ code: "engine_busy" });
  await Promise.all(accepted);
});

test("a page that a reader waits for goes before those prepared ahead", async () => {
  const engine = await engineOfOneCore();
  const finished = [];
  await Promise.all(
    ["running", "ahead", "further ahead", "awaited"].map(async (name) => {
      await engine.recognize(jobFor(blankPage, { isAhead: name !== "awaited" }));
      finished.push(name);
    }),
  );
  expect(finished).toEqual(["running", "awaited", "ahead", "further ahead"]);
});
