-- A sign-in writes nothing to the participant's row, which a running import may have locked.
CREATE TABLE last_sign_in (
  participant_id uuid PRIMARY KEY REFERENCES participant ON DELETE CASCADE,
  signed_in_at timestamptz NOT NULL
);
INSERT INTO last_sign_in SELECT id, last_sign_in_at FROM participant WHERE last_sign_in_at IS NOT NULL;

CREATE OR REPLACE FUNCTION has_signed_in(participant_id uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT EXISTS (SELECT FROM last_sign_in WHERE last_sign_in.participant_id = $1)
$$;

ALTER TABLE participant
  DROP last_sign_in_at,
  ADD password_changed_at timestamptz,
  -- The two constraints are equivalent, but an uncommitted update of a UNIQUE column blocks every insert that
  -- references the row.
  DROP CONSTRAINT participant_email_key,
  ADD CONSTRAINT participant_email_key EXCLUDE (email WITH =) DEFERRABLE INITIALLY DEFERRED;

CREATE FUNCTION set_password_changed_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.password_changed_at = now();
  RETURN NEW;
END
$$;

CREATE TRIGGER set_password_changed_at BEFORE UPDATE OF password_hash ON participant
FOR EACH ROW WHEN (NEW.password_hash IS NOT NULL) EXECUTE FUNCTION set_password_changed_at();
