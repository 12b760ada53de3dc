import type { ExportBlock, ExportRequest } from "@twinleaf/core/api";
import { DOMParser, type Element, onWarningStopParsing } from "@xmldom/xmldom";
import { strFromU8, unzipSync } from "fflate";
import mammoth from "mammoth";
import { writeWordFile } from "../wordFile";

export type Draft = Partial<ExportBlock>;

export function text(sourceText: string, translatedText: string | null = null, more: Draft = {}) {
  return { sourceText, translatedText, ...more };
}

export function note(marker: string | undefined, source: string, translation?: string): Draft {
  return text(source, translation, { kind: "footnote", marker });
}

/** Bilingual, from English to Portuguese, over the pages that the blocks are on. */
export function requestFor(drafts: Draft[], changes: Partial<ExportRequest> = {}): ExportRequest {
  const blocks = drafts.map((draft, order): ExportBlock => ({
    id: `b${order}`,
    kind: "paragraph",
    order,
    pageIndex: 0,
    ...text(""),
    ...draft,
  }));
  const range = { from: 0, to: Math.max(0, ...blocks.map((block) => block.pageIndex)) };
  const languages = { sourceLang: "en", targetLang: "pt" } as const;
  return { blocks, range, kind: "bilingual", title: "Report", ...languages, ...changes };
}

export async function exported(
  drafts: Draft[],
  changes: Partial<ExportRequest> = {},
  pictures = new Map<string, Uint8Array>(),
) {
  return readBack(await writeWordFile({ request: requestFor(drafts, changes), pictures }));
}

/** Reads a file with mammoth, and with xmldom for what mammoth does not report. */
export async function readBack(file: Uint8Array) {
  const buffer = Buffer.from(file);
  const parts = unzipSync(file);
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const all = (name: string, part = "word/document.xml") => [
    ...parser.parseFromString(strFromU8(parts[part]), "text/xml").getElementsByTagName(name),
  ];
  const html = (await mammoth.convertToHtml({ buffer })).value;
  const [body, ...notes] = html.split(/<li id="footnote-\d+">/);

  return {
    parts,
    all,
    html,
    /** Each paragraph's text, with `[1]` where the first real footnote is anchored. */
    lines: linesOf(body),
    notes: notes.map(linesOf),
    style: (id: string | undefined) =>
      all("w:style", "word/styles.xml").find((style) => style.getAttribute("w:styleId") === id)!,
  };
}

function linesOf(html: string): string[] {
  return html
    .split(/<\/(?:p|h\d|li)>/)
    .map((line) => line.replace(/<[^>]*>|↑/g, "").trim())
    .filter(Boolean);
}

/** An attribute of the first element with the name inside `parent`. */
export function valueIn(parent: Element, name: string, attribute = "w:val") {
  return parent.getElementsByTagName(name)[0]?.getAttribute(attribute) ?? undefined;
}

export function has(parent: Element, name: string): boolean {
  return parent.getElementsByTagName(name).length > 0;
}
