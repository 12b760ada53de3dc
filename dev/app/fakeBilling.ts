import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Entitlement } from "@twinleaf/core/api";
import { addMonths } from "date-fns/addMonths";
import type { Billing, StorePlan } from "@/services/billing";
import type { Dialogs } from "@/services/dialogs";

const STORAGE_KEY = "fakeBilling";

const PLANS: StorePlan[] = [
  { planId: "plus", name: "Plus", price: "$4.99", allowanceUnits: 500 },
  { planId: "pro", name: "Pro", price: "$12.99", allowanceUnits: 2000 },
  { planId: "max", name: "Max", price: "$29.99", allowanceUnits: 6000 },
];

export interface FakeBilling extends Billing {
  /** Sets what the store believes has been bought. */
  setEntitlement(entitlement: Entitlement | null): Promise<void>;
}

/** A store that takes no money. Its purchase sheet is a plain dialog. */
export function createFakeBilling(dialogs: Dialogs): FakeBilling {
  function setEntitlement(entitlement: Entitlement | null): Promise<void> {
    return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(entitlement));
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "null");
  }

  return {
    setEntitlement,
    getEntitlement,
    restore: getEntitlement,
    getPlans: async () => PLANS,
    async purchase(planId) {
      const answer = await dialogs.ask({
        title: "Test store",
        message: "Nothing is charged.",
        cancelLabel: "Cancel",
        answers: [{ id: "buy", label: "Buy" }],
      });
      if (!answer) return null;
      const entitlement = { planId, periodEnd: addMonths(new Date(), 1).toISOString() };
      await setEntitlement(entitlement);
      return entitlement;
    },
  };
}
