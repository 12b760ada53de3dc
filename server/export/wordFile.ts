import type { ExportBlock, ExportRequest } from "@twinleaf/core/api";
import { Document, type FileChild, Footer, Packer, PageNumber, Paragraph, TextRun } from "docx";
import { createFootnotes } from "./footnotes";
import { createLists } from "./lists";
import { writePassage, type Writing } from "./paragraphs";
import { lacksTranslation, type Passage, passagesOf } from "./passages";
import { type Remark, writeRemark } from "./remarks";
import { stylesFor } from "./styles";
import { groupBy, writeTable } from "./tables";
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
  const items: Item[] = [];
  for (let pageIndex = request.range.from; pageIndex <= request.range.to; pageIndex++) {
    const page = (pages.get(pageIndex) ?? []).sort((a, b) => a.order - b.order);
    const remark = remarkOn(page, request);
    if (remark) items.push({ type: "remark", remark, pageIndex });

    const groups = groupBy(passagesOf(page, request), ({ block }) => block.cell?.table ?? block);
    for (const [index, cells] of [...groups.values()].entries()) {
      const last = items.at(-1);
      if (!cells[0].block.cell) items.push({ type: "passage", passage: cells[0] });
      else if (index === 0 && last?.type === "table" && goesOn(last.cells, cells)) {
        last.cells = last.cells.concat(cells);
      } else items.push({ type: "table", cells });
    }
  }
  return items;
}

/** A table that ends a page goes on in one that starts the next page with as many columns. */
function goesOn(above: Passage[], below: Passage[]): boolean {
  const lastColumn = (cells: Passage[]): number =>
    cells.reduce((last, { block }) => Math.max(last, block.cell?.column ?? 0), 0);
  return lastColumn(above) === lastColumn(below);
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
