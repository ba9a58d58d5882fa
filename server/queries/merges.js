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

// An address that $2 shares with nobody but $1, or that $1 owns, becomes its own. The address of $1 otherwise
// remains only when $2 has none at all.
const SELECT_ADDRESS = `
  SELECT CASE WHEN is_own THEN address END AS email, CASE WHEN NOT is_own THEN address END AS shared_email
  FROM participant remaining, participant superseded,
       coalesce(remaining.email, remaining.shared_email, superseded.email, superseded.shared_email) address,
       LATERAL (
         SELECT (address IN (remaining.email, superseded.email)) IS TRUE OR (
           remaining.shared_email IS NOT DISTINCT FROM superseded.shared_email
           AND NOT EXISTS (SELECT FROM participant WHERE id NOT IN ($1, $2) AND address IN (email, shared_email))
         ) AS is_own
       ) ownership
  WHERE superseded.id = $1 AND remaining.id = $2`;

const REPLACE_PARTICIPANT = `
  WITH superseded AS (DELETE FROM participant WHERE id = $1 RETURNING *), address AS (${SELECT_ADDRESS})
  UPDATE participant SET
    email = address.email,
    shared_email = address.shared_email,
    previous_emails = array_remove(
      array_remove(participant.previous_emails || superseded.previous_emails || superseded.email, NULL),
      address.email
    ),
    access_status = CASE superseded.access_status WHEN 'revoked' THEN 'revoked' ELSE participant.access_status END,
    created_at = least(participant.created_at, superseded.created_at),
    locale = coalesce(participant.locale, superseded.locale)
  FROM superseded, address WHERE participant.id = $2`;

/** Moves the records of `supersededId` to `participantId` and deletes the former. Returns `{ unusedAvatarKey }`. */
export async function mergeParticipantRows(transaction, supersededId, participantId) {
  const participantIds = [supersededId, participantId];
  await lockAccounts(transaction, participantIds);
  for (const statement of MOVE_STATEMENTS) await transaction.query(statement, participantIds);
  const { unusedAvatarKey } = await transaction.queryRow(REPLACE_ACCOUNT, participantIds);
  await transaction.query(REPLACE_PARTICIPANT, participantIds);
  return { unusedAvatarKey };
}
