import { Refusal } from "@twinleaf/core/errors";
import { lte, sql } from "drizzle-orm";
import type { Database } from "../database/database";
import { signUps } from "../database/schema";
import { DAY_MS, fromNow } from "../time";

/** Each account brings free units, so this count is kept where all processes share it. */
export async function countSignUp(
  database: Database,
  address: string,
  limit: number,
): Promise<void> {
  await removeExpiredSignUps(database);
  const [{ count, expiresAt }] = await database
    .insert(signUps)
    .values({ address, count: 1, expiresAt: fromNow(DAY_MS) })
    .onConflictDoUpdate({ target: signUps.address, set: { count: sql`${signUps.count} + 1` } })
    .returning();
  if (count <= limit) return;
  const seconds = Math.ceil((expiresAt.getTime() - Date.now()) / 1000);
  throw new Refusal("rate_limited", `An address may make ${limit} accounts a day.`, seconds);
}

export async function removeExpiredSignUps(database: Database): Promise<void> {
  await database.delete(signUps).where(lte(signUps.expiresAt, new Date()));
}
