import { ANCHOR_PATTERN } from "@twinleaf/core/anchors";
import type { TermPair } from "@twinleaf/core/glossary";
import { findTerms, withoutOverlaps } from "@twinleaf/core/glossaryMatching";
import { type Language, LANGUAGES } from "@twinleaf/core/languages";
import { mainScript } from "@twinleaf/core/scripts";
import { findFragileRanges, withoutStrayBrackets } from "./fragileRanges";
import { findNumbers } from "./numbers";
import { blankOut, type Range, rangesOf } from "./ranges";

/** A stretch of the source whose wording in the translation is fixed. */
export interface Span extends Range {
  /** A marker is a footnote anchor or a citation; a name is in Latin letters that are foreign here. */
  kind: "term" | "marker" | "literal" | "name" | "number";
  /** What must stand in the translation. */
  output: string;
}

export interface Glossary {
  entries: TermPair[];
  /** The entries' source terms: one array a page, so that they are indexed once. */
  sourceTerms: string[];
}

export const NO_GLOSSARY: Glossary = { entries: [], sourceTerms: [] };

const CITATION = /\[\d{1,4}(( ?[,;–-] ?|\][,–-]? ?\[)\d{1,4})*\]/g;
/** A raised mark after a word. After a letter or two it is a power, as in km². */
const RAISED_MARK = /(?<=\p{L}{3}[.,;:”"]{0,2})[⁰¹²³⁴-⁹†‡®™]+/gu;
const TAG = /<[/|]?[a-z][\w:|-]{0,30}\/?>/gi;
const UNBROKEN_ASCII = /[@#/\\]?\w([!#-&(-;=?-~]*[\w/)])?/g;
/** A web or mail address, a path, a name from code, a reference number, or a look-alike token. */
const ADDRESS =
  /:\/\/|\bwww\.|\.(com|org|net|edu|gov|io)\b|\b10\.\d{4,}\/|[@#_\\]|[a-z]{4}\d{3}|ZX/i;
const LATIN_WORDS = /\p{sc=Latin}[\p{sc=Latin}\d]+([ .&/-][\p{sc=Latin}][\p{sc=Latin}\d]*)*/gu;
const NAME_WITH_RARE_LETTER = /(?<!\p{L})(?=\p{Lu})\p{L}{0,30}[Ā-őŔ-ɏḀ-ỿ]\p{L}*/gu;
const ROW_OF_NUMBERS = /(?<!\S)(-?\d+([.,:]\d+)*%? ){3,}-?\d+([.,:]\d+)*%?/gu;

/** The spans of a text, in order and not overlapping. */
export function findSpans(text: string, language: Language, glossary: Glossary): Span[] {
  const { script } = LANGUAGES[language];
  const asPrinted = (kind: Span["kind"], ranges: Range[]): Span[] =>
    ranges.map((range) => ({ ...range, kind, output: text.slice(range.start, range.end) }));

  const markers = [ANCHOR_PATTERN, CITATION, RAISED_MARK].flatMap((mark) => rangesOf(text, mark));
  const tags = rangesOf(text, TAG);
  const addresses = findAddresses(blankOut(text, [...markers, ...tags]));
  const terms = findTerms(text, glossary.sourceTerms, language).map(
    ({ termIndex, ...range }): Span => {
      return { ...range, kind: "term", output: glossary.entries[termIndex].targetTerm };
    },
  );
  // A term inside an address gives way to it, but a term such as ASP.NET is still a term.
  const longestFirst = [...terms, ...asPrinted("literal", [...tags, ...addresses])].sort(
    (a, b) => b.end - b.start - (a.end - a.start),
  );
  const outer = withoutOverlaps([...asPrinted("marker", markers), ...longestFirst]);
  const rest = blankOut(text, outer, "\n");
  return withoutOverlaps([
    ...outer,
    ...asPrinted("literal", findFragileRanges(rest, script)),
    ...asPrinted("literal", rangesOf(rest, ROW_OF_NUMBERS)),
    ...asPrinted("name", rangesOf(rest, script === "latin" ? NAME_WITH_RARE_LETTER : LATIN_WORDS)),
    ...asPrinted("number", findNumbers(rest)),
  ]);
}

/** Whether a model that reads sentences is sure to garble the span, unless it is hidden. */
export function isFragile({ kind }: Span): boolean {
  return kind === "marker" || kind === "literal";
}

/** Whether the spans leave anything for an engine to do. */
export function hasWordsBeside(text: string, spans: Span[]): boolean {
  return mainScript(blankOut(text, spans)) !== null;
}

function findAddresses(text: string): Range[] {
  if (!ADDRESS.test(text)) return [];
  return rangesOf(text, UNBROKEN_ASCII)
    .filter(({ start, end }) => ADDRESS.test(text.slice(start, end)))
    .map((range) => withoutStrayBrackets(text, range));
}
