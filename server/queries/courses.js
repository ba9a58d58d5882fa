import { IS_BOOKABLE_RUN } from './listings.js';
import { buildVenueQuery } from './runs.js';

const MAX_UPCOMING_RUN_COUNT = 50;

export const COURSE_FIELDS = `
  course_id AS id, title, description, category, bookable, city,
  format_instant(next_start) AS "nextStart", next_start_time_zone AS "nextStartTimeZone"`;

/** Returns the query for the API's representation of the course whose id is the SQL expression `courseId`. */
export function buildCourseQuery(courseId) {
  return `SELECT ${COURSE_FIELDS} FROM course_listing WHERE course_id = ${courseId} AND city_index = 0`;
}

/** Returns the query for the next `limit` bookable runs of the outer query's `course` row. */
export function buildUpcomingRunsQuery(limit) {
  return `
    SELECT course_run.id, format_instant(served_starts_at) AS "startsAt", format_instant(served_ends_at) AS "endsAt",
           "timeZone", coalesce(venue.city, course.city) AS city, venue.name AS "venueName", online
    FROM course_run, LATERAL (${buildVenueQuery({ hidesLinks: 'true' })}) venue
    WHERE course_id = course.id AND course.bookable AND ${IS_BOOKABLE_RUN} AND served_ends_at > now()
      -- A start without a time stays listed during its day.
      AND (served_starts_at > now()
           OR served_starts_at IN (SELECT next_start FROM course_listing WHERE course_id = course.id))
    ORDER BY served_starts_at, course_run.id LIMIT ${limit}`;
}

const FIND_VISIBLE_COURSE = {
  name: 'find_visible_course',
  text: `
    SELECT listing.*, description_html AS "descriptionHtml",
           to_json(ARRAY(SELECT fields FROM (${buildUpcomingRunsQuery(MAX_UPCOMING_RUN_COUNT)}) fields)) AS runs
    FROM course, (${buildCourseQuery('$2')}) listing
    WHERE course.id = $2
      AND (course.bookable OR EXISTS (SELECT FROM wishlist_item WHERE participant_id = $1 AND course_id = $2))`,
};

/** Returns `courseId` with its upcoming runs, if it is bookable or on the wishlist of `participantId`. */
export function findVisibleCourse(database, participantId, courseId) {
  return database.queryRow(FIND_VISIBLE_COURSE, [participantId, courseId]);
}

// Steps from value to value in the column's index instead of reading every listing.
function buildDistinctValuesQuery(columnName) {
  return `to_json(ARRAY(
    WITH RECURSIVE found(value) AS (
      SELECT min(${columnName}) FROM course_listing WHERE bookable
      UNION ALL
      SELECT (SELECT min(${columnName}) FROM course_listing WHERE bookable AND ${columnName} > value)
      FROM found WHERE value IS NOT NULL
    )
    SELECT value FROM found WHERE value IS NOT NULL
  ))`;
}

const LIST_FILTER_SPELLINGS = {
  name: 'list_filter_spellings',
  text: `SELECT ${buildDistinctValuesQuery('category')} AS categories, ${buildDistinctValuesQuery('city')} AS cities`,
};

export function listFilterSpellings(database) {
  return database.queryRow(LIST_FILTER_SPELLINGS);
}
