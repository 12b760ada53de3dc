import { minBy, splitWhere } from "../layout/collections";
import { centreOf } from "../layout/geometry";
import type { Glyph } from "./glyphs";

const RIGHT_TO_LEFT = /(?=\p{L})[\p{Script_Extensions=Arabic}\p{Script=Hebrew}]/u;
const MARK = /\p{M}/u;
const MIN_SPACE_IN_EMS = 0.12;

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
  const isRightToLeft = 2 * count("R") >= count("L");
  const ordered = isRightToLeft
    ? reverseRuns(shapes.toReversed(), LEFT_TO_RIGHT_RUN)
    : reverseRuns(shapes, RIGHT_TO_LEFT_RUN);
  return ordered.flatMap((cluster, index) =>
    cluster.map((glyph, place): Glyph => {
      const followsSpace = place === 0 && ordered[index - 1]?.length === 0;
      return { ...glyph, spaceBefore: followsSpace ? "typed" : "none" };
    }),
  );
}

function toClusters(line: Glyph[]): Cluster[] {
  const letters = line.filter((glyph) => !MARK.test(glyph.text));
  // The letters of a ligature share one box, and PDFium hands Arabic ones over back to front.
  const clusters = splitWhere(letters, (a, b) => a.left !== b.left || a.right !== b.right).map(
    (cluster) => (hasRightToLeft(cluster[0].text) ? cluster.toReversed() : cluster),
  );
  for (const mark of line.filter((glyph) => MARK.test(glyph.text))) {
    minBy(clusters, ([letter]) => Math.abs(centreOf(letter) - centreOf(mark)))?.push(mark);
  }
  return clusters;
}

/** Puts an empty cluster in each gap between words. */
function withSpaces(fromLeft: Cluster[]): Cluster[] {
  return fromLeft.flatMap((cluster, index) => {
    const gap = index > 0 ? cluster[0].left - fromLeft[index - 1][0].right : 0;
    return gap > MIN_SPACE_IN_EMS * cluster[0].setting.size ? [[], cluster] : [cluster];
  });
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
