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
              SELECT external_id AS id, type, label, options, sort_order IS NULL AS "isRemoved", ARRAY(
                SELECT answers -> question.external_id FROM evaluation_response
                WHERE evaluation_id = evaluation.id AND answers ? question.external_id ORDER BY 1
              ) AS answers
              FROM question WHERE form_id = evaluation.form_id ORDER BY sort_order
            ) fields WHERE NOT "isRemoved" OR cardinality(answers) > 0)) AS questions
     FROM evaluation WHERE run_id = $1 ORDER BY opens_at`,
    [runId],
  );
}

/** The copies of one automatic notice count as one message. */
export async function listMessageReadCounts(database, runId) {
  const rows = await database.queryRows(
    `SELECT external_id AS id, ${MESSAGE_TEXT_FIELDS}, sent_at AS "sentAt", "recipientCount", "readCount"
     FROM (
       SELECT min(id::text)::uuid AS id, count(*)::int AS "recipientCount", count(read_at)::int AS "readCount"
       FROM visible_message JOIN message USING (id)
       LEFT JOIN message_read ON message_id = message.id AND message_read.participant_id = viewer_id
       WHERE visible_message.run_id = $1
       GROUP BY external_id, notice_kind, title, message.sent_at
     ) counted JOIN message USING (id)
     ORDER BY sent_at, sequence_number`,
    [runId],
  );
  return rows.map((row) => {
    const { body, sessionIds, ...counts } = renderMessage(row);
    return counts;
  });
}
