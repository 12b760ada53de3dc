import type { ExportBlock, ExportRequest } from "@twinleaf/core/api";
import { isTranslatable } from "@twinleaf/core/blocks";
import { groupBy, range, splitWhere } from "../collections";
import { columnOf, type Passage, passagesOf } from "./passages";
import type { Remark } from "./remarks";

/** What the file is made of, from top to bottom. */
export type Item =
  | { type: "remark"; remark: Remark; pageIndex: number }
  | { type: "passage"; passage: Passage }
  | { type: "table"; cells: Passage[] };

export function itemsOf(request: ExportRequest): Item[] {
  const pages = groupBy(request.blocks, (block) => block.pageIndex);
  const pageAt = new Map(pages.map((page) => [page[0].pageIndex, page]));
  const items = range(request.range.from, request.range.to + 1).flatMap((pageIndex) =>
    itemsOfPage(pageIndex, pageAt.get(pageIndex) ?? [], request),
  );
  return splitWhere(items, (above, below) => !continuesTable(above, below)).map((parts) =>
    parts.length === 1 ? parts[0] : { type: "table", cells: parts.flatMap(cellsOf) },
  );
}

function itemsOfPage(pageIndex: number, blocks: ExportBlock[], request: ExportRequest): Item[] {
  const page = blocks.toSorted((a, b) => a.order - b.order);
  const groups = groupBy(passagesOf(page, request), ({ block }) => block.cell?.table ?? block);
  const items = groups.map((group): Item =>
    group[0].block.cell ? { type: "table", cells: group } : { type: "passage", passage: group[0] },
  );
  const remark = remarkOn(page, request);
  return remark ? [{ type: "remark", remark, pageIndex }, ...items] : items;
}

/** A table that ends a page goes on in one that starts the next page with as many columns. */
function continuesTable(above: Item, below: Item): boolean {
  if (above.type !== "table" || below.type !== "table") return false;
  const isOnNextPage = above.cells[0].block.pageIndex !== below.cells[0].block.pageIndex;
  return isOnNextPage && lastColumnOf(above.cells) === lastColumnOf(below.cells);
}

function lastColumnOf(cells: Passage[]): number {
  return cells.reduce((last, cell) => Math.max(last, columnOf(cell)), 0);
}

function cellsOf(item: Item): Passage[] {
  return item.type === "table" ? item.cells : [];
}

function remarkOn(page: ExportBlock[], request: ExportRequest): Remark | undefined {
  if (page.length === 0) return "noText";
  if (request.kind === "source" || !page.some(lacksTranslation)) return undefined;
  return page.some((block) => block.translatedText !== null) ? "partlyTranslated" : "untranslated";
}

function lacksTranslation(block: ExportBlock): boolean {
  return block.translatedText === null && isTranslatable(block);
}
