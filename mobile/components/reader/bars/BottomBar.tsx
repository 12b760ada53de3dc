import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MODE_ICONS, showModeMenu } from "@/components/pickers/modePickers";
import { BarText, Chip } from "@/components/primitives";
import { changeDocument, type ShelfDocument } from "@/database/documents";
import { useLayout } from "@/hooks/reader/useLayout";
import { type OpenPage, useOpenPage } from "@/hooks/reader/useOpenPage";
import type { ReadingPlace } from "@/hooks/reader/useReadingPlace";
import { useServices } from "@/hooks/useServices";
import { joinWithDots } from "@/i18n/formats";
import { space, themedStyles } from "@/theme";
import { PageSlider } from "./PageSlider";
import { StatusChip } from "./StatusChip";

interface BottomBarProps {
  document: ShelfDocument;
  open: OpenPage | null | undefined;
  place: ReadingPlace;
}

export function BottomBar({ document, open, place }: BottomBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { database } = useServices();
  const isWide = useLayout().hasRoomForTwoColumns;
  const modeName = t(`modes.${document.mode}.title`);

  function chooseMode(): void {
    showModeMenu(document.mode, (mode) => changeDocument(database, document.id, { mode }));
  }

  return (
    <View style={[styles.bar, isWide && styles.oneLine]}>
      {document.pageCount > 1 && (
        <PageSlider
          pageIndex={place.pageIndex}
          pageCount={document.pageCount}
          onTurnTo={place.turnTo}
        />
      )}
      <View style={[styles.chips, isWide && styles.besideSlider]}>
        {open && <StatusChip open={open} />}
        <PageRemarks document={document} open={open} place={place} />
        <View>
          <Chip
            icon={MODE_ICONS[document.mode]}
            label={modeName}
            spokenLabel={joinWithDots(t("modes.title"), modeName)}
            onPress={chooseMode}
          />
        </View>
      </View>
    </View>
  );
}

/** Whether this page is a scan, and how the next one stands. */
function PageRemarks({ document, open, place }: BottomBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const next = useOpenPage(document, place.pageIndex + 1)?.status.state;
  const remarks = joinWithDots(
    open?.page.ocrStatus === "done" && t("reader.scanned"),
    next !== undefined && t("reader.nextStatus", { status: t(`reader.status.${next}`) }),
  );
  // Until the page is translated, its own chip may need the room.
  return (
    <BarText variant="caption" tone="secondary" numberOfLines={2} style={styles.remarks}>
      {open?.page.translation && remarks}
    </BarText>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    paddingVertical: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  oneLine: { flexDirection: "row", justifyContent: "flex-end", paddingLeft: space.sm },
  chips: { flexDirection: "row", alignItems: "center", gap: space.xs, paddingHorizontal: space.md },
  besideSlider: { width: 400 },
  remarks: { flex: 1, textAlign: "center" },
}));
