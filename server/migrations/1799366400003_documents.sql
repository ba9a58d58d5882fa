CREATE TABLE document (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  external_id text NOT NULL UNIQUE,
  run_id uuid NOT NULL REFERENCES course_run,
  -- NULL shares the document with the run.
  participant_id uuid REFERENCES participant ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('material', 'certificate')),
  name text NOT NULL,
  mime_type text NOT NULL,
  file_extension text NOT NULL,
  size_bytes integer NOT NULL CHECK (size_bytes > 0),
  content_hash text NOT NULL,
  storage_key text NOT NULL UNIQUE,
  published_at timestamptz NOT NULL,
  expires_at timestamptz,
  -- The content_hash of the certificate that the participant was last told about.
  announced_hash text,
  CHECK (kind = 'material' OR participant_id IS NOT NULL)
);
CREATE INDEX ON document (run_id) WHERE participant_id IS NULL;
CREATE INDEX ON document (participant_id, run_id) WHERE participant_id IS NOT NULL;
CREATE INDEX ON document (published_at) WHERE kind = 'certificate' AND announced_hash IS DISTINCT FROM content_hash;

-- The visibility rules of documents: one row per document and participant (viewer_id) who may open it.
CREATE VIEW visible_document AS
SELECT candidate.*
FROM (
  SELECT enrolment.participant_id AS viewer_id, status, document.*
  FROM enrolment JOIN document USING (run_id)
  WHERE document.participant_id IS NULL
  UNION ALL
  SELECT enrolment.participant_id, status, document.*
  FROM enrolment JOIN document USING (run_id, participant_id)
) candidate
WHERE published_at <= now()
  AND CASE kind
    WHEN 'certificate' THEN status = 'completed'
    ELSE status <> 'cancelled' AND (SELECT documents_enabled FROM course_run WHERE id = candidate.run_id)
  END;
