import { randomUUID } from "expo-crypto";
import type { Database } from "./database";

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

  const find = "SELECT key FROM requestKeys WHERE pageId = ? AND purpose = ?";
  const [{ key }] = await database.read<{ key: string }>(find, pageId, purpose);
  return key;
}
