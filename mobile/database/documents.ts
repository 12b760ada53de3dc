import type { UploadedDocument } from "@twinleaf/core/api";
import type { Page } from "@twinleaf/core/blocks";
import type { Language } from "@twinleaf/core/languages";
import type { Mode } from "@twinleaf/core/units";
import type { FailureCode } from "@/services/failures";
import type { Database, Statement } from "./database";
import { insertingPages } from "./pages";
import { containsPattern } from "./textPattern";

export interface ShelfDocument {
  id: string;
  title: string;
  type: "pdf" | "docx" | "image";
  sizeBytes: number;
  serverDocId: string | null;
  /** Zero until the server has opened the file. */
  pageCount: number;
  storedPageCount: number;
  sourceLang: Language | null;
  targetLang: Language;
  mode: Mode;
  lastPage: number;
  lastBlockId: string | null;
  progress: number;
  status: "importing" | "ready" | "failed";
  failure: FailureCode | null;
  importedAt: number;
  lastOpenedAt: number | null;
}

export interface Place {
  pageIndex: number;
  /** Null for the top of the page. */
  blockId: string | null;
}

export type ShelfOrder = "recent" | "title";

type NewDocument = Pick<
  ShelfDocument,
  "id" | "title" | "type" | "sizeBytes" | "targetLang" | "mode" | "status"
>;

export type DocumentChanges = Partial<
  Pick<ShelfDocument, "title" | "sourceLang" | "targetLang" | "mode" | "status" | "failure">
>;

export const MAX_TITLE_LENGTH = 255;

const SELECT_DOCUMENTS = `
  SELECT *,
    (SELECT IFNULL(MAX(pageIndex) + 1, 0) FROM pages WHERE documentId = documents.id)
      AS storedPageCount
  FROM documents`;

const titleOrder = new Intl.Collator(undefined, { numeric: true });

export async function listDocuments(
  database: Database,
  order: ShelfOrder = "recent",
  query = "",
): Promise<ShelfDocument[]> {
  const documents = await database.read<ShelfDocument>(
    `${SELECT_DOCUMENTS} WHERE title GLOB ? ORDER BY IFNULL(lastOpenedAt, importedAt) DESC`,
    containsPattern(query),
  );
  if (order === "title") documents.sort((a, b) => titleOrder.compare(a.title, b.title));
  return documents;
}

export async function findDocument(database: Database, id: string): Promise<ShelfDocument | null> {
  const [document] = await database.read<ShelfDocument>(`${SELECT_DOCUMENTS} WHERE id = ?`, id);
  return document ?? null;
}

export function addDocument(
  database: Database,
  { id, title, type, sizeBytes, targetLang, mode, status }: NewDocument,
  pages: Page[] = [],
): Promise<void> {
  const values = [id, title, type, sizeBytes, targetLang, mode, status, pages.length, Date.now()];
  const sql = `
    INSERT INTO documents (id, title, type, sizeBytes, targetLang, mode, status, pageCount, importedAt)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`;
  return database.write(["documents"], [sql, ...values], insertingPages(id, pages));
}

export function changeDocument(
  database: Database,
  id: string,
  changes: DocumentChanges,
): Promise<void> {
  const columns = Object.keys(changes).map((column) => `${column} = ?`);
  const sql = `UPDATE documents SET ${columns.join(", ")} WHERE id = ?`;
  return database.write(["documents"], [sql, ...Object.values(changes), id]);
}

/** Puts in what the app has found out, unless the reader has replaced the placeholder by now. */
export function fillInDocument<Column extends "title" | "sourceLang">(
  database: Database,
  id: string,
  column: Column,
  placeholder: ShelfDocument[Column],
  found: ShelfDocument[Column],
): Promise<void> {
  const sql = `UPDATE documents SET ${column} = ? WHERE id = ? AND ${column} IS ?`;
  return database.write(["documents"], [sql, found, id, placeholder]);
}

export function changeEveryTargetLanguage(database: Database, language: Language): Promise<void> {
  return database.write(["documents"], ["UPDATE documents SET targetLang = ?", language]);
}

export function storePlace(database: Database, id: string, place: Place): Promise<void> {
  const sql = `
    UPDATE documents
    SET lastPage = ?1, lastBlockId = ?2, progress = (?1 + 1.0) / pageCount, lastOpenedAt = ?3
    WHERE id = ?4`;
  return database.write(["place"], [sql, place.pageIndex, place.blockId, Date.now(), id]);
}

function queueingServerDeletion(id: string): Statement {
  const sql = `
    INSERT INTO outbox (errand, serverDocId)
    SELECT 'deleteDocument', serverDocId FROM documents WHERE id = ? AND serverDocId NOT NULL`;
  return [sql, id];
}

/** Takes on a new server copy. No copy is left behind, even if the document has just been deleted. */
export function storeUpload(
  database: Database,
  id: string,
  upload: UploadedDocument,
): Promise<void> {
  const adopt = `
    UPDATE documents SET serverDocId = ?, type = ?, pageCount = ?, sourceLang = IFNULL(sourceLang, ?)
    WHERE id = ?`;
  const dropIfUnwanted = `
    INSERT INTO outbox (errand, serverDocId)
    SELECT 'deleteDocument', ? WHERE NOT EXISTS (SELECT 1 FROM documents WHERE id = ?)`;
  return database.write(
    ["documents", "outbox"],
    queueingServerDeletion(id),
    [adopt, upload.id, upload.type, upload.pageCount, upload.sourceLang, id],
    [dropIfUnwanted, upload.id, id],
  );
}

/** Its pages, translations, edits and notes go with it. */
export function removeDocument(database: Database, id: string): Promise<void> {
  const remove: Statement = ["DELETE FROM documents WHERE id = ?", id];
  return database.write(["documents", "notes", "outbox"], queueingServerDeletion(id), remove);
}

export async function countOwnWork(
  database: Database,
  id: string,
): Promise<{ notes: number; edits: number }> {
  const [counts] = await database.read<{ notes: number; edits: number }>(
    `SELECT
       (SELECT COUNT(*) FROM notes WHERE documentId = ?1) AS notes,
       (SELECT COUNT(*) FROM edits JOIN pages ON pages.id = pageId WHERE documentId = ?1) AS edits`,
    id,
  );
  return counts;
}
