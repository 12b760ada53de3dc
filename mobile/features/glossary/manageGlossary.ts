import { MAX_GLOSSARY_ENTRIES } from "@twinleaf/core/limits";
import { t } from "i18next";
import type { Database } from "@/database/database";
import { listDocuments } from "@/database/documents";
import {
  countTerms,
  hasDuplicate,
  type LanguagePair,
  listTerms,
  removeTerm,
  type StoredTerm,
  storeTerms,
} from "@/database/glossary";
import type { Services } from "@/services/services";
import { showToast } from "@/stores/overlayStore";
import { useSettings } from "@/stores/settingsStore";
import { writeGlossaryCsv } from "./glossaryCsv";

/** The languages that a new entry is most likely for: the given document's, or the latest one's. */
export async function likelyPair(database: Database, documentId?: string): Promise<LanguagePair> {
  const document = (await listDocuments(database)).find(({ id, sourceLang }) =>
    documentId ? id === documentId : sourceLang,
  );
  const targetLang = document?.targetLang ?? useSettings.getState().targetLang;
  const sourceLang = document?.sourceLang;
  if (sourceLang && sourceLang !== targetLang) return { sourceLang, targetLang };
  return { sourceLang: targetLang === "en" ? "zh-Hans" : "en", targetLang };
}

/** Gives the reason if the term cannot be saved. */
export async function saveTerm(
  { database }: Services,
  term: StoredTerm,
  isNew: boolean,
): Promise<"sameLanguage" | "duplicate" | "full" | null> {
  if (term.sourceLang === term.targetLang) return "sameLanguage";
  if (await hasDuplicate(database, term)) return "duplicate";
  if (isNew && (await countTerms(database)) >= MAX_GLOSSARY_ENTRIES) return "full";
  await storeTerms(database, [term]);
  return null;
}

export async function deleteTerm({ database }: Services, term: StoredTerm): Promise<void> {
  await removeTerm(database, term.id);
  showToast(t("glossary.deleted"), () => storeTerms(database, [term]));
}

export async function shareGlossary({ database, sharing }: Services): Promise<void> {
  const content = writeGlossaryCsv(await listTerms(database));
  await sharing.share({ name: t("glossary.fileName"), type: "csv", content });
}
