import { setMaxListeners } from "node:events";
import type { GreyImage } from "../pixels/greyImage";
import type { Reading } from "./readings";
import { runTesseract } from "./tesseract";

export type LineReader = (strips: GreyImage[], modelName: string) => Promise<Reading[]>;

/** Starting a process takes as long as reading a few lines. */
const MIN_LINES_A_PROCESS = 8;

/** Deals the lines out to as many Tesseract processes as the page has cores to itself. */
export function createLineReader(cores: () => number, signal: AbortSignal): LineReader {
  // Each process listens to the signal, and Node takes more than ten listeners for a leak.
  setMaxListeners(Infinity, signal);
  return async (strips, modelName) => {
    const count = Math.min(cores(), Math.ceil(strips.length / MIN_LINES_A_PROCESS));
    const hands = Array.from({ length: count }, (_, hand) =>
      strips.filter((_, at) => at % count === hand),
    );
    const read = await Promise.all(hands.map((hand) => runTesseract(hand, modelName, signal)));
    return strips.map((_, at) => read[at % count][Math.floor(at / count)]);
  };
}
