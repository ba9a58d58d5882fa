import { ACTIVE_ENROLMENT_STATUSES } from '../../utils/domain/enrolments.js';

/** Returns the runs `runIds`, or all that have not ended, with their course title, venue and sessions. */
export function listRunSchedules(database, runIds = null) {
  return database.queryRows(
    `SELECT course_run.id, title AS "courseTitle",
            format_instant(starts_at) AS "startsAt", format_instant(ends_at) AS "endsAt",
            json_build_object('id', venue_id, 'name', name, 'address', address, 'timeZone', time_zone) AS venue,
            to_json(ARRAY(SELECT fields FROM (
              SELECT id, room, format_instant(starts_at) AS "startsAt", format_instant(ends_at) AS "endsAt"
              FROM course_session WHERE run_id = course_run.id ORDER BY starts_at
            ) fields)) AS sessions
     FROM course_run JOIN course ON course.id = course_id JOIN venue ON venue.id = venue_id
     WHERE course_run.id = ANY($1) OR ($1 IS NULL AND ends_at >= now())`,
    [runIds],
  );
}

/** Returns the enrolments in `runIds` that are active and already were before this transaction. */
export function listPreviouslyActiveEnrolments(transaction, runIds) {
  return transaction.queryRows(
    `SELECT participant_id AS "participantId", run_id AS "runId" FROM enrolment
     WHERE run_id = ANY($1) AND status = ANY($2) AND active_since <> now()`,
    [runIds, ACTIVE_ENROLMENT_STATUSES],
  );
}

/**
 * Returns the enrolments that this transaction cancelled, and `deletedEnrolments`, in runs that have not
 * ended. `newRunId` is the run of the same course that it enrolled the participant in instead, if any.
 */
export function listNewCancellations(transaction, deletedEnrolments) {
  return transaction.queryRows(
    `SELECT participant_id AS "participantId", run_id AS "runId", (
       SELECT new_run.id FROM enrolment replacement JOIN course_run new_run ON new_run.id = replacement.run_id
       WHERE replacement.participant_id = enrolment.participant_id AND new_run.course_id = course_run.course_id
         AND replacement.status = ANY($1) AND replacement.active_since = now()
       ORDER BY new_run.starts_at LIMIT 1
     ) AS "newRunId"
     FROM (
       SELECT participant_id, run_id FROM enrolment WHERE status = 'cancelled' AND active_until = now()
       UNION SELECT * FROM json_to_recordset($2) AS deleted("participantId" uuid, "runId" uuid)
     ) enrolment
     JOIN course_run ON course_run.id = run_id
     WHERE ends_at >= now()`,
    [ACTIVE_ENROLMENT_STATUSES, JSON.stringify(deletedEnrolments)],
  );
}

/** Counts the future course sessions that lie outside their run, whose dates decide what is upcoming. */
export async function countOutOfRangeCourseSessions(database) {
  const { count } = await database.queryRow(
    `SELECT count(*)::int FROM course_session JOIN course_run ON course_run.id = run_id
     WHERE course_session.ends_at > now()
       AND (course_session.starts_at < course_run.starts_at OR course_session.ends_at > course_run.ends_at)`,
  );
  return count;
}
