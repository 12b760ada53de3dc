import type { Language } from "@twinleaf/core/languages";
import { sumOf } from "../../documents/layout/collections";
import { widthOf } from "../../documents/layout/geometry";
import { cropped, type GreyImage } from "../pixels/greyImage";
import { inkThreshold } from "../pixels/ink";
import type { LineReader } from "./lineReader";
import { modelsOf } from "./models";
import { type Reading, type ReadWord, textOf } from "./readings";

const MIN_CHARACTERS = 6;
/** Simplified characters have about as many strokes as shared ones, traditional a third more. */
const MIN_TRADITIONAL_RATIO = 1.17;
/** As shares of the strip's height. Another width means that Tesseract misplaced the character. */
const CHARACTER_WIDTH = { from: 0.5, to: 0.85 };

/** Of the grey at a letter's edge. Blur joins close strokes at their edges, not at their cores. */
const STROKE_CORE = 0.9;

interface Character {
  /** Whether both forms of Chinese write it alike. */
  isShared: boolean;
  strokes: number;
}

/**
 * Whether Chinese lines are simplified or traditional; null where they are too short to tell.
 * Each model reads the other's characters as its own, and as confidently, so the ink has to decide.
 */
export async function formOfChinese(
  strips: GreyImage[],
  read: LineReader,
): Promise<Language | null> {
  const [simplified, traditional] = await Promise.all(
    [...modelsOf("zh-Hans"), ...modelsOf("zh-Hant")].map(({ name }) => read(strips, name)),
  );
  const characters = strips.flatMap((strip, at) => [
    ...charactersOf(strip, simplified[at], traditional[at]),
    ...charactersOf(strip, traditional[at], simplified[at]),
  ]);
  const shared = characters.filter(({ isShared }) => isShared);
  const differing = characters.filter(({ isShared }) => !isShared);
  if (Math.min(shared.length, differing.length) < MIN_CHARACTERS) return null;

  return meanStrokes(differing) > MIN_TRADITIONAL_RATIO * meanStrokes(shared)
    ? "zh-Hant"
    : "zh-Hans";
}

function charactersOf(strip: GreyImage, reading: Reading, rival: Reading): Character[] {
  const ink = STROKE_CORE * inkThreshold(strip);
  return reading
    .filter((word) => {
      const width = widthOf(word) / word.text.length / strip.height;
      return (
        /^\p{Script=Han}+$/u.test(word.text) &&
        width > CHARACTER_WIDTH.from &&
        width < CHARACTER_WIDTH.to
      );
    })
    .map((word) => ({
      isShared: textOf(rival).includes(word.text),
      strokes: strokesAcross(strip, word, ink),
    }));
}

/** How often a line drawn down through the word changes between paper and ink, on average. */
function strokesAcross(strip: GreyImage, { left, right }: ReadWord, ink: number): number {
  const { pixels, width } = cropped(strip, { left, top: 0, right, bottom: strip.height });

  let change = 0;
  for (let at = width; at < pixels.length; at++)
    if (pixels[at] < ink !== pixels[at - width] < ink) change++;
  return change / width;
}

function meanStrokes(characters: Character[]): number {
  return sumOf(characters, ({ strokes }) => strokes) / characters.length;
}
