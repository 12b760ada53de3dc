import { entitlementSchema, type Usage } from "@twinleaf/core/api";
import { Refusal } from "@twinleaf/core/errors";
import { saveAccount, withLockedAccount } from "../accounts/accounts";
import { accountOf } from "../accounts/signIn";
import type { App, Services } from "../services";
import { usageOf, withEntitlement } from "./periods";

export function addUsageRoutes(app: App, { database, allowances, verifyPurchase }: Services): void {
  app.get("/usage", async (request): Promise<Usage> => usageOf(accountOf(request), allowances));

  app.put("/entitlement", { schema: { body: entitlementSchema } }, async (request) => {
    const { id } = accountOf(request);
    if (!(await verifyPurchase(id, request.body))) {
      throw new Refusal("purchase_unverified", "The store has not confirmed this purchase.");
    }
    return withLockedAccount(database, id, async (transaction, account) => {
      const entitled = withEntitlement(account, request.body, new Date());
      await saveAccount(transaction, entitled);
      return usageOf(entitled, allowances);
    });
  });
}
