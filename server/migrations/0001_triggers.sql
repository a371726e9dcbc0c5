INSERT INTO trust_state DEFAULT VALUES;
--> statement-breakpoint
CREATE FUNCTION renew_trust_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Once a transaction, however many rows it changed.
  IF current_setting('companion.trust_renewed', true) IS DISTINCT FROM 'yes' THEN
    UPDATE public.trust_state SET revision = gen_random_uuid();
    PERFORM set_config('companion.trust_renewed', 'yes', true);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- Deferred to the commit, so that a long import never holds the one row that every sign-out needs.
CREATE CONSTRAINT TRIGGER pass_withdrawn AFTER INSERT OR UPDATE ON passes
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.withdrawn)
  EXECUTE FUNCTION renew_trust_revision();
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER withdrawal_dropped AFTER DELETE ON passes
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW WHEN (OLD.withdrawn)
  EXECUTE FUNCTION renew_trust_revision();
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER issuer_keys_changed AFTER INSERT OR UPDATE OR DELETE ON issuer_keys
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW
  EXECUTE FUNCTION renew_trust_revision();
--> statement-breakpoint
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;
--> statement-breakpoint
CREATE TRIGGER audit_log_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- Uncompressed, so that a range of a video is read without the rest.
ALTER TABLE media ALTER COLUMN content SET STORAGE EXTERNAL;
