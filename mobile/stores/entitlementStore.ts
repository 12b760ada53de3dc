import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Capabilities, Charge, Usage } from "@twinleaf/core/api";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** What the server last said this account can use. It is kept to be shown offline. */
export interface EntitlementState {
  usage: Usage | null;
  refreshedAt: number | null;
  capabilities: Capabilities | null;
}

const unknown: EntitlementState = { usage: null, refreshedAt: null, capabilities: null };

export const useEntitlement = create<EntitlementState>()(
  persist(() => unknown, {
    name: "entitlement",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function unitsLeftIn(usage: Usage): number {
  return Math.max(0, usage.allowanceUnits - usage.usedUnits);
}

export function recordCapabilities(capabilities: Capabilities): void {
  useEntitlement.setState({ capabilities });
}

export function recordUsage(usage: Usage): void {
  useEntitlement.setState({ usage, refreshedAt: Date.now() });
}

export function recordCharge({ unitsRemaining }: Charge): void {
  const { usage } = useEntitlement.getState();
  if (!usage) return;
  recordUsage({ ...usage, usedUnits: Math.max(0, usage.allowanceUnits - unitsRemaining) });
}
