import type { Entitlement, Usage } from "@twinleaf/core/api";
import type { PlanId } from "@twinleaf/core/units";
import { failureCodeOf } from "@/services/failures";
import type { Services } from "@/services/services";
import { recordCapabilities, recordUsage } from "@/stores/entitlementStore";

/** "pending" is a plan that the store has sold and our server has yet to hear of. */
export type PurchaseOutcome = "active" | "pending" | "none";

/** A plan that the server does not have yet is sent, so a purchase that missed it still arrives. */
export async function refreshEntitlement({ backend, billing }: Services): Promise<void> {
  const [capabilities, usage] = await Promise.all([backend.getCapabilities(), backend.getUsage()]);
  recordCapabilities(capabilities);
  recordUsage(usage);

  const entitlement = await billing.getEntitlement();
  if (entitlement && isNewsTo(usage, entitlement))
    recordUsage(await backend.putEntitlement(entitlement));
}

function isNewsTo(usage: Usage, { planId, periodEnd }: Entitlement): boolean {
  return planId !== usage.planId || Date.parse(periodEnd) !== Date.parse(usage.periodEnd);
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
