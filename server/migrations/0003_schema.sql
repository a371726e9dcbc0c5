CREATE TABLE "sign_in_history" (
	"user_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"session_id" uuid NOT NULL,
	"device_name" text,
	"signed_in_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_history_user_id_number_pk" PRIMARY KEY("user_id","number")
);
--> statement-breakpoint
CREATE TABLE "running_time" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"seconds" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "replaced_values" (
	"user_id" uuid NOT NULL,
	"field" text NOT NULL,
	"value" text NOT NULL,
	CONSTRAINT "replaced_values_user_id_field_value_pk" PRIMARY KEY("user_id","field","value")
);
--> statement-breakpoint
CREATE TABLE "report_registers" (
	"unit_id" uuid NOT NULL,
	"year" smallint NOT NULL,
	"last_number" integer NOT NULL,
	CONSTRAINT "report_registers_unit_id_year_pk" PRIMARY KEY("unit_id","year")
);
--> statement-breakpoint
CREATE TABLE "reapplied_entries" (
	"fingerprint" "bytea" PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "passes" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "email" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "number" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "request_digest" "bytea";--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "repeatable_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "aged_from" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "latest_clock" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "aged_from" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "issuer_keys" ADD COLUMN "aged_from" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "passes" ADD COLUMN "aged_from" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "contract_open_ended" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "frozen" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "report_events" ADD COLUMN "actor_rank_id" smallint;--> statement-breakpoint
ALTER TABLE "report_events" ADD COLUMN "actor_position" text;--> statement-breakpoint
ALTER TABLE "report_events" ADD COLUMN "contract_order" jsonb;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "register_number" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "contract_order" jsonb;--> statement-breakpoint
ALTER TABLE "sign_in_history" ADD CONSTRAINT "sign_in_history_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replaced_values" ADD CONSTRAINT "replaced_values_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_registers" ADD CONSTRAINT "report_registers_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "report_events_submissions" ON "report_events" USING btree ("actor_id","at") WHERE "report_events"."revision" is not null;--> statement-breakpoint
CREATE INDEX "reports_awaiting_order" ON "reports" USING btree ("unit_id","queue_rank","id","user_id") WHERE ("reports"."status" = 'approved' and "reports"."type" = 'contract' and "reports"."contract_order" is null);--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_register_number_unique" UNIQUE("register_number");