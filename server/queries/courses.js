import { foldText } from '../foldText.js';

const COURSE_FIELDS = `
  id, title, description, category, bookable, city,
  format_instant(next_start) AS "nextStart", next_start_time_zone AS "nextStartTimeZone"`;

/** Returns the query for the API's representation of the course whose id is the SQL expression `courseId`. */
export function buildCourseQuery(courseId) {
  return `SELECT ${COURSE_FIELDS} FROM course WHERE id = ${courseId}`;
}

const SORT_KEY = "coalesce(next_start, 'infinity'), title, id";

function listSearchPatterns(searchText) {
  const words = new Set(foldText(searchText).split(/\s+/).filter(Boolean));
  return [...words].map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

/** Returns `{ items, lastSortKey }`: `items` is JSON text, `lastSortKey` null on the last page. */
export function listCoursePage(database, { query = '', category, city, cursor, limit }) {
  const values = [limit];
  const bindValue = (value) => `$${values.push(value)}`;
  const searchPatterns = listSearchPatterns(query);
  const filters = [
    category && `category = ${bindValue(category)}`,
    city && `city = ${bindValue(city)}`,
    cursor && `(${SORT_KEY}) > (${cursor.map((value) => bindValue(value ?? 'infinity')).join(', ')})`,
  ];
  const conditions = [
    'bookable',
    ...filters,
    ...searchPatterns.map((pattern) => `search_text LIKE ${bindValue(pattern)}`),
  ];

  return database.queryRow(
    {
      // The best plan for a search depends on its words, so only the other variants are prepared.
      name:
        searchPatterns.length > 0
          ? undefined
          : `list_courses_${filters.map((filter) => Number(Boolean(filter))).join('')}`,
      text: `
        WITH page AS MATERIALIZED (
          SELECT ${COURSE_FIELDS} FROM (
            SELECT * FROM course WHERE ${conditions.filter(Boolean).join(' AND ')}
            ORDER BY ${SORT_KEY} LIMIT $1 + 1
          ) course
        )
        SELECT array_to_json(ARRAY(SELECT page FROM page LIMIT $1))::text AS items,
               (SELECT json_build_array("nextStart", title, id) FROM page
                WHERE (SELECT count(*) FROM page) > $1 OFFSET $1 - 1 LIMIT 1) AS "lastSortKey"`,
    },
    values,
  );
}

/** Returns `courseId` if it is bookable or on the wishlist of `participantId`. */
export function findVisibleCourse(database, participantId, courseId) {
  return database.queryRow(
    {
      name: 'find_visible_course',
      text: `
        SELECT ${COURSE_FIELDS} FROM course
        WHERE id = $2 AND (bookable OR EXISTS (SELECT FROM wishlist_item WHERE participant_id = $1 AND course_id = $2))`,
    },
    [participantId, courseId],
  );
}

// Steps from value to value in the column's index instead of reading every course.
function buildDistinctValuesQuery(columnName) {
  return `to_json(ARRAY(
    WITH RECURSIVE found(value) AS (
      SELECT min(${columnName}) FROM course WHERE bookable
      UNION ALL
      SELECT (SELECT min(${columnName}) FROM course WHERE bookable AND ${columnName} > value)
      FROM found WHERE value IS NOT NULL
    )
    SELECT value FROM found WHERE value IS NOT NULL
  ))`;
}

const LIST_COURSE_FILTERS = {
  name: 'list_course_filters',
  text: `SELECT ${buildDistinctValuesQuery('category')} AS categories, ${buildDistinctValuesQuery('city')} AS cities`,
};

export function listCourseFilters(database) {
  return database.queryRow(LIST_COURSE_FILTERS);
}

/** Updates next_start and its zone: the venue's for a run, `providerTimeZone` for announced_start. */
export async function recomputeNextStarts(database, providerTimeZone) {
  await database.query(
    `UPDATE course SET next_start = starts_at, next_start_time_zone = time_zone
     FROM course source
     LEFT JOIN LATERAL (
       SELECT starts_at, time_zone FROM course_run JOIN venue ON venue.id = venue_id
       WHERE course_id = source.id AND bookable AND NOT cancelled AND starts_at > now()
       UNION ALL
       SELECT source.announced_start, $1 WHERE source.announced_start > now()
       ORDER BY 1, 2 LIMIT 1
     ) earliest ON true
     WHERE source.id = course.id
       AND (starts_at, time_zone) IS DISTINCT FROM (course.next_start, course.next_start_time_zone)`,
    [providerTimeZone],
  );
}
