/**
 * Stores `tokenHash` and returns the recipient, or undefined when the participant is revoked or erased.
 * The row lock keeps the token from outliving a concurrent change of the address that it is sent to.
 */
export function insertPasswordToken(database, { participantId, tokenHash, lifetimeSeconds }) {
  return database.queryRow(
    `WITH recipient AS (
       SELECT id, email, full_name FROM participant WHERE id = $1 AND access_status = 'active' FOR SHARE
     ), inserted_token AS (
       INSERT INTO password_token (token_hash, participant_id, expires_at)
       SELECT $2, id, now() + make_interval(secs => $3) FROM recipient
     )
     SELECT email, full_name AS "fullName" FROM recipient`,
    [participantId, tokenHash, lifetimeSeconds],
  );
}

export function findPasswordTokenOwner(database, tokenHash) {
  return database.queryRow(
    `SELECT id, email FROM password_token JOIN participant ON participant.id = participant_id
     WHERE token_hash = $1 AND expires_at > now() AND access_status = 'active'`,
    [tokenHash],
  );
}

/** Returns whether `tokenHash` was stored. */
export async function deletePasswordToken(database, tokenHash) {
  const { rowCount } = await database.query('DELETE FROM password_token WHERE token_hash = $1', [tokenHash]);
  return rowCount > 0;
}

export async function deleteExpiredPasswordTokens(database) {
  await database.query('DELETE FROM password_token WHERE expires_at <= now()');
}
