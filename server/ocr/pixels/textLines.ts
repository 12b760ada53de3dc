import {
  heightOf,
  middleOf,
  overlapAcross,
  overlapDown,
  union,
  widthOf,
} from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";
import { best, isWithin, weightedQuantile } from "../statistics";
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
const MIN_OVERLAP = 0.6;
const MAX_PIECE_HEIGHT = 2.2;
const MAX_SMALLER_TEXT_HEIGHT = 0.33;
/** Only a word or two that fit closely are joined across a wider gap: it may be a gutter. */
const WIDE_GAP = { max: 2.5, minOverlap: 0.85, minHeight: 0.5, maxWidth: 6 };
const ACCENT = { maxHeight: 0.75, maxDistance: 0.25 };
/** A Thai tone mark stands on top of a vowel sign. */
const UPPER_ACCENT = { maxHeight: 0.45, maxDistance: 0.8 };
const MAX_PUNCTUATION_HEIGHT = 1.2;
const MAX_MARK_WIDTH = 4;

/** The blots that reach above a line's box, or below it, hold at most this share of its ink. */
const OUTLYING_INK_SHARE = 0.2;
/** Bold against regular. */
const MAX_STROKE_RATIO = 1.7;
/** A chain of this many letters is text in its own right, not the accents of a larger line. */
const MIN_PHRASE_LETTERS = 8;
/** In pixels. */
const MIN_WORD_HEIGHT = 14;

/** The lines of a level page, from the top. A line ends at a wide gap. */
export function findTextLines(blots: Blot[]): TextLine[] {
  const joined = joinPieces(findChains(blots).map(lineOf));
  const dots = blots.filter((blot) => !isLetterHigh(blot)).map((dot) => lineOf([dot]));
  // A dash may close the gap between two pieces, so they are joined once more.
  const lines = joinPieces(absorb([...joined, ...dots], isMarkOf));
  return lines
    .filter((line) => !lines.some((other) => liesAcross(line, other)))
    .sort((a, b) => a.top - b.top);
}

function joinPieces(pieces: TextLine[]): TextLine[] {
  const lines = absorb(pieces, isPieceOf);
  return lines.length === pieces.length ? lines : joinPieces(lines);
}

function lineOf(blots: Blot[]): TextLine {
  const { left, right } = union(blots);
  return {
    left,
    top: edgeOf(blots, "top", OUTLYING_INK_SHARE),
    right,
    bottom: edgeOf(blots, "bottom", 1 - OUTLYING_INK_SHARE),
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
function absorb(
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
    } else if (piece.blots.some(isLetterHigh)) {
      lines.push(piece);
    }
  }
  return lines.map((line) => lineOf(line.blots));
}

function isPieceOf(line: TextLine, piece: TextLine): boolean {
  const overlap = overlapDown(line, piece) / Math.min(heightOf(line), heightOf(piece));
  const height = heightOf(piece) / heightOf(line);
  if (overlap < MIN_OVERLAP || height > MAX_PIECE_HEIGHT) return false;
  if (isSmallerText(piece, line)) return false;

  const gap = gapAcross(line, piece) / heightOf(line);
  if (gap <= MAX_WORD_GAP) return true;
  return (
    gap <= WIDE_GAP.max &&
    widthOf(piece) <= WIDE_GAP.maxWidth * heightOf(line) &&
    overlap > WIDE_GAP.minOverlap &&
    height >= WIDE_GAP.minHeight &&
    haveLikeStrokes(line, piece)
  );
}

/** The grain of a desk makes a tall "line", which must not take the words beside it for dots. */
function isSmallerText(piece: TextLine, line: TextLine): boolean {
  if (heightOf(piece) > MAX_SMALLER_TEXT_HEIGHT * heightOf(line)) return false;
  const isShapedLikeWord =
    heightOf(piece) >= MIN_WORD_HEIGHT && widthOf(piece) > 1.5 * heightOf(piece);
  return isShapedLikeWord || piece.blots.length >= MIN_PHRASE_LETTERS;
}

/** The hatching of an illustration is finer than the type beside it. */
function haveLikeStrokes(a: TextLine, b: TextLine): boolean {
  return isWithin(MAX_STROKE_RATIO, strokeWidthOf(a.blots), strokeWidthOf(b.blots));
}

/** Accents, vowel signs, punctuation and superscripts. */
function isMarkOf(line: TextLine, mark: TextLine): boolean {
  const distance = -overlapDown(line, mark) / heightOf(line);
  if (distance > (mark.top < line.top ? UPPER_ACCENT : ACCENT).maxDistance) return false;
  if (widthOf(mark) > MAX_MARK_WIDTH * heightOf(line)) return false;
  if (mark.blots.length >= MIN_PHRASE_LETTERS || isSmallerText(mark, line)) return false;

  const gap = gapAcross(line, mark) / heightOf(line);
  const height = heightOf(mark) / heightOf(line);
  if (distance < 0) return gap <= MAX_WORD_GAP && height <= MAX_PUNCTUATION_HEIGHT;
  return gap <= 0 && height <= (distance <= ACCENT.maxDistance ? ACCENT : UPPER_ACCENT).maxHeight;
}

/** Letters of two lines that touch, or a stain, make a tall "line" over the real ones. */
function liesAcross(line: TextLine, other: TextLine): boolean {
  return (
    other.blots.length > line.blots.length &&
    overlapDown(line, other) > Math.min(heightOf(line), heightOf(other)) / 2 &&
    overlapAcross(line, other) > Math.min(widthOf(line), widthOf(other)) / 2 &&
    !isSmallerText(line, other)
  );
}
