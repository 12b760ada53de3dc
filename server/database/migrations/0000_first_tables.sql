CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"plan_id" text,
	"paid_until" timestamp with time zone,
	"period_end" timestamp with time zone NOT NULL,
	"used_units" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "charged_requests" (
	"id" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"attempt_id" uuid NOT NULL,
	"units" integer NOT NULL,
	"reply" json,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"bytes" integer NOT NULL,
	"type" text,
	"page_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "glossaries" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"entries" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ups" (
	"address" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unfinished_pages" (
	"request_id" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"parts" json NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "usage_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "usage_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"page_ref" text NOT NULL,
	"mode" text NOT NULL,
	"units" integer NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "charged_requests" ADD CONSTRAINT "charged_requests_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "glossaries" ADD CONSTRAINT "glossaries_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unfinished_pages" ADD CONSTRAINT "unfinished_pages_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_events" ADD CONSTRAINT "usage_events_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "charged_requests_account_id_index" ON "charged_requests" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "charged_requests_expires_at_index" ON "charged_requests" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "reservations_index" ON "charged_requests" USING btree ("account_id") WHERE "charged_requests"."reply" is null;--> statement-breakpoint
CREATE INDEX "documents_account_id_index" ON "documents" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "documents_expires_at_index" ON "documents" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "usage_events_account_id_index" ON "usage_events" USING btree ("account_id");