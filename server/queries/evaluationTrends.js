import { buildSearchCondition } from './textSearch.js';

const MAX_GROUP_COUNT = 24;

/** Lists the labels of the rating questions. Forms that word a question alike share it. */
export async function listRatingLabels(database) {
  const rows = await database.queryRows(
    "SELECT label FROM question WHERE type = 'rating' GROUP BY label ORDER BY min(sort_order), label",
  );
  return rows.map(({ label }) => label);
}

/**
 * Returns the average rating and the number of responses with a rating, per `dimension`: total, course, instructor,
 * month (of the run's start) and run. Of a dimension's `groupCount` groups it has the latest MAX_GROUP_COUNT months
 * or runs, and the courses or instructors with the most responses.
 */
export function listRatingGroups(database, { searchWords, questionLabel, monthCount }) {
  return database.queryRows(
    `WITH form_ratings AS (
       -- An array, so that the planner cannot compare every response with the questions of every form.
       SELECT form_id, array_agg(external_id) AS question_ids FROM question
       WHERE type = 'rating' AND label = coalesce($2, label) GROUP BY form_id
     ), run_ratings AS MATERIALIZED (
       SELECT course_run.external_id AS run_id, course_id, course.title, instructor, served_starts_at, ratings.*,
              to_char(served_starts_at AT TIME ZONE time_zone, 'YYYY-MM') AS month,
              to_char(served_starts_at AT TIME ZONE time_zone, 'YYYY-MM-DD') AS run_date
       FROM (
         SELECT evaluation.run_id AS id, count(DISTINCT response.id) AS response_count, count(*) AS rating_count,
                sum((answers ->> question_id)::int) AS rating_sum
         FROM evaluation_response response
         JOIN evaluation ON evaluation.id = evaluation_id
         JOIN form_ratings USING (form_id) CROSS JOIN unnest(question_ids) question_id
         WHERE jsonb_typeof(answers -> question_id) = 'number'
         GROUP BY evaluation.id
       ) ratings
       JOIN course_run USING (id) JOIN course ON course.id = course_id JOIN venue ON venue.id = venue_id
       WHERE ${buildSearchCondition(['course.title', 'instructor'], '$1')}
         AND ($3::int IS NULL OR served_starts_at >= now() - make_interval(months => $3))
     ), grouped AS (
       SELECT CASE 0 WHEN grouping(course_id) THEN 'course' WHEN grouping(instructor) THEN 'instructor'
                WHEN grouping(month) THEN 'month' WHEN grouping(run_id) THEN 'run' ELSE 'total' END AS dimension,
              instructor, month, run_id AS "runId", min(title) AS "courseTitle", max(run_date) AS "runDate",
              sum(response_count)::int AS "responseCount", (sum(rating_sum) / sum(rating_count))::float AS average
       FROM run_ratings GROUP BY GROUPING SETS ((), course_id, instructor, month, run_id) HAVING count(*) > 0
     )
     SELECT * FROM (
       SELECT *, count(*) OVER (PARTITION BY dimension)::int AS "groupCount", row_number() OVER (
         PARTITION BY dimension
         ORDER BY CASE WHEN dimension IN ('course', 'instructor') THEN "responseCount" END DESC, "runDate" DESC
       ) AS rank
       FROM grouped
     ) ranked WHERE rank <= ${MAX_GROUP_COUNT} ORDER BY rank`,
    [searchWords, questionLabel, monthCount],
  );
}
