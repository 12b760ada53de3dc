import type { ILevelsOptions, IParagraphOptions } from "docx";
import { writable } from "./textRuns";

const INDENT_A_LEVEL = 420;
const ROOM_A_CHARACTER = 120;
const MAX_MARKER_ROOM = 1200;

/** A marker as Word's pattern and the number that fills it: "2.3" is "2.%1" with 3. */
interface Counter {
  format: ILevelsOptions["format"];
  pattern: string;
  value: number;
}

const COUNTED_PARTS = [
  { format: "decimal", part: /(?<!\d)[1-9]\d{0,3}(?=\D*$)/, valueOf: Number },
  { format: "lowerLetter", part: /(?<=^\(?)[a-z](?=[.)]$)/, valueOf: placeInAlphabet },
  { format: "upperLetter", part: /(?<=^\(?)[A-Z](?=[.)]$)/, valueOf: placeInAlphabet },
] as const;

/** Turns markers into Word's own lists, which print the same markers and count on when edited. */
export interface Lists {
  numberingOf(marker: string, depth: number): IParagraphOptions["numbering"];
}

export function createLists(): Lists {
  const lastAtDepth: (Counter & { numbering: IParagraphOptions["numbering"] })[] = [];
  let listCount = 0;

  return {
    numberingOf(marker, depth) {
      const counter = counterOf(writable(marker), depth);
      const last = lastAtDepth[depth];
      const numbering =
        last && follows(counter, last)
          ? last.numbering
          : startList(counter, depth, listIndent(marker, depth), listCount++);
      lastAtDepth[depth] = { ...counter, numbering };
      return numbering;
    },
  };
}

interface Indent {
  left: number;
  hanging: number;
}

export function listIndent(marker: string, depth: number): Indent {
  const room = Math.min(marker.length * ROOM_A_CHARACTER, MAX_MARKER_ROOM);
  const hanging = Math.max(room, INDENT_A_LEVEL);
  return { left: (depth - 1) * INDENT_A_LEVEL + hanging, hanging };
}

function counterOf(marker: string, depth: number): Counter {
  for (const { format, part, valueOf } of COUNTED_PARTS) {
    const [counted] = part.exec(marker) ?? [];
    if (counted) {
      return { format, pattern: marker.replace(part, `%${depth}`), value: valueOf(counted) };
    }
  }
  return { format: marker.length === 1 ? "bullet" : "none", pattern: marker, value: 1 };
}

function placeInAlphabet(letter: string): number {
  return letter.toLowerCase().charCodeAt(0) - "a".charCodeAt(0) + 1;
}

function follows(counter: Counter, last: Counter): boolean {
  if (counter.format !== last.format || counter.pattern !== last.pattern) return false;
  const isCounted = COUNTED_PARTS.some(({ format }) => format === counter.format);
  return !isCounted || counter.value === last.value + 1;
}

function startList(
  { format, pattern, value }: Counter,
  depth: number,
  indent: Indent,
  instance: number,
): IParagraphOptions["numbering"] {
  const level = depth - 1;
  const levels = [{ level, format, text: pattern, start: value, style: { paragraph: { indent } } }];
  return {
    reference: { reference: [depth, format, value, pattern].join(), levels },
    level,
    instance,
  };
}
