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
 * Word numbers the numbered notes, from the first one's printed number. A note with a symbol or a
 * letter keeps it and takes no number, so that "see note 12" stays true.
 */
export interface Footnotes {
  /** The footnote itself where it is first met, and a cross-reference to it after that. */
  reference(mark: NoteMark, write: (note: ExportBlock) => Paragraph[]): ParagraphChild;
  firstNumber(): number;
}

export function createFootnotes(): Footnotes {
  const written = new Map<ExportBlock, { bookmark: string; text: string }>();
  const numbers: number[] = [];

  function takeNumber(printed: number): number {
    const number = numbers.length > 0 ? numbers[0] + numbers.length : printed;
    numbers.push(number);
    return number;
  }

  return {
    reference({ marker, note }, write) {
      if (!note) return new TextRun({ text: marker, superScript: true });
      const earlier = written.get(note);
      if (earlier) {
        const instruction = `NOTEREF ${earlier.bookmark} \\f \\h`;
        return new SimpleField(instruction, { text: earlier.text, style: MARK_STYLE });
      }

      const printed = writable(note.marker ?? "") || MARK_OF_UNMARKED_NOTE;
      const digits = printed.normalize("NFKC");
      const customMark = /^[1-9]\d{0,3}$/.test(digits) ? undefined : printed;
      const bookmark = `_RefNote${written.size}`;
      written.set(note, { bookmark, text: customMark ?? String(takeNumber(Number(digits))) });
      const footnote = new FootnoteReferenceRun({ customMark, children: write(note) });
      return new Bookmark({ id: bookmark, children: [footnote] });
    },
    firstNumber: () => numbers[0] ?? 1,
  };
}
