import { renderMessage } from '../notices/renderMessage.js';
import { MESSAGE_TEXT_FIELDS } from './messages.js';

const PARTICIPANT_QUERY = `
  SELECT external_id AS id, id AS "appId", email, full_name AS "fullName", access_status AS "accessStatus",
         password_hash IS NOT NULL AS "hasPassword", 'files/' || avatar_key AS "photoFile",
         marketing_opt_in AS "marketingOptIn", push_reminders AS "pushReminders",
         push_messages AS "pushMessages", push_evaluations AS "pushEvaluations", invited_at AS "invitedAt",
         email_messages AS "emailMessages", locale, shared_email AS "sharedEmail",
         coalesce(previous_emails, '{}') AS "previousEmails",
         ARRAY(SELECT external_id FROM participant_alias WHERE participant_id = $1 ORDER BY 1) AS "otherIds",
         last_sign_in_at AS "lastSignInAt", created_at AS "createdAt", updated_at AS "updatedAt"
  FROM participant_account WHERE id = $1`;

const LIST_QUERIES = {
  enrolments: `
    SELECT course_run.external_id AS "runId", title AS course, served_starts_at AS "startsAt", status,
           completed_at AS "completedAt", time_zone AS "timeZone"
    FROM enrolment JOIN course_run ON course_run.id = run_id JOIN course ON course.id = course_id
    JOIN venue ON venue.id = venue_id WHERE participant_id = $1 ORDER BY served_starts_at`,
  documents: `
    SELECT document.external_id AS id, course_run.external_id AS "runId", kind, name,
           'files/' || storage_key AS file, published_at AS "publishedAt", expires_at AS "expiresAt",
           CASE
             WHEN (document.id, course_run.id) IN (SELECT id, run_id FROM visible_document WHERE viewer_id = $1)
               THEN 'visible'
             WHEN status IS NULL THEN 'hidden: the participant has no enrolment in this run'
             WHEN kind = 'certificate' AND status <> 'completed'
               THEN 'hidden: the enrolment is ' || status || ', not completed'
             WHEN status = 'cancelled' THEN 'hidden: the enrolment is cancelled'
             WHEN published_at > now() THEN 'hidden: publishedAt is in the future'
             ELSE 'hidden: documentsEnabled is false for this run'
           END AS visibility
    FROM (
      SELECT * FROM document WHERE participant_id = $1
      UNION SELECT document.* FROM enrolment JOIN document USING (run_id)
      WHERE enrolment.participant_id = $1 AND document.participant_id IS NULL
      UNION SELECT document.* FROM enrolment JOIN course_run ON course_run.id = run_id JOIN document USING (course_id)
      WHERE enrolment.participant_id = $1
    ) document
    JOIN course_run ON course_run.id = document.run_id OR course_run.course_id = document.course_id
    LEFT JOIN enrolment ON enrolment.run_id = course_run.id AND enrolment.participant_id = $1
    WHERE coalesce(document.participant_id, enrolment.participant_id) = $1 ORDER BY published_at`,
  messages: `
    SELECT external_id AS id, audience, ${MESSAGE_TEXT_FIELDS}, sent_at AS "sentAt", read_at AS "readAt"
    FROM message LEFT JOIN message_read ON message_id = message.id AND message_read.participant_id = $1
    WHERE message.id IN (
      SELECT id FROM visible_message WHERE viewer_id = $1
      UNION SELECT id FROM message WHERE participant_id = $1
      UNION SELECT message_id FROM message_read WHERE participant_id = $1
    ) ORDER BY sent_at, sequence_number`,
  evaluationResponses: `
    SELECT coalesce(external_id, form_id) AS "evaluationId", answers, submitted_at AS "submittedAt"
    FROM evaluation_response JOIN evaluation ON evaluation.id = evaluation_id
    WHERE participant_id = $1 ORDER BY submitted_at`,
  wishlist: `
    SELECT external_id AS "courseId", title AS course, added_at AS "addedAt"
    FROM wishlist_item JOIN course ON course.id = course_id WHERE participant_id = $1 ORDER BY added_at`,
  wishlistRemovals: `
    SELECT external_id AS "courseId", title AS course, added_at AS "addedAt"
    FROM wishlist_removal JOIN course ON course.id = course_id WHERE participant_id = $1`,
  consents: `
    SELECT opted_in AS "marketingOptIn", source, changed_at AS "changedAt"
    FROM marketing_consent WHERE participant_id = $1 ORDER BY changed_at`,
  devices: `
    SELECT created_at AS "signedInAt",
           EXISTS (SELECT FROM device_token WHERE auth_session_id = auth_session.id) AS "receivesPush"
    FROM auth_session WHERE participant_id = $1 ORDER BY created_at`,
  passwordLinks:
    'SELECT expires_at AS "expiresAt" FROM password_token WHERE participant_id = $1 AND NOT used ORDER BY 1',
  emails: `
    SELECT kind, address, state, due_at AS "dueAt", finished_at AS "finishedAt", attempt_count AS "attemptCount",
           last_error AS "lastError"
    FROM outbox_email WHERE recipient_key = $1::text ORDER BY id`,
  undeliverableAddresses:
    'SELECT address, reason, rejected_at AS "rejectedAt" FROM undeliverable_address WHERE participant_id = $1',
  staffActions: `
    SELECT summary, staff_email AS "staffEmail", created_at AS "createdAt"
    FROM staff_action WHERE participant_id = $1 ORDER BY created_at`,
  sentPushes: 'SELECT event_at AS "eventAt" FROM sent_push WHERE participant_id = $1 ORDER BY 1',
};

/** Returns everything stored about `participantId`, except password and token hashes, or only the lists `listNames`. */
export async function inspectParticipant(database, participantId, listNames = Object.keys(LIST_QUERIES)) {
  const inspection = await database.queryRow(PARTICIPANT_QUERY, [participantId]);
  for (const listName of listNames) {
    inspection[listName] = await database.queryRows(LIST_QUERIES[listName], [participantId]);
  }
  return { ...inspection, messages: inspection.messages?.map((message) => renderMessage(message)) };
}
