import { ACTIVE_ENROLMENT_STATUSES } from '../../utils/domain/enrolments.js';

/** The select list that produces the participant record of the API. */
export const PARTICIPANT_FIELDS = `
  id, email, full_name AS "fullName", '/me/avatar/' || avatar_key AS "avatarUrl",
  marketing_opt_in AS "marketingOptIn", access_status AS "accessStatus", updated_at AS "updatedAt"`;

export function findParticipant(database, participantId) {
  return database.queryRow(
    { name: 'find_participant', text: `SELECT ${PARTICIPANT_FIELDS} FROM participant WHERE id = $1` },
    [participantId],
  );
}

const ACCOUNT_FIELDS = 'id, email, password_hash AS "passwordHash", access_status AS "accessStatus"';

export function findAccountByEmail(database, email) {
  return database.queryRow(`SELECT ${ACCOUNT_FIELDS} FROM participant WHERE email = $1`, [email]);
}

export function findAccountByExternalId(database, externalId) {
  return database.queryRow(`SELECT ${ACCOUNT_FIELDS} FROM participant WHERE external_id = $1`, [externalId]);
}

/** Returns the participant, or undefined when `passwordHash` was replaced after it was verified. */
export function recordSignIn(database, participantId, passwordHash) {
  return database.queryRow(
    `UPDATE participant SET last_sign_in_at = now() WHERE id = $1 AND password_hash = $2
     RETURNING ${PARTICIPANT_FIELDS}`,
    [participantId, passwordHash],
  );
}

/** Sets `passwordHash` (null for none) and deletes every link and authSession of `participantIds`. */
export async function replaceCredentials(transaction, participantIds, passwordHash) {
  // The update runs first: it waits for a concurrent sign-in, whose authSession the next statement then sees.
  await transaction.query('UPDATE participant SET password_hash = $2 WHERE id = ANY($1)', [
    participantIds,
    passwordHash,
  ]);
  await transaction.query(
    `WITH deleted_token AS (DELETE FROM password_token WHERE participant_id = ANY($1))
     DELETE FROM auth_session WHERE participant_id = ANY($1)`,
    [participantIds],
  );
}

/** Returns whether `accessStatus` differs from the stored value. */
export async function updateAccessStatus(database, participantId, accessStatus) {
  const { rowCount } = await database.query(
    'UPDATE participant SET access_status = $2 WHERE id = $1 AND access_status <> $2',
    [participantId, accessStatus],
  );
  return rowCount > 0;
}

export async function setInvitedAt(database, participantIds, invitedAt) {
  await database.query('UPDATE participant SET invited_at = $2 WHERE id = ANY($1)', [
    participantIds,
    invitedAt,
  ]);
}

/** Marks as invited, and returns, the participants who are due their first invitation. */
export function claimDueInvitations(database) {
  return database.queryRows(
    `UPDATE participant SET invited_at = now()
     WHERE invited_at IS NULL AND password_hash IS NULL AND access_status = 'active'
       AND id IN (
         SELECT participant_id FROM enrolment JOIN course_run ON course_run.id = run_id
         WHERE status = ANY($1) AND ends_at >= now()
       )
     RETURNING id, email`,
    [ACTIVE_ENROLMENT_STATUSES],
  );
}

export function listEmailOwners(database, emails) {
  return database.queryRows(
    'SELECT external_id AS "externalId", email FROM participant JOIN unnest($1::text[]) AS email USING (email)',
    [emails],
  );
}
