/** Returns those of `enrolmentIds` whose participant has a certificate for the run. */
export async function listCertifiedEnrolmentIds(database, enrolmentIds) {
  const rows = await database.queryRows(
    `SELECT enrolment.id FROM enrolment JOIN document USING (participant_id, run_id)
     WHERE enrolment.id = ANY($1) AND kind = 'certificate'`,
    [enrolmentIds],
  );
  return rows.map((row) => row.id);
}

/** Returns the provider's ids of the certificates that belong to `enrolments` (`{ participantId, runId }`). */
export async function listCertificateIds(database, enrolments) {
  const rows = await database.queryRows(
    `SELECT external_id FROM unnest($1::uuid[], $2::uuid[]) enrolment(participant_id, run_id)
     JOIN document USING (participant_id, run_id) WHERE kind = 'certificate'`,
    [enrolments.map(({ participantId }) => participantId), enrolments.map(({ runId }) => runId)],
  );
  return rows.map((row) => row.external_id);
}
