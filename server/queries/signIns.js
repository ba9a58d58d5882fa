/** `hasNewPassword` tells whether the password was chosen in the last `windowSeconds`. */
export function findSignInAccount(database, email, windowSeconds) {
  return database.queryRow(
    `SELECT id, password_hash AS "passwordHash", access_status AS "accessStatus",
            password_hash IS NOT NULL AND password_changed_at > now() - make_interval(secs => $2) AS "hasNewPassword"
     FROM participant_account WHERE email = $1`,
    [email, windowSeconds],
  );
}

/** Also locks the account. Returns false when `passwordHash` was replaced after it was verified. */
export async function recordSignIn(transaction, participantId, passwordHash) {
  const statement =
    'UPDATE account SET last_sign_in_at = now() WHERE participant_id = $1 AND password_hash = $2';
  return (await transaction.query(statement, [participantId, passwordHash])).rowCount > 0;
}
