import { MIN_TEXT_PAGE_CHARACTERS } from "@twinleaf/core/limits";
import { splitWhere } from "../../collections";
import { isNear, union } from "../layout/geometry";
import type { Graphic, PrintedPage } from "../layout/printedPage";
import { measureBitmapFonts } from "./bitmapFonts";
import { type Glyph, readGlyphs } from "./glyphs";
import {
  findOrientation,
  type Orientation,
  partByDirection,
  squareUp,
  turnGlyph,
} from "./orientation";
import { readPageObjects } from "./pageObjects";
import { moveBox, readSheet, turn } from "./pageSpace";
import { pdfium } from "./pdfium";
import { plainLetters, toLinesOfWords } from "./words";

export interface PdfPage extends PrintedPage, Orientation {
  isScanned: boolean;
}

/** Stands in for a damaged page. It is no scan, since there is no picture of it to recognise. */
export const EMPTY_PAGE: PdfPage = {
  width: 0,
  height: 0,
  lineTurns: 0,
  glyphTurns: 0,
  isScanned: false,
  lines: [],
  graphics: [],
};

/** Reads a PDFium page into plain data, turned so that its lines run across it. */
export function readPrintedPage(page: number): PdfPage {
  const sheet = readSheet(page);
  const { graphics, textOrder } = readPageObjects(page, sheet);
  const { glyphs, orientation } = readUpright(page, () =>
    measureBitmapFonts(readGlyphs(page, sheet, textOrder)),
  );
  const { width, height, matrix } = turn(sheet, orientation.lineTurns);
  if (glyphs.length < MIN_TEXT_PAGE_CHARACTERS) {
    return { ...orientation, width, height, isScanned: true, lines: [], graphics: [] };
  }

  const turned = (some: Glyph[]): Glyph[] =>
    orientation.lineTurns === 0 ? some : some.map((glyph) => turnGlyph(glyph, matrix));
  const { along, across } = partByDirection(glyphs, orientation);
  const isVertical = orientation.lineTurns !== orientation.glyphTurns;
  return {
    ...orientation,
    width,
    height,
    isScanned: false,
    lines: toLinesOfWords(isVertical ? turned(along).map(squareUp) : turned(along)),
    graphics: [
      ...graphics.map((graphic) => ({ ...graphic, ...moveBox(graphic, matrix) })),
      ...toSidewaysText(turned(across)),
    ],
  };
}

/** PDFium orders and spaces text as the page is shown, so a page shown sideways is read again. */
function readUpright(
  page: number,
  read: () => Glyph[],
): { glyphs: Glyph[]; orientation: Orientation } {
  const glyphs = read();
  const orientation = findOrientation(glyphs);
  const declaredTurns = pdfium.FPDFPage_GetRotation(page);
  if (declaredTurns === orientation.glyphTurns) return { glyphs, orientation };
  pdfium.FPDFPage_SetRotation(page, orientation.glyphTurns);
  try {
    return { glyphs: read(), orientation };
  } finally {
    pdfium.FPDFPage_SetRotation(page, declaredTurns);
  }
}

/** Larger than this, diagonal text is a watermark and not a chart's label. */
const MAX_DIAGONAL_LABEL_SIZE = 16;

function toSidewaysText(glyphs: Glyph[]): Graphic[] {
  const kept = glyphs.filter(
    ({ setting }) => !setting.isDiagonal || setting.size <= MAX_DIAGONAL_LABEL_SIZE,
  );
  return splitWhere(kept, (a, b) => !isNear(a, b, b.setting.size)).map((run) => {
    const text = run.map((glyph) => (glyph.spaceBefore === "none" ? "" : " ") + glyph.text);
    return { ...union(run), shape: "sidewaysText", text: plainLetters(text.join("").trim()) };
  });
}
