CREATE TABLE staff_member (email text PRIMARY KEY);

-- The token of an e-mailed sign-in link, or of the cookie that it is exchanged for.
CREATE TABLE staff_token (
  token_hash bytea PRIMARY KEY,
  staff_email text NOT NULL REFERENCES staff_member ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('link', 'cookie')),
  expires_at timestamptz NOT NULL
);

-- One change made on the staff pages. Its id is a hash of the submitted form, so a repeated submission conflicts.
CREATE TABLE staff_action (
  id text PRIMARY KEY,
  -- Outlives the staff member's access. NULL once that person has been erased.
  staff_email text,
  summary text NOT NULL,
  run_id uuid REFERENCES course_run,
  participant_id uuid REFERENCES participant ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON staff_action (created_at);
CREATE INDEX ON staff_action (participant_id);

-- Uploaded files that wait for a staff member's confirmation.
CREATE TABLE staged_upload (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  staff_email text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('import', 'material', 'certificate')),
  run_id uuid REFERENCES course_run,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  state text NOT NULL DEFAULT 'uploaded'
    CHECK (state IN ('uploaded', 'checking', 'checked', 'changed', 'rejected', 'applying', 'applied', 'interrupted')),
  -- The remaining columns describe the latest attempt at an import. Its process renews heartbeat_at.
  attempt_number integer NOT NULL DEFAULT 0,
  heartbeat_at timestamptz,
  options jsonb,
  processed_row_count integer NOT NULL DEFAULT 0,
  total_row_count integer NOT NULL DEFAULT 0,
  report json,
  outcome_hash text,
  CHECK ((kind = 'import') = (run_id IS NULL))
);

CREATE TABLE staged_file (
  storage_key text PRIMARY KEY,
  upload_id uuid NOT NULL REFERENCES staged_upload ON DELETE CASCADE,
  name text NOT NULL,
  size_bytes integer NOT NULL,
  UNIQUE (upload_id, name)
);

-- The hash of the id, audience and content of a message or document that staff have withdrawn or replaced.
CREATE TABLE withdrawn_record (hash text PRIMARY KEY);

-- A run's page lists the personal documents and messages of all its participants.
CREATE INDEX ON document (run_id) WHERE participant_id IS NOT NULL;
CREATE INDEX ON message (run_id) WHERE run_id IS NOT NULL;

-- Removes case and accents, like foldText.js. The case of other scripts than Latin follows the database's locale.
CREATE FUNCTION fold_text(source text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE WHEN octet_length(source) = length(source) THEN lower(source COLLATE "C") COLLATE "default" ELSE
    replace(replace(replace(translate(
      lower(regexp_replace(normalize(source, NFKD), '[\u0300-\u036f]', '', 'g')),
      'ÆŒØøĐđÐðĦħıŁłς‘’', 'æœooddddhhillσ'''''
    ), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe')
  END
$$;
