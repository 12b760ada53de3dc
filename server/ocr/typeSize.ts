import type { Script } from "@twinleaf/core/languages";
import { countMatches, mainScript } from "@twinleaf/core/scripts";
import type { LineShape } from "./pixels/lineShape";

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

/** Chinese, Japanese and Korean characters each fill a square. */
export function isSquare(script: Script): boolean {
  return script === "han" || script === "japanese" || script === "hangul";
}

/** The size and baseline of a line's type, in pixels. Its text, once read, makes them surer. */
export function typeOf(line: LineShape, pageScript: Script, text = ""): Type {
  const script = mainScript(text) ?? pageScript;
  const { baseline, coreHeight, inkTop, inkBottom } = line;
  if (isSquare(script)) {
    const size = (inkBottom - inkTop) / SQUARE_HEIGHT;
    return { size, baseline: inkBottom - SQUARE_DESCENT * size };
  }
  if (script === "arabic") return { size: (inkBottom - inkTop) / ARABIC_HEIGHT, baseline };
  if (script === "thai") return { size: coreHeight / THAI_CONSONANT_HEIGHT, baseline };
  const isInCapitals = countMatches(text, /[\p{Lu}\d]/gu) > countMatches(text, /\p{Ll}/gu);
  return {
    size: isInCapitals
      ? (baseline - line.top) / CAPITAL_HEIGHT
      : Math.min(
          coreHeight / X_HEIGHT,
          /[\p{Lu}\dbdfhkl]/u.test(text)
            ? (baseline - Math.min(...line.blots.map((b) => b.top))) / 0.62
            : Infinity,
        ),
    baseline,
  };
}
