import { shareOf } from "../../collections";
import type { Span } from "./geometry";
import type { PrintedPage } from "./printedPage";

const HEBREW_OR_ARABIC = /[\u0590-\u06ff]/;
const MIN_SHARE = 0.4;

export function readsRightToLeft(page: PrintedPage): boolean {
  const middleWords = page.lines.flatMap((words) => words[Math.floor(words.length / 2)] ?? []);
  return shareOf(middleWords, (word) => HEBREW_OR_ARABIC.test(word.text)) > MIN_SHARE;
}

/** An Arabic page is laid out as its mirror image, so every stage can read from the left. */
export function mirrorPage(page: PrintedPage): PrintedPage {
  return {
    ...page,
    lines: page.lines.map((words) => words.map((word) => mirror(word, page))),
    graphics: page.graphics.map((graphic) => mirror(graphic, page)),
  };
}

export function mirror<Item extends Span>(item: Item, { width }: PrintedPage): Item {
  return { ...item, left: width - item.right, right: width - item.left };
}
