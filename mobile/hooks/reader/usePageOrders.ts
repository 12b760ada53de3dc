import { useNavigation } from "@react-navigation/native";
import { failureInOneLine, reportFailure } from "@/features/prompts";
import { askToRecognize, askToTranslateAgain } from "@/features/translating/askFirst";
import { type PageOrder, translatePage } from "@/features/translating/translatePage";
import { useServices } from "@/hooks/useServices";
import { showToast } from "@/stores/overlayStore";
import type { OpenPage } from "./useOpenPage";

type PageOrders = Record<"translateAgain" | "recognize" | "retry", (open: OpenPage) => void>;

/** What the reader can ask for by hand. */
export function usePageOrders(): PageOrders {
  const services = useServices();
  const navigation = useNavigation();

  async function submit(order: PageOrder | null): Promise<void> {
    const failure = order && (await translatePage(services, order));
    if (!failure) return;
    if (failure === "quota_exceeded" && navigation.isFocused()) navigation.navigate("OutOfUnits");
    // Only an untranslated page shows a failure on its chip. Any other is as good as it was.
    else if (order.purpose !== "read") showToast(failureInOneLine(failure));
  }

  return {
    translateAgain: ({ document, page }) =>
      askToTranslateAgain(services, document, page).then(submit).catch(reportFailure),
    recognize: ({ document, page }) =>
      askToRecognize(services, document, page).then(submit).catch(reportFailure),
    retry: ({ document, page }) =>
      submit({ documentId: document.id, pageIndex: page.index, purpose: "read" }),
  };
}
