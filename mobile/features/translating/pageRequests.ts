import { withoutAnchors } from "@twinleaf/core/anchors";
import type { TranslateRequest } from "@twinleaf/core/api";
import { type Block, isTranslatable } from "@twinleaf/core/blocks";
import type { Language } from "@twinleaf/core/languages";
import { fillInDocument, type ShelfDocument } from "@/database/documents";
import { listTermsOfPair } from "@/database/glossary";
import { findPage, type StoredPage, storeRecognition } from "@/database/pages";
import { RECOGNITION, requestKeyFor } from "@/database/requestKeys";
import { storeTranslation, translatedTextOf, type Version } from "@/database/translations";
import { imageAsBase64, pageImageOf } from "@/features/documents/images";
import { termsIn } from "@/features/glossary/termsIn";
import { Failure } from "@/services/failures";
import type { Services } from "@/services/services";
import { recordCharge } from "@/stores/entitlementStore";

const CONTEXT_BLOCKS = 2;

export interface PageInHand {
  document: ShelfDocument;
  page: StoredPage;
  isAhead: boolean;
}

export async function requestRecognition(
  services: Services,
  { document, page, isAhead }: PageInHand,
): Promise<void> {
  const { backend, database } = services;
  const { sourceLang } = document;
  const image = await imageAsBase64(services, pageImageOf(document, page.index));
  const key = await requestKeyFor(database, page.id, RECOGNITION);
  const reply = await backend.recognize({ pageRef: page.id, image, sourceLang, isAhead }, key);
  recordCharge(reply);

  // Finding nothing is no reason to throw away the text that the page has.
  if (reply.blocks.length === 0 && page.ocrStatus !== "pending") throw new Failure("no_text_found");
  await fillInDocument(database, document.id, "sourceLang", null, reply.sourceLang);
  await storeRecognition(database, page.id, reply.blocks);
}

export async function requestTranslation(
  services: Services,
  { document, page, isAhead }: PageInHand,
  sourceLang: Language,
  replaceEditsBefore: number,
): Promise<void> {
  const { backend, database } = services;
  const { mode, targetLang } = document;
  const blocks = page.blocks.filter(isTranslatable);
  const allTerms = await listTermsOfPair(database, { sourceLang, targetLang });
  const glossary = termsIn(blocks, allTerms, sourceLang);
  const version: Version = { mode, sourceLang, targetLang, glossary };
  const pageBefore =
    mode === "smart" ? null : await findPage(database, document.id, page.index - 1);
  const context = pageBefore ? contextFrom(pageBefore, targetLang) : [];
  const pageImage = pageImageOf(document, page.index);
  const image = mode === "visual" ? await imageAsBase64(services, pageImage) : undefined;

  const request = { ...version, pageRef: page.id, blocks, context, image, isAhead };
  const requestKey = await requestKeyFor(database, page.id, JSON.stringify(version));
  const reply = await backend.translate(request, requestKey);
  recordCharge(reply);
  const finished = { pageId: page.id, version, blocks: reply.blocks };
  await storeTranslation(database, { ...finished, requestKey, replaceEditsBefore });
}

function isRunningText(block: Block): boolean {
  const isAside =
    block.kind === "footnote" || block.role === "caption" || block.role === "tableCell";
  return !isAside && isTranslatable(block);
}

/** A page that was jumped over gives its source alone: none is paid for just to be context. */
function contextFrom(page: StoredPage, targetLang: Language): TranslateRequest["context"] {
  const translation = page.translation?.targetLang === targetLang ? page.translation : null;
  const lastBlocks = page.blocks.filter(isRunningText).slice(-CONTEXT_BLOCKS);
  return lastBlocks.map((block) => {
    const translatedText = translatedTextOf(translation, block.id);
    return {
      sourceText: withoutAnchors(block.sourceText),
      translatedText: translatedText && withoutAnchors(translatedText),
    };
  });
}
