import { useIsFocused } from "@react-navigation/native";
import { MODES, OCR_UNITS, UNITS_A_PAGE } from "@twinleaf/core/units";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MODE_ICONS } from "@/components/pickers/modePickers";
import { AppText, Card, CardRow, Notice, ParagraphBars } from "@/components/primitives";
import { useFreshEntitlement } from "@/hooks/useFreshEntitlement";
import { PlanOffers } from "./PlanOffers";
import { UsageCard } from "./UsageCard";

interface PlansOverviewProps {
  /** Called once a plan that was bought or restored is in force. */
  onActivated?: () => void;
}

export function PlansOverview({ onActivated }: PlansOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { usage, refreshedAt, isLoading } = useFreshEntitlement(useIsFocused());
  return (
    <>
      {usage && <UsageCard usage={usage} refreshedAt={refreshedAt} />}
      {!usage && isLoading && <ParagraphBars lines={3} />}
      {!usage && !isLoading && <Notice icon="cloud-offline-outline" message={t("plans.unknown")} />}
      <PlanOffers onActivated={onActivated} />
      <Card title={t("plans.costs")}>
        {MODES.map((mode) => (
          <CardRow
            key={mode}
            icon={MODE_ICONS[mode]}
            label={t(`modes.${mode}.title`)}
            value={t("counts.units", { count: UNITS_A_PAGE[mode] })}
          />
        ))}
        <CardRow
          icon="scan-outline"
          label={t("plans.scan")}
          value={`+${t("counts.units", { count: OCR_UNITS })}`}
        />
      </Card>
      <AppText variant="hint" tone="secondary">
        {t("plans.terms")}
      </AppText>
    </>
  );
}
