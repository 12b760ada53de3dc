import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { showMenu } from "@/components/primitives";
import type { ShelfDocument } from "@/database/documents";
import { askToDelete } from "@/features/documents/deleteDocument";
import { useServices } from "@/hooks/useServices";

interface DocumentActions {
  /** Undefined until the first pages are in. */
  read: (() => void) | undefined;
  showActions: () => void;
}

export function useDocumentActions(document: ShelfDocument): DocumentActions {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const params = { documentId: document.id };

  return {
    read: document.storedPageCount > 0 ? () => navigation.navigate("Reader", params) : undefined,
    showActions() {
      services.system.tick();
      showMenu(document.title, [
        {
          icon: "information-circle-outline",
          label: t("details.title"),
          onChoose: () => navigation.navigate("Details", params),
        },
        {
          icon: "trash-outline",
          label: t("common.delete"),
          isDestructive: true,
          onChoose: () => askToDelete(services, document),
        },
      ]);
    },
  };
}
