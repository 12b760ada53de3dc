import type { Block } from "@twinleaf/core/blocks";
import type { ReadingVariant } from "@/theme";

const HEADING_VARIANTS: ReadingVariant[] = ["title", "section"];

export function variantOf({ kind, role, level = 1, cell }: Block): ReadingVariant {
  if (role === "code") return "code";
  if (cell || kind === "footnote" || role === "caption" || role === "reference") return "small";
  return kind === "heading" ? (HEADING_VARIANTS[level - 1] ?? "subsection") : "prose";
}
