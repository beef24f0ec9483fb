CREATE TABLE "atm_statuses" (
	"atm_id" text PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"is_sandbox" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reservations_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"revision" integer DEFAULT 0 NOT NULL,
	"user_id" uuid NOT NULL,
	"idempotency_key" text,
	"requested_atm_id" text NOT NULL,
	"atm" json NOT NULL,
	"card_id" text NOT NULL,
	"card_type" text NOT NULL,
	"card_last4" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"state" text DEFAULT 'draft' NOT NULL,
	"failure_reason" text,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"was_placed" boolean DEFAULT false NOT NULL,
	"is_cancel_requested" boolean DEFAULT false NOT NULL,
	"hold_state" text DEFAULT 'unknown' NOT NULL,
	"hold_version" bigint DEFAULT 0 NOT NULL,
	"events" json DEFAULT '[]'::json NOT NULL,
	"next_check_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"bank_customer_id" text NOT NULL,
	"name" text,
	"preferences" jsonb,
	CONSTRAINT "users_bankCustomerId_unique" UNIQUE("bank_customer_id")
);
--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "atm_statuses_by_revision" ON "atm_statuses" USING btree ("revision");--> statement-breakpoint
CREATE UNIQUE INDEX "one_active_reservation_per_user" ON "reservations" USING btree ("user_id") WHERE "reservations"."state" in ('draft', 'reserved', 'enRoute', 'atAtm');--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_hold_per_user" ON "reservations" USING btree ("user_id") WHERE "reservations"."hold_state" in ('unknown', 'held');--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_by_idempotency_key" ON "reservations" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "reservations_by_user" ON "reservations" USING btree ("user_id","ordinal");--> statement-breakpoint
CREATE INDEX "reservations_to_check" ON "reservations" USING btree ("next_check_at") WHERE "reservations"."next_check_at" is not null;--> statement-breakpoint
CREATE INDEX "sessions_by_expiry" ON "sessions" USING btree ("expires_at");