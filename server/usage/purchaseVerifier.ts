import type { Entitlement } from "@twinleaf/core/api";

/** Whether the store confirms that this is the account's current subscription. */
export type PurchaseVerifier = (accountId: string, entitlement: Entitlement) => Promise<boolean>;

/** There is no store billing yet, and a client's word is no proof. */
export const refuseEveryPurchase: PurchaseVerifier = async () => false;
