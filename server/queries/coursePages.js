import { buildFilterKey, listSearchWords } from '../searchText.js';
import { COURSE_FIELDS } from './courses.js';

const SORT_KEY = "coalesce(next_start, 'infinity'), title, course_id";

/**
 * Returns the disjoint tiers of a search, best first, as `{ rank, condition }`. A word adds 0 to the rank when the
 * title has it, 1 when a word of the title starts with it, and otherwise 2. The outer tiers have a constant rank,
 * so that a word that most courses match is read in index order instead of being sorted.
 */
function listSearchTiers(words, bindValue) {
  const wordMatches = words.map((word) => `search_title LIKE ${bindValue(`% ${word} %`)}`);
  const prefixMatches = words.map((word) => `search_title LIKE ${bindValue(`% ${word}%`)}`);
  const [hasAllWords, hasAnyPrefix] = [`(${wordMatches.join(' AND ')})`, `(${prefixMatches.join(' OR ')})`];
  return [
    { rank: '0', condition: hasAllWords },
    {
      rank: [...wordMatches, ...prefixMatches].map((match) => `(NOT ${match})::int`).join(' + '),
      condition: `${hasAnyPrefix} AND NOT ${hasAllWords}`,
    },
    { rank: String(2 * words.length), condition: `NOT ${hasAnyPrefix}` },
  ];
}

/** Returns the condition that selects one listing per course: that of `city`, or the earliest that has `words`. */
function buildListingCondition(words, city, bindValue) {
  const matches = words.map((word) => `search_text LIKE ${bindValue(`%${word}%`)}`);
  if (city) return [`city_key = ${bindValue(buildFilterKey(city))}`, ...matches].join(' AND ');
  if (words.length === 0) return 'city_index = 0';
  return `${matches.join(' AND ')} AND (city_index = 0 OR city_index = (
    SELECT min(city_index) FROM course_listing WHERE course_id = listing.course_id AND ${matches.join(' AND ')}
  ))`;
}

/** Returns `{ items, lastSortKey }`: `items` is JSON text, `lastSortKey` null on the last page. */
export function listCoursePage(database, { query = '', category, city, cursor, limit }) {
  const values = [limit];
  const bindValue = (value) => `$${values.push(value)}`;
  const words = listSearchWords(query).map((word) => word.replace(/[\\%_]/g, '\\$&'));
  const isSearch = words.length > 0;
  const conditions = [
    'bookable',
    buildListingCondition(words, city, bindValue),
    ...(category ? [`category_key = ${bindValue(buildFilterKey(category))}`] : []),
  ];

  const [nextStart, title, courseId, cursorRank = 0] = cursor ?? [];
  const followsCursorKey = cursor
    ? `(${SORT_KEY}) > (${[nextStart ?? 'infinity', title, courseId].map(bindValue).join(', ')})`
    : 'true';
  const rankParameter = isSearch && bindValue(cursorRank);
  const tiers = isSearch
    ? listSearchTiers(words, bindValue).map(({ rank, condition }) => ({
        rank,
        condition: `${condition} AND (${rank} > ${rankParameter} OR (${rank} = ${rankParameter} AND ${followsCursorKey}))`,
      }))
    : [{ rank: '0', condition: followsCursorKey }];
  const tierQueries = tiers.map(
    ({ rank, condition }) => `(
      SELECT course_id, title, description, category, bookable, city, next_start, next_start_time_zone, ${rank} AS rank
      FROM course_listing listing WHERE ${[...conditions, condition].join(' AND ')}
      ORDER BY rank, ${SORT_KEY} LIMIT $1 + 1
    )`,
  );

  return database.queryRow(
    {
      // The best plan for a search depends on its words, so only the other variants are prepared.
      name: isSearch
        ? undefined
        : `list_courses_${[category, city, cursor].map(Boolean).map(Number).join('')}`,
      text: `
        WITH page AS MATERIALIZED (SELECT * FROM (${tierQueries.join(' UNION ALL ')}) tier LIMIT $1 + 1)
        SELECT array_to_json(ARRAY(SELECT item FROM (SELECT ${COURSE_FIELDS} FROM page LIMIT $1) item))::text AS items,
               (SELECT json_build_array(format_instant(next_start), title, course_id, rank) FROM page
                WHERE (SELECT count(*) FROM page) > $1 OFFSET $1 - 1 LIMIT 1) AS "lastSortKey"`,
    },
    values,
  );
}
