import { splitWhere } from "../../collections";
import { isBareLabel, opensCaption, readBullet, readListMarker, readNoteMarker } from "./labels";
import { hasLeader, isBold, isCode, isProse, type Line } from "./line";
import { areCentred, createSeamGauge, FLUSH, MAX_INDENT, RAGGED_SLACK, type Seam } from "./seams";
import { startsWithSuperscript } from "./superscripts";
import { endsClause, endsSentence, isInCapitals, startsInLowerCase } from "./writing";

// All in ems.
const MIN_EXTRA_LEADING = { exact: 0.2, estimated: 0.45 };
const MAX_PUSH_OF_FORMULA = 0.45;
const MIN_INDENT = 0.6;
const MIN_LABEL_GAP = 0.6;
const MIN_ROOM = { afterStop: 0.5, otherwise: RAGGED_SLACK, midSentence: 12 };

/** Cuts stacks of lines into paragraphs. */
export function toParagraphs(stacks: Line[][]): Line[][] {
  const seamAt = createSeamGauge(stacks);
  return stacks.flatMap((stack) =>
    splitWhere(stack, (_above, _below, paragraph, index) =>
      endsParagraph(paragraph, seamAt(stack, index)),
    ),
  );
}

/** `paragraph` is the lines so far, down to the one above the seam. */
function endsParagraph(paragraph: Line[], seam: Seam): boolean {
  if (isSpacedApart(seam) || bordersOnCode(paragraph, seam)) return true;
  if (isWithinCode(paragraph, seam)) return false;
  if (hasLeader(seam.above.text) || opensItem(paragraph, seam)) return true;
  if (isMidSentence(seam)) return false;
  return changesStyle(paragraph, seam) || stopsShort(seam) || changesIndent(paragraph, seam);
}

/** A tall formula within a sentence pushes its lines apart too, but only a little. */
function isSpacedApart({ above, below, room, extraLeading }: Seam): boolean {
  const keepsType = above.isBold === below.isBold && shareFont(above, below);
  const isCutOff = room < 0 && isProse(above) && !endsClause(above.text) && keepsType;
  return (
    extraLeading >
    (isCutOff ? MAX_PUSH_OF_FORMULA : MIN_EXTRA_LEADING[below.font ? "exact" : "estimated"])
  );
}

function shareFont(a: Line, b: Line): boolean {
  return a.words.some(({ font }) => b.words.some((word) => word.font?.name === font?.name));
}

/** A line of code that merely wrapped out of a sentence is not a listing. */
function bordersOnCode(paragraph: Line[], { above, below, indent, room }: Seam): boolean {
  const isDisplayed = paragraph.length > 1 && indent > MIN_INDENT;
  return isCode(above) !== isCode(below) && (room > MIN_ROOM.otherwise || isDisplayed);
}

function isWithinCode(paragraph: Line[], { above, below }: Seam): boolean {
  return isCode(above) && isCode(below) && !paragraph.some((line) => endsSentence(line.text));
}

/** A script without capitals shows it only by a full line, which outweighs a scan's guess at bold. */
function isMidSentence({ above, below, indent, room }: Seam): boolean {
  if (endsClause(above.text)) return false;
  if (startsInLowerCase(below.text)) return room < MIN_ROOM.midSentence;
  const isCaselessScan = !below.font && /^\p{Lo}/u.test(below.text);
  return isCaselessScan && isProse(above) && room < 0 && indent < MIN_INDENT;
}

/** A number or dash that a sentence happens to carry to the start of a line opens nothing. */
function opensItem(paragraph: Line[], { above, below, indent, room }: Seam): boolean {
  const [opening] = paragraph;
  const isAfterStop = endsClause(above.text) || room > 0;
  if (readBullet(below.text))
    return isAfterStop || !/^[-–]/.test(below.text) || !!readBullet(opening.text);
  if (opensCaption(below.text)) return endsSentence(above.text) && room > 0;
  if (!isMarked(below)) return false;
  const followsItem = !!(readListMarker(opening.text) ?? readNoteMarker(opening.text));
  const isPlacedAsItem =
    paragraph.length === 1 || indent < -MIN_INDENT || startsWithSuperscript(below.text);
  return isAfterStop || (followsItem && isPlacedAsItem);
}

function isMarked(line: Line): boolean {
  const { text } = line;
  return (
    !!readListMarker(text) ||
    startsWithSuperscript(text) ||
    /^[*∗＊†‡]/.test(text) ||
    hasSpacedLabel(line)
  );
}

function hasSpacedLabel({ words: [first, second, third], size }: Line): boolean {
  if (!second || second.left - first.right < MIN_LABEL_GAP * size) return false;
  const isStretched = third && third.left - second.right > 0.8 * (second.left - first.right);
  return !isStretched && isBareLabel(first.text);
}

/** A heading can sit right on its text. A bold phrase that fills a line runs on into the next. */
function changesStyle(paragraph: Line[], { above, below, room }: Seam): boolean {
  if (paragraph.every((line) => line.isBold) && !below.isBold)
    return room > 0 || !isBold(below.words[0]);
  if (below.isBold && !above.isBold) return room > 0 || endsSentence(above.text);
  return room > 0 && isInCapitals(above.text) !== isInCapitals(below.text);
}

/** A line ends early only at the end of a paragraph, or where a heading is broken by hand. */
function stopsShort({ above, below, room }: Seam): boolean {
  if (endsClause(above.text)) return room > MIN_ROOM.afterStop;
  const isHeading = above.isBold && below.isBold;
  return (
    room > (isHeading ? MIN_ROOM.midSentence : MIN_ROOM.otherwise) && !/[,-]$/.test(above.text)
  );
}

function changesIndent(paragraph: Line[], seam: Seam): boolean {
  const { above, below, following, indent, room } = seam;
  if (Math.abs(indent) < MIN_INDENT) return false;
  const isLoneIndent = indent > 0 && following !== undefined && startAlike(following, above);
  if (!isLoneIndent && areCentred([...paragraph, below])) return false;

  const isItem = readListMarker(above.text) !== undefined;
  const followsWidow = indent > 0 && !isItem && startsInLowerCase(above.text);
  if (paragraph.length > 1 || followsWidow) {
    // Text also shifts, in the middle of a sentence, to flow round a picture.
    const leavesHangingIndent =
      indent < 0 && indent > -MAX_INDENT && startAlike(below, paragraph[0]);
    return isLoneIndent || leavesHangingIndent || endsClause(above.text) || room > 0;
  }
  // A first line is often indented or hung, so a shift after it needs more to go on.
  if (!endsSentence(above.text)) return false;
  if (isItem) return indent < 0;
  return isLoneIndent && !endsSentence(below.text) && below.right > above.right - below.size;
}

function startAlike(a: Line, b: Line): boolean {
  return Math.abs(a.left - b.left) < (a.font ? FLUSH : MIN_INDENT) * a.size;
}
