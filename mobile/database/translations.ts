import type { TranslatedBlock } from "@twinleaf/core/api";
import type { TermPair } from "@twinleaf/core/glossary";
import type { Language } from "@twinleaf/core/languages";
import type { Mode } from "@twinleaf/core/units";
import type { Database } from "./database";

/** How a page was translated. A page keeps one version for each mode and target language. */
export interface Version {
  mode: Mode;
  sourceLang: Language;
  targetLang: Language;
  glossary: TermPair[];
}

export interface BlockTranslation {
  machineText: string;
  editedText: string | null;
  draftText: string | null;
}

export interface PageTranslation extends Version {
  blocks: Partial<Record<string, BlockTranslation>>;
}

/** Joins to `pages` the version in the document's language and mode, or else the nearest one. */
export const JOIN_SHOWN_VERSION = `
  LEFT JOIN versions ON versions.id = (
    SELECT v.id FROM versions v JOIN documents d ON d.id = pages.documentId
    WHERE v.pageId = pages.id
    ORDER BY v.targetLang = d.targetLang DESC, v.mode = d.mode DESC, v.createdAt DESC
    LIMIT 1
  )`;

/** An edit belongs to a block and a language, so it stands whichever mode is shown. */
export function joinTyping(table: "edits" | "drafts"): string {
  return `
    LEFT JOIN ${table} ON ${table}.pageId = versions.pageId
      AND ${table}.targetLang = versions.targetLang AND ${table}.blockId = translations.blockId`;
}

/** The joined version as a `PageTranslation`. */
export const VERSION_AS_JSON = `
  CASE WHEN versions.id NOT NULL THEN json_object(
    'mode', versions.mode,
    'sourceLang', versions.sourceLang,
    'targetLang', versions.targetLang,
    'glossary', json(versions.glossary),
    'blocks', json((
      SELECT json_group_object(translations.blockId, json_object(
        'machineText', machineText, 'editedText', editedText, 'draftText', drafts.text))
      FROM translations ${joinTyping("edits")} ${joinTyping("drafts")}
      WHERE versionId = versions.id
    ))
  ) END`;

export function shownText({ editedText, machineText }: BlockTranslation): string {
  return editedText ?? machineText;
}

export function translatedTextOf(
  translation: PageTranslation | null,
  blockId: string,
): string | null {
  const block = translation?.blocks[blockId];
  return block ? shownText(block) : null;
}

interface FinishedTranslation {
  pageId: string;
  version: Version;
  blocks: TranslatedBlock[];
  requestKey: string;
  /** Edits saved before this time give way. Later ones were made while the request ran. */
  replaceEditsBefore: number;
}

export function storeTranslation(database: Database, finished: FinishedTranslation): Promise<void> {
  const { pageId, blocks, requestKey, replaceEditsBefore } = finished;
  const { mode, targetLang, sourceLang, glossary } = finished.version;
  const id = `${pageId}:${mode}:${targetLang}`;
  const addVersion = `
    INSERT INTO versions (id, pageId, mode, targetLang, sourceLang, glossary, createdAt)
    VALUES (?, ?, ?, ?, ?, ?, ?)`;
  const addBlocks = `
    INSERT INTO translations (versionId, blockId, machineText)
    SELECT ?, value ->> 'id', value ->> 'machineText' FROM json_each(?)`;
  const dropEdits = "DELETE FROM edits WHERE pageId = ? AND targetLang = ? AND editedAt < ?";
  return database.write(
    ["pages"],
    ["DELETE FROM versions WHERE id = ?", id],
    [addVersion, id, pageId, mode, targetLang, sourceLang, JSON.stringify(glossary), Date.now()],
    [addBlocks, id, JSON.stringify(blocks)],
    [dropEdits, pageId, targetLang, replaceEditsBefore],
    ["DELETE FROM requestKeys WHERE key = ?", requestKey],
  );
}
