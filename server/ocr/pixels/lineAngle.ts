import { centreOf, heightOf, middleOf, widthOf } from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";
import { isWithin, spreadSample } from "../statistics";
import { MIN_LETTER_HEIGHT } from "./ink";

const MAX_VOTERS = 500;
const MAX_SIZE_RATIO = 2;
/** In letter sizes. Nearer blots are parts of one letter; further on, a bent line has turned. */
const NEIGHBOURHOOD = { from: 0.7, to: 8 };
/** In letter sizes: how far off its line a letter's centre may stand. */
const STRAY = 0.4;

interface Letter {
  x: number;
  y: number;
  size: number;
}

const degrees = (radians: number): number => (radians * 180) / Math.PI;

/**
 * The direction in which the lines run, in degrees clockwise from level, from -45 to 134: the one
 * in which letters have the most neighbours of their own size.
 */
export function lineAngle(blots: Box[]): number {
  const letters = blots
    .map((blot): Letter => ({
      x: centreOf(blot),
      y: middleOf(blot),
      size: Math.max(widthOf(blot), heightOf(blot)),
    }))
    .filter(({ size }) => size >= MIN_LETTER_HEIGHT);
  const votes = new Array<number>(180).fill(0);
  for (const letter of spreadSample(letters, MAX_VOTERS)) {
    for (const other of letters) voteForDirection(letter, other, votes);
  }
  const angle = votes.indexOf(Math.max(...votes));
  return angle >= 135 ? angle - 180 : angle;
}

function voteForDirection(from: Letter, to: Letter, votes: number[]): void {
  const x = (to.x - from.x) / from.size;
  const y = (to.y - from.y) / from.size;
  const distance = Math.sqrt(x * x + y * y);
  if (distance < NEIGHBOURHOOD.from || distance > NEIGHBOURHOOD.to) return;
  if (!isWithin(MAX_SIZE_RATIO, from.size, to.size)) return;

  const direction = degrees(Math.atan2(y, x)) + 360;
  const doubt = degrees(Math.atan(STRAY / distance));
  for (let angle = Math.ceil(direction - doubt); angle <= direction + doubt; angle++) {
    votes[angle % 180] += 1 - Math.abs(angle - direction) / doubt;
  }
}
