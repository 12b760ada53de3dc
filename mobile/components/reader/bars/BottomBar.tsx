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

interface NextPageStatusProps {
  document: ShelfDocument;
  pageIndex: number;
  isShown: boolean;
}

export function BottomBar({ document, open, place }: BottomBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { database } = useServices();
  const isWide = useLayout().hasRoomForTwoColumns;
  const modeName = t(`modes.${document.mode}.title`);
  // What keeps this page from being translated holds for the next too, and needs the room.
  const showsNext = Boolean(open?.page.translation) && open?.status.state !== "failed";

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
        <NextPageStatus document={document} pageIndex={place.pageIndex + 1} isShown={showsNext} />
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

function NextPageStatus({ document, pageIndex, isShown }: NextPageStatusProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = useOpenPage(document, pageIndex)?.status.state;
  return (
    <BarText variant="caption" tone="secondary" numberOfLines={2} style={styles.next}>
      {isShown && state && t("reader.nextStatus", { status: t(`reader.status.${state}`) })}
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
  next: { flex: 1, textAlign: "center" },
}));
