import { OCR_UNITS, UNITS_A_PAGE } from "@twinleaf/core/units";
import { findDocument } from "@/database/documents";
import { findPage, pageIdOf } from "@/database/pages";
import { Failure, type FailureCode, failureCodeOf } from "@/services/failures";
import type { Services } from "@/services/services";
import { singleFlight } from "@/services/singleFlight";
import { setOnline, setPageJob, useActivity } from "@/stores/activityStore";
import { recordUsage, unitsLeftIn } from "@/stores/entitlementStore";
import { type PageInHand, requestRecognition, requestTranslation } from "./pageRequests";
import { languageObstacle, needsTranslation } from "./pageStatus";

export interface PageOrder {
  documentId: string;
  pageIndex: number;
  /**
   * "read" and "prepare" leave a translated page as it is, so they never pay twice. The reader asks
   * for the other two, knowing the price.
   */
  purpose: "read" | "prepare" | "translateAgain" | "recognize";
  /** Edits saved before this time give way to the new translation. */
  replaceEditsBefore?: number;
}

const oneJobAPage = singleFlight<FailureCode | null>();

/** Recognizes the page if need be, then translates it. Gives the reason if that failed. */
export function translatePage(services: Services, order: PageOrder): Promise<FailureCode | null> {
  const pageId = pageIdOf(order.documentId, order.pageIndex);
  return oneJobAPage(pageId, async () => {
    try {
      await carryOut(services, order);
      setPageJob(pageId, undefined);
      return null;
    } catch (error) {
      const failure = failureCodeOf(error);
      if (failure === "offline") setOnline(false);
      const wasRecognizing = useActivity.getState().pageJobs[pageId]?.state === "recognizing";
      const job = { state: "failed", failure, wasRecognizing } as const;
      setPageJob(pageId, marksThePage(failure, order) ? job : undefined);
      return failure;
    }
  });
}

function marksThePage(failure: FailureCode, { purpose }: PageOrder): boolean {
  if (failure === "offline" || failure === "no_text_found") return false;
  // A page that cannot be afforded in advance is skipped, not failed.
  return !(purpose === "prepare" && failure === "quota_exceeded");
}

async function takeInHand({ database }: Services, order: PageOrder): Promise<PageInHand | null> {
  const document = await findDocument(database, order.documentId);
  const page = await findPage(database, order.documentId, order.pageIndex);
  return document && page && { document, page, isAhead: order.purpose === "prepare" };
}

async function carryOut(services: Services, order: PageOrder): Promise<void> {
  let inHand = await takeInHand(services, order);
  if (!inHand || !isCalledFor(order, inHand)) return;

  const mustRecognize = order.purpose === "recognize" || inHand.page.ocrStatus === "pending";
  if (mustRecognize || inHand.isAhead) await checkAffordable(services, inHand, mustRecognize);
  if (mustRecognize) {
    await requestRecognition(services, inHand);
    inHand = await takeInHand(services, order);
    if (!inHand) return;
  }

  const { sourceLang, targetLang } = inHand.document;
  if (!sourceLang || sourceLang === targetLang || !inHand.page.hasWords) return;
  await requestTranslation(services, inHand, sourceLang, order.replaceEditsBefore ?? 0);
}

function isCalledFor({ purpose }: PageOrder, { document, page }: PageInHand): boolean {
  if (purpose === "recognize") return true;
  if (languageObstacle(document, page)) return false;
  return purpose === "translateAgain" || needsTranslation(page);
}

/** The server checks each step alone, which would let a scan be recognized but not translated. */
async function checkAffordable(
  { backend }: Services,
  { document }: PageInHand,
  mustRecognize: boolean,
): Promise<void> {
  const [usage, { modes }] = await Promise.all([backend.getUsage(), backend.getCapabilities()]);
  recordUsage(usage);
  if (!modes.includes(document.mode)) throw new Failure("engine_unavailable");
  const cost = UNITS_A_PAGE[document.mode] + (mustRecognize ? OCR_UNITS : 0);
  if (unitsLeftIn(usage) < cost) throw new Failure("quota_exceeded");
}
