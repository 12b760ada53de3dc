import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InterfaceLanguageRow } from "@/components/pickers/languagePickers";
import { Card, CardRow, showMenu } from "@/components/primitives";
import { changeSettings, type Settings, useSettings } from "@/stores/settingsStore";

const APPEARANCES: Settings["appearance"][] = ["system", "light", "dark"];

export function GeneralCard(): ReactElement {
  const { t } = useTranslation();
  const chosen = useSettings((settings) => settings.appearance);
  const entries = APPEARANCES.map((appearance) => ({
    label: t(`settings.appearances.${appearance}`),
    isChosen: appearance === chosen,
    onChoose: () => changeSettings({ appearance }),
  }));
  return (
    <Card title={t("settings.general")}>
      <InterfaceLanguageRow />
      <CardRow
        icon="contrast-outline"
        label={t("settings.appearance")}
        value={t(`settings.appearances.${chosen}`)}
        onPress={() => showMenu(t("settings.appearance"), entries)}
      />
    </Card>
  );
}
