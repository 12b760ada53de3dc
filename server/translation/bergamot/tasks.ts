import { LRUCache } from "lru-cache";
import { type LoadedModel, loadModel } from "./loadModel";
import type { ModelFiles } from "./modelFolder";

/** Bounds a thread's memory. A pair without English takes two. */
const MAX_LOADED_MODELS = 2;

const loaded = new LRUCache<string, LoadedModel>({ max: MAX_LOADED_MODELS });

export interface BatchTask {
  /** One model, or two where the text goes through English. */
  route: ModelFiles[];
  sentences: string[];
}

export async function translateBatch({ route, sentences }: BatchTask): Promise<string[]> {
  let texts = sentences;
  for (const files of route) {
    const model = loaded.get(files.weights) ?? (await makeRoomAndLoad(files));
    // It is put back only if it does not abort, after which its heap cannot be trusted.
    loaded.delete(files.weights);
    texts = model.translate(texts);
    loaded.set(files.weights, model);
  }
  return texts;
}

function makeRoomAndLoad(files: ModelFiles): Promise<LoadedModel> {
  if (loaded.size === MAX_LOADED_MODELS) loaded.pop();
  return loadModel(files);
}
