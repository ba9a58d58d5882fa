const FETCH_SIZE = 2000;

const IS_IN_RUN =
  '($1::uuid IS NULL OR participant.id IN (SELECT participant_id FROM enrolment WHERE run_id = $1))';

// In each query, $1 is the id of a run to restrict it to, or NULL.
const EXPORT_QUERIES = {
  // Responses are numbered by their random ids: the time or order of submission could identify a respondent.
  evaluations: `
    SELECT course_run.external_id AS "runId", course.title AS course,
           to_char(served_starts_at AT TIME ZONE time_zone, 'YYYY-MM-DD') AS "runDate", instructor,
           coalesce(evaluation.external_id, evaluation.form_id) AS "evaluationId",
           dense_rank() OVER (PARTITION BY evaluation.id ORDER BY response.id)::int AS "responseNumber",
           question.external_id AS "questionId", type, label AS question, answers ->> question.external_id AS answer
    FROM evaluation_response response
    JOIN evaluation ON evaluation.id = evaluation_id
    JOIN question ON question.form_id = evaluation.form_id AND answers ? question.external_id
    JOIN course_run ON course_run.id = run_id
    JOIN course ON course.id = course_id
    JOIN venue ON venue.id = venue_id
    WHERE $1::uuid IS NULL OR run_id = $1
    ORDER BY served_starts_at, evaluation.external_id, evaluation.id, response.id, sort_order`,
  consents: `
    SELECT external_id AS "participantId", email, full_name AS "fullName", opted_in AS "marketingOptIn",
           changed_at AS "changedAt", source,
           changed_at = max(changed_at) OVER (PARTITION BY participant_id) AS "isCurrent"
    FROM marketing_consent JOIN participant ON participant.id = participant_id
    WHERE ${IS_IN_RUN} ORDER BY external_id, changed_at`,
  wishlists: `
    SELECT course.external_id AS "courseId", title AS course, participant.external_id AS "participantId", email,
           full_name AS "fullName", marketing_opt_in AS "marketingOptIn", added_at AS "addedAt"
    FROM wishlist_item
    JOIN participant_account participant ON participant.id = participant_id
    JOIN course ON course.id = course_id
    WHERE ${IS_IN_RUN} ORDER BY title, added_at`,
  participants: `
    SELECT external_id AS id, email, full_name AS "fullName", access_status AS "accessStatus",
           marketing_opt_in AS "marketingOptIn", invited_at AS "invitedAt", last_sign_in_at AS "lastSignInAt"
    FROM participant_account participant
    WHERE ${IS_IN_RUN} ORDER BY external_id`,
};

export const EXPORT_NAMES = Object.keys(EXPORT_QUERIES);

/** Runs `exportName` and returns an iterator over its column names and then its rows, as arrays. */
export async function openExportCursor(transaction, exportName, runId) {
  await transaction.query(`DECLARE export_cursor NO SCROLL CURSOR FOR ${EXPORT_QUERIES[exportName]}`, [
    runId,
  ]);
  const fetchBatch = () =>
    transaction.query({ text: `FETCH ${FETCH_SIZE} FROM export_cursor`, rowMode: 'array' });

  async function* readRows(batch) {
    yield batch.fields.map((field) => field.name);
    for (; batch.rows.length > 0; batch = await fetchBatch()) yield* batch.rows;
  }
  return readRows(await fetchBatch());
}
