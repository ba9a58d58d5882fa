import { LINK_PATTERN_SOURCE } from '../../utils/domain/venues.js';

// In this module, `hidesLinks` is the SQL condition under which no field may have a link.

// What follows a link goes with it, since that is where a passcode is written.
const buildTextField = (text, hidesLinks) => `CASE
  WHEN ${hidesLinks} THEN nullif(regexp_replace(${text}, '\\s*${LINK_PATTERN_SOURCE}.*', ''), '') ELSE ${text}
END`;

/** Returns the query for the API's representation of the outer query's `venue_id`. */
export function buildVenueQuery({ hidesLinks, defaultAddress = 'NULL' }) {
  return `
    SELECT id, coalesce(${buildTextField('name', hidesLinks)}, '') AS name,
           coalesce(${buildTextField('address', hidesLinks)}, ${defaultAddress}, '') AS address, city,
           online OR (${hidesLinks} AND address ~ '^${LINK_PATTERN_SOURCE}') AS online,
           -- Booking systems export unknown coordinates as 0, 0.
           CASE WHEN (lat, lng) <> (0, 0) THEN lat END AS lat, CASE WHEN (lat, lng) <> (0, 0) THEN lng END AS lng,
           time_zone AS "timeZone"
    FROM venue WHERE id = venue_id`;
}

/** Returns the query for the API's representation of the outer query's `course_run` row. */
export function buildRunQuery(hidesLinks = 'false') {
  const selectText = (text) => buildTextField(text, hidesLinks);
  const selectUrl = (column) => `CASE WHEN NOT (${hidesLinks}) THEN ${column} END`;
  const selectVenue = (defaultAddress) =>
    `(SELECT fields FROM (${buildVenueQuery({ hidesLinks, defaultAddress })}) fields)`;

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
           ${selectVenue(selectUrl('join_url'))} AS venue,
           ARRAY(SELECT fields FROM (
             SELECT id, run_id AS "runId", ${selectText('title')} AS title,
                    format_instant(starts_at) AS "startsAt", format_instant(ends_at) AS "endsAt",
                    ${selectText(`coalesce(room, CASE
                      WHEN coalesce(venue_id = course_run.venue_id, join_url IS NULL) THEN course_run.room
                    END)`)} AS room,
                    ${selectUrl('join_url')} AS "joinUrl", join_url IS NOT NULL AS online, venue_id AS "venueId",
                    CASE WHEN venue_id <> course_run.venue_id THEN ${selectVenue()} END AS venue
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
