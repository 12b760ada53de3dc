import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PlansOverview } from "@/components/plans/PlansOverview";
import { AppText, Screen, ScreenScroll } from "@/components/primitives";

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab>
      <ScreenScroll>
        <AppText variant="screenTitle" role="heading">
          {t("tabs.Plans")}
        </AppText>
        <PlansOverview />
      </ScreenScroll>
    </Screen>
  );
}
