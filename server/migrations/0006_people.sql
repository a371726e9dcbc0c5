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
    WHERE CASE WHEN EXISTS (SELECT FROM public.sessions WHERE user_id = n.id)
      THEN to_jsonb(n) - 'language' <> to_jsonb(o) - 'language' END
  $$);
--> statement-breakpoint
CREATE TRIGGER photo_added AFTER INSERT ON photos
  REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT
  EXECUTE FUNCTION announce_record_change('SELECT user_id FROM new_rows');
--> statement-breakpoint
CREATE TRIGGER photo_changed AFTER UPDATE ON photos
  REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT
  EXECUTE FUNCTION announce_record_change('SELECT user_id FROM new_rows');
