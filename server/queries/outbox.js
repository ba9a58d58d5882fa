export const RETENTION_START = "now() - interval '30 days'";

/** Stores one pending e-mail per element of `recipients` (`{ id, email }`; `id` is a participant's, if any). */
export async function insertEmails(database, { kind, priority, parameters }, recipients) {
  await database.query(
    `INSERT INTO outbox_email (kind, priority, parameters, participant_id, address)
     SELECT $1, $2, $3, * FROM unnest($4::uuid[], $5::text[])`,
    [kind, priority, parameters, recipients.map(({ id }) => id), recipients.map(({ email }) => email)],
  );
}

export async function cancelPendingEmails(database, kinds, participantIds) {
  await database.query(
    `UPDATE outbox_email SET state = 'cancelled', finished_at = now()
     WHERE recipient_key = ANY($2) AND kind = ANY($1) AND state = 'pending'`,
    [kinds, participantIds],
  );
}

/** Deletes all that the outbox holds about the participant `id`, whose address is `email`. */
export async function deleteParticipantEmails(database, { id, email }) {
  await database.query(
    `WITH deleted AS (DELETE FROM undeliverable_address WHERE participant_id = $1 OR address = $2)
     DELETE FROM outbox_email WHERE recipient_key IN ($1::text, $2)`,
    [id, email],
  );
}

/** Gives the e-mails and the manual invitation of `supersededId` to `survivingId`, before a merge deletes the former. */
export async function transferParticipantEmails(transaction, { supersededId, survivingId }) {
  await transaction.query(
    `WITH deleted AS (DELETE FROM undeliverable_address WHERE participant_id = $1),
     moved AS (UPDATE outbox_email SET participant_id = $2 WHERE recipient_key = $1::text)
     UPDATE participant SET manually_invited = participant.manually_invited OR superseded.manually_invited
     FROM participant superseded WHERE superseded.id = $1 AND participant.id = $2`,
    [supersededId, survivingId],
  );
}

export async function deleteOldEmails(database) {
  await database.query(
    `DELETE FROM outbox_email
     WHERE state IN ('sent', 'rejected', 'expired', 'cancelled') AND finished_at < ${RETENTION_START}`,
  );
}
