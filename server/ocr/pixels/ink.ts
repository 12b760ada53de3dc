import { median, without } from "../../collections";
import { heightOf } from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";
import { type Blot, findBlots } from "./blots";
import { isDrawing, isRule, loosePartsOf } from "./drawings";
import { type GreyImage, WHITE } from "./greyImage";

/** In pixels. A lower blot is a dot, an accent or dust. */
export const MIN_LETTER_HEIGHT = 7;
const MIN_DOT_AREA = 3;
/** Anything lighter is the paper's grain, or print that shows through from the back. */
const LIGHTEST_INK = 205;
/** How far from the ink's average grey towards white a letter's edge is taken to lie. */
const EDGE = 0.43;

/** Of all pixels. */
const MAX_EDGE_SHARE = 0.22;
const SAMPLE_STEP = 7;

export interface Ink {
  /** What may be letters or parts of them. */
  type: Blot[];
  rules: Blot[];
  /** Of the usual letter, in pixels. */
  letterHeight: number;
}

/** Sorts the blots of an evenly lit page, and leaves out its drawings. */
export function findInk(image: GreyImage): Ink {
  const blots = findBlots(image, inkThreshold(image)).filter((blot) => blot.area >= MIN_DOT_AREA);
  const letterHeight = median(blots.filter(isLetterHigh).map(heightOf)) ?? MIN_LETTER_HEIGHT;
  const rules = blots.filter((blot) => isRule(blot, letterHeight));
  const drawn = blots
    .filter((blot) => isDrawing(blot, blots, letterHeight))
    .flatMap((drawing) => [drawing, ...loosePartsOf(drawing, blots, letterHeight)]);
  return { type: without(blots, [...rules, ...drawn]), rules, letterHeight };
}

/** Whether ink and paper alternate far more often than in any print, as with dithering or noise. */
export function isGrainy(image: GreyImage): boolean {
  const threshold = inkThreshold(image);
  const isInk = (at: number): boolean => image.pixels[at] < threshold;
  let edges = 0;
  for (let at = 1; at < image.pixels.length; at += SAMPLE_STEP) {
    if (isInk(at) !== isInk(at - 1)) edges++;
  }
  return edges * SAMPLE_STEP > MAX_EDGE_SHARE * image.pixels.length;
}

export function isLetterHigh(blot: Box): boolean {
  return heightOf(blot) >= MIN_LETTER_HEIGHT;
}

/** The grey that parts ink from paper. It follows the ink, so that faint print keeps its shape. */
function inkThreshold({ pixels }: GreyImage): number {
  let total = 0;
  let count = 0;
  for (let at = 0; at < pixels.length; at += SAMPLE_STEP) {
    if (pixels[at] >= LIGHTEST_INK) continue;
    total += pixels[at];
    count++;
  }
  const average = count === 0 ? 0 : total / count;
  return Math.round(Math.min(LIGHTEST_INK, average + EDGE * (WHITE - average)));
}
