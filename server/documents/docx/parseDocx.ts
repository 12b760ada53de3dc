import { openAsBlob } from "node:fs";
import { isTranslatable, type Page } from "@twinleaf/core/blocks";
import { Refusal } from "@twinleaf/core/errors";
import type { Language } from "@twinleaf/core/languages";
import { detectLanguage } from "../../language/detectLanguage";
import { type Archive, openArchive } from "./archive";
import { withHeadings } from "./headings";
import { paginate } from "./pagination";
import type { Picture } from "./pictures";
import { readDrafts } from "./readDrafts";

export interface ParsedDocx {
  pages: Page[];
  sourceLang: Language | null;
  /** By `picture.ref`. */
  pictures: Map<string, Picture>;
}

const SAMPLED_PAGES = 6;

export async function parseDocx(path: string): Promise<ParsedDocx> {
  const file = await openAsBlob(path);
  try {
    return await readDocument(await openArchive(file));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal("cannot_open", `The Word file is damaged or encrypted (${error}).`);
  }
}

async function readDocument(archive: Archive): Promise<ParsedDocx> {
  const pictures = new Map<string, Picture>();
  const pages = paginate(withHeadings(await readDrafts(archive, pictures)));
  return { pages, sourceLang: languageOf(pages), pictures };
}

/** Pages from all over the document, since its first ones may be an abstract in English. */
function languageOf(pages: Page[]): Language | null {
  const withText = pages.filter((page) => page.blocks.some(isTranslatable));
  const step = Math.ceil(withText.length / SAMPLED_PAGES);
  const blocks = withText.filter((_, index) => index % step === 0).flatMap((page) => page.blocks);
  const texts = blocks.filter(isTranslatable).map((block) => block.sourceText);
  return detectLanguage(texts.join("\n"));
}
