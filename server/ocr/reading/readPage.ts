import type { Language } from "@twinleaf/core/languages";
import { mainScript } from "@twinleaf/core/scripts";
import { detectLanguage } from "../../language/detectLanguage";
import type { LevelPage } from "../pixels/levelPage";
import { chooseModel, RIGHT_SCRIPT_CONFIDENCE } from "./chooseModel";
import type { LineReader } from "./lineReader";
import { type Model, modelsOf } from "./models";
import { withoutNoise } from "./noise";
import { confidenceOf, textOf } from "./readings";
import { type ReadLine, readLines } from "./readLines";
import { fullLines } from "./samples";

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

interface Attempt extends ReadPage {
  model: Model;
  confidence: number;
}

/** Reads in the language given. Only where there is none, or it reads badly, are others tried. */
export async function readPage(
  page: LevelPage,
  given: Language | null,
  recognizer: Recognizer,
): Promise<ReadPage> {
  let reading = given && (await attempt(page, modelsOf(given)[0], recognizer));
  if (!reading || reading.confidence < RIGHT_SCRIPT_CONFIDENCE) {
    reading = await attemptInScriptFound(page, reading, recognizer);
  }
  // Any Latin model shows which language the text is in, but only its own gets the accents right.
  const model = latinModelOf(reading.language, recognizer) ?? reading.model;
  if (model !== reading.model) reading = await attempt(reading.page, model, recognizer);
  return {
    ...reading,
    language: reading.language ?? latinModelOf(given, recognizer)?.language ?? null,
  };
}

async function attempt(page: LevelPage, model: Model, { read }: Recognizer): Promise<Attempt> {
  const all = await readLines(page, model, read);
  const full = fullLines(page);
  const confidence = confidenceOf(
    all.filter((line) => full.includes(line.shape)).flatMap((line) => line.phrases.flat()),
  );
  const lines = withoutNoise(all);
  const text = lines.map((line) => textOf(line.phrases.flat())).join("\n");
  const isLatin = model.script === "latin" || mainScript(text) === "latin";
  return {
    page,
    lines,
    language: isLatin ? detectLanguage(text) : model.language,
    model,
    confidence,
  };
}

async function attemptInScriptFound(
  page: LevelPage,
  first: Attempt | null,
  recognizer: Recognizer,
): Promise<Attempt> {
  const trial = await chooseModel(page, recognizer.models, recognizer.read);
  const likely = detectLanguage(trial.text) ?? first?.model.language ?? null;
  const model = (trial.model.script === "latin" && latinModelOf(likely, recognizer)) || trial.model;
  if (model === first?.model && !trial.isUpsideDown) return first;

  const upright = trial.isUpsideDown ? await recognizer.turnOver(page) : page;
  const second = await attempt(upright, model, recognizer);
  return first && first.confidence >= second.confidence ? first : second;
}

function latinModelOf(language: Language | null, { models }: Recognizer): Model | undefined {
  return models.find((model) => model.script === "latin" && model.language === language);
}
