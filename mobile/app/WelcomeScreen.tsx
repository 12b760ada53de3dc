import type { Language } from "@twinleaf/core/languages";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import leavesDark from "@/assets/leaves-dark.png";
import leaves from "@/assets/leaves.png";
import { InterfaceLanguageRow, LanguageRow } from "@/components/pickers/languagePickers";
import { AppText, Button, Card, Notice, Screen, ScreenScroll } from "@/components/primitives";
import { changeSettings } from "@/stores/settingsStore";
import { NIGHT_PALETTE, space, usePalette } from "@/theme";

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const [targetLang, setTargetLang] = useState<Language | null>(null);
  return (
    <Screen>
      <ScreenScroll>
        <View style={styles.greeting}>
          <Image
            source={usePalette() === NIGHT_PALETTE ? leavesDark : leaves}
            style={styles.leaves}
          />
          <AppText variant="screenTitle" role="heading" isCentred>
            {t("welcome.title")}
          </AppText>
          <AppText tone="secondary" isCentred>
            {t("welcome.hint")}
          </AppText>
        </View>
        <Card>
          <InterfaceLanguageRow />
          <LanguageRow
            icon="language-outline"
            label={t("welcome.target")}
            placeholder={t("welcome.choose")}
            chosen={targetLang}
            onChoose={setTargetLang}
          />
        </Card>
        <Notice icon="cloud-upload-outline" message={t("welcome.notice")} />
        <Button
          label={t("welcome.action")}
          disabled={!targetLang}
          onPress={() => targetLang && changeSettings({ targetLang, onboarded: true })}
        />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  greeting: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm },
  leaves: { width: 112, height: 112 },
});
