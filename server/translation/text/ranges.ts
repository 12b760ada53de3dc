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
  let result = "";
  for (const { start, end } of ranges.toSorted((a, b) => a.start - b.start)) {
    result = (result + text.slice(result.length, start)).padEnd(end, filler);
  }
  return result + text.slice(result.length);
}

/** The text before, between and after ranges that are in order: one more piece than ranges. */
export function textAround(text: string, ranges: Range[]): string[] {
  return [0, ...ranges.map(({ end }) => end)].map((from, i) => text.slice(from, ranges[i]?.start));
}
