import { ensureAccounts } from './accounts.js';
import { deleteAuthSessions } from './authSessions.js';

/** The select list on participant_account that produces the participant record of the API. */
export const PARTICIPANT_FIELDS = `
  id, email, full_name AS "fullName", '/me/avatar/' || avatar_key AS "avatarUrl",
  marketing_opt_in AS "marketingOptIn", locale, access_status AS "accessStatus", updated_at AS "updatedAt"`;

export function findParticipant(database, participantId) {
  return database.queryRow(
    { name: 'find_participant', text: `SELECT ${PARTICIPANT_FIELDS} FROM participant_account WHERE id = $1` },
    [participantId],
  );
}

const ACCOUNT_FIELDS = 'id, email, password_hash AS "passwordHash", access_status AS "accessStatus"';

export function findAccountByEmail(database, email) {
  return database.queryRow(`SELECT ${ACCOUNT_FIELDS} FROM participant_account WHERE email = $1`, [email]);
}

/** Finds the account of `externalId`, which a merge may have superseded. */
export function findAccountByExternalId(database, externalId) {
  return database.queryRow(
    `SELECT ${ACCOUNT_FIELDS} FROM participant_account
     WHERE external_id = $1 OR id = (SELECT participant_id FROM participant_alias WHERE external_id = $1)`,
    [externalId],
  );
}

/** Sets `passwordHash` (null for none) and deletes every link and authSession of `participantIds`. */
export async function replaceCredentials(transaction, participantIds, passwordHash) {
  await ensureAccounts(transaction, participantIds);
  await transaction.query(
    'UPDATE account SET password_hash = $2, password_changed_at = now() WHERE participant_id = ANY($1)',
    [participantIds, passwordHash],
  );
  await transaction.query('DELETE FROM password_token WHERE participant_id = ANY($1)', [participantIds]);
  await deleteAuthSessions(transaction, participantIds);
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
