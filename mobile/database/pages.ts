import { type Block, isTranslatable, type Page } from "@twinleaf/core/blocks";
import type { Database, Statement } from "./database";
import { JOIN_SHOWN_VERSION, type PageTranslation, VERSION_AS_JSON } from "./translations";

export interface StoredPage extends Page {
  id: string;
  /** "pending" is a scan whose text has yet to be recognized. */
  ocrStatus: "none" | "pending" | "done";
  hasWords: boolean;
  translation: PageTranslation | null;
}

/** Page indexes, both ends included. */
export interface PageRange {
  from: number;
  to: number;
}

export interface PageCounts {
  translated: number;
  /** Includes the unrecognized pages, but no page that has nothing to translate. */
  untranslated: number;
  unrecognized: number;
}

interface PageRecord {
  id: string;
  pageIndex: number;
  isScanned: number;
  ocrStatus: StoredPage["ocrStatus"];
  hasWords: number;
  sourceBlocks: string;
  translation: string | null;
}

export function pageIdOf(documentId: string, pageIndex: number): string {
  return `${documentId}:${pageIndex}`;
}

export function insertingPages(documentId: string, pages: Page[]): Statement {
  const rows = pages.map((page) => ({
    ...page,
    id: pageIdOf(documentId, page.index),
    ocrStatus: page.isScanned ? "pending" : "none",
    hasWords: page.blocks.some(isTranslatable),
  }));
  const sql = `
    INSERT INTO pages (id, documentId, pageIndex, isScanned, ocrStatus, hasWords, sourceBlocks)
    SELECT value ->> 'id', ?, value ->> 'index', value ->> 'isScanned', value ->> 'ocrStatus',
      value ->> 'hasWords', value -> 'blocks'
    FROM json_each(?)`;
  return [sql, documentId, JSON.stringify(rows)];
}

export function addPages(database: Database, documentId: string, pages: Page[]): Promise<void> {
  return database.write(["documents", "pages"], insertingPages(documentId, pages));
}

export async function listPages(
  database: Database,
  documentId: string,
  { from, to }: PageRange,
): Promise<StoredPage[]> {
  const sql = `
    SELECT pages.*, ${VERSION_AS_JSON} AS translation FROM pages ${JOIN_SHOWN_VERSION}
    WHERE documentId = ? AND pageIndex BETWEEN ? AND ? ORDER BY pageIndex`;
  const rows = await database.read<PageRecord>(sql, documentId, from, to);
  return rows.map((row) => ({
    id: row.id,
    index: row.pageIndex,
    isScanned: Boolean(row.isScanned),
    ocrStatus: row.ocrStatus,
    hasWords: Boolean(row.hasWords),
    blocks: JSON.parse(row.sourceBlocks),
    translation: row.translation ? JSON.parse(row.translation) : null,
  }));
}

export async function findPage(
  database: Database,
  documentId: string,
  index: number,
): Promise<StoredPage | null> {
  const [page] = await listPages(database, documentId, { from: index, to: index });
  return page ?? null;
}

export async function countPages(
  database: Database,
  documentId: string,
  { from, to }: PageRange,
): Promise<PageCounts> {
  const sql = `
    SELECT
      COUNT(*) FILTER (WHERE isTranslated) AS translated,
      COUNT(*) FILTER (WHERE NOT isTranslated AND (hasWords OR isPending)) AS untranslated,
      COUNT(*) FILTER (WHERE isPending) AS unrecognized
    FROM (
      SELECT hasWords, ocrStatus = 'pending' AS isPending,
        EXISTS (SELECT 1 FROM versions WHERE pageId = pages.id) AS isTranslated
      FROM pages WHERE documentId = ? AND pageIndex BETWEEN ? AND ?
    )`;
  const [counts] = await database.read<PageCounts>(sql, documentId, from, to);
  return counts;
}

/** The page gets new blocks, so everything that was tied to the old ones goes. */
export function storeRecognition(
  database: Database,
  pageId: string,
  blocks: Block[],
): Promise<void> {
  const hasWords = Number(blocks.some(isTranslatable));
  const update = "UPDATE pages SET ocrStatus = 'done', hasWords = ?, sourceBlocks = ? WHERE id = ?";
  return database.write(
    ["pages"],
    [update, hasWords, JSON.stringify(blocks), pageId],
    ["DELETE FROM versions WHERE pageId = ?", pageId],
    ["DELETE FROM edits WHERE pageId = ?", pageId],
    ["DELETE FROM drafts WHERE pageId = ?", pageId],
    ["DELETE FROM requestKeys WHERE pageId = ?", pageId],
  );
}
