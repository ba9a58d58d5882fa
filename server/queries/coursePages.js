import { buildFilterKey, listSearchWords } from '../searchText.js';
import { COURSE_FIELDS } from './courses.js';

const SORT_KEY = "coalesce(next_start, 'infinity'), title, course_id";

/**
 * Returns the conditions of a search's disjoint ranks, best first: the title has every word; it has one of them;
 * a word of it starts with one of them; the rest.
 */
function listRankConditions(words, hasCity, bindValue) {
  const bindPatterns = (prefix, suffix) =>
    `(${bindValue(words.map((word) => prefix + word.replace(/[\\%_]/g, '\\$&') + suffix))}::text[])`;
  const [wholeWords, prefixes, substrings] = [
    bindPatterns('% ', ' %'),
    bindPatterns('% ', '%'),
    bindPatterns('%', '%'),
  ];
  const isFirstMatch = hasCity || `NOT left(search_text, previous_search_length) LIKE ALL ${substrings}`;
  const isMatch = `search_text LIKE ALL ${substrings} AND ${isFirstMatch}`;
  // An index serves LIKE ANY, but not LIKE ALL.
  const listIndexed = (column, patterns) =>
    words.map((_, index) => `${column} LIKE ${patterns}[${index + 1}]`);
  return [
    [...listIndexed('search_title', wholeWords), hasCity || 'city_index = 0'],
    words.length > 1 && [
      `search_title LIKE ANY ${wholeWords}`,
      `NOT search_title LIKE ALL ${wholeWords}`,
      isMatch,
    ],
    [`search_title LIKE ANY ${prefixes}`, `NOT search_title LIKE ANY ${wholeWords}`, isMatch],
    [...listIndexed('search_text', substrings), `NOT search_title LIKE ANY ${prefixes}`, isFirstMatch],
  ]
    .filter(Boolean)
    .map((conditions) => conditions.join(' AND '));
}

/** Returns `{ items, lastSortKey }`: `items` is JSON text, `lastSortKey` null on the last page. */
export function listCoursePage(database, { query = '', category, city, cursor, limit }) {
  const values = [limit];
  const bindValue = (value) => `$${values.push(value)}`;
  const words = listSearchWords(query);
  const filters = [
    'bookable',
    category && `category_key = ${bindValue(buildFilterKey(category))}`,
    city && `city_key = ${bindValue(buildFilterKey(city))}`,
  ];
  const rankConditions =
    words.length > 0 ? listRankConditions(words, Boolean(city), bindValue) : [!city && 'city_index = 0'];

  const [nextStart, title, courseId, cursorRank = 0] = cursor ?? [];
  const cursorKey = cursor && [nextStart ?? 'infinity', title, courseId].map(bindValue).join(', ');
  // Each rank is read in index order, and only if the ranks before it have not filled the page.
  const rankQueries = rankConditions.map((rankCondition, rank) => {
    const followsCursor =
      cursor && `(${rank > cursorRank} OR (${rank === cursorRank} AND (${SORT_KEY}) > (${cursorKey})))`;
    return `(
      SELECT course_id, title, description, category, bookable, city, next_start, next_start_time_zone, ${rank} AS rank
      FROM course_listing WHERE ${[...filters, rankCondition, followsCursor].filter(Boolean).join(' AND ')}
      ORDER BY ${SORT_KEY} LIMIT $1 + 1
    )`;
  });

  const variant = [category, city, cursor].map((value) => Number(Boolean(value))).join('');
  return database.queryRow(
    {
      // The best plan for a search depends on its words, so only the other variants are prepared.
      name: words.length > 0 ? undefined : `list_courses_${variant}`,
      text: `
        WITH page AS MATERIALIZED (SELECT * FROM (${rankQueries.join(' UNION ALL ')}) ranked LIMIT $1 + 1)
        SELECT array_to_json(ARRAY(SELECT item FROM (SELECT ${COURSE_FIELDS} FROM page LIMIT $1) item))::text AS items,
               (SELECT json_build_array(format_instant(next_start), title, course_id, rank)
                FROM (TABLE page OFFSET $1 - 1 LIMIT 1) last_row WHERE EXISTS (TABLE page OFFSET $1)) AS "lastSortKey"`,
    },
    values,
  );
}
