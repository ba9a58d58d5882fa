import { ACTIVE_ENROLMENT_STATUSES } from '../../utils/domain/enrolments.js';
import { IS_IN_PILOT, IS_UNDELIVERABLE } from './emailRecipients.js';

// $1 is ACTIVE_ENROLMENT_STATUSES.
const IS_BOOKED = `status = ANY($1)
  AND NOT EXISTS (SELECT FROM duplicate_enrolment WHERE enrolment_id = enrolment.id)`;

/** Marks as invited, and returns, the participants who are due their first invitation. */
export function claimDueInvitations(database, { isPilotOnly, readdressedIds }) {
  return database.queryRows(
    `UPDATE participant SET invited_at = statement_timestamp()
     WHERE invited_at IS NULL AND access_status = 'active' AND email IS NOT NULL
       AND (id = ANY($3) OR (SELECT password_hash FROM account WHERE participant_id = participant.id) IS NULL)
       AND NOT ${IS_UNDELIVERABLE} AND (NOT $2 OR ${IS_IN_PILOT})
       AND id IN (
         SELECT participant_id FROM enrolment JOIN course_run ON course_run.id = run_id
         WHERE served_ends_at >= now() AND ${IS_BOOKED}
       )
     RETURNING id, email`,
    [ACTIVE_ENROLMENT_STATUSES, isPilotOnly, readdressedIds],
  );
}

export async function markManuallyInvited(database, participantIds) {
  await database.query(
    'UPDATE participant SET invited_at = statement_timestamp(), manually_invited = true WHERE id = ANY($1)',
    [participantIds],
  );
}

/** Clears invited_at where the latest invitation, an e-mail of one of `kinds`, was dropped without being sent. */
export async function releaseUnsentInvitations(database, kinds) {
  await database.query(
    `UPDATE participant SET invited_at = NULL WHERE id = ANY(ARRAY(
       SELECT participant.id FROM outbox_email JOIN participant ON participant.id = participant_id
       WHERE state IN ('expired', 'cancelled') AND kind = ANY($1) AND due_at >= invited_at AND address = email
       FOR NO KEY UPDATE OF participant SKIP LOCKED
     ))`,
    [kinds],
  );
}

/** Lists the runs that an invitation names: `runId`, if given, and the participant's next ones as of `dueAt`. */
export function listInvitationRuns(database, participantId, { runId, dueAt }) {
  return database.queryRows(
    {
      name: 'list_invitation_runs',
      text: `
        SELECT course.title AS "courseTitle", time_zone AS "timeZone",
               format_instant(served_starts_at) AS "startsAt", format_instant(served_ends_at) AS "endsAt"
        FROM enrolment
        JOIN course_run ON course_run.id = run_id
        JOIN course ON course.id = course_id
        JOIN venue ON venue.id = venue_id
        WHERE participant_id = $2
          AND ((run_id = $3 AND status <> 'cancelled') OR (served_ends_at >= $4 AND ${IS_BOOKED}))
        ORDER BY run_id = $3 DESC, served_starts_at LIMIT 5`,
    },
    [ACTIVE_ENROLMENT_STATUSES, participantId, runId, dueAt],
  );
}
