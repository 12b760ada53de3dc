import type { ExportBlock } from "@twinleaf/core/api";
import {
  Bookmark,
  FootnoteReferenceRun,
  type Paragraph,
  type ParagraphChild,
  SimpleField,
  TextRun,
} from "docx";
import type { NoteMark } from "./passages";
import { writable } from "./textRuns";

const MARK_STYLE = "FootnoteReference";
const MARK_OF_UNMARKED_NOTE = "*";

/**
 * Notes keep the marks that they were printed with, so that they can be cited. Word numbers those
 * that count on by one, and each of the others gets a mark of its own.
 */
export interface Footnotes {
  /** The footnote itself where it is first met, and a cross-reference to it after that. */
  reference(mark: NoteMark, write: (note: ExportBlock) => Paragraph[]): ParagraphChild;
  firstNumber(): number;
}

export function createFootnotes(): Footnotes {
  const bookmarks = new Map<ExportBlock, string>();
  const numbers: number[] = [];

  function countsOn(marker: string): boolean {
    const last = numbers.at(-1);
    return last === undefined ? /^[1-9]\d{0,3}$/.test(marker) : marker === String(last + 1);
  }

  return {
    reference({ marker, note }, write) {
      if (!note) return new TextRun({ text: marker, superScript: true });
      const text = writable(note.marker ?? "") || MARK_OF_UNMARKED_NOTE;
      if (bookmarks.has(note)) {
        const instruction = `NOTEREF ${bookmarks.get(note)} \\f \\h`;
        return new SimpleField(instruction, { text, style: MARK_STYLE });
      }

      const id = `_RefNote${bookmarks.size}`;
      bookmarks.set(note, id);
      const customMark = countsOn(text) ? undefined : text;
      if (!customMark) numbers.push(Number(text));
      const footnote = new FootnoteReferenceRun({ customMark, children: write(note) });
      return new Bookmark({ id, children: [footnote] });
    },
    firstNumber: () => numbers[0] ?? 1,
  };
}
