import { findTerms } from "@twinleaf/core/glossaryMatching";
import type { Language } from "@twinleaf/core/languages";
import { holdsNumber } from "./numbers";
import type { Span } from "./spans";

/** The spans that the translation does not hold as often as the source did. */
export function missingSpans(translation: string, spans: Span[], language: Language): Span[] {
  const groups = new Map<string, Span[]>(spans.map(({ output }) => [output, []]));
  for (const span of spans) groups.get(span.output)?.push(span);
  return [...groups.values()].filter((alike) => !holdsAll(translation, alike, language)).flat();
}

function holdsAll(translation: string, alike: Span[], language: Language): boolean {
  const { kind, output } = alike[0];
  if (kind === "number") return holdsNumber(translation, output, language);
  if (kind === "term") return countTerm(translation, output, language) >= alike.length;
  return translation.split(output).length > alike.length;
}

/** Counts the term as a word of its own, with or without an ending added. */
function countTerm(translation: string, term: string, language: Language): number {
  return findTerms(translation, [term], language).filter(({ start, end }) =>
    translation.slice(start, end).toLowerCase().includes(term.toLowerCase()),
  ).length;
}
