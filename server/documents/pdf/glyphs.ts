import type { Box } from "../layout/printedPage";
import { dropRepeatedActualText, findActualTextMark, isNamedBlank } from "./actualText";
import { type PdfFont, readFont } from "./fonts";
import { type Point, type Sheet, wrapTurns } from "./pageSpace";
import { pdfium, scratch, scratchDouble, scratchFloat } from "./pdfium";

/** What the glyphs of one text object share. */
export interface Setting {
  /** Unknown for the invisible text laid over a scan. */
  font?: PdfFont;
  size: number;
  /** The clockwise quarter turns of the page that stand the glyphs upright. */
  turns: number;
  isDiagonal: boolean;
  /** The object's place in the page's drawing order. */
  order: number;
  actualTextMark?: number;
}

/** A character with its box and its origin on the baseline. */
export interface Glyph extends Box, Point {
  text: string;
  setting: Setting;
  /** A space is "guessed" where PDFium made it up from a gap. */
  spaceBefore: "none" | "typed" | "guessed";
}

const LINE_END_HYPHEN = 0x02;
const RENDER_MODE = { fillAndStroke: 2, invisible: 3 };
const MAX_SKEW_IN_TURNS = 0.15;
const SPACE = /\s/;
const UNPRINTED = /[\p{Cc}\u200b\u200e\u200f\ufffe\uffff]/u;

export function readGlyphs(page: number, sheet: Sheet, textOrder: Map<number, number>): Glyph[] {
  const textPage = pdfium.FPDFText_LoadPage(page);
  try {
    const glyphs = dropRepeatedActualText(collectGlyphs(textPage, sheet, textOrder));
    return glyphs.filter((glyph) => isOnSheet(glyph, sheet));
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
  }
}

function collectGlyphs(textPage: number, sheet: Sheet, textOrder: Map<number, number>): Glyph[] {
  const settingAt = createSettingReader(textPage, textOrder);
  const glyphs: Glyph[] = [];
  let spaceBefore: Glyph["spaceBefore"] = "none";
  const count = pdfium.FPDFText_CountChars(textPage);
  for (let index = 0; index < count; index++) {
    const text = characterOf(pdfium.FPDFText_GetUnicode(textPage, index));
    if (SPACE.test(text)) {
      if (spaceBefore === "typed") continue;
      spaceBefore = pdfium.FPDFText_IsGenerated(textPage, index) ? "guessed" : "typed";
    } else if (!UNPRINTED.test(text)) {
      const glyph = readGlyph(textPage, index, sheet, {
        text,
        setting: settingAt(index),
        spaceBefore,
      });
      const isBlank = isNamedBlank(glyph);
      if (!isBlank) glyphs.push(glyph);
      spaceBefore = isBlank ? "guessed" : "none";
    }
  }
  return glyphs;
}

function characterOf(code: number): string {
  if (code === LINE_END_HYPHEN) return "-";
  return code >= 0 && code <= 0x10ffff ? String.fromCodePoint(code) : "\ufffd";
}

function readGlyph(
  textPage: number,
  index: number,
  { matrix }: Sheet,
  { text, setting, spaceBefore }: Pick<Glyph, "text" | "setting" | "spaceBefore">,
): Glyph {
  pdfium.FPDFText_GetLooseCharBox(textPage, index, scratch);
  pdfium.FPDFText_GetCharOrigin(textPage, index, scratch + 16, scratch + 24);
  return {
    text: setting.font?.readSymbol?.(text) ?? text,
    left: matrix[4] + scratchFloat(0),
    top: matrix[5] - scratchFloat(1),
    right: matrix[4] + scratchFloat(2),
    bottom: matrix[5] - scratchFloat(3),
    x: matrix[4] + scratchDouble(2),
    y:
      matrix[5] -
      (setting.font?.hangsFromOrigin ? baselineByInk(textPage, index, setting) : scratchDouble(3)),
    setting,
    spaceBefore,
  };
}

/** A large operator is centred on the minus sign's height, a quarter em above the baseline. */
function baselineByInk(textPage: number, index: number, { size }: Setting): number {
  pdfium.FPDFText_GetCharBox(textPage, index, scratch, scratch + 8, scratch + 16, scratch + 24);
  return (scratchDouble(2) + scratchDouble(3)) / 2 - size / 4;
}

function createSettingReader(
  textPage: number,
  textOrder: Map<number, number>,
): (index: number) => Setting {
  const fonts = new Map<number, PdfFont>();
  const settings = new Map<number, Setting>();

  function fontOf(object: number): PdfFont | undefined {
    const mode = pdfium.FPDFTextObj_GetTextRenderMode(object);
    if (mode === RENDER_MODE.invisible) return undefined;
    const handle = pdfium.FPDFTextObj_GetFont(object);
    const font = fonts.get(handle) ?? readFont(handle);
    fonts.set(handle, font);
    // Word processors thicken a font that has no bold by stroking its outlines.
    return mode === RENDER_MODE.fillAndStroke ? { ...font, isBold: true } : font;
  }

  function readSetting(object: number, index: number): Setting {
    pdfium.FPDFText_GetMatrix(textPage, index, scratch);
    const [a, b, c, d] = [0, 1, 2, 3].map(scratchFloat);
    const heightScale = Math.abs(a * d - b * c) / Math.hypot(a, b);
    const fontSize = pdfium.FPDFText_GetFontSize(textPage, index);
    const turns = Math.atan2(b * fontSize, a * fontSize) / (Math.PI / 2);
    return {
      font: fontOf(object),
      size: Math.abs(fontSize) * heightScale || 1,
      turns: wrapTurns(Math.round(turns) || 0),
      isDiagonal: Math.abs(turns - Math.round(turns)) > MAX_SKEW_IN_TURNS,
      order: textOrder.get(object) ?? 0,
      actualTextMark: findActualTextMark(object),
    };
  }

  return (index) => {
    const object = pdfium.FPDFText_GetTextObject(textPage, index);
    const setting = settings.get(object) ?? readSetting(object, index);
    settings.set(object, setting);
    return setting;
  };
}

function isOnSheet(glyph: Glyph, { width, height }: Sheet): boolean {
  return glyph.right >= 0 && glyph.left <= width && glyph.bottom >= 0 && glyph.top <= height;
}
