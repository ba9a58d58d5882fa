-- The period in which an enrolment is not cancelled. Its run's messages reach it until active_until.
ALTER TABLE enrolment
  ADD active_since timestamptz NOT NULL DEFAULT now(),
  ADD active_until timestamptz NOT NULL DEFAULT 'infinity';

CREATE FUNCTION set_active_period() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status <> 'cancelled' THEN
    NEW.active_since = now();
    NEW.active_until = 'infinity';
  ELSIF TG_OP = 'INSERT' THEN
    NEW.active_until = '-infinity';
  ELSE
    NEW.active_until = now();
  END IF;
  RETURN NEW;
END
$$;

CREATE TRIGGER set_active_period BEFORE INSERT OR UPDATE OF status ON enrolment
FOR EACH ROW WHEN ((NEW.status = 'cancelled') = (NEW.active_until = 'infinity'))
EXECUTE FUNCTION set_active_period();

CREATE INDEX ON enrolment (active_until) WHERE status = 'cancelled';

-- One change of participant.marketing_opt_in.
CREATE TABLE marketing_consent (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  participant_id uuid NOT NULL REFERENCES participant ON DELETE CASCADE,
  opted_in boolean NOT NULL,
  source text NOT NULL CHECK (source IN ('participant', 'staff')),
  changed_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  CHECK (source = 'participant' OR NOT opted_in)
);
CREATE INDEX ON marketing_consent (participant_id, changed_at);

-- A message is stored once, whatever its audience. An automatic notice has no external_id.
CREATE TABLE message (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders messages that have the same sent_at.
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  external_id text UNIQUE,
  audience text NOT NULL CHECK (audience IN ('participant', 'run', 'all', 'marketing')),
  participant_id uuid REFERENCES participant ON DELETE CASCADE,
  run_id uuid REFERENCES course_run,
  title text NOT NULL,
  body text NOT NULL,
  sent_at timestamptz(3) NOT NULL DEFAULT date_trunc('milliseconds', now()),
  -- NULL while the message is scheduled.
  delivered_at timestamptz,
  CHECK ((audience = 'participant') = (participant_id IS NOT NULL)),
  CHECK (audience <> 'run' OR run_id IS NOT NULL)
);
-- One covering index per branch of visible_message.
CREATE INDEX ON message (participant_id, delivered_at) INCLUDE (id, sent_at, sequence_number, run_id)
  WHERE participant_id IS NOT NULL;
CREATE INDEX ON message (run_id, delivered_at) INCLUDE (id, sent_at, sequence_number) WHERE audience = 'run';
CREATE INDEX ON message (audience, delivered_at) INCLUDE (id, sent_at, sequence_number, run_id)
  WHERE audience IN ('all', 'marketing');
CREATE INDEX ON message (sent_at) WHERE delivered_at IS NULL;

CREATE TABLE message_read (
  participant_id uuid REFERENCES participant ON DELETE CASCADE,
  message_id uuid REFERENCES message ON DELETE CASCADE,
  read_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (participant_id, message_id)
);
CREATE INDEX ON message_read (message_id);

-- The audience rules: one row per delivered message and participant (viewer_id) whose inbox has it.
CREATE VIEW visible_message AS
SELECT participant_id AS viewer_id, id, sent_at, sequence_number, run_id
FROM message
WHERE participant_id IS NOT NULL AND delivered_at IS NOT NULL
UNION ALL
SELECT enrolment.participant_id, message.id, sent_at, sequence_number, run_id
FROM enrolment JOIN message USING (run_id)
WHERE audience = 'run' AND delivered_at <= active_until
UNION ALL
SELECT participant.id, message.id, sent_at, sequence_number, run_id
FROM participant JOIN message ON audience = 'all' AND delivered_at >= created_at
UNION ALL
SELECT consent.participant_id, message.id, sent_at, sequence_number, run_id
FROM (
  SELECT participant_id, opted_in, changed_at,
         lead(changed_at, 1, 'infinity') OVER (PARTITION BY participant_id ORDER BY changed_at) AS superseded_at
  FROM marketing_consent
) consent
JOIN message ON audience = 'marketing' AND delivered_at >= changed_at AND delivered_at < superseded_at
WHERE opted_in;

-- Publishes to every server process when the transaction commits.
CREATE FUNCTION publish_event(event json) RETURNS void LANGUAGE sql AS $$
  SELECT pg_notify('courseday_events', event::text)
$$;

CREATE FUNCTION publish_sign_out() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'participant' THEN
    PERFORM publish_event(json_build_object('type', 'signedOut', 'participantId', OLD.id));
  ELSE
    PERFORM publish_event(
      json_build_object('type', 'signedOut', 'participantId', OLD.participant_id, 'authSessionId', OLD.id)
    );
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER publish_sign_out AFTER DELETE ON auth_session
FOR EACH ROW EXECUTE FUNCTION publish_sign_out();

CREATE TRIGGER publish_sign_out AFTER UPDATE OF access_status ON participant
FOR EACH ROW WHEN (OLD.access_status = 'active' AND NEW.access_status = 'revoked')
EXECUTE FUNCTION publish_sign_out();
