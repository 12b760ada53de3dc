import { withoutAnchors } from "@twinleaf/core/anchors";
import type { Note } from "@/database/notes";
import type { StoredPage } from "@/database/pages";
import { translatedTextOf } from "@/database/translations";
import { splitSentences } from "@/features/reading/sentences";
import type { Side } from "@/stores/settingsStore";

/** The indexes of the selected sentences, in order, by side and block id. */
export type Selection = Record<Side, Partial<Record<string, number[]>>>;

export type Excerpts = Pick<Note, "blockId" | "sourceExcerpt" | "translationExcerpt">;

export const NOTHING_SELECTED: Selection = { source: {}, translation: {} };

/** Selects the sentences, or lets them go if all of them are selected. */
export function toggleSentences(
  selection: Selection,
  side: Side,
  blockId: string,
  indexes: number[],
): Selection {
  const before = selection[side][blockId] ?? [];
  const others = before.filter((index) => !indexes.includes(index));
  const wereAllSelected = before.length - others.length === indexes.length;
  const after = wereAllSelected ? others : [...others, ...indexes].sort((a, b) => a - b);
  return { ...selection, [side]: { ...selection[side], [blockId]: after } };
}

export function countSentences({ source, translation }: Selection): number {
  return [...Object.values(source), ...Object.values(translation)].flat().length;
}

interface SplitText {
  sentences: string[];
  selected: number[];
}

/** A side with nothing selected is filled in from the same paragraphs. Null with no selection. */
export function excerptsOf(page: StoredPage, selection: Selection): Excerpts | null {
  const pairs = page.blocks
    .map(({ id, sourceText }) => ({
      id,
      source: paragraphOf(sourceText, selection.source[id]),
      translation: paragraphOf(translatedTextOf(page.translation, id), selection.translation[id]),
    }))
    .filter((pair) => pair.source.selected.length + pair.translation.selected.length > 0);
  if (pairs.length === 0) return null;

  function excerpt(side: Side, otherSide: Side): string {
    const hasOwnSelection = pairs.some((pair) => pair[side].selected.length > 0);
    return pairs
      .map((pair) => (hasOwnSelection ? pair[side] : mirror(pair[side], pair[otherSide])))
      .map(quote)
      .filter(Boolean)
      .join("\n\n");
  }

  return {
    blockId: pairs[0].id,
    sourceExcerpt: excerpt("source", "translation"),
    translationExcerpt: excerpt("translation", "source"),
  };
}

function paragraphOf(text: string | null, selected: number[] = []): SplitText {
  const sentences = splitSentences(text ?? "");
  return { sentences, selected: selected.filter((index) => index < sentences.length) };
}

/** Sentences correspond only where both sides have as many; otherwise the paragraph is taken whole. */
function mirror({ sentences }: SplitText, other: SplitText): SplitText {
  const correspond = sentences.length === other.sentences.length;
  return { sentences, selected: correspond ? other.selected : [...sentences.keys()] };
}

function quote({ sentences, selected }: SplitText): string {
  const pieces = selected.map((index, position) => {
    const followsGap = position > 0 && selected[position - 1] !== index - 1;
    return followsGap ? `… ${sentences[index]}` : sentences[index];
  });
  return withoutAnchors(pieces.join("")).trim();
}
