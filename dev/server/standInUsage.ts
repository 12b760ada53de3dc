import type { Charge, Entitlement, Usage } from "@twinleaf/core/api";
import { Refusal } from "@twinleaf/core/errors";
import type { StandInAccount, StandInState } from "./standInState";

const PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

export interface Call {
  state: StandInState;
  account: StandInAccount;
  params: string[];
  query: URLSearchParams;
  key: unknown;
  body: unknown;
}

export function freePeriod(): Pick<StandInAccount, "planId" | "periodEnd" | "usedUnits"> {
  return { planId: null, periodEnd: new Date(Date.now() + PERIOD_MS), usedUnits: 0 };
}

export function currentUsage({ state, account }: Call): Usage {
  if (account.periodEnd <= new Date()) Object.assign(account, freePeriod());
  const { planId, usedUnits, periodEnd } = account;
  const allowanceUnits = state.capabilities.allowances[planId ?? "free"];
  return { planId, allowanceUnits, usedUnits, periodEnd: periodEnd.toISOString() };
}

export function entitle(call: Call, { planId, periodEnd }: Entitlement): Usage {
  const { usedUnits } = currentUsage(call);
  const plan = { planId, periodEnd: new Date(periodEnd), usedUnits };
  if (plan.periodEnd > new Date()) Object.assign(call.account, plan);
  return currentUsage(call);
}

/** `units` are needed to start; a result that `isFree` then costs none of them. */
export function charge(call: Call, units: number, result: object, isFree = false): Charge {
  const { allowanceUnits, usedUnits } = currentUsage(call);
  const unitsRemaining = Math.max(0, allowanceUnits - usedUnits);
  const body = call.body as { mode?: string; sourceLang?: string };
  const sourceLang = body.mode ? body.sourceLang : undefined;
  const meaning = { ...body, sourceLang, isAhead: undefined, context: undefined };
  const requestId = JSON.stringify([call.key, meaning]);
  const earlier = call.account.replies.get(requestId);
  if (earlier) return { ...earlier, unitsCharged: 0, unitsRemaining };
  if (units > unitsRemaining) throw new Refusal("quota_exceeded", "Too few units are left.");
  if (isFree) return { ...result, unitsCharged: 0, unitsRemaining };

  call.account.usedUnits += units;
  if (call.key) call.account.replies.set(requestId, result);
  return { ...result, unitsCharged: units, unitsRemaining: unitsRemaining - units };
}
