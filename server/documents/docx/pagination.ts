import { anchorFor } from "@twinleaf/core/anchors";
import type { Block, Page } from "@twinleaf/core/blocks";
import { countMatches } from "@twinleaf/core/scripts";
import type { Draft } from "./story";

// Room on a page is counted in Latin characters.
export const PAGE_LENGTH = 3200;
const PARAGRAPH_GAP = 60;
const CELL_GAP = 10;
const PAGE_HEIGHT_POINTS = 700;

/** A page grows up to this to keep a paragraph or a table's row whole. */
const MAX_KEPT_TOGETHER = 2 * PAGE_LENGTH;

const WIDE_CHARACTER = /[\u3000-\u9fff\uac00-\ud7af\uff00-\uff60]/g;

/** Up to a page of text: to the last sentence's end, else to the last space, else all of it. */
const PAGE_OF_TEXT = new RegExp(
  ["(?:$|[.!?؟]\\s|[。！？\\n])", "\\s", "(?<!\\[|\\[\\^[^\\]]{0,12})"]
    .map((end) => `[^]{1,${PAGE_LENGTH}}${end}`)
    .join("|"),
  "gu",
);

/** Cuts at explicit breaks, and otherwise between paragraphs at about a printed page's length. */
export function paginate(drafts: Draft[]): Page[] {
  const pages: Draft[][] = [[]];
  let usedRoom = 0;

  for (const group of keptTogether(drafts.flatMap(cutIfOverlong))) {
    const page = pages[pages.length - 1];
    const room = roomFor(group);
    const mustTurn =
      group[0].startsPage || usedRoom + room > PAGE_LENGTH || repeatsMarker(page, group);
    if (mustTurn && page.length > 0) {
      pages.push(group);
      usedRoom = room;
    } else {
      page.push(...group);
      usedRoom += room;
    }
  }
  return pages.map((page, index) => ({ index, isScanned: false, blocks: toBlocks(page) }));
}

function cutIfOverlong(draft: Draft): Draft[] {
  if (draft.sourceText.length <= MAX_KEPT_TOGETHER) return [draft];
  return (draft.sourceText.match(PAGE_OF_TEXT) ?? []).map((text, index) => ({
    ...draft,
    ...(index > 0 && { marker: undefined, startsPage: false }),
    sourceText: text.trim(),
    notes: draft.notes?.filter(({ marker = "" }) => text.includes(anchorFor(marker))),
  }));
}

function keptTogether(drafts: Draft[]): Draft[][] {
  const groups: Draft[][] = [];
  let room = 0;
  for (const [index, draft] of drafts.entries()) {
    const ownRoom = roomFor([draft]);
    room += ownRoom;
    if (index > 0 && room <= MAX_KEPT_TOGETHER && staysWith(drafts[index - 1], draft)) {
      groups[groups.length - 1].push(draft);
    } else {
      groups.push([draft]);
      room = ownRoom;
    }
  }
  return groups;
}

function staysWith(previous: Draft, draft: Draft): boolean {
  if (draft.startsPage) return false;
  if (previous.cell && draft.cell) {
    return previous.cell.table === draft.cell.table && previous.cell.row === draft.cell.row;
  }
  if (previous.role === "figure") return draft.role === "caption";
  if (previous.role === "caption") return draft.cell !== undefined;
  return previous.kind === "heading";
}

function roomFor(drafts: Draft[]): number {
  let room = 0;
  for (const { sourceText, cell, picture, notes = [] } of drafts) {
    room += sourceText.length + countMatches(sourceText, WIDE_CHARACTER);
    room += (cell ? CELL_GAP : PARAGRAPH_GAP) + roomFor(notes);
    if (picture) room += PAGE_LENGTH * Math.min(1, picture.height / PAGE_HEIGHT_POINTS);
  }
  return room;
}

/** An anchor finds its note by the marker, so two notes with one marker need a page each. */
function repeatsMarker(page: Draft[], group: Draft[]): boolean {
  return notesOf(group).some((note) =>
    notesOf(page).some((other) => other !== note && other.marker === note.marker),
  );
}

function notesOf(drafts: Draft[]): Draft[] {
  return [...new Set(drafts.flatMap((draft) => draft.notes ?? []))];
}

/** Tables and their rows are counted from the top of the page. */
function toBlocks(page: Draft[]): Block[] {
  let table = -1;
  let row = 0;
  return [...page, ...notesOf(page)].map((draft, order) => {
    const { kind, sourceText, role, level, marker, picture, cell } = draft;
    const block = { id: `b${order}`, order, kind, sourceText, role, level, marker, picture };
    if (!cell) return block;

    const previous = page[order - 1]?.cell;
    if (previous?.table !== cell.table) [table, row] = [table + 1, 0];
    else if (previous.row !== cell.row) row += 1;
    return { ...block, cell: { table, row, column: cell.column } };
  });
}
