import type { GlossaryEntry, TermPair } from "@twinleaf/core/glossary";
import type { Database } from "./database";
import { QUEUE_GLOSSARY_COPY } from "./outbox";
import { containsPattern } from "./textPattern";

export interface StoredTerm extends GlossaryEntry {
  id: string;
}

export type LanguagePair = Pick<GlossaryEntry, "sourceLang" | "targetLang">;

const SELECT_TERMS =
  "SELECT id, sourceLang, targetLang, sourceTerm, targetTerm, note FROM glossary";

/** Two entries with the same identity are duplicates: they would match the same words. */
export function identityOf({ sourceTerm, sourceLang, targetLang }: GlossaryEntry): string {
  const words = sourceTerm.normalize().toLowerCase().replace(/\s+/g, " ");
  return [words, sourceLang, targetLang].join("\n");
}

export function listTerms(database: Database, query = ""): Promise<StoredTerm[]> {
  const sql = `
    ${SELECT_TERMS} WHERE sourceTerm GLOB ?1 OR targetTerm GLOB ?1 OR note GLOB ?1
    ORDER BY identity`;
  return database.read(sql, containsPattern(query));
}

export function listTermsOfPair(database: Database, pair: LanguagePair): Promise<TermPair[]> {
  const sql = `
    SELECT sourceTerm, targetTerm FROM glossary WHERE sourceLang = ? AND targetLang = ?
    ORDER BY identity`;
  return database.read(sql, pair.sourceLang, pair.targetLang);
}

export function listPairsInUse(database: Database): Promise<LanguagePair[]> {
  return database.read("SELECT DISTINCT sourceLang, targetLang FROM glossary ORDER BY 1, 2");
}

export async function hasDuplicate(database: Database, term: StoredTerm): Promise<boolean> {
  const sql = "SELECT 1 FROM glossary WHERE identity = ? AND id != ?";
  return (await database.read(sql, identityOf(term), term.id)).length > 0;
}

export async function countTerms(database: Database): Promise<number> {
  const [row] = await database.read<{ count: number }>("SELECT COUNT(*) AS count FROM glossary");
  return row.count;
}

/** Each term takes the place of one with the same id or identity. */
export function storeTerms(database: Database, terms: StoredTerm[]): Promise<void> {
  const rows = terms.map((term) => ({ ...term, identity: identityOf(term) }));
  const sql = `
    REPLACE INTO glossary (id, sourceLang, targetLang, sourceTerm, targetTerm, note, identity)
    SELECT value ->> 'id', value ->> 'sourceLang', value ->> 'targetLang', value ->> 'sourceTerm',
      value ->> 'targetTerm', value ->> 'note', value ->> 'identity'
    FROM json_each(?)`;
  return database.write(["glossary", "outbox"], [sql, JSON.stringify(rows)], QUEUE_GLOSSARY_COPY);
}

export function removeTerm(database: Database, id: string): Promise<void> {
  const sql = "DELETE FROM glossary WHERE id = ?";
  return database.write(["glossary", "outbox"], [sql, id], QUEUE_GLOSSARY_COPY);
}
