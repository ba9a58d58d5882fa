CREATE EXTENSION IF NOT EXISTS pg_trgm;

ALTER TABLE course
  -- The earliest future instant among announced_start and the course's bookable, uncancelled runs.
  ADD next_start timestamptz,
  ADD next_start_time_zone text,
  -- Title and description without case and accents.
  ADD search_text text NOT NULL DEFAULT '';

CREATE INDEX ON course (coalesce(next_start, 'infinity'), title, id) WHERE bookable;
CREATE INDEX ON course (category, coalesce(next_start, 'infinity'), title, id) WHERE bookable;
CREATE INDEX ON course (city, coalesce(next_start, 'infinity'), title, id) WHERE bookable;
CREATE INDEX ON course USING gin (search_text gin_trgm_ops) WITH (fastupdate = off) WHERE bookable;

CREATE TABLE wishlist_item (
  participant_id uuid REFERENCES participant ON DELETE CASCADE,
  course_id uuid REFERENCES course,
  added_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (participant_id, course_id)
);
