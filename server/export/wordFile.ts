import type { ExportBlock, ExportRequest } from "@twinleaf/core/api";
import { Document, type FileChild, Footer, Packer, PageNumber, Paragraph, TextRun } from "docx";
import { groupBy, range, splitWhere } from "../documents/layout/collections";
import { createFootnotes } from "./footnotes";
import { createLists } from "./lists";
import { writePassage, type Writing } from "./paragraphs";
import { lacksTranslation, type Passage, passagesOf } from "./passages";
import { type Remark, writeRemark } from "./remarks";
import { stylesFor } from "./styles";
import { lastColumnOf, writeTable } from "./tables";
import { textRuns, writable } from "./textRuns";

/** What the file is made of, from top to bottom. */
type Item =
  | { type: "remark"; remark: Remark; pageIndex: number }
  | { type: "passage"; passage: Passage }
  | { type: "table"; cells: Passage[] };

export function writeWordFile(input: Pick<Writing, "request" | "pictures">): Promise<Uint8Array> {
  const { request } = input;
  const writing = { ...input, footnotes: createFootnotes(), lists: createLists() };
  const children = itemsOf(request).flatMap((item) => writeItem(item, writing));
  const section = {
    properties: { footnoteProperties: { start: writing.footnotes.firstNumber() } },
    footers: { default: writeFooter(request.title) },
    children,
  };
  return Packer.toBuffer(
    new Document({
      title: writable(request.title),
      creator: "Twinleaf",
      lastModifiedBy: "Twinleaf",
      styles: stylesFor(request),
      sections: [section],
    }),
  );
}

function itemsOf(request: ExportRequest): Item[] {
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

function cellsOf(item: Item): Passage[] {
  return item.type === "table" ? item.cells : [];
}

function remarkOn(page: ExportBlock[], request: ExportRequest): Remark | undefined {
  if (page.length === 0) return "noText";
  if (request.kind === "source" || !page.some(lacksTranslation)) return undefined;
  return page.some((block) => block.translatedText !== null) ? "partlyTranslated" : "untranslated";
}

function writeItem(item: Item, writing: Writing): FileChild[] {
  if (item.type === "remark") return [writeRemark(item.remark, item.pageIndex, writing.request)];
  if (item.type === "passage") return writePassage(item.passage, writing);
  // Word leaves no space under a table, and joins two that touch.
  return [writeTable(item.cells, writing), new Paragraph({ style: "TableText" })];
}

function writeFooter(title: string): Footer {
  const children = [
    ...textRuns(title && `${title}  ·  `, false, {}),
    new TextRun({ children: [PageNumber.CURRENT] }),
  ];
  return new Footer({ children: [new Paragraph({ style: "Footer", children })] });
}
