import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BarText, IconButton, Tappable, ValueSlider } from "@/components/primitives";
import { showPageNumberSheet } from "@/components/reader/sheets/pageNumberSheet";
import { setSliderHeld, useActivity } from "@/stores/activityStore";
import { space, TOUCH_TARGET } from "@/theme";

// As wide as a digit. It keeps the slider from changing length under the finger.
const FIGURE_SPACE = "\u2007";

interface PageSliderProps {
  pageIndex: number;
  pageCount: number;
  onTurnTo: (pageIndex: number) => void;
}

/** The page turns only when the thumb is let go, so that dragging spends nothing. */
export function PageSlider({ pageIndex, pageCount, onTurnTo }: PageSliderProps): ReactElement {
  const { t } = useTranslation();
  const [draggedTo, setDraggedTo] = useState<number | null>(null);
  const page = (draggedTo ?? pageIndex) + 1;
  useEffect(() => () => setSliderHeld(false), []);

  /** A screen reader moves the slider without holding it. */
  function move(index: number): void {
    if (useActivity.getState().isSliderHeld) setDraggedTo(index);
    else onTurnTo(index);
  }

  function letGo(index: number): void {
    setSliderHeld(false);
    setDraggedTo(null);
    onTurnTo(index);
  }

  return (
    <View style={styles.row}>
      <IconButton
        name="chevron-back"
        size={20}
        label={t("reader.previous")}
        disabled={pageIndex === 0}
        onPress={() => onTurnTo(pageIndex - 1)}
      />
      <ValueSlider
        accessibilityLabel={t("reader.slider")}
        maximumValue={pageCount - 1}
        step={1}
        value={pageIndex}
        onSlidingStart={() => setSliderHeld(true)}
        onValueChange={move}
        onSlidingComplete={letGo}
        style={styles.slider}
      />
      <Tappable
        aria-label={t("reader.position", { page, total: pageCount })}
        onPress={() => showPageNumberSheet(pageCount, onTurnTo)}
        style={styles.position}
      >
        <BarText
          variant="label"
          tone={draggedTo === null ? "secondary" : "accent"}
          style={styles.figures}
        >
          {`${String(page).padStart(String(pageCount).length, FIGURE_SPACE)} / ${pageCount}`}
        </BarText>
      </Tappable>
      <IconButton
        name="chevron-forward"
        size={20}
        label={t("reader.next")}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onTurnTo(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: "row", alignItems: "center" },
  slider: { flex: 1 },
  position: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: "center",
    paddingLeft: space.md,
  },
  figures: { fontVariant: ["tabular-nums"] },
});
