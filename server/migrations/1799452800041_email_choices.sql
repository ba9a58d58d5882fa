ALTER TABLE participant
  -- Set by the invite command. With INVITATIONS=manual it admits the participant to unrequested e-mail.
  ADD manually_invited boolean NOT NULL DEFAULT false;

-- Whether a scheduled message also goes by e-mail. Set by the import that stores it; NULL for any other message.
ALTER TABLE message ADD sends_email boolean;
UPDATE message SET sends_email = false WHERE delivered_at IS NULL;

-- The token of an unsubscribe link. It works while the participant has the address that it was sent to.
CREATE TABLE unsubscribe_token (
  token_hash bytea PRIMARY KEY,
  participant_id uuid NOT NULL REFERENCES participant ON DELETE CASCADE,
  address text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON unsubscribe_token (participant_id);
CREATE INDEX ON unsubscribe_token (expires_at);

ALTER TABLE password_token
  -- The token works only while this is the participant's address, so issuing one needs no lock on their row.
  ADD address text,
  -- A used token sets no password. It is kept briefly, to recognise a form that is submitted twice.
  ADD used boolean NOT NULL DEFAULT false;
UPDATE password_token SET address = email FROM participant WHERE participant.id = participant_id;
ALTER TABLE password_token ALTER address SET NOT NULL;
