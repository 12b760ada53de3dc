import { addressOf } from "../http/rateLimit";
import type { App, Services } from "../services";
import { createAccount } from "./accounts";
import { countSignUp } from "./signUps";

export function addAccountRoutes(app: App, { database, settings }: Services): void {
  app.post("/accounts", { config: { isPublic: true } }, async (request) => {
    await countSignUp(database, addressOf(request), settings.NEW_ACCOUNTS_A_DAY);
    return { accountId: await createAccount(database) };
  });
}
