export const IS_BOOKABLE_RUN = 'course_run.bookable AND NOT course_run.cancelled';

/** Returns up to `limit` courses whose listings have expired, with the starts of their recent and future runs. */
export function listExpiredCourses(transaction, limit) {
  return transaction.queryRows(
    `SELECT id, title, description, category, city, bookable, announced_start AS "announcedStart", now(),
            to_json(ARRAY(SELECT fields FROM (
              SELECT format_instant(served_starts_at) AS "startsAt", time_zone AS "timeZone",
                     coalesce(venue.city, course.city) AS city
              FROM course_run JOIN venue ON venue.id = venue_id
              WHERE course_id = course.id AND ${IS_BOOKABLE_RUN} AND served_ends_at > now()
              ORDER BY served_starts_at, course_run.id
            ) fields)) AS "runStarts"
     FROM (SELECT * FROM course WHERE listings_expire_at <= now() LIMIT $1) course`,
    [limit],
  );
}

/** Stores `courses`, each `{ id, expiresAt, listings }`. A null `expiresAt` means never. */
export async function replaceListings(transaction, courses) {
  const courseIds = courses.map((course) => course.id);
  await transaction.query('DELETE FROM course_listing WHERE course_id = ANY($1)', [courseIds]);
  await transaction.query(
    'INSERT INTO course_listing SELECT * FROM json_populate_recordset(NULL::course_listing, $1)',
    [JSON.stringify(courses.flatMap((course) => course.listings))],
  );
  await transaction.query(
    `UPDATE course SET listings_expire_at = coalesce(expires_at, 'infinity')
     FROM unnest($1::uuid[], $2::timestamptz[]) refreshed(id, expires_at) WHERE course.id = refreshed.id`,
    [courseIds, courses.map((course) => course.expiresAt)],
  );
}
