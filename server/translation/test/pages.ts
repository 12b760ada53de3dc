import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { createStandInEngine, fillerFor } from "../../../dev/server/standInEngine";
import { paragraphs } from "../../test/client";
import { translatePage } from "../translatePage";

export const BANK = [{ sourceTerm: "bank", targetTerm: "河岸" }];

/** A Smart page from English to Portuguese, but for what `changes` says. */
export function pageOf(texts: string[], changes = {}) {
  const page = { mode: "smart", sourceLang: "en", targetLang: "pt", context: [], glossary: [] };
  return { ...page, blocks: paragraphs(...texts), ...changes };
}

export async function translateTexts(engine, texts: string[], changes = {}, attempt = {}) {
  const firstTry = { signal: new AbortController().signal, finished: [], onFinished() {} };
  const blocks = await translatePage(engine, pageOf(texts, changes), { ...firstTry, ...attempt });
  return blocks.map(({ machineText }) => machineText);
}

export async function translateText(engine, text: string, changes = {}) {
  return (await translateTexts(engine, [text], changes))[0];
}

/** An engine that records its jobs. `reply` gets each text and good filler for it. */
export function scriptedEngine(
  reply = (_text: string, filler: string) => filler,
  reads = "sentences",
) {
  const jobs = [];
  const translate = async (job) => {
    jobs.push(job);
    return Promise.all(job.texts.map((text) => reply(text, fillerFor(text, job.targetLang), job)));
  };
  const asked = () => jobs.flatMap(({ texts }) => texts);
  return { ...createStandInEngine(), reads, translate, jobs, asked };
}

export async function emptyFolder(afterwards = onTestFinished) {
  const folder = await mkdtemp(join(tmpdir(), "twinleaf-models-"));
  afterwards(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** Asks again for as long as a model is being prepared, as the app does. */
export function whenPrepared(ask) {
  return ask().catch((error) => {
    if (error.code !== "engine_preparing") throw error;
    return whenPrepared(ask);
  });
}
