import { union } from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";
import { findChains } from "./chains";
import { invertDarkPanels } from "./darkPanels";
import { evenLight } from "./evenLight";
import { type GreyImage, resized, turned, upsideDown } from "./greyImage";
import { findInk, type Ink } from "./ink";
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

const MIN_PIXELS = 4_000_000;
const MAX_PIXELS = 9_000_000;
const MAX_ENLARGEMENT = 3;

export async function levelPage(photo: GreyImage): Promise<LevelPage> {
  const sized = await atWorkingSize(photo);
  await invertDarkPanels(sized);
  let image = await evenLight(sized);
  let ink = findInk(image);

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

async function atWorkingSize(photo: GreyImage): Promise<GreyImage> {
  const pixels = photo.pixels.length;
  const wanted = Math.max(MIN_PIXELS, Math.min(MAX_PIXELS, pixels));
  if (wanted === pixels) return photo;
  return resized(photo, Math.min(MAX_ENLARGEMENT, Math.sqrt(wanted / pixels)));
}

function pageOf(image: GreyImage, { type, rules }: Ink): LevelPage {
  return {
    image,
    lines: withoutSpecks(findTextLines(type).map((line) => shapeOf(line, image))),
    rules: rules.map((rule) => union([rule])),
  };
}
