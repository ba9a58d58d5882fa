import { PARTICIPANT_FIELDS } from './participants.js';

/** `hasNewPassword` tells whether the password was chosen in the last `windowSeconds`. */
export function findSignInAccount(database, email, windowSeconds) {
  return database.queryRow(
    `SELECT id, password_hash AS "passwordHash", access_status AS "accessStatus",
            password_changed_at > now() - make_interval(secs => $2) AS "hasNewPassword"
     FROM participant WHERE email = $1`,
    [email, windowSeconds],
  );
}

/** Returns the participant, or undefined when `passwordHash` was replaced after it was verified. */
export function recordSignIn(transaction, participantId, passwordHash) {
  return transaction.queryRow(
    `WITH account AS (SELECT ${PARTICIPANT_FIELDS} FROM participant WHERE id = $1 AND password_hash = $2),
     recorded AS (
       INSERT INTO last_sign_in SELECT id, now() FROM account
       ON CONFLICT (participant_id) DO UPDATE SET signed_in_at = now()
     )
     SELECT * FROM account`,
    [participantId, passwordHash],
  );
}
