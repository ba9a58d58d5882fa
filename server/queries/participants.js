import { deleteAuthSessions } from './authSessions.js';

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

/** Finds the account of `externalId`, which a merge may have superseded. */
export function findAccountByExternalId(database, externalId) {
  return database.queryRow(
    `SELECT ${ACCOUNT_FIELDS} FROM participant
     WHERE external_id = $1 OR id = (SELECT participant_id FROM participant_alias WHERE external_id = $1)`,
    [externalId],
  );
}

/** Locks the participant `id` until `transaction` ends. Returns false when their address is no longer `email`. */
export async function lockAccount(transaction, { id, email }) {
  const statement = 'SELECT FROM participant WHERE id = $1 AND email = $2 FOR NO KEY UPDATE';
  return (await transaction.query(statement, [id, email])).rowCount > 0;
}

/** Sets `passwordHash` (null for none) and deletes every link and authSession of `participantIds`. */
export async function replaceCredentials(transaction, participantIds, passwordHash) {
  await transaction.query('UPDATE participant SET password_hash = $2 WHERE id = ANY($1)', [
    participantIds,
    passwordHash,
  ]);
  await transaction.query('DELETE FROM password_token WHERE participant_id = ANY($1)', [participantIds]);
  // Deferred, so that a long import or a dry run does not block sign-ins and token refreshes.
  transaction.runBeforeCommit(() => deleteAuthSessions(transaction, participantIds));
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
