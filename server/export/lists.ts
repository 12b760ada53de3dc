import { range } from "../collections";
import { type Xml, xml } from "./xml";

// In twentieths of a point.
const INDENT_A_LEVEL = 420;
const ROOM_A_CHARACTER = 120;
const MAX_MARKER_ROOM = 1200;

/** A marker as the part that Word counts and the text around it: "2.3)" is "2.", 3 and ")". */
interface Counter {
  format: string;
  before: string;
  /** Unset for a bullet, and for a marker that Word cannot count. */
  value?: number;
  after?: string;
}

const COUNTED_PARTS = [
  { format: "decimal", part: /(?<!\d)([1-9]\d{0,3})(?=\D*$)/, valueOf: Number },
  { format: "lowerLetter", part: /(?<=^\(?)([a-z])(?=[.)]$)/, valueOf: placeInAlphabet },
  { format: "upperLetter", part: /(?<=^\(?)([A-Z])(?=[.)]$)/, valueOf: placeInAlphabet },
];

/** Turns markers into Word's own lists, which print the same markers and count on when edited. */
export interface Lists {
  /** The paragraph properties of the next item. */
  itemFormat(marker: string, depth: number): Xml;
  part(): Xml;
}

export function createLists(): Lists {
  const definitions = new Map<string, { id: number; definition: Xml }>();
  const lists: Xml[] = [];
  const lastAtDepth: { counter: Counter; listId: number }[] = [];

  function startList(marker: string, counter: Counter, depth: number): number {
    const levels = xml`${range(0, depth).map((level) => writeLevel(marker, counter, level))}`;
    const id = definitions.get(levels.markup)?.id ?? definitions.size;
    const definition = xml`<w:abstractNum w:abstractNumId="${id}">${levels}</w:abstractNum>`;
    definitions.set(levels.markup, { id, definition });

    const listId = lists.length + 1;
    lists.push(xml`
      <w:num w:numId="${listId}">
        <w:abstractNumId w:val="${id}"/>
        <w:lvlOverride w:ilvl="${depth - 1}">
          <w:startOverride w:val="${counter.value ?? 1}"/>
        </w:lvlOverride>
      </w:num>`);
    return listId;
  }

  return {
    itemFormat(marker, depth) {
      const counter = counterOf(marker);
      const last = lastAtDepth[depth];
      const goesOn = last && follows(counter, last.counter);
      const listId = goesOn ? last.listId : startList(marker, counter, depth);
      lastAtDepth[depth] = { counter, listId };
      return xml`<w:numPr><w:ilvl w:val="${depth - 1}"/><w:numId w:val="${listId}"/></w:numPr>`;
    },
    part: () => xml`${[...definitions.values()].map(({ definition }) => definition)}${lists}`,
  };
}

/** The paragraph properties that set text under an item's own, with no second marker. */
export function underItemFormat(marker: string, depth: number): Xml {
  return xml`<w:ind w:left="${(depth - 1) * INDENT_A_LEVEL + roomFor(marker)}"/>`;
}

function roomFor(marker: string): number {
  return Math.max(INDENT_A_LEVEL, Math.min(marker.length * ROOM_A_CHARACTER, MAX_MARKER_ROOM));
}

function counterOf(marker: string): Counter {
  for (const { format, part, valueOf } of COUNTED_PARTS) {
    const [before, counted, after] = marker.split(part);
    if (counted) return { format, before, value: valueOf(counted), after };
  }
  return { format: marker.length === 1 ? "bullet" : "none", before: marker };
}

function placeInAlphabet(letter: string): number {
  return letter.toLowerCase().charCodeAt(0) - "a".charCodeAt(0) + 1;
}

function follows({ format, before, value, after }: Counter, last: Counter): boolean {
  const looksAlike = format === last.format && before === last.before && after === last.after;
  return looksAlike && (last.value === undefined || value === last.value + 1);
}

function writeLevel(marker: string, { format, before, value, after }: Counter, level: number): Xml {
  const room = roomFor(marker);
  return xml`
    <w:lvl w:ilvl="${level}">
      <w:start w:val="1"/>
      <w:numFmt w:val="${format}"/>
      <w:lvlText w:val="${before}${value !== undefined && `%${level + 1}`}${after}"/>
      <w:pPr><w:ind w:left="${level * INDENT_A_LEVEL + room}" w:hanging="${room}"/></w:pPr>
    </w:lvl>`;
}
