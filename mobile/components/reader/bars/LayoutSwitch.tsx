import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { BarText, Icon, Tappable } from "@/components/primitives";
import { useLayout } from "@/hooks/reader/useLayout";
import type { Layout } from "@/stores/settingsStore";
import { radius, space, themedStyles, TOUCH_TARGET } from "@/theme";

const LAYOUTS: Layout[] = ["source", "translation", "sideBySide"];
const CRAMPED_BELOW_WIDTH = 360;

export const LayoutSwitch = memo(function LayoutSwitch(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { layout: chosen, chooseLayout, hasRoomForTwoColumns } = useLayout();
  const isCramped = useWindowDimensions().width < CRAMPED_BELOW_WIDTH;

  return (
    <View role="tablist" style={[styles.switch, hasRoomForTwoColumns && styles.wide]}>
      {LAYOUTS.map((layout) => {
        const label = t(`reader.layouts.${layout}`);
        const tone = layout === chosen ? "onAccent" : "secondary";
        return (
          <Tappable
            key={layout}
            role="tab"
            aria-label={label}
            aria-selected={layout === chosen}
            onPress={() => chooseLayout(layout)}
            style={styles.target}
          >
            <View style={[styles.segment, layout === chosen && styles.chosen]}>
              {layout === "sideBySide" && !hasRoomForTwoColumns ? (
                <Icon name="book-outline" size={20} tone={tone} />
              ) : (
                <BarText
                  variant={isCramped ? "smallLabel" : "label"}
                  tone={tone}
                  adjustsFontSizeToFit
                >
                  {label}
                </BarText>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  switch: {
    width: 240,
    flexShrink: 1,
    flexDirection: "row",
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  wide: { width: 340 },
  target: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    flexGrow: 1,
    flexShrink: 1,
    padding: space.xs,
  },
  segment: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  chosen: { backgroundColor: colors.accent },
}));
