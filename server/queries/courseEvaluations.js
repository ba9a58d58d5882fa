const RESPONSE_PERIOD = "interval '14 days'";

/**
 * Gives each uncancelled run without an imported evaluation one from its course's form, and keeps those in line with
 * the run's schedule. One that has responses keeps its form and is never deleted. Returns the ids of the affected runs.
 */
export async function reconcileCourseEvaluations(transaction) {
  const rows = await transaction.queryRows(
    `WITH expected AS (
       SELECT course_run.id AS run_id, evaluation_form_id AS form_id,
              coalesce(last_starts_at, starts_at) AS opens_at,
              greatest(last_ends_at, ends_at) + ${RESPONSE_PERIOD} AS closes_at
       FROM course JOIN course_run ON course_id = course.id
       CROSS JOIN LATERAL (
         SELECT max(starts_at) AS last_starts_at, max(ends_at) AS last_ends_at FROM course_session WHERE run_id = course_run.id
       ) course_sessions
       WHERE evaluation_form_id IS NOT NULL AND NOT cancelled
         AND NOT EXISTS (SELECT FROM evaluation WHERE run_id = course_run.id AND external_id IS NOT NULL)
     ),
     stored AS (
       SELECT id, run_id, EXISTS (SELECT FROM evaluation_response WHERE evaluation_id = evaluation.id) AS is_answered
       FROM evaluation WHERE external_id IS NULL
     ),
     deleted AS (
       DELETE FROM evaluation USING stored LEFT JOIN expected USING (run_id)
       WHERE evaluation.id = stored.id AND expected.form_id IS NULL AND NOT is_answered
       RETURNING evaluation.run_id
     ),
     updated AS (
       UPDATE evaluation SET opens_at = expected.opens_at, closes_at = expected.closes_at,
              form_id = CASE WHEN is_answered THEN evaluation.form_id ELSE expected.form_id END
       FROM stored JOIN expected USING (run_id)
       WHERE evaluation.id = stored.id AND (
         (evaluation.opens_at, evaluation.closes_at) <> (expected.opens_at, expected.closes_at)
         OR (evaluation.form_id <> expected.form_id AND NOT is_answered)
       )
       RETURNING evaluation.run_id
     ),
     inserted AS (
       INSERT INTO evaluation (run_id, form_id, opens_at, closes_at)
       SELECT expected.* FROM expected LEFT JOIN stored USING (run_id) WHERE stored.id IS NULL
       RETURNING run_id
     )
     TABLE deleted UNION TABLE updated UNION TABLE inserted`,
  );
  return rows.map((row) => row.run_id);
}
