import { useMutation, useQuery } from "@tanstack/react-query";
import { PLAN_IDS, type PlanId } from "@twinleaf/core/units";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  CardRow,
  type IconName,
  Notice,
  ParagraphBars,
} from "@/components/primitives";
import { buyPlan, type PurchaseOutcome, restorePurchases } from "@/features/billing/entitlement";
import { failureInOneLine, reportFailure } from "@/features/prompts";
import { useServices } from "@/hooks/useServices";
import { failureCodeOf } from "@/services/failures";
import { useActivity } from "@/stores/activityStore";
import { useEntitlement } from "@/stores/entitlementStore";
import { showToast } from "@/stores/overlayStore";

const ICONS: Record<PlanId, IconName> = {
  plus: "leaf-outline",
  pro: "book-outline",
  max: "library-outline",
};

interface PlanOffersProps {
  onActivated?: () => void;
}

/** The store's plans. With no store, the server's allowances are still shown. */
export function PlanOffers({ onActivated }: PlanOffersProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { usage, capabilities } = useEntitlement();
  const isOnline = useActivity((activity) => activity.isOnline);
  const store = useQuery({
    queryKey: ["storePlans", isOnline],
    queryFn: () => services.billing.getPlans(),
  });

  function announce(outcome: PurchaseOutcome): void {
    showToast(t(`plans.outcomes.${outcome}`));
    if (outcome === "active") onActivated?.();
  }

  const purchase = useMutation({
    mutationFn: (planId: PlanId) => buyPlan(services, planId),
    onSuccess: (outcome) => outcome !== "none" && announce(outcome),
    onError: reportFailure,
  });
  const restore = useMutation({
    mutationFn: () => restorePurchases(services),
    onSuccess: announce,
    onError: reportFailure,
  });

  function renderPlan(planId: PlanId): ReactElement {
    const offer = store.data?.find((plan) => plan.planId === planId);
    const name = offer?.name ?? t(`plans.names.${planId}`);
    const count = capabilities?.allowances[planId] ?? offer?.allowanceUnits;
    const isCurrent = usage?.planId === planId;
    const lines = [
      count && t("plans.allowance", { units: t("counts.units", { count }) }),
      offer && t("plans.price", { price: offer.price }),
    ];
    return (
      <CardRow
        key={planId}
        icon={ICONS[planId]}
        label={name}
        hint={lines.filter(Boolean).join("\n")}
        value={isCurrent ? t("plans.yours") : undefined}
      >
        {offer && !isCurrent && (
          <Button
            variant="compact"
            label={t("plans.subscribe")}
            spokenLabel={t("plans.subscribeTo", { plan: name })}
            disabled={purchase.isPending}
            onPress={() => purchase.mutate(planId)}
          />
        )}
      </CardRow>
    );
  }

  if (store.isPending) return <ParagraphBars lines={6} />;
  return (
    <>
      <Card title={t("plans.monthly")}>{PLAN_IDS.map(renderPlan)}</Card>
      {store.error && <Notice message={failureInOneLine(failureCodeOf(store.error))} />}
      <Button
        variant="plain"
        label={t("plans.restore")}
        isBusy={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </>
  );
}
