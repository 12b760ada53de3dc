import { LRUCache } from "lru-cache";
import { type LoadedModel, loadModel } from "./loadModel";
import type { ModelFiles } from "./modelFolder";

/** Bounds a thread's memory. A pair without English takes two. */
const MAX_LOADED_MODELS = 2;

const loaded = new LRUCache<string, LoadedModel>({ max: MAX_LOADED_MODELS });

export interface SentenceTask {
  /** One model, or two where the text goes through English. */
  route: ModelFiles[];
  sentence: string;
}

export async function translateSentence({ route, sentence }: SentenceTask): Promise<string> {
  let text = sentence;
  for (const files of route) {
    const model = loaded.get(files.weights) ?? (await makeRoomAndLoad(files));
    // It is put back only if it does not abort, after which its heap cannot be trusted.
    loaded.delete(files.weights);
    text = model.translate(text);
    loaded.set(files.weights, model);
  }
  return text;
}

function makeRoomAndLoad(files: ModelFiles): Promise<LoadedModel> {
  if (loaded.size === MAX_LOADED_MODELS) loaded.pop();
  return loadModel(files);
}
