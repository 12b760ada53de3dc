import { t } from "i18next";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, IconButton } from "@/components/primitives";
import { formatPercent } from "@/i18n/formats";
import { openSheet } from "@/stores/overlayStore";
import { changeSettings, useSettings } from "@/stores/settingsStore";
import { space } from "@/theme";

const SCALES = [0.8, 0.9, 1, 1.15, 1.3, 1.5, 1.75];

export function showTextSizeSheet(): void {
  openSheet({ title: t("reader.textSize.title"), closesWith: "done", content: <TextSizeSteps /> });
}

function TextSizeSteps(): ReactElement {
  const current = useSettings((settings) => settings.textScale);
  const smaller = SCALES.findLast((scale) => scale < current);
  const larger = SCALES.find((scale) => scale > current);
  return (
    <View style={styles.steps}>
      <IconButton
        name="remove-circle-outline"
        size={32}
        tone="accent"
        label={t("reader.textSize.smaller")}
        disabled={!smaller}
        onPress={() => changeSettings({ textScale: smaller })}
      />
      <AppText aria-live="polite" variant="rowTitle">
        {formatPercent(current)}
      </AppText>
      <IconButton
        name="add-circle-outline"
        size={32}
        tone="accent"
        label={t("reader.textSize.larger")}
        disabled={!larger}
        onPress={() => changeSettings({ textScale: larger })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    paddingVertical: space.sm,
  },
});
