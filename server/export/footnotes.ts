import type { ExportBlock } from "@twinleaf/core/api";
import type { NoteMark } from "./passages";
import { BODY_FONT, RAISED } from "./styles";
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
 * Every note keeps its printed mark, so that "see note 12" stays true. Word counts the notes whose
 * numbers run on from the first. Any other number, symbol or letter is a mark of the note's own.
 */
export interface Footnotes {
  /** The footnote itself where it is first met, and a cross-reference to it after that. */
  reference(mark: NoteMark, writeNote: NoteWriter): Xml;
  firstNumber(): number;
  part(): Xml;
}

export function createFootnotes(): Footnotes {
  const written = new Map<ExportBlock, { id: number; footnote: Xml }>();
  const numbers: number[] = [];

  function isNextNumber(marker: string): boolean {
    if (numbers.length === 0) return /^[1-9]\d{0,3}$/.test(marker);
    return marker === String(numbers[0] + numbers.length);
  }

  function addFootnote(note: ExportBlock, writeNote: NoteWriter): Xml {
    const id = written.size + 1;
    const marker = markerOf(note);
    const isCounted = isNextNumber(marker);
    if (isCounted) numbers.push(Number(marker));

    const mark = writeRun(MARK_FORMAT, isCounted ? xml`<w:footnoteRef/>` : asSymbols(marker));
    const footnote = xml`<w:footnote w:id="${id}">${writeNote(note, mark)}</w:footnote>`;
    written.set(note, { id, footnote });
    return bookmarkedReference(id, isCounted ? undefined : marker);
  }

  return {
    reference({ marker, note }, writeNote) {
      if (!note) return writeRun(RAISED, xml`<w:t>${marker}</w:t>`);
      const earlier = written.get(note);
      if (!earlier) return addFootnote(note, writeNote);
      return writeField(`NOTEREF _RefNote${earlier.id} \\f \\h`, markerOf(note), MARK_FORMAT);
    },
    firstNumber: () => numbers[0] ?? 1,
    part: () => xml`${SEPARATORS}${[...written.values()].map(({ footnote }) => footnote)}`,
  };
}

/** In plain digits where it was printed as ¹ or ①. */
function markerOf(note: ExportBlock): string {
  return note.marker?.normalize("NFKC") || MARK_OF_UNMARKED_NOTE;
}

/** LibreOffice prints a mark twice where a note starts with it as text. */
function asSymbols(marker: string): Xml[] {
  return marker.split("").map((sign) => {
    const code = sign.charCodeAt(0).toString(16).padStart(4, "0");
    return xml`<w:sym w:font="${BODY_FONT}" w:char="${code}"/>`;
  });
}

/** LibreOffice prints a mark twice where the anchor holds several of its signs in one text. */
function signBySign(marker: string): Xml[] {
  return [...marker].map((sign) => xml`<w:t>${sign}</w:t>`);
}

function bookmarkedReference(id: number, ownMark: string | undefined): Xml {
  const reference = ownMark
    ? xml`<w:footnoteReference w:id="${id}" w:customMarkFollows="1"/>${signBySign(ownMark)}`
    : xml`<w:footnoteReference w:id="${id}"/>`;
  return xml`
    <w:bookmarkStart w:id="${id}" w:name="_RefNote${id}"/>
    ${writeRun(MARK_FORMAT, reference)}
    <w:bookmarkEnd w:id="${id}"/>`;
}
