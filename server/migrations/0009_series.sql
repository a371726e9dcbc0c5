CREATE TABLE "series_state" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"secret" "bytea" DEFAULT uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid()) NOT NULL,
	"lost_until" timestamp (3) with time zone,
	"aged_from" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "passes" ADD COLUMN "series" "bytea";--> statement-breakpoint
-- The first 44 bits of the two, mixed by XOR, as 6 bytes.
CREATE FUNCTION series_root(bytes bytea, mask bytea DEFAULT '') RETURNS bytea
LANGUAGE sql STABLE AS $$
  SELECT substring(int8send(
    (('x' || encode(bytes, 'hex'))::bit(48) # ('x' || encode(mask, 'hex'))::bit(48))::bigint & -16)
    FROM 3)
$$;
--> statement-breakpoint
-- A verifier reads a series into an earlier, random id too, so that one is kept from new passes.
UPDATE passes SET series = substring(sha256(series_root(passes.id, sha256(device_public_key
    || int2send(((kind = 'defenderId')::int * 256 + get_byte(passes.id, 5) % 16)::smallint)))) FOR 6)
  FROM sessions WHERE sessions.id = session_id;
--> statement-breakpoint
CREATE INDEX "passes_series_index" ON "passes" USING btree ("series");
--> statement-breakpoint
INSERT INTO series_state DEFAULT VALUES;
--> statement-breakpoint
-- So that the dump made before this upgrade comes to the same secret.
UPDATE series_state SET secret = sha256(sealed_seed)
  FROM (SELECT sealed_seed FROM issuer_keys ORDER BY published_at, public_key LIMIT 1) AS oldest;
--> statement-breakpoint
-- The first of a member's series that was never withdrawn: a guard's old list may still hold one.
CREATE FUNCTION current_series(service_number text, pass_kind text, OUT root bytea, OUT id bytea)
LANGUAGE plpgsql STABLE STRICT AS $$
DECLARE
  number integer := 0;
BEGIN
  LOOP
    SELECT series_root(
        sha256(secret || convert_to(concat_ws(' ', number, pass_kind, service_number), 'UTF8')))
      INTO STRICT root FROM public.series_state;
    id := substring(sha256(root) FOR 6);
    EXIT WHEN NOT EXISTS (SELECT FROM public.passes p WHERE p.id = current_series.id)
      AND NOT EXISTS (SELECT FROM public.spent_passes p WHERE p.id = current_series.id);
    number := number + 1;
  END LOOP;
END $$;
