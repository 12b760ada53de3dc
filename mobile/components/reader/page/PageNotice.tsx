import { useNavigation } from "@react-navigation/native";
import type { TermPair } from "@twinleaf/core/glossary";
import { UNITS_A_PAGE } from "@twinleaf/core/units";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Notice, type NoticeProps } from "@/components/primitives";
import { failureInOneLine } from "@/features/prompts";
import { isReady, languageObstacle, whyOutdated } from "@/features/translating/pageStatus";
import type { OpenPage } from "@/hooks/reader/useOpenPage";
import { usePageOrders } from "@/hooks/reader/usePageOrders";
import { joinWithDots, languageName, languagePairName } from "@/i18n/formats";
import { COLUMN_WIDTH, space } from "@/theme";

interface PageNoticeProps {
  open: OpenPage;
  glossary: TermPair[];
}

/** Says why a page is not translated as the reader would expect, and offers the way on. */
export function PageNotice(props: PageNoticeProps): ReactElement | null {
  const ofStatus = useStatusNotice(props.open);
  const ofTranslation = useOutdatedNotice(props);
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const notice = ofStatus ?? ofTranslation;
  if (!notice || isTyping) return null;
  return (
    <View style={styles.place}>
      <Notice {...notice} />
    </View>
  );
}

function useStatusNotice(open: OpenPage): NoticeProps | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orders = usePageOrders();
  const { document, status } = open;

  switch (status.state) {
    case "failed": {
      const action =
        status.failure === "quota_exceeded"
          ? {
              label: t("reader.notices.seePlans"),
              onPress: () => navigation.navigate("OutOfUnits"),
            }
          : { label: t("common.retry"), onPress: () => orders.retry(open) };
      const message = failureInOneLine(status.failure);
      return { icon: "alert-circle-outline", tone: "danger", message, action };
    }
    case "sameLanguage":
    case "unknownLanguage":
      return {
        message: t(`reader.notices.${status.state}`, {
          language: languageName(document.targetLang),
        }),
        action: {
          label: t("reader.notices.chooseLanguage"),
          onPress: () => navigation.navigate("Details", { documentId: document.id }),
        },
      };
    case "offline":
      return { icon: "cloud-offline-outline", message: t("reader.notices.offline") };
    case "preparingEngine":
    case "nothingToTranslate":
      return { message: t(`reader.notices.${status.state}`) };
    default:
      return null;
  }
}

function useOutdatedNotice({ open, glossary }: PageNoticeProps): NoticeProps | null {
  const { t } = useTranslation();
  const orders = usePageOrders();
  const { document, page, status } = open;
  const reason = whyOutdated(document, page, glossary);
  if (!page.translation || !reason || !isReady(status)) return null;

  const message = t(`reader.notices.${reason}`, {
    mode: t(`modes.${page.translation.mode}.title`),
    languages: languagePairName(page.translation),
  });
  if (languageObstacle(document, page)) return { message };

  const price = t("counts.units", { count: UNITS_A_PAGE[document.mode] });
  const label = joinWithDots(t("reader.menu.translateAgain"), price);
  return { message, action: { label, onPress: () => orders.translateAgain(open) } };
}

const styles = StyleSheet.create({
  place: {
    width: "100%",
    maxWidth: COLUMN_WIDTH + 2 * space.md,
    alignSelf: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
