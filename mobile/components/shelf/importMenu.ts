import { MAX_FILE_MEGABYTES } from "@twinleaf/core/limits";
import { t } from "i18next";
import { type MenuEntry, showMenu } from "@/components/primitives";
import { importDocuments, importPhotos } from "@/features/importing/chooseImports";
import type { Services } from "@/services/services";

export function showImportMenu(services: Services): void {
  const entries: MenuEntry[] = [
    {
      icon: "document-text-outline",
      label: t("import.files.title"),
      hint: t("import.files.hint", { size: MAX_FILE_MEGABYTES }),
      onChoose: () => importDocuments(services, services.pickers.pickDocuments),
    },
    {
      icon: "images-outline",
      label: t("import.photos.title"),
      hint: t("import.photos.hint"),
      onChoose: () => importPhotos(services),
    },
  ];
  showMenu(t("import.title"), entries, t("import.notice"));
}
