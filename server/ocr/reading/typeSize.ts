import type { Script } from "@twinleaf/core/languages";
import { countMatches } from "@twinleaf/core/scripts";
import { heightOf } from "../../documents/layout/geometry";
import type { LineShape } from "../pixels/lineShape";
import { quantile } from "../statistics";

export interface Type {
  size: number;
  baseline: number;
}

// As shares of the type size, in common typefaces.
const X_HEIGHT = 0.48;
const CAPITAL_HEIGHT = 0.69;
const THAI_CONSONANT_HEIGHT = 0.52;
const SQUARE_HEIGHT = 0.85;
const SQUARE_DESCENT = 0.06;
const ARABIC_HEIGHT = 0.85;

const TALL_LETTER = /[\p{Lu}\dbdfhkl]/gu;
const MIN_TALL_SHARE = 0.2;
/** Of the height of capitals. */
const MAX_X_HEIGHT_SHARE = 0.85;

/** Chinese, Japanese and Korean characters each fill a square. */
export function isSquare(script: Script): boolean {
  return script === "han" || script === "japanese" || script === "hangul";
}

/** The size and baseline of a line's type, in pixels. Its text, once read, makes them surer. */
export function typeOf(line: LineShape, pageScript: Script, text = ""): Type {
  const { baseline, coreHeight, densestRow, inkTop, inkBottom } = line;
  // Latin letters are \p{LC}; those of the scripts without capitals are \p{Lo}.
  const script = text === "" || /\p{Lo}/u.test(text) ? pageScript : "latin";
  if (isSquare(script)) {
    const size = (inkBottom - inkTop) / SQUARE_HEIGHT;
    return { size, baseline: inkBottom - SQUARE_DESCENT * size };
  }
  if (script === "arabic")
    return { size: (inkBottom - inkTop) / ARABIC_HEIGHT, baseline: densestRow };
  if (script === "thai") return { size: coreHeight / THAI_CONSONANT_HEIGHT, baseline };

  const ascent = Math.max(coreHeight, baseline - topOfTallLetters(line));
  // Where capitals and digits abound, the thick rows reach up to their tops.
  const isCoreTall =
    countMatches(text, TALL_LETTER) > MIN_TALL_SHARE * text.length &&
    coreHeight > MAX_X_HEIGHT_SHARE * ascent;
  return { size: isCoreTall ? ascent / CAPITAL_HEIGHT : coreHeight / X_HEIGHT, baseline };
}

function topOfTallLetters(line: LineShape): number {
  const letters = line.blots.filter((blot) => heightOf(blot) > heightOf(line) / 3);
  const tops = letters.map((blot) => blot.top);
  return quantile(tops, 0.1) ?? line.top;
}
