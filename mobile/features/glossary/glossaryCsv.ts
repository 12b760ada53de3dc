import { type GlossaryEntry, glossaryEntrySchema } from "@twinleaf/core/glossary";
import type { Language } from "@twinleaf/core/languages";
import { parse, unparse } from "papaparse";
import { identityOf, type LanguagePair } from "@/database/glossary";
import {
  type Column,
  COLUMNS,
  type Header,
  HEADINGS,
  languageNamed,
  readHeader,
} from "./csvColumns";

export type CsvProblem =
  | "encoding"
  | "empty"
  | "tooMany"
  | "quotes"
  | "missingTerm"
  | "tooLong"
  | "language"
  | "sameLanguage"
  | "conflict";

export class CsvError extends Error {
  readonly problem: CsvProblem;
  /** As a spreadsheet numbers it. */
  readonly row?: number;

  constructor(problem: CsvProblem, row?: number) {
    super(problem);
    this.problem = problem;
    this.row = row;
  }
}

interface Row {
  number: number;
  cells: string[];
}

/** How a cell starts that a spreadsheet would run. An apostrophe in front keeps it text. */
export const FORMULA_START = /^'*[=+\-@\t\r]/;

// Without this mark, Excel reads UTF-8 as the system's old code page.
const BYTE_ORDER_MARK = "\uFEFF";
const MOST_ROWS_ABOVE_A_HEADER = 5;

export function writeGlossaryCsv(entries: GlossaryEntry[]): string {
  const header = COLUMNS.map((column) => HEADINGS[column][0]);
  const rows = entries.map((entry) => COLUMNS.map((column) => entry[column]));
  const options = { quotes: true, escapeFormulae: FORMULA_START };
  return BYTE_ORDER_MARK + unparse([header, ...rows], options);
}

/** `pair` serves the rows that name no languages of their own. */
export function readGlossaryCsv(bytes: Uint8Array, pair: LanguagePair): GlossaryEntry[] {
  const { header, rows } = splitOffHeader(readRows(bytes));
  const entries = new Map<string, GlossaryEntry>();
  for (const row of rows) {
    const entry = readEntry(row, header.columns, header.pair ?? pair);
    const earlier = entries.get(identityOf(entry));
    if (!earlier) entries.set(identityOf(entry), entry);
    else if (earlier.targetTerm !== entry.targetTerm) throw new CsvError("conflict", row.number);
  }
  if (entries.size === 0) throw new CsvError("empty");
  return [...entries.values()];
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes).normalize();
  } catch {
    throw new CsvError("encoding");
  }
}

function readRows(bytes: Uint8Array): Row[] {
  const text = decode(bytes).replace(/\r\n?/g, "\n");
  const { data, errors } = parse<string[]>(text, { delimiter: separatorOf });
  if (errors.length > 0) throw new CsvError("quotes", (errors[0].row ?? 0) + 1);
  return data
    .map((cells, index) => ({ number: index + 1, cells: cells.map(cleanCell) }))
    .filter((row) => row.cells.some(Boolean));
}

/**
 * The one that the most lines hold. Papa Parse's own guess is misled by a title row, and by commas
 * in notes, which is why the comma comes last.
 */
function separatorOf(text: string): string {
  const lines = text.replace(/"[^"]*"/g, "").split("\n");
  const linesWith = (separator: string): number =>
    lines.filter((line) => line.includes(separator)).length;
  return ["\t", ";", ","].reduce((best, next) => (linesWith(next) > linesWith(best) ? next : best));
}

function cleanCell(cell: string): string {
  const isEscapedFormula = cell.startsWith("'") && FORMULA_START.test(cell);
  return (isEscapedFormula ? cell.slice(1) : cell).trim();
}

function splitOffHeader(rows: Row[]): { header: Header; rows: Row[] } {
  for (const [index, row] of rows.slice(0, MOST_ROWS_ABOVE_A_HEADER + 1).entries()) {
    const header = readHeader(row.cells);
    if (header) return { header, rows: rows.slice(index + 1) };
  }
  const firstPair = rows.findIndex((row) => row.cells.filter(Boolean).length > 1);
  return { header: { columns: COLUMNS }, rows: firstPair < 0 ? [] : rows.slice(firstPair) };
}

function readEntry(row: Row, columns: Header["columns"], pair: LanguagePair): GlossaryEntry {
  const cellOf = (column: Column): string => row.cells[columns.indexOf(column)] ?? "";

  function languageOf(column: keyof LanguagePair): Language {
    const language = cellOf(column) ? languageNamed(cellOf(column)) : pair[column];
    if (!language) throw new CsvError("language", row.number);
    return language;
  }

  if (!cellOf("sourceTerm") || !cellOf("targetTerm")) throw new CsvError("missingTerm", row.number);
  const { data: entry } = glossaryEntrySchema.safeParse({
    sourceTerm: cellOf("sourceTerm"),
    targetTerm: cellOf("targetTerm"),
    note: cellOf("note"),
    sourceLang: languageOf("sourceLang"),
    targetLang: languageOf("targetLang"),
  });
  if (!entry) throw new CsvError("tooLong", row.number);
  if (entry.sourceLang === entry.targetLang) throw new CsvError("sameLanguage", row.number);
  return entry;
}
