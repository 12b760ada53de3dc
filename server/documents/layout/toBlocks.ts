import type { Block } from "@twinleaf/core/blocks";
import type { Passage } from "./passage";
import type { Box } from "./printedPage";

type Content = Omit<Block, "id" | "order">;
type PictureOf = (box: Box) => Block["picture"];

/** Numbers a page's passages as blocks. Without `pictureOf`, none of them gets a picture. */
export function toBlocks(passages: Passage[], pictureOf?: PictureOf): Block[] {
  const tables = passages.filter((passage) => passage.cells);
  return passages
    .flatMap(
      (passage) => cellsOf(passage, tables.indexOf(passage)) ?? contentOf(passage, pictureOf),
    )
    .map((content, order) => ({ id: `b${order}`, order, ...content }));
}

function cellsOf({ cells }: Passage, table: number): Content[] | undefined {
  return cells?.map(({ row, column, text }) => ({
    kind: "paragraph",
    sourceText: text,
    role: "tableCell",
    cell: { table, row, column },
  }));
}

function contentOf(passage: Passage, pictureOf?: PictureOf): Content {
  const { kind, role, level, marker, text } = passage;
  const picture = role === "figure" || role === "formula" ? pictureOf?.(passage) : undefined;
  return {
    kind,
    sourceText: text,
    ...(role && { role }),
    ...(level && { level }),
    ...(marker && { marker }),
    ...(picture && { picture }),
  };
}
