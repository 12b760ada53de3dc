// Captions, code and list items.
import { shareOf, splitWhere } from "../../collections";
import { isNear, overlapAcross, spanOf, widthOf } from "./geometry";
import type { BodyType } from "./houseStyle";
import { opensCaption, readListMarker } from "./labels";
import { isCode, isSmaller, type Line, toRows } from "./line";
import { isInset, isPlain, type Passage, toParagraph } from "./passage";

const DEEPEST_LIST_LEVEL = 6;
const MAX_GAP_IN_EMS = { underFigure: 3, betweenNotes: 0.8, inCode: 2 };
const MIN_NESTING_IN_EMS = 0.8;
const MIN_CODE_SHARE = 0.6;
const MAX_CODE_COLUMN = 200;

/** A caption opens with its label. The small print under a figure, its notes and source, is one. */
export function markCaptions(passages: Passage[], body: BodyType): Passage[] {
  const runs = splitWhere(
    passages,
    (above, below, [first]) => !(isInset(first) && isSmallPrintUnder(above, below, body)),
  );
  return runs.flatMap(([first, ...notes]): Passage[] => {
    if (isPlain(first) && opensCaption(first.text)) return [{ ...first, role: "caption" }];
    if (notes.length === 0) return [first];
    const text = notes.map((note) => note.text).join(" ");
    const lines = notes.flatMap((note) => note.lines);
    return [first, { ...toParagraph(lines, text), role: "caption" }];
  });
}

function isSmallPrintUnder(above: Passage, below: Passage, body: BodyType): boolean {
  if (!isPlain(below) || above.role === "formula" || opensCaption(below.text)) return false;
  const [line] = below.lines;
  const reach =
    (isInset(above) ? MAX_GAP_IN_EMS.underFigure : MAX_GAP_IN_EMS.betweenNotes) * line.size;
  return isSmaller(line, body.size) && !line.isBold && !isCode(line) && isNear(above, below, reach);
}

/** Monospaced paragraphs are code, unless the whole document is typewritten. */
export function markCode(passages: Passage[], body: BodyType): Passage[] {
  if (body.font?.isMonospaced) return passages;
  return splitWhere(passages, (above, below) => !isOneListing(above, below)).map((run) => {
    if (!isListing(run[0])) return run[0];
    const lines = run.flatMap((passage) => passage.lines);
    return { ...toParagraph(lines, typeOut(lines)), role: "code" };
  });
}

/** An item's depth counts the items before it, in an unbroken list, that stand further out. */
export function markListItems(passages: Passage[]): Passage[] {
  let parents: Passage[] = [];
  return passages.map((passage) => {
    const label = isPlain(passage) ? readListMarker(passage.text) : undefined;
    const [line] = passage.lines;
    parents = parents.filter(
      (parent) =>
        overlapAcross(parent, passage) > 0 &&
        line &&
        line.left - parent.lines[0].left > MIN_NESTING_IN_EMS * line.size,
    );
    if (!label?.rest) return passage;
    const level = Math.min(DEEPEST_LIST_LEVEL, parents.push(passage));
    return { ...passage, role: "listItem", marker: label.marker, text: label.rest, level };
  });
}

function isListing(passage: Passage): boolean {
  return (
    isPlain(passage) && isCode(passage.lines[0]) && shareOf(passage.lines, isCode) > MIN_CODE_SHARE
  );
}

function isOneListing(above: Passage, below: Passage): boolean {
  if (!isListing(above) || !isListing(below)) return false;
  const reach = MAX_GAP_IN_EMS.inCode * below.lines[0].size;
  return below.top - above.bottom < reach && below.top > above.top - reach;
}

/** Code keeps its lines, and each word its column. */
function typeOut(lines: Line[]): string {
  const [sample] = lines[0].words;
  const characterWidth = Math.max(1, widthOf(sample) / sample.text.length);
  const margin = spanOf(lines).left;
  return toRows(lines)
    .map((row) =>
      row
        .flatMap((line) => line.words)
        .reduce((text, word) => {
          const column = Math.min(
            MAX_CODE_COLUMN,
            Math.round((word.left - margin) / characterWidth),
          );
          if (text !== "" && !word.hasSpaceBefore) return text + word.text;
          return (text === "" ? "" : `${text} `).padEnd(column) + word.text;
        }, ""),
    )
    .join("\n");
}
