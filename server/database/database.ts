import { join } from "node:path";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { type Client, Pool, type PoolClient } from "pg";
import { CONNECT_TIMEOUT_MS, withConnection } from "./connect";

export type Database = NodePgDatabase & { $client: Pool };
/** The database, or one transaction in it. */
export type Session = NodePgDatabase;

/** A machine that vanishes, on either side, must not hold a request or a lock for ever. */
const SILENCE_TIMEOUT_MS = 20_000;

function oncePer<Key extends object, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new WeakMap<Key, Value>();
  return (key) => {
    if (!made.has(key)) made.set(key, make(key));
    return made.get(key) as Value;
  };
}

/** For a statement that runs for every page: building it costs more than running it. */
export function prepared<Statement>(
  build: (session: Session) => Statement,
): (session: Session) => Statement {
  return oncePer(build);
}

/** Applies the migrations that are due, and opens a pool. End it with `$client.end()`. */
export async function openDatabase(connectionString: string): Promise<Database> {
  await withConnection(connectionString, applyMigrations);
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: SILENCE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: SILENCE_TIMEOUT_MS,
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

const sessionOf = oncePer((client: PoolClient) => drizzle(client));

/** Drizzle's own `transaction` never gives back a connection that is lost during `begin`. */
export async function inTransaction<Result>(
  database: Database,
  work: (transaction: Session) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  let isBroken = false;
  try {
    await client.query("begin");
    const result = await work(sessionOf(client));
    await client.query("commit");
    return result;
  } catch (error) {
    await client.query("rollback").catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}
