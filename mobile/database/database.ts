import { MIGRATIONS } from "./migrations";

type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that we use. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
}

/** What a write changes, so that the screens that show it can read it again. */
export type Topic = "documents" | "place" | "pages" | "notes" | "glossary" | "outbox";

export type Statement = [sql: string, ...values: SqlValue[]];

export interface Database {
  read<Row>(sql: string, ...values: SqlValue[]): Promise<Row[]>;
  /** Runs the statements as one transaction. */
  write(topics: Topic[], ...statements: Statement[]): Promise<void>;
  onChange(listener: (topics: Topic[]) => void): () => void;
}

// A search reads a whole book or every note at each keystroke, so up to 64 MB stay in memory.
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -64000`;

async function inTransaction(connection: SqlConnection, work: () => Promise<void>): Promise<void> {
  await connection.execAsync("BEGIN");
  try {
    await work();
    await connection.execAsync("COMMIT");
  } catch (error) {
    await connection.execAsync("ROLLBACK");
    throw error;
  }
}

async function migrate(connection: SqlConnection): Promise<SqlConnection> {
  await connection.execAsync(CONNECTION_SETTINGS);
  const [stored] = await connection.getAllAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  for (let version = stored.user_version; version < MIGRATIONS.length; version++) {
    const script = `${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`;
    await inTransaction(connection, () => connection.execAsync(script));
  }
  return connection;
}

export function createDatabase(opening: Promise<SqlConnection>): Database {
  const ready = opening.then(migrate);
  const listeners = new Set<(topics: Topic[]) => void>();
  let lastInQueue: Promise<unknown> = Promise.resolve();

  // A transaction belongs to the whole connection, so whatever ran beside one would join it.
  function enqueue<Result>(work: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    const result = lastInQueue.then(() => ready).then(work);
    lastInQueue = result.catch(() => undefined);
    return result;
  }

  return {
    read: (sql, ...values) => enqueue((connection) => connection.getAllAsync(sql, values)),
    async write(topics, ...statements) {
      await enqueue((connection) =>
        inTransaction(connection, async () => {
          for (const [sql, ...values] of statements) await connection.runAsync(sql, values);
        }),
      );
      listeners.forEach((listener) => listener(topics));
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
