ALTER TABLE participant
  ADD push_reminders boolean NOT NULL DEFAULT false,
  ADD push_messages boolean NOT NULL DEFAULT false,
  ADD push_evaluations boolean NOT NULL DEFAULT false;

CREATE TABLE device_token (
  token text PRIMARY KEY,
  auth_session_id uuid NOT NULL REFERENCES auth_session ON DELETE CASCADE
);
CREATE INDEX ON device_token (auth_session_id);

-- The devices that may receive pushes, with their participant's choices.
CREATE VIEW push_target AS
SELECT participant_id, token, push_reminders, push_messages, push_evaluations
FROM device_token
JOIN auth_session ON auth_session.id = auth_session_id
JOIN participant ON participant.id = participant_id
WHERE access_status = 'active';

-- A push about the run or evaluation subject_id, which starts or opens at event_at. Each is sent once.
CREATE TABLE sent_push (
  participant_id uuid REFERENCES participant ON DELETE CASCADE,
  subject_id uuid,
  event_at timestamptz,
  PRIMARY KEY (participant_id, subject_id, event_at)
);
