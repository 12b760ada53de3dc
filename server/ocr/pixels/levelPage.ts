import { union } from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";
import { findChains } from "./chains";
import { invertDarkPanels } from "./darkPanels";
import { evenLight } from "./evenLight";
import { type GreyImage, resized, turned, upsideDown } from "./greyImage";
import { findInk, type Ink, isGrainy } from "./ink";
import { lineAngle } from "./lineAngle";
import { type LineShape, shapeOf } from "./lineShape";
import { flatten } from "./pageBend";
import { withoutSpecks } from "./specks";
import { findTextLines } from "./textLines";

/** Black on white with level lines, though perhaps upside down. */
export interface LevelPage {
  image: GreyImage;
  lines: LineShape[];
  rules: Box[];
}

interface InkedImage {
  image: GreyImage;
  ink: Ink;
}

const MAX_PIXELS = 9_000_000;
/** In pixels. Smaller letters run together, so their picture is enlarged. */
const LETTER_HEIGHT = { least: 15, enlarged: 22 };

export async function levelPage(photo: GreyImage): Promise<LevelPage> {
  let { image, ink } = await atWorkingSize(photo);

  const angle = lineAngle(ink.type);
  if (angle !== 0) {
    image = await turned(image, -angle);
    ink = findInk(image);
  }
  const flat = flatten(image, findChains(ink.type));
  return pageOf(flat, flat === image ? ink : findInk(flat));
}

export function turnOver(image: GreyImage): LevelPage {
  const upright = upsideDown(image);
  return pageOf(upright, findInk(upright));
}

/** Grain is averaged away, and small print is enlarged. */
async function atWorkingSize(photo: GreyImage): Promise<InkedImage> {
  const withInk = (image: GreyImage): InkedImage => ({ image, ink: findInk(image) });
  const maxScale = Math.sqrt(MAX_PIXELS / photo.pixels.length);
  const image = await blackOnWhite(photo, Math.min(1, maxScale));
  if (maxScale / 2 < 1 && isGrainy(image)) return withInk(await blackOnWhite(photo, maxScale / 2));

  const ink = findInk(image);
  if (ink.letterHeight >= LETTER_HEIGHT.least || maxScale <= 1) return { image, ink };
  const enlargement = Math.min(maxScale, LETTER_HEIGHT.enlarged / ink.letterHeight);
  return withInk(await blackOnWhite(photo, enlargement));
}

async function blackOnWhite(photo: GreyImage, scale: number): Promise<GreyImage> {
  return evenLight(await invertDarkPanels(scale === 1 ? photo : await resized(photo, scale)));
}

function pageOf(image: GreyImage, { type, rules }: Ink): LevelPage {
  return {
    image,
    lines: withoutSpecks(findTextLines(type).map((line) => shapeOf(line, image))),
    rules: rules.map((rule) => union([rule])),
  };
}
