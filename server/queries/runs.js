import { LINK_PATTERN_SOURCE } from '../../utils/domain/venues.js';

/**
 * Returns the query for the API's representation of the outer query's `course_run` row. Where the SQL condition
 * `hidesLinks` holds, no field has a link.
 */
export function buildRunQuery(hidesLinks = 'false') {
  // What follows a link goes with it, since that is where a passcode is written.
  const selectText = (column) =>
    `CASE WHEN ${hidesLinks} THEN nullif(regexp_replace(${column}, '\\s*${LINK_PATTERN_SOURCE}.*', ''), '')
     ELSE ${column} END`;
  const selectUrl = (column) => `CASE WHEN NOT (${hidesLinks}) THEN ${column} END`;

  const selectVenue = (idColumn, defaultAddress) => `(SELECT fields FROM (
    SELECT id, coalesce(${selectText('name')}, '') AS name,
           coalesce(${selectText('address')}, ${defaultAddress}, '') AS address, city,
           online OR (${hidesLinks} AND address ~ '^${LINK_PATTERN_SOURCE}') AS online,
           -- Booking systems export unknown coordinates as 0, 0.
           CASE WHEN (lat, lng) <> (0, 0) THEN lat END AS lat, CASE WHEN (lat, lng) <> (0, 0) THEN lng END AS lng,
           time_zone AS "timeZone"
    FROM venue WHERE id = ${idColumn}
  ) fields)`;

  // The app of version 1.0.0 reads a link only from the venue's address, and a room only from a course session.
  return `
    SELECT course_run.id, course_id AS "courseId", venue_id AS "venueId", instructor,
           format_instant(served_starts_at) AS "startsAt", format_instant(served_ends_at) AS "endsAt",
           ${selectText('room')} AS room, ${selectUrl('join_url')} AS "joinUrl",
           CASE WHEN NOT (${hidesLinks} AND practical_info ~ '${LINK_PATTERN_SOURCE}') THEN practical_info
           END AS "practicalInfo",
           documents_enabled AS "documentsEnabled", evaluation_enabled AS "evaluationEnabled",
           messages_enabled AS "messagesEnabled",
           (SELECT fields FROM (
              SELECT id, title, category, city FROM course WHERE id = course_id
            ) fields) AS course,
           ${selectVenue('venue_id', selectUrl('join_url'))} AS venue,
           ARRAY(SELECT fields FROM (
             SELECT id, run_id AS "runId", ${selectText('title')} AS title,
                    format_instant(starts_at) AS "startsAt", format_instant(ends_at) AS "endsAt",
                    ${selectText(`coalesce(room, CASE
                      WHEN coalesce(venue_id = course_run.venue_id, join_url IS NULL) THEN course_run.room
                    END)`)} AS room,
                    ${selectUrl('join_url')} AS "joinUrl", venue_id AS "venueId",
                    CASE WHEN venue_id <> course_run.venue_id THEN ${selectVenue('venue_id', 'NULL')} END AS venue
             FROM course_session WHERE run_id = course_run.id ORDER BY starts_at, id
           ) fields) AS sessions`;
}

/** Returns the runs `runIds` as the API serves them. */
export async function listRuns(database, runIds) {
  const rows = await database.queryRows(
    `SELECT to_json(run) AS run FROM course_run, LATERAL (${buildRunQuery()}) run WHERE course_run.id = ANY($1)`,
    [runIds],
  );
  return rows.map((row) => row.run);
}
