ALTER TABLE document
  ALTER run_id DROP NOT NULL,
  -- Set in place of run_id for a material that every run of the course shares.
  ADD course_id uuid REFERENCES course,
  ADD CHECK (num_nonnulls(run_id, course_id) = 1),
  ADD CHECK (course_id IS NULL OR participant_id IS NULL);
CREATE INDEX ON document (course_id) WHERE course_id IS NOT NULL;

-- One row per document, participant (viewer_id) who may open it, and run through which they may.
DROP VIEW visible_document;
CREATE VIEW visible_document AS
SELECT viewer_id, viewer_run_id AS run_id, id, external_id, participant_id, kind, name, mime_type, file_extension,
       size_bytes, content_hash, storage_key, published_at, expires_at, announced_hash
FROM (
  SELECT enrolment.participant_id AS viewer_id, enrolment.run_id AS viewer_run_id, status, document.*
  FROM enrolment JOIN document USING (run_id)
  WHERE document.participant_id IS NULL
  UNION ALL
  SELECT enrolment.participant_id, enrolment.run_id, status, document.*
  FROM enrolment JOIN document USING (run_id, participant_id)
  UNION ALL
  SELECT enrolment.participant_id, enrolment.run_id, status, document.*
  FROM enrolment JOIN course_run ON course_run.id = enrolment.run_id JOIN document USING (course_id)
) candidate
WHERE published_at <= now()
  AND CASE kind
    WHEN 'certificate' THEN status = 'completed'
    ELSE status <> 'cancelled' AND (SELECT documents_enabled FROM course_run WHERE id = viewer_run_id)
  END;

ALTER TABLE course ADD evaluation_form_id text REFERENCES evaluation_form;

ALTER TABLE evaluation
  -- NULL for an evaluation that follows from course.evaluation_form_id.
  ALTER external_id DROP NOT NULL,
  ADD title text;

ALTER TABLE question ADD low_label text, ADD high_label text;
