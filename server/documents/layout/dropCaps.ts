import { overlapDown } from "./geometry";
import { type Line, toLine } from "./line";

const INITIAL = /^["“‘«]?\p{Lu}['’]?$/u;
const MIN_SIZE_RATIO = 1.8;

/** A large initial, set into the first lines of a paragraph, is that paragraph's first letter. */
export function attachDropCaps(lines: Line[]): Line[] {
  return lines.filter((line) => INITIAL.test(line.text)).reduce(attach, lines);
}

function attach(lines: Line[], initial: Line): Line[] {
  const beside = lines.filter(
    (line) =>
      initial.size >= MIN_SIZE_RATIO * line.size &&
      overlapDown(initial, line) > line.size / 2 &&
      Math.abs(line.left - initial.right) < 2 * line.size,
  );
  if (beside.length < 2) return lines;

  const [opening] = beside;
  const [first, ...others] = opening.words;
  const completed = toLine(
    [{ ...first, text: initial.text + first.text }, ...others],
    opening.source,
  );
  // The lines that make room for the initial are not indented.
  return lines
    .filter((line) => line !== initial)
    .map((line) =>
      beside.includes(line)
        ? { ...(line === opening ? completed : line), left: initial.left }
        : line,
    );
}
