import { ANCHOR_PATTERN } from "@twinleaf/core/anchors";
import { Refusal } from "@twinleaf/core/errors";
import type { TranslationEngine } from "./engine";
import { type Fault, findFault, isProse, type LanguagePair } from "./guards";
import { missingSpans } from "./text/missingSpans";
import { blankOut, textAround } from "./text/ranges";
import { joinPieces, splitInTwo, splitSentences } from "./text/sentences";
import { findSpans, type Glossary, hasWordsBeside, type Span } from "./text/spans";
import { withoutTokens, withTokens } from "./text/tokens";

/** An engine, set up for one page and one pair of languages. */
export interface Translator extends LanguagePair {
  glossary: Glossary;
  reads: TranslationEngine["reads"];
  ask(text: string): Promise<string>;
  /** Told of each name, label or piece of noise that is left as printed for want of a good reply. */
  onGivenUp(fault: Fault): void;
}

interface Draft {
  text: string;
  fault: Fault | null;
  lost: Span[];
}

/**
 * Translates a sentence or a paragraph so that each of its spans is in the result. A draft that is
 * faulty or lacks a span is tried again in smaller parts.
 */
export async function translatePassage(
  text: string,
  translator: Translator,
  isLastTry = false,
): Promise<string> {
  const { sourceLang, targetLang, glossary } = translator;
  const spans = findSpans(text, sourceLang, glossary);
  if (!hasWordsBeside(text, spans)) return withSpansAlone(text, spans);

  const hidden = translator.reads === "sentences" ? fragile(spans) : [];
  const draft = await draftOf(text, spans, hidden, translator);
  if (!draft.fault && draft.lost.length === 0) return draft.text;

  const inParts = async (parts: string[], isLast: boolean): Promise<string> => {
    const translating = parts.map((part) => translatePassage(part, translator, isLast));
    return joinPieces(await Promise.all(translating), targetLang);
  };
  const sentences = splitSentences(text, sourceLang, spans);
  if (sentences.length > 1) return inParts(sentences, isLastTry);
  if (!draft.fault) return withLostSpans(text, draft, translator);

  if (!isProse(blankOut(text, fragile(spans)), sourceLang)) {
    if (draft.fault !== "echoed") translator.onGivenUp(draft.fault);
    return withSpansAlone(text, spans);
  }
  if (isLastTry) throw failure(draft.fault);
  return inParts(splitInTwo(text, spans), true);
}

export function failure(fault: Fault): Refusal {
  return new Refusal("engine_failed", `The engine's reply was ${fault}.`);
}

/**
 * Asks the engine with the `hidden` spans as tokens. The others go in the clear, which reads
 * better; if one of them is lost, it is hidden too and the engine is asked again.
 */
async function draftOf(
  text: string,
  spans: Span[],
  hidden: Span[],
  translator: Translator,
): Promise<Draft> {
  const question = withTokens(text, hidden);
  const reply = withoutInventedAnchors(await translator.ask(question), question);
  const fault = findFault(question, reply, translator);
  if (fault) return { text: reply, fault, lost: [] };

  const inTheClear = spans.filter((span) => !hidden.includes(span));
  const missing = missingSpans(reply, inTheClear, translator.targetLang);
  if (missing.length === 0) return { ...withoutTokens(reply, text, hidden), fault };

  const toHide = new Set([...hidden, ...missing, ...fragile(spans)]);
  const nowHidden = spans.filter((span) => toHide.has(span));
  return draftOf(text, spans, nowHidden, translator);
}

/** A lost marker goes to the end of its sentence. Any other span has its two sides translated. */
async function withLostSpans(text: string, draft: Draft, translator: Translator): Promise<string> {
  const cuts = draft.lost.filter(({ kind }) => kind !== "marker");
  if (cuts.length === 0) {
    const markers = draft.lost.map(({ output }) => output);
    return joinPieces([draft.text, ...markers], translator.targetLang);
  }
  const translating = textAround(text, cuts).map((side) =>
    translatePassage(side.trim(), translator),
  );
  const sides = await Promise.all(translating);
  const pieces = sides.flatMap((side, index) => [side, cuts[index]?.output ?? ""]);
  return joinPieces(pieces, translator.targetLang);
}

function fragile(spans: Span[]): Span[] {
  return spans.filter(({ kind }) => kind === "marker" || kind === "literal");
}

/** The text as printed, but for its glossary terms. */
function withSpansAlone(text: string, spans: Span[]): string {
  const terms = spans.filter(({ kind }) => kind === "term");
  return textAround(text, terms)
    .map((side, index) => side + (terms[index]?.output ?? ""))
    .join("");
}

function withoutInventedAnchors(reply: string, question: string): string {
  return reply.replace(ANCHOR_PATTERN, (anchor) => (question.includes(anchor) ? anchor : ""));
}
