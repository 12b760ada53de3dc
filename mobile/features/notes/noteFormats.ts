import { t } from "i18next";
import { unparse } from "papaparse";
import type { TitledNote } from "@/database/notes";
import { FORMULA_START } from "@/features/glossary/glossaryCsv";
import { joinWithDots } from "@/i18n/formats";

// Anki reads these lines as the import's settings, and then needs no header row.
const ANKI_SETTINGS = "#separator:Comma\r\n#html:false\r\n";

const pageOf = (note: TitledNote): string => t("common.page", { page: note.pageIndex + 1 });

/** Front, back, comment and where the note was taken. */
export function notesAsAnkiCsv(notes: TitledNote[]): string {
  const rows = notes.map((note) => [
    note.sourceExcerpt,
    note.translationExcerpt,
    note.comment,
    joinWithDots(note.documentTitle, pageOf(note)),
  ]);
  // Quoted throughout, since Anki skips a line that starts with "#".
  return ANKI_SETTINGS + unparse(rows, { quotes: true, escapeFormulae: FORMULA_START });
}

/** One section a document, its notes in the order of its pages. */
export function notesAsMarkdown(notes: TitledNote[]): string {
  const sections = new Map<string, string[]>();
  const inOrder = [...notes].sort((a, b) => a.pageIndex - b.pageIndex || a.createdAt - b.createdAt);
  for (const note of inOrder) {
    const section = sections.get(note.documentId) ?? [`# ${asPlainText(note.documentTitle)}`];
    section.push(`## ${pageOf(note)}`);
    section.push(asQuote(note.sourceExcerpt), asQuote(note.translationExcerpt));
    section.push(asPlainText(note.comment));
    sections.set(note.documentId, section);
  }
  return `${[...sections.values()].flat().filter(Boolean).join("\n\n")}\n`;
}

function asPlainText(text: string): string {
  return text
    .replace(/[\\`*_[\]<>&#|~$]/g, "\\$&")
    .replace(/^(\s*)([-+=])/gm, "$1\\$2")
    .replace(/^(\s*\d+)([.)])/gm, "$1\\$2");
}

function asQuote(text: string): string {
  return text && asPlainText(text).replace(/^/gm, "> ");
}
