import type { Script } from "@twinleaf/core/languages";
import {
  grow,
  heightOf,
  intersection,
  mergeSpans,
  type Span,
  union,
  widthOf,
} from "../../documents/layout/geometry";
import type { Box } from "../../documents/layout/printedPage";
import { surrounds } from "../pixels/boxes";
import { blank, cropped, type GreyImage, paste } from "../pixels/greyImage";
import type { LineShape } from "../pixels/lineShape";

// In heights of the line.
/** Tesseract reads best with about this much paper around the ink. */
const MARGIN = { across: 0.08, down: 0.17 };
/** How far above and below the line its ink may reach. Further out stand Japanese reading aids. */
const ACCENT_REACH: Record<Script, number> = {
  latin: 0.55,
  cyrillic: 0.55,
  arabic: 0.8,
  thai: 1.2,
  hangul: 0.15,
  han: 0.15,
  japanese: 0.1,
};

/** A wider gap parts two phrases. In the strip it is narrowed, or Tesseract reads commas into it. */
const MAX_SPACE = 0.6;

/** Where a phrase lies in its strip. */
export interface PhraseSpan extends Span {
  /** How much further right it lies on the page. */
  shift: number;
}

/** The picture of one line, as Tesseract gets it. */
export interface Strip extends GreyImage {
  phrases: PhraseSpan[];
}

export function cutLine(page: GreyImage, line: LineShape, script: Script, leftOut: Box[]): Strip {
  const box = grow(inkBoxOf(line, script), 1);
  const ink = cropped(page, box);
  const spots = leftOut.map((spot) => grow(spot, 1));
  for (const spot of spots) {
    paste(ink, blank(widthOf(spot), heightOf(spot)), spot.left - box.left, spot.top - box.top);
  }

  const blots = line.blots.filter((blot) => !spots.some((spot) => surrounds(spot, blot)));
  const phrases = placePhrases(blots, box);
  const { across, down } = marginOf(box);
  const strip = blank((phrases.at(-1)?.right ?? ink.height) + across, ink.height + 2 * down);
  for (const { left, right, shift } of phrases) {
    const start = left + shift - box.left;
    const place = { left: start, top: 0, right: start + right - left, bottom: ink.height };
    paste(strip, cropped(ink, place), left, down);
  }
  return { ...strip, phrases };
}

/** Lines the phrases up, one space apart. */
function placePhrases(blots: Box[], ink: Box): PhraseSpan[] {
  const space = Math.round(MAX_SPACE * heightOf(ink));
  const withSpaceAfter = blots.map(({ left, right }) => ({
    left: left - 1,
    right: right + 1 + space,
  }));
  const phrases: PhraseSpan[] = [];
  let left = marginOf(ink).across;
  for (const span of mergeSpans(withSpaceAfter)) {
    phrases.push({ left, right: left + widthOf(span) - space, shift: span.left - left });
    left += widthOf(span);
  }
  return phrases;
}

export function inkBoxOf(line: LineShape, script: Script): Box {
  return intersection(
    union(line.blots),
    grow(line, Math.round(ACCENT_REACH[script] * heightOf(line))),
  );
}

/** The margin is blank, so that it shows nothing of the ink around. */
export function cutBox(page: GreyImage, box: Box): GreyImage {
  const ink = cropped(page, grow(box, 1));
  const { across, down } = marginOf(box);
  return cropped(ink, {
    left: -across,
    top: -down,
    right: ink.width + across,
    bottom: ink.height + down,
  });
}

function marginOf(ink: Box): typeof MARGIN {
  const height = heightOf(ink);
  return { across: Math.round(MARGIN.across * height), down: Math.round(MARGIN.down * height) };
}
