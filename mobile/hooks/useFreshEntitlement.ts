import { useQuery } from "@tanstack/react-query";
import { refreshEntitlement } from "@/features/billing/entitlement";
import { useActivity } from "@/stores/activityStore";
import { type EntitlementState, useEntitlement } from "@/stores/entitlementStore";
import { useServices } from "./useServices";

/** What the account can use: the stored answer at once, and the server's as soon as it comes. */
export function useFreshEntitlement(isShown = true): EntitlementState & { isLoading: boolean } {
  const services = useServices();
  const isOnline = useActivity((activity) => activity.isOnline);
  const { isLoading } = useQuery({
    queryKey: ["entitlement"],
    queryFn: () => refreshEntitlement(services).then(() => null),
    enabled: isShown && isOnline,
    staleTime: 0,
  });
  return { ...useEntitlement(), isLoading };
}
