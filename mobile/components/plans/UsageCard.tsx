import type { Usage } from "@twinleaf/core/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Card, ProgressBar } from "@/components/primitives";
import { formatDate, formatTimeAgo } from "@/i18n/formats";
import { useActivity } from "@/stores/activityStore";
import { space } from "@/theme";

interface UsageCardProps {
  usage: Usage;
  refreshedAt: number | null;
}

export function UsageCard({ usage, refreshedAt }: UsageCardProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useActivity((activity) => activity.isOnline);
  const { usedUnits: used, allowanceUnits: allowance } = usage;
  return (
    <Card title={t("plans.current")}>
      <View style={styles.usage}>
        <AppText variant="rowTitle">{t(`plans.names.${usage.planId ?? "free"}`)}</AppText>
        <ProgressBar share={allowance > 0 ? used / allowance : 1} thickness={8} />
        <View>
          <AppText>{t("plans.used", { used, allowance })}</AppText>
          <AppText variant="hint" tone="secondary">
            {t("plans.resets", { date: formatDate(usage.periodEnd) })}
          </AppText>
          {!isOnline && refreshedAt !== null && (
            <AppText variant="hint" tone="secondary">
              {t("plans.asOf", { time: formatTimeAgo(refreshedAt) })}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  usage: { gap: space.sm, padding: space.md },
});
