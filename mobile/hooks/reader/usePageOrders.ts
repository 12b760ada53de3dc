import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import type { ShelfDocument } from "@/database/documents";
import { failureInOneLine, reportFailure } from "@/features/prompts";
import { askToRecognize, askToTranslateAgain } from "@/features/translating/askFirst";
import { needsTranslation } from "@/features/translating/pageStatus";
import { type PageOrder, translatePage } from "@/features/translating/translatePage";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useServices } from "@/hooks/useServices";
import { useActivity } from "@/stores/activityStore";
import { showToast } from "@/stores/overlayStore";
import { useSettings } from "@/stores/settingsStore";
import type { OpenPage } from "./useOpenPage";

/** A page that is left sooner was only flicked past, and costs nothing. */
const RESTING_MS = 1000;
const PREPARE_NEXT_AFTER_MS = 3000;

export interface PageOrders {
  translateAgain: (open: OpenPage) => void;
  recognize: (open: OpenPage) => void;
  retry: (open: OpenPage) => void;
}

/** Translates the page that the reader rests on, and then prepares the one after it. */
export function useAutomaticOrders(
  { id: documentId, mode, sourceLang, targetLang }: ShelfDocument,
  pageIndex: number,
  open: OpenPage | null | undefined,
): void {
  const services = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useActivity((activity) => activity.isOnline);
  const autoPrepare = useSettings((settings) => settings.autoPrepare);
  const hasShownPlans = useRef(false);

  const isReading = isFocused && isAppActive && isOnline;
  const isReady = open?.status.state === "ready" || open?.status.state === "edited";
  const mustTranslate = isReading && Boolean(open && needsTranslation(open.page));
  const mayPrepare = isReading && isReady && autoPrepare;

  const translateThisPage = useEffectEvent(async () => {
    const failure = await translatePage(services, { documentId, pageIndex, purpose: "read" });
    // Once a visit is enough: with no units left, the reader can still leaf through the source.
    if (failure !== "quota_exceeded" || hasShownPlans.current || !navigation.isFocused()) return;
    hasShownPlans.current = true;
    navigation.navigate("OutOfUnits");
  });

  // A page that could not be translated is tried afresh in another mode or language.
  useEffect(() => {
    if (!mustTranslate) return;
    const timer = setTimeout(() => translateThisPage(), RESTING_MS);
    return () => clearTimeout(timer);
  }, [mustTranslate, pageIndex, mode, sourceLang, targetLang]);

  useEffect(() => {
    if (!mayPrepare) return;
    const order: PageOrder = { documentId, pageIndex: pageIndex + 1, purpose: "prepare" };
    const timer = setTimeout(() => translatePage(services, order), PREPARE_NEXT_AFTER_MS);
    return () => clearTimeout(timer);
  }, [mayPrepare, services, documentId, pageIndex]);
}

/** What the reader can ask for by hand. */
export function usePageOrders(): PageOrders {
  const services = useServices();
  const navigation = useNavigation();

  async function place(order: PageOrder | null): Promise<void> {
    const failure = order && (await translatePage(services, order));
    if (failure === "quota_exceeded" && navigation.isFocused()) navigation.navigate("OutOfUnits");
    if (failure === "offline" || failure === "no_text_found") showToast(failureInOneLine(failure));
  }

  function translateAgain({ document, page }: OpenPage): void {
    askToTranslateAgain(services, document, page).then(place).catch(reportFailure);
  }

  function recognize({ document, page }: OpenPage): void {
    askToRecognize(services, document, page).then(place).catch(reportFailure);
  }

  function retry(open: OpenPage): void {
    const { status, page } = open;
    const wasRecognizing = status.state === "failed" && status.wasRecognizing;
    if (wasRecognizing && page.ocrStatus !== "pending") recognize(open);
    else translateAgain(open);
  }

  return { translateAgain, recognize, retry };
}
