// `npm run models`: downloads every Smart model ahead of time, and tries each on a sentence.
import { checkModel, MODEL_PAIRS } from "./checkModels";
import { createTranslationEngines, engineSettingsSchema } from "./createEngines";

const settings = engineSettingsSchema.parse(process.env);
const { smart } = createTranslationEngines({ ...settings, SMART_THREADS: 1 }, console.log);

let working = 0;
for (const pair of MODEL_PAIRS) {
  const { works, detail } = await checkModel(smart, pair);
  console.log(`${works ? "ok    " : "FAILED"} ${pair.sourceLang} → ${pair.targetLang}: ${detail}`);
  if (works) working += 1;
}
await smart.close();

console.log(`${working} of ${MODEL_PAIRS.length} models work. They are in ${settings.MODELS_DIR}.`);
process.exitCode = working === MODEL_PAIRS.length ? 0 : 1;
