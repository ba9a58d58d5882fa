import { LOCKED_RECIPIENT } from './emailRecipients.js';

/** Returns whether `tokenHash` was stored; see LOCKED_RECIPIENT. */
export async function insertUnsubscribeToken(database, { recipient, tokenHash }) {
  const { rowCount } = await database.query(
    `INSERT INTO unsubscribe_token (token_hash, participant_id, address, expires_at)
     SELECT $3, id, email, now() + interval '1 year' ${LOCKED_RECIPIENT}`,
    [recipient.id, recipient.email, tokenHash],
  );
  return rowCount > 0;
}

export function findUnsubscribeTokenOwner(database, tokenHash) {
  return database.queryRow(
    `SELECT id, email, locale, email_messages AS "emailMessages"
     FROM unsubscribe_token JOIN participant_account ON id = participant_id AND email = address
     WHERE token_hash = $1 AND expires_at > now()`,
    [tokenHash],
  );
}

export async function deleteUnsubscribeToken(database, tokenHash) {
  await database.query('DELETE FROM unsubscribe_token WHERE token_hash = $1', [tokenHash]);
}

export async function deleteExpiredUnsubscribeTokens(database) {
  await database.query('DELETE FROM unsubscribe_token WHERE expires_at <= now()');
}
