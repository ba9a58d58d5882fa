// Each function returns the records that a snapshot must list: their id and the cells of their key columns.

export function listOpenEnrolmentKeys(database) {
  return database.queryRows(
    `SELECT enrolment.id AS "recordId", participant.external_id AS "participantId", course_run.external_id AS "runId"
     FROM enrolment JOIN course_run ON course_run.id = run_id JOIN participant ON participant.id = participant_id
     WHERE ends_at >= now() AND status <> 'cancelled'`,
  );
}

export function listOpenCourseSessionKeys(database) {
  return database.queryRows(
    `SELECT course_session.id AS "recordId", course_session.external_id AS id
     FROM course_session JOIN course_run ON course_run.id = run_id WHERE course_run.ends_at >= now()`,
  );
}
