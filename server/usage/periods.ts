import type { Entitlement, Usage } from "@twinleaf/core/api";
import type { Account } from "../database/schema";
import type { Allowances } from "../settings";
import { DAY_MS } from "../time";

/** A store's month can run a few days past the calendar's. Those days are no period of their own. */
const SHORTEST_PAID_PERIOD_MS = 7 * DAY_MS;

/** In UTC. A month that lacks the date's day takes its last one. */
function addMonths(date: Date, months: number): Date {
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + months];
  const lastDay = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  const moved = new Date(date);
  moved.setUTCFullYear(year, month, Math.min(date.getUTCDate(), lastDay));
  return moved;
}

/** The first date after `after` that lies a whole number of months from `anchor`. */
export function nextMonthlyDate(anchor: Date, after: Date): Date {
  const years = after.getUTCFullYear() - anchor.getUTCFullYear();
  const months = 12 * years + after.getUTCMonth() - anchor.getUTCMonth();
  const inThatMonth = addMonths(anchor, months);
  return inThatMonth > after ? inThatMonth : addMonths(anchor, months + 1);
}

/** Paid months are counted back from the end of the plan, so that the last one ends with it. */
function endOfPaidPeriod(paidUntil: Date, start: Date, now: Date): Date {
  const earliest = new Date(Math.max(start.getTime() + SHORTEST_PAID_PERIOD_MS, now.getTime()));
  return paidUntil <= earliest ? paidUntil : nextMonthlyDate(paidUntil, earliest);
}

/** The account as it stands now. No job resets usage: a period that has ended is replaced here. */
export function inCurrentPeriod(account: Account, now: Date): Account {
  const { paidUntil, periodEnd, createdAt } = account;
  if (now < periodEnd) return account;
  if (paidUntil && now < paidUntil) {
    return { ...account, usedUnits: 0, periodEnd: endOfPaidPeriod(paidUntil, periodEnd, now) };
  }
  const freeSince = paidUntil ?? createdAt;
  return { ...account, usedUnits: 0, planId: null, periodEnd: nextMonthlyDate(freeSince, now) };
}

/** The units used stay as they are, whether this is a purchase, an upgrade or a restore. */
export function withEntitlement(account: Account, entitlement: Entitlement, now: Date): Account {
  const { planId } = entitlement;
  const paidUntil = new Date(entitlement.periodEnd);
  if (paidUntil <= now) return account;
  const continuesPlan = planId === account.planId && paidUntil >= account.periodEnd;
  const periodEnd = continuesPlan ? account.periodEnd : endOfPaidPeriod(paidUntil, now, now);
  return { ...account, planId, paidUntil, periodEnd };
}

export function usageOf(account: Account, allowances: Allowances): Usage {
  return {
    planId: account.planId,
    allowanceUnits: allowances[account.planId ?? "free"],
    usedUnits: account.usedUnits,
    periodEnd: account.periodEnd.toISOString(),
  };
}

/** Never below zero, though a move to a smaller plan can leave more used than allowed. */
export function unitsLeft(account: Account, allowances: Allowances): number {
  const { allowanceUnits, usedUnits } = usageOf(account, allowances);
  return Math.max(0, allowanceUnits - usedUnits);
}
