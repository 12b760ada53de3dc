import type { Language } from "@twinleaf/core/languages";
import { detectLanguage } from "../../language/detectLanguage";
import type { LevelPage } from "../pixels/levelPage";
import { chooseModel } from "./chooseModel";
import type { LineReader } from "./lineReader";
import { ENGLISH, type Model } from "./models";
import { withoutNoise } from "./noise";
import { textOf } from "./readings";
import { type ReadLine, readLines } from "./readLines";

export interface Recognizer {
  /** Those that are installed. */
  models: Model[];
  read: LineReader;
  turnOver(page: LevelPage): Promise<LevelPage>;
}

export interface ReadPage {
  /** Now upright. */
  page: LevelPage;
  lines: ReadLine[];
  language: Language | null;
}

/** So many lines that no model can read are gravel or cloth, and would take very long. */
const TEXTURE = { minLines: 200, maxConfidence: 55 };

/** The language that the page is said to be in is tried first, and overruled where it is wrong. */
export async function readPage(
  level: LevelPage,
  given: Language | null,
  { models, read, turnOver }: Recognizer,
): Promise<ReadPage> {
  const trial = await chooseModel(level, given, models, read);
  if (level.lines.length > TEXTURE.minLines && trial.confidence < TEXTURE.maxConfidence) {
    return { page: level, lines: [], language: null };
  }
  const page = trial.isUpsideDown ? await turnOver(level) : level;
  const readWith = async (model: Model): Promise<ReadLine[]> =>
    withoutNoise(await readLines(page, model, read));
  if (trial.model.script !== "latin") {
    return { page, lines: await readWith(trial.model), language: trial.model.language };
  }

  // Any Latin model shows which language the text is in, but only its own gets the accents right.
  const latinModelOf = (language: Language | null): Model | undefined =>
    models.find((model) => model.script === "latin" && model.language === language);
  const likely = latinModelOf(given) ?? latinModelOf(detectLanguage(trial.text)) ?? ENGLISH;
  const lines = await readWith(likely);
  const text = lines.map((line) => textOf(line.phrases.flat())).join("\n");
  const language = detectLanguage(text) ?? latinModelOf(given)?.language ?? null;
  const own = latinModelOf(language) ?? likely;
  return { page, lines: own === likely ? lines : await readWith(own), language };
}
