// A file can name the text of several glyphs at once, in an "ActualText" mark around them.
import type { Glyph, Setting } from "./glyphs";
import { allocateText, pdfium } from "./pdfium";

const ACTUAL_TEXT = allocateText("ActualText");

export function findActualTextMark(object: number): number | undefined {
  for (let index = pdfium.FPDFPageObj_CountMarks(object) - 1; index >= 0; index--) {
    const mark = pdfium.FPDFPageObj_GetMark(object, index);
    if (pdfium.FPDFPageObjMark_GetParamValueType(mark, ACTUAL_TEXT)) return mark;
  }
  return undefined;
}

/** InDesign names the blank after a list's bullet as that bullet. */
export function isNamedBlank({ setting, left, right }: Glyph): boolean {
  return setting.actualTextMark !== undefined && left === right;
}

/** PDFium can give a mark's text again for each object in it, which doubles Thai syllables. */
export function dropRepeatedActualText(glyphs: Glyph[]): Glyph[] {
  const speakerOfMark = new Map<number, Setting>();
  return glyphs.filter(({ setting }) => {
    const mark = setting.actualTextMark;
    if (mark === undefined) return true;
    if (!speakerOfMark.has(mark)) speakerOfMark.set(mark, setting);
    return speakerOfMark.get(mark) === setting;
  });
}
