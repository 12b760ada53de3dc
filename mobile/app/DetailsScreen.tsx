import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FileCard, TranslationCard } from "@/components/details/DetailCards";
import { TitleField } from "@/components/details/TitleField";
import { Button, Card, CardRow, Screen, ScreenScroll, StackHeader } from "@/components/primitives";
import { askToDelete } from "@/features/documents/deleteDocument";
import { reportFailure } from "@/features/prompts";
import { useDocument } from "@/hooks/useDocument";
import { useServices } from "@/hooks/useServices";
import type { ScreenProps } from "./navigation/routes";

export function DetailsScreen({
  route: { params },
  navigation,
}: ScreenProps<"Details">): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const document = useDocument(params.documentId);

  async function remove(): Promise<void> {
    if (document && (await askToDelete(services, document))) navigation.popToTop();
  }

  return (
    <Screen>
      <StackHeader title={t("details.title")} />
      {document && (
        <ScreenScroll>
          <TitleField document={document} />
          <Button label={t("details.read")} onPress={() => navigation.popTo("Reader", params)} />
          <TranslationCard document={document} />
          {document.status === "ready" && (
            <Card>
              <CardRow
                icon="share-outline"
                label={t("export.title")}
                onPress={() => navigation.navigate("Export", params)}
              />
            </Card>
          )}
          <FileCard document={document} />
          <Card>
            <CardRow
              isDestructive
              icon="trash-outline"
              label={t("details.delete")}
              onPress={() => remove().catch(reportFailure)}
            />
          </Card>
        </ScreenScroll>
      )}
    </Screen>
  );
}
