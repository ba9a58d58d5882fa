import { RENEWAL_PERIOD_DAYS } from '../../utils/domain/limits.js';

/** Returns the ids of the participants whose data includes one of the runs, courses or venues of a SyncScope. */
export async function listAffectedParticipantIds(
  database,
  { runIds, courseIds, wishlistCourseIds, venueIds },
) {
  const { ids } = await database.queryRow(
    `WITH affected_run AS (
       SELECT unnest($1::uuid[]) AS run_id
       UNION SELECT id FROM course_run WHERE course_id = ANY($2) OR venue_id = ANY($4)
       UNION SELECT run_id FROM course_session WHERE venue_id = ANY($4)
     )
     SELECT to_json(ARRAY(
       SELECT participant_id FROM enrolment JOIN affected_run USING (run_id)
       UNION SELECT participant_id FROM wishlist_item WHERE course_id = ANY($2 || $3::uuid[])
       -- A certificate that is due for renewal lists the course's next runs.
       UNION SELECT participant_id FROM document JOIN course_run ON course_run.id = run_id
             WHERE course_run.course_id = ANY($3) AND kind = 'certificate'
               AND expires_at BETWEEN now() AND now() + make_interval(days => $5)
     )) AS ids`,
    [runIds, courseIds, wishlistCourseIds, venueIds, RENEWAL_PERIOD_DAYS],
  );
  return ids;
}

export async function listRunIdsOfForms(database, formIds) {
  const rows = await database.queryRows('SELECT run_id FROM evaluation WHERE form_id = ANY($1)', [formIds]);
  return rows.map((row) => row.run_id);
}

/** Returns the `participantId`, null for a broadcast, of each message that links to the catalogue through these. */
export function listLinkingMessages(database, { runIds, courseIds }) {
  return database.queryRows(
    `SELECT DISTINCT participant_id AS "participantId" FROM message JOIN course_run ON course_run.id = run_id
     WHERE audience <> 'run' AND (course_run.id = ANY($1) OR course_run.course_id = ANY($2))`,
    [runIds, courseIds],
  );
}

/**
 * Returns the SyncScope of what the passing of time has changed after the instant `since`, which is null at the
 * first call, and the instant to pass next as `now`.
 */
export function findElapsedScope(database, { since, includesRunStarts }) {
  return database.queryRow(
    {
      name: 'find_elapsed_scope',
      text: `
        WITH published AS (SELECT * FROM document WHERE is_scheduled AND published_at > $1 AND published_at <= now())
        SELECT now()::text AS now,
               ARRAY(SELECT participant_id FROM published WHERE participant_id IS NOT NULL) AS "participantIds",
               ARRAY(SELECT course_id FROM published WHERE course_id IS NOT NULL) AS "courseIds",
               ARRAY(
                 SELECT run_id FROM published WHERE participant_id IS NULL AND run_id IS NOT NULL
                 UNION ALL
                 SELECT id FROM course_run
                 WHERE $2 AND served_ends_at > $1 AND served_starts_at > $1 AND served_starts_at <= now()
               ) AS "runIds"`,
    },
    [since, includesRunStarts],
  );
}
