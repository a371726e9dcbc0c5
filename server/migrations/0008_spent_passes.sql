CREATE TABLE "spent_passes" (
	"id" "bytea" PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"keep_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "spent_passes_keep_until_index" ON "spent_passes" USING btree ("keep_until");