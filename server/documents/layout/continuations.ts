import { last } from "../../collections";
import { overlapAcross, widthOf } from "./geometry";
import { joinLines, type Vocabulary } from "./hyphens";
import { hasLeader, isBold, isProse, isSameSize, isSmaller } from "./line";
import { isInset, type Passage } from "./passage";
import { endsClause, endsSentence, startsInLowerCase } from "./writing";

/** How far short of the margin, in ems, a line may stop and still have been full. */
const MAX_RAG = { beforeLowerCase: 12, otherwise: 4 };
/** In ems. */
const MAX_SHIFT_IN_COLUMN = 5;

/** Joins the parts of a paragraph that a column's end, a figure or a table has parted. */
export function joinContinuations(passages: Passage[], vocabulary: Vocabulary): Passage[] {
  const joined: Passage[] = [];
  for (const passage of passages) {
    const index = isRunningText(passage)
      ? joined.findLastIndex((other) => !floatsBefore(other, passage))
      : -1;
    const start = joined[index];
    const isParted = start && (index < joined.length - 1 || !isRightUnder(passage, start));
    if (isParted && continues(start, passage)) joined[index] = append(start, passage, vocabulary);
    else joined.push(passage);
  }
  return joined;
}

/** A footnote's further paragraphs, in its own column or the next, belong to it. */
export function joinFootnoteParts(notes: Passage[], vocabulary: Vocabulary): Passage[] {
  const joined: Passage[] = [];
  for (const note of notes) {
    const start = note.marker === undefined ? joined.pop() : undefined;
    joined.push(start ? append(start, note, vocabulary) : note);
  }
  return joined;
}

export function isRunningText(passage: Passage): boolean {
  const { kind, role } = passage;
  return kind === "paragraph" && !isInset(passage) && role !== "caption" && role !== "code";
}

/** What a sentence can run past: figures, tables, and the small print that goes with them. */
export function isFloat({ kind, role }: Passage): boolean {
  return kind === "footnote" || role === "figure" || role === "tableCell" || role === "caption";
}

/** Whether `start` breaks off in a sentence, on a full line, and `rest` takes it up. */
export function continues(start: Passage, rest: Passage): boolean {
  if (!isRunningText(start) || !isRunningText(rest) || rest.marker !== undefined) return false;
  const end = last(start.lines);
  const [opening, second] = rest.lines;
  if (endsSentence(start.text) || hasLeader(start.text) || !isSameSize(end, opening)) return false;
  if (start.lines.length === 1 && !isProse(end)) return false;

  const measure = start.lines.at(-2)?.right ?? end.left + widthOf(opening);
  const rag = (measure - end.right) / end.size;
  if (startsInLowerCase(rest.text)) return rag < MAX_RAG.beforeLowerCase || !endsClause(start.text);
  const isIndented = second !== undefined && opening.left - second.left > opening.size / 2;
  const isHanging = second !== undefined && second.left - opening.left > opening.size / 2;
  const isProven =
    Math.abs(widthOf(end) - widthOf(opening)) < MAX_RAG.otherwise * end.size ||
    (isProse(end) && !second);
  if (isBold(opening.words[0]) && !end.isBold) return false;
  return (
    isProven && rag < MAX_RAG.otherwise && !isIndented && !isHanging && !endsClause(start.text)
  );
}

/** Whether a sentence can run past `other` on its way to `passage`. */
export function floatsBefore(other: Passage, passage: Passage): boolean {
  return (
    isFloat(other) || (isRunningText(other) && isSmaller(other.lines[0], passage.lines[0].size))
  );
}

/** Two paragraphs in one column were parted on purpose. */
function isRightUnder(passage: Passage, above: Passage): boolean {
  const end = above.lines.at(-1) ?? above;
  const [opening] = passage.lines;
  return (
    opening.top > end.top &&
    overlapAcross(end, opening) > 0 &&
    Math.abs(opening.left - end.left) < MAX_SHIFT_IN_COLUMN * opening.size
  );
}

function append(start: Passage, rest: Passage, vocabulary: Vocabulary): Passage {
  const text = joinLines(start.text, rest.text, vocabulary);
  return { ...start, text, lines: [...start.lines, ...rest.lines] };
}
