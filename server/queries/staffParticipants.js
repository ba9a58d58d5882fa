import { RECIPIENT_FIELDS } from './emailRecipients.js';
import { buildSearchCondition } from './textSearch.js';

const ACCOUNT_STATE_FIELDS = `${RECIPIENT_FIELDS}, shared_email AS "sharedEmail", invited_at AS "invitedAt"`;

/** Lists everyone with an enrolment in `runId`, those who have cancelled last. */
export function listRunParticipants(database, runId) {
  return database.queryRows(
    `SELECT ${ACCOUNT_STATE_FIELDS}, get_served_status(status, run_id) AS status,
            ARRAY(SELECT external_id FROM participant_alias WHERE participant_id = participant.id) AS "otherIds"
     FROM enrolment JOIN participant_account participant ON participant.id = enrolment.participant_id
     WHERE run_id = $1 ORDER BY enrolment.status = 'cancelled', fold_text(full_name), external_id`,
    [runId],
  );
}

export function searchParticipants(database, { searchWords, limit, offset }) {
  const isMatch = buildSearchCondition(['full_name', 'coalesce(email, shared_email)', 'external_id'], '$1');
  return database.queryRows(
    `SELECT ${ACCOUNT_STATE_FIELDS} FROM (
       SELECT * FROM participant_account WHERE ${isMatch} ORDER BY fold_text(full_name), external_id LIMIT $2 OFFSET $3
     ) participant`,
    [searchWords, limit, offset],
  );
}

/** Lists those outside `runId` whose id, address, or first and last name occurs in `fileNames`. */
export function listMentionedParticipants(database, runId, fileNames) {
  const isWordMentioned = (position) =>
    `strpos(fold_text($2), split_part(translate(fold_text(full_name), '-,.()''', '      '), ' ', ${position})) > 0`;
  return database.queryRows(
    `SELECT external_id AS "externalId", email, full_name AS "fullName" FROM participant
     WHERE (strpos('/' || $2, '/' || external_id || '.') > 0 OR strpos(fold_text($2), fold_text(email)) > 0
         OR ${isWordMentioned(-1)} AND ${isWordMentioned(1)})
       AND id NOT IN (SELECT participant_id FROM enrolment WHERE run_id = $1)`,
    [runId, fileNames.join('/')],
  );
}

/** Lists the messages that the provider wrote to `participantId` alone, latest first. */
export function listPersonalMessages(database, participantId) {
  return database.queryRows(
    `SELECT external_id AS id, title, body, sent_at AS "sentAt", delivered_at IS NULL AS "isScheduled",
            1 AS "recipientCount", (SELECT count(*)::int FROM message_read WHERE message_id = message.id) AS "readCount"
     FROM message WHERE participant_id = $1 AND external_id IS NOT NULL ORDER BY sent_at DESC, sequence_number DESC`,
    [participantId],
  );
}
