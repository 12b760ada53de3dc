import { Matrix, solve } from "ml-matrix";
import { best, sum } from "../statistics";
import { type Box, boxAround, centreOf, heightOf, middleOf } from "./boxes";
import { type GreyImage, WHITE } from "./greyImage";

// The bend is a polynomial: a page curls along its lines, and the curl changes slowly down it.
const POWERS_ACROSS = [1, 2, 3, 4, 5, 6];
const POWERS_DOWN = [0, 1, 2];
/** Letters this far apart in a chain are compared. */
const PAIR_DISTANCE = 4;
const MIN_PAIRS = 30;
const MAX_PAIRS = 2000;
/** Keeps the page flat where few letters say otherwise. */
const STIFFNESS = 0.002;
/** Each round leaves out the pairs that the last one missed by more than this, in letter heights. */
const TOLERANCES = [1, 0.3, 0.15, 0.1];

/** In letter heights. Less does no harm. */
const MIN_BEND = 0.15;

interface Pair {
  /** How much each term of the polynomial grows from one letter to the other. */
  growth: number[];
  /** How far the line drops between them, by their tops and by their bottoms. One is misled by an ascender or descender. */
  drops: number[];
  height: number;
}

/** Moves each pixel up or down so that lines bent by a book's spine or a tilted camera run level. */
export function flatten(image: GreyImage, chains: Box[][]): GreyImage {
  const long = chains.filter((chain) => chain.length > PAIR_DISTANCE);
  const text = boxAround(long.flat());
  const ends = long.flatMap((chain) => chain.slice(PAIR_DISTANCE).map((to, at) => [chain[at], to]));
  if (ends.length < MIN_PAIRS) return image;
  const step = Math.ceil(ends.length / MAX_PAIRS);
  const pairs = ends.filter((_, at) => at % step === 0).map(([from, to]) => pairOf(from, to, text));
  const weights = fitWeights(pairs);
  const isLevel = long.every(
    (chain) =>
      Math.abs(dot(termsAt(chain[0], text), weights)) < MIN_BEND * heightOf(chain[0]) &&
      Math.abs(dot(termsAt(chain.at(-1)!, text), weights)) < MIN_BEND * heightOf(chain[0]),
  );
  return isLevel ? image : unbend(image, weights, text);
}

function pairOf(from: Box, to: Box, text: Box): Pair {
  const start = termsAt(from, text);
  return {
    growth: termsAt(to, text).map((term, at) => term - start[at]),
    drops: [to.top - from.top, to.bottom - from.bottom],
    height: Math.min(heightOf(from), heightOf(to)),
  };
}

function termsAt(letter: Box, text: Box): number[] {
  const across = within(centreOf(letter), text.left, text.right);
  const down = within(middleOf(letter), text.top, text.bottom);
  return POWERS_DOWN.flatMap((j) => POWERS_ACROSS.map((i) => across ** i * down ** j));
}

/** From -1 to 1 over the text, and no further: beyond it a polynomial runs wild. */
function within(position: number, start: number, end: number): number {
  return Math.max(-1, Math.min(1, (2 * (position - start)) / (end - start) - 1));
}

function dot(a: number[], b: number[]): number {
  return sum(a.map((value, at) => value * b[at]));
}

function fitWeights(pairs: Pair[]): number[] {
  const count = pairs[0].growth.length;
  let weights = new Array<number>(count).fill(0);
  for (const tolerance of TOLERANCES) {
    const rows = Matrix.eye(count, count, Math.sqrt(STIFFNESS)).to2DArray();
    const wanted = rows.map(() => 0);
    for (const { growth, drops, height } of pairs) {
      const expected = dot(growth, weights);
      const drop = best(drops, (drop) => -Math.abs(drop - expected));
      if (Math.abs(drop - expected) > tolerance * height) continue;
      rows.push(growth);
      wanted.push(drop);
    }
    weights = solve(new Matrix(rows), Matrix.columnVector(wanted)).to1DArray();
  }
  return weights;
}

function unbend(image: GreyImage, weights: number[], text: Box): GreyImage {
  const { width, height, pixels: bent } = image;
  const [constant, linear, square] = POWERS_DOWN.map((power) =>
    Float64Array.from({ length: width }, (_, x) => {
      const terms = POWERS_ACROSS.map((i) => within(x, text.left, text.right) ** i);
      return dot(terms, weights.slice(power * terms.length));
    }),
  );
  const pixels = new Uint8Array(width * height).fill(WHITE);
  const downs = Float64Array.from({ length: height }, (_, y) => within(y, text.top, text.bottom));
  // The drop depends on the row that a pixel comes from; the pixel above it came from nearly the same.
  const sourceRows = new Int32Array(width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const down = downs[sourceRows[x]];
      const source = y + constant[x] + down * (linear[x] + down * square[x]);
      if (source < 0 || source >= height - 1) continue;
      const row = source | 0;
      const upper = bent[row * width + x];
      pixels[y * width + x] = upper + (source - row) * (bent[(row + 1) * width + x] - upper);
      sourceRows[x] = row;
    }
  }
  return { pixels, width, height };
}
