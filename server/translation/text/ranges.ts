export interface Range {
  start: number;
  end: number;
}

export function rangesOf(text: string, pattern: RegExp): Range[] {
  return [...text.matchAll(pattern)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Overwrites the ranges, and leaves every other character in its place. */
export function blankOut(text: string, ranges: Range[], filler = " "): string {
  const characters = text.split("");
  for (const { start, end } of ranges) characters.fill(filler, start, end);
  return characters.join("");
}

/** The text before, between and after ranges that are in order: one more piece than ranges. */
export function textAround(text: string, ranges: Range[]): string[] {
  return [0, ...ranges.map(({ end }) => end)].map((from, i) => text.slice(from, ranges[i]?.start));
}
