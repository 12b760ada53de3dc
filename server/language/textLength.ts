import { countMatches } from "@twinleaf/core/scripts";

/** The text's length in Latin letters' worth, so that it can be compared across scripts. */
export function textLength(text: string): number {
  const letters = countMatches(text, /\p{L}/gu);
  const syllables = countMatches(text, /\p{sc=Hangul}/gu);
  const ideographs = countMatches(text, /\p{sc=Han}/gu);
  return letters + syllables + 2 * ideographs;
}
