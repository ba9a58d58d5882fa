export const FAILURE_OUTCOMES = ['rejected', 'failed', 'interrupted'];

// The lock of a running attempt is free only when its process or connection has ended.
const CURRENT_OUTCOME = `
  CASE WHEN outcome <> 'running' THEN outcome
       WHEN pg_try_advisory_xact_lock_shared(hashtextextended(id::text, 0)) THEN 'interrupted'
       ELSE outcome END`;

const ATTEMPT_FIELDS = `
  id, started_at AS "startedAt", finished_at AS "finishedAt", origin, is_snapshot AS "isSnapshot",
  is_dry_run AS "isDryRun", ${CURRENT_OUTCOME} AS outcome, counts, skipped_row_count AS "skippedRowCount",
  error_count AS "errorCount", errors`;

export async function insertImportAttempt(database, { id, origin, isSnapshot, isDryRun }) {
  await database.query(
    'INSERT INTO import_attempt (id, origin, is_snapshot, is_dry_run) VALUES ($1, $2, $3, $4)',
    [id, origin, isSnapshot, isDryRun],
  );
}

/** Stores the `result` of attempt `id` and returns the attempt. `isDryRun` marks one that a review rolled back. */
export function completeImportAttempt(database, id, result) {
  const { outcome, counts = {}, skippedRowCount = 0, errorCount, errors, isDryRun } = result;
  return database.queryRow(
    `UPDATE import_attempt
     SET finished_at = now(), outcome = $2, counts = $3, skipped_row_count = $4, error_count = $5, errors = $6,
         is_dry_run = coalesce($7, is_dry_run)
     WHERE id = $1 RETURNING ${ATTEMPT_FIELDS}`,
    [id, outcome, counts, skippedRowCount, errorCount, JSON.stringify(errors), isDryRun],
  );
}

/** Stores the outcome of the attempts whose process has ended, and returns them. */
export function completeInterruptedAttempts(transaction) {
  return transaction.queryRows(
    `UPDATE import_attempt SET outcome = 'interrupted'
     WHERE outcome = 'running' AND ${CURRENT_OUTCOME} = 'interrupted' RETURNING ${ATTEMPT_FIELDS}`,
  );
}

/** Assigns today's alert to attempt `id`. Returns false when another attempt already has it. */
export async function claimDailyAlert(transaction, id, timeZone) {
  const { rowCount } = await transaction.query(
    `UPDATE import_attempt SET alert_date = today FROM (SELECT (now() AT TIME ZONE $2)::date) AS clock (today)
     WHERE id = $1 AND NOT EXISTS (SELECT FROM import_attempt WHERE alert_date = today)`,
    [id, timeZone],
  );
  return rowCount > 0;
}

export function listRecentImportAttempts(database, maxCount) {
  const statement = `SELECT ${ATTEMPT_FIELDS} FROM import_attempt ORDER BY started_at DESC LIMIT $1`;
  return database.queryRows(statement, [maxCount]);
}

/** Returns the latest attempt that has ended and was no dry run, restricted by the flags that are true. */
export function findLastImportAttempt(database, { isSnapshot = false, isApplied = false } = {}) {
  return database.queryRow(
    `SELECT ${ATTEMPT_FIELDS} FROM import_attempt
     WHERE NOT is_dry_run AND ${CURRENT_OUTCOME} <> 'running'
       AND (is_snapshot OR NOT $1) AND (outcome IN ('applied', 'skipped_rows') OR NOT $2)
     ORDER BY started_at DESC LIMIT 1`,
    [isSnapshot, isApplied],
  );
}

/** Deletes the errors of every attempt, because an invalid cell can name a person in any spelling. */
export async function clearImportErrors(database) {
  await database.query("UPDATE import_attempt SET errors = '[]' WHERE errors::text <> '[]'");
}
