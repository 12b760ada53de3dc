import type { Script } from "@twinleaf/core/languages";
import { type Box, boxAround, heightOf, horizontalGap, middleOf, widthOf } from "./pixels/boxes";
import type { LineShape } from "./pixels/lineShape";
import { isSquare, typeOf } from "./typeSize";

// In type sizes.
const MIN_RISE = 0.2;
/** A quotation mark is lower than this. */
const MIN_DIGIT_HEIGHT = 0.33;
const MAX_DIGIT_GAP = 0.22;

/** Runs of small raised characters. Left in their line, Tesseract reads them as ’, ® or °. */
export function findSuperscripts(line: LineShape, script: Script): Box[] {
  // Parts of Arabic, Korean and Japanese letters float above the baseline just as a digit would.
  if (script === "arabic" || isSquare(script)) return [];
  const { size, baseline } = typeOf(line, script);
  const raised = line.blots.filter(
    (blot) =>
      baseline - blot.bottom > MIN_RISE * size &&
      baseline - blot.bottom < 0.55 * size &&
      heightOf(blot) > MIN_DIGIT_HEIGHT * size &&
      !line.blots.some(
        (other) =>
          other !== blot &&
          horizontalGap(blot, other) < -Math.min(widthOf(blot), widthOf(other)) / 2,
      ),
  );
  const runs: Box[] = [];
  for (const blot of raised) {
    const last = runs.at(-1);
    if (last && horizontalGap(last, blot) < MAX_DIGIT_GAP * size)
      runs[runs.length - 1] = boxAround([last, blot]);
    else runs.push(blot);
  }
  return runs;
}

/** A solid dot or square that starts the line. Tesseract reads it as e, ¢ or °. */
export function findBullet(line: LineShape, script: Script): Box | null {
  const [first, second] = line.blots;
  const { size, baseline } = typeOf(line, script);
  const [shorter, longer] = [widthOf(first), heightOf(first)].sort((a, b) => a - b);
  const isSolidDot = shorter > 0.75 * longer && first.area > 0.72 * shorter * longer;
  if (!second) return isSolidDot ? first : null;
  return isSolidDot &&
    shorter > 0.18 * size &&
    baseline - middleOf(first) > 0.15 * size &&
    horizontalGap(first, second) > 0.25 * size
    ? first
    : null;
}
