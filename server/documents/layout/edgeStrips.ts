import { splitWhere } from "../../collections";
import { overlapDown, union } from "./geometry";
import { isSameSize, type Line, toRows } from "./line";
import { isInCapitals } from "./writing";

/** How far in from the page's edge each kind of strip is found, as a share of the page. */
export const REACH = { pageNumber: 0.25, numberedTitle: 0.16, smallTitle: 0.12, anything: 0.075 };
const MAX_ROWS = 2;
const MIN_GAP_IN_EMS = 0.7;

export interface LinedPage {
  width: number;
  height: number;
  lines: Line[];
}

/** A row or two at the head or foot of a page, set apart from the rest. */
export interface Strip {
  lines: Line[];
  text: string;
  rowCount: number;
  baseline: number;
  isAtFoot: boolean;
  /** Its distance from the page's edge, as a share of the page's height. */
  depth: number;
  /** The white between it and the rest of the page, in ems. */
  clearance: number;
}

/** The outermost strip at each end, and a second one where it too is close to the edge. */
export function findEdgeStrips(page: LinedPage): Strip[] {
  const rows = toRows(page.lines).filter((row) =>
    row.some((line) => /[\p{L}\p{N}]/u.test(line.text)),
  );
  const bands = splitWhere(rows, isSetApart).map((band) => band.flat());
  return [bands, bands.toReversed()].flatMap((inwards) =>
    [REACH.pageNumber, REACH.anything].flatMap((reach, index) => {
      if (index + 1 >= inwards.length) return [];
      const strip = toStrip(inwards[index], inwards[index + 1], page);
      return strip.depth < reach && strip.rowCount <= MAX_ROWS ? [strip] : [];
    }),
  );
}

function isSetApart(above: Line[], below: Line[]): boolean {
  const gap = -overlapDown(union(above), union(below));
  const size = Math.min(above[0].size, below[0].size);
  const areAlike =
    isSameSize(above[0], below[0]) && above.some(isCapitals) === below.some(isCapitals);
  return gap > (areAlike ? MIN_GAP_IN_EMS : MIN_GAP_IN_EMS / 2) * size;
}

function toStrip(lines: Line[], inward: Line[], { height }: LinedPage): Strip {
  const box = union(lines);
  const isAtFoot = box.top > inward[0].top;
  return {
    lines,
    text: lines.map((line) => line.text).join(" "),
    rowCount: toRows(lines).length,
    baseline: lines[0].baseline,
    isAtFoot,
    depth: (isAtFoot ? height - box.bottom : box.top) / height,
    clearance: -overlapDown(box, union(inward)) / lines[0].size,
  };
}

function isCapitals(line: Line): boolean {
  return isInCapitals(line.text);
}
