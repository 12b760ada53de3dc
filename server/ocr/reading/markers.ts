// Left in their line, Tesseract reads footnote numbers as ’ or ®, and bullets as e or ¢.
import type { Script } from "@twinleaf/core/languages";
import { splitWhere } from "../../collections";
import { heightOf, middleOf, overlapAcross, union, widthOf } from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";
import { gapAcross } from "../pixels/boxes";
import type { LevelPage } from "../pixels/levelPage";
import type { LineShape } from "../pixels/lineShape";
import type { LineReader } from "./lineReader";
import { ENGLISH } from "./models";
import { confidenceOf, type Reading, textOf } from "./readings";
import { cutBox } from "./strips";
import { isSquare, typeOf } from "./typeSize";

export interface Superscript extends Box {
  text: string;
}

export interface Markers {
  bullet: Box | null;
  superscripts: Superscript[];
}

// In type sizes.
const RISE = { from: 0.2, to: 0.55 };
/** A quotation mark is lower than this. */
const MIN_DIGIT_HEIGHT = 0.35;
const BRACKET_HEIGHT = 0.8;
const MAX_LETTER_GAP = 0.2;
/** A full stop lies lower, and a blurred asterisk higher. */
const BULLET = { minWidth: 0.18, maxWidth: 0.65, minRise: 0.15, maxRise: 0.42, minGap: 0.25 };

/** A disc inks 79% of the square around it. */
const MIN_BULLET_COVERAGE = 0.68;
/** 66 and 99 are what large quotation marks read as. */
const NOTE_MARKER = /^(?!66$|99$)([1-9]\d{0,2}|\*{1,3})$/;
const MIN_MARKER_CONFIDENCE = 60;

/** The markers of each line, found by their shape and place. */
export async function readMarkers(
  { image, lines }: LevelPage,
  script: Script,
  read: LineReader,
): Promise<Markers[]> {
  const raised = lines.map((line) => findRaised(line, script));
  const boxes = raised.flat();
  const readings = await read(
    boxes.map((box) => cutBox(image, box)),
    ENGLISH.name,
  );
  return lines.map((line, at) => ({
    bullet: findBullet(line, script),
    superscripts: raised[at].flatMap(
      (box) => asSuperscript(box, readings[boxes.indexOf(box)]) ?? [],
    ),
  }));
}

function asSuperscript(box: Box, reading: Reading): Superscript | null {
  const text = textOf(reading);
  return NOTE_MARKER.test(text) && confidenceOf(reading) > MIN_MARKER_CONFIDENCE
    ? { ...box, text }
    : null;
}

/** Runs of small characters that float above the baseline with nothing under them. */
function findRaised(line: LineShape, script: Script): Box[] {
  // Parts of Arabic, Korean and Japanese letters float just as a digit would.
  if (script === "arabic" || isSquare(script)) return [];
  const { size, baseline } = typeOf(line, script);
  const letters = line.blots.filter(
    (blot) => heightOf(blot) > MIN_DIGIT_HEIGHT * size && heightOf(blot) < BRACKET_HEIGHT * size,
  );
  const raised = letters.filter((blot) => {
    const rise = (baseline - blot.bottom) / size;
    return (
      rise > RISE.from && rise < RISE.to && !line.blots.some((other) => isStackedOn(blot, other))
    );
  });
  const areApart = (a: Box, b: Box): boolean => gapAcross(a, b) > MAX_LETTER_GAP * size;
  // An apostrophe can be as high as a digit, but has a letter close behind it.
  const endsWord = (run: Box): boolean =>
    letters.every((blot) => blot.right <= run.right || areApart(run, blot));
  return splitWhere(raised, areApart)
    .map(union)
    .filter((run) => run.left === line.left || endsWord(run));
}

function isStackedOn(blot: Box, other: Box): boolean {
  return other !== blot && overlapAcross(blot, other) > Math.min(widthOf(blot), widthOf(other)) / 2;
}

/** A solid disc or square that starts the line, or is all of it. */
function findBullet(line: LineShape, script: Script): Box | null {
  const [first, second] = line.blots;
  const side = Math.max(widthOf(first), heightOf(first));
  if (first.area < MIN_BULLET_COVERAGE * side ** 2) return null;
  if (!second) return first;

  const { size, baseline } = typeOf(line, script);
  const rise = (baseline - middleOf(first)) / size;
  const isPlaced =
    side > BULLET.minWidth * size &&
    side < BULLET.maxWidth * size &&
    rise > BULLET.minRise &&
    rise < BULLET.maxRise &&
    gapAcross(first, second) > BULLET.minGap * size;
  return isPlaced ? first : null;
}
