-- Formats an instant like Date.prototype.toISOString, for JSON that is built in SQL.
CREATE FUNCTION format_instant(instant timestamptz) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

-- In every table, external_id is the provider's own identifier.
CREATE TABLE participant (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  external_id text NOT NULL UNIQUE,
  -- Deferred, so that one import can exchange the addresses of two participants.
  email text NOT NULL UNIQUE DEFERRABLE INITIALLY DEFERRED,
  full_name text NOT NULL,
  password_hash text,
  access_status text NOT NULL DEFAULT 'active' CHECK (access_status IN ('active', 'revoked')),
  avatar_key text UNIQUE,
  marketing_opt_in boolean NOT NULL DEFAULT false,
  invited_at timestamptz,
  last_sign_in_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now()
);

CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at = now();
  RETURN NEW;
END
$$;

CREATE TRIGGER set_updated_at
BEFORE UPDATE OF email, full_name, access_status, avatar_key, marketing_opt_in ON participant
FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION set_updated_at();

-- One signed-in device.
CREATE TABLE auth_session (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  participant_id uuid NOT NULL REFERENCES participant ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON auth_session (participant_id);

-- One issued pair of tokens. parent_hash is the refresh_hash that it was issued from.
CREATE TABLE auth_token (
  refresh_hash bytea PRIMARY KEY,
  access_hash bytea NOT NULL UNIQUE,
  access_expires_at timestamptz NOT NULL,
  auth_session_id uuid NOT NULL REFERENCES auth_session ON DELETE CASCADE,
  parent_hash bytea
);
CREATE INDEX ON auth_token (auth_session_id);

-- The token of an invitation link or a reset link.
CREATE TABLE password_token (
  token_hash bytea PRIMARY KEY,
  participant_id uuid NOT NULL REFERENCES participant ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON password_token (participant_id);

-- rate-limiter-flexible defines these columns and their order.
CREATE TABLE rate_limit (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
