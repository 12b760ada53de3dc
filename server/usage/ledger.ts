// Units are reserved before an engine runs and charged once it has succeeded. A reservation is a
// short lease that its process keeps renewing, so the units of a process that dies come back
// by themselves.
import { Refusal } from "@twinleaf/core/errors";
import type { Charge } from "@twinleaf/core/api";
import { REPLY_KEPT_HOURS } from "@twinleaf/core/limits";
import type { Mode } from "@twinleaf/core/units";
import { and, eq, inArray, isNotNull, isNull, lte, type SQL } from "drizzle-orm";
import { withLockedAccount } from "../accounts/accounts";
import type { Database, Session } from "../database/database";
import { chargedRequests } from "../database/schema";
import type { Allowances } from "../settings";
import { fromNow, HOUR_MS } from "../time";
import { selectRequests, writeCharge, writeReservation } from "./ledgerStatements";
import { unitsLeft } from "./periods";

export const LEASE_MS = 6000;

export interface Ledger {
  database: Database;
  allowances: Allowances;
}

/** One try at a request. Every try at the same request has the same `requestId`. */
export interface Attempt {
  attemptId: string;
  requestId: string;
  accountId: string;
  pageRef: string;
  mode: Mode | "ocr";
  units: number;
}

export type Reservation =
  | { state: "reserved"; unitsRemaining: number }
  | { state: "running" }
  | { state: "finished"; reply: Charge };

export function reserve({ database, allowances }: Ledger, attempt: Attempt): Promise<Reservation> {
  return withLockedAccount(database, attempt.accountId, async (transaction, account) => {
    const unitsRemaining = unitsLeft(account, allowances);
    const { own, reservedByOthers } = await findRequests(transaction, attempt);
    if (own?.reply) return { state: "finished", reply: freeReply(own.reply, unitsRemaining) };
    if (own) return { state: "running" };
    checkUnits(attempt.units, unitsRemaining - reservedByOthers);
    await writeReservation(transaction).execute({ ...attempt, expiresAt: fromNow(LEASE_MS) });
    return { state: "reserved", unitsRemaining };
  });
}

/** Charges for a result and stores it, at once. It is right even where the lease has run out. */
export function settle(
  { database, allowances }: Ledger,
  attempt: Attempt,
  result: object,
): Promise<Charge> {
  const { accountId, units } = attempt;
  return withLockedAccount(database, accountId, async (transaction, account) => {
    const unitsBefore = unitsLeft(account, allowances);
    const { own } = await findRequests(transaction, attempt);
    if (own?.reply) return freeReply(own.reply, unitsBefore);
    checkUnits(units, unitsBefore);
    await writeCharge(transaction).execute({
      ...attempt,
      planId: account.planId,
      periodEnd: account.periodEnd,
      usedUnits: account.usedUnits + units,
      reply: result,
      now: new Date(),
      expiresAt: fromNow(REPLY_KEPT_HOURS * HOUR_MS),
    });
    return { ...result, unitsCharged: units, unitsRemaining: unitsBefore - units };
  });
}

export async function renew({ database }: Ledger, attempts: Attempt[]): Promise<void> {
  await database
    .update(chargedRequests)
    .set({ expiresAt: fromNow(LEASE_MS) })
    .where(reservationsOf(attempts));
}

export async function release({ database }: Ledger, attempt: Attempt): Promise<void> {
  await database.delete(chargedRequests).where(reservationsOf([attempt]));
}

export async function removeReplies(database: Database, accountId: string): Promise<void> {
  await database
    .delete(chargedRequests)
    .where(and(eq(chargedRequests.accountId, accountId), isNotNull(chargedRequests.reply)));
}

export async function removeExpiredRequests(database: Database): Promise<void> {
  await database.delete(chargedRequests).where(lte(chargedRequests.expiresAt, new Date()));
}

export function freeReply<Result>(result: Result, unitsRemaining: number): Result & Charge {
  return { ...result, unitsCharged: 0, unitsRemaining };
}

function checkUnits(cost: number, available: number): void {
  if (cost > Math.max(0, available)) {
    throw new Refusal("quota_exceeded", "Too few units are left in this period.");
  }
}

function reservationsOf(attempts: Attempt[]): SQL | undefined {
  const requestIds = attempts.map(({ requestId }) => requestId);
  const attemptIds = attempts.map(({ attemptId }) => attemptId);
  return and(
    inArray(chargedRequests.id, requestIds),
    inArray(chargedRequests.attemptId, attemptIds),
    isNull(chargedRequests.reply),
  );
}

async function findRequests(
  transaction: Session,
  { accountId, requestId }: Attempt,
): Promise<{ own?: { reply: object | null }; reservedByOthers: number }> {
  const rows = await selectRequests(transaction).execute({ accountId, requestId, now: new Date() });
  const others = rows.filter((row) => row.id !== requestId);
  return {
    own: rows.find((row) => row.id === requestId),
    reservedByOthers: others.reduce((sum, row) => sum + row.units, 0),
  };
}
