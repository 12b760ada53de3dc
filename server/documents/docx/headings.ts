import { withoutAnchors } from "@twinleaf/core/anchors";
import { textLength } from "../../language/textLength";
import { BULLET } from "./numbering";
import type { Draft } from "./story";

// Lengths are in Latin letters' worth.
const MAX_HEADING_LENGTH = 200;
const MAX_SENTENCE_HEADING_LENGTH = 70;
const MAX_UNSTYLED_HEADING_LENGTH = 100;

const MIN_HEADING_SIZE_RATIO = 1.15;
const MAX_UNSTYLED_LEVEL = 3;

/** People give body text a heading style to get its numbering or its font. */
export function readsAsProse(text: string): boolean {
  const endsSentence = /[.;:。；：]$/.test(withoutAnchors(text));
  return textLength(text) > (endsSentence ? MAX_SENTENCE_HEADING_LENGTH : MAX_HEADING_LENGTH);
}

/** Finds the headings that were made by hand: a short line in bold or in larger type. */
export function withUnstyledHeadings(drafts: Draft[]): Draft[] {
  // A title alone does not show that the author uses styles.
  if (drafts.filter((draft) => draft.kind === "heading").length > 1) return drafts;

  const bodySize = commonestSize(drafts);
  const headings = new Set(drafts.filter((draft) => standsOut(draft, bodySize)));
  const sizes = [...new Set([...headings].map(sizeOf))].sort((a, b) => b - a);

  return drafts.map((draft) => {
    if (!headings.has(draft)) return draft;
    const { marker, sourceText, notes, startsPage } = draft;
    return {
      kind: "heading",
      level: Math.min(sizes.indexOf(sizeOf(draft)) + 1, MAX_UNSTYLED_LEVEL),
      sourceText: (marker ? `${marker} ${sourceText}` : sourceText).replaceAll("\n", " "),
      notes,
      startsPage,
    };
  });
}

function standsOut({ look, role, marker, sourceText }: Draft, bodySize: number): boolean {
  const isPlainOrNumbered = role === undefined || (role === "listItem" && marker !== BULLET);
  if (!look || !isPlainOrNumbered) return false;
  const minSize = look.isBold ? bodySize : bodySize * MIN_HEADING_SIZE_RATIO;
  return (
    look.halfPoints >= minSize &&
    textLength(sourceText) <= MAX_UNSTYLED_HEADING_LENGTH &&
    !/[.,;。，；،]$/.test(sourceText)
  );
}

function sizeOf(draft: Draft): number {
  return draft.look?.halfPoints ?? 0;
}

function commonestSize(drafts: Draft[]): number {
  const lengths = new Map<number, number>();
  for (const draft of drafts.filter(({ look, cell }) => look && !cell)) {
    lengths.set(sizeOf(draft), (lengths.get(sizeOf(draft)) ?? 0) + draft.sourceText.length);
  }
  return [...lengths].sort((a, b) => b[1] - a[1])[0]?.[0] ?? 0;
}
