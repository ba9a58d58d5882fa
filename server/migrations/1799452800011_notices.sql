ALTER TABLE message
  -- A notice has these in place of title and body, except one that version 1.0.0 stored.
  ADD notice_kind text,
  ADD notice_parameters jsonb,
  ALTER title DROP NOT NULL,
  ALTER body DROP NOT NULL,
  ADD CHECK (num_nonnulls(title, body) = 2 OR num_nonnulls(notice_kind, notice_parameters) = 2),
  -- Set in place of run_id for a notice about a course in the catalogue.
  ADD course_id uuid REFERENCES course,
  -- When the text of a delivered message was last replaced.
  ADD edited_at timestamptz;

CREATE FUNCTION mark_message_unread() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM message_read WHERE message_id = NEW.id;
  RETURN NULL;
END
$$;

CREATE TRIGGER mark_message_unread AFTER UPDATE OF edited_at ON message
FOR EACH ROW WHEN (OLD.edited_at IS DISTINCT FROM NEW.edited_at) EXECUTE FUNCTION mark_message_unread();
