import { join } from "node:path";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { type Client, Pool } from "pg";
import { CONNECT_TIMEOUT_MS, withConnection } from "./connect";

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = NodePgDatabase;

/** Applies the migrations that are due, and opens a pool. End it with `$client.end()`. */
export async function openDatabase(connectionString: string): Promise<Database> {
  await withConnection(connectionString, applyMigrations);
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A machine that vanishes in a transaction must not keep an account locked.
    idle_in_transaction_session_timeout: 20_000,
  });
  // A lost connection fails its query and is replaced. Unheard, its error would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return drizzle(pool);
}

async function applyMigrations(client: Client): Promise<void> {
  // Processes that start together take turns. The lock ends with the connection.
  await client.query("select pg_advisory_lock(hashtext('twinleaf migrations'))");
  await migrate(drizzle(client), { migrationsFolder: join(import.meta.dirname, "migrations") });
}

/** Drizzle's own `transaction` never gives back a connection that is lost during `begin`. */
export async function inTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    await client.query("begin");
    const result = await work(drizzle(client));
    await client.query("commit");
    return result;
  } catch (error) {
    await client.query("rollback");
    throw error;
  } finally {
    client.release();
  }
}
