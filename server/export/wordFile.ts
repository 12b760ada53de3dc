import type { ExportRequest } from "@twinleaf/core/api";
import { createFigures } from "./figures";
import { createFootnotes, FOOTNOTE_SETTINGS } from "./footnotes";
import { type Item, itemsOf } from "./items";
import { createLists } from "./lists";
import { CURRENT_WORD_SETTINGS, TEXT_AREA, writeFooter, writeSection } from "./pageSetup";
import { writePassage, type Writing } from "./paragraphs";
import { writeRemark } from "./remarks";
import { writeStyles } from "./styles";
import { writeTable } from "./tables";
import { packWordFile } from "./wordArchive";
import { type Xml, xml } from "./xml";

interface ExportJob {
  request: ExportRequest;
  pictures: Map<string, Uint8Array>;
}

export function writeWordFile({ request, pictures }: ExportJob): Promise<Uint8Array> {
  const figures = createFigures(pictures);
  const footnotes = createFootnotes();
  const lists = createLists();
  const writing = { request, figures, footnotes, lists };
  const body = itemsOf(request).flatMap((item) => writeItem(item, writing));

  return packWordFile({
    title: request.title,
    jpegs: figures.drawn,
    parts: {
      document: xml`<w:body>${body}${writeSection(footnotes.firstNumber())}</w:body>`,
      styles: writeStyles(request),
      numbering: lists.part(),
      footnotes: footnotes.part(),
      settings: xml`${FOOTNOTE_SETTINGS}${CURRENT_WORD_SETTINGS}`,
      footer: writeFooter(request.title),
    },
  });
}

function writeItem(item: Item, writing: Writing): Xml | Xml[] {
  switch (item.type) {
    case "remark":
      return writeRemark(item.remark, item.pageIndex, writing.request);
    case "passage":
      return writePassage(item.passage, TEXT_AREA.width, writing);
    case "table":
      return writeTable(item.cells, writing);
  }
}
