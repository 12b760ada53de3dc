import type { Block } from "@twinleaf/core/blocks";
import { union } from "./geometry";
import { type Line, textOfRows } from "./line";
import type { Box } from "./printedPage";

export interface Cell {
  row: number;
  column: number;
  text: string;
}

/** A block in the making, which still knows its place on the page. A table is one passage. */
export interface Passage extends Box, Pick<Block, "kind" | "role" | "level" | "marker"> {
  text: string;
  /** Empty for an inset: a figure, a formula or a table. */
  lines: Line[];
  cells?: Cell[];
}

/** What a stage took out of the page's lines, and the lines that it left. */
export interface Extraction {
  insets: Passage[];
  rest: Line[];
}

export function toParagraph(lines: Line[], text: string): Passage {
  const { left, top, right, bottom } = union(lines);
  return { left, top, right, bottom, kind: "paragraph", text, lines };
}

export function toInset(box: Box, role: Passage["role"], lines: Line[]): Passage {
  return { ...union([box]), kind: "paragraph", role, text: textOfRows(lines), lines: [] };
}

export function isInset(passage: Passage): boolean {
  return passage.lines.length === 0;
}

/** A paragraph that no stage has given a role yet. */
export function isPlain(passage: Passage): boolean {
  return passage.kind === "paragraph" && passage.role === undefined && !isInset(passage);
}
