import { heightOf, middleOf, overlapDown, union, widthOf } from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";
import { best, weightedQuantile } from "../statistics";
import { type Blot, strokeWidthOf } from "./blots";
import { gapAcross } from "./boxes";
import { findChains } from "./chains";
import { isLetterHigh } from "./ink";

/** Its box spans the taller letters, without accents or the odd bracket. */
export interface TextLine extends Box {
  blots: Blot[];
}

// In heights of the line.
const MAX_WORD_GAP = 1;
const MAX_ALIGNED_GAP = 2.5;
const MAX_PIECE_HEIGHT = 2.2;
const MAX_MARK_HEIGHT = 0.7;
const MAX_MARK_DISTANCE = 0.8;
/** Bold against regular. */
const MAX_STROKE_RATIO = 1.7;
/** A chain of this many letters is text in its own right, not the accents of a larger line. */
const MIN_PHRASE_LETTERS = 8;

/** The lines of a level page, from the top. A line ends at a wide gap. */
export function findTextLines(blots: Blot[]): TextLine[] {
  let lines = findChains(blots).map(lineOf);
  for (let count = Infinity; lines.length < count;) {
    count = lines.length;
    lines = gather(lines, isPieceOf);
  }
  const dots = blots.filter((blot) => !isLetterHigh(blot)).map((dot) => lineOf([dot]));
  // A dash may close the gap between two pieces.
  lines = gather(gather([...lines, ...dots], isMarkOf), isPieceOf);
  return lines
    .filter((line) => !lines.some((other) => liesAcross(line, other)))
    .sort((a, b) => a.top - b.top);
}

function lineOf(blots: Blot[]): TextLine {
  const { left, right } = union(blots);
  return {
    left,
    top: edgeOf(blots, "top", 0.2),
    right,
    bottom: edgeOf(blots, "bottom", 0.8),
    blots,
  };
}

function edgeOf(blots: Blot[], edge: "top" | "bottom", shareOfInk: number): number {
  return weightedQuantile(
    blots,
    (blot) => blot[edge],
    (blot) => blot.area,
    shareOfInk,
  );
}

/** Lets the pieces with the most blots take in the others that belong to them. */
function gather(
  pieces: TextLine[],
  belongs: (line: TextLine, piece: TextLine) => boolean,
): TextLine[] {
  const lines: TextLine[] = [];
  pieces.sort((a, b) => b.blots.length - a.blots.length || heightOf(b) - heightOf(a));
  for (const piece of pieces) {
    const hosts = lines.filter((line) => belongs(line, piece));
    if (hosts.length > 0) {
      const host = best(hosts, (line) => -Math.abs(middleOf(line) - middleOf(piece)));
      host.blots.push(...piece.blots);
      host.left = Math.min(host.left, piece.left);
      host.right = Math.max(host.right, piece.right);
    } else if (piece.blots.some(isLetterHigh)) {
      lines.push(piece);
    }
  }
  return lines.map((line) => lineOf(line.blots));
}

function isPieceOf(line: TextLine, piece: TextLine): boolean {
  const height = heightOf(line);
  const overlap = overlapDown(line, piece) / Math.min(height, heightOf(piece));
  if (overlap < 0.6 || heightOf(piece) > MAX_PIECE_HEIGHT * height) return false;
  const isMuchLower = heightOf(piece) < height / 2;
  if (isMuchLower && piece.blots.length >= MIN_PHRASE_LETTERS && heightOf(piece) < height / 3)
    return false;
  const gap = gapAcross(line, piece) / height;
  if (gap <= MAX_WORD_GAP) return true;
  return gap <= MAX_ALIGNED_GAP && overlap > 0.85 && !isMuchLower && haveLikeStrokes(line, piece);
}

/** The hatching of an illustration is finer than the type beside it. */
function haveLikeStrokes(a: TextLine, b: TextLine): boolean {
  const widths = [strokeWidthOf(a.blots), strokeWidthOf(b.blots)];
  return Math.max(...widths) < MAX_STROKE_RATIO * Math.min(...widths);
}

/** Accents, vowel signs, punctuation and superscripts. */
function isMarkOf(line: TextLine, mark: TextLine): boolean {
  const height = heightOf(line);
  const shared = overlapDown(line, mark);
  return (
    shared >= -MAX_MARK_DISTANCE * height &&
    gapAcross(line, mark) <= (shared > 0 ? MAX_WORD_GAP * height : 0) &&
    heightOf(mark) <= (shared > 0 ? 1.2 : MAX_MARK_HEIGHT) * height &&
    widthOf(mark) <= 4 * height &&
    mark.blots.length < MIN_PHRASE_LETTERS
  );
}

/** Letters of two lines that touch, or a stain, make a tall "line" over the real ones. */
function liesAcross(line: TextLine, other: TextLine): boolean {
  return (
    other.blots.length > line.blots.length &&
    overlapDown(line, other) > Math.min(heightOf(line), heightOf(other)) / 2 &&
    -gapAcross(line, other) > Math.min(widthOf(line), widthOf(other)) / 2
  );
}
