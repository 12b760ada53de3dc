import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, Tappable } from "@/components/primitives";
import type { ShelfDocument } from "@/database/documents";
import { formatPercent, formatTimeAgo, joinWithDots } from "@/i18n/formats";
import { space } from "@/theme";
import { Cover } from "./Cover";
import { useDocumentActions } from "./useDocumentActions";

interface DocumentTileProps {
  document: ShelfDocument;
  columns: number;
}

export const DocumentTile = memo(function DocumentTile({
  document,
  columns,
}: DocumentTileProps): ReactElement {
  const { t } = useTranslation();
  const { read, showActions } = useDocumentActions(document);
  const opened = document.lastOpenedAt ? formatTimeAgo(document.lastOpenedAt) : t("shelf.unopened");
  return (
    <Tappable
      onPress={read}
      onLongPress={showActions}
      style={[styles.tile, { width: `${100 / columns}%` }]}
    >
      <Cover document={document} width="100%" />
      <AppText variant="label" numberOfLines={2} style={styles.title}>
        {document.title}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {joinWithDots(formatPercent(document.progress), opened)}
      </AppText>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  tile: { gap: space.xs, padding: space.sm },
  title: { marginTop: space.xs },
});
