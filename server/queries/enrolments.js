import { queryJsonList } from './jsonLists.js';

const LIST_ENROLMENTS = {
  name: 'list_enrolments',
  text: `
    SELECT enrolment.id, participant_id AS "participantId", run_id AS "runId", status,
           format_instant(completed_at) AS "completedAt", run,
           CASE WHEN status = 'completed' THEN (
             SELECT id FROM visible_document
             WHERE viewer_id = $1 AND participant_id = $1 AND run_id = enrolment.run_id AND kind = 'certificate'
             ORDER BY published_at DESC LIMIT 1
           ) END AS "certificateId"
    FROM enrolment
    JOIN course_run ON course_run.id = run_id
    CROSS JOIN LATERAL (
      SELECT course_run.id, course_id AS "courseId", venue_id AS "venueId", instructor,
             format_instant(starts_at) AS "startsAt", format_instant(ends_at) AS "endsAt",
             practical_info AS "practicalInfo", documents_enabled AS "documentsEnabled",
             evaluation_enabled AS "evaluationEnabled", messages_enabled AS "messagesEnabled",
             (SELECT fields FROM (
                SELECT id, title, category, city FROM course WHERE id = course_id
              ) fields) AS course,
             (SELECT fields FROM (
                SELECT id, name, address, lat, lng, time_zone AS "timeZone" FROM venue WHERE id = venue_id
              ) fields) AS venue,
             ARRAY(SELECT fields FROM (
                SELECT id, run_id AS "runId", room,
                       format_instant(starts_at) AS "startsAt", format_instant(ends_at) AS "endsAt"
                FROM course_session WHERE run_id = course_run.id ORDER BY starts_at
              ) fields) AS sessions
    ) run
    WHERE participant_id = $1
    ORDER BY starts_at, enrolment.id`,
};

/** Returns the enrolments of `participantId` as the text of a JSON array. */
export function listEnrolmentsAsJson(database, participantId) {
  return queryJsonList(database, LIST_ENROLMENTS, [participantId]);
}

export async function cancelEnrolmentsOfRuns(database, runIds) {
  await database.query(
    "UPDATE enrolment SET status = 'cancelled' WHERE run_id = ANY($1) AND status <> 'cancelled'",
    [runIds],
  );
}
