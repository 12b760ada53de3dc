import { median } from "../statistics";
import { type Blot, findBlots } from "./blots";
import { heightOf, surrounds, widthOf } from "./boxes";
import { type GreyImage, WHITE } from "./greyImage";

/** In pixels. A lower blot is a dot, an accent or dust. */
export const MIN_LETTER_HEIGHT = 7;
const MAX_LETTER_HEIGHT = 400;
const MIN_DOT_AREA = 3;
/** Anything lighter is the paper's grain, or print that shows through from the back. */
const LIGHTEST_INK = 205;
/** In heights of the page's usual letter. Only a taller blot can be a drawing. */
const MIN_DRAWING_HEIGHT = 2.5;
const MIN_RULE_SLENDERNESS = 15;
const MIN_LETTER_COVERAGE = 0.12;
/** A Chinese character such as 圖 surrounds a few blots; a frame surrounds many. */
const MAX_SURROUNDED = 8;

export interface Ink {
  type: Blot[];
  rules: Blot[];
}

/** The blots of an evenly lit page that may be type, and its level rules. Drawings are left out. */
export function findInk(image: GreyImage): Ink {
  const blots = findBlots(image, inkThreshold(image)).filter((blot) => blot.area >= MIN_DOT_AREA);
  const usualHeight = median(blots.filter(isLetterHigh).map(heightOf));
  const isRule = (blot: Blot): boolean =>
    widthOf(blot) > 5 * usualHeight &&
    heightOf(blot) < 1.5 * usualHeight &&
    blot.area / widthOf(blot) < usualHeight / 3 &&
    blot.area / blot.runs.length > 2 * usualHeight;
  const isDrawing = (blot: Blot): boolean =>
    heightOf(blot) > MAX_LETTER_HEIGHT ||
    (heightOf(blot) > MIN_DRAWING_HEIGHT * usualHeight && !isShapedLikeType(blot, blots));
  return {
    type: blots.filter((blot) => !isRule(blot) && !isDrawing(blot)),
    rules: blots.filter(isRule),
  };
}

export function isLetterHigh(blot: Blot): boolean {
  return heightOf(blot) >= MIN_LETTER_HEIGHT;
}

/** Halfway between the ink's average grey and white, so that faint print keeps its shape. */
export function inkThreshold({ pixels }: GreyImage): number {
  let total = 0;
  let count = 0;
  for (let at = 0; at < pixels.length; at++) {
    if (pixels[at] >= LIGHTEST_INK) continue;
    total += pixels[at];
    count++;
  }
  return count === 0 ? 0 : Math.min(LIGHTEST_INK, (total / count + WHITE) / 2 - 10);
}

function isShapedLikeType(blot: Blot, blots: Blot[]): boolean {
  return (
    heightOf(blot) < MIN_RULE_SLENDERNESS * widthOf(blot) &&
    blot.area >= MIN_LETTER_COVERAGE * widthOf(blot) * heightOf(blot) &&
    blots.filter((other) => surrounds(blot, other)).length < MAX_SURROUNDED
  );
}
