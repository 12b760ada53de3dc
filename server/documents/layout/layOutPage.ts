import type { Block } from "@twinleaf/core/blocks";
import type { PrintedPage } from "./printedPage";

export function layOutPage(page: PrintedPage): Block[] {
  return page.lines.map((words, order) => ({
    id: `b${order}`,
    kind: "paragraph",
    order,
    sourceText: words
      .map((word) => (word.hasSpaceBefore ? " " : "") + word.text)
      .join("")
      .trim(),
  }));
}
