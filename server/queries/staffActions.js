/** Returns false when an action with that `id` exists. */
export async function insertStaffAction(database, { id, staffEmail, summary, runId, participantId }) {
  const { rowCount } = await database.query(
    `INSERT INTO staff_action (id, staff_email, summary, run_id, participant_id)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`,
    [id, staffEmail, summary, runId, participantId],
  );
  return rowCount > 0;
}

export function findStaffAction(database, id) {
  return database.queryRow('SELECT summary FROM staff_action WHERE id = $1', [id]);
}

/** Lists the actions, latest first, with the provider's ids of their run and participant. */
export function listStaffActions(database, { limit, offset }) {
  return database.queryRows(
    `SELECT staff_email AS "staffEmail", summary, staff_action.created_at AS "createdAt",
            course_run.external_id AS "runId", title AS "courseTitle",
            participant.external_id AS "participantId", full_name AS "fullName"
     FROM staff_action
     LEFT JOIN course_run ON course_run.id = run_id
     LEFT JOIN course ON course.id = course_id
     LEFT JOIN participant ON participant.id = participant_id
     ORDER BY staff_action.created_at DESC LIMIT $1 OFFSET $2`,
    [limit, offset],
  );
}

export async function anonymiseStaffActions(database, staffEmail) {
  await database.query('UPDATE staff_action SET staff_email = NULL WHERE staff_email = $1', [staffEmail]);
}
