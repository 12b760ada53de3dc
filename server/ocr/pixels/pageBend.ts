import { Matrix, solve } from "ml-matrix";
import { median, range } from "../../collections";
import { centreOf, heightOf, middleOf, union } from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";
import { best, spreadSample } from "../statistics";
import { type GreyImage, WHITE } from "./greyImage";

// The bend is a polynomial: a page curls along its lines, and the curl changes slowly down it.
const POWERS_ACROSS = [1, 2, 3, 4, 5, 6];
const POWERS_DOWN = [0, 1, 2];
const TERM_COUNT = POWERS_ACROSS.length * POWERS_DOWN.length;
/** Letters this far apart in a chain are compared. */
const PAIR_DISTANCE = 4;
const MIN_PAIRS = 30;
const MAX_PAIRS = 1500;
/** Keeps the page flat where few letters say otherwise. */
const STIFFNESS = 0.045;
/** In letter heights. Each round of the fit leaves out the pairs that the last missed by more. */
const TOLERANCES = [1, 0.3, 0.15, 0.1];
/** In letter heights. Less does no harm. */
const MIN_BEND = 0.15;

interface Pair {
  /** How much each term of the polynomial grows from one letter to the other. */
  growth: number[];
  /** How far the line drops, by the letters' tops and by their feet. A "d" or "p" spoils one. */
  drops: number[];
  height: number;
}

/** Moves pixels up or down until lines bent by a book's spine or a tilted camera run level. */
export function flatten(image: GreyImage, chains: Box[][]): GreyImage {
  const couples = chains.flatMap((chain) =>
    chain.slice(PAIR_DISTANCE).map((to, at) => [chain[at], to]),
  );
  if (couples.length < MIN_PAIRS) return image;

  const text = union(couples.flat());
  const sample = spreadSample(couples, MAX_PAIRS);
  const weights = fitWeights(sample.map(([from, to]) => pairOf(from, to, text)));
  const bend = Math.max(...sample.map(([letter]) => Math.abs(dot(termsAt(letter, text), weights))));
  return bend < MIN_BEND * median(sample.flat().map(heightOf))
    ? image
    : unbend(image, weights, text);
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
  const across = placeBetween(centreOf(letter), text.left, text.right);
  const down = placeBetween(middleOf(letter), text.top, text.bottom);
  return POWERS_DOWN.flatMap((j) => POWERS_ACROSS.map((i) => across ** i * down ** j));
}

/** From -1 to 1, and no further: beyond the text a polynomial runs wild. */
function placeBetween(position: number, start: number, end: number): number {
  return Math.max(-1, Math.min(1, (2 * (position - start)) / (end - start) - 1));
}

function dot(a: number[], b: number[]): number {
  return a.reduce((total, value, at) => total + value * b[at], 0);
}

/** By least squares. */
function fitWeights(pairs: Pair[]): number[] {
  let weights = new Array<number>(TERM_COUNT).fill(0);
  for (const tolerance of TOLERANCES) {
    const rows = Matrix.eye(TERM_COUNT, TERM_COUNT, STIFFNESS).to2DArray();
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

function unbend(
  { width, height, pixels: bent }: GreyImage,
  weights: number[],
  text: Box,
): GreyImage {
  const [constant, linear, square] = POWERS_DOWN.map((power) =>
    Float64Array.from(range(0, width), (x) => {
      const terms = POWERS_ACROSS.map((i) => placeBetween(x, text.left, text.right) ** i);
      return dot(terms, weights.slice(power * terms.length));
    }),
  );
  const downs = Float64Array.from(range(0, height), (y) => placeBetween(y, text.top, text.bottom));
  const pixels = new Uint8Array(width * height).fill(WHITE);
  // The drop depends on the row that a pixel comes from. The pixel above came from nearly the same.
  const sourceRows = new Int32Array(width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const down = downs[sourceRows[x]];
      const source = y + constant[x] + down * (linear[x] + down * square[x]);
      if (source < 0 || source >= height - 1) continue;
      const row = Math.floor(source);
      const upper = bent[row * width + x];
      pixels[y * width + x] = upper + (source - row) * (bent[(row + 1) * width + x] - upper);
      sourceRows[x] = row;
    }
  }
  return { pixels, width, height };
}
