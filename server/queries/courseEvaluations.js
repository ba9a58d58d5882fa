/**
 * Returns the evaluation that follows from the course's form for the runs among `runIds` or of `courseIds`, beside the
 * `storedId` of the one that they have. `formId` is null where the run is cancelled or has an imported evaluation.
 */
export function listCourseEvaluations(database, runIds, courseIds) {
  return database.queryRows(
    `SELECT stored.id AS "storedId", course_run.external_id AS "runExternalId", course_run.id AS "runId",
            CASE WHEN NOT cancelled AND NOT EXISTS (
              SELECT FROM evaluation WHERE run_id = course_run.id AND external_id IS NOT NULL
            ) THEN evaluation_form_id END AS "formId",
            coalesce((SELECT max(starts_at) FROM course_session WHERE run_id = course_run.id), starts_at) AS "opensAt",
            served_ends_at + interval '14 days' AS "closesAt"
     FROM course_run
     JOIN course ON course.id = course_id
     LEFT JOIN evaluation stored ON stored.run_id = course_run.id AND stored.external_id IS NULL
     WHERE (course_run.id = ANY($1) OR course_id = ANY($2))
       AND (evaluation_form_id IS NOT NULL OR stored.id IS NOT NULL)
     ORDER BY course_run.external_id`,
    [runIds, courseIds],
  );
}
