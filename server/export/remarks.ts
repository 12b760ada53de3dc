import type { ExportRequest } from "@twinleaf/core/api";
import { languageFormat } from "./styles";
import { writeParagraph, writeText } from "./textRuns";
import { type Xml, xml } from "./xml";

const REMARKS = {
  untranslated: {
    en: "Page {page} is not translated. Its source text follows.",
    "zh-Hans": "第 {page} 页尚未翻译，以下为原文。",
  },
  partlyTranslated: {
    en: "Part of page {page} is not translated. Its source text is kept.",
    "zh-Hans": "第 {page} 页有部分内容尚未翻译，已保留原文。",
  },
  noText: {
    en: "Page {page} has no text. It is blank, or a scan that is not recognized yet.",
    "zh-Hans": "第 {page} 页没有文字，可能是空白页或尚未识别的扫描页。",
  },
  missingPicture: {
    en: "A picture on page {page} is not included.",
    "zh-Hans": "第 {page} 页的一张图片未能导出。",
  },
};

export type Remark = keyof typeof REMARKS;

/** A line of the file's own about a page of the document. */
export function writeRemark(remark: Remark, pageIndex: number, request: ExportRequest): Xml {
  const { uiLang = "en" } = request;
  const text = REMARKS[remark][uiLang].replace("{page}", String(pageIndex + 1));
  const runs = writeText(text, languageFormat(uiLang));
  const introducesText = remark === "untranslated" || remark === "partlyTranslated";
  return writeParagraph("Remark", runs, introducesText ? xml`<w:keepNext/>` : undefined);
}
