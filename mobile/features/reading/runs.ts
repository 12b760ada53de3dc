import { findAnchors } from "@twinleaf/core/anchors";
import { findTerms } from "@twinleaf/core/glossaryMatching";
import type { Language } from "@twinleaf/core/languages";

/** A stretch of text that is shown in one way. A marker's text is its footnote's marker. */
export interface Run {
  kind: "plain" | "term" | "marker";
  text: string;
}

export function splitIntoRuns(text: string, terms: readonly string[], language: Language): Run[] {
  const runs: Run[] = [];
  let position = 0;
  for (const { marker, start, end } of findAnchors(text)) {
    runs.push(...markTerms(text.slice(position, start), terms, language));
    runs.push({ kind: "marker", text: marker });
    position = end;
  }
  runs.push(...markTerms(text.slice(position), terms, language));
  return runs.filter((run) => run.text !== "");
}

function markTerms(text: string, terms: readonly string[], language: Language): Run[] {
  const runs: Run[] = [];
  let position = 0;
  for (const { start, end } of findTerms(text, terms, language)) {
    runs.push({ kind: "plain", text: text.slice(position, start) });
    runs.push({ kind: "term", text: text.slice(start, end) });
    position = end;
  }
  return [...runs, { kind: "plain", text: text.slice(position) }];
}

/** React Native cannot raise part of a line, so digits are swapped for their raised forms. */
export function raised(marker: string): string {
  return marker.replace(/\d/g, (digit) => "⁰¹²³⁴⁵⁶⁷⁸⁹"[Number(digit)]);
}
