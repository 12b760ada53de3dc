import type { PurchaseVerifier } from "../../server/usage/purchaseVerifier";

/** The fake Billing has no store behind it to ask. */
export const trustEveryPurchase: PurchaseVerifier = async () => true;
