import { groupBy, sumOf } from "../../collections";
import { widthOf } from "../layout/geometry";
import type { Glyph } from "./glyphs";

/** The mean width of a font's letters, in ems. */
const LETTER_WIDTH = { least: 0.1, usual: 0.5, most: 2 };

/** The nameless bitmap fonts of older papers state any size at all, so it is measured instead. */
export function measureBitmapFonts(glyphs: Glyph[]): Glyph[] {
  const nameless = glyphs.filter(({ setting }) => setting.font?.name === "");
  if (nameless.length === 0) return glyphs;
  const sizeOfFont = new Map(
    groupBy(nameless, ({ setting }) => setting.font).flatMap((ofFont) => {
      const { font, size } = ofFont[0].setting;
      const width = sumOf(ofFont, widthOf) / ofFont.length;
      const isCredible = width > LETTER_WIDTH.least * size && width < LETTER_WIDTH.most * size;
      return isCredible ? [] : [[font, width / LETTER_WIDTH.usual] as const];
    }),
  );
  return glyphs.map((glyph) => {
    const size = sizeOfFont.get(glyph.setting.font);
    return size ? { ...glyph, setting: { ...glyph.setting, size } } : glyph;
  });
}
