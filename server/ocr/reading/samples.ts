import type { Script } from "@twinleaf/core/languages";
import { heightOf, widthOf } from "../../documents/layout/geometry";
import type { GreyImage } from "../pixels/greyImage";
import type { LevelPage } from "../pixels/levelPage";
import type { LineShape } from "../pixels/lineShape";
import { roughLetterCount } from "../pixels/specks";
import { spreadSample } from "../statistics";
import { cutBox, inkBoxOf } from "./strips";

/** Of the letters in the page's longest line. */
const MIN_FULL_SHARE = 0.4;
/** In heights of the line. */
const SAMPLE_WIDTH = 24;

/** The page's long lines, which are surely text. */
function fullLines({ lines }: LevelPage): LineShape[] {
  const most = Math.max(...lines.map(roughLetterCount));
  return lines.filter(
    (line) => roughLetterCount(line) >= Math.min(MIN_FULL_SHARE * most, SAMPLE_WIDTH),
  );
}

/** The middles of full lines from all over the page. */
export function sampleStrips(page: LevelPage, script: Script, count: number): GreyImage[] {
  return spreadSample(fullLines(page), count).map((line) => {
    const box = inkBoxOf(line, script);
    const excess = Math.max(0, Math.floor((widthOf(box) - SAMPLE_WIDTH * heightOf(box)) / 2));
    return cutBox(page.image, { ...box, left: box.left + excess, right: box.right - excess });
  });
}
