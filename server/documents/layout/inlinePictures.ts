import { type Cluster, gather, heightOf, overlapAcross, overlapDown, widthOf } from "./geometry";
import type { Box, Graphic, PrintedPage, Word } from "./printedPage";

const STAND_IN = "[…]";
const MIN_ASPECT_RATIO = 1.5;
const MAX_GAP_IN_EMS = 0.6;
const MIN_WORDS_OF_SENTENCE = 5;

// In points.
const MAX_HEIGHT = 26;
const SYMBOL_REACH = 7;

export interface InlinePicture extends Cluster<Graphic> {
  /** What holds its place in the line, so that the sentence stays whole. */
  standIn: Word;
}

/** Finds formulas that are set into a sentence as small images, or drawn as outlines. */
export function findInlinePictures(page: PrintedPage): InlinePicture[] {
  const small = page.graphics.filter(
    (graphic) =>
      (graphic.shape === "image" || graphic.shape === "drawing") && heightOf(graphic) < MAX_HEIGHT,
  );
  if (small.length === 0) return [];
  const words = page.lines.filter((line) => line.length >= MIN_WORDS_OF_SENTENCE).flat();
  return gather(small, (a, b) => overlapDown(a, b) >= 0 && overlapAcross(a, b) > -SYMBOL_REACH)
    .filter(
      (picture) => heightOf(picture) < Math.min(MAX_HEIGHT, widthOf(picture) / MIN_ASPECT_RATIO),
    )
    .flatMap((picture) => {
      const neighbour = findNeighbour(picture, words);
      if (!neighbour) return [];
      const { left, right } = picture;
      return {
        ...picture,
        standIn: { ...neighbour, text: STAND_IN, left, right, hasSpaceBefore: true },
      };
    });
}

/** The word right beside a picture. One that has text on it is only that text's shading. */
function findNeighbour(picture: Box, words: Word[]): Word | undefined {
  const abreast = words.filter(({ baseline, size }) => {
    const middle = baseline - size / 3;
    return middle > picture.top && middle < picture.bottom;
  });
  if (abreast.some((word) => overlapAcross(word, picture) > word.size / 2)) return undefined;
  return abreast.find((word) => overlapAcross(word, picture) > -MAX_GAP_IN_EMS * word.size);
}
