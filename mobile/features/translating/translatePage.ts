import { OCR_UNITS, UNITS_A_PAGE } from "@twinleaf/core/units";
import { findDocument } from "@/database/documents";
import { findPage, pageIdOf } from "@/database/pages";
import { isUnanswered, RECOGNITION } from "@/database/requestKeys";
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

const LONGEST_ENGINE_WAIT_MS = 10 * 60_000;

const oneJobAPage = singleFlight<FailureCode | null>();

/** Recognizes the page if need be, then translates it. Gives the reason if that failed. */
export async function translatePage(
  services: Services,
  order: PageOrder,
): Promise<FailureCode | null> {
  const pageId = pageIdOf(order.documentId, order.pageIndex);
  // A job that is under way serves any other order, but this one has to wait for it to end.
  if (order.purpose === "recognize") await oneJobAPage(pageId, async () => null);

  return oneJobAPage(pageId, async () => {
    const failure = await carryOutPatiently(services, order).then(() => null, failureCodeOf);
    if (failure === "offline") setOnline(false);
    setPageJob(
      pageId,
      failure && marksThePage(failure, order) ? { state: "failed", failure } : undefined,
    );
    return failure;
  });
}

function marksThePage(failure: FailureCode, { purpose }: PageOrder): boolean {
  if (failure === "offline" || failure === "no_text_found") return false;
  // A page that cannot be afforded in advance is skipped, not failed.
  return !(purpose === "prepare" && failure === "quota_exceeded");
}

/**
 * A language's first use has the server fetch its model, which is waited for. Each try reads the
 * document again, since it may have been changed or deleted in that time.
 */
async function carryOutPatiently(services: Services, order: PageOrder): Promise<void> {
  const giveUpAt = Date.now() + LONGEST_ENGINE_WAIT_MS;
  let { purpose } = order;
  for (;;) {
    try {
      return await carryOut(services, { ...order, purpose });
    } catch (error) {
      const isPreparing = error instanceof Failure && error.code === "engine_preparing";
      if (!isPreparing || Date.now() > giveUpAt) throw error;
      // Only translation waits for a model, so the page has been recognized by now.
      if (purpose === "recognize") purpose = "read";
      setPageJob(pageIdOf(order.documentId, order.pageIndex), { state: "preparingEngine" });
      await new Promise((resolve) => setTimeout(resolve, (error.retryAfterSeconds ?? 1) * 1000));
    }
  }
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
  if (mustRecognize) setPageJob(inHand.page.id, { state: "recognizing" });
  if (mustRecognize || inHand.isAhead) await checkAffordable(services, inHand, mustRecognize);
  if (mustRecognize) {
    await requestRecognition(services, inHand);
    inHand = await takeInHand(services, order);
    if (!inHand) return;
  }

  const { sourceLang, targetLang } = inHand.document;
  if (!sourceLang || sourceLang === targetLang || !inHand.page.hasWords) return;
  const isWaiting = useActivity.getState().pageJobs[inHand.page.id]?.state === "preparingEngine";
  if (!isWaiting) setPageJob(inHand.page.id, { state: "translating" });
  await requestTranslation(services, inHand, sourceLang, order.replaceEditsBefore ?? 0);
}

function isCalledFor({ purpose }: PageOrder, { document, page }: PageInHand): boolean {
  if (purpose === "recognize") return true;
  if (languageObstacle(document, page)) return false;
  return purpose === "translateAgain" || needsTranslation(page);
}

/** The server checks each step alone, which would let a scan be recognized but not translated. */
async function checkAffordable(
  { backend, database }: Services,
  { document, page }: PageInHand,
  mustRecognize: boolean,
): Promise<void> {
  const [usage, { modes }] = await Promise.all([backend.getUsage(), backend.getCapabilities()]);
  recordUsage(usage);
  if (!modes.includes(document.mode)) throw new Failure("engine_unavailable");
  const paysRecognition = mustRecognize && !(await isUnanswered(database, page.id, RECOGNITION));
  const cost = UNITS_A_PAGE[document.mode] + (paysRecognition ? OCR_UNITS : 0);
  if (unitsLeftIn(usage) < cost) throw new Failure("quota_exceeded");
}
