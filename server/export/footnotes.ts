import type { ExportBlock } from "@twinleaf/core/api";
import type { NoteMark } from "./passages";
import { RAISED } from "./styles";
import { writeField, writeRun } from "./textRuns";
import { type Xml, xml } from "./xml";

const MARK_FORMAT = xml`<w:rStyle w:val="FootnoteReference"/>`;
const MARK_OF_UNMARKED_NOTE = "*";

/** Word keeps the rules above the notes as two notes, which the settings have to name. */
export const FOOTNOTE_SETTINGS = xml`
  <w:footnotePr><w:footnote w:id="-1"/><w:footnote w:id="0"/></w:footnotePr>`;
const SEPARATORS = xml`
  <w:footnote w:id="-1" w:type="separator"><w:p><w:r><w:separator/></w:r></w:p></w:footnote>
  <w:footnote w:id="0" w:type="continuationSeparator">
    <w:p><w:r><w:continuationSeparator/></w:r></w:p>
  </w:footnote>`;

/** Gives a note's paragraphs, the first of which starts with `mark`. */
type NoteWriter = (note: ExportBlock, mark: Xml) => Xml[];

/**
 * Word numbers the numbered notes, from the first one's printed number. A note with a symbol or a
 * letter keeps it and takes no number, so that "see note 12" stays true.
 */
export interface Footnotes {
  /** The footnote itself where it is first met, and a cross-reference to it after that. */
  reference(mark: NoteMark, writeNote: NoteWriter): Xml;
  firstNumber(): number;
  part(): Xml;
}

export function createFootnotes(): Footnotes {
  const written = new Map<ExportBlock, { id: number; shown: string; footnote: Xml }>();
  const numbers: number[] = [];

  function takeNumber(marker: string): number | undefined {
    const digits = marker.normalize("NFKC");
    if (!/^[1-9]\d{0,3}$/.test(digits)) return undefined;
    numbers.push(numbers.length > 0 ? numbers[0] + numbers.length : Number(digits));
    return numbers.at(-1);
  }

  function addFootnote(note: ExportBlock, writeNote: NoteWriter): Xml {
    const id = written.size + 1;
    const marker = note.marker || MARK_OF_UNMARKED_NOTE;
    const number = takeNumber(marker);
    const ownMark = number ? undefined : xml`<w:t>${marker}</w:t>`;

    const paragraphs = writeNote(note, writeRun(MARK_FORMAT, ownMark ?? xml`<w:footnoteRef/>`));
    const footnote = xml`<w:footnote w:id="${id}">${paragraphs}</w:footnote>`;
    written.set(note, { id, shown: String(number ?? marker), footnote });
    return bookmarkedReference(id, ownMark);
  }

  return {
    reference({ marker, note }, writeNote) {
      if (!note) return writeRun(RAISED, xml`<w:t>${marker}</w:t>`);
      const earlier = written.get(note);
      if (!earlier) return addFootnote(note, writeNote);
      return writeField(`NOTEREF _RefNote${earlier.id} \\f \\h`, earlier.shown, MARK_FORMAT);
    },
    firstNumber: () => numbers[0] ?? 1,
    part: () => xml`${SEPARATORS}${[...written.values()].map(({ footnote }) => footnote)}`,
  };
}

function bookmarkedReference(id: number, ownMark: Xml | undefined): Xml {
  const reference = ownMark
    ? xml`<w:footnoteReference w:id="${id}" w:customMarkFollows="1"/>${ownMark}`
    : xml`<w:footnoteReference w:id="${id}"/>`;
  return xml`
    <w:bookmarkStart w:id="${id}" w:name="_RefNote${id}"/>
    ${writeRun(MARK_FORMAT, reference)}
    <w:bookmarkEnd w:id="${id}"/>`;
}
