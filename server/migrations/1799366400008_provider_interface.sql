CREATE TABLE api_key (
  name text PRIMARY KEY,
  key_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- The SHA-256 of the external_id of each erased participant, so that imports skip their rows.
CREATE TABLE erased_participant (external_id_hash bytea PRIMARY KEY);
