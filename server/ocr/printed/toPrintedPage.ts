import { mainScript } from "@twinleaf/core/scripts";
import { splitWhere, without } from "../../collections";
import { centreOf, type Span, spanOf } from "../../documents/layout/geometry";
import type { Box, PrintedPage, Word } from "../../documents/layout/printedPage";
import { textOf } from "../reading/readings";
import { type ReadLine, usualOf } from "../reading/readLines";
import { best } from "../statistics";
import { findKeystone } from "./keystone";
import { withSteadySizes } from "./steadySizes";

/** A photo has no scale, so its body type is taken to have this many points. */
const BODY_POINTS = 10;
const MIN_BOLD_RATIO = 1.2;
const MIN_MEASURABLE_LETTERS = 5;
// In type sizes.
const MAX_BASELINE_STEP = 0.35;
const MIN_DROP_CAP_SIZE = 2;
const SUPERSCRIPT = { size: 0.65, rise: 0.35 };

/** Lengths are in pixels. */
export interface ScannedPage {
  width: number;
  height: number;
  lines: ReadLine[];
  rules: Box[];
}

/** Turns recognized lines into what the layout stages take from a PDF. */
export function toPrintedPage(scan: ScannedPage): PrintedPage {
  const { squareX, scaleAt } = findKeystone(scan.lines.map((line) => line.shape));
  const lines = withSteadySizes(
    scan.lines.map((line) => ({ ...line, size: line.size / scaleAt(line.baseline) })),
  );
  const scale = BODY_POINTS / usualOf(lines, (line) => line.size);
  const minBoldWeight = MIN_BOLD_RATIO * usualOf(lines, weightOf);

  const placeAcross = ({ left, right }: Span, y: number): Span => ({
    left: scale * squareX(left, y),
    right: scale * squareX(right, y),
  });
  const placeWords = (line: ReadLine): Word[] =>
    allWordsOf(line).map((word) => ({
      ...word,
      ...placeAcross(word, line.baseline),
      baseline: scale * word.baseline,
      size: scale * word.size,
      isBold: weightOf(line) > minBoldWeight,
    }));
  return {
    width: scale * scan.width,
    height: scale * scan.height,
    lines: gatherRows(lines).map((row) => row.flatMap(placeWords)),
    graphics: scan.rules.map((rule) => ({
      shape: "rule",
      ...placeAcross(rule, rule.top),
      top: scale * rule.top,
      bottom: scale * rule.bottom,
    })),
  };
}

/** Blur thickens all strokes alike, so on a scan they grow more slowly than the type does. */
function weightOf(line: ReadLine): number {
  return line.shape.strokeWidth / Math.sqrt(line.size);
}

/** The pieces that share a baseline. One too short to measure takes the type of the longest. */
function gatherRows(lines: ReadLine[]): ReadLine[][] {
  const rows = splitWhere(
    lines.toSorted((a, b) => a.baseline - b.baseline),
    (_, line, [first]) =>
      line.baseline - first.baseline > MAX_BASELINE_STEP * Math.min(line.size, first.size),
  );
  return rows.flatMap((row) => {
    const { size, baseline, phrases } = best(row, (line) => line.letterCount);
    const direction = mainScript(textOf(phrases.flat())) === "arabic" ? -1 : 1;
    const dropCaps = row.filter((line) => line.size > MIN_DROP_CAP_SIZE * size);
    const pieces = without(row, dropCaps)
      .map((line) =>
        line.letterCount < MIN_MEASURABLE_LETTERS ? { ...line, size, baseline } : line,
      )
      .sort((a, b) => direction * (a.shape.left - b.shape.left));
    return [...dropCaps.map((line) => [line]), pieces];
  });
}

/** Puts back the bullet and the superscripts, which were read apart from their line. */
function allWordsOf({ phrases, bullet, superscripts, size, baseline }: ReadLine): Word[] {
  const words = phrases.flat().map(({ text, left, right, hasSpaceBefore }, at): Word => ({
    text,
    left,
    right,
    size,
    baseline,
    hasSpaceBefore: hasSpaceBefore || at === 0,
  }));
  const raised = { size: SUPERSCRIPT.size * size, baseline: baseline - SUPERSCRIPT.rise * size };
  for (const { text, left, right } of superscripts) {
    const at = words.findLastIndex((word) => centreOf(word) < left) + 1;
    // The hole that it left before a punctuation mark was read as a space.
    if (/^[.,;:)‚]/.test(words[at]?.text ?? "")) words[at].hasSpaceBefore = false;
    words.splice(at, 0, { text, left, right, ...raised, hasSpaceBefore: at === 0 });
  }
  if (!bullet) return words;
  return [{ text: "•", ...spanOf([bullet]), size, baseline, hasSpaceBefore: true }, ...words];
}
