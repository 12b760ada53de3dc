import { useActivity } from "@/stores/activityStore";
import { useEntitlement } from "@/stores/entitlementStore";
import { useOverlays } from "@/stores/overlayStore";
import { useSettings } from "@/stores/settingsStore";

/** Empties the stores, as the end of the app's process does. */
export function forgetMemory() {
  for (const store of [useActivity, useEntitlement, useOverlays, useSettings]) {
    store.setState(store.getInitialState(), true);
  }
}
