import { hash } from 'node:crypto';
import { buildRunQuery } from './runs.js';

// Bounds how long a start of the server, or an import, waits for this.
const MAX_STORED_COUNT = 10_000;

const buildRunJson = (hidesLinks) => `(SELECT to_json(run) FROM (${buildRunQuery(hidesLinks)}) run)`;
const QUERY_HASH = hash('md5', buildRunJson());
const STORED_RUN = `SELECT run FROM stored_run WHERE stored_run.run_id = course_run.id AND query_hash = '${QUERY_HASH}'`;

/** Returns the SQL for the JSON of the outer query's `course_run` row, without links if the condition `hidesLinks` holds. */
export function buildRunJsonExpression(hidesLinks) {
  return `coalesce(CASE WHEN NOT (${hidesLinks}) THEN (${STORED_RUN}) END, ${buildRunJson(hidesLinks)})`;
}

/** Stores the JSON of runs that have none, and returns how many. `transaction` must hold the import lock. */
export async function storeMissingRuns(transaction) {
  const { rowCount } = await transaction.query(
    `INSERT INTO stored_run
     SELECT id, $1, ${buildRunJson()} FROM course_run WHERE NOT EXISTS (${STORED_RUN}) LIMIT $2
     ON CONFLICT (run_id) DO UPDATE SET query_hash = excluded.query_hash, run = excluded.run`,
    [QUERY_HASH, MAX_STORED_COUNT],
  );
  return rowCount;
}
