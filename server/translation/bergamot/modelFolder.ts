import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readdir, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

/** The paths of one direction's files. */
export interface ModelFiles {
  weights: string;
  shortlist: string;
  /** One that both languages share, or the source's and then the target's. */
  vocabularies: string[];
}

export interface UnpackedFile {
  name: string;
  bytes: Buffer;
}

/** Finds a model by Mozilla's file names. Null where the folder does not hold a whole one. */
export async function readModelFolder(folder: string): Promise<ModelFiles | null> {
  const names = existsSync(folder) ? await readdir(folder) : [];
  const paths = (pattern: RegExp): string[] =>
    names.filter((name) => pattern.test(name)).map((name) => join(folder, name));

  const [weights] = paths(/^model\..*\.bin$/);
  const [shortlist] = paths(/^lex\..*\.bin$/);
  const shared = paths(/^vocab\..*spm$/);
  const separate = [...paths(/^srcvocab\..*spm$/), ...paths(/^trgvocab\..*spm$/)];
  const vocabularies = separate.length === 2 ? separate : shared;
  return weights && shortlist && vocabularies.length > 0
    ? { weights, shortlist, vocabularies }
    : null;
}

/** The folder appears whole or not at all, also to other servers that share it. */
export async function writeModelFolder(folder: string, files: UnpackedFile[]): Promise<ModelFiles> {
  const draft = `${folder}.${randomUUID()}.part`;
  try {
    await mkdir(draft, { recursive: true });
    for (const { name, bytes } of files) await writeFile(join(draft, name), bytes, { flush: true });
    if (!(await readModelFolder(draft))) throw new Error("its files do not make a model");
    await rename(draft, folder);
  } catch (error) {
    await rm(draft, { recursive: true, force: true });
    const anotherServerWasFirst = (await readModelFolder(folder)) !== null;
    if (!anotherServerWasFirst) throw error;
  }
  return (await readModelFolder(folder)) as ModelFiles;
}
