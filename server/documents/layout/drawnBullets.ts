import { heightOf, middleOf, widthOf } from "./geometry";
import type { Graphic, PrintedPage, Word } from "./printedPage";

// In points.
const MIN_DIAMETER = 1.5;
const MAX_DIAMETER = 10;

const MAX_DIAMETER_IN_EMS = 0.45;
const MAX_GAP_IN_EMS = 1.5;

/** Browsers print a list's bullets as small shapes. This puts them into the text. */
export function spellOutBullets({ lines, graphics }: PrintedPage): Word[][] {
  const dots = graphics.filter(isDot);
  return lines.map((words) => {
    const [first, ...others] = words;
    const dot = first && dots.find((candidate) => standsBefore(candidate, first));
    if (!dot) return words;
    const bullet = { ...first, text: "•", left: dot.left, right: dot.right };
    return [bullet, { ...first, hasSpaceBefore: true }, ...others];
  });
}

function isDot(graphic: Graphic): boolean {
  const width = widthOf(graphic);
  return width > MIN_DIAMETER && width < MAX_DIAMETER && Math.abs(width - heightOf(graphic)) < 0.5;
}

function standsBefore(dot: Graphic, { left, baseline, size }: Word): boolean {
  const gap = (left - dot.right) / size;
  const rise = (baseline - middleOf(dot)) / size;
  return (
    widthOf(dot) < MAX_DIAMETER_IN_EMS * size &&
    gap > 0 &&
    gap < MAX_GAP_IN_EMS &&
    rise > 0 &&
    rise < 0.6
  );
}
