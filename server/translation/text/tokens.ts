import { textAround } from "./ranges";
import type { Span } from "./spans";

// Of the forms tried, models copy these two best: a made-up name, and a citation.
const TOKEN = /ZX ?\d+| ?\[ ?\d+ ?\]/gi;
const TOKEN_REMAINS = /ZX/i;

export interface Restored {
  text: string;
  /** The spans whose tokens did not come back. */
  lost: Span[];
}

function tokenFor(span: Span, index: number): string {
  return span.kind === "marker" ? `[${index + 1}]` : `ZX${index + 1}`;
}

/** Puts a token in the place of each span. */
export function withTokens(text: string, spans: Span[]): string {
  const pieces = textAround(text, spans);
  return spans.reduce((before, span, index) => {
    const after = pieces[index + 1];
    const left = span.kind !== "marker" && /[\p{sc=Latin}\d]$/u.test(before) ? " " : "";
    const right = /^[\p{sc=Latin}\d]/u.test(after) ? " " : "";
    return before + left + tokenFor(span, index) + right + after;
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
    return position === 0 ? outputAtStart(source, span) : span.output;
  });
  const isGarbled = TOKEN_REMAINS.test(reply.replace(TOKEN, ""));
  return {
    text: text.replace(/ {2,}/g, " ").trim(),
    lost: isGarbled ? spans : [...unused.values()],
  };
}

/** A lower-case term takes a capital where it opens a sentence. */
export function outputAtStart(source: string, { kind, output }: Span): string {
  const takesCapital = kind === "term" && /^\p{Lu}/u.test(source) && !/\p{Lu}/u.test(output);
  return takesCapital ? output[0].toUpperCase() + output.slice(1) : output;
}
