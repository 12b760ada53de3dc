import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import type { ShelfDocument } from "@/database/documents";
import { isReady, needsTranslation } from "@/features/translating/pageStatus";
import { type PageOrder, translatePage } from "@/features/translating/translatePage";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useServices } from "@/hooks/useServices";
import { useActivity } from "@/stores/activityStore";
import { useOverlays } from "@/stores/overlayStore";
import { useSettings } from "@/stores/settingsStore";
import type { OpenPage } from "./useOpenPage";

/** A page that is left sooner was only flicked past, and costs nothing. */
const RESTING_MS = 1000;
const PREPARE_NEXT_AFTER_MS = 3000;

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
  const isSliderHeld = useActivity((activity) => activity.isSliderHeld);
  const isSheetOpen = useOverlays((overlays) => overlays.sheet !== null);
  const hasShownPlans = useRef(false);

  const isReading = isFocused && isAppActive && isOnline && !isSliderHeld && !isSheetOpen;
  const mustTranslate = isReading && Boolean(open && needsTranslation(open.page));
  const mayPrepare = isReading && autoPrepare && Boolean(open && isReady(open.status));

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
