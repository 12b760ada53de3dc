import { useNavigation } from "@react-navigation/native";
import { OCR_UNITS, UNITS_A_PAGE } from "@twinleaf/core/units";
import { useTranslation } from "react-i18next";
import { type MenuEntry, showMenu } from "@/components/primitives";
import type { ShelfDocument } from "@/database/documents";
import { isUnderWay, languageObstacle } from "@/features/translating/pageStatus";
import type { OpenPage } from "@/hooks/reader/useOpenPage";
import { usePageOrders } from "@/hooks/reader/usePageOrders";
import { showTextSizeSheet } from "./textSizeSheet";

interface MoreMenu {
  document: ShelfDocument;
  open: OpenPage | null | undefined;
  prefersImage: boolean;
  onToggleImage: () => void;
  onStartSelecting: () => void;
}

/** Gives the function that shows the Reader's menu. */
export function useMoreMenu(menu: MoreMenu): () => void {
  const { document, open, prefersImage } = menu;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const orders = usePageOrders();
  const params = { documentId: document.id };
  const hasPageImages = document.type !== "docx";

  function chargedEntries(atRest: OpenPage): (MenuEntry | false)[] {
    const units = UNITS_A_PAGE[document.mode];
    return [
      atRest.page.translation !== null &&
        !languageObstacle(document, atRest.page) && {
          icon: "refresh-outline",
          label: t("reader.menu.translateAgain"),
          value: t("counts.units", { count: units }),
          onChoose: () => orders.translateAgain(atRest),
        },
      hasPageImages && {
        icon: "scan-outline",
        label: t("reader.recognize.title"),
        value: t("counts.units", { count: OCR_UNITS + units }),
        onChoose: () => orders.recognize(atRest),
      },
    ];
  }

  return () =>
    showMenu(document.title, [
      {
        icon: "list-outline",
        label: t("contents.title"),
        onChoose: () => navigate("Contents", params),
      },
      { icon: "search-outline", label: t("find.title"), onChoose: () => navigate("Find", params) },
      { icon: "text-outline", label: t("reader.textSize.title"), onChoose: showTextSizeSheet },
      hasPageImages && {
        icon: prefersImage ? "reader-outline" : "image-outline",
        label: t(prefersImage ? "reader.menu.showText" : "reader.menu.showImage"),
        onChoose: menu.onToggleImage,
      },
      Boolean(open?.page.hasWords) && {
        icon: "create-outline",
        label: t("reader.menu.select"),
        onChoose: menu.onStartSelecting,
      },
      {
        icon: "language-outline",
        label: t("glossary.add"),
        onChoose: () => navigate("TermEditor", params),
      },
      ...(open && !isUnderWay(open.status) ? chargedEntries(open) : []),
      document.status === "ready" && {
        icon: "share-outline",
        label: t("export.title"),
        onChoose: () => navigate("Export", params),
      },
      {
        icon: "information-circle-outline",
        label: t("details.title"),
        onChoose: () => navigate("Details", params),
      },
    ]);
}
