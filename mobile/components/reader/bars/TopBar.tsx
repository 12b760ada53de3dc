import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BackButton, BarText, IconButton } from "@/components/primitives";
import { useLayout } from "@/hooks/reader/useLayout";
import type { OpenPage } from "@/hooks/reader/useOpenPage";
import { space, themedStyles } from "@/theme";
import { LayoutSwitch } from "./LayoutSwitch";
import { ListenButton } from "./ListenButton";

interface TopBarProps {
  title: string;
  open: OpenPage | null | undefined;
  onMore: () => void;
}

export function TopBar({ title, open, onMore }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useLayout().hasRoomForTwoColumns;
  return (
    <View style={styles.bar}>
      <View style={[styles.side, isWide && styles.evenSide]}>
        <BackButton />
        {isWide && (
          <BarText variant="strong" role="heading" style={styles.title}>
            {title}
          </BarText>
        )}
      </View>
      <LayoutSwitch />
      <View style={[styles.side, styles.end, isWide && styles.evenSide]}>
        <ListenButton open={open} />
        <IconButton name="ellipsis-horizontal" label={t("common.more")} onPress={onMore} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  side: { flexDirection: "row", alignItems: "center" },
  evenSide: { flex: 1, paddingHorizontal: space.sm },
  end: { justifyContent: "flex-end" },
  title: { flex: 1 },
}));
