import { draftOf } from "./draft";
import { failure, type Fault, isProse } from "./guards";
import { blankOut, textAround } from "./text/ranges";
import { joinPieces, splitInTwo, splitSentences } from "./text/sentences";
import { findSpans, hasWordsBeside, isFragile, type Span } from "./text/spans";
import { outputInPlace } from "./text/tokens";
import type { Translator } from "./translator";

/** Decides what becomes of a sentence to which the engine gave no good reply. */
type Remedy = (
  sentence: string,
  spans: Span[],
  fault: Fault,
  translator: Translator,
) => Promise<string>;

/** Translates a sentence or a paragraph so that each of its spans is in the result. */
export async function translatePassage(
  text: string,
  translator: Translator,
  remedy: Remedy = retryInHalves,
): Promise<string> {
  const { sourceLang, targetLang, glossary } = translator;
  const spans = findSpans(text, sourceLang, glossary);
  if (!hasWordsBeside(text, spans)) return withTermsAlone(text, spans);

  const draft = await draftOf(text, spans, translator);
  if (!draft.fault && draft.lost.length === 0) return draft.text;

  const translateEach = (parts: string[]): Promise<string[]> =>
    Promise.all(parts.map((part) => translatePassage(part.trim(), translator, remedy)));
  const sentences = splitSentences(text, sourceLang, spans);
  if (sentences.length > 1) return joinPieces(await translateEach(sentences), targetLang);
  if (draft.fault) return remedy(text, spans, draft.fault, translator);

  // A lost marker goes to the end of its sentence. Any other span has its two sides translated.
  const cuts = draft.lost.filter(({ kind }) => kind !== "marker");
  if (cuts.length === 0) {
    return joinPieces([draft.text, ...draft.lost.map(({ output }) => output)], targetLang);
  }
  return joinPieces(
    interleave(text, await translateEach(textAround(text, cuts)), cuts),
    targetLang,
  );
}

/** Prose gets a last try in two halves. A name, a label or noise is left as printed. */
async function retryInHalves(
  sentence: string,
  spans: Span[],
  fault: Fault,
  translator: Translator,
): Promise<string> {
  if (!isProse(blankOut(sentence, spans.filter(isFragile)), translator.sourceLang)) {
    if (fault !== "echoed") translator.onLeftAsPrinted(sentence, failure(fault));
    return withTermsAlone(sentence, spans);
  }
  // A half is too short for its echo to be told from a name.
  if (fault === "echoed") throw failure(fault);
  const giveUp: Remedy = () => Promise.reject(failure(fault));
  const halves = splitInTwo(sentence, spans);
  const texts = await Promise.all(halves.map((half) => translatePassage(half, translator, giveUp)));
  return joinPieces(texts, translator.targetLang);
}

/** The text as printed, but for its glossary terms. */
function withTermsAlone(text: string, spans: Span[]): string {
  const terms = spans.filter(({ kind }) => kind === "term");
  return interleave(text, textAround(text, terms), terms).join("");
}

function interleave(source: string, sides: string[], spans: Span[]): string[] {
  const outputs = spans.map((span) => outputInPlace(span, source, span.start));
  return sides.flatMap((side, index) => [side, outputs[index] ?? ""]);
}
