import { lockAccounts } from './accounts.js';

// In each statement, $1 is the participant whose id is superseded and $2 the one whose row remains.

/** Builds the statement that moves the rows of `table`, except those whose `keyColumns` $2 already has. */
function buildMoveStatement(table, keyColumns) {
  const isNew = `(${keyColumns}) NOT IN (SELECT ${keyColumns} FROM ${table} WHERE participant_id = $2)`;
  return `UPDATE ${table} SET participant_id = $2 WHERE participant_id = $1 AND ${keyColumns ? isNew : true}`;
}

const MOVE_STATEMENTS = [
  // Of two enrolments in one run, a completed one remains. A cancelled one yields, unless a snapshot lacked the other.
  `DELETE FROM enrolment USING enrolment superseded
   WHERE enrolment.participant_id = $2 AND superseded.participant_id = $1 AND superseded.run_id = enrolment.run_id
     AND (superseded.status = 'completed' AND enrolment.status <> 'completed'
       OR enrolment.status = 'cancelled' AND superseded.id NOT IN (SELECT enrolment_id FROM duplicate_enrolment))`,
  buildMoveStatement('enrolment', 'run_id'),
  buildMoveStatement('document'),
  buildMoveStatement('message'),
  buildMoveStatement('message_read', 'message_id'),
  buildMoveStatement('evaluation_response', 'evaluation_id'),
  buildMoveStatement('wishlist_item', 'course_id'),
  buildMoveStatement('marketing_consent'),
  buildMoveStatement('staff_action'),
  buildMoveStatement('sent_push', 'subject_id, event_at'),
  'UPDATE participant_alias SET participant_id = $2, is_superseded = true WHERE participant_id = $1',
  'INSERT INTO participant_alias (external_id, participant_id) SELECT external_id, $2 FROM participant WHERE id = $1',
];

const selectPreference = (column) =>
  `${column} = CASE WHEN has_signed_in($2) THEN account.${column} ELSE superseded.${column} END`;

const REPLACE_ACCOUNT = `
  WITH superseded AS (DELETE FROM account WHERE participant_id = $1 RETURNING *)
  UPDATE account SET
    avatar_key = coalesce(account.avatar_key, superseded.avatar_key),
    chosen_locale = coalesce(account.chosen_locale, superseded.chosen_locale),
    ${['push_reminders', 'push_messages', 'push_evaluations'].map(selectPreference)},
    email_messages = account.email_messages AND superseded.email_messages,
    marketing_opt_in = coalesce(
      (SELECT opted_in FROM marketing_consent WHERE participant_id = $2 ORDER BY changed_at DESC LIMIT 1), false
    )
  FROM superseded WHERE account.participant_id = $2
  RETURNING nullif(superseded.avatar_key, account.avatar_key) AS "unusedAvatarKey"`;

const REPLACE_PARTICIPANT = `
  WITH superseded AS (DELETE FROM participant WHERE id = $1 RETURNING *)
  UPDATE participant SET
    email = coalesce(participant.email, superseded.email),
    previous_emails = array_remove(
      array_remove(participant.previous_emails || superseded.previous_emails || superseded.email, NULL),
      coalesce(participant.email, superseded.email)
    ),
    access_status = CASE superseded.access_status WHEN 'revoked' THEN 'revoked' ELSE participant.access_status END,
    created_at = least(participant.created_at, superseded.created_at),
    locale = coalesce(participant.locale, superseded.locale)
  FROM superseded WHERE participant.id = $2`;

/** Moves the records of `supersededId` to `participantId` and deletes the former. Returns `{ unusedAvatarKey }`. */
export async function mergeParticipantRows(transaction, supersededId, participantId) {
  const participantIds = [supersededId, participantId];
  await lockAccounts(transaction, participantIds);
  for (const statement of MOVE_STATEMENTS) await transaction.query(statement, participantIds);
  const { unusedAvatarKey } = await transaction.queryRow(REPLACE_ACCOUNT, participantIds);
  await transaction.query(REPLACE_PARTICIPANT, participantIds);
  return { unusedAvatarKey };
}
