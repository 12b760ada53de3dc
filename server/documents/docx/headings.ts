import { withoutAnchors } from "@twinleaf/core/anchors";
import { textLength } from "../../language/textLength";
import { commonest } from "../../collections";
import { BULLET, numberedText } from "./numbering";
import type { Draft, Look } from "./story";

// Lengths are in Latin letters' worth.
const MAX_HEADING_LENGTH = 200;
const MAX_SENTENCE_HEADING_LENGTH = 80;
const MAX_UNSTYLED_HEADING_LENGTH = 100;

const MIN_HEADING_SIZE_RATIO = 1.15;
const UNSTYLED_RANKS = 3;
const DEEPEST_LEVEL = 9;

/** A small first letter, or punctuation at the end. */
const SIGN_OF_SENTENCE = /^\p{Ll}|[.,;:。，；：،]$/u;

/** Marks the headings: those that have a heading style, and those that were formatted by hand. */
export function withHeadings(drafts: Draft[]): Draft[] {
  const body = bodyLook(drafts);
  const styled = new Set(drafts.filter((draft) => draft.styleLevel && !readsAsProse(draft, body)));
  const unstyled = new Set(drafts.filter((draft) => isFormattedAsHeading(draft, body)));
  // Where styles give the outline, which a title alone does not, the rest share one rank under it.
  const sizes = styled.size > 1 ? [] : rankedSizes([...unstyled]);

  let levelAbove = 0;
  return drafts.map((draft) => {
    if (styled.has(draft)) {
      levelAbove = draft.styleLevel ?? 1;
      return asHeading(draft, levelAbove);
    }
    if (!unstyled.has(draft)) return draft;
    const rank = 1 + sizes.filter((size) => size > sizeOf(draft)).length;
    return asHeading(draft, Math.min(levelAbove + rank, DEEPEST_LEVEL));
  });
}

/** People give body text a heading style to get its numbering or its font. */
function readsAsProse(draft: Draft, body: Look): boolean {
  const length = textLength(draft.sourceText);
  if (!isWrittenAsSentence(draft)) return length > MAX_HEADING_LENGTH;
  return length > MAX_SENTENCE_HEADING_LENGTH || !standsOut(draft, body);
}

function isFormattedAsHeading(draft: Draft, body: Look): boolean {
  const isPlainOrNumbered = !draft.role || (draft.role === "listItem" && draft.marker !== BULLET);
  return (
    isPlainOrNumbered &&
    !draft.styleLevel &&
    standsOut(draft, body) &&
    !isWrittenAsSentence(draft) &&
    textLength(draft.sourceText) <= MAX_UNSTYLED_HEADING_LENGTH
  );
}

function standsOut({ look }: Draft, body: Look): boolean {
  if (!look) return false;
  const isBolder = look.isBold && !body.isBold;
  return look.halfPoints >= body.halfPoints * (isBolder ? 1 : MIN_HEADING_SIZE_RATIO);
}

function isWrittenAsSentence({ sourceText }: Draft): boolean {
  return SIGN_OF_SENTENCE.test(withoutAnchors(sourceText));
}

function asHeading({ marker, sourceText, ...draft }: Draft, level: number): Draft {
  const text = numberedText(marker, sourceText).replaceAll("\n", " ");
  return { ...draft, kind: "heading", role: draft.cell && "tableCell", level, sourceText: text };
}

function bodyLook(drafts: Draft[]): Look {
  const prose = drafts.filter(({ look, cell, styleLevel }) => look && !cell && !styleLevel);
  const lengthOf = (draft: Draft): number => draft.sourceText.length;
  return {
    isBold: commonest(prose, (draft) => draft.look?.isBold, lengthOf) ?? false,
    halfPoints: commonest(prose, sizeOf, lengthOf) ?? 0,
  };
}

/** The largest sizes, each of which makes a rank. All smaller ones share the last rank. */
function rankedSizes(headings: Draft[]): number[] {
  return [...new Set(headings.map(sizeOf))].sort((a, b) => b - a).slice(0, UNSTYLED_RANKS - 1);
}

function sizeOf(draft: Draft): number {
  return draft.look?.halfPoints ?? 0;
}
