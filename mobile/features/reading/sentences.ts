import { ANCHOR_PATTERN } from "@twinleaf/core/anchors";

// The server's splitter is native code and Hermes has no Intl.Segmenter. A slip here costs only a
// second tap, since these sentences are what the reader selects.
const CLOSERS = `(?:["'”’»)\\]」』）]|${ANCHOR_PATTERN.source})*`;
const SENTENCE_END = new RegExp(
  [
    `[.!?…؟]${CLOSERS}\\s+(?![\\s\\p{Ll}\\p{N}])`,
    `[。！？]+${CLOSERS}\\s*`,
    "\\p{Script=Thai} +(?=\\p{Script=Thai})",
    "\\n+",
  ].join("|"),
  "gu",
);
const ENDS_IN_ABBREVIATION = /(?:^|[\s.(])(?:\p{L}|Mrs?|Ms|Dr|Prof|St|Fig|No|al|vs|cf)\.\s+$/u;

/** The pieces join to the very same text. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const match of text.matchAll(SENTENCE_END)) {
    const sentence = text.slice(start, match.index + match[0].length);
    if (ENDS_IN_ABBREVIATION.test(sentence)) continue;
    sentences.push(sentence);
    start += sentence.length;
  }
  if (start < text.length) sentences.push(text.slice(start));
  return sentences;
}
