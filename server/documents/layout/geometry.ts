import type { Box } from "./printedPage";

export type Span = Pick<Box, "left" | "right">;

export function widthOf(span: Span): number {
  return span.right - span.left;
}

export function heightOf(box: Box): number {
  return box.bottom - box.top;
}

export function areaOf(box: Box): number {
  return Math.max(0, widthOf(box)) * Math.max(0, heightOf(box));
}

export function centreOf(span: Span): number {
  return (span.left + span.right) / 2;
}

export function middleOf(box: Box): number {
  return (box.top + box.bottom) / 2;
}

/** How far two spans overlap from left to right. A gap between them is a negative overlap. */
export function overlapAcross(a: Span, b: Span): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

export function overlapDown(a: Box, b: Box): number {
  return Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
}

export function isNear(a: Box, b: Box, reach: number): boolean {
  return overlapDown(a, b) >= -reach && overlapAcross(a, b) >= -reach;
}

/** Whether most of `inner` lies in `outer`. */
export function holds(outer: Box, inner: Box): boolean {
  return (
    overlapDown(outer, inner) >= 0.5 * heightOf(inner) &&
    overlapAcross(outer, inner) >= 0.75 * widthOf(inner)
  );
}

export function spanOf(spans: Span[]): Span {
  return {
    left: spans.reduce((left, span) => Math.min(left, span.left), Infinity),
    right: spans.reduce((right, span) => Math.max(right, span.right), -Infinity),
  };
}

export function union(boxes: Box[]): Box {
  const { left, right } = spanOf(boxes);
  const top = boxes.reduce((top, box) => Math.min(top, box.top), Infinity);
  const bottom = boxes.reduce((bottom, box) => Math.max(bottom, box.bottom), -Infinity);
  return { left, top, right, bottom };
}

export function intersection(a: Box, b: Box): Box {
  return {
    left: Math.max(a.left, b.left),
    top: Math.max(a.top, b.top),
    right: Math.min(a.right, b.right),
    bottom: Math.min(a.bottom, b.bottom),
  };
}

export function grow({ left, top, right, bottom }: Box, by: number): Box {
  return { left: left - by, top: top - by, right: right + by, bottom: bottom + by };
}

/** The stretches from left to right that the spans cover, with white between them. */
export function mergeSpans(spans: Span[]): Span[] {
  const merged: Span[] = [];
  for (const { left, right } of spans.toSorted((a, b) => a.left - b.left)) {
    const open = merged.at(-1);
    if (open && left < open.right) open.right = Math.max(open.right, right);
    else merged.push({ left, right });
  }
  return merged;
}

export interface Cluster<Member> extends Box {
  members: Member[];
}

/** Gathers boxes into clusters, until no two clusters' outlines belong together. */
export function gather<Member extends Box>(
  boxes: Member[],
  belongTogether: (a: Box, b: Box) => boolean,
): Cluster<Member>[] {
  const clusters: Cluster<Member>[] = [];
  for (const box of boxes) {
    let cluster: Cluster<Member> = { ...union([box]), members: [box] };
    for (;;) {
      const index = clusters.findLastIndex((other) => belongTogether(other, cluster));
      if (index < 0) break;
      cluster = mergeClusters(clusters.splice(index, 1)[0], cluster);
    }
    clusters.push(cluster);
  }
  return clusters;
}

/** Adds to the larger of the two, since a drawing can have a hundred thousand parts. */
function mergeClusters<Member>(a: Cluster<Member>, b: Cluster<Member>): Cluster<Member> {
  const [larger, smaller] = a.members.length >= b.members.length ? [a, b] : [b, a];
  for (const member of smaller.members) larger.members.push(member);
  return Object.assign(larger, union([a, b]));
}
