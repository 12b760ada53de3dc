import type { Font } from "../layout/printedPage";
import { pdfium, runtime, scratch, SCRATCH_BYTES } from "./pdfium";
import { hangsFromOrigin, type SymbolReader, symbolReaderOf } from "./symbolFonts";

export interface PdfFont extends Font {
  readSymbol?: SymbolReader;
  hangsFromOrigin: boolean;
}

const ITALIC_FLAG = 1 << 6;
const FORCE_BOLD_FLAG = 1 << 18;

// A font's declared weight and pitch are often wrong, so its name decides. CM, SF and EC are TeX's.
const BOLD =
  /bold|black|heavy|demi|-medi(ital)?$|[-.](bd?|sb)(it?|cn)?$|W[6-9]\b|^(CM|SF|EC)(SS)?BX|^CMB\d/i;
const ITALIC = /ital|obli|-\w*It$|^(CM|SF|EC)(BX)?(TI|SL)/i;
const MONOSPACED =
  /mono(?!type)|courier|consol|menlo|typewriter|NimbusMon|code|^(CM|SF|EC)\w*TT|^t[1x]+tt/i;
const MATHEMATICAL =
  /math|^(CM|LM)(MI|SY|EX|BSY)|^MS[AB]M|^MT(MI|SY|EX|-?Extra)|^r?[tp]x(mi|sy|ex)|^Symbol/i;

export function describeFont(baseName: string, flags: number): PdfFont {
  const name = baseName.replace(/^[A-Z]{6}\+/, "");
  return {
    name,
    isBold: BOLD.test(name) || (flags & FORCE_BOLD_FLAG) !== 0,
    isItalic: ITALIC.test(name) || (flags & ITALIC_FLAG) !== 0,
    isMonospaced: MONOSPACED.test(name.replace(/unicode/i, "")),
    isMathematical: MATHEMATICAL.test(name),
    readSymbol: symbolReaderOf(name),
    hangsFromOrigin: hangsFromOrigin(name),
  };
}

export function readFont(font: number): PdfFont {
  const length = pdfium.FPDFFont_GetBaseFontName(font, scratch, SCRATCH_BYTES);
  // Chinese and Japanese fonts are often named in a legacy encoding, so bytes stay bytes.
  const bytes =
    length <= SCRATCH_BYTES ? runtime.HEAPU8.subarray(scratch, scratch + length - 1) : [];
  const name = String.fromCharCode(...bytes);
  return describeFont(name, Math.max(0, pdfium.FPDFFont_GetFlags(font)));
}
