import { and, eq, gt, isNull, or, type SQL, sql } from "drizzle-orm";
import { prepared } from "../database/database";
import { accounts, chargedRequests, usageEvents } from "../database/schema";

/** The value of that name among those that the statement is run with. */
function given(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

const request = {
  id: given("requestId"),
  accountId: given("accountId"),
  attemptId: given("attemptId"),
  units: given("units"),
  expiresAt: given("expiresAt"),
};
const reservation = { ...request, reply: null };
const finishedRequest = { ...request, reply: given("reply") };

/** The request itself and the account's reservations, where they have not run out. */
export const selectRequests = prepared((session) => {
  const { id, accountId, reply, expiresAt } = chargedRequests;
  const isReservation = and(eq(accountId, request.accountId), isNull(reply));
  return session
    .select()
    .from(chargedRequests)
    .where(and(or(eq(id, request.id), isReservation), gt(expiresAt, given("now"))))
    .prepare("select_requests");
});

export const writeReservation = prepared((session) =>
  session
    .insert(chargedRequests)
    .values(reservation)
    .onConflictDoUpdate({ target: chargedRequests.id, set: reservation })
    .prepare("write_reservation"),
);

/** The reply, the usage event and the account's new count, in one round trip. */
export const writeCharge = prepared((session) => {
  const { accountId, units } = request;
  const storeReply = session
    .insert(chargedRequests)
    .values(finishedRequest)
    .onConflictDoUpdate({ target: chargedRequests.id, set: finishedRequest });
  const recordEvent = session
    .insert(usageEvents)
    .values({ accountId, units, pageRef: given("pageRef"), mode: given("mode"), at: given("now") });
  return session
    .with(session.$with("reply").as(storeReply), session.$with("event").as(recordEvent))
    .update(accounts)
    .set({ planId: given("planId"), periodEnd: given("periodEnd"), usedUnits: given("usedUnits") })
    .where(eq(accounts.id, accountId))
    .prepare("write_charge");
});
