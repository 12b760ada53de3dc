import type { Database } from "./database";
import { containsPattern } from "./textPattern";
import { JOIN_SHOWN_VERSION, joinTyping } from "./translations";

/** A block, wherever it is in its document, with the translation that the Reader shows for it. */
export interface Passage {
  pageIndex: number;
  blockId: string;
  level: number | null;
  sourceText: string;
  translatedText: string | null;
}

const SELECT_PASSAGES = `
  SELECT pageIndex, block.value ->> 'id' AS blockId, block.value ->> 'level' AS level,
    block.value ->> 'sourceText' AS sourceText, IFNULL(editedText, machineText) AS translatedText
  FROM pages ${JOIN_SHOWN_VERSION}
  JOIN json_each(sourceBlocks) AS block
  LEFT JOIN translations ON versionId = versions.id AND translations.blockId = block.value ->> 'id'
  ${joinTyping("edits")}
  WHERE documentId = ?1`;

/** Where a footnote's anchor may stand inside the phrase, it is enough that the words are there. */
export function findLikelyPassages(
  database: Database,
  documentId: string,
  query: string,
  limit: number,
): Promise<Passage[]> {
  const holds = (text: string): string =>
    `${text} GLOB ?2 OR (instr(${text}, '[^') AND ${text} GLOB ?3)`;
  const sql = `
    ${SELECT_PASSAGES} AND (${holds("sourceText")} OR ${holds("translatedText")})
    ORDER BY pageIndex, block.key LIMIT ?4`;
  const wordsInOrder = query
    .split(/[\s\p{P}]+/u)
    .map(containsPattern)
    .join("");
  return database.read(sql, documentId, containsPattern(query), wordsInOrder, limit);
}

export function listHeadings(database: Database, documentId: string): Promise<Passage[]> {
  const sql = `
    ${SELECT_PASSAGES} AND block.value ->> 'kind' = 'heading' ORDER BY pageIndex, block.key`;
  return database.read(sql, documentId);
}

export async function findFootnote(
  database: Database,
  documentId: string,
  pageIndex: number,
  marker: string,
): Promise<Passage | null> {
  const sql = `
    ${SELECT_PASSAGES} AND pageIndex = ?2
      AND block.value ->> 'kind' = 'footnote' AND block.value ->> 'marker' = ?3`;
  const [footnote] = await database.read<Passage>(sql, documentId, pageIndex, marker);
  return footnote ?? null;
}
