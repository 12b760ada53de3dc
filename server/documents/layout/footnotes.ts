import { without } from "../../collections";
import { overlapAcross, widthOf } from "./geometry";
import { type Labelled, opensCaption, readNoteMarker } from "./labels";
import { isLarger, isSameSize, isSmaller } from "./line";
import { findCallout } from "./noteAnchors";
import { isInset, isPlain, type Passage } from "./passage";
import type { Graphic, PrintedPage } from "./printedPage";
import { startsWithSuperscript } from "./superscripts";
import { hasWords } from "./writing";

/** Without a callout in the text, a note has to end this far down the page. */
const MIN_DEPTH = 0.7;
const MAX_SIZE_RATIO = 1.1;

/** In ems. */
const SEPARATOR = { maxGap: 2, minWidth: 3, maxOffset: 3 };

/** Footnotes are marked paragraphs at the foot of a column, with no body text beneath them. */
export function markFootnotes(passages: Passage[], page: PrintedPage, bodySize: number): Passage[] {
  const atFoot = findFootMatter(passages, bodySize);
  const body = without(passages, atFoot);
  if (body.length === 0) return passages;

  const notes = new Map<Passage, Passage>();
  for (const passage of atFoot) {
    const earlier = [...notes.values()];
    const label = readNewMarker(passage, earlier);
    const isLow = reachesFoot(passage, atFoot, page);
    const isAmongNotes =
      earlier.some((note) => isNextUnder(passage, note)) ||
      (isLow && page.graphics.some((graphic) => isSeparator(graphic, passage, body)));
    const isMarkedNote =
      label && (isCalled(label.marker, body) || (isLow && !opensList(passage, body)));
    if (!isAmongNotes && !isMarkedNote) continue;
    const text = label?.rest ?? passage.text;
    notes.set(passage, { ...passage, kind: "footnote", marker: label?.marker, text });
  }
  return passages.map((passage) => notes.get(passage) ?? passage);
}

/** The paragraphs in a note's type with nothing but more of them beneath, from the top down. */
function findFootMatter(passages: Passage[], bodySize: number): Passage[] {
  const atFoot = new Set<Passage>();
  for (const passage of passages.filter(isPlain).sort((a, b) => b.top - a.top)) {
    const isLowest = passages.every(
      (other) => atFoot.has(other) || other.text === "" || !isBeneath(other, passage),
    );
    if (isLowest && isInNoteType(passage, passages, bodySize)) atFoot.add(passage);
  }
  return [...atFoot].reverse();
}

/** A number that a note has used already opens a list within a note. */
function readNewMarker({ text }: Passage, earlier: Passage[]): Labelled | undefined {
  const label = readNoteMarker(text);
  const isNew =
    label && hasWords(label.rest) && earlier.every((note) => note.marker !== label.marker);
  return isNew ? label : undefined;
}

function reachesFoot(passage: Passage, atFoot: Passage[], page: PrintedPage): boolean {
  if (passage.bottom > MIN_DEPTH * page.height) return true;
  const next = atFoot.find((other) => isNextUnder(other, passage));
  return next !== undefined && reachesFoot(next, atFoot, page);
}

/** Small type, or the body's own size where a callout in the text vouches for the note. */
function isInNoteType(passage: Passage, passages: Passage[], bodySize: number): boolean {
  const [first] = passage.lines;
  if (opensCaption(passage.text) || isLarger(first, MAX_SIZE_RATIO * bodySize)) return false;
  if (isSmaller(first, bodySize) || startsWithSuperscript(passage.text)) return true;
  const marker = readNoteMarker(passage.text)?.marker;
  if (marker === undefined || first.isBold) return false;
  const rivals = passages.filter((other) => readNoteMarker(other.text)?.marker === marker);
  return rivals.length === 1 && isCalled(marker, passages);
}

function isCalled(marker: string, passages: Passage[]): boolean {
  return passages.some((passage) => findCallout(passage.text, marker)?.isSure);
}

function isBeneath(lower: Passage, upper: Passage): boolean {
  return lower.top > upper.top && overlapAcross(lower, upper) > 0;
}

function isNextUnder(passage: Passage, note: Passage): boolean {
  const [line] = passage.lines;
  return (
    isBeneath(passage, note) &&
    passage.top - note.bottom < line.size &&
    isSameSize(line, note.lines[0])
  );
}

/** Small numbered entries right under a heading are references or endnotes. */
function opensList(passage: Passage, body: Passage[]): boolean {
  const [above] = body
    .filter((other) => isBeneath(passage, other))
    .sort((a, b) => b.bottom - a.bottom);
  return !above || (above.lines.length === 1 && above.lines[0].isBold);
}

/** The rule over the notes starts at their margin, and is not the foot of a table or figure. */
function isSeparator(graphic: Graphic, note: Passage, body: Passage[]): boolean {
  const { size } = note.lines[0];
  const gap = note.top - graphic.bottom;
  return (
    graphic.shape === "rule" &&
    gap > -size / 2 &&
    gap < SEPARATOR.maxGap * size &&
    widthOf(graphic) > SEPARATOR.minWidth * size &&
    Math.abs(graphic.left - note.left) < SEPARATOR.maxOffset * size &&
    !body.some(
      (other) =>
        overlapAcross(other, graphic) > 0 &&
        other.top < graphic.top &&
        other.bottom + (isInset(other) ? size : 0) > graphic.top,
    )
  );
}
