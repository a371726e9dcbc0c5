-- Triggers, so that no command, import or route can change a record without telling its member.
-- One call a statement, planned afresh by EXECUTE: it may have changed one row or a million.
CREATE FUNCTION announce_record_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format($query$
    SELECT count(pg_notify('member_events',
      json_build_object('userId', id, 'event', json_build_object('type', 'recordChanged'))::text))
    FROM (%s) AS changed (id) WHERE id IN (SELECT user_id FROM public.sessions)
  $query$, TG_ARGV[0]);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER record_changed AFTER UPDATE ON users
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT
  EXECUTE FUNCTION announce_record_change($$
    SELECT id FROM new_rows n JOIN old_rows o USING (id)
    WHERE n IS DISTINCT FROM o
      AND (n.language = o.language OR to_jsonb(n) - 'language' <> to_jsonb(o) - 'language')
  $$);
--> statement-breakpoint
CREATE TRIGGER photo_added AFTER INSERT ON photos
  REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT
  EXECUTE FUNCTION announce_record_change('SELECT user_id FROM new_rows');
--> statement-breakpoint
CREATE TRIGGER photo_changed AFTER UPDATE ON photos
  REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT
  EXECUTE FUNCTION announce_record_change('SELECT user_id FROM new_rows');
--> statement-breakpoint
-- A proposal lapses for good: a freeze that was undone and made again is not the one it was about.
-- A locked one is being decided, and the decision checks its premises itself.
CREATE FUNCTION lapse_proposals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format($query$
    UPDATE public.person_changes SET state = 'lapsed' WHERE id IN (
      SELECT id FROM public.person_changes WHERE state = 'awaiting' AND id = ANY (ARRAY(%s))
      FOR NO KEY UPDATE SKIP LOCKED)
  $query$, TG_ARGV[0]);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER premises_changed AFTER UPDATE ON users
  REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT
  EXECUTE FUNCTION lapse_proposals($$
    SELECT c.id FROM new_rows n JOIN (
      SELECT id, premises, state, person_id AS party FROM public.person_changes
      UNION ALL SELECT id, premises, state, proposer_id FROM public.person_changes
    ) c ON c.party = n.id
    WHERE c.state = 'awaiting' AND NOT to_jsonb(n) @> (c.premises -> n.id::text)
  $$);
--> statement-breakpoint
CREATE TRIGGER premised_photo_added AFTER INSERT ON photos
  REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT
  EXECUTE FUNCTION lapse_proposals($$
    SELECT id FROM public.person_changes JOIN new_rows ON user_id = person_id WHERE change ? 'photo'
  $$);
--> statement-breakpoint
CREATE TRIGGER premised_photo_changed AFTER UPDATE ON photos
  REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT
  EXECUTE FUNCTION lapse_proposals($$
    SELECT id FROM public.person_changes JOIN new_rows ON user_id = person_id WHERE change ? 'photo'
  $$);
--> statement-breakpoint
CREATE FUNCTION renew_roll_revisions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format($query$
    WITH people AS (%s), renewed AS (
      SELECT unit_id FROM people p GROUP BY unit_id
      HAVING (SELECT count(*) FROM people)
        + (SELECT count(*) FROM public.roll_revisions r WHERE r.unit_id = p.unit_id) > 100
    ), outdated AS (
      DELETE FROM public.roll_revisions WHERE (unit_id, revision) IN (
        SELECT unit_id, revision FROM public.roll_revisions
        WHERE unit_id IN (SELECT unit_id FROM renewed) FOR UPDATE SKIP LOCKED))
    INSERT INTO public.roll_revisions (unit_id, person_id)
    SELECT unit_id, NULL FROM renewed
    UNION ALL
    SELECT unit_id, id FROM people p
    WHERE NOT EXISTS (SELECT FROM renewed r WHERE r.unit_id = p.unit_id)
  $query$, TG_ARGV[0]);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER roll_grew AFTER INSERT ON users
  REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT
  EXECUTE FUNCTION renew_roll_revisions('SELECT unit_id, id FROM new_rows');
--> statement-breakpoint
CREATE TRIGGER roll_changed AFTER UPDATE ON users
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT
  EXECUTE FUNCTION renew_roll_revisions($$
    SELECT n.unit_id, id FROM new_rows n JOIN old_rows o USING (id)
    WHERE (n.unit_id, n.service_number, n.last_name, n.first_name, n.patronymic, n.discharged_at)
      IS DISTINCT FROM
      (o.unit_id, o.service_number, o.last_name, o.first_name, o.patronymic, o.discharged_at)
  $$);
--> statement-breakpoint
-- The rest brings a 0.1.0 database up to date. Its audit log has the addresses that imports replaced.
INSERT INTO replaced_values (user_id, field, value)
SELECT u.id, 'email', a.details ->> 'from'
FROM audit_log a JOIN users u ON u.service_number = a.subject
WHERE a.action = 'email' AND a.details ->> 'from' <> u.email
ON CONFLICT DO NOTHING;
--> statement-breakpoint
-- It kept no history of sign-ins, but whoever left one of these traces has signed in at some time.
INSERT INTO sign_in_history (user_id, number, session_id, signed_in_at)
SELECT user_id, 0, gen_random_uuid(), 'epoch' FROM (
  SELECT user_id FROM sessions UNION SELECT user_id FROM passes UNION SELECT user_id FROM reports
  UNION SELECT user_id FROM enrollments UNION SELECT user_id FROM offer_uses
) AS traces
ON CONFLICT DO NOTHING;
--> statement-breakpoint
-- Its reports get the words that `searchTextOf` makes at this release.
CREATE FUNCTION pg_temp.folded(typed text, gap text) RETURNS text LANGUAGE sql AS $$
  SELECT btrim(regexp_replace(
    translate(lower(typed COLLATE "und-x-icu"),
      'ґїєэёыabcehikmoptxyï''"’ʼ‘`´′ʹ' || chr(769), 'гіеееиавсенікмортхуі'),
    '[^[:alnum:]]+', gap, 'g'))
$$;
--> statement-breakpoint
UPDATE reports SET search_text = (
  SELECT concat_ws(' ',
    pg_temp.folded(concat_ws(' ', "lastName", "firstName", patronymic), ' '),
    concat_ws('.', left(pg_temp.folded("firstName", ''), 1), left(pg_temp.folded(patronymic, ''), 1)),
    (SELECT string_agg(substr(number, start), ' ' ORDER BY start)
      FROM pg_temp.folded("serviceNumber", '') AS number, generate_series(1, length(number)) AS start))
  FROM jsonb_to_record(signatory)
    AS ("lastName" text, "firstName" text, patronymic text, "serviceNumber" text)
) WHERE signatory IS NOT NULL;
--> statement-breakpoint
DROP FUNCTION pg_temp.folded;
