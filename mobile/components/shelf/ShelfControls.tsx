import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChipRow, IconButton } from "@/components/primitives";
import type { ShelfOrder } from "@/database/documents";
import { changeSettings, useSettings } from "@/stores/settingsStore";
import { space } from "@/theme";

const ORDERS: ShelfOrder[] = ["recent", "title"];

export function ShelfControls(): ReactElement {
  const { t } = useTranslation();
  const order = useSettings((settings) => settings.shelfOrder);
  const otherView = useSettings(({ shelfView }) => (shelfView === "list" ? "grid" : "list"));
  return (
    <View style={styles.controls}>
      <ChipRow
        options={ORDERS.map((value) => ({ value, label: t(`shelf.orders.${value}`) }))}
        chosen={order}
        onChoose={(shelfOrder) => changeSettings({ shelfOrder })}
      />
      <IconButton
        name={`${otherView}-outline`}
        size={22}
        label={t(`shelf.views.${otherView}`)}
        onPress={() => changeSettings({ shelfView: otherView })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingRight: space.sm,
  },
});
