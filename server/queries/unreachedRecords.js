import { MAX_NAMED_RECORD_COUNT } from '../import/createSummary.js';

// The first three functions return `{ id, reason }` for each record that reaches nobody, under the provider's id.
// Their second parameter restricts them to those records or runs.

const CAN_SIGN_IN = "email IS NOT NULL AND access_status = 'active'";

// OFFSET 0 keeps the planner from hashing every enrolment, when the first one of a run nearly always decides.
const hasNoReachableEnrolment = (condition) => `NOT EXISTS (
  SELECT FROM enrolment JOIN participant ON participant.id = enrolment.participant_id
  WHERE ${CAN_SIGN_IN} AND ${condition} OFFSET 0
)`;

const selectUnreached = (candidates) =>
  `SELECT * FROM (${candidates}) candidate WHERE reason IS NOT NULL ORDER BY id`;

/** Covers the messages that are scheduled or were delivered in the last 14 days. */
export function listUnreachedMessages(database, externalIds = null) {
  const isInAudience =
    'enrolment.run_id = message.run_id AND coalesce(delivered_at, sent_at) <= active_until';
  return database.queryRows(
    selectUnreached(`
      SELECT external_id AS id, CASE
        WHEN audience = 'participant'
          AND NOT EXISTS (SELECT FROM participant WHERE id = message.participant_id AND ${CAN_SIGN_IN})
          THEN 'its participant cannot sign in'
        WHEN audience = 'run' AND ${hasNoReachableEnrolment(isInAudience)}
          THEN 'its run has no participant who can sign in'
        WHEN audience = 'marketing'
          AND NOT EXISTS (SELECT FROM participant_account WHERE marketing_opt_in AND ${CAN_SIGN_IN})
          THEN 'nobody has opted in to marketing'
        WHEN audience = 'all' AND NOT EXISTS (SELECT FROM participant WHERE ${CAN_SIGN_IN})
          THEN 'no participant can sign in'
      END AS reason
      FROM message
      WHERE external_id IS NOT NULL AND ($1::text[] IS NULL OR external_id = ANY($1))
        AND coalesce(delivered_at, sent_at) > now() - interval '14 days'`),
    [externalIds],
  );
}

/** Covers the evaluations that have not closed. One from a course's form counts only if its run has participants. */
export function listUnreachedEvaluations(database, runIds = null) {
  const isEligible = "get_served_status(status, run_id) IN ('attending', 'completed')";
  return database.queryRows(
    selectUnreached(`
      SELECT coalesce(evaluation.external_id, 'of run ' || course_run.external_id) AS id, CASE
        WHEN NOT evaluation_enabled
          THEN CASE WHEN evaluation.external_id IS NOT NULL THEN 'its run has evaluationEnabled off' END
        WHEN ${hasNoReachableEnrolment("run_id = course_run.id AND status <> 'cancelled'")}
          THEN CASE WHEN evaluation.external_id IS NOT NULL THEN 'its run has no participant who can sign in' END
        WHEN opens_at <= now() AND ${hasNoReachableEnrolment(`run_id = course_run.id AND ${isEligible}`)}
          THEN 'no enrolment is attending or completed (see ASSUME_ATTENDANCE)'
      END AS reason
      FROM evaluation JOIN course_run ON course_run.id = run_id
      WHERE closes_at > now() AND ($1::uuid[] IS NULL OR run_id = ANY($1))`),
    [runIds],
  );
}

/** Each row also has `isHiddenCertificate`, for a certificate whose enrolment is not completed. */
export function listUnreachedDocuments(database, externalIds = null) {
  const isInRun = "run_id = document.run_id AND status <> 'cancelled'";
  const isInCourse =
    "run_id IN (SELECT id FROM course_run WHERE course_id = document.course_id AND documents_enabled) AND status <> 'cancelled'";
  return database.queryRows(
    selectUnreached(`
      SELECT document.external_id AS id, is_hidden_certificate AS "isHiddenCertificate", CASE
        WHEN is_hidden_certificate THEN 'its enrolment is not completed'
        WHEN kind = 'material' AND NOT documents_enabled THEN 'its run has documentsEnabled off'
        WHEN document.participant_id IS NOT NULL THEN CASE
          WHEN coalesce(owner_enrolment.status, 'cancelled') = 'cancelled' THEN 'its participant is not enrolled in its run'
          WHEN EXISTS (SELECT FROM participant WHERE id = document.participant_id AND NOT (${CAN_SIGN_IN}))
            THEN 'its participant cannot sign in'
        END
        WHEN document.run_id IS NOT NULL AND ${hasNoReachableEnrolment(isInRun)}
          THEN 'its run has no participant who can sign in'
        WHEN document.course_id IS NOT NULL AND ${hasNoReachableEnrolment(isInCourse)}
          THEN 'its course has no participant who can open it'
      END AS reason
      FROM document
      LEFT JOIN enrolment owner_enrolment USING (participant_id, run_id)
      LEFT JOIN course_run ON course_run.id = document.run_id
      CROSS JOIN LATERAL (
        SELECT kind = 'certificate' AND owner_enrolment.status IS DISTINCT FROM 'completed' AS is_hidden_certificate
      ) certificate
      WHERE $1::text[] IS NULL OR document.external_id = ANY($1)`),
    [externalIds],
  );
}

const limitRecords = (records) => ({
  count: records.length,
  records: records.slice(0, MAX_NAMED_RECORD_COUNT),
});

/** Returns `{ type, count, records }` for each record type of which some reach nobody, with the first of them. */
export async function listUnreachedRecords(database) {
  const rowsByType = {
    messages: await listUnreachedMessages(database),
    evaluations: await listUnreachedEvaluations(database),
    documents: await listUnreachedDocuments(database),
  };
  return Object.entries(rowsByType)
    .filter(([, rows]) => rows.length > 0)
    .map(([type, rows]) => ({ type, ...limitRecords(rows.map(({ id, reason }) => ({ id, reason }))) }));
}

/** Returns `{ count, records }` for the participants with access who have no address of their own. */
export async function listParticipantsWithoutAddress(database) {
  return limitRecords(
    await database.queryRows(
      `SELECT external_id AS id, full_name AS "fullName", shared_email AS "sharedEmail" FROM participant
       WHERE email IS NULL AND access_status = 'active' ORDER BY created_at DESC, external_id`,
    ),
  );
}
