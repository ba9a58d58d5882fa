/**
 * Enqueues one job of `taskName` per element of `payloads`. A lower `priority` runs earlier. A payload's
 * `participantId` also becomes the flag by which deleteParticipantJobs finds the job.
 */
export async function enqueueJobs(database, taskName, payloads, { priority = 0, runAt = null } = {}) {
  if (payloads.length === 0) return;
  await database.query(
    `SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
       SELECT json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
         'identifier', $1::text, 'payload', payload, 'priority', $3::int, 'run_at', $4::timestamptz,
         'flags', CASE WHEN payload ->> 'participantId' IS NOT NULL THEN ARRAY[payload ->> 'participantId'] END
       ))
       FROM json_array_elements($2) AS payload
     ))`,
    [taskName, JSON.stringify(payloads), priority, runAt],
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

export async function deleteParticipantJobs(database, participantId) {
  await database.query(
    'SELECT count(*) FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs WHERE flags ? $1))',
    [participantId],
  );
}
