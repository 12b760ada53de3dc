import { minBy, splitWhere } from "../../collections";
import { centreOf, type Span, spanOf } from "../layout/geometry";
import type { Glyph } from "./glyphs";

const RIGHT_TO_LEFT = /(?=\p{L})[\p{Script_Extensions=Arabic}\p{Script=Hebrew}]/u;
const MARK = /\p{M}/u;
const BRACKETS = ["()", "[]", "«»"];

/** In ems. Boxes that hug the ink leave wider gaps within a word than advance widths do. */
const MIN_SPACE = { advance: 0.12, ink: 0.19 };

// Over a line's directions: R and L are letters, N digits, s a sign inside a number, n the rest.
const LEFT_TO_RIGHT_RUN = /([LN][LNns]*)?L(s?N+)*|N+(sN+)*/g;
const RIGHT_TO_LEFT_RUN = /R([RNns]*R)?/g;

/** One printed shape: a letter or a ligature's letters, then the marks on it. */
type Cluster = Glyph[];

export function hasRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT.test(text);
}

/**
 * Files store Arabic in any order, and PDFium turns it round only in part. So the order is
 * worked out afresh from where the glyphs stand.
 */
export function inLogicalOrder(line: Glyph[]): Glyph[] {
  const fromLeft = toClusters(line).sort((a, b) => centreOf(a[0]) - centreOf(b[0]));
  const shapes = withSpaces(fromLeft);
  const directions = shapes.map(directionOf);
  const count = (direction: string): number => directions.filter((d) => d === direction).length;
  // Latin words are longer, so an Arabic sentence can hold more of their letters than of its own.
  const isRightToLeft = 2 * count("R") >= count("L");
  const ordered = isRightToLeft
    ? reverseRuns(shapes.toReversed(), LEFT_TO_RIGHT_RUN)
    : reverseRuns(shapes, RIGHT_TO_LEFT_RUN);
  return ordered.flatMap((cluster, index) =>
    cluster.map((glyph, place): Glyph => {
      const followsSpace = place === 0 && ordered[index - 1]?.length === 0;
      const text = faceInwards(glyph.text, ordered[index - 1], ordered[index + 1]);
      return { ...glyph, text, spaceBefore: followsSpace ? "typed" : "none" };
    }),
  );
}

/** Files and PDFium each mirror some brackets, so a bracket is turned towards what it touches. */
function faceInwards(text: string, before: Cluster = [], after: Cluster = []): string {
  const pair = BRACKETS.find((brackets) => brackets.includes(text));
  const touchesBefore = before.length > 0;
  const touchesAfter = /[\p{L}\p{N}]/u.test(after[0]?.text ?? "");
  return pair && touchesBefore !== touchesAfter ? pair[touchesAfter ? 0 : 1] : text;
}

function toClusters(line: Glyph[]): Cluster[] {
  const letters = line.filter((glyph) => !MARK.test(glyph.text));
  // The letters of a ligature share one box, and PDFium hands Arabic ones over back to front.
  const clusters = splitWhere(letters, (a, b) => a.left !== b.left || a.right !== b.right).map(
    (cluster) => (hasRightToLeft(cluster[0].text) ? cluster.toReversed() : cluster),
  );
  for (const mark of line.filter((glyph) => MARK.test(glyph.text))) {
    const named = clusters.filter(
      ([{ setting }]) => setting.actualTextMark && setting === mark.setting,
    );
    const bearers = named.length > 0 ? named : clusters;
    minBy(bearers, ([letter]) => Math.abs(centreOf(letter) - centreOf(mark)))?.push(mark);
  }
  return clusters;
}

/** Puts an empty cluster in each gap between words. */
function withSpaces(fromLeft: Cluster[]): Cluster[] {
  return fromLeft.flatMap((cluster, index) => {
    const pair = fromLeft.slice(Math.max(0, index - 1), index + 1);
    const isInk = pair.some(([letter]) => letter.setting.actualTextMark);
    const gap = extentOf(cluster).left - extentOf(pair[0]).right;
    return gap > MIN_SPACE[isInk ? "ink" : "advance"] * cluster[0].setting.size
      ? [[], cluster]
      : [cluster];
  });
}

/** PDFium shares out the ink of an "ActualText" among its characters, marks included. */
function extentOf(cluster: Cluster): Span {
  return cluster[0].setting.actualTextMark ? spanOf(cluster) : cluster[0];
}

function directionOf([glyph]: Cluster): string {
  if (!glyph) return "n";
  if (hasRightToLeft(glyph.text)) return "R";
  if (/\p{L}/u.test(glyph.text)) return "L";
  if (/\p{N}/u.test(glyph.text)) return "N";
  return /[.,:/٫٬]/.test(glyph.text) ? "s" : "n";
}

function reverseRuns(shapes: Cluster[], run: RegExp): Cluster[] {
  const result = [...shapes];
  for (const { index, 0: match } of shapes.map(directionOf).join("").matchAll(run)) {
    result.splice(index, match.length, ...shapes.slice(index, index + match.length).reverse());
  }
  return result;
}
