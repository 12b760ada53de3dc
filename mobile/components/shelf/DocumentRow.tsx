import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button, IconButton, ListRow } from "@/components/primitives";
import type { ShelfDocument } from "@/database/documents";
import { cancelImport } from "@/features/documents/deleteDocument";
import { retryImport } from "@/features/importing/runImport";
import { reportFailure } from "@/features/prompts";
import { useServices } from "@/hooks/useServices";
import { formatPercent, formatTimeAgo, joinWithDots } from "@/i18n/formats";
import { space } from "@/theme";
import { Cover } from "./Cover";
import { ImportProgress } from "./ImportProgress";
import { useDocumentActions } from "./useDocumentActions";

interface DocumentProps {
  document: ShelfDocument;
}

export const DocumentRow = memo(function DocumentRow({ document }: DocumentProps): ReactElement {
  const { t } = useTranslation();
  const { read, showActions } = useDocumentActions(document);
  const { title, lastOpenedAt } = document;
  const isReady = document.status === "ready";
  const facts = joinWithDots(
    t("counts.pages", { count: document.pageCount }),
    formatPercent(document.progress),
    lastOpenedAt ? formatTimeAgo(lastOpenedAt) : t("shelf.unopened"),
  );
  const trailing = isReady ? (
    <IconButton
      name="ellipsis-horizontal"
      size={20}
      tone="secondary"
      label={t("shelf.actions", { title })}
      onPress={showActions}
    />
  ) : (
    <ImportButtons document={document} />
  );

  return (
    <ListRow onPress={read} onLongPress={read && showActions} trailing={trailing}>
      <View style={styles.row}>
        <Cover document={document} width={56} />
        <View style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          {isReady ? (
            <AppText variant="hint" tone="secondary">
              {facts}
            </AppText>
          ) : (
            <ImportProgress document={document} />
          )}
        </View>
      </View>
    </ListRow>
  );
});

function ImportButtons({ document }: DocumentProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const hasFailed = document.status === "failed";
  return (
    <View style={styles.buttons}>
      <IconButton
        name="close"
        tone="secondary"
        label={t(hasFailed ? "import.remove" : "import.cancel", { title: document.title })}
        onPress={() => cancelImport(services, document).catch(reportFailure)}
      />
      {hasFailed && (
        <Button
          variant="plain"
          label={t("common.retry")}
          onPress={() => retryImport(services, document.id).catch(reportFailure)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: space.xs },
  buttons: { alignItems: "flex-end" },
});
