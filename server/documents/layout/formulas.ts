import { sumOf, without } from "../../collections";
import { type Cluster, gather, overlapAcross, overlapDown, union } from "./geometry";
import { readListMarker } from "./labels";
import { type Line, toRows } from "./line";
import { type Extraction, toInset } from "./passage";
import type { Box, Word } from "./printedPage";

const OPERATOR = /[=<>+±×→⇒⇔↦\u2200-\u22ff]/;
const EQUATION_NUMBER = /^\(([A-Z]\.?)?\d+([.-]\d+)*[a-z]?\)$/;
const WORD = /\p{L}[a-zà-ÿ]{2}|\p{Lu}{5}|[а-я\p{Lo}]/u;
const FUNCTION_NAME = /^(sin|cos|tan|log|exp|lim|max|min|sup|inf|det|arg|mod)h?\b/;
const MAX_WORDS_SHARE = 0.35;

// In ems.
const REACH_DOWN = 0.7;
const REACH_ACROSS = 3;
const MAX_TEXT_LEADING = 1.45;
const TIGHT_LEADING = 1.25;
const MAX_INDENT = 2.5;
const FLUSH = 0.3;
const MAX_CROP_MARGIN = 0.8;

/** Finds formulas on lines of their own. One within a sentence stays in its text. */
export function extractFormulas(lines: Line[], bodySize: number): Extraction {
  const symbolic = lines.filter(isSymbolic);
  const text = without(lines, symbolic);
  const numbers = symbolic.filter((line) => EQUATION_NUMBER.test(line.text));
  const parts = without(symbolic, numbers).filter(
    (line) => !text.some((other) => runsOnFrom(other, line)),
  );
  const clusters = gather(
    parts,
    (a, b) =>
      overlapDown(a, b) > -REACH_DOWN * bodySize && overlapAcross(a, b) > -REACH_ACROSS * bodySize,
  );
  for (const number of numbers) addNumber(number, clusters, text);
  const formulas = clusters.filter(isFormula);
  return {
    insets: formulas.map(({ members }) =>
      toInset(cropOf(members, lines, bodySize), "formula", members),
    ),
    rest: without(
      lines,
      formulas.flatMap(({ members }) => members),
    ),
  };
}

/** A scan has no fonts to tell symbols by, and nothing to crop them from. */
function isSymbolic(line: Line): boolean {
  if (!line.font || line.font.isMonospaced || readListMarker(line.text)?.rest) return false;
  const lengthOfWords = sumOf(line.words, (word) => (isOrdinary(word) ? word.text.length : 0));
  return lengthOfWords <= MAX_WORDS_SHARE * sumOf(line.words, (word) => word.text.length);
}

function isOrdinary({ text, font }: Word): boolean {
  return !font?.isMathematical && WORD.test(text) && !FUNCTION_NAME.test(text);
}

/** The number vouches for a formula whose font misnames its operators. */
function isFormula({ members }: Cluster<Line>): boolean {
  const isNumbered = members.filter((line) => EQUATION_NUMBER.test(line.text)).length === 1;
  return members.some((line) => isMathematics(line) || (isNumbered && /\p{L}/u.test(line.text)));
}

function isMathematics({ text, words }: Line): boolean {
  return (
    OPERATOR.test(text) && (/\p{L}/u.test(text) || words.some((word) => word.font?.isMathematical))
  );
}

/** Whether the symbols sit in a line of text, or are a line of its paragraph. */
function runsOnFrom(text: Line, symbols: Line): boolean {
  if (overlapAcross(text, symbols) <= 0) return false;
  if (overlapDown(text, symbols) > 0.2 * symbols.size) return true;
  const leading = (symbols.baseline - text.baseline) / text.size;
  const indent = (symbols.left - text.left) / text.size;
  if (Math.abs(leading) > MAX_TEXT_LEADING || Math.abs(indent) > MAX_INDENT) return false;
  const fillsLine = Math.abs(symbols.right - text.right) < FLUSH * text.size;
  return fillsLine || (leading > 0 && (indent < FLUSH || leading < TIGHT_LEADING));
}

/** An equation's number stands at the margin, in the row of the nearest formula. */
function addNumber(number: Line, formulas: Cluster<Line>[], text: Line[]): void {
  const [nearest] = formulas
    .filter((formula) => overlapDown(formula, number) > 0 && formula.left < number.left)
    .sort((a, b) => b.right - a.right);
  if (!nearest) return;
  const between = { ...number, left: nearest.right, right: number.left };
  const isCutOff = text.some(
    (line) => overlapDown(line, between) > 0 && overlapAcross(line, between) > 0,
  );
  if (!isCutOff) nearest.members.push(number);
}

/** Integrals and brackets reach past their lines, so the crop takes in the white around them. */
function cropOf(members: Line[], lines: Line[], bodySize: number): Box {
  const box = union(members);
  const margin = (toRows(members).length > 1 ? MAX_CROP_MARGIN : MAX_CROP_MARGIN / 2) * bodySize;
  const words = members.flatMap((line) => line.words);
  const highest = Math.min(...words.map((word) => word.baseline - word.size));
  const lowest = Math.max(...words.map((word) => word.baseline + word.size / 4));
  const others = without(lines, members).filter((line) => overlapAcross(line, box) > 0);
  const ceilings = others
    .filter((line) => line.baseline < box.top)
    .map((line) => line.bottom + line.size / 4);
  const floors = others
    .filter((line) => line.baseline > box.bottom)
    .map((line) => line.top - line.size / 4);
  return {
    ...box,
    top: Math.min(box.top, Math.max(highest - margin, ...ceilings)),
    bottom: Math.max(box.bottom, Math.min(lowest + margin, ...floors)),
  };
}
