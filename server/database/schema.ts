// After a change here, run `npx drizzle-kit generate --name <what changed>` in server/.
import type { TranslatedBlock } from "@twinleaf/core/api";
import type { GlossaryEntry } from "@twinleaf/core/glossary";
import type { Mode, PlanId } from "@twinleaf/core/units";
import { sql } from "drizzle-orm";
import { bigint, index, integer, json, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

const ZONED = { withTimezone: true };

export const accounts = pgTable("accounts", {
  id: uuid("id").primaryKey(),
  createdAt: timestamp("created_at", ZONED).notNull(),
  planId: text("plan_id").$type<PlanId>(),
  /** The end of the last plan that was paid for. It stays after the plan has lapsed. */
  paidUntil: timestamp("paid_until", ZONED),
  /** The end of the period that `usedUnits` counts. */
  periodEnd: timestamp("period_end", ZONED).notNull(),
  usedUnits: integer("used_units").notNull(),
});
export type Account = typeof accounts.$inferSelect;

/** How many accounts a network address has asked for today. */
export const signUps = pgTable("sign_ups", {
  address: text("address").primaryKey(),
  count: integer("count").notNull(),
  expiresAt: timestamp("expires_at", ZONED).notNull(),
});

export const usageEvents = pgTable(
  "usage_events",
  {
    id: bigint("id", { mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    accountId: uuid("account_id")
      .notNull()
      .references(() => accounts.id),
    pageRef: text("page_ref").notNull(),
    mode: text("mode").$type<Mode | "ocr">().notNull(),
    units: integer("units").notNull(),
    at: timestamp("at", ZONED).notNull(),
  },
  (table) => [index().on(table.accountId)],
);

/** A reservation of units while `reply` is null, and a reply kept for replay afterwards. */
export const chargedRequests = pgTable(
  "charged_requests",
  {
    id: text("id").primaryKey(),
    accountId: uuid("account_id")
      .notNull()
      .references(() => accounts.id),
    attemptId: uuid("attempt_id").notNull(),
    units: integer("units").notNull(),
    // Users' text is kept as json, since jsonb refuses U+0000 and lone surrogates.
    reply: json("reply").$type<object>(),
    expiresAt: timestamp("expires_at", ZONED).notNull(),
  },
  (table) => [
    index().on(table.accountId),
    index().on(table.expiresAt),
    index("reservations_index")
      .on(table.accountId)
      .where(sql`${table.reply} is null`),
  ],
);

/** What a failed translation had finished, by the request's id, so that Retry carries on. */
export const unfinishedPages = pgTable("unfinished_pages", {
  requestId: text("request_id").primaryKey(),
  accountId: uuid("account_id")
    .notNull()
    .references(() => accounts.id),
  parts: json("parts").$type<TranslatedBlock[]>().notNull(),
  expiresAt: timestamp("expires_at", ZONED).notNull(),
});

export const glossaries = pgTable("glossaries", {
  accountId: uuid("account_id")
    .primaryKey()
    .references(() => accounts.id),
  entries: json("entries").$type<GlossaryEntry[]>().notNull(),
});

/** A row is made before its file, so every file has one. `type` is null until the upload is in. */
export const documents = pgTable(
  "documents",
  {
    id: uuid("id").primaryKey(),
    accountId: uuid("account_id")
      .notNull()
      .references(() => accounts.id),
    bytes: integer("bytes").notNull(),
    type: text("type").$type<"pdf" | "docx">(),
    pageCount: integer("page_count").notNull().default(0),
    expiresAt: timestamp("expires_at", ZONED).notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.expiresAt)],
);
