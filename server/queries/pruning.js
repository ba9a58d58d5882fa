/** Keeps the latest attempt of each kind, from which `status` and the metrics tell how long ago it was. */
export async function deleteOldImportAttempts(database) {
  await database.query(
    `DELETE FROM import_attempt old
     WHERE started_at < now() - interval '90 days' AND EXISTS (
       SELECT FROM import_attempt
       WHERE started_at > old.started_at
         AND (outcome, is_snapshot, is_dry_run) = (old.outcome, old.is_snapshot, old.is_dry_run)
     )`,
  );
}

/** Keeps the pushes about an evaluation that is still open, which would otherwise be sent again. */
export async function deleteOldSentPushes(database) {
  await database.query(
    `DELETE FROM sent_push
     WHERE event_at < now() - interval '30 days' AND NOT EXISTS (
       SELECT FROM evaluation WHERE id = subject_id AND closes_at > now() - interval '30 days'
     )`,
  );
}

export async function deleteOldFailedJobs(database) {
  await database.query(
    `SELECT count(*) FROM graphile_worker.complete_jobs(ARRAY(
       SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND run_at < now() - interval '30 days'
     ))`,
  );
}
