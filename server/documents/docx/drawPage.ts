import { ANCHOR_PATTERN } from "@twinleaf/core/anchors";
import type { Block } from "@twinleaf/core/blocks";
import { mainScript } from "@twinleaf/core/scripts";
import sharp, { type OverlayOptions, type Sharp } from "sharp";
import { groupBy } from "../../collections";
import { drawPicture } from "./drawPicture";
import type { Picture } from "./pictures";

// An A4 sheet, in points.
const SHEET = { width: 595, height: 842, margin: 56 };
const COLUMN_WIDTH = SHEET.width - 2 * SHEET.margin;
const COLUMN_HEIGHT = SHEET.height - 2 * SHEET.margin;
const BLOCK_GAP = 12;
const TYPE_SIZES = { headings: [26, 17, 13], paragraph: 11, footnote: 9 };
const HEADING_COLOR = "#0A7569";

/** Pango refuses to set a much taller block. */
const MAX_DRAWN_CHARACTERS = 8000;

/** sharp refuses text that leaves no ink, as a line of blank signs would. */
const INVISIBLE_INK = `<span color="white">.</span>`;

const POINTS_AN_INCH = 72;
/** Smaller type is set badly, so a small page is drawn at this width and then shrunk. */
const MIN_DRAWING_WIDTH = 600;

export interface PageDrawing {
  path: string;
  blocks: Block[];
  pictures: Map<string, Picture>;
  width: number;
}

/** A JPEG of a page's text and pictures, set in one column. A long page is shrunk to fit. */
export async function drawPage(page: PageDrawing): Promise<Buffer> {
  const scale = Math.max(page.width, MIN_DRAWING_WIDTH) / SHEET.width;
  const { layers, bottom } = await setColumn(page, scale);
  const sheet = {
    width: Math.round(SHEET.width * scale),
    height: Math.round(Math.max(SHEET.height * scale, bottom + SHEET.margin * scale)),
    channels: 4 as const,
  };
  const pixels = await sharp({ create: { ...sheet, background: "white" } })
    .composite(layers)
    .raw()
    .toBuffer();
  const height = Math.round((page.width * SHEET.height) / SHEET.width);
  return sharp(pixels, { raw: sheet })
    .resize(page.width, height, { fit: "contain", background: "white" })
    .jpeg()
    .toBuffer();
}

async function setColumn(
  page: PageDrawing,
  scale: number,
): Promise<{ layers: OverlayOptions[]; bottom: number }> {
  const margin = Math.round(SHEET.margin * scale);
  const layers: OverlayOptions[] = [];
  let top = margin;
  for (const line of groupBy(page.blocks, lineOf)) {
    const picture = line[0].picture && page.pictures.get(line[0].picture.ref);
    const image = picture ? await sized(page.path, picture, scale) : typeset(line, scale);
    const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    const isRightToLeft = mainScript(line[0].sourceText) === "arabic";
    const left = isRightToLeft ? Math.round(SHEET.width * scale) - margin - width : margin;
    layers.push({ input: data, raw: { width, height, channels }, top, left });
    top += height + Math.round(BLOCK_GAP * scale);
  }
  return { layers, bottom: top };
}

/** The text of a table's row is set as one line. Every other block stands alone. */
function lineOf({ id, cell, picture }: Block): string {
  return cell && !picture ? `${cell.table}:${cell.row}` : id;
}

async function sized(path: string, picture: Picture, scale: number): Promise<Sharp> {
  return sharp(await drawPicture({ path, picture })).resize(
    Math.ceil(Math.min(picture.width, COLUMN_WIDTH) * scale),
    Math.ceil(Math.min(picture.height, COLUMN_HEIGHT) * scale),
    { fit: "inside" },
  );
}

function typeset(line: Block[], scale: number): Sharp {
  return sharp({
    text: {
      text: line.map(pangoMarkup).join("  |  ") + INVISIBLE_INK,
      font: "serif",
      width: Math.round(COLUMN_WIDTH * scale),
      dpi: Math.round(POINTS_AN_INCH * scale),
      wrap: "word-char",
      rgba: true,
    },
  });
}

function pangoMarkup({ kind, level = 1, marker, sourceText }: Block): string {
  const text = (marker ? `${marker} ${sourceText}` : sourceText)
    .slice(0, MAX_DRAWN_CHARACTERS)
    .replace(/\s/g, " ")
    .replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`)
    .replace(ANCHOR_PATTERN, "<sup>$1</sup>");
  if (kind !== "heading") return `<span size="${TYPE_SIZES[kind]}pt">${text}</span>`;
  const size = TYPE_SIZES.headings[level - 1] ?? TYPE_SIZES.paragraph;
  return `<span size="${size}pt" weight="bold" color="${HEADING_COLOR}">${text}</span>`;
}
