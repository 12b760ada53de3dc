import { anchorFor, withoutAnchors } from "@twinleaf/core/anchors";
import { formatNumber } from "./numberFormats";
import { numberedText } from "./numbering";
import type { Draft, Story } from "./story";
import { numberAt, textAt, type XmlElement } from "./xml";

/** A document's footnotes, or its endnotes. */
export interface NoteSeries {
  /** Gives a note the next number, unless it has a mark of its own. Its pictures follow it. */
  read(id: string | undefined, ownMark?: string): Draft[];
  endSection(): void;
}

export function readNoteSeries(
  root: XmlElement | undefined,
  story: Story,
  settings: XmlElement | undefined,
  format: string,
): NoteSeries {
  const unread = new Map(root?.children.map((note) => [note.attributes.id, note]));
  const alreadyRead = new Map<string | undefined, Draft>();
  const firstNumber = numberAt(settings, "numStart") ?? 1;
  let nextNumber = firstNumber;

  function nextMarker(): string {
    const number = nextNumber++;
    return anchorable(formatNumber(number, format)) ?? String(number);
  }

  return {
    read(id, ownMark) {
      const known = alreadyRead.get(id);
      if (known) return [known];
      const element = unread.get(id);
      if (!element) return [];
      unread.delete(id);

      const marker = ownMark === undefined ? nextMarker() : (anchorable(ownMark) ?? "*");
      const drafts = story.read(element.children);
      const note: Draft = { kind: "footnote", marker, sourceText: noteText(drafts, ownMark) };
      alreadyRead.set(id, note);
      return [note, ...drafts.filter((draft) => draft.picture)];
    },
    endSection() {
      if (textAt(settings, "numRestart") === "eachSect") nextNumber = firstNumber;
    },
  };
}

/** The mark, if an anchor can hold it. */
function anchorable(mark: string): string | undefined {
  const marker = mark.toLowerCase();
  return withoutAnchors(anchorFor(marker)) === "" ? marker : undefined;
}

/** A mark of the note's own is typed again at its start. */
function noteText(drafts: Draft[], ownMark = ""): string {
  const text = drafts.map(({ marker, sourceText }) => numberedText(marker, sourceText)).join("\n");
  return (text.startsWith(ownMark) ? text.slice(ownMark.length) : text).trim();
}
