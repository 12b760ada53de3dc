import type { Database, Statement } from "./database";

/** What the server has yet to be told. An errand is queued with the change that calls for it. */
export type Errand =
  | { id: number; errand: "copyGlossary"; serverDocId: null }
  | { id: number; errand: "deleteDocument"; serverDocId: string };

export const QUEUE_GLOSSARY_COPY: Statement = [
  "INSERT INTO outbox (errand) VALUES ('copyGlossary')",
];

export function queueGlossaryCopy(database: Database): Promise<void> {
  return database.write(["outbox"], QUEUE_GLOSSARY_COPY);
}

export async function newestErrand(database: Database): Promise<Errand | null> {
  const [errand] = await database.read<Errand>("SELECT * FROM outbox ORDER BY id DESC LIMIT 1");
  return errand ?? null;
}

/** Earlier errands that ask for the same go with it. */
export function finishErrand(database: Database, done: Errand): Promise<void> {
  const sql = "DELETE FROM outbox WHERE id <= ? AND errand = ? AND serverDocId IS ?";
  return database.write([], [sql, done.id, done.errand, done.serverDocId]);
}
