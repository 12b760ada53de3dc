import { ANCHOR_PATTERN } from "@twinleaf/core/anchors";
import { type Fault, findFault, wordsOf } from "./guards";
import { missingSpans } from "./text/missingSpans";
import { isFragile, type Span } from "./text/spans";
import { withoutTokens, withTokens } from "./text/tokens";
import type { Translator } from "./translator";

export type Draft =
  | { fault: Fault }
  /** `lost` holds the spans whose tokens did not come back. */
  | { fault: null; text: string; lost: Span[] };

/**
 * Asks the engine for the whole text, and again for as long as a span is missing and there is a
 * firmer way to put it. The gentler ways read better: a term is first left to the engine, then
 * written in, where it still gets the right article, and only then hidden behind a token.
 */
export async function draftOf(text: string, spans: Span[], translator: Translator): Promise<Draft> {
  const fragile = spans.filter(isFragile);
  const hidden = new Set(translator.reads === "sentences" ? fragile : []);
  const writtenIn = new Set<Span>();

  for (;;) {
    const tokens = spans.filter((span) => hidden.has(span));
    const inTheClear = spans.filter((span) => !hidden.has(span));
    const question = withTokens(
      text,
      tokens,
      inTheClear.filter((span) => writtenIn.has(span)),
    );
    const reply = withoutInventions(await translator.ask(question), question);
    const fault = findFault(question, reply, translator);

    // Being asked for a term can itself throw a small model.
    const missing = fault
      ? inTheClear.filter(({ kind }) => kind === "term")
      : missingSpans(reply, inTheClear, translator.targetLang);
    if (missing.length === 0)
      return fault ? { fault } : { fault, ...withoutTokens(reply, text, tokens) };

    for (const span of [...missing, ...fragile]) {
      if (span.kind === "term" && !writtenIn.has(span)) writtenIn.add(span);
      else hidden.add(span);
    }
  }
}

/** Drops marks that were not asked for, and stray punctuation on words that came back the same. */
function withoutInventions(reply: string, question: string): string {
  if (wordsOf(reply) === wordsOf(question)) return question;
  const ifAsked = (mark: string): string => (question.includes(mark) ? mark : "");
  return reply.replace(ANCHOR_PATTERN, ifAsked).replace(/ZX\d+/g, ifAsked);
}
