import { groupBy, minBy, shareOf } from "../../collections";
import { indexByBaseline } from "./baselineIndex";
import { overlapAcross, overlapDown, widthOf } from "./geometry";
import { gapsBetween } from "./gutters";
import { readListMarker } from "./labels";
import { isProse, type Line, toLine } from "./line";
import { endsClause } from "./writing";

// All in ems.
const MAX_GAP = 0.5;
const MAX_RUN_IN_GAP = 0.85;
const MAX_MARKER_GAP = 3;
const MAX_INSERT_WIDTH = 5;
const MIN_SHARED_HEIGHT = 0.45;
const MIN_SPACE = 0.15;

/** Joins the parts of a line that were drawn at different times: a marker, an index, a link. */
export function joinFragments(lines: Line[]): Line[] {
  const linesBetween = indexByBaseline(lines);
  const fromLeft = lines.toSorted((a, b) => a.left - b.left);
  const looseMarkers = new Set(
    groupBy(lines, (line) => line.source)
      .filter((printedLine) => isLooseMarker(printedLine, lines))
      .flat(),
  );
  const startOf = new Map<Line, Line>();
  for (const line of fromLeft) {
    const before = linesBetween(line.baseline - line.size, line.baseline + line.size).filter(
      (other) =>
        startOf.has(other) &&
        runsInto(other, line, looseMarkers.has(other) ? MAX_MARKER_GAP : maxGapAfter(other)),
    );
    const nearest = minBy(before, (other) => Math.abs(other.baseline - line.baseline));
    startOf.set(line, (nearest && startOf.get(nearest)) ?? line);
  }
  return groupBy(fromLeft, (line) => startOf.get(line))
    .map((parts) => parts.reduce(join))
    .sort((a, b) => a.baseline - b.baseline);
}

/** The "(1)" of an equation is none: it follows it in its line, or ends at the column's margin. */
function isLooseMarker([marker, ...others]: Line[], page: Line[]): boolean {
  if (others.length > 0 || readListMarker(`${marker.text} `)?.rest !== "") return false;
  return page.filter((line) => Math.abs(line.right - marker.right) < 1 && isProse(line)).length < 2;
}

/** A bold heading that runs into its paragraph is followed by a wide space. */
function maxGapAfter({ isBold, text }: Line): number {
  return isBold && endsClause(text) ? MAX_RUN_IN_GAP : MAX_GAP;
}

function runsInto(before: Line, line: Line, maxGap: number): boolean {
  const size = Math.min(before.size, line.size);
  if (
    overlapDown(before, line) < MIN_SHARED_HEIGHT * size ||
    Math.max(before.size, line.size) > 2 * size
  ) {
    return false;
  }
  const gap = -overlapAcross(before, line);
  if (gap < -size)
    return (
      Math.min(widthOf(before), widthOf(line)) < MAX_INSERT_WIDTH * size || fitsInto(before, line)
    );
  return gap < maxGap * size || [before, line].some((part) => hasSpacesOf(part, gap));
}

/** In a justified line, a gap that matches its other spaces is one of them. */
function hasSpacesOf({ words, size }: Line, width: number): boolean {
  return (
    width < MAX_MARKER_GAP * size &&
    shareOf(gapsBetween(words), (gap) => Math.abs(widthOf(gap) - width) < size / 20) > 0.5
  );
}

function fitsInto(host: Line, line: Line): boolean {
  return host.words.every((word) => overlapAcross(word, line) < line.size / 2);
}

function join(host: Line, part: Line): Line {
  const place = host.words.findLastIndex((word) => word.left <= part.left) + 1;
  const [first, ...others] = part.words;
  const hasSpaceBefore = part.left - host.words[place - 1].right > MIN_SPACE * host.size;
  return toLine(
    host.words.toSpliced(place, 0, { ...first, hasSpaceBefore }, ...others),
    host.source,
  );
}
