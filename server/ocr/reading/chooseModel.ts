import type { Language } from "@twinleaf/core/languages";
import { mainScript } from "@twinleaf/core/scripts";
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

type Way = "as it lies" | "turned over";

/** No model is this confident of a script that it does not know, or of text upside down. */
const RIGHT_SCRIPT_CONFIDENCE = 75;
const TRIAL_LINES = 4;
const CHINESE_LINES = 10;

/** Finds the script, and which way is up, by letting models try a few lines, the likeliest first. */
export async function chooseModel(
  page: LevelPage,
  given: Language | null,
  models: Model[],
  read: LineReader,
): Promise<Trial> {
  const expected = modelsOf(given ?? ENGLISH.language);
  const otherScripts = models.filter(
    (model) =>
      model.script !== expected[0].script && (model.script !== "latin" || model === ENGLISH),
  );
  const rounds: [Model[], Way[]][] = [
    [expected, ["as it lies"]],
    [expected, ["turned over"]],
    [otherScripts, ["as it lies", "turned over"]],
  ];
  const trials: Trial[] = [];
  for (const [candidates, ways] of rounds) {
    const results = await Promise.all(candidates.map((model) => tryModel(model, ways, page, read)));
    trials.push(...results.flat());
    if (trials.some((trial) => trial.confidence >= RIGHT_SCRIPT_CONFIDENCE)) break;
  }
  const winner = best(trials, (trial) => trial.confidence);

  const chinese = otherScripts.filter((model) => model.script === "han");
  if (!chinese.includes(winner.model) || chinese.length === 1) return winner;
  const strips = sampleStrips(page, "han", CHINESE_LINES);
  const form = await formOfChinese(winner.isUpsideDown ? strips.map(upsideDown) : strips, read);
  return { ...winner, model: modelsOf(form)[0] };
}

async function tryModel(
  model: Model,
  ways: Way[],
  page: LevelPage,
  read: LineReader,
): Promise<Trial[]> {
  const strips = sampleStrips(page, model.script, TRIAL_LINES);
  const shown = ways.flatMap((way) => (way === "turned over" ? strips.map(upsideDown) : strips));
  const readings = await read(shown, model.name);
  return ways.map((way, at) => {
    const words = readings.slice(at * strips.length, (at + 1) * strips.length).flat();
    const text = textOf(words);
    // The Chinese and Japanese models read Latin letters too, and every model reads digits.
    const isInOwnScript = model.script === "latin" || (mainScript(text) ?? "latin") !== "latin";
    const confidence = isInOwnScript ? confidenceOf(words) : 0;
    return { model, text, isUpsideDown: way === "turned over", confidence };
  });
}
