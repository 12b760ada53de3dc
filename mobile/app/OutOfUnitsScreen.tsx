import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PlansOverview } from "@/components/plans/PlansOverview";
import { Notice, Screen, ScreenScroll, StackHeader } from "@/components/primitives";
import type { ScreenProps } from "./navigation/routes";

/** Plans, shown over the page that could not be paid for and leading back to it. */
export function OutOfUnitsScreen({ navigation }: ScreenProps<"OutOfUnits">): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("tabs.Plans")} />
      <ScreenScroll>
        <Notice icon="alert-circle-outline" message={t("plans.outOfUnits")} />
        <PlansOverview onActivated={() => navigation.isFocused() && navigation.goBack()} />
      </ScreenScroll>
    </Screen>
  );
}
