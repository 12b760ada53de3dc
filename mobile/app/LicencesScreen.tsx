import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import LICENCES from "@/assets/licences.json";
import { AppText, List, ListRow, Screen, StackHeader } from "@/components/primitives";
import { reportFailure } from "@/features/prompts";
import { useServices } from "@/hooks/useServices";

const PACKAGE_PAGES = "https://www.npmjs.com/package/";

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Screen>
      <StackHeader title={t("settings.licences")} />
      <List
        data={Object.entries(LICENCES)}
        renderItem={({ item: [name, licence] }) => (
          <ListRow onPress={() => system.openUrl(PACKAGE_PAGES + name).catch(reportFailure)}>
            <AppText variant="strong">{name}</AppText>
            <AppText variant="hint" tone="secondary">
              {licence}
            </AppText>
          </ListRow>
        )}
      />
    </Screen>
  );
}
