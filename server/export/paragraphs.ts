import type { ExportBlock, ExportRequest } from "@twinleaf/core/api";
import { ImageRun, type IParagraphOptions, Paragraph } from "docx";
import type { Footnotes } from "./footnotes";
import { listIndent, type Lists } from "./lists";
import { type Passage, type Side, type Wording, wordingsOf } from "./passages";
import { writeRemark } from "./remarks";
import {
  CHARACTER_STYLE,
  languageFormat,
  languageOfSide,
  PARAGRAPH_STYLE,
  TEXT_AREA,
} from "./styles";
import { isRightToLeft, textRuns, writable } from "./textRuns";

/** What writing one file needs throughout. */
export interface Writing {
  request: ExportRequest;
  pictures: Map<string, Uint8Array>;
  footnotes: Footnotes;
  lists: Lists;
}

const PIXELS_A_POINT = 96 / 72;

const STYLE_OF_ROLE = new Map<ExportBlock["role"], string>([
  ["caption", "Caption"],
  ["formula", "Formula"],
  ["code", "Code"],
  ["reference", "Bibliography"],
]);

export function writePassage({ block, wordings }: Passage, writing: Writing): Paragraph[] {
  if (!block.picture) return writeText({ block, wordings }, writing);
  const jpeg = writing.pictures.get(block.picture.ref);
  if (jpeg) return [writePicture(jpeg, block.picture, block.sourceText)];
  const remark = writeRemark("missingPicture", block.pageIndex, writing.request);
  return [remark, ...writeText({ block, wordings }, writing)];
}

function writeText({ block, wordings }: Passage, writing: Writing): Paragraph[] {
  const { marker, level = 1 } = block;
  const written = wordings.filter(({ parts }) => parts.length > 0);
  return written.map((wording, index) => {
    const style = styleOf(block, wording.side);
    if (!marker) return writeWording(wording, { style }, writing);
    // An item's translation stands under its text, with no second number.
    const listFormat =
      index === 0
        ? { numbering: writing.lists.numberingOf(marker, level) }
        : { indent: { left: listIndent(marker, level).left } };
    return writeWording(wording, { style, ...listFormat }, writing);
  });
}

function styleOf(block: ExportBlock, side: Side): string {
  if (block.kind === "heading") return `Heading${block.level ?? 1}`;
  return STYLE_OF_ROLE.get(block.role) ?? (block.cell ? "TableText" : PARAGRAPH_STYLE[side]);
}

function writeWording(wording: Wording, options: IParagraphOptions, writing: Writing): Paragraph {
  const { side, lang, parts } = wording;
  const rightToLeft = isRightToLeft(wording);
  const format = {
    style: CHARACTER_STYLE[side],
    ...(lang !== languageOfSide(side, writing.request) && languageFormat(lang)),
  };
  const children = parts.flatMap((part) =>
    typeof part === "string"
      ? textRuns(part, rightToLeft, format)
      : writing.footnotes.reference(part, (note) => writeNote(note, writing)),
  );
  return new Paragraph({ ...options, ...(rightToLeft && { bidirectional: true }), children });
}

function writeNote(note: ExportBlock, writing: Writing): Paragraph[] {
  const wordings = wordingsOf(note, writing.request);
  wordings[0].parts.unshift(" ");
  return wordings.map((wording) => writeWording(wording, { style: "FootnoteText" }, writing));
}

function writePicture(
  data: Uint8Array,
  { ref, width, height }: NonNullable<ExportBlock["picture"]>,
  description: string,
): Paragraph {
  const scale = PIXELS_A_POINT * Math.min(1, TEXT_AREA.width / width, TEXT_AREA.height / height);
  const picture = new ImageRun({
    type: "jpg",
    data,
    transformation: { width: width * scale, height: height * scale },
    altText: { name: ref, description: writable(description) },
  });
  return new Paragraph({ style: "Figure", children: [picture] });
}
