import type { PlanId } from "@twinleaf/core/units";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button } from "@/components/primitives";
import type { StorePlan } from "@/services/billing";
import { useEntitlement } from "@/stores/entitlementStore";
import { space } from "@/theme";

interface PlanRowProps {
  planId: PlanId;
  /** Missing where the store cannot be used. */
  offer: StorePlan | undefined;
  isBuying: boolean;
  onBuy: () => void;
}

export function PlanRow({ planId, offer, isBuying, onBuy }: PlanRowProps): ReactElement {
  const { t } = useTranslation();
  const { usage, capabilities } = useEntitlement();
  const name = offer?.name ?? t(`plans.names.${planId}`);
  const allowance = capabilities?.allowances[planId] ?? offer?.allowanceUnits;
  const isCurrent = usage?.planId === planId;
  return (
    <View style={styles.row}>
      <View style={styles.facts}>
        <AppText variant="rowTitle">{name}</AppText>
        {offer && <AppText>{t("plans.price", { price: offer.price })}</AppText>}
        {allowance !== undefined && (
          <AppText variant="hint" tone="secondary">
            {t("plans.allowance", { units: t("counts.units", { count: allowance }) })}
          </AppText>
        )}
      </View>
      {isCurrent && (
        <AppText variant="strong" tone="accent">
          {t("plans.yours")}
        </AppText>
      )}
      {offer && !isCurrent && (
        <Button
          variant="compact"
          label={t("plans.subscribe")}
          spokenLabel={t("plans.subscribeTo", { plan: name })}
          disabled={isBuying}
          onPress={onBuy}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.sm,
    padding: space.md,
  },
  facts: { minWidth: 160, flexGrow: 1, flexShrink: 1 },
});
