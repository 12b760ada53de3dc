import { OCR_UNITS, UNITS_A_PAGE } from "@twinleaf/core/units";
import { t } from "i18next";
import type { ShelfDocument } from "@/database/documents";
import { countPageEdits } from "@/database/edits";
import type { StoredPage } from "@/database/pages";
import type { Services } from "@/services/services";
import { countEdits } from "./pageStatus";
import type { PageOrder } from "./translatePage";

/** Where the page has edits, asks what becomes of them. Null if the reader backs out. */
export async function askToTranslateAgain(
  { dialogs }: Services,
  document: ShelfDocument,
  page: StoredPage,
): Promise<PageOrder | null> {
  const order: PageOrder = {
    documentId: document.id,
    pageIndex: page.index,
    purpose: "translateAgain",
  };
  const edits = page.translation?.targetLang === document.targetLang ? countEdits(page) : 0;
  if (edits === 0) return order;

  const answer = await dialogs.ask({
    title: t("reader.again.title"),
    message: t("reader.again.hint", { count: edits }),
    cancelLabel: t("common.cancel"),
    answers: [
      { id: "replace", label: t("reader.again.replace"), isDestructive: true },
      { id: "keep", label: t("reader.again.keep") },
    ],
  });
  if (!answer) return null;
  return answer === "replace" ? { ...order, replaceEditsBefore: Date.now() } : order;
}

/** Names the price, and the edits that go with the page's present text. */
export async function askToRecognize(
  { database, dialogs }: Services,
  document: ShelfDocument,
  page: StoredPage,
): Promise<PageOrder | null> {
  const edits = await countPageEdits(database, page.id);
  const price = t("reader.recognize.hint", {
    recognition: t("counts.units", { count: OCR_UNITS }),
    translation: t("counts.units", { count: UNITS_A_PAGE[document.mode] }),
  });
  const answer = await dialogs.ask({
    title: t("reader.recognize.title"),
    message: edits > 0 ? `${price}\n\n${t("reader.recognize.loss", { count: edits })}` : price,
    cancelLabel: t("common.cancel"),
    answers: [{ id: "recognize", label: t("reader.recognize.action"), isDestructive: edits > 0 }],
  });
  return answer && { documentId: document.id, pageIndex: page.index, purpose: "recognize" };
}
