/**
 * Returns `{ runId, externalIds }` for each of `runs` (`{ id, startsAt, endsAt }`) that has imported course sessions,
 * none of which overlaps those dates.
 */
export function listDetachedCourseSessions(database, runs) {
  return database.queryRows(
    `SELECT run_id AS "runId", array_agg(external_id ORDER BY starts_at) AS "externalIds"
     FROM json_to_recordset($1) AS run(id uuid, "startsAt" timestamptz, "endsAt" timestamptz)
     JOIN course_session ON run_id = run.id AND external_id IS NOT NULL
     GROUP BY run_id HAVING NOT bool_or(starts_at < "endsAt" AND ends_at > "startsAt")`,
    [JSON.stringify(runs)],
  );
}

/**
 * Returns the runs among `runIds`, or at one of `venueIds`, that have or need generated course sessions.
 * `sessionDays` is null for a run that has imported ones.
 */
export function listGeneratingRuns(database, runIds, venueIds) {
  return database.queryRows(
    `SELECT * FROM (
       SELECT course_run.id, course_run.external_id AS "externalId", starts_at AS "startsAt", ends_at AS "endsAt",
              time_zone AS "timeZone",
              CASE WHEN NOT EXISTS (
                SELECT FROM course_session WHERE run_id = course_run.id AND external_id IS NOT NULL
              ) THEN session_days END AS "sessionDays"
       FROM course_run JOIN venue ON venue.id = venue_id
       WHERE course_run.id IN (SELECT unnest($1::uuid[]) UNION SELECT id FROM course_run WHERE venue_id = ANY($2))
     ) run
     WHERE "sessionDays" IS NOT NULL
        OR EXISTS (SELECT FROM course_session WHERE run_id = run.id AND external_id IS NULL)
     ORDER BY "externalId"`,
    [runIds, venueIds],
  );
}

/** Returns the provider's ids of the future course sessions of `runIds` that lie outside their run's imported dates. */
export async function listOutOfRangeCourseSessionIds(database, runIds) {
  if (runIds.length === 0) return [];
  const rows = await database.queryRows(
    `SELECT course_session.external_id FROM course_session JOIN course_run ON course_run.id = run_id
     WHERE run_id = ANY($1) AND course_session.ends_at > now() AND course_session.external_id IS NOT NULL
       AND (course_session.starts_at < course_run.starts_at OR course_session.ends_at > course_run.ends_at)
     ORDER BY course_session.starts_at`,
    [runIds],
  );
  return rows.map((row) => row.external_id);
}
