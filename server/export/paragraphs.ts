import type { ExportBlock, ExportRequest } from "@twinleaf/core/api";
import type { Figures } from "./figures";
import type { Footnotes } from "./footnotes";
import { type Lists, underItemFormat } from "./lists";
import { type Passage, type Side, type Wording, wordingsOf } from "./passages";
import { writeRemark } from "./remarks";
import { CHARACTER_STYLE, languageFormat, PARAGRAPH_STYLE } from "./styles";
import { writeParagraph, writeText } from "./textRuns";
import { type Xml, xml } from "./xml";

/** What writing one file needs throughout. */
export interface Writing {
  request: ExportRequest;
  figures: Figures;
  footnotes: Footnotes;
  lists: Lists;
}

const STYLE_OF_ROLE = new Map<ExportBlock["role"], string>([
  ["caption", "Caption"],
  ["formula", "Formula"],
  ["code", "Code"],
  ["reference", "Bibliography"],
]);

/** `width` is that of the page's text or of a table's column, in points. */
export function writePassage(passage: Passage, width: number, writing: Writing): Xml[] {
  const { block } = passage;
  if (!block.picture) return writeWordings(passage, writing);
  const drawing = writing.figures.draw(block, width);
  if (drawing) return [writeParagraph("Figure", [drawing])];
  const remark = writeRemark("missingPicture", block.pageIndex, writing.request);
  return [remark, ...writeWordings(passage, writing)];
}

function writeWordings({ block, wordings }: Passage, writing: Writing): Xml[] {
  const { marker, level = 1 } = block;
  const written = wordings.filter(({ parts }) => parts.length > 0);
  return written.map((wording, index) => {
    const listFormat = index === 0 ? writing.lists.itemFormat : underItemFormat;
    const list = marker ? listFormat(marker, level) : undefined;
    // The schema puts the direction after the numbering, but before the indent.
    const format =
      index === 0 ? xml`${list}${directionOf(wording)}` : xml`${directionOf(wording)}${list}`;
    return writeParagraph(styleOf(block, wording.side), writeRuns(wording, writing), format);
  });
}

function styleOf({ kind, role, level = 1, cell }: ExportBlock, side: Side): string {
  if (kind === "heading") return `Heading${level}`;
  return STYLE_OF_ROLE.get(role) ?? (cell ? "TableText" : PARAGRAPH_STYLE[side]);
}

function directionOf({ isRightToLeft }: Wording): Xml | undefined {
  return isRightToLeft ? xml`<w:bidi/>` : undefined;
}

function writeRuns({ side, lang, isRightToLeft, parts }: Wording, writing: Writing): Xml[] {
  const { sourceLang, targetLang } = writing.request;
  const styleLanguage = side === "source" ? sourceLang : targetLang;
  const ownLanguage = lang !== styleLanguage && languageFormat(lang);
  const format = xml`<w:rStyle w:val="${CHARACTER_STYLE[side]}"/>${ownLanguage}`;
  return parts.flatMap((part) =>
    typeof part === "string"
      ? writeText(part, format, isRightToLeft)
      : writing.footnotes.reference(part, (note, mark) => writeNote(note, mark, writing)),
  );
}

function writeNote(note: ExportBlock, mark: Xml, writing: Writing): Xml[] {
  return wordingsOf(note, writing.request).map((wording, index) => {
    const runs =
      index === 0
        ? [mark, ...writeRuns({ ...wording, parts: [" ", ...wording.parts] }, writing)]
        : writeRuns(wording, writing);
    return writeParagraph("FootnoteText", runs, directionOf(wording));
  });
}
