// Each function returns the records that a snapshot must list: their id and the cells of their key columns.

export const ENROLMENT_KEY_FIELDS =
  'enrolment.id AS "recordId", participant.external_id AS "participantId", course_run.external_id AS "runId"';
export const ENROLMENT_KEY_SOURCE =
  'enrolment JOIN course_run ON course_run.id = run_id JOIN participant ON participant.id = participant_id';

// A run that this import has postponed is served with the dates of its old course sessions until they are removed.
const IS_OPEN_RUN = 'greatest(course_run.ends_at, served_ends_at) >= now()';

export function listOpenEnrolmentKeys(database) {
  return database.queryRows(
    `SELECT ${ENROLMENT_KEY_FIELDS} FROM ${ENROLMENT_KEY_SOURCE}
     WHERE served_ends_at >= now() AND NOT cancelled AND status NOT IN ('cancelled', 'completed')`,
  );
}

export function listOpenCourseSessionKeys(database) {
  return database.queryRows(
    `SELECT course_session.id AS "recordId", course_session.external_id AS id
     FROM course_session JOIN course_run ON course_run.id = run_id
     WHERE ${IS_OPEN_RUN} AND course_session.external_id IS NOT NULL`,
  );
}
