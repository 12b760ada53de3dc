import { randomUUID } from "node:crypto";
import { Refusal } from "@twinleaf/core/errors";
import { eq, sql } from "drizzle-orm";
import { type Database, inTransaction, prepared, type Session } from "../database/database";
import { type Account, accounts } from "../database/schema";
import { inCurrentPeriod, nextMonthlyDate } from "../usage/periods";

const hasId = eq(accounts.id, sql.placeholder("id"));
const selectAccount = prepared((session) =>
  session.select().from(accounts).where(hasId).prepare("select_account"),
);
const lockAccount = prepared((session) =>
  session.select().from(accounts).where(hasId).for("no key update").prepare("lock_account"),
);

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
  const [account] = await selectAccount(database).execute({ id });
  return account ? inCurrentPeriod(account, new Date()) : null;
}

/** Every change to an account's units or storage takes its turn here, whichever process makes it. */
export function withLockedAccount<Result>(
  database: Database,
  id: string,
  work: (transaction: Session, account: Account) => Promise<Result>,
): Promise<Result> {
  return inTransaction(database, async (transaction) => {
    const [account] = await lockAccount(transaction).execute({ id });
    if (!account) throw unknownAccount();
    return work(transaction, inCurrentPeriod(account, new Date()));
  });
}

export async function saveAccount(transaction: Session, account: Account): Promise<void> {
  const { id, ...fields } = account;
  await transaction.update(accounts).set(fields).where(eq(accounts.id, id));
}
