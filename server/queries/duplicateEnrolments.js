import { ENROLMENT_KEY_FIELDS, ENROLMENT_KEY_SOURCE } from './snapshots.js';

/** Returns the key and the participant's name of each uncancelled enrolment in the runs `runExternalIds`. */
export function listNamedEnrolmentKeys(database, runExternalIds) {
  return database.queryRows(
    `SELECT ${ENROLMENT_KEY_FIELDS}, full_name AS "fullName" FROM ${ENROLMENT_KEY_SOURCE}
     WHERE course_run.external_id = ANY($1) AND status <> 'cancelled'
     ORDER BY participant.created_at, participant.external_id`,
    [runExternalIds],
  );
}

export function listDuplicateEnrolmentKeys(database) {
  return database.queryRows(
    `SELECT ${ENROLMENT_KEY_FIELDS} FROM ${ENROLMENT_KEY_SOURCE} JOIN duplicate_enrolment ON enrolment_id = enrolment.id`,
  );
}

/** Records each of `enrolmentIds` as a duplicate of the enrolment at the same index of `listedEnrolmentIds`. */
export async function insertDuplicateEnrolments(database, enrolmentIds, listedEnrolmentIds) {
  await database.query(
    'INSERT INTO duplicate_enrolment (enrolment_id, listed_enrolment_id) SELECT * FROM unnest($1::uuid[], $2::uuid[])',
    [enrolmentIds, listedEnrolmentIds],
  );
}

export async function deleteDuplicateEnrolments(database, enrolmentIds) {
  await database.query('DELETE FROM duplicate_enrolment WHERE enrolment_id = ANY($1)', [enrolmentIds]);
}

/** Returns the pairs of ids that seem to be one person, as the arguments of `merge`, until their runs have ended. */
export function listDuplicateParticipants(database) {
  return database.queryRows(
    `SELECT absent.external_id AS id, listed.external_id AS "otherId", listed.full_name AS "fullName",
            array_agg(course_run.external_id ORDER BY served_starts_at) AS "runIds"
     FROM duplicate_enrolment
     JOIN enrolment ON enrolment.id = enrolment_id
     JOIN participant absent ON absent.id = enrolment.participant_id
     JOIN course_run ON course_run.id = enrolment.run_id
     JOIN enrolment listed_enrolment ON listed_enrolment.id = listed_enrolment_id
     JOIN participant listed ON listed.id = listed_enrolment.participant_id
     WHERE served_ends_at >= now()
     GROUP BY absent.id, listed.id ORDER BY absent.external_id, listed.external_id`,
  );
}
