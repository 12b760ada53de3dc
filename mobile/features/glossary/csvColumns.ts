import type { GlossaryEntry } from "@twinleaf/core/glossary";
import { type Language, LANGUAGE_CODES, LANGUAGES } from "@twinleaf/core/languages";
import type { LanguagePair } from "@/database/glossary";

export type Column = keyof GlossaryEntry;

/** What people head each column with, in the order of a file with no header. We write the first. */
export const HEADINGS: Record<Column, string[]> = {
  sourceTerm: ["Source term", "source", "term", "original", "原文", "原文术语", "源术语", "术语"],
  targetTerm: [
    "Target term",
    "target",
    "translation",
    "译文",
    "译文术语",
    "目标术语",
    "译法",
    "翻译",
  ],
  note: ["Note", "notes", "comment", "comments", "备注", "注释"],
  sourceLang: ["Source language", "source lang", "原文语言", "源语言"],
  targetLang: ["Target language", "target lang", "译文语言", "目标语言"],
};

export const COLUMNS = Object.keys(HEADINGS) as Column[];

export interface Header {
  /** What each cell of a row holds. */
  columns: (Column | undefined)[];
  /** Set by a header such as "English, German". */
  pair?: LanguagePair;
}

function isAmong(cell: string, names: string[]): boolean {
  const bare = (name: string): string => name.toLowerCase().replace(/[\s_-]/g, "");
  return names.map(bare).includes(bare(cell));
}

export function languageNamed(cell: string): Language | undefined {
  if (isAmong(cell, ["zh", "Chinese", "中文"])) return "zh-Hans";
  return LANGUAGE_CODES.find((code) => {
    const { ownName, names, locale } = LANGUAGES[code];
    return isAmong(cell, [code, locale, ownName, ...Object.values(names)]);
  });
}

/** Null where the row is not a header. */
export function readHeader(cells: string[]): Header | null {
  const columns = cells.map((cell) => COLUMNS.find((column) => isAmong(cell, HEADINGS[column])));
  if (columns.includes("sourceTerm") && columns.includes("targetTerm")) return { columns };

  const [sourceLang, targetLang] = cells.map(languageNamed);
  if (!sourceLang || !targetLang || sourceLang === targetLang) return null;
  const pair = { sourceLang, targetLang };
  return { columns: ["sourceTerm", "targetTerm", ...columns.slice(2)], pair };
}
