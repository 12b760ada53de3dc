import { spawnSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import { allocateStruct, pdfium, runtime } from "./pdfium";

/** Fontconfig's language for each of PDFium's CJK character sets. */
const LANGUAGE_OF_CHARSET = new Map([
  [128, "ja"],
  [129, "ko"],
  [134, "zh-cn"],
  [136, "zh-tw"],
]);

const WHOLE_FILE = 0;
const pathOfCharset = new Map<number, string>();

/**
 * Lends PDFium the system's fonts for Chinese, Japanese and Korean text whose font is not in the
 * file, which would otherwise be drawn blank. A font's handle is simply its character set.
 */
export function supplySystemFonts(): void {
  const { addFunction } = runtime;
  const fontInfo = {
    version: 1,
    release: 0,
    enumFonts: 0,
    mapFont: addFunction(mapFont, "iiiiiiii"),
    getFont: 0,
    getFontData: addFunction(getFontData, "iiiiii"),
    getFaceName: 0,
    getFontCharset: 0,
    deleteFont: 0,
  };
  pdfium.FPDF_SetSystemFontInfo(allocateStruct(Object.values(fontInfo)));
}

function mapFont(_self: number, _weight: number, _isItalic: number, charset: number): number {
  return findFontFile(charset) ? charset : 0;
}

/** PDFium asks first for the size alone, then again with room for the bytes. */
function getFontData(
  _self: number,
  charset: number,
  table: number,
  target: number,
  room: number,
): number {
  if (table !== WHOLE_FILE) return 0;
  const path = findFontFile(charset);
  const { size } = statSync(path);
  if (room >= size) runtime.HEAPU8.set(readFileSync(path), target);
  return size;
}

/** Empty where the system has no fontconfig. */
function findFontFile(charset: number): string {
  const language = LANGUAGE_OF_CHARSET.get(charset);
  if (!language) return "";
  const query = ["--format=%{file}", `sans-serif:lang=${language}`];
  const path =
    pathOfCharset.get(charset) ?? spawnSync("fc-match", query, { encoding: "utf8" }).stdout ?? "";
  pathOfCharset.set(charset, path);
  return path;
}
