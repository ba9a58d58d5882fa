-- The JSON of a run, built once for all its participants. A write that can change it deletes the row, and readers
-- build the JSON themselves until a job has stored it again. query_hash names the SQL that built it.
CREATE TABLE stored_run (
  run_id uuid PRIMARY KEY REFERENCES course_run ON DELETE CASCADE,
  query_hash text NOT NULL,
  run json NOT NULL
) WITH (toast_tuple_target = 8160);

CREATE FUNCTION delete_stored_runs() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  run_ids uuid[];
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'course_run' THEN run_ids = ARRAY[NEW.id];
    WHEN 'course_session' THEN run_ids = ARRAY[OLD.run_id, NEW.run_id];
    WHEN 'course' THEN run_ids = ARRAY(SELECT id FROM course_run WHERE course_id = NEW.id);
    WHEN 'venue' THEN run_ids = ARRAY(
      SELECT id FROM course_run WHERE venue_id = NEW.id UNION SELECT run_id FROM course_session WHERE venue_id = NEW.id
    );
  END CASE;
  DELETE FROM stored_run WHERE run_id = ANY(run_ids);
  RETURN NULL;
END
$$;

CREATE TRIGGER delete_stored_runs AFTER UPDATE ON course_run FOR EACH ROW EXECUTE FUNCTION delete_stored_runs();
CREATE TRIGGER delete_stored_runs AFTER UPDATE ON course FOR EACH ROW EXECUTE FUNCTION delete_stored_runs();
CREATE TRIGGER delete_stored_runs AFTER UPDATE ON venue FOR EACH ROW EXECUTE FUNCTION delete_stored_runs();
CREATE TRIGGER delete_stored_runs AFTER INSERT OR UPDATE OR DELETE ON course_session
FOR EACH ROW EXECUTE FUNCTION delete_stored_runs();
