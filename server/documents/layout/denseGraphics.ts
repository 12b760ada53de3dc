import { groupBy, without } from "../../collections";
import { heightOf, union, widthOf } from "./geometry";
import type { Graphic, PrintedPage } from "./printedPage";

const TILE = 24;

/** A ruled table can have thousands of short borders, so it takes more of those to make a crowd. */
const MAX_SPECKS = { drawn: 1000, ofAnyShape: 8000 };

/** A scatter plot or a map has too many specks to compare one by one, so they go by tiles. */
export function tileDenseGraphics(page: PrintedPage): PrintedPage {
  const small = page.graphics.filter(
    (graphic) => !graphic.text && Math.max(widthOf(graphic), heightOf(graphic)) < TILE,
  );
  const drawn = small.filter(({ shape }) => shape === "drawing" || shape === "image");
  const specks = small.length > MAX_SPECKS.ofAnyShape ? small : drawn;
  if (specks.length <= MAX_SPECKS.drawn) return page;

  const tiles = groupBy(
    specks,
    ({ left, top }) => `${Math.floor(left / TILE)} ${Math.floor(top / TILE)}`,
  );
  const merged = tiles.map((tile): Graphic => ({ ...union(tile), shape: "drawing" }));
  return { ...page, graphics: [...without(page.graphics, specks), ...merged] };
}
