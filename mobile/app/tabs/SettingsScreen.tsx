import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Card, CardRow, Screen, ScreenScroll } from "@/components/primitives";
import { AccountCard } from "@/components/settings/AccountCard";
import { GeneralCard } from "@/components/settings/GeneralCard";
import { ReadingCard } from "@/components/settings/ReadingCard";
import { reportFailure } from "@/features/prompts";
import { askToDeleteServerData } from "@/features/sync/deleteServerData";
import { useServices } from "@/hooks/useServices";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <Screen isTab>
      <ScreenScroll>
        <AppText variant="screenTitle" role="heading">
          {t("tabs.Settings")}
        </AppText>
        <GeneralCard />
        <ReadingCard />
        <AccountCard />
        <Card>
          <CardRow
            isDestructive
            icon="trash-outline"
            label={t("settings.deleteData.title")}
            onPress={() => askToDeleteServerData(services).catch(reportFailure)}
          />
        </Card>
        <AppText variant="caption" tone="secondary" isCentred>
          {t("settings.version", { version: Constants.expoConfig?.version })}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}
