/** A footnote's anchor stands in a block's text as `[^1]`, `[^*]`, `[^a]` or `[^iv]`. */
export const ANCHOR_PATTERN = /\[\^([\p{N}*†‡§¶]{1,5}|[a-z]|[ivxlcdm]{2,12})\]/gu;

export function anchorFor(marker: string): string {
  return `[^${marker}]`;
}

export function withoutAnchors(text: string): string {
  return text.replace(ANCHOR_PATTERN, "");
}

export interface Anchor {
  marker: string;
  start: number;
  end: number;
}

export function findAnchors(text: string): Anchor[] {
  return [...text.matchAll(ANCHOR_PATTERN)].map((match) => ({
    marker: match[1],
    start: match.index,
    end: match.index + match[0].length,
  }));
}
