-- What a participant's own requests write. It is separate from their row, which an import keeps locked until it
-- commits. A participant has none before the first such write.
CREATE TABLE account (
  participant_id uuid PRIMARY KEY REFERENCES participant ON DELETE CASCADE,
  password_hash text,
  last_sign_in_at timestamptz,
  avatar_key text UNIQUE,
  marketing_opt_in boolean NOT NULL DEFAULT false,
  push_reminders boolean NOT NULL DEFAULT false,
  push_messages boolean NOT NULL DEFAULT false,
  push_evaluations boolean NOT NULL DEFAULT false,
  email_messages boolean NOT NULL DEFAULT true,
  -- The locale that the app has sent. It overrides the imported participant.locale.
  chosen_locale text,
  password_changed_at timestamptz,
  updated_at timestamptz
);

INSERT INTO account
SELECT id, password_hash, last_sign_in_at, avatar_key, marketing_opt_in, push_reminders, push_messages, push_evaluations
FROM participant;

CREATE TRIGGER set_updated_at BEFORE UPDATE OF avatar_key, marketing_opt_in ON account
FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION set_updated_at();

CREATE OR REPLACE TRIGGER set_updated_at BEFORE UPDATE OF email, full_name, access_status ON participant
FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION set_updated_at();

CREATE OR REPLACE VIEW push_target AS
SELECT participant_id, token, account.push_reminders, account.push_messages, account.push_evaluations
FROM device_token
JOIN auth_session ON auth_session.id = auth_session_id
JOIN account USING (participant_id)
JOIN participant ON participant.id = participant_id
WHERE access_status = 'active';

CREATE OR REPLACE FUNCTION has_signed_in(participant_id uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT EXISTS (SELECT FROM account WHERE account.participant_id = $1 AND last_sign_in_at IS NOT NULL)
$$;

ALTER TABLE participant
  DROP password_hash,
  DROP last_sign_in_at,
  DROP avatar_key,
  DROP marketing_opt_in,
  DROP push_reminders,
  DROP push_messages,
  DROP push_evaluations,
  -- The two constraints are equivalent, but an uncommitted update of a UNIQUE column blocks every insert that
  -- references the row.
  DROP CONSTRAINT participant_email_key,
  ADD CONSTRAINT participant_email_key EXCLUDE (email WITH =) DEFERRABLE INITIALLY DEFERRED;

-- Every participant, with their account or its defaults.
CREATE VIEW participant_account AS
SELECT id, external_id, email, shared_email, previous_emails, full_name, access_status, invited_at, manually_invited,
       created_at, password_hash, password_changed_at, last_sign_in_at, avatar_key,
       coalesce(marketing_opt_in, false) AS marketing_opt_in,
       coalesce(push_reminders, false) AS push_reminders,
       coalesce(push_messages, false) AS push_messages,
       coalesce(push_evaluations, false) AS push_evaluations,
       coalesce(email_messages, true) AS email_messages,
       coalesce(chosen_locale, locale) AS locale,
       greatest(participant.updated_at, account.updated_at) AS updated_at
FROM participant LEFT JOIN account ON participant_id = id;
