import type { Database } from "./database";
import { quickPatterns } from "./textPattern";

export interface Note {
  id: string;
  documentId: string;
  pageIndex: number;
  blockId: string;
  sourceExcerpt: string;
  translationExcerpt: string;
  comment: string;
  createdAt: number;
  updatedAt: number;
}

export interface TitledNote extends Note {
  documentTitle: string;
}

export interface NoteFilter {
  /** Null for the notes of every document. */
  documentId: string | null;
  query: string;
}

const NO_LIMIT = -1;
const TEXT_COLUMNS = ["sourceExcerpt", "translationExcerpt", "comment"];

/** Newest first. */
export function listNotes(
  database: Database,
  { documentId, query }: NoteFilter,
  limit = NO_LIMIT,
): Promise<TitledNote[]> {
  const patterns = quickPatterns(query);
  const matches = patterns.flatMap((_, at) =>
    TEXT_COLUMNS.map((text) => `${text} GLOB ?${3 + at}`),
  );
  const sql = `
    SELECT *, (SELECT title FROM documents WHERE id = documentId) AS documentTitle FROM notes
    WHERE (?1 IS NULL OR documentId = ?1) AND (${matches.join(" OR ")})
    ORDER BY createdAt DESC LIMIT ?2`;
  return database.read(sql, documentId, limit, ...patterns);
}

export function listDocumentsWithNotes(
  database: Database,
): Promise<{ id: string; title: string }[]> {
  return database.read(`
    SELECT id, title FROM documents WHERE EXISTS (SELECT 1 FROM notes WHERE documentId = documents.id)
    ORDER BY lastOpenedAt DESC`);
}

export function storeNote(database: Database, note: Note): Promise<void> {
  const sql = `
    REPLACE INTO notes (id, documentId, pageIndex, blockId,
      sourceExcerpt, translationExcerpt, comment, createdAt, updatedAt)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`;
  const place = [note.documentId, note.pageIndex, note.blockId];
  const texts = [note.sourceExcerpt, note.translationExcerpt, note.comment];
  const dates = [note.createdAt, note.updatedAt];
  return database.write(["notes"], [sql, note.id, ...place, ...texts, ...dates]);
}

export function removeNote(database: Database, id: string): Promise<void> {
  return database.write(["notes"], ["DELETE FROM notes WHERE id = ?", id]);
}
