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
  for (let index = 0; index < glyphs.length; index++) {
    const accent = glyphs[index];
    const mark = COMBINING_FORMS.get(accent.text);
    if (!mark) continue;
    const letterAt = [index + 1, index - 1].find((at) => carries(glyphs[at], accent));
    if (letterAt === undefined) continue;
    const letter = glyphs[letterAt];
    index = Math.min(index, letterAt);
    const text = letter.text.replace("ı", "i") + mark;
    glyphs.splice(index, 2, { ...letter, text, spaceBefore: glyphs[index].spaceBefore });
  }
  return glyphs;
}

function carries(letter: Glyph | undefined, accent: Glyph): boolean {
  if (!letter || !/\p{L}/u.test(letter.text)) return false;
  return centreOf(accent) > letter.left && centreOf(accent) < letter.right;
}
