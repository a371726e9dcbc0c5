CREATE TABLE "series_state" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"secret" "bytea" NOT NULL,
	"lost_until" timestamp (3) with time zone,
	"aged_from" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "passes" ADD COLUMN "series" "bytea";--> statement-breakpoint
-- A verifier reads a series into an earlier, random id too, so that one is kept from new passes.
UPDATE passes SET series = substring(int8send((
    ('x' || encode(passes.id, 'hex'))::bit(48)
    # (('x' || encode(sha256(device_public_key), 'hex'))::bit(96)
      << CASE kind WHEN 'document' THEN 0 ELSE 48 END)::bit(48))::bigint) FROM 3)
  FROM sessions WHERE sessions.id = session_id;
--> statement-breakpoint
CREATE INDEX "passes_series_index" ON "passes" USING btree ("series");
--> statement-breakpoint
-- Taken from the oldest key, so that the dump made before this upgrade comes to the same secret.
INSERT INTO series_state (secret) VALUES (sha256(coalesce(
  (SELECT sealed_seed FROM issuer_keys ORDER BY published_at, public_key LIMIT 1),
  uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid()))));
--> statement-breakpoint
-- The first of a member's series that was never withdrawn: a guard's old list may still hold one.
CREATE FUNCTION current_series(service_number text, pass_kind text) RETURNS bytea
LANGUAGE plpgsql STABLE STRICT AS $$
DECLARE
  number integer := 0;
  candidate bytea;
BEGIN
  LOOP
    SELECT substring(
        sha256(secret || convert_to(concat_ws(' ', number, pass_kind, service_number), 'UTF8'))
        FOR 6)
      INTO STRICT candidate FROM public.series_state;
    IF NOT EXISTS (SELECT FROM public.passes WHERE id = candidate)
      AND NOT EXISTS (SELECT FROM public.spent_passes WHERE id = candidate) THEN
      RETURN candidate;
    END IF;
    number := number + 1;
  END LOOP;
END $$;
