import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Switch, View } from "react-native";
import { LanguageRow } from "@/components/pickers/languagePickers";
import { ModeRow } from "@/components/pickers/modePickers";
import { Card, CardRow, ValueSlider } from "@/components/primitives";
import { changeDefaultLanguage } from "@/features/translating/defaultLanguage";
import { useServices } from "@/hooks/useServices";
import { changeSettings, useSettings } from "@/stores/settingsStore";
import { space, usePalette } from "@/theme";

export function ReadingCard(): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  const services = useServices();
  const settings = useSettings();
  return (
    <Card title={t("settings.reading")}>
      <LanguageRow
        icon="language-outline"
        label={t("settings.targetLang")}
        chosen={settings.targetLang}
        onChoose={(language) => changeDefaultLanguage(services, language)}
      />
      <ModeRow
        label={t("settings.mode")}
        chosen={settings.defaultMode}
        onChoose={(defaultMode) => changeSettings({ defaultMode })}
      />
      <CardRow
        icon="play-skip-forward-outline"
        label={t("settings.autoPrepare.title")}
        hint={t("settings.autoPrepare.hint")}
      >
        <View>
          <Switch
            aria-label={t("settings.autoPrepare.title")}
            value={settings.autoPrepare}
            onValueChange={(autoPrepare) => changeSettings({ autoPrepare })}
            trackColor={{ true: colors.accent, false: colors.track }}
          />
        </View>
      </CardRow>
      <SpeechRateRow rate={settings.speechRate} />
    </Card>
  );
}

function SpeechRateRow({ rate }: { rate: number }): ReactElement {
  const { t } = useTranslation();
  // Feeding the slider its own value while it is dragged makes the thumb stutter.
  const [rateAtFirst] = useState(rate);
  return (
    <>
      <CardRow
        icon="volume-medium-outline"
        label={t("settings.speechRate")}
        value={`${rate.toFixed(1)}×`}
      />
      <ValueSlider
        accessibilityLabel={t("settings.speechRate")}
        minimumValue={0.5}
        maximumValue={2}
        step={0.1}
        value={rateAtFirst}
        onValueChange={(speechRate) => changeSettings({ speechRate })}
        style={styles.slider}
      />
    </>
  );
}

const styles = StyleSheet.create({
  slider: { marginHorizontal: space.md, marginTop: -space.sm },
});
