import { renderMessage } from '../notices/renderMessage.js';
import { IS_ELIGIBLE_FOR_EVALUATION } from './evaluations.js';
import { MESSAGE_TEXT_FIELDS } from './messages.js';

export function findRunByExternalId(database, externalId) {
  return database.queryRow(
    `SELECT course_run.id, title AS course, instructor,
            to_char(served_starts_at AT TIME ZONE time_zone, 'YYYY-MM-DD') AS "runDate"
     FROM course_run JOIN course ON course.id = course_id JOIN venue ON venue.id = venue_id
     WHERE course_run.external_id = $1`,
    [externalId],
  );
}

/** Each question's `answers` are sorted by value, so that they cannot be matched across questions. */
export function listEvaluationResults(database, runId) {
  return database.queryRows(
    `SELECT coalesce(external_id, form_id) AS id, title,
            (SELECT count(*)::int FROM evaluation_response WHERE evaluation_id = evaluation.id) AS "responseCount",
            (SELECT count(*)::int FROM (
               SELECT participant_id FROM enrolment JOIN course_run ON course_run.id = run_id
               WHERE run_id = $1 AND ${IS_ELIGIBLE_FOR_EVALUATION}
               UNION SELECT participant_id FROM evaluation_response WHERE evaluation_id = evaluation.id
             ) eligible) AS "eligibleCount",
            to_json(ARRAY(SELECT fields FROM (
              SELECT external_id AS id, type, label, options, low_label AS "lowLabel", high_label AS "highLabel",
                     sort_order IS NULL AS "isRemoved", ARRAY(
                SELECT answers -> question.external_id FROM evaluation_response
                WHERE evaluation_id = evaluation.id AND answers ? question.external_id ORDER BY 1
              ) AS answers
              FROM question WHERE form_id = evaluation.form_id ORDER BY sort_order
            ) fields WHERE NOT "isRemoved" OR cardinality(answers) > 0)) AS questions
     FROM evaluation WHERE run_id = $1 ORDER BY opens_at`,
    [runId],
  );
}

/** Lists the messages about `runId` with their read counts. The copies of one automatic notice count as one. */
export async function listRunMessages(database, runId) {
  const rows = await database.queryRows(
    `SELECT external_id AS id, ${MESSAGE_TEXT_FIELDS}, sent_at AS "sentAt", delivered_at IS NULL AS "isScheduled",
            "recipientCount", "readCount", (SELECT full_name FROM participant WHERE id = participant_id) AS "fullName"
     FROM (
       SELECT min(id::text)::uuid AS id, count(viewer_id)::int AS "recipientCount", count(read_at)::int AS "readCount"
       FROM message LEFT JOIN (SELECT id, viewer_id FROM visible_message WHERE run_id = $1) inbox USING (id)
       LEFT JOIN message_read ON message_id = message.id AND message_read.participant_id = viewer_id
       WHERE run_id = $1
       GROUP BY external_id, notice_kind, title, sent_at
     ) counted JOIN message USING (id)
     ORDER BY sent_at, sequence_number`,
    [runId],
  );
  return rows.map((row) => renderMessage(row));
}
