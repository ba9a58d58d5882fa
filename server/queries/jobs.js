/** Enqueues one job of `taskName` per element of `payloads`. Erasure ignores them, so they hold no personal data. */
export async function enqueueJobs(database, taskName, payloads, { runAt = null } = {}) {
  if (payloads.length === 0) return;
  await database.query(
    `SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
       SELECT json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
         'identifier', $1::text, 'payload', payload, 'run_at', $3::timestamptz
       ))
       FROM json_array_elements($2) AS payload
     ))`,
    [taskName, JSON.stringify(payloads), runAt],
  );
}

/**
 * Releases the jobs of a process that was killed, for which graphile-worker alone waits four hours. Every
 * task finishes or times out well within the interval used here.
 */
export async function unlockAbandonedJobs(database) {
  await database.query(
    `SELECT graphile_worker.force_unlock_workers(ARRAY(
       SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - interval '5 minutes'
     ))`,
  );
}

/** Releases the jobs that the stopped worker pool `workerPoolId` could not mark as completed or failed. */
export async function unlockWorkerPoolJobs(database, workerPoolId) {
  await database.query('SELECT graphile_worker.force_unlock_workers($1)', [[workerPoolId]]);
}
