import { mainScript } from "@twinleaf/core/scripts";
import { upsideDown } from "../pixels/greyImage";
import type { LevelPage } from "../pixels/levelPage";
import { best } from "../statistics";
import { formOfChinese } from "./chineseForm";
import type { LineReader } from "./lineReader";
import { ENGLISH, type Model } from "./models";
import { confidenceOf, textOf } from "./readings";
import { sampleStrips } from "./samples";

export interface Trial {
  model: Model;
  isUpsideDown: boolean;
  confidence: number;
  text: string;
}

/** No model is this confident of a script that it does not know, or of text upside down. */
export const RIGHT_SCRIPT_CONFIDENCE = 75;
const TRIAL_LINES = 4;
const CHINESE_LINES = 10;

/** Finds the script, and which way is up, by letting each script's model try a few lines. */
export async function chooseModel(
  page: LevelPage,
  models: Model[],
  read: LineReader,
): Promise<Trial> {
  const latin = await tryModel(ENGLISH, page, read);
  if (latin.confidence >= RIGHT_SCRIPT_CONFIDENCE) return latin;

  const others = models.filter((model) => model.script !== "latin");
  const trials = await Promise.all(others.map((model) => tryModel(model, page, read)));

  // The Chinese and Japanese models read Latin letters too.
  const inOwnScript = trials.filter(({ text }) => (mainScript(text) ?? "latin") !== "latin");
  const winner = best([latin, ...inOwnScript], (trial) => trial.confidence);
  if (winner.model.script !== "han") return winner;

  const strips = sampleStrips(page, "han", CHINESE_LINES);
  const form = await formOfChinese(winner.isUpsideDown ? strips.map(upsideDown) : strips, read);
  return { ...winner, model: models.find(({ language }) => language === form) ?? winner.model };
}

async function tryModel(model: Model, page: LevelPage, read: LineReader): Promise<Trial> {
  const strips = sampleStrips(page, model.script, TRIAL_LINES);
  const readings = await read([...strips, ...strips.map(upsideDown)], model.name);
  const asItLies = readings.slice(0, strips.length).flat();
  const turned = readings.slice(strips.length).flat();
  const words = best([asItLies, turned], confidenceOf);
  return {
    model,
    isUpsideDown: words === turned,
    confidence: confidenceOf(words),
    text: textOf(words),
  };
}
