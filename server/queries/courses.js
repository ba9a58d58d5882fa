import { foldText } from '../foldText.js';

export const COURSE_FIELDS =
  'id, title, description, category, bookable, city, format_instant(next_start) AS "nextStart"';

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

export async function recomputeNextStarts(database) {
  await database.query(
    `UPDATE course SET next_start = computed.next_start
     FROM (
       SELECT id, least(
         CASE WHEN announced_start > now() THEN announced_start END,
         (SELECT min(starts_at) FROM course_run
          WHERE course_id = course.id AND bookable AND NOT cancelled AND starts_at > now())
       ) AS next_start
       FROM course
     ) computed
     WHERE computed.id = course.id AND computed.next_start IS DISTINCT FROM course.next_start`,
  );
}
