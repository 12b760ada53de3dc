import type { Entitlement } from "@twinleaf/core/api";
import type { PlanId } from "@twinleaf/core/units";
import { failureCodeOf } from "@/services/failures";
import type { Services } from "@/services/services";
import { recordCapabilities, recordUsage } from "@/stores/entitlementStore";

/** "pending" is a plan that the store has sold and our server has yet to hear of. */
export type PurchaseOutcome = "active" | "pending" | "none";

/** The store's word is sent on every refresh, so a purchase that missed the server still arrives. */
export async function refreshEntitlement({ backend, billing }: Services): Promise<void> {
  await Promise.all([
    backend.getCapabilities().then(recordCapabilities),
    backend.getUsage().then(recordUsage),
  ]);
  const entitlement = await billing.getEntitlement();
  if (entitlement) recordUsage(await backend.putEntitlement(entitlement));
}

export async function buyPlan(services: Services, planId: PlanId): Promise<PurchaseOutcome> {
  return activate(services, await services.billing.purchase(planId));
}

export async function restorePurchases(services: Services): Promise<PurchaseOutcome> {
  return activate(services, await services.billing.restore());
}

async function activate(
  { backend }: Services,
  entitlement: Entitlement | null,
): Promise<PurchaseOutcome> {
  if (!entitlement) return "none";
  try {
    const usage = await backend.putEntitlement(entitlement);
    recordUsage(usage);
    return usage.planId ? "active" : "none";
  } catch (error) {
    if (failureCodeOf(error) === "purchase_unverified") throw error;
    return "pending";
  }
}
