import { LOCKED_RECIPIENT } from './emailRecipients.js';

/** Returns whether `tokenHash` was stored; see LOCKED_RECIPIENT. */
export async function insertPasswordToken(
  database,
  { recipient, tokenHash, lifetimeSeconds, isUsed = false },
) {
  const { rowCount } = await database.query(
    `INSERT INTO password_token (token_hash, participant_id, address, expires_at, used)
     SELECT $3, id, email, now() + make_interval(secs => $4), $5 ${LOCKED_RECIPIENT}`,
    [recipient.id, recipient.email, tokenHash, lifetimeSeconds, isUsed],
  );
  return rowCount > 0;
}

export function findPasswordTokenOwner(database, tokenHash, { isUsed = false } = {}) {
  return database.queryRow(
    `SELECT id, email, locale, password_hash AS "passwordHash"
     FROM password_token JOIN participant_account ON id = participant_id AND email = address
     WHERE token_hash = $1 AND used = $2 AND expires_at > now() AND access_status = 'active'`,
    [tokenHash, isUsed],
  );
}

/** Returns whether `tokenHash` was stored. */
export async function deletePasswordToken(database, tokenHash, { isUsed = false } = {}) {
  const statement = 'DELETE FROM password_token WHERE token_hash = $1 AND used = $2';
  return (await database.query(statement, [tokenHash, isUsed])).rowCount > 0;
}

export async function deleteExpiredPasswordTokens(database) {
  await database.query(
    `DELETE FROM password_token WHERE token_hash IN (
       SELECT token_hash FROM password_token WHERE expires_at <= now() FOR UPDATE SKIP LOCKED
     )`,
  );
}
