import { queryJsonList } from './jsonLists.js';
import { buildRunJsonExpression } from './storedRuns.js';

export const LIST_ENROLMENTS = {
  name: 'list_enrolments',
  text: `
    SELECT enrolment.id, participant_id AS "participantId", run_id AS "runId",
           get_served_status(status, run_id) AS status, format_instant(completed_at) AS "completedAt",
           ${buildRunJsonExpression("status = 'cancelled'")} AS run,
           -- The certificate rule of visible_document, whose other branches would make this statement a third slower.
           CASE WHEN status = 'completed' THEN (
             SELECT id FROM document
             WHERE participant_id = $1 AND run_id = enrolment.run_id AND kind = 'certificate' AND published_at <= now()
             ORDER BY published_at DESC, id LIMIT 1
           ) END AS "certificateId"
    FROM enrolment
    JOIN course_run ON course_run.id = run_id
    WHERE participant_id = $1
    ORDER BY served_starts_at, enrolment.id`,
};

/** Returns the enrolments of `participantId` as the text of a JSON array. */
export function listEnrolmentsAsJson(database, participantId) {
  return queryJsonList(database, LIST_ENROLMENTS, [participantId]);
}
