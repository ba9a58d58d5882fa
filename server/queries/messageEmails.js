import { HAS_DEVICE } from './emailRecipients.js';
import { MESSAGE_TEXT_FIELDS } from './messages.js';

/**
 * Stores an e-mail per recipient of the personal and run messages among `messageIds`. `rules` has
 * `{ noticeKind, kind, priority, unreadSeconds, requiresSignIn }` for each notice_kind that is e-mailed, null being
 * the provider's own messages. `sendsEmail` applies to the messages that were not scheduled.
 */
export async function insertMessageEmails(transaction, { messageIds, rules, sendsEmail }) {
  await transaction.query(
    `WITH due AS MATERIALIZED (
       SELECT id, audience, rule.* FROM message
       JOIN json_to_recordset($2)
         AS rule("noticeKind" text, kind text, priority smallint, "unreadSeconds" integer, "requiresSignIn" boolean)
         ON "noticeKind" IS NOT DISTINCT FROM notice_kind
       WHERE id = ANY($1) AND audience IN ('participant', 'run') AND coalesce(sends_email, $3)
     )
     INSERT INTO outbox_email (kind, priority, participant_id, address, parameters, due_at, next_attempt_at)
     SELECT kind, priority, participant.id, email, jsonb_build_object('messageId', due.id), due_at, due_at
     FROM due
     -- OFFSET keeps the planner from expanding the view for every message, and from reading every participant.
     CROSS JOIN LATERAL (SELECT * FROM visible_message WHERE id = due.id OFFSET 0) visible
     CROSS JOIN LATERAL (
       SELECT id, email, access_status,
              statement_timestamp() + make_interval(secs => "unreadSeconds" * (${HAS_DEVICE})::int) AS due_at
       FROM participant WHERE id = viewer_id OFFSET 0
     ) participant
     WHERE email IS NOT NULL AND access_status = 'active'
       AND ("requiresSignIn" IS NOT true OR has_signed_in(participant.id))
       AND NOT EXISTS (
         SELECT FROM duplicate_enrolment JOIN enrolment ON enrolment.id = enrolment_id
         WHERE audience = 'run' AND (enrolment.participant_id, enrolment.run_id) = (viewer_id, visible.run_id)
       )
     ORDER BY visible.sent_at, visible.sequence_number`,
    [messageIds, JSON.stringify(rules), sendsEmail],
  );
}

/** Stores `sendsEmail` on the scheduled messages that this transaction has inserted. */
export async function setScheduledMessageEmails(transaction, sendsEmail) {
  await transaction.query(
    'UPDATE message SET sends_email = $1 WHERE delivered_at IS NULL AND sends_email IS NULL',
    [sendsEmail],
  );
}

/** Returns `messageId`, if it is in the inbox of `participantId`, for renderMessage and with its course, if any. */
export function findMessageWithCourse(database, participantId, messageId) {
  return database.queryRow(
    {
      name: 'find_message_with_course',
      text: `
        SELECT ${MESSAGE_TEXT_FIELDS}, course.title AS "courseTitle",
               format_instant(served_ends_at) AS "courseEndsAt"
        FROM message
        LEFT JOIN course_run ON course_run.id = message.run_id
        LEFT JOIN course ON course.id = coalesce(course_run.course_id, message.course_id)
        WHERE message.id = $1 AND EXISTS (SELECT FROM visible_message WHERE id = $1 AND viewer_id = $2)`,
    },
    [messageId, participantId],
  );
}
