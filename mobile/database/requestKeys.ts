import { randomUUID } from "expo-crypto";
import type { Database } from "./database";

/** The purpose of a request to recognize a page. A translation's is its version, as JSON. */
export const RECOGNITION = "recognition";

const FIND_KEY = "SELECT key FROM requestKeys WHERE pageId = ? AND purpose = ?";

/**
 * The idempotency key of a charged request. It is stored before the request is sent and stays until
 * the reply is, so that a retry after a lost reply or a killed app is not charged again.
 */
export async function requestKeyFor(
  database: Database,
  pageId: string,
  purpose: string,
): Promise<string> {
  const add = "INSERT OR IGNORE INTO requestKeys (pageId, purpose, key) VALUES (?, ?, ?)";
  await database.write([], [add, pageId, purpose, randomUUID()]);

  const [{ key }] = await database.read<{ key: string }>(FIND_KEY, pageId, purpose);
  return key;
}

/** Whether the request was sent before and not answered, and so may have been paid for. */
export async function isUnanswered(
  database: Database,
  pageId: string,
  purpose: string,
): Promise<boolean> {
  return (await database.read(FIND_KEY, pageId, purpose)).length > 0;
}
