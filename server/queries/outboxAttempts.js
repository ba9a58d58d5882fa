export const CLAIM_SECONDS = 15;
export const OUTAGE_RETRY_DELAY = "interval '8 seconds'";

const CLAIM_DURATION = `interval '${CLAIM_SECONDS} seconds'`;
const CLAIMED_FIELDS = `
  id, kind, participant_id AS "participantId", address, parameters, attempt_count AS "attemptNumber",
  due_at AS "dueAt", now() AS "claimedAt"`;
// Matches nothing once another process has taken over the claim.
const IS_OWN_CLAIM = 'id = $1 AND attempt_count = $2 AND finished_at IS NULL';

export function claimRequestedEmails(database, maxCount) {
  return database.queryRows(
    {
      name: 'claim_requested_emails',
      text: `
        UPDATE outbox_email SET claimed_until = now() + ${CLAIM_DURATION}, attempt_count = attempt_count + 1
        WHERE id = ANY(ARRAY(
          SELECT id FROM outbox_email WHERE priority IS NULL AND is_email_claimable(outbox_email)
          ORDER BY next_attempt_at, id LIMIT $1 FOR UPDATE SKIP LOCKED
        ))
        RETURNING ${CLAIMED_FIELDS}`,
    },
    [maxCount],
  );
}

/** Claims up to `maxCount` e-mails, at most one per recipient, as far as `maxPerMinute` allows. */
export function claimBulkEmails(database, maxCount, maxPerMinute) {
  const text = `SELECT ${CLAIMED_FIELDS} FROM claim_bulk_emails($1, $2, ${CLAIM_DURATION})`;
  return database.queryRows({ name: 'claim_bulk_emails', text }, [maxCount, maxPerMinute]);
}

export async function renewClaim(database, { id, attemptNumber }) {
  await database.query(
    `UPDATE outbox_email SET claimed_until = now() + ${CLAIM_DURATION}
     WHERE ${IS_OWN_CLAIM} AND isfinite(claimed_until)`,
    [id, attemptNumber],
  );
}

// The minute starts when the attempt ends, so the SMTP server never sees more than the rate. $3 is isCounted.
const UPDATE_RATE = `
  UPDATE outbox_attempt SET counted_until = CASE WHEN $3 THEN now() + interval '1 minute' ELSE now() END
  WHERE email_id = $1 AND attempt_number = $2`;

/** Ends `email` in `state`. `isCounted` tells whether the attempt counts against the rate. */
export async function finishEmail(database, email, { state, isCounted, reason, address }) {
  await database.query(
    `WITH rate AS (${UPDATE_RATE})
     UPDATE outbox_email SET state = $4, finished_at = now(), address = coalesce($6, address),
       last_error = CASE WHEN $4 <> 'sent' THEN coalesce($5, last_error) END
     WHERE (${IS_OWN_CLAIM}) OR (id = $1 AND $4 = 'sent')`,
    [email.id, email.attemptNumber, isCounted, state, reason, address],
  );
}

/**
 * Releases `email` for another attempt: after OUTAGE_RETRY_DELAY or, when `isDeferred`, after a tenth of the time
 * for which it has been deferred, from 10 seconds to 15 minutes.
 */
export async function rescheduleEmail(database, email, { isDeferred, reason }) {
  await database.query(
    `WITH rate AS (${UPDATE_RATE})
     UPDATE outbox_email SET claimed_until = DEFAULT, last_error = $4,
       deferred_since = CASE WHEN $3 THEN coalesce(deferred_since, now()) END,
       next_attempt_at = now() + CASE
         WHEN $3 THEN least(greatest((now() - deferred_since) / 10, '10 seconds'), '15 minutes')
         ELSE ${OUTAGE_RETRY_DELAY}
       END
     WHERE ${IS_OWN_CLAIM}`,
    [email.id, email.attemptNumber, isDeferred, reason],
  );
}
