import { z } from "zod";
import { withoutAnchors } from "./anchors";
import { languageSchema } from "./languages";
import { mainScript } from "./scripts";

const index = z.int().min(0);

export const blockSchema = z.object({
  /** Unique on its page. */
  id: z.string().min(1).max(100),
  kind: z.enum(["heading", "paragraph", "footnote"]),
  order: index,
  /** Plain text, but for footnote anchors (see anchors.ts). */
  sourceText: z.string(),
  role: z
    .enum(["listItem", "caption", "tableCell", "formula", "figure", "code", "reference"])
    .optional(),
  /** A heading's rank or a list item's depth, from 1. */
  level: z.int().min(1).max(9).optional(),
  /** A footnote's marker, or a list item's bullet or number. It is not repeated in the text. */
  marker: z.string().max(100).optional(),
  /** Set where the block's own language is known. */
  lang: languageSchema.optional(),
  /** A table cell's place. `table` counts the tables of the page; empty cells have no block. */
  cell: z.object({ table: index, row: index.max(100_000), column: index.max(62) }).optional(),
  /** What a figure or formula is shown as: a picture of the document, with its size in points. */
  picture: z
    .object({
      ref: z.string().regex(/^[\w-]{1,100}$/),
      width: z.number().positive(),
      height: z.number().positive(),
    })
    .optional(),
});

export type Block = z.infer<typeof blockSchema>;

export interface Page {
  index: number;
  isScanned: boolean;
  blocks: Block[];
}

const ROLES_KEPT_AS_PRINTED: Block["role"][] = ["formula", "figure", "code", "reference"];

/** Whether a block goes to an engine. A page with no such block is free. */
export function isTranslatable(block: Block): boolean {
  if (ROLES_KEPT_AS_PRINTED.includes(block.role)) return false;
  return mainScript(withoutAnchors(block.sourceText)) !== null;
}
