CREATE TABLE venue (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  external_id text NOT NULL UNIQUE,
  name text NOT NULL,
  address text NOT NULL,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  time_zone text NOT NULL,
  CHECK ((lat IS NULL) = (lng IS NULL))
);

CREATE TABLE course (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  external_id text NOT NULL UNIQUE,
  title text NOT NULL,
  description text,
  category text NOT NULL,
  city text NOT NULL,
  bookable boolean NOT NULL,
  -- The imported nextStart column.
  announced_start timestamptz
);

CREATE TABLE course_run (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  external_id text NOT NULL UNIQUE,
  course_id uuid NOT NULL REFERENCES course,
  venue_id uuid NOT NULL REFERENCES venue,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  instructor text,
  -- Sanitised HTML.
  practical_info text,
  documents_enabled boolean NOT NULL,
  evaluation_enabled boolean NOT NULL,
  messages_enabled boolean NOT NULL,
  bookable boolean NOT NULL,
  cancelled boolean NOT NULL,
  CHECK (ends_at > starts_at)
);
CREATE INDEX ON course_run (course_id, starts_at);
CREATE INDEX ON course_run (ends_at);

CREATE TABLE course_session (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  external_id text NOT NULL UNIQUE,
  run_id uuid NOT NULL REFERENCES course_run,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  room text,
  CHECK (ends_at > starts_at)
);
CREATE INDEX ON course_session (run_id, starts_at);

CREATE TABLE enrolment (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  participant_id uuid NOT NULL REFERENCES participant ON DELETE CASCADE,
  run_id uuid NOT NULL REFERENCES course_run,
  status text NOT NULL CHECK (status IN ('confirmed', 'attending', 'completed', 'cancelled', 'no_show')),
  completed_at timestamptz,
  UNIQUE (participant_id, run_id)
);
CREATE INDEX ON enrolment (run_id);
