-- One attempt to import. The process that runs it holds the advisory lock named by its id.
CREATE TABLE import_attempt (
  id uuid PRIMARY KEY,
  origin text NOT NULL,
  is_snapshot boolean NOT NULL,
  is_dry_run boolean NOT NULL,
  started_at timestamptz NOT NULL DEFAULT now(),
  finished_at timestamptz,
  outcome text NOT NULL DEFAULT 'running'
    CHECK (outcome IN ('running', 'applied', 'skipped_rows', 'rejected', 'failed', 'interrupted')),
  -- Per record type, the numbers of created, updated, unchanged and deleted records.
  counts json NOT NULL DEFAULT '{}',
  skipped_row_count integer NOT NULL DEFAULT 0,
  error_count integer NOT NULL DEFAULT 0,
  -- The first errors. They can quote personal data.
  errors json NOT NULL DEFAULT '[]',
  -- The day, in the provider's time zone, on which the provider was e-mailed about this attempt.
  alert_date date UNIQUE
);
CREATE INDEX ON import_attempt (started_at);
CREATE INDEX ON import_attempt (started_at) WHERE is_snapshot;
CREATE INDEX ON import_attempt (id) WHERE outcome = 'running';
