import { useMutation, useQuery } from "@tanstack/react-query";
import { PLAN_IDS, type PlanId } from "@twinleaf/core/units";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Notice, ParagraphBars } from "@/components/primitives";
import { buyPlan, type PurchaseOutcome, restorePurchases } from "@/features/billing/entitlement";
import { failureInOneLine, reportFailure } from "@/features/prompts";
import { useServices } from "@/hooks/useServices";
import { failureCodeOf } from "@/services/failures";
import { useActivity } from "@/stores/activityStore";
import { showToast } from "@/stores/overlayStore";
import { PlanRow } from "./PlanRow";

interface PlanOffersProps {
  onActivated?: () => void;
}

/** The store's plans. With no store, the server's allowances are still shown. */
export function PlanOffers({ onActivated }: PlanOffersProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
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

  if (store.isPending) return <ParagraphBars lines={6} />;
  return (
    <>
      <Card title={t("plans.monthly")}>
        {PLAN_IDS.map((planId) => (
          <PlanRow
            key={planId}
            planId={planId}
            offer={store.data?.find((plan) => plan.planId === planId)}
            isBuying={purchase.isPending}
            onBuy={() => purchase.mutate(planId)}
          />
        ))}
      </Card>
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
