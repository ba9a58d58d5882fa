import { RETENTION_START } from './outbox.js';
import { OUTAGE_RETRY_DELAY } from './outboxAttempts.js';

const STUCK_THRESHOLD = "now() - interval '15 minutes'";

const STUCK_CONDITIONS = [
  // The SMTP server was unavailable at its last attempt, and has accepted no e-mail since.
  `last_error IS NOT NULL AND deferred_since IS NULL AND next_attempt_at - ${OUTAGE_RETRY_DELAY} >
     (SELECT coalesce(max(finished_at), '-infinity') FROM outbox_email WHERE state = 'sent')`,
  `deferred_since < ${STUCK_THRESHOLD}`,
  // No process is sending.
  `next_attempt_at < ${STUCK_THRESHOLD} AND NOT EXISTS (SELECT FROM outbox_attempt WHERE counted_until > ${STUCK_THRESHOLD})`,
];

/** Returns the figures of the e-mails that are due, and as `expiredCount` the retained ones that were given up. */
export function getOutboxStatus(database) {
  return database.queryRow(
    `SELECT count(*)::int AS "backlogCount",
            count(*) FILTER (WHERE ${STUCK_CONDITIONS.join(' OR ')})::int AS "stuckCount",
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
