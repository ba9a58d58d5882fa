// Conditions on the row `participant`.
export const HAS_DEVICE = 'EXISTS (SELECT FROM auth_session WHERE participant_id = participant.id)';
export const IS_IN_PILOT = '(manually_invited OR has_signed_in(participant.id))';
export const IS_UNDELIVERABLE = `EXISTS (
  SELECT FROM undeliverable_address WHERE address = participant.email AND participant_id = participant.id
)`;

/** A select list on `participant_account participant`. */
export const RECIPIENT_FIELDS = `
  participant.id, external_id AS "externalId", email, full_name AS "fullName", locale,
  access_status = 'revoked' AS "isRevoked", password_hash IS NOT NULL AS "hasPassword",
  email_messages AS "emailMessages", ${HAS_DEVICE} AS "hasDevice", ${IS_IN_PILOT} AS "isInPilot",
  ${IS_UNDELIVERABLE} AS "isUndeliverable"`;

/**
 * Selects the participant $1 while their address is $2, as the source of a token. While an erasure or a merge is
 * deleting the row it selects nothing, where the token's foreign key would wait.
 */
export const LOCKED_RECIPIENT = 'FROM participant WHERE id = $1 AND email = $2 FOR KEY SHARE SKIP LOCKED';

export function findRecipient(database, participantId) {
  const text = `SELECT ${RECIPIENT_FIELDS} FROM participant_account participant WHERE id = $1`;
  return database.queryRow({ name: 'find_recipient', text }, [participantId]);
}

/** Lists the participants whose enrolment in `runId` is not cancelled. */
export function listRunRecipients(database, runId) {
  return database.queryRows(
    `SELECT ${RECIPIENT_FIELDS},
            EXISTS (SELECT FROM duplicate_enrolment WHERE enrolment_id = enrolment.id) AS "isDuplicate"
     FROM enrolment JOIN participant_account participant ON participant.id = enrolment.participant_id
     WHERE run_id = $1 AND status <> 'cancelled' ORDER BY full_name, external_id`,
    [runId],
  );
}
