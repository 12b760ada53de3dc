import { overlapAcross, type Span } from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";

/** Negative where one stands over the other. */
export function gapAcross(a: Span, b: Span): number {
  return -overlapAcross(a, b);
}

export function surrounds(outer: Box, inner: Box): boolean {
  return (
    outer.left < inner.left &&
    inner.right < outer.right &&
    outer.top < inner.top &&
    inner.bottom < outer.bottom
  );
}
