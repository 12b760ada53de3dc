// A slow engine may need more than one try for a page. What a failed try had finished is kept in
// the database, since the next one may reach another process.
import type { TranslatedBlock } from "@twinleaf/core/api";
import { REPLY_KEPT_HOURS } from "@twinleaf/core/limits";
import { eq, lte, sql } from "drizzle-orm";
import { type Database, prepared } from "../database/database";
import { unfinishedPages } from "../database/schema";
import { fromNow, HOUR_MS } from "../time";
import type { Attempt } from "./ledger";

const selectPage = prepared((session) =>
  session
    .select()
    .from(unfinishedPages)
    .where(eq(unfinishedPages.requestId, sql.placeholder("requestId")))
    .prepare("select_unfinished_page"),
);

export async function findParts(
  database: Database,
  { requestId }: Attempt,
): Promise<TranslatedBlock[]> {
  const [page] = await selectPage(database).execute({ requestId });
  return page?.parts ?? [];
}

export async function keepParts(
  database: Database,
  { requestId, accountId }: Attempt,
  parts: TranslatedBlock[],
): Promise<void> {
  await database
    .insert(unfinishedPages)
    .values({ requestId, accountId, parts, expiresAt: fromNow(REPLY_KEPT_HOURS * HOUR_MS) })
    .onConflictDoUpdate({ target: unfinishedPages.requestId, set: { parts } });
}

export async function removeParts(database: Database, accountId: string): Promise<void> {
  await database.delete(unfinishedPages).where(eq(unfinishedPages.accountId, accountId));
}

export async function removeExpiredParts(database: Database): Promise<void> {
  await database.delete(unfinishedPages).where(lte(unfinishedPages.expiresAt, new Date()));
}
