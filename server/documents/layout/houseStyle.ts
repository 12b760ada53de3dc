import { commonest, shareOf } from "../../collections";
import type { Margins } from "./furniture";
import { areaOf } from "./geometry";
import { isNarrowProse, isProse, type Line } from "./line";
import type { Font } from "./printedPage";

const USUAL_BODY_SIZE = 10;
const MIN_TYPEWRITTEN_SHARE = 0.9;
const MIN_BODY_LINES = 4;

/** The type that running text is set in. */
export interface BodyType {
  size: number;
  font?: Font;
}

/** What a document does on all its pages, as far as a sample of them shows. */
export interface HouseStyle {
  body: BodyType;
  margins: Margins;
  logoPlaces: string[];
  sideTitlePlaces: string[];
  headingSizes: number[];
  /** Its words in lower case, by which a hyphen at a line's end is judged. */
  vocabulary: Set<string>;
}

export function findBodyType(lines: Line[]): BodyType {
  const wide = lines.filter(isProse);
  const narrow = lines.filter(isNarrowProse);
  const prose = narrow.length > 2 * wide.length ? narrow : wide;
  const hasProse = prose.length >= MIN_BODY_LINES;
  const sample = hasProse ? prose : lines;
  const weightOf = hasProse ? areaOf : (line: Line): number => line.text.length;
  const size = commonest(sample, (line) => line.size, weightOf) ?? USUAL_BODY_SIZE;
  const body = sample.filter((line) => line.size === size);
  // A manual may hold more code than prose, and is still not typewritten.
  const isTypewritten =
    shareOf(body, (line) => line.font?.isMonospaced === true) > MIN_TYPEWRITTEN_SHARE;
  const text = isTypewritten ? body : body.filter((line) => !line.font?.isMonospaced);
  const name = commonest(text, (line) => line.font?.name, areaOf);
  return { size, font: text.find((line) => line.font?.name === name)?.font };
}

/** A page may be set larger than its document, as a preface is. Smaller type is not the body. */
export function bodyTypeOfPage(lines: Line[], { body }: HouseStyle): BodyType {
  const own = findBodyType(lines);
  const count = lines.filter((line) => line.size === own.size && isProse(line)).length;
  return own.size >= body.size && count >= MIN_BODY_LINES && !own.font?.isMonospaced ? own : body;
}
