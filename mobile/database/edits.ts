import type { Language } from "@twinleaf/core/languages";
import type { Database, Statement } from "./database";

/** One block's translation into one language. */
export interface EditTarget {
  pageId: string;
  targetLang: Language;
  blockId: string;
}

const keyOf = (target: EditTarget): string[] => [target.pageId, target.targetLang, target.blockId];

function removingFrom(table: "edits" | "drafts", target: EditTarget): Statement {
  const sql = `DELETE FROM ${table} WHERE pageId = ? AND targetLang = ? AND blockId = ?`;
  return [sql, ...keyOf(target)];
}

/** Saves the reader's text, or with null restores the machine's. */
export function storeEdit(
  database: Database,
  target: EditTarget,
  editedText: string | null,
): Promise<void> {
  const save = `
    REPLACE INTO edits (pageId, targetLang, blockId, editedText, editedAt) VALUES (?, ?, ?, ?, ?)`;
  if (editedText === null) return database.write(["pages"], removingFrom("edits", target));
  return database.write(["pages"], [save, ...keyOf(target), editedText, Date.now()]);
}

/** Keeps unsaved typing, so that it is still there after a page turn or a restart. */
export function storeDraft(
  database: Database,
  target: EditTarget,
  text: string | null,
): Promise<void> {
  if (text === null) return database.write(["pages"], removingFrom("drafts", target));
  const save = "REPLACE INTO drafts (pageId, targetLang, blockId, text) VALUES (?, ?, ?, ?)";
  return database.write(["pages"], [save, ...keyOf(target), text]);
}

/** Counts the page's edits in every language, saved or not. */
export async function countPageEdits(database: Database, pageId: string): Promise<number> {
  const sql = `
    SELECT targetLang, blockId FROM edits WHERE pageId = ?1
    UNION SELECT targetLang, blockId FROM drafts WHERE pageId = ?1`;
  return (await database.read(sql, pageId)).length;
}
