import { groupBy } from "../../collections";
import { areaOf, middleOf } from "./geometry";
import type { Graphic, PrintedPage } from "./printedPage";

const MAX_SHARE_OF_PAGE = 0.03;
const EDGE_SHARE = 0.2;
const MIN_PAGES = 3;

/** The places where a small picture returns at the head or foot of page after page. */
export function findLogoPlaces(sample: PrintedPage[]): string[] {
  const places = sample.flatMap((page) => [
    ...new Set(page.graphics.filter((graphic) => mayBeLogo(graphic, page)).map(placeOf)),
  ]);
  return groupBy(places, (place) => place)
    .filter((repeats) => repeats.length >= MIN_PAGES)
    .map(([place]) => place);
}

export function dropLogos(page: PrintedPage, places: string[]): PrintedPage {
  if (places.length === 0) return page;
  return {
    ...page,
    graphics: page.graphics.filter((graphic) => !places.includes(placeOf(graphic))),
  };
}

function mayBeLogo(graphic: Graphic, { width, height }: PrintedPage): boolean {
  return (
    (graphic.shape === "image" || graphic.shape === "drawing") &&
    areaOf(graphic) < MAX_SHARE_OF_PAGE * width * height &&
    Math.min(middleOf(graphic), height - middleOf(graphic)) < EDGE_SHARE * height
  );
}

function placeOf({ left, top, right, bottom }: Graphic): string {
  return [left, top, right, bottom].map(Math.round).join();
}
