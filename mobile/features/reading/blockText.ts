import { withoutAnchors } from "@twinleaf/core/anchors";
import type { Block } from "@twinleaf/core/blocks";
import { type Language, LANGUAGE_CODES, LANGUAGES } from "@twinleaf/core/languages";
import { mainScript } from "@twinleaf/core/scripts";
import type { ShelfDocument } from "@/database/documents";
import type { StoredPage } from "@/database/pages";
import { type BlockTranslation, shownText } from "@/database/translations";

export interface PageLanguages {
  sourceLang: Language | null;
  targetLang: Language;
}

export interface TextInLanguage {
  text: string;
  language: Language;
}

/** A page keeps the language it was translated into when its document's changes. */
export function languagesOf(document: ShelfDocument, page: StoredPage): PageLanguages {
  const targetLang = page.translation?.targetLang ?? document.targetLang;
  return { sourceLang: document.sourceLang, targetLang };
}

/** The block's translation if one is given, and else its source. */
export function blockText(
  block: Block,
  translation: BlockTranslation | undefined,
  { sourceLang, targetLang }: PageLanguages,
): TextInLanguage {
  const text = translation ? shownText(translation) : block.sourceText;
  const expected = translation ? targetLang : (block.lang ?? sourceLang);
  return { text, language: languageOfText(text, expected) };
}

/** The expected language, unless the text's script shows that it is in another. */
function languageOfText(text: string, expected: Language | null): Language {
  const script = mainScript(withoutAnchors(text));
  const expectedScript = expected && LANGUAGES[expected].script;
  // A Japanese heading often has no kana.
  const fits = script === expectedScript || (script === "han" && expectedScript === "japanese");
  if (expected && (fits || script === null)) return expected;
  return LANGUAGE_CODES.find((code) => LANGUAGES[code].script === script) ?? "en";
}
