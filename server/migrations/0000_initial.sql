CREATE SEQUENCE "public"."feed_position" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE SEQUENCE "public"."ticket_number" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 100001 CACHE 1;--> statement-breakpoint
CREATE TABLE "account_mail" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "account_mail_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"sealed_letter" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"next_try_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "codes" (
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "codes_email_purpose_pk" PRIMARY KEY("email","purpose")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" integer NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "users_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"auth_subject" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"phone" text,
	"language" text DEFAULT 'es' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"contact_changed_at" timestamp with time zone,
	"position" bigint,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "balances" (
	"service_number" text PRIMARY KEY NOT NULL,
	"balance_clp" bigint NOT NULL,
	"credit_clp" bigint NOT NULL,
	"due_date" date,
	"last_billed_clp" bigint
);
--> statement-breakpoint
CREATE TABLE "bill_notices" (
	"bill_id" text NOT NULL,
	"day" smallint NOT NULL,
	"service_number" text NOT NULL,
	"due_at" timestamp with time zone,
	CONSTRAINT "bill_notices_bill_id_day_pk" PRIMARY KEY("bill_id","day")
);
--> statement-breakpoint
CREATE TABLE "bills" (
	"id" text PRIMARY KEY NOT NULL,
	"service_number" text NOT NULL,
	"period" text NOT NULL,
	"issue_date" date NOT NULL,
	"due_date" date NOT NULL,
	"amount_clp" bigint NOT NULL,
	"previous_balance_clp" bigint NOT NULL,
	"corrections" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"pdf_version" text,
	"record" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" text NOT NULL,
	"source" text NOT NULL,
	"service_number" text NOT NULL,
	"amount_clp" bigint NOT NULL,
	"method" text NOT NULL,
	"paid_at" timestamp with time zone NOT NULL,
	"bill_ids" text[] NOT NULL,
	"buy_order" text,
	"corrections" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"reversed_at" timestamp with time zone,
	CONSTRAINT "receipts_id_source_pk" PRIMARY KEY("id","source")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" integer,
	"service_number" text NOT NULL,
	"category" text NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"position" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "collections" (
	"user_id" integer PRIMARY KEY NOT NULL,
	"inbox_id" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"push_token" text NOT NULL,
	"platform" text NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inbox" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "inbox_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"sent_at" timestamp with time zone NOT NULL,
	"user_id" integer NOT NULL,
	"notice_id" integer NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"service_number" text NOT NULL,
	"former_name" text,
	CONSTRAINT "inbox_userId_noticeId_serviceNumber_unique" UNIQUE("user_id","notice_id","service_number")
);
--> statement-breakpoint
CREATE TABLE "mailings" (
	"first_id" bigint PRIMARY KEY NOT NULL,
	"last_id" bigint NOT NULL,
	"unless_collected" boolean NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notice_mail" (
	"inbox_id" bigint PRIMARY KEY NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"next_try_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notices_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"key" text NOT NULL,
	"facts" jsonb NOT NULL,
	"last_sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "notices_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"user_id" integer PRIMARY KEY NOT NULL,
	"muted" text[] DEFAULT '{}' NOT NULL,
	"email" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offices" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"hours" text NOT NULL,
	"phone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"secret_check" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"service_number" text NOT NULL,
	"company" text NOT NULL,
	"user_id" integer,
	"bill_ids" text[] NOT NULL,
	"items" jsonb NOT NULL,
	"amount_clp" bigint NOT NULL,
	"state" text NOT NULL,
	"rejection" text,
	"buy_order" text NOT NULL,
	"session_id" text NOT NULL,
	"gateway_token" text NOT NULL,
	"gateway_page" text NOT NULL,
	"auth_code" text,
	"imported_id" text,
	"created_at" timestamp with time zone NOT NULL,
	"commit_sent_at" timestamp with time zone,
	"settled_at" timestamp with time zone,
	"reversed_at" timestamp with time zone,
	"position" bigint NOT NULL,
	CONSTRAINT "card_payments_buyOrder_unique" UNIQUE("buy_order"),
	CONSTRAINT "card_payments_gatewayToken_unique" UNIQUE("gateway_token")
);
--> statement-breakpoint
CREATE TABLE "company_pdfs" (
	"bill_id" text PRIMARY KEY NOT NULL,
	"version" uuid NOT NULL,
	"record_hash" text NOT NULL,
	"holder_id_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_sweeps" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "report_sweeps_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ticket" text DEFAULT 'R-' || nextval('ticket_number') NOT NULL,
	"user_id" integer,
	"service_number" text NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"description" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"photo_keys" text[] DEFAULT '{}' NOT NULL,
	"photo_digests" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"opened_at" timestamp with time zone NOT NULL,
	"position" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"call_centre" text NOT NULL,
	"colour" text
);
--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" integer NOT NULL,
	"service_number" text NOT NULL,
	"alias" text,
	"linked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "links_user_id_service_number_pk" PRIMARY KEY("user_id","service_number")
);
--> statement-breakpoint
CREATE TABLE "services" (
	"service_number" text PRIMARY KEY NOT NULL,
	"holder_id_hash" text NOT NULL,
	"holder_changed_at" timestamp with time zone,
	"company" text NOT NULL,
	"address" text NOT NULL,
	"commune" text NOT NULL,
	"commune_key" text NOT NULL,
	"feeder" text,
	"tariff" text NOT NULL,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audience" (
	"interruption" integer NOT NULL,
	"user_id" integer NOT NULL,
	"cohort" integer NOT NULL,
	"service_number" text NOT NULL,
	CONSTRAINT "audience_interruption_service_number_user_id_pk" PRIMARY KEY("interruption","service_number","user_id")
);
--> statement-breakpoint
CREATE TABLE "cohorts" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "cohorts_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"interruption" integer NOT NULL,
	"joined_in" integer NOT NULL,
	"joined_with_estimate" boolean NOT NULL,
	"told" json NOT NULL,
	CONSTRAINT "one_cohort" UNIQUE("interruption","joined_in","joined_with_estimate")
);
--> statement-breakpoint
CREATE TABLE "fan_out_tasks" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "fan_out_tasks_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"lane" text NOT NULL,
	"task" json NOT NULL,
	"turn" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "general_notices" (
	"id" text PRIMARY KEY NOT NULL,
	"digest" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "interruption_areas" (
	"interruption" integer NOT NULL,
	"key" text NOT NULL,
	"added_in" integer NOT NULL,
	"removed_in" integer,
	"shown_until" timestamp with time zone NOT NULL,
	CONSTRAINT "interruption_areas_interruption_key_added_in_pk" PRIMARY KEY("interruption","key","added_in")
);
--> statement-breakpoint
CREATE TABLE "interruptions" (
	"serial" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "interruptions_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"id" text NOT NULL,
	"revision" integer NOT NULL,
	"shown" json NOT NULL,
	"timeline" json NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone,
	"restored_at" timestamp with time zone,
	"cancelled_at" timestamp with time zone,
	"last_part_restored_at" timestamp with time zone,
	"shown_until" timestamp with time zone NOT NULL,
	"as_of" timestamp with time zone NOT NULL,
	"matched" integer NOT NULL,
	"waiting" integer NOT NULL,
	CONSTRAINT "interruptions_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "restored_parts" (
	"interruption" integer NOT NULL,
	"key" text NOT NULL,
	"revision" integer NOT NULL,
	"restored_at" timestamp with time zone NOT NULL,
	CONSTRAINT "restored_parts_interruption_key_revision_pk" PRIMARY KEY("interruption","key","revision")
);
--> statement-breakpoint
CREATE TABLE "service_tallies" (
	"commune_key" text NOT NULL,
	"feeder" text NOT NULL,
	"services" integer NOT NULL,
	CONSTRAINT "service_tallies_commune_key_feeder_pk" PRIMARY KEY("commune_key","feeder")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_service_number_services_service_number_fk" FOREIGN KEY ("service_number") REFERENCES "public"."services"("service_number") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collections" ADD CONSTRAINT "collections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_token_hash_sessions_token_hash_fk" FOREIGN KEY ("token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_payments" ADD CONSTRAINT "card_payments_service_number_services_service_number_fk" FOREIGN KEY ("service_number") REFERENCES "public"."services"("service_number") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_payments" ADD CONSTRAINT "card_payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_service_number_services_service_number_fk" FOREIGN KEY ("service_number") REFERENCES "public"."services"("service_number") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_service_number_services_service_number_fk" FOREIGN KEY ("service_number") REFERENCES "public"."services"("service_number") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_company_companies_id_fk" FOREIGN KEY ("company") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_position_index" ON "users" USING btree ("position") WHERE position is not null;--> statement-breakpoint
CREATE INDEX "bill_notices_due_at_index" ON "bill_notices" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "bills_service_number_index" ON "bills" USING btree ("service_number");--> statement-breakpoint
CREATE INDEX "receipts_service_number_paid_at_index" ON "receipts" USING btree ("service_number","paid_at");--> statement-breakpoint
CREATE INDEX "messages_user_id_index" ON "messages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "messages_position_index" ON "messages" USING btree ("position");--> statement-breakpoint
CREATE INDEX "attempts_key_at_index" ON "attempts" USING btree ("key","at");--> statement-breakpoint
CREATE INDEX "notice_mail_next_try_at_inbox_id_index" ON "notice_mail" USING btree ("next_try_at","inbox_id");--> statement-breakpoint
CREATE UNIQUE INDEX "card_payments_unfinished" ON "card_payments" USING btree ("service_number") WHERE state in ('created', 'pending');--> statement-breakpoint
CREATE INDEX "card_payments_service_number_created_at_index" ON "card_payments" USING btree ("service_number","created_at");--> statement-breakpoint
CREATE INDEX "card_payments_user_id_index" ON "card_payments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "card_payments_imported_id_index" ON "card_payments" USING btree ("imported_id");--> statement-breakpoint
CREATE INDEX "card_payments_position_index" ON "card_payments" USING btree ("position");--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_outage" ON "reports" USING btree ("service_number") WHERE type = 'outage' and status <> 'closed';--> statement-breakpoint
CREATE INDEX "reports_user_id_created_at_ticket_index" ON "reports" USING btree ("user_id","created_at","ticket");--> statement-breakpoint
CREATE INDEX "reports_position_index" ON "reports" USING btree ("position");--> statement-breakpoint
CREATE INDEX "links_service_number_user_id_index" ON "links" USING btree ("service_number","user_id");--> statement-breakpoint
CREATE INDEX "services_commune_key_service_number_index" ON "services" USING btree ("commune_key","service_number");--> statement-breakpoint
CREATE INDEX "services_feeder_service_number_index" ON "services" USING btree ("feeder","service_number");--> statement-breakpoint
CREATE INDEX "fan_out_tasks_lane_id_index" ON "fan_out_tasks" USING btree ("lane","id");--> statement-breakpoint
CREATE INDEX "fan_out_tasks_turn_id_index" ON "fan_out_tasks" USING btree ("turn","id");--> statement-breakpoint
CREATE INDEX "interruption_areas_key_shown_until_index" ON "interruption_areas" USING btree ("key","shown_until");--> statement-breakpoint
CREATE INDEX "interruptions_shown_until_index" ON "interruptions" USING btree ("shown_until");--> statement-breakpoint
CREATE INDEX "service_tallies_feeder_index" ON "service_tallies" USING btree ("feeder");