import { ACTIVE_ENROLMENT_STATUSES } from '../../utils/domain/enrolments.js';

/** The SQL condition under which the row `enrolment` gets notices and reminders. */
export const IS_NOTIFIABLE = 'NOT EXISTS (SELECT FROM duplicate_enrolment WHERE enrolment_id = enrolment.id)';

// The lists of stored records use the field names of an import's change set.

export function listStoredRuns(database, runIds) {
  return database.queryRows(
    `SELECT id, course_id AS "courseId", venue_id AS "venueId", starts_at AS "startsAt", ends_at AS "endsAt",
            room, join_url AS "joinUrl", practical_info AS "practicalInfo", served_ends_at < now() AS "hasEnded"
     FROM course_run WHERE id = ANY($1)`,
    [runIds],
  );
}

export function listStoredCourseSessions(database, runIds) {
  return database.queryRows(
    `SELECT id, run_id AS "runId", title, starts_at AS "startsAt", ends_at AS "endsAt", venue_id AS "venueId",
            room, join_url AS "joinUrl"
     FROM course_session WHERE run_id = ANY($1)`,
    [runIds],
  );
}

export function listStoredVenues(database, venueIds) {
  return database.queryRows(
    'SELECT id, name, address, online, time_zone AS "timeZone" FROM venue WHERE id = ANY($1)',
    [venueIds],
  );
}

async function queryIds(database, text, values) {
  return (await database.queryRows(text, values)).map((row) => row.id);
}

/** Returns the ids of the runs that have not ended and use one of `venueIds`, if only for a course session. */
export function listRunIdsAtVenues(database, venueIds) {
  return queryIds(
    database,
    `SELECT id FROM course_run
     WHERE cardinality($1::uuid[]) > 0 AND served_ends_at >= now()
       AND (venue_id = ANY($1) OR id IN (SELECT run_id FROM course_session WHERE venue_id = ANY($1)))`,
    [venueIds],
  );
}

/** Returns those of `participantIds` who have signed in before. */
export function filterSignedInParticipants(database, participantIds) {
  return queryIds(database, 'SELECT id FROM unnest($1::uuid[]) id WHERE has_signed_in(id)', [participantIds]);
}

/** Returns those of `enrolmentIds`, stored or deleted, that get notices. */
export function filterNotifiableEnrolments(database, enrolmentIds) {
  return queryIds(database, `SELECT id FROM unnest($1::uuid[]) enrolment(id) WHERE ${IS_NOTIFIABLE}`, [
    enrolmentIds,
  ]);
}

export function listNoticeRecipients(database, runIds) {
  return database.queryRows(
    `SELECT id, participant_id AS "participantId", run_id AS "runId" FROM enrolment
     WHERE run_id = ANY($1) AND status = ANY($2) AND ${IS_NOTIFIABLE}`,
    [runIds, ACTIVE_ENROLMENT_STATUSES],
  );
}
