ALTER TABLE participant
  -- NULL for a participant without an address of their own, who cannot sign in.
  ALTER email DROP NOT NULL,
  ADD locale text;

-- An identifier that a merge has superseded. Imported rows under it reach participant_id, but never change that
-- participant's name or address.
CREATE TABLE participant_alias (
  external_id text PRIMARY KEY,
  participant_id uuid NOT NULL REFERENCES participant ON DELETE CASCADE
);
CREATE INDEX ON participant_alias (participant_id);

CREATE FUNCTION has_signed_in(participant_id uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT last_sign_in_at IS NOT NULL FROM participant WHERE id = $1
$$;
