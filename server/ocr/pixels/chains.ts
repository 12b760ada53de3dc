import { heightOf, overlapDown } from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";
import { best } from "../statistics";
import type { Blot } from "./blots";
import { isLetterHigh } from "./ink";

/** A bracket is up to this many times as high as an "x". */
const MAX_HEIGHT_RATIO = 2.2;
/** In letter heights. */
const MAX_GAP = 1.3;
/** How far a chain's end moves towards each new letter: enough to follow a bent line. */
const PULL = 0.3;

interface OpenChain {
  letters: Blot[];
  /** Where the last few letters stand on average. */
  end: Box;
}

/** Links blots of a like height that stand side by side, from left to right: words and phrases. */
export function findChains(blots: Blot[]): Blot[][] {
  const letters = blots.filter(isLetterHigh);
  const chains: Blot[][] = [];
  let open: OpenChain[] = [];
  for (const letter of letters.sort((a, b) => a.left - b.left)) {
    open = open.filter(({ end }) => letter.left - end.right <= MAX_GAP * heightOf(end));
    const fitting = open.filter(({ end }) => continues(end, letter));
    if (fitting.length > 0) {
      extend(
        best(fitting, ({ end }) => -misalignment(end, letter)),
        letter,
      );
    } else {
      const { left, top, right, bottom } = letter;
      const chain = { letters: [letter], end: { left, top, right, bottom } };
      open.push(chain);
      chains.push(chain.letters);
    }
  }
  return chains;
}

function continues(end: Box, letter: Box): boolean {
  const lower = Math.min(heightOf(end), heightOf(letter));
  const higher = Math.max(heightOf(end), heightOf(letter));
  return overlapDown(end, letter) >= 0.6 * lower && higher <= MAX_HEIGHT_RATIO * lower;
}

function misalignment(a: Box, b: Box): number {
  return Math.abs(a.top - b.top) + Math.abs(a.bottom - b.bottom);
}

function extend({ letters, end }: OpenChain, letter: Blot): void {
  letters.push(letter);
  end.top += PULL * (letter.top - end.top);
  end.bottom += PULL * (letter.bottom - end.bottom);
  end.right = Math.max(end.right, letter.right);
}
