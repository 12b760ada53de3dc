import { findTerms } from "@twinleaf/core/glossaryMatching";
import type { Language } from "@twinleaf/core/languages";
import type { Span } from "./spans";

/** The spans that the translation does not hold as often as the source did. */
export function missingSpans(translation: string, spans: Span[], language: Language): Span[] {
  return spans.filter((span) => {
    if (span.kind === "number") return !holdsNumber(translation, span.output);
    const wanted = spans.filter(({ output }) => output === span.output).length;
    const found =
      span.kind === "term"
        ? countTerm(translation, span.output, language)
        : translation.split(span.output).length - 1;
    return found < wanted;
  });
}

/** Counts the term as a word of its own, with or without an ending added. */
function countTerm(translation: string, term: string, language: Language): number {
  return findTerms(translation, [term], language).filter(({ start, end }) =>
    translation.slice(start, end).toLowerCase().includes(term.toLowerCase()),
  ).length;
}

/** 1,500 may be written 1.500 or 1 500, and 15,000 may be written 1.5万. */
function holdsNumber(translation: string, number: string): boolean {
  const wanted = digitsOf(number);
  const written = withWesternDigits(translation);
  const numbers = [/\d+([.,:٫٬]\d+|\s\d{3}\b)*/g, /\d+([.,]\d+)*/g, /\d+/g]
    .flatMap((pattern) => written.match(pattern) ?? [])
    .map(digitsOf);
  // A date such as 31.12.2020 may come in another order.
  const parts = number.split(/\D/);
  const isReordered = parts.length > 2 && parts.some((part) => part.length === 4);
  return numbers.includes(isReordered ? digitsOf(parts.find((p) => p.length === 4)!) : wanted);
}

function digitsOf(number: string): string {
  return number.replace(/\D/g, "").replace(/^0+|0+$/g, "");
}

/** Arabic and Thai digits each start at a multiple of 16. */
function withWesternDigits(text: string): string {
  return text.replace(/[٠-٩๐-๙]/g, (digit) => String(digit.charCodeAt(0) % 16));
}
