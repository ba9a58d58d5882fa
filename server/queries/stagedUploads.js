export const UPLOAD_LIFETIME_HOURS = 24;

const IS_EXPIRED = `created_at <= now() - interval '${UPLOAD_LIFETIME_HOURS} hours'`;

const CURRENT_STATE = `CASE
  WHEN state IN ('checking', 'applying') AND heartbeat_at < now() - interval '1 minute' THEN 'interrupted' ELSE state
END`;
const IS_RUNNING = `${CURRENT_STATE} IN ('checking', 'applying')`;

const SUMMARY_FIELDS = `
  id, kind, ${CURRENT_STATE} AS state, created_at AS "createdAt",
  (SELECT external_id FROM course_run WHERE id = run_id) AS "runExternalId",
  to_json(ARRAY(SELECT fields FROM (
    SELECT name, size_bytes AS "sizeBytes", storage_key AS "storageKey"
    FROM staged_file WHERE upload_id = staged_upload.id ORDER BY name
  ) fields)) AS files`;

const UPLOAD_FIELDS = `
  ${SUMMARY_FIELDS}, staff_email AS "staffEmail", attempt_number AS "attemptNumber", options, report,
  outcome_hash AS "outcomeHash", processed_row_count AS "processedRowCount", total_row_count AS "totalRowCount"`;

/** Stores an upload with its `files` (`{ name, sizeBytes, storageKey }`) and returns its id. */
export async function insertStagedUpload(transaction, { staffEmail, kind, runId, files }) {
  const { id } = await transaction.queryRow(
    'INSERT INTO staged_upload (staff_email, kind, run_id) VALUES ($1, $2, $3) RETURNING id',
    [staffEmail, kind, runId],
  );
  await transaction.query(
    `INSERT INTO staged_file (upload_id, name, size_bytes, storage_key)
     SELECT $1, * FROM json_to_recordset($2) AS file (name text, "sizeBytes" integer, "storageKey" text)`,
    [id, JSON.stringify(files)],
  );
  return id;
}

export function findStagedUpload(database, { id, staffEmail }) {
  return database.queryRow(
    `SELECT ${UPLOAD_FIELDS} FROM staged_upload WHERE id = $1 AND staff_email = $2 AND NOT ${IS_EXPIRED}`,
    [id, staffEmail],
  );
}

/** Lists the uploads of `staffEmail` that have not been applied, latest first. */
export function listPendingUploads(database, staffEmail) {
  return database.queryRows(
    `SELECT ${SUMMARY_FIELDS} FROM staged_upload
     WHERE staff_email = $1 AND state <> 'applied' AND NOT ${IS_EXPIRED} ORDER BY created_at DESC`,
    [staffEmail],
  );
}

/** Deletes the uploads that match the SQL `condition`, and returns the storage keys of their files. */
async function deleteUploads(transaction, condition, values) {
  const rows = await transaction.queryRows(
    `WITH deleted AS (DELETE FROM staged_upload WHERE ${condition} RETURNING id)
     SELECT storage_key AS key FROM staged_file JOIN deleted ON deleted.id = upload_id`,
    values,
  );
  return rows.map((row) => row.key);
}

export const deleteAllUploads = (transaction) => deleteUploads(transaction, 'true');

export const deleteExpiredUploads = (transaction) =>
  deleteUploads(transaction, `${IS_EXPIRED} AND NOT ${IS_RUNNING}`);

export const deleteStaffMemberUploads = (transaction, staffEmail) =>
  deleteUploads(transaction, 'staff_email = $1', [staffEmail]);

export const deleteUnappliedUpload = (transaction, id) =>
  deleteUploads(transaction, `id = $1 AND ${CURRENT_STATE} NOT IN ('applying', 'applied')`, [id]);

/** Deletes the idle uploads of `staffEmail` that are older than their latest `maxCount` pending ones. */
export function deleteSurplusUploads(transaction, staffEmail, maxCount) {
  const condition = `NOT ${IS_RUNNING} AND id IN (
    SELECT id FROM staged_upload WHERE staff_email = $1 AND state <> 'applied' ORDER BY created_at DESC OFFSET $2
  )`;
  return deleteUploads(transaction, condition, [staffEmail, maxCount]);
}

const NEW_ATTEMPT =
  'attempt_number = attempt_number + 1, heartbeat_at = now(), processed_row_count = 0, total_row_count = 0, report = NULL';

/** Starts a dry run with `options` and returns the upload, unless it is running or has been applied. */
export function claimUploadCheck(database, id, options) {
  return database.queryRow(
    `UPDATE staged_upload SET state = 'checking', options = $2, ${NEW_ATTEMPT}
     WHERE id = $1 AND state <> 'applied' AND NOT ${IS_RUNNING} RETURNING ${UPLOAD_FIELDS}`,
    [id, options],
  );
}

/** Starts the import and returns the upload, if its latest dry run has `outcomeHash`. */
export function claimUploadApplication(database, id, outcomeHash) {
  return database.queryRow(
    `UPDATE staged_upload SET state = 'applying', ${NEW_ATTEMPT}
     WHERE id = $1 AND state IN ('checked', 'changed') AND outcome_hash = $2 RETURNING ${UPLOAD_FIELDS}`,
    [id, outcomeHash],
  );
}

const IS_CURRENT_ATTEMPT = "id = $1 AND attempt_number = $2 AND state <> 'applied'";

export async function updateUploadProgress(
  database,
  { id, attemptNumber },
  processedRowCount,
  totalRowCount,
) {
  await database.query(
    `UPDATE staged_upload SET heartbeat_at = now(), processed_row_count = $3, total_row_count = $4
     WHERE ${IS_CURRENT_ATTEMPT}`,
    [id, attemptNumber, processedRowCount, totalRowCount],
  );
}

/** Returns false when the upload has been deleted or applied, or has a later attempt. */
export async function updateUploadResult(database, { id, attemptNumber }, { state, report, outcomeHash }) {
  const { rowCount } = await database.query(
    `UPDATE staged_upload SET state = $3, report = $4, outcome_hash = $5 WHERE ${IS_CURRENT_ATTEMPT}`,
    [id, attemptNumber, state, report, outcomeHash],
  );
  return rowCount > 0;
}

export async function deleteStagedFiles(transaction, uploadId) {
  await transaction.query('DELETE FROM staged_file WHERE upload_id = $1', [uploadId]);
}
