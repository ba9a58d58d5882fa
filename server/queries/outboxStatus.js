import { RETENTION_START } from './outbox.js';

const STUCK_THRESHOLD = "now() - interval '15 minutes'";

/**
 * Returns the figures of the e-mails that are due. One is stuck when the SMTP server was unavailable at its last
 * attempt, when it has been deferred for 15 minutes, or when it has waited that long and no process is sending.
 * `expiredCount` counts the e-mails that were given up, for as long as the outbox keeps them.
 */
export function getOutboxStatus(database) {
  return database.queryRow(
    `SELECT count(*)::int AS "backlogCount",
            count(*) FILTER (WHERE
              (last_error IS NOT NULL AND coalesce(deferred_since, '-infinity') < ${STUCK_THRESHOLD})
              OR (next_attempt_at < ${STUCK_THRESHOLD}
                AND NOT EXISTS (SELECT FROM outbox_attempt WHERE counted_until > ${STUCK_THRESHOLD}))
            )::int AS "stuckCount",
            coalesce(extract(epoch FROM now() - min(due_at)), 0)::int AS "oldestAgeSeconds",
            (SELECT last_error FROM outbox_email WHERE state = 'pending' AND last_error IS NOT NULL
             ORDER BY next_attempt_at DESC LIMIT 1) AS "lastError",
            (SELECT count(*)::int FROM outbox_email WHERE state = 'expired') AS "expiredCount"
     FROM outbox_email WHERE state = 'pending' AND due_at <= now()`,
  );
}

const IS_OBSOLETE = `CASE
  WHEN participant_id IS NULL THEN rejected_at < ${RETENTION_START}
  ELSE NOT EXISTS (SELECT FROM participant WHERE id = participant_id AND email = address)
END`;

/** Lists the addresses that were rejected for good. `participantId` is the provider's id, or null. */
export function listUndeliverableAddresses(database) {
  return database.queryRows(
    `SELECT (SELECT external_id FROM participant WHERE id = participant_id) AS "participantId", address AS email,
            reason, rejected_at AS "rejectedAt"
     FROM undeliverable_address WHERE NOT ${IS_OBSOLETE} ORDER BY rejected_at DESC, address`,
  );
}

/** Records `address` as undeliverable, unless an erasure has deleted the e-mail `emailId` meanwhile. */
export async function insertUndeliverableAddress(database, { emailId, address, reason }) {
  await database.query(
    `INSERT INTO undeliverable_address (address, participant_id, reason)
     SELECT $2, participant_id, $3 FROM outbox_email WHERE id = $1
     ON CONFLICT (address) DO UPDATE
       SET participant_id = excluded.participant_id, reason = excluded.reason, rejected_at = DEFAULT`,
    [emailId, address, reason],
  );
}

export async function deleteUndeliverableAddresses(database, addresses) {
  await database.query('DELETE FROM undeliverable_address WHERE address = ANY($1)', [addresses]);
}

export async function deleteObsoleteUndeliverableAddresses(database) {
  await database.query(`DELETE FROM undeliverable_address WHERE ${IS_OBSOLETE}`);
}
