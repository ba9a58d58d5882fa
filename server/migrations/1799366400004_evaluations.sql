-- id is the provider's formId.
CREATE TABLE evaluation_form (id text PRIMARY KEY);

CREATE TABLE question (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  form_id text NOT NULL REFERENCES evaluation_form,
  external_id text NOT NULL,
  -- NULL for a question that was removed from its form after it had been answered.
  sort_order integer,
  type text NOT NULL CHECK (type IN ('rating', 'choice', 'text')),
  label text NOT NULL,
  required boolean NOT NULL,
  options text[] NOT NULL,
  UNIQUE (form_id, external_id),
  CHECK ((type = 'choice') = (cardinality(options) > 0))
);

CREATE TABLE evaluation (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  external_id text NOT NULL UNIQUE,
  run_id uuid NOT NULL REFERENCES course_run,
  form_id text NOT NULL REFERENCES evaluation_form,
  opens_at timestamptz NOT NULL,
  closes_at timestamptz NOT NULL,
  CHECK (closes_at > opens_at)
);
CREATE INDEX ON evaluation (run_id);
CREATE INDEX ON evaluation (closes_at);

CREATE TABLE evaluation_response (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  evaluation_id uuid NOT NULL REFERENCES evaluation,
  participant_id uuid NOT NULL REFERENCES participant ON DELETE CASCADE,
  -- Keyed by question.external_id.
  answers jsonb NOT NULL CHECK (jsonb_typeof(answers) = 'object'),
  submitted_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (participant_id, evaluation_id)
);
CREATE INDEX ON evaluation_response (evaluation_id);
