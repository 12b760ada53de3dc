import { Client, DatabaseError } from "pg";
import { SetupError } from "../setupError";

export const CONNECT_TIMEOUT_MS = 10_000;

/** Lends one connection to work that is done at start, when a failure is the set-up's. */
export async function withConnection<Result>(
  connectionString: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect().catch((error: Error) => {
    throw new SetupError(adviceFor(error, `${client.host}:${client.port}`), { cause: error });
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

function adviceFor(error: Error, address: string): string {
  // A missing password is noticed by the driver itself, in its SASL exchange.
  const hasAnswered = error instanceof DatabaseError || error.message.startsWith("SASL");
  return hasAnswered
    ? `PostgreSQL at ${address} refused the login (${error.message}): set DATABASE_URL to postgres://USER:PASSWORD@${address}/DATABASE.`
    : `PostgreSQL does not answer at ${address}: start it, or set DATABASE_URL to where it runs.`;
}
