ALTER TABLE venue
  ADD city text,
  ADD online boolean NOT NULL DEFAULT false,
  ALTER address DROP NOT NULL,
  ADD CHECK (online OR address IS NOT NULL);

ALTER TABLE course_session
  -- NULL for a course session that an import generated from course_run.session_days.
  ALTER external_id DROP NOT NULL,
  ADD title text,
  ADD venue_id uuid REFERENCES venue,
  ADD join_url text;
CREATE INDEX ON course_session (venue_id) WHERE venue_id IS NOT NULL;

ALTER TABLE course_run
  ADD room text,
  ADD join_url text,
  ADD session_days text,
  -- The result of get_served_dates, which triggers keep current. starts_at and ends_at stay as imported.
  ADD served_starts_at timestamptz,
  ADD served_ends_at timestamptz;

-- The run's dates widened to cover its course sessions, or their span when none of them overlaps those dates.
CREATE FUNCTION get_served_dates(run course_run) RETURNS TABLE (starts_at timestamptz, ends_at timestamptz)
LANGUAGE sql STABLE AS $$
  SELECT least(first_start, CASE WHEN has_overlap IS NOT false THEN run.starts_at END),
         greatest(last_end, CASE WHEN has_overlap IS NOT false THEN run.ends_at END)
  FROM (
    SELECT min(starts_at) AS first_start, max(ends_at) AS last_end,
           bool_or(starts_at < run.ends_at AND ends_at > run.starts_at) AS has_overlap
    FROM course_session WHERE run_id = run.id
  ) span
$$;

CREATE FUNCTION set_served_dates() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT * INTO NEW.served_starts_at, NEW.served_ends_at FROM get_served_dates(NEW);
  RETURN NEW;
END
$$;

CREATE TRIGGER set_served_dates BEFORE INSERT OR UPDATE OF starts_at, ends_at ON course_run
FOR EACH ROW EXECUTE FUNCTION set_served_dates();

CREATE FUNCTION update_served_dates(run_ids uuid[]) RETURNS void LANGUAGE sql AS $$
  UPDATE course_run SET (served_starts_at, served_ends_at) = (served.starts_at, served.ends_at)
  FROM course_run source, get_served_dates(source) served
  WHERE source.id = ANY(run_ids) AND course_run.id = source.id
    AND (source.served_starts_at, source.served_ends_at) IS DISTINCT FROM (served.starts_at, served.ends_at)
$$;

CREATE FUNCTION update_served_dates_of_changed_runs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM update_served_dates(ARRAY(SELECT DISTINCT run_id FROM changed_row));
  RETURN NULL;
END
$$;

CREATE TRIGGER update_served_dates_on_insert AFTER INSERT ON course_session
REFERENCING NEW TABLE AS changed_row EXECUTE FUNCTION update_served_dates_of_changed_runs();
CREATE TRIGGER update_served_dates_on_delete AFTER DELETE ON course_session
REFERENCING OLD TABLE AS changed_row EXECUTE FUNCTION update_served_dates_of_changed_runs();
CREATE TRIGGER update_served_dates_of_old_run AFTER UPDATE ON course_session
REFERENCING OLD TABLE AS changed_row EXECUTE FUNCTION update_served_dates_of_changed_runs();
CREATE TRIGGER update_served_dates_of_new_run AFTER UPDATE ON course_session
REFERENCING NEW TABLE AS changed_row EXECUTE FUNCTION update_served_dates_of_changed_runs();

SELECT update_served_dates(ARRAY(SELECT id FROM course_run));
ALTER TABLE course_run ALTER served_starts_at SET NOT NULL, ALTER served_ends_at SET NOT NULL;
DROP INDEX course_run_ends_at_idx;
CREATE INDEX ON course_run (served_ends_at);

CREATE OR REPLACE FUNCTION has_run_started(run_id uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT served_starts_at <= now() FROM course_run WHERE id = $1
$$;

-- Returns a run's course sessions in their served order without a sort.
DROP INDEX course_session_run_id_starts_at_idx;
CREATE INDEX ON course_session (run_id, starts_at, id);
