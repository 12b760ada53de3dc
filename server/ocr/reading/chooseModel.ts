import type { Language } from "@twinleaf/core/languages";
import { mainScript } from "@twinleaf/core/scripts";
import { without } from "../../documents/layout/collections";
import { upsideDown } from "../pixels/greyImage";
import type { LevelPage } from "../pixels/levelPage";
import { best } from "../statistics";
import { formOfChinese } from "./chineseForm";
import type { LineReader } from "./lineReader";
import { ENGLISH, type Model, modelsOf } from "./models";
import { confidenceOf, textOf } from "./readings";
import { sampleStrips } from "./samples";

export interface Trial {
  model: Model;
  isUpsideDown: boolean;
  confidence: number;
  text: string;
}

/** No model is this confident of a script that it does not know, or of text upside down. */
const RIGHT_SCRIPT_CONFIDENCE = 75;
const TRIAL_LINES = 4;
const CHINESE_LINES = 10;

/** Finds the script, and which way is up, by letting models try a few lines both ways up. */
export async function chooseModel(
  page: LevelPage,
  given: Language | null,
  models: Model[],
  read: LineReader,
): Promise<Trial> {
  const tryAll = (some: Model[]): Promise<Trial[]> =>
    Promise.all(some.map((model) => tryModel(model, page, read)));
  const expected = modelsOf(given ?? ENGLISH.language);
  const first = best(await tryAll(expected), (trial) => trial.confidence);
  if (first.confidence >= RIGHT_SCRIPT_CONFIDENCE) return first;

  const oneOfEachScript = models.filter((model) => model.script !== "latin" || model === ENGLISH);
  const winner = best(
    [first, ...(await tryAll(without(oneOfEachScript, expected)))],
    (trial) => trial.confidence,
  );
  if (winner.model.script !== "han") return winner;
  if (first.model.script === "han") return first;

  const chinese = models.filter((model) => model.script === "han");
  if (chinese.length === 1) return winner;
  const strips = sampleStrips(page, "han", CHINESE_LINES);
  const form = await formOfChinese(winner.isUpsideDown ? strips.map(upsideDown) : strips, read);
  return { ...winner, model: chinese.find(({ language }) => language === form) ?? winner.model };
}

async function tryModel(model: Model, page: LevelPage, read: LineReader): Promise<Trial> {
  const strips = sampleStrips(page, model.script, TRIAL_LINES);
  const readings = await read([...strips, ...strips.map(upsideDown)], model.name);
  const asItLies = readings.slice(0, strips.length).flat();
  const turnedOver = readings.slice(strips.length).flat();
  const words = best([asItLies, turnedOver], confidenceOf);
  const text = textOf(words);
  // The Chinese and Japanese models read Latin letters too, and every model reads digits.
  const isInOwnScript = model.script === "latin" || (mainScript(text) ?? "latin") !== "latin";
  return {
    model,
    text,
    isUpsideDown: words === turnedOver,
    confidence: isInOwnScript ? confidenceOf(words) : 0,
  };
}
