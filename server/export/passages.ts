import { findAnchors } from "@twinleaf/core/anchors";
import type { ExportBlock, ExportRequest } from "@twinleaf/core/api";
import type { Language } from "@twinleaf/core/languages";
import { mainScript } from "@twinleaf/core/scripts";

export type Side = "source" | "translation";

/** A footnote's place in the text. An anchor with no note on its page has only a marker. */
export interface NoteMark {
  marker?: string;
  note?: ExportBlock;
}

/** A block's text in one language. */
export interface Wording {
  side: Side;
  lang: Language | null;
  isRightToLeft: boolean;
  parts: (string | NoteMark)[];
}

/** A block with what is written of it: its source, its translation or both. */
export interface Passage {
  block: ExportBlock;
  wordings: Wording[];
}

export function columnOf({ block }: Passage): number {
  return block.cell?.column ?? 0;
}

/** The body of a page, in which each of the page's footnotes has a place. */
export function passagesOf(page: ExportBlock[], request: ExportRequest): Passage[] {
  const notes = page.filter((block) => block.kind === "footnote");
  const body = page.filter((block) => block.kind !== "footnote");
  const lastParagraph = body.findLast(isProse) ?? body.findLast((block) => !block.picture);
  // With no text to hang them on, notes are written as text themselves.
  if (!lastParagraph) return page.map((block) => ({ block, wordings: wordingsOf(block, request) }));

  const unclaimed = new Set(notes);
  const owners = new Map<ExportBlock, Passage>();
  const passages = body.map((block) => {
    const passage = { block, wordings: wordingsOf(block, request) };
    const sourceMarks = marksIn(partsOf(block, block.sourceText));
    const ownNotes = sourceMarks.flatMap(({ marker }) => claim(unclaimed, marker) ?? []);
    for (const note of ownNotes) owners.set(note, passage);
    for (const wording of passage.wordings) tieMarks(wording, ownNotes, notes);
    return passage;
  });

  // An edit may have dropped an anchor, and some notes never had one.
  const placed = new Set(passages.flatMap(notesIn));
  for (const note of notes.filter((each) => !placed.has(each))) {
    const { wordings } = owners.get(note) ?? passages[body.indexOf(lastParagraph)];
    wordings[0].parts.push({ note });
  }
  return passages;
}

/** An anchor means a note of its own paragraph, unless an edit has moved it there from another. */
function tieMarks({ parts }: Wording, ownNotes: ExportBlock[], pageNotes: ExportBlock[]): void {
  const own = new Set(ownNotes);
  for (const mark of marksIn(parts)) {
    mark.note = claim(own, mark.marker) ?? pageNotes.find((note) => note.marker === mark.marker);
  }
}

function notesIn({ wordings }: Passage): ExportBlock[] {
  return wordings.flatMap(({ parts }) => marksIn(parts)).flatMap((mark) => mark.note ?? []);
}

/** A block with no translation keeps its source, and one that came back the same stands once. */
export function wordingsOf(block: ExportBlock, request: ExportRequest): Wording[] {
  const source = sourceWording(block, block.lang ?? request.sourceLang);
  if (request.kind === "source" || block.translatedText === null) return [source];

  const lang = block.translatedLang ?? request.targetLang;
  const parts = partsOf(block, block.translatedText);
  const translation: Wording = { side: "translation", lang, isRightToLeft: lang === "ar", parts };
  if (request.kind === "translation") return [translation];
  return block.translatedText === block.sourceText ? [source] : [source, translation];
}

/** A short block has only the document's language, so its own letters decide its direction. */
function sourceWording(block: ExportBlock, lang: Language | null): Wording {
  const text = block.sourceText;
  const isRightToLeft =
    /\p{sc=Arabic}/u.test(text) && (lang === "ar" || mainScript(text) === "arabic");
  return { side: "source", lang, isRightToLeft, parts: partsOf(block, text) };
}

function partsOf(block: ExportBlock, text: string): Wording["parts"] {
  // In code `[^a]` is a character class, and a picture has no place for a footnote.
  const anchors = block.role === "code" || block.picture ? [] : findAnchors(text);
  const parts = anchors.flatMap(({ marker, end }, index) => [
    { marker },
    text.slice(end, anchors[index + 1]?.start),
  ]);
  return [text.slice(0, anchors[0]?.start), ...parts].filter((part) => part !== "");
}

function marksIn(parts: Wording["parts"]): NoteMark[] {
  return parts.filter((part) => typeof part !== "string");
}

/** Takes the first note with the marker, since two notes of a page can share one. */
function claim(notes: Set<ExportBlock>, marker: string | undefined): ExportBlock | undefined {
  for (const note of notes) {
    if (note.marker !== marker) continue;
    notes.delete(note);
    return note;
  }
  return undefined;
}

function isProse(block: ExportBlock): boolean {
  return block.kind === "paragraph" && !block.cell && !block.picture;
}
