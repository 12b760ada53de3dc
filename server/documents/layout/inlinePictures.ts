import { heightOf, overlapAcross, widthOf } from "./geometry";
import type { Graphic, PrintedPage, Word } from "./printedPage";

const STAND_IN = "[…]";
const MAX_HEIGHT = 26;
const MIN_ASPECT_RATIO = 1.5;
const MAX_GAP_IN_EMS = 0.6;

export interface InlinePicture {
  image: Graphic;
  /** What holds its place in the line, so that the sentence stays whole. */
  standIn: Word;
}

/** Finds formulas that are set into a sentence as small images. */
export function findInlinePictures(page: PrintedPage): InlinePicture[] {
  return page.graphics.filter(isSmallAndWide).flatMap((image) => {
    const abreast = page.lines.flat().filter((word) => isAbreast(word, image));
    const neighbour = abreast.find(
      (word) => overlapAcross(word, image) > -MAX_GAP_IN_EMS * word.size,
    );
    const isBehindText = abreast.some((word) => overlapAcross(word, image) > word.size / 2);
    if (!neighbour || isBehindText) return [];
    const { left, right } = image;
    return [
      { image, standIn: { ...neighbour, text: STAND_IN, left, right, hasSpaceBefore: true } },
    ];
  });
}

function isSmallAndWide(graphic: Graphic): boolean {
  const height = heightOf(graphic);
  return (
    graphic.shape === "image" && height < MAX_HEIGHT && widthOf(graphic) > MIN_ASPECT_RATIO * height
  );
}

function isAbreast(word: Word, image: Graphic): boolean {
  const middle = word.baseline - word.size / 3;
  return middle > image.top && middle < image.bottom;
}
