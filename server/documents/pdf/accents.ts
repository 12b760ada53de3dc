import { centreOf } from "../layout/geometry";
import type { Glyph } from "./glyphs";

const COMBINING_FORMS = new Map([
  ["`", "\u0300"],
  ["´", "\u0301"],
  ["ˆ", "\u0302"],
  ["˜", "\u0303"],
  ["¯", "\u0304"],
  ["˘", "\u0306"],
  ["˙", "\u0307"],
  ["¨", "\u0308"],
  ["˚", "\u030a"],
  ["˝", "\u030b"],
  ["ˇ", "\u030c"],
  ["¸", "\u0327"],
]);

/** TeX's older fonts print "é" as an accent and a letter on top of each other. */
export function placeAccents(line: Glyph[]): Glyph[] {
  const glyphs = [...line];
  for (const accent of line.filter((glyph) => COMBINING_FORMS.has(glyph.text))) {
    const letterAt = glyphs.findIndex((glyph) => carries(glyph, accent));
    if (letterAt < 0) continue;
    const letter = glyphs[letterAt];
    const accentAt = glyphs.indexOf(accent);
    glyphs[letterAt] = {
      ...letter,
      text: letter.text.replace("ı", "i") + COMBINING_FORMS.get(accent.text),
      spaceBefore: accentAt === letterAt - 1 ? accent.spaceBefore : letter.spaceBefore,
    };
    glyphs.splice(accentAt, 1);
  }
  return glyphs;
}

function carries(letter: Glyph, accent: Glyph): boolean {
  if (!/\p{Cased_Letter}/u.test(letter.text)) return false;
  return centreOf(accent) > letter.left && centreOf(accent) < letter.right;
}
