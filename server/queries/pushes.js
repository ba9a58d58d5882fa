import { ACTIVE_ENROLMENT_STATUSES } from '../../utils/domain/enrolments.js';
import { REMINDER_LEAD_MS } from '../../utils/domain/notifications.js';
import { buildLocaleField } from './accounts.js';
import { IS_ELIGIBLE_FOR_EVALUATION } from './evaluations.js';
import { MESSAGE_TEXT_FIELDS } from './messages.js';
import { IS_NOTIFIABLE } from './schedules.js';

export function listMessagePushes(database, messageIds) {
  return database.queryRows(
    `SELECT token, message.id AS "messageId", ${MESSAGE_TEXT_FIELDS}, ${buildLocaleField('viewer_id')}
     FROM visible_message JOIN message USING (id) JOIN push_target ON push_target.participant_id = viewer_id
     WHERE visible_message.id = ANY($1) AND push_messages
       AND NOT EXISTS (SELECT FROM message_read WHERE participant_id = viewer_id AND message_id = message.id)`,
    [messageIds],
  );
}

/**
 * Records in sent_push the rows of `dueQuery` (participant_id, run_id, subject_id, event_at) that it lacks,
 * where the `preference` column is set, and returns them once per device.
 */
function claimPushes(transaction, { dueQuery, preference, values }) {
  return transaction.queryRows(
    `WITH due AS (${dueQuery}),
     claimed AS (
       INSERT INTO sent_push
       SELECT participant_id, subject_id, event_at FROM due
       WHERE participant_id IN (SELECT participant_id FROM push_target WHERE ${preference})
       ORDER BY 1, 2
       ON CONFLICT DO NOTHING RETURNING *
     )
     SELECT token, subject_id AS "subjectId", run_id AS "runId", ${buildLocaleField('claimed.participant_id')}
     FROM claimed JOIN due USING (participant_id, subject_id) JOIN push_target USING (participant_id)`,
    values,
  );
}

export function claimDueReminders(transaction) {
  return claimPushes(transaction, {
    preference: 'push_reminders',
    dueQuery: `
      SELECT participant_id, run_id, run_id AS subject_id, event_at
      FROM (
        SELECT id AS run_id,
               coalesce((SELECT min(starts_at) FROM course_session WHERE run_id = course_run.id), starts_at) AS event_at
        FROM course_run WHERE served_ends_at >= now()
      ) run
      JOIN enrolment USING (run_id)
      WHERE status = ANY($1) AND ${IS_NOTIFIABLE}
        AND event_at > now() AND event_at <= now() + $2 * interval '1 millisecond'`,
    values: [ACTIVE_ENROLMENT_STATUSES, REMINDER_LEAD_MS],
  });
}

export function claimDueEvaluationPushes(transaction) {
  return claimPushes(transaction, {
    preference: 'push_evaluations',
    dueQuery: `
      SELECT participant_id, run_id, evaluation.id AS subject_id, opens_at AS event_at
      FROM evaluation JOIN enrolment USING (run_id) JOIN course_run ON course_run.id = run_id
      WHERE opens_at <= now() AND closes_at > now() AND ${IS_ELIGIBLE_FOR_EVALUATION} AND ${IS_NOTIFIABLE}
        AND NOT EXISTS (
          SELECT FROM evaluation_response
          WHERE evaluation_id = evaluation.id AND participant_id = enrolment.participant_id
        )`,
  });
}
