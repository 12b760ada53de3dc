import { overlapAcross, widthOf } from "./geometry";
import { opensCaption, readNoteMarker } from "./labels";
import { isLarger, isSameSize, isSmaller } from "./line";
import { findCallout } from "./noteAnchors";
import { isInset, isPlain, type Passage } from "./passage";
import type { Graphic, PrintedPage } from "./printedPage";
import { startsWithSuperscript } from "./superscripts";
import { hasWords } from "./writing";

/** Without a callout in the text, a note has to end this far down the page. */
const MIN_DEPTH = 0.7;
const MAX_SEPARATOR_GAP_IN_EMS = 2;

/** Footnotes are marked paragraphs at the foot of a column, with no body text beneath them. */
export function markFootnotes(passages: Passage[], page: PrintedPage, bodySize: number): Passage[] {
  const atFoot: Passage[] = [];
  for (const passage of passages.filter(isPlain).sort((a, b) => b.top - a.top)) {
    if (!isInNoteType(passage, passages, bodySize)) continue;
    const beneath = passages.filter((other) => isBeneath(other, passage) && other.text !== "");
    if (beneath.every((other) => atFoot.includes(other))) atFoot.push(passage);
  }
  const body = passages.filter((passage) => !atFoot.includes(passage));
  if (body.length === 0) return passages;

  const isLow = atFoot.some((passage) => passage.bottom > MIN_DEPTH * page.height);
  const notes = new Map<Passage, Passage>();
  for (const passage of atFoot.toReversed()) {
    const marked = readNoteMarker(passage.text);
    // A number that has been used already opens a list within a note.
    const label = [...notes.values()].some((note) => note.marker === marked?.marker)
      ? undefined
      : marked;
    const followsNote = [...notes.keys()].some((note) => isNextUnder(passage, note));
    const isUnderRule =
      isLow && page.graphics.some((graphic) => isSeparator(graphic, passage, body));
    if (
      label &&
      hasWords(label.rest) &&
      (followsNote ||
        isUnderRule ||
        isCalled(label.marker, body) ||
        (isLow && !opensList(passage, body)))
    ) {
      notes.set(passage, { ...passage, kind: "footnote", marker: label.marker, text: label.rest });
    } else if (
      followsNote ||
      (isUnderRule &&
        (passage.bottom > MIN_DEPTH * page.height ||
          atFoot.some((other) => isNextUnder(other, passage))))
    ) {
      notes.set(passage, { ...passage, kind: "footnote" });
    }
  }
  return passages.map((passage) => notes.get(passage) ?? passage);
}

/** Small type, or the body's own size where a callout in the text vouches for the note. */
function isInNoteType(passage: Passage, passages: Passage[], bodySize: number): boolean {
  const [first] = passage.lines;
  if (opensCaption(passage.text) || isLarger(first, 1.1 * bodySize)) return false;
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
    gap < MAX_SEPARATOR_GAP_IN_EMS * size &&
    widthOf(graphic) > 3 * size &&
    Math.abs(graphic.left - note.left) < 3 * size &&
    !body.some(
      (other) =>
        overlapAcross(other, graphic) > 0 &&
        other.top < graphic.top &&
        other.bottom + (isInset(other) ? size : 0) > graphic.top,
    )
  );
}
