// An uploaded document is a row, and a file in FILES_DIR that is named by the row's id.
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { access, constants, mkdir, rm } from "node:fs/promises";
import { join } from "node:path";
import type { UploadedDocument } from "@twinleaf/core/api";
import { Refusal } from "@twinleaf/core/errors";
import { FILE_KEPT_DAYS, MEGABYTE } from "@twinleaf/core/limits";
import { and, eq, gt, isNotNull, lte, type SQL, sum } from "drizzle-orm";
import { z } from "zod";
import { withLockedAccount } from "../accounts/accounts";
import type { Database } from "../database/database";
import { documents } from "../database/schema";
import type { Settings } from "../settings";
import { SetupError } from "../setupError";
import { DAY_MS, fromNow, HOUR_MS } from "../time";
import type { DocumentReader } from "./documentReader";

export const LONGEST_UPLOAD_MS = HOUR_MS;

export type DocumentType = UploadedDocument["type"];

export interface Storage {
  database: Database;
  settings: Settings;
  readers: Record<DocumentType, DocumentReader>;
}

export interface StoredDocument {
  path: string;
  pageCount: number;
  reader: DocumentReader;
}

const idSchema = z.uuid();

function notFound(): Refusal {
  return new Refusal("not_found", "The account has no such document.");
}

function ownedBy(accountId: string, id: string): SQL | undefined {
  if (!idSchema.safeParse(id).success) throw notFound();
  return and(eq(documents.id, id), eq(documents.accountId, accountId));
}

export async function prepareFilesFolder(folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
  } catch (cause) {
    throw new SetupError(`Cannot write to ${folder}: set FILES_DIR to another folder.`, { cause });
  }
}

export function pathOf({ settings }: Storage, id: string): string {
  return join(settings.FILES_DIR, id);
}

/** Takes room in the account's storage for a file that is about to arrive, and returns its id. */
export function beginUpload(
  { database, settings }: Storage,
  accountId: string,
  bytes: number,
): Promise<string> {
  return withLockedAccount(database, accountId, async (transaction) => {
    const [{ stored }] = await transaction
      .select({ stored: sum(documents.bytes) })
      .from(documents)
      .where(and(eq(documents.accountId, accountId), gt(documents.expiresAt, new Date())));
    if (Number(stored) + bytes > settings.STORAGE_MEGABYTES * MEGABYTE) {
      throw new Refusal("storage_full", `An account may store ${settings.STORAGE_MEGABYTES} MB.`);
    }
    const id = randomUUID();
    await transaction
      .insert(documents)
      .values({ id, accountId, bytes, expiresAt: fromNow(LONGEST_UPLOAD_MS) });
    return id;
  });
}

export async function finishUpload(
  { database }: Storage,
  id: string,
  facts: { type: DocumentType; pageCount: number; bytes: number },
): Promise<void> {
  const { rowCount } = await database
    .update(documents)
    .set({ ...facts, expiresAt: fromNow(FILE_KEPT_DAYS * DAY_MS) })
    .where(eq(documents.id, id));
  if (rowCount === 0) throw new Refusal("not_found", "The document was deleted during its upload.");
}

/** Counts as a use, so the document is kept for the full time again. */
export async function openDocument(
  storage: Storage,
  accountId: string,
  id: string,
): Promise<StoredDocument> {
  const [row] = await storage.database
    .update(documents)
    .set({ expiresAt: fromNow(FILE_KEPT_DAYS * DAY_MS) })
    .where(
      and(ownedBy(accountId, id), isNotNull(documents.type), gt(documents.expiresAt, new Date())),
    )
    .returning();
  if (!row?.type) throw notFound();
  const path = pathOf(storage, row.id);
  // If the folder has lost the file, this answer makes the app upload its own copy again.
  if (!existsSync(path)) throw notFound();
  return { path, pageCount: row.pageCount, reader: storage.readers[row.type] };
}

/** The file goes first, so that a crash between the two steps leaves no file without a row. */
export async function discard(storage: Storage, id: string): Promise<void> {
  await rm(pathOf(storage, id), { force: true });
  await storage.database.delete(documents).where(eq(documents.id, id));
}

async function discardAll(storage: Storage, condition: SQL | undefined): Promise<number> {
  const rows = await storage.database.select({ id: documents.id }).from(documents).where(condition);
  for (const { id } of rows) await discard(storage, id);
  return rows.length;
}

export async function removeDocument(
  storage: Storage,
  accountId: string,
  id: string,
): Promise<void> {
  const removed = await discardAll(storage, ownedBy(accountId, id));
  if (removed === 0) throw notFound();
}

export async function removeDocumentsOf(storage: Storage, accountId: string): Promise<void> {
  await discardAll(storage, eq(documents.accountId, accountId));
}

export async function removeExpiredDocuments(storage: Storage): Promise<void> {
  await discardAll(storage, lte(documents.expiresAt, new Date()));
}
