import { queryJsonList } from './jsonLists.js';

/** The condition on a join of enrolment and course_run under which the participant is asked to evaluate. */
export const IS_ELIGIBLE_FOR_EVALUATION =
  "get_served_status(enrolment.status, enrolment.run_id) IN ('attending', 'completed') AND evaluation_enabled";

// In a smaller group, a report without names can still reveal who gave an answer.
const MIN_ANONYMOUS_GROUP_SIZE = 5;

// The evaluations that participant $1 may see. Those that have not opened are included, so that the app can
// open them on time while it is offline.
const VISIBLE_EVALUATIONS = `
  SELECT evaluation.id, evaluation.run_id AS "runId", title,
         format_instant(opens_at) AS "opensAt", format_instant(closes_at) AS "closesAt",
         CASE WHEN response.id IS NULL AND closes_at > now() THEN NOT EXISTS (
           SELECT FROM enrolment JOIN account USING (participant_id)
           WHERE enrolment.run_id = evaluation.run_id AND ${IS_ELIGIBLE_FOR_EVALUATION} AND password_hash IS NOT NULL
           OFFSET ${MIN_ANONYMOUS_GROUP_SIZE - 1}
         ) END AS "isSmallGroup",
         to_json(ARRAY(SELECT fields FROM (
           SELECT external_id AS id, type, label, required, options, low_label AS "lowLabel", high_label AS "highLabel"
           FROM question
           WHERE form_id = evaluation.form_id AND (sort_order IS NOT NULL OR response.answers ? external_id)
           ORDER BY sort_order, external_id
         ) fields)) AS questions,
         CASE WHEN response.id IS NOT NULL THEN json_build_object(
           'id', response.id, 'evaluationId', evaluation_id, 'participantId', response.participant_id,
           'answers', answers, 'submittedAt', format_instant(submitted_at)
         ) END AS response
  FROM enrolment
  JOIN course_run ON course_run.id = enrolment.run_id
  JOIN evaluation ON evaluation.run_id = enrolment.run_id
  LEFT JOIN evaluation_response response ON evaluation_id = evaluation.id AND response.participant_id = $1
  WHERE enrolment.participant_id = $1 AND ${IS_ELIGIBLE_FOR_EVALUATION}`;

export const LIST_EVALUATIONS = {
  name: 'list_evaluations',
  text: `${VISIBLE_EVALUATIONS} ORDER BY closes_at, evaluation.id`,
};

export function listEvaluationsAsJson(database, participantId) {
  return queryJsonList(database, LIST_EVALUATIONS, [participantId]);
}

export function findVisibleEvaluation(database, participantId, evaluationId) {
  return database.queryRow(
    { name: 'find_visible_evaluation', text: `${VISIBLE_EVALUATIONS} AND evaluation.id = $2` },
    [participantId, evaluationId],
  );
}

/** Keeps `evaluationId` from being deleted until `transaction` ends. */
export async function lockEvaluation(transaction, evaluationId) {
  await transaction.query('SELECT FROM evaluation WHERE id = $1 FOR KEY SHARE', [evaluationId]);
}

/** Returns the stored response, or undefined when the participant already has one. */
export function insertEvaluationResponse(database, { participantId, evaluationId, answers }) {
  return database.queryRow(
    `INSERT INTO evaluation_response (participant_id, evaluation_id, answers) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING
     RETURNING id, evaluation_id AS "evaluationId", participant_id AS "participantId", answers,
               submitted_at AS "submittedAt"`,
    [participantId, evaluationId, JSON.stringify(answers)],
  );
}

export async function listAnsweredEvaluationIds(database, evaluations) {
  const rows = await database.queryRows(
    'SELECT DISTINCT evaluation_id AS id FROM evaluation_response WHERE evaluation_id = ANY($1)',
    [evaluations.map(({ id }) => id)],
  );
  return rows.map((row) => row.id);
}
