import type { Line } from "./line";
import { isIdeographic, isThai } from "./writing";

export type Vocabulary = Pick<Set<string>, "has">;

const WORD = /\p{L}+(?:-\p{L}+)*/gu;
const BREAK = "\u00ad";
const HANGUL_PAIR = /^\p{Script=Hangul}{2}$/u;
const LONGEST_ADDRESS = 200;

/** English words that take a hyphen before whatever follows them, unless that is a mere ending. */
const COMPOUND_OPENER =
  /^(well|self|high|low|long|short|half|non|cross|full|large|small|two|three)$/;
const ENDING = /^(ly|ness|ish|less|ing|e[dnrs]\w{0,3}|(light|way|age|cut|coming|itud)\w*)$/;

/** The words of some lines, but for the halves of those broken at a line's end. */
export function wordsOf(lines: Line[]): Set<string> {
  const text = lines.map((line) => line.text).join("\n");
  const tokens = text.toLowerCase().replaceAll("-\n", BREAK).split(/\s/);
  return new Set(
    tokens
      .filter((token) => !token.includes(BREAK))
      .join(" ")
      .match(WORD),
  );
}

/** Joins text to its next line, mending a broken word and inventing no space in CJK or Thai. */
export function joinLines(before: string, after: string, vocabulary: Vocabulary): string {
  const ending = before.slice(-LONGEST_ADDRESS);
  const lastWord = ending.slice(ending.lastIndexOf(" ") + 1);
  if (isBrokenAddress(lastWord, after)) return before + after;
  if (/.[-‐]$/.test(lastWord)) {
    if (/^(and|or|und|oder|bzw\.) /.test(after)) return `${before} ${after}`;
    const isMended = isBrokenWord(lastWord.slice(0, -1), after, vocabulary);
    return (isMended ? before.slice(0, -1) : before) + after;
  }
  const seam = [ending.slice(-1), after.slice(0, 1)];
  const touches =
    /.[—–]$/.test(lastWord) ||
    /\p{L}\/\p{L}$/u.test(lastWord + seam[1]) ||
    seam.some(isIdeographic) ||
    seam.every(isThai);
  return touches ? before + after : `${before} ${after}`;
}

export function textOfLines([first, ...others]: Line[], vocabulary: Vocabulary): string {
  return others.reduce(
    (text, line) =>
      breaksKoreanWord(text, line) ? text + line.text : joinLines(text, line.text, vocabulary),
    first.text,
  );
}

/** Korean breaks a word at any syllable, without a hyphen. Only a file can tell where it did. */
function breaksKoreanWord(before: string, { words: [word], text }: Line): boolean {
  return (
    word.font !== undefined && !word.hasSpaceBefore && HANGUL_PAIR.test(before.slice(-1) + text[0])
  );
}

function isBrokenAddress(lastWord: string, after: string): boolean {
  if (!/https?:|www\./.test(lastWord)) return false;
  return /[-_=:?&]$/.test(lastWord) || /^(?!https?:)[^\s(]*(\/|[._=%-]\w)/.test(after);
}

function isBrokenWord(start: string, after: string, vocabulary: Vocabulary): boolean {
  const opening = /[\p{L}-]+$/u.exec(start)?.[0];
  const closing = /^\p{L}+/u.exec(after)?.[0];
  if (!opening || !closing) return false;
  const [head, tail] = [opening.toLowerCase(), closing.toLowerCase()];
  if (vocabulary.has(head + tail)) return true;
  if (vocabulary.has(`${head}-${tail}`)) return false;
  const changesCase = /\p{Lu}$/u.test(opening) !== /^\p{Lu}/u.test(closing);
  if (changesCase || head.length === 1) return false;
  if (COMPOUND_OPENER.test(head)) return ENDING.test(tail);
  const lastPart = head.slice(head.lastIndexOf("-") + 1);
  if (lastPart !== head) return !vocabulary.has(lastPart);
  return ![head, tail].every((part) => part.length > 3 && vocabulary.has(part));
}

/** The document's words and the page's own. Most pages never ask, so theirs are listed late. */
export function vocabularyOfPage(lines: Line[], ofDocument: Vocabulary): Vocabulary {
  let own: Vocabulary | undefined;
  return {
    has(word) {
      own ??= wordsOf(lines.toSorted((a, b) => a.source - b.source));
      return ofDocument.has(word) || own.has(word);
    },
  };
}
