import type { Entitlement } from "@twinleaf/core/api";
import type { PlanId } from "@twinleaf/core/units";
import { Failure } from "./failures";

export interface StorePlan {
  planId: PlanId;
  name: string;
  /** For a month, as the store words it in the buyer's currency. */
  price: string;
  allowanceUnits: number;
}

export interface Billing {
  getPlans(): Promise<StorePlan[]>;
  /** Null where the buyer cancels. */
  purchase(planId: PlanId): Promise<Entitlement | null>;
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement | null>;
}

const refuse = (): Promise<never> => Promise.reject(new Failure("store_unavailable"));

/** Twinleaf has no store billing yet, and says so. */
export const unavailableBilling: Billing = {
  getPlans: refuse,
  purchase: refuse,
  restore: refuse,
  getEntitlement: async () => null,
};
