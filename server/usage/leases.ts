import { type Attempt, LEASE_MS, type Ledger, renew } from "./ledger";

const RENEW_EVERY_MS = LEASE_MS / 3;

export interface Leases {
  /** The attempts whose reservations this process keeps alive. */
  running: Set<Attempt>;
  close(): void;
}

/** One statement renews them all, so that a backlog of pages adds no work of its own. */
export function keepLeases(ledger: Ledger): Leases {
  const running = new Set<Attempt>();
  const timer = setInterval(() => {
    // A renewal that cannot reach the database does no harm: `settle` checks the units again.
    if (running.size > 0) renew(ledger, [...running]).catch(() => {});
  }, RENEW_EVERY_MS);
  return { running, close: () => clearInterval(timer) };
}
