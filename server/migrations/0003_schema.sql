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
CREATE TABLE "person_changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"unit_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"proposer_id" uuid NOT NULL,
	"proposed_at" timestamp (3) with time zone NOT NULL,
	"reason" text NOT NULL,
	"change" jsonb NOT NULL,
	"differences" jsonb NOT NULL,
	"premises" jsonb NOT NULL,
	"state" text NOT NULL,
	"decider_id" uuid,
	"comment" text
);
--> statement-breakpoint
CREATE TABLE "roll_revisions" (
	"unit_id" uuid NOT NULL,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL,
	"person_id" uuid,
	CONSTRAINT "roll_revisions_unit_id_revision_pk" PRIMARY KEY("unit_id","revision")
);
--> statement-breakpoint
CREATE TABLE "uploaded_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"person_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"image" "bytea" NOT NULL,
	"portrait" "bytea" NOT NULL,
	"hash" "bytea" NOT NULL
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
CREATE TABLE "unpaged_withdrawals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"withdrawn" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "withdrawal_pages" (
	"number" integer PRIMARY KEY NOT NULL,
	"mark" bigint NOT NULL,
	"previous" bigint NOT NULL,
	"written_at" timestamp (3) with time zone NOT NULL,
	"withdrawn" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "passes" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "email" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "number" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "push_service" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "request_digest" "bytea";--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "repeatable_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "aged_from" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "latest_clock" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "aged_from" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "issuer_keys" ADD COLUMN "aged_from" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "passes" ADD COLUMN "aged_from" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "was_hidden" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "contract_open_ended" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "frozen" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "report_events" ADD COLUMN "actor_rank_id" smallint;--> statement-breakpoint
ALTER TABLE "report_events" ADD COLUMN "actor_position" text;--> statement-breakpoint
ALTER TABLE "report_events" ADD COLUMN "contract_order" jsonb;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "register_number" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "contract_order" jsonb;--> statement-breakpoint
ALTER TABLE "sign_in_history" ADD CONSTRAINT "sign_in_history_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "person_changes" ADD CONSTRAINT "person_changes_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "person_changes" ADD CONSTRAINT "person_changes_person_id_users_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "person_changes" ADD CONSTRAINT "person_changes_proposer_id_users_id_fk" FOREIGN KEY ("proposer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "person_changes" ADD CONSTRAINT "person_changes_decider_id_users_id_fk" FOREIGN KEY ("decider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploaded_photos" ADD CONSTRAINT "uploaded_photos_person_id_users_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploaded_photos" ADD CONSTRAINT "uploaded_photos_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replaced_values" ADD CONSTRAINT "replaced_values_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_registers" ADD CONSTRAINT "report_registers_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "person_changes_person_id_proposed_at_index" ON "person_changes" USING btree ("person_id","proposed_at");--> statement-breakpoint
CREATE INDEX "person_changes_proposer_id_proposed_at_index" ON "person_changes" USING btree ("proposer_id","proposed_at");--> statement-breakpoint
CREATE INDEX "person_changes_awaiting" ON "person_changes" USING btree ("unit_id","proposed_at","id") WHERE "person_changes"."state" = 'awaiting';--> statement-breakpoint
CREATE INDEX "uploaded_photos_uploader_id_index" ON "uploaded_photos" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "withdrawal_pages_mark_index" ON "withdrawal_pages" USING btree ("mark");--> statement-breakpoint
CREATE INDEX "users_roll" ON "users" USING btree ("unit_id",(("last_name" || ' ' || "first_name" || coalesce(' ' || "patronymic", '')) collate "und-x-icu"),"id") WHERE "users"."discharged_at" is null;--> statement-breakpoint
CREATE INDEX "users_roll_stopped" ON "users" USING btree ("unit_id",(("last_name" || ' ' || "first_name" || coalesce(' ' || "patronymic", '')) collate "und-x-icu"),"id") WHERE "users"."suspended" or "users"."frozen";--> statement-breakpoint
CREATE INDEX "users_roll_unaddressed" ON "users" USING btree ("unit_id",(("last_name" || ' ' || "first_name" || coalesce(' ' || "patronymic", '')) collate "und-x-icu"),"id") WHERE "users"."email" is null;--> statement-breakpoint
CREATE INDEX "report_events_submissions" ON "report_events" USING btree ("actor_id","at") WHERE "report_events"."revision" is not null;--> statement-breakpoint
CREATE INDEX "reports_awaiting_order" ON "reports" USING btree ("unit_id","queue_rank","id","user_id") WHERE ("reports"."status" = 'approved' and "reports"."type" = 'contract' and "reports"."contract_order" is null);--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_register_number_unique" UNIQUE("register_number");