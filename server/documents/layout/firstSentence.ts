import { ANCHOR_PATTERN } from "@twinleaf/core/anchors";
import { segment } from "sentencex";
import { detectLanguage } from "../../language/detectLanguage";

/** The length of a text's first sentence, with the footnote anchors that trail it. */
export function firstSentenceLength(text: string): number {
  const language = detectLanguage(text) ?? "en";
  const blanked = text.replace(ANCHOR_PATTERN, (anchor) => " ".repeat(anchor.length));
  // Thai ends a sentence with a space and nothing else.
  const [first = ""] =
    language === "th" ? blanked.split(" ") : segment(language.slice(0, 2), blanked);
  const rest = blanked.slice(first.length).trimStart();
  return text.slice(0, text.length - rest.length).trimEnd().length;
}
