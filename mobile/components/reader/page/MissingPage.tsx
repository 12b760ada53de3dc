import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/primitives";
import { ImportProgress } from "@/components/shelf/ImportProgress";
import type { ShelfDocument } from "@/database/documents";
import { retryImport } from "@/features/importing/runImport";
import { reportFailure } from "@/features/prompts";
import { useServices } from "@/hooks/useServices";
import { space } from "@/theme";

interface MissingPageProps {
  document: ShelfDocument;
}

/** Stands in for a page that the import has not reached. */
export function MissingPage({ document }: MissingPageProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <View style={styles.page}>
      <ImportProgress document={document} />
      {document.status === "failed" && (
        <Button
          label={t("common.retry")}
          onPress={() => retryImport(services, document.id).catch(reportFailure)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: "center", gap: space.md, padding: space.xl },
});
