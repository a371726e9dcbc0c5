CREATE FUNCTION split_pass_ids(joined bytea) RETURNS TABLE (place integer, id bytea)
LANGUAGE sql IMMUTABLE AS $$
  SELECT place, substring(joined FROM place * 6 + 1 FOR 6)
  FROM generate_series(0, length(joined) / 6 - 1) AS place
$$;
--> statement-breakpoint
CREATE FUNCTION note_withdrawals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  ids bytea;
BEGIN
  IF TG_OP = 'INSERT' THEN
    SELECT string_agg(id, '' ORDER BY keep_until, id) INTO ids FROM new_passes WHERE withdrawn;
  ELSE
    -- Not a join: its plan, kept from a statement of one row, would be quadratic for an import.
    SELECT string_agg(id, '' ORDER BY id) INTO ids FROM (
      SELECT id FROM new_passes WHERE withdrawn EXCEPT SELECT id FROM old_passes WHERE withdrawn
    ) AS changed;
  END IF;
  IF ids IS NOT NULL THEN
    INSERT INTO public.unpaged_withdrawals (withdrawn) VALUES (ids);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER passes_added AFTER INSERT ON passes REFERENCING NEW TABLE AS new_passes
  FOR EACH STATEMENT EXECUTE FUNCTION note_withdrawals();
--> statement-breakpoint
CREATE TRIGGER passes_changed AFTER UPDATE ON passes
  REFERENCING OLD TABLE AS old_passes NEW TABLE AS new_passes
  FOR EACH STATEMENT EXECUTE FUNCTION note_withdrawals();
--> statement-breakpoint
CREATE FUNCTION page_withdrawals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  ids_per_page CONSTANT integer := 120;
  tail public.withdrawal_pages;
  ids bytea;
BEGIN
  -- Held to the end of the commit, so no reader sees a page before those that precede it.
  PERFORM FROM public.trust_state FOR UPDATE;
  SELECT * INTO tail FROM public.withdrawal_pages ORDER BY number DESC LIMIT 1;
  IF NOT FOUND OR length(tail.withdrawn) = ids_per_page * 6 THEN
    tail.number := coalesce(tail.number + 1, 0);
    tail.previous := coalesce(tail.mark, 0);
    tail.withdrawn := '';
  END IF;
  ids := tail.withdrawn || NEW.withdrawn;

  WITH cut AS MATERIALIZED (
    SELECT tail.number + place / ids_per_page AS number,
      ('x' || right(gen_random_uuid()::text, 12))::bit(48)::bigint AS mark,
      string_agg(id, '' ORDER BY id) AS withdrawn
    FROM public.split_pass_ids(ids)
    GROUP BY 1
  )
  INSERT INTO public.withdrawal_pages (number, mark, previous, written_at, withdrawn)
  SELECT number, mark, lag(mark, 1, tail.previous) OVER (ORDER BY number),
    date_trunc('hour', clock_timestamp(), 'UTC'), withdrawn
  FROM cut
  ON CONFLICT (number) DO UPDATE
    SET mark = excluded.mark, written_at = excluded.written_at, withdrawn = excluded.withdrawn;

  DELETE FROM public.unpaged_withdrawals WHERE id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- Deferred to the commit, so that a long import takes its place in the list when it ends, and
-- holds up no sign-out until then.
CREATE CONSTRAINT TRIGGER withdrawals_committed AFTER INSERT ON unpaged_withdrawals
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW
  EXECUTE FUNCTION page_withdrawals();
--> statement-breakpoint
INSERT INTO unpaged_withdrawals (withdrawn)
  SELECT string_agg(id, '' ORDER BY keep_until, id) FROM passes WHERE withdrawn HAVING count(*) > 0;
