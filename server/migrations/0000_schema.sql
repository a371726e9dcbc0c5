CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"device_public_key" "bytea" NOT NULL,
	"device_name" text,
	"push_token" text,
	"generation" integer DEFAULT 0 NOT NULL,
	"signed_in_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"pair_digest" "bytea" NOT NULL,
	"address_digest" "bytea" NOT NULL,
	"code_digest" "bytea" NOT NULL,
	"asked_at" timestamp (3) with time zone NOT NULL,
	"tries" smallint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offer_uses" (
	"offer_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"code" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "offer_uses_key" PRIMARY KEY("offer_id","user_id"),
	CONSTRAINT "offer_codes_differ" UNIQUE("offer_id","code")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"category" text NOT NULL,
	"partner" text NOT NULL,
	"title" text NOT NULL,
	"terms" text NOT NULL,
	"code_mode" text NOT NULL,
	"link" text,
	"valid_until" date NOT NULL,
	"active" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "demo_mailbox" (
	"email" text PRIMARY KEY NOT NULL,
	"code" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "issuer_keys" (
	"id" text PRIMARY KEY NOT NULL,
	"public_key" "bytea" NOT NULL,
	"sealed_seed" "bytea" NOT NULL,
	"state" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"keep_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "passes" (
	"id" "bytea" PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid,
	"kind" text NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"keep_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "trust_state" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "post_tags" (
	"post_id" uuid NOT NULL,
	"tag" text NOT NULL,
	"listed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "post_tags_key" PRIMARY KEY("post_id","tag")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"kind" text NOT NULL,
	"video_url" text,
	"cover_url" text,
	"tags" text[] NOT NULL,
	"published" boolean NOT NULL,
	"listed_at" timestamp (3) with time zone NOT NULL,
	"author_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"actor" text NOT NULL,
	"action" text NOT NULL,
	"subject" text NOT NULL,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"kind" text NOT NULL,
	"demo_secret" text,
	"seeded" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"content_type" text NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"image" "bytea" NOT NULL,
	"portrait" "bytea" NOT NULL,
	"hash" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "units" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"corps" smallint,
	CONSTRAINT "units_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"service_number" text NOT NULL,
	"email" text NOT NULL,
	"last_name" text NOT NULL,
	"first_name" text NOT NULL,
	"patronymic" text,
	"birth_date" date NOT NULL,
	"rank_id" smallint NOT NULL,
	"position" text,
	"unit_id" uuid NOT NULL,
	"role" text DEFAULT 'member' NOT NULL,
	"language" text DEFAULT 'uk' NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"issuer" text,
	"document_issued_at" timestamp (3) with time zone,
	"document_revoked" boolean DEFAULT false NOT NULL,
	"defender_id_number" text,
	"defender_id_valid_until" date,
	"defender_id_revoked" boolean DEFAULT false NOT NULL,
	"contract_end" date,
	"discharged_at" timestamp (3) with time zone,
	CONSTRAINT "users_service_number_unique" UNIQUE("service_number")
);
--> statement-breakpoint
CREATE TABLE "contract_terms" (
	"id" text PRIMARY KEY NOT NULL,
	"term" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"report_id" uuid NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_events" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"report_id" uuid NOT NULL,
	"from_status" text NOT NULL,
	"to_status" text NOT NULL,
	"actor_id" uuid,
	"actor_name" text,
	"comment" text,
	"moved_to_unit" text,
	"revision" jsonb,
	"fingerprint" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"version" integer NOT NULL,
	"payload" jsonb NOT NULL,
	"draft_fingerprint" text,
	"contract" jsonb,
	"requested_unit" jsonb,
	"signatory" jsonb,
	"search_text" text,
	"submissions" integer DEFAULT 0 NOT NULL,
	"reviewer_id" uuid,
	"comment" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"due_on" date,
	"queue_rank" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hit_stats" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"date" date NOT NULL,
	"category" text NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "one_figure_a_day" UNIQUE("date","category")
);
--> statement-breakpoint
CREATE TABLE "survey_participations" (
	"survey_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"submission_id" uuid NOT NULL,
	"at" date NOT NULL,
	CONSTRAINT "survey_participations_key" PRIMARY KEY("survey_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "survey_responses" (
	"survey_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"answers" jsonb NOT NULL,
	CONSTRAINT "survey_responses_key" PRIMARY KEY("survey_id","id")
);
--> statement-breakpoint
CREATE TABLE "surveys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"opens_at" timestamp (3) with time zone NOT NULL,
	"closes_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"results_public" boolean NOT NULL,
	"questions" jsonb NOT NULL,
	"response_count" integer DEFAULT 0 NOT NULL,
	"tally" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "certificates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"course_id" uuid,
	"number" text NOT NULL,
	"full_name" text NOT NULL,
	"course_title" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "certificates_number_unique" UNIQUE("number"),
	CONSTRAINT "one_certificate_per_course" UNIQUE("user_id","course_id")
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"author_name" text NOT NULL,
	"description" text NOT NULL,
	"pass_percent" smallint NOT NULL,
	"published" boolean NOT NULL,
	"lesson_ids" uuid[] NOT NULL,
	"lessons" jsonb NOT NULL,
	"questions" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "enrollments" (
	"user_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"completed_lesson_ids" uuid[] DEFAULT '{}' NOT NULL,
	"best_score" smallint,
	"attempts" integer DEFAULT 0 NOT NULL,
	"passed_at" timestamp (3) with time zone,
	"studied_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "enrollments_key" PRIMARY KEY("user_id","course_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offer_uses" ADD CONSTRAINT "offer_uses_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offer_uses" ADD CONSTRAINT "offer_uses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_tags" ADD CONSTRAINT "post_tags_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_outbox" ADD CONSTRAINT "push_outbox_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_events" ADD CONSTRAINT "report_events_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_events" ADD CONSTRAINT "report_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_participations" ADD CONSTRAINT "survey_participations_survey_id_surveys_id_fk" FOREIGN KEY ("survey_id") REFERENCES "public"."surveys"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_participations" ADD CONSTRAINT "survey_participations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_responses" ADD CONSTRAINT "survey_responses_survey_id_surveys_id_fk" FOREIGN KEY ("survey_id") REFERENCES "public"."surveys"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_pair_digest_id_index" ON "sign_in_codes" USING btree ("pair_digest","id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_address_digest_index" ON "sign_in_codes" USING btree ("address_digest");--> statement-breakpoint
CREATE INDEX "offers_by_time" ON "offers" USING btree ("created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "issuer_keys_one_active" ON "issuer_keys" USING btree ("state") WHERE "issuer_keys"."state" = 'active';--> statement-breakpoint
CREATE UNIQUE INDEX "passes_session_id_kind_index" ON "passes" USING btree ("session_id","kind");--> statement-breakpoint
CREATE INDEX "passes_user_id_index" ON "passes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "passes_withdrawn" ON "passes" USING btree ("id") WHERE "passes"."withdrawn";--> statement-breakpoint
CREATE INDEX "post_tags_by_time" ON "post_tags" USING btree ("tag","listed_at","post_id");--> statement-breakpoint
CREATE INDEX "posts_by_time" ON "posts" USING btree ("listed_at","id");--> statement-breakpoint
CREATE INDEX "audit_log_subject_id_index" ON "audit_log" USING btree ("subject","id");--> statement-breakpoint
CREATE INDEX "users_reviewers" ON "users" USING btree ("unit_id") WHERE "users"."role" = 'reviewer';--> statement-breakpoint
CREATE INDEX "push_outbox_next_attempt_at_index" ON "push_outbox" USING btree ("next_attempt_at");--> statement-breakpoint
CREATE INDEX "report_events_report_id_id_index" ON "report_events" USING btree ("report_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open_per_type" ON "reports" USING btree ("user_id","type") WHERE "reports"."status" in ('draft', 'submitted', 'inReview', 'returned');--> statement-breakpoint
CREATE INDEX "reports_own" ON "reports" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_queue" ON "reports" USING btree ("unit_id","queue_rank","id") WHERE "reports"."status" <> 'draft';--> statement-breakpoint
CREATE INDEX "reports_queue_by_status" ON "reports" USING btree ("unit_id","status","queue_rank","id");--> statement-breakpoint
CREATE INDEX "reports_queue_by_type" ON "reports" USING btree ("unit_id","type","queue_rank","id");--> statement-breakpoint
CREATE INDEX "reports_search" ON "reports" USING gin (array_to_tsvector(string_to_array(left("unit_id"::text, 8) || replace("search_text", ' ', ' ' || left("unit_id"::text, 8)), ' '))) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "reports_counts" ON "reports" USING btree ("unit_id","status","type","queue_rank","user_id") WHERE "reports"."status" in ('submitted', 'inReview', 'returned');--> statement-breakpoint
CREATE INDEX "surveys_by_time" ON "surveys" USING btree ("opens_at","id");--> statement-breakpoint
CREATE INDEX "certificates_by_course" ON "certificates" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "courses_by_time" ON "courses" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "enrollments_by_course" ON "enrollments" USING btree ("course_id");