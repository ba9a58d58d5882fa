ALTER TABLE participant
  -- The imported address of a participant who shares it with another, and therefore has no email.
  ADD shared_email text,
  -- The addresses that imports have replaced. An outdated export must not restore one.
  ADD previous_emails text[];
CREATE INDEX ON participant (shared_email) WHERE shared_email IS NOT NULL;

-- False for a spelling of the participant's id that differs only in case. Its rows count like any other.
ALTER TABLE participant_alias ADD is_superseded boolean NOT NULL DEFAULT true;

-- An enrolment that a snapshot lacks but has kept, because its run lists the same name under another
-- participant id (listed_enrolment_id). It gets no notices.
CREATE TABLE duplicate_enrolment (
  enrolment_id uuid PRIMARY KEY REFERENCES enrolment ON DELETE CASCADE,
  listed_enrolment_id uuid NOT NULL REFERENCES enrolment ON DELETE CASCADE
);
CREATE INDEX ON duplicate_enrolment (listed_enrolment_id);
