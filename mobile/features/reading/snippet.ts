import { withoutAnchors } from "@twinleaf/core/anchors";

const CHARACTERS_BEFORE_A_MATCH = 30;

export interface Snippet {
  before: string;
  match: string;
  after: string;
}

/** Evens out what the search ignores, without moving any character. */
function fold(text: string): string {
  return text.replace(/\s/g, " ").replace(/’/g, "'").replace(/İ/g, "i").toLowerCase();
}

/** The text from shortly before the query's first match, or null where it has none. */
export function snippetAround(anchoredText: string, query: string): Snippet | null {
  const text = withoutAnchors(anchoredText);
  const sought = fold(query.trim().normalize());
  const start = fold(text).indexOf(sought);
  if (start < 0) return null;

  const lead = [...text.slice(0, start)];
  const kept = lead.slice(-CHARACTERS_BEFORE_A_MATCH).join("");
  return {
    before: lead.length > CHARACTERS_BEFORE_A_MATCH ? `…${kept}` : kept,
    match: text.slice(start, start + sought.length),
    after: text.slice(start + sought.length),
  };
}
