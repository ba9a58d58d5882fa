/** Cancels the enrolments in `runIds` that are not completed, and returns them as they were. */
export function cancelEnrolmentsOfRuns(database, runIds) {
  return database.queryRows(
    `UPDATE enrolment SET status = 'cancelled' FROM enrolment previous
     WHERE previous.id = enrolment.id AND previous.run_id = ANY($1)
       AND previous.status NOT IN ('cancelled', 'completed')
     RETURNING previous.id, previous.participant_id AS "participantId", previous.run_id AS "runId",
               previous.status, previous.completed_at AS "completedAt"`,
    [runIds],
  );
}
