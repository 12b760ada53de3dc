import type { TermPair } from "@twinleaf/core/glossary";
import { type Mode, OCR_UNITS, UNITS_A_PAGE } from "@twinleaf/core/units";
import type { ShelfDocument } from "@/database/documents";
import type { PageCounts, StoredPage } from "@/database/pages";
import type { PageJob } from "@/stores/activityStore";

type IdleState = "notTranslated" | "ready" | "edited" | "nothingToTranslate" | Obstacle;

/** Why a page cannot be sent. The reader can mend each of these, and none is a failure. */
export type Obstacle = "sameLanguage" | "unknownLanguage" | "offline";

export type PageStatus = { state: IdleState } | PageJob;

export function needsTranslation(page: StoredPage): boolean {
  return !page.translation && (page.hasWords || page.ocrStatus === "pending");
}

export function countEdits(page: StoredPage): number {
  const blocks = Object.values(page.translation?.blocks ?? {});
  return blocks.filter((block) => block?.editedText !== null).length;
}

export function costOfUntranslated(counts: PageCounts, mode: Mode): number {
  return counts.untranslated * UNITS_A_PAGE[mode] + counts.unrecognized * OCR_UNITS;
}

export function languageObstacle(document: ShelfDocument, page: StoredPage): Obstacle | null {
  if (document.sourceLang === document.targetLang) return "sameLanguage";
  // Recognition finds the language of a scan.
  if (!document.sourceLang && page.ocrStatus !== "pending") return "unknownLanguage";
  return null;
}

export function statusOf(
  document: ShelfDocument,
  page: StoredPage,
  job: PageJob | undefined,
  isOnline: boolean,
): PageStatus {
  if (job && job.state !== "failed") return job;
  if (page.translation) return { state: countEdits(page) > 0 ? "edited" : "ready" };
  if (!needsTranslation(page)) return { state: "nothingToTranslate" };

  const obstacle = languageObstacle(document, page) ?? (isOnline ? null : "offline");
  if (obstacle) return { state: obstacle };
  return job ?? { state: "notTranslated" };
}

export function isReady({ state }: PageStatus): boolean {
  return state === "ready" || state === "edited";
}

export function isUnderWay({ state }: PageStatus): boolean {
  return state === "recognizing" || state === "translating" || state === "preparingEngine";
}

/** Why translating the page again would give another result, given the terms that it holds now. */
export function whyOutdated(
  document: ShelfDocument,
  { translation }: StoredPage,
  termsOnPage: TermPair[],
): "otherSettings" | "newTerms" | null {
  if (!translation) return null;
  const settings = ["mode", "sourceLang", "targetLang"] as const;
  if (settings.some((name) => translation[name] !== document[name])) return "otherSettings";

  const wasUsed = (term: TermPair): boolean =>
    translation.glossary.some(
      (used) => used.sourceTerm === term.sourceTerm && used.targetTerm === term.targetTerm,
    );
  return termsOnPage.every(wasUsed) ? null : "newTerms";
}
