import { textAround } from "./ranges";
import type { Span } from "./spans";

// Of the forms tried, models copy these two best: a made-up name, and a citation.
const TOKEN = /ZX ?\d+| ?\[ ?\d+ ?\]/gi;
const TOKEN_REMAINS = /ZX/i;
const RUNS_INTO_TOKEN = /[\p{sc=Latin}\d]/u;

export interface Restored {
  text: string;
  /** The spans whose tokens did not come back. */
  lost: Span[];
}

function tokenFor(span: Span, index: number): string {
  return span.kind === "marker" ? `[${index + 1}]` : `ZX${index + 1}`;
}

/** Puts a token in the place of each of `spans`, and its output in that of each of `writtenIn`. */
export function withTokens(text: string, spans: Span[], writtenIn: Span[] = []): string {
  const edits = [
    ...spans.map((span, index) => ({ ...span, output: tokenFor(span, index) })),
    ...writtenIn.map((span) => ({ ...span, output: outputInPlace(span, text, span.start) })),
  ].sort((a, b) => a.start - b.start);
  const pieces = textAround(text, edits);
  return edits.reduce((before, { kind, output }, index) => {
    const after = pieces[index + 1];
    const left = kind !== "marker" && RUNS_INTO_TOKEN.test(before.slice(-1)) ? " " : "";
    const right = RUNS_INTO_TOKEN.test(after.charAt(0)) ? " " : "";
    return before + left + output + right + after;
  }, pieces[0]);
}

/** Puts each span's output in the place of its token. `source` is the text before `withTokens`. */
export function withoutTokens(reply: string, source: string, spans: Span[]): Restored {
  if (spans.length === 0) return { text: reply, lost: [] };
  const unused = new Map(spans.map((span, index) => [tokenFor(span, index), span]));
  const text = reply.replace(TOKEN, (written, position: number) => {
    const token = written.replaceAll(" ", "").toUpperCase();
    const span = unused.get(token);
    unused.delete(token);
    if (!span) return "";
    if (span.kind === "marker") return (source[span.start - 1] === " " ? " " : "") + span.output;
    return outputInPlace(span, source, position);
  });
  const isGarbled = TOKEN_REMAINS.test(reply.replace(TOKEN, ""));
  return {
    text: text.replace(/ {2,}/g, " ").trim(),
    lost: isGarbled ? spans : [...unused.values()],
  };
}

/** A lower-case term takes a capital where it opens a sentence. */
export function outputInPlace({ kind, output }: Span, source: string, position: number): string {
  const opensSentence = position === 0 && /^\p{Lu}/u.test(source);
  const takesCapital = kind === "term" && opensSentence && !/\p{Lu}/u.test(output);
  return takesCapital ? output[0].toUpperCase() + output.slice(1) : output;
}
