import { randomUUID } from "node:crypto";
import { Refusal } from "@twinleaf/core/errors";
import { eq } from "drizzle-orm";
import { type Database, inTransaction, type Transaction } from "../database/database";
import { type Account, accounts } from "../database/schema";
import { inCurrentPeriod, nextMonthlyDate } from "../usage/periods";

export function unknownAccount(): Refusal {
  return new Refusal("unknown_account", "Send an account's id as `Authorization: Bearer <id>`.");
}

export async function createAccount(database: Database): Promise<string> {
  const id = randomUUID();
  const createdAt = new Date();
  const periodEnd = nextMonthlyDate(createdAt, createdAt);
  await database.insert(accounts).values({ id, createdAt, periodEnd, usedUnits: 0 });
  return id;
}

export async function findAccount(database: Database, id: string): Promise<Account | null> {
  const [account] = await database.select().from(accounts).where(eq(accounts.id, id));
  return account ? inCurrentPeriod(account, new Date()) : null;
}

/** Every change to an account's units or storage takes its turn here, whichever process makes it. */
export function withLockedAccount<Result>(
  database: Database,
  id: string,
  work: (transaction: Transaction, account: Account) => Promise<Result>,
): Promise<Result> {
  return inTransaction(database, async (transaction) => {
    const [account] = await transaction
      .select()
      .from(accounts)
      .where(eq(accounts.id, id))
      .for("no key update");
    if (!account) throw unknownAccount();
    return work(transaction, inCurrentPeriod(account, new Date()));
  });
}

export async function saveAccount(transaction: Transaction, account: Account): Promise<void> {
  const { id, ...fields } = account;
  await transaction.update(accounts).set(fields).where(eq(accounts.id, id));
}
