import { randomUUID } from "node:crypto";
import { escapeIdentifier } from "pg";
import { withConnection } from "../../server/database/connect";

export const DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/twinleaf";

const NO_SUCH_DATABASE = "3D000";

function withName(url: string, name: string): string {
  const renamed = new URL(url);
  renamed.pathname = name;
  return renamed.href;
}

function quotedName(url: string): string {
  return escapeIdentifier(decodeURI(new URL(url).pathname.slice(1)));
}

async function runOnCluster(url: string, statement: string): Promise<void> {
  await withConnection(withName(url, "postgres"), (client) => client.query(statement));
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await withConnection(url, async () => {}).catch(async (error) => {
    if (error.cause?.code !== NO_SUCH_DATABASE) throw error;
    await runOnCluster(url, `create database ${quotedName(url)}`);
  });
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database beside the one that DATABASE_URL names, for a test or a bench. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const url = withName(DATABASE_URL, `twinleaf_scratch_${randomUUID().slice(0, 8)}`);
  await runOnCluster(url, `create database ${quotedName(url)}`);
  return {
    url,
    drop: () => runOnCluster(url, `drop database if exists ${quotedName(url)} with (force)`),
  };
}
