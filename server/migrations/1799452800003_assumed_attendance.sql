CREATE FUNCTION has_run_started(run_id uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT starts_at <= now() FROM course_run WHERE id = $1
$$;

-- courseday.assume_attendance is the ASSUME_ATTENDANCE setting, which each connection carries. The body has no
-- subquery, so the planner inlines it.
CREATE FUNCTION get_served_status(status text, run_id uuid) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT CASE
    WHEN $1 = 'confirmed' AND current_setting('courseday.assume_attendance', true) = 'true' AND has_run_started($2)
      THEN 'attending'
    ELSE $1
  END
$$;
