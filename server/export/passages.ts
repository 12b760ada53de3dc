import { findAnchors } from "@twinleaf/core/anchors";
import type { ExportBlock, ExportRequest } from "@twinleaf/core/api";
import { isTranslatable } from "@twinleaf/core/blocks";
import type { Language } from "@twinleaf/core/languages";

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
  parts: (string | NoteMark)[];
}

/** A block with what is written of it: its source, its translation or both. */
export interface Passage {
  block: ExportBlock;
  wordings: Wording[];
}

export function lacksTranslation(block: ExportBlock): boolean {
  return block.translatedText === null && isTranslatable(block);
}

/** The body of a page, in which each of the page's footnotes has a place. */
export function passagesOf(page: ExportBlock[], request: ExportRequest): Passage[] {
  const notes = page.filter((block) => block.kind === "footnote");
  const body = page.filter((block) => block.kind !== "footnote");
  const lastParagraph = body.findLast(isProse) ?? body.findLast((block) => !block.picture);
  // With no text to hang them on, notes are written as text themselves.
  if (!lastParagraph) return page.map((block) => ({ block, wordings: wordingsOf(block, request) }));

  const unclaimed = new Set(notes);
  const passages = body.map((block) => {
    const ownNotes = marksIn(partsOf(block, block.sourceText)).flatMap(
      ({ marker }) => claim(unclaimed, marker) ?? [],
    );
    return { block, ownNotes, wordings: wordingsOf(block, request) };
  });

  const unplaced = new Set(notes);
  for (const { wordings, ownNotes } of passages) {
    for (const { parts } of wordings) {
      const own = new Set(ownNotes);
      for (const mark of marksIn(parts)) {
        mark.note = claim(own, mark.marker) ?? notes.find((note) => note.marker === mark.marker);
        if (mark.note) unplaced.delete(mark.note);
      }
    }
  }
  // An edit may have dropped an anchor, and some notes never had one.
  for (const note of unplaced) {
    const owner = passages.find(({ ownNotes }) => ownNotes.includes(note));
    (owner ?? passages[body.indexOf(lastParagraph)]).wordings[0].parts.push({ note });
  }
  return passages;
}

/** A block with no translation keeps its source. */
export function wordingsOf(block: ExportBlock, request: ExportRequest): Wording[] {
  const source: Wording = {
    side: "source",
    lang: block.lang ?? request.sourceLang,
    parts: partsOf(block, block.sourceText),
  };
  if (request.kind === "source" || block.translatedText === null) return [source];

  const translation: Wording = {
    side: "translation",
    lang: block.translatedLang ?? request.targetLang,
    parts: partsOf(block, block.translatedText),
  };
  if (request.kind === "translation") return [translation];
  return translation.parts.length > 0 ? [source, translation] : [source];
}

function partsOf(block: ExportBlock, text: string): Wording["parts"] {
  // In code, `[^a]` is a character class.
  const anchors = block.role === "code" ? [] : findAnchors(text);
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
  const note = [...notes].find((each) => each.marker === marker);
  if (note) notes.delete(note);
  return note;
}

function isProse(block: ExportBlock): boolean {
  return block.kind === "paragraph" && !block.cell && !block.picture;
}
