import { buildLocaleField } from './accounts.js';

/** The select list, over the table `message`, from which renderMessage makes a title and a body. */
export const MESSAGE_TEXT_FIELDS = `
  message.title, message.body,
  CASE WHEN message.external_id IS NULL THEN json_build_object(
    'kind', message.notice_kind,
    'parameters', message.notice_parameters,
    'hidesLinks', message.audience = 'participant' AND message.run_id IS NOT NULL AND (
      SELECT status = 'cancelled' FROM enrolment
      WHERE enrolment.participant_id = message.participant_id AND enrolment.run_id = message.run_id
    ) IS NOT false
  ) END AS notice`;

const MESSAGE_FIELDS = `
  message.id, message.participant_id AS "participantId", message.run_id AS "runId", ${MESSAGE_TEXT_FIELDS},
  format_instant(message.sent_at) AS "sentAt", format_instant(edited_at) AS "editedAt",
  CASE WHEN audience <> 'run' AND message.run_id IS NOT NULL THEN (
    SELECT course.id FROM course_run JOIN course ON course.id = course_run.course_id
    WHERE course_run.id = message.run_id AND course.bookable
  ) ELSE message.course_id END AS "catalogueCourseId"`;

// An edit also reaches those who have left the run since, and must not give them its new link.
const VIEWER_FIELDS = `(
  SELECT format_instant(read_at) FROM message_read WHERE participant_id = $1 AND message_id = message.id
) AS "readAt",
  CASE WHEN audience = 'run' AND edited_at IS NOT NULL THEN (
    SELECT edited_at >= active_until AND NOT cancelled FROM enrolment JOIN course_run ON course_run.id = run_id
    WHERE participant_id = $1 AND run_id = message.run_id
  ) END AS "hidesLinks"`;

const IS_UNREAD = 'id NOT IN (SELECT message_id FROM message_read WHERE participant_id = $1)';

// The unread count reads the keys of the whole inbox, so the page is taken from the same scan.
export const LIST_MESSAGES = {
  name: 'list_messages',
  text: `
    WITH inbox AS MATERIALIZED (SELECT * FROM visible_message WHERE viewer_id = $1),
    page AS MATERIALIZED (
      SELECT id, sent_at, sequence_number FROM inbox
      WHERE ($2::uuid IS NULL OR run_id = $2) AND (sent_at, sequence_number) < ($3, $4)
      ORDER BY sent_at DESC, sequence_number DESC LIMIT $5 + 1
    )
    SELECT array_to_json(ARRAY(
             SELECT (SELECT item FROM (
               SELECT ${MESSAGE_FIELDS}, ${VIEWER_FIELDS} FROM message WHERE id = page.id
             ) item)
             FROM page LIMIT $5
           )) AS items,
           (SELECT json_build_array(format_instant(sent_at), sequence_number)
            FROM (TABLE page OFFSET $5 - 1 LIMIT 1) last_row WHERE EXISTS (TABLE page OFFSET $5)) AS "lastSortKey",
           (SELECT count(*)::int FROM inbox WHERE ${IS_UNREAD}) AS "unreadCount",
           ${buildLocaleField('$1')}`,
};

/** Returns `{ items, lastSortKey, unreadCount, locale }`: `items` are unrendered, `lastSortKey` null at the end. */
export function listMessagePage(database, participantId, { runId, cursor = ['infinity', 0], limit }) {
  return database.queryRow(LIST_MESSAGES, [participantId, runId, ...cursor, limit]);
}

/** Returns the unrendered message with the `locale` of `participantId`. */
export function findVisibleMessage(database, participantId, messageId) {
  return database.queryRow(
    {
      name: 'find_visible_message',
      text: `
        SELECT ${MESSAGE_FIELDS}, ${VIEWER_FIELDS}, ${buildLocaleField('$1')} FROM message
        WHERE id = $2 AND EXISTS (SELECT FROM visible_message WHERE viewer_id = $1 AND id = $2)`,
    },
    [participantId, messageId],
  );
}

export async function countUnreadMessages(database, participantId) {
  const text = `SELECT count(*)::int FROM visible_message WHERE viewer_id = $1 AND ${IS_UNREAD}`;
  return (await database.queryRow({ name: 'count_unread_messages', text }, [participantId])).count;
}

function buildMarkReadStatement(eventField, selectedIds) {
  return {
    name: `mark_read_by_${eventField}`,
    text: `
      WITH target AS (SELECT * FROM visible_message WHERE viewer_id = $1 AND id = $2 LIMIT 1),
      inserted AS (
        INSERT INTO message_read (participant_id, message_id)
        -- The lock leaves out a message that an import is deleting, which would violate the foreign key.
        SELECT $1, id FROM message
        WHERE id = ANY(ARRAY(${selectedIds})) AND (date_trunc('milliseconds', edited_at) > $3) IS NOT true
        ORDER BY id FOR KEY SHARE
        ON CONFLICT DO NOTHING RETURNING 1
      )
      SELECT CASE WHEN EXISTS (SELECT FROM inserted) THEN
        publish_event(json_build_object('type', 'messagesRead', 'participantId', $1, '${eventField}', $2))
      END FROM target`,
  };
}

const MARK_ONE_READ = buildMarkReadStatement('messageId', 'SELECT id FROM target');
const MARK_OLDER_READ = buildMarkReadStatement(
  'upToMessageId',
  `SELECT id FROM visible_message
   WHERE viewer_id = $1 AND ${IS_UNREAD}
     AND (sent_at, sequence_number) <= (SELECT sent_at, sequence_number FROM target)`,
);

/**
 * Marks `messageId` read, with every older message when `includesOlder` is set, and publishes the change.
 * `editedAt` is that of the text that was read; a message with a later edit stays unread.
 * Returns undefined when the participant's inbox does not have `messageId`.
 */
export function markMessagesRead(
  database,
  participantId,
  { messageId, includesOlder = false, editedAt = 'infinity' },
) {
  return database.queryRow(includesOlder ? MARK_OLDER_READ : MARK_ONE_READ, [
    participantId,
    messageId,
    editedAt ?? '-infinity',
  ]);
}

/**
 * Returns `messageIds`, unrendered, in sending order. `recipientIds` is null for a broadcast, and `locale` is that
 * of a personal message's recipient.
 */
export function listMessagesWithRecipients(database, messageIds) {
  return database.queryRows(
    {
      name: 'list_messages_with_recipients',
      text: `
        SELECT ${MESSAGE_FIELDS}, NULL AS "readAt", ${buildLocaleField('message.participant_id')},
               CASE WHEN audience IN ('participant', 'run') THEN
                 to_json(ARRAY(SELECT viewer_id FROM visible_message WHERE id = message.id))
               END AS "recipientIds"
        FROM message WHERE id = ANY($1) ORDER BY sent_at, sequence_number`,
    },
    [messageIds],
  );
}

/** Returns those of `participantIds` whose inbox has `messageId`. */
export async function filterRecipients(database, messageId, participantIds) {
  const { ids } = await database.queryRow(
    `SELECT to_json(ARRAY(
       SELECT viewer_id FROM visible_message WHERE id = $1 AND viewer_id = ANY($2)
     )) AS ids`,
    [messageId, participantIds],
  );
  return ids;
}
