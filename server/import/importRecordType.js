import { analyseTable } from '../queries/importRecords.js';
import { createPlan } from './createPlan.js';
import { indexRowKeys } from './indexRowKeys.js';
import { planBatch } from './planBatch.js';
import { planSnapshot } from './planSnapshot.js';
import { BATCH_SIZE, writeChanges } from './writeChanges.js';

function* readBatches(sources) {
  for (const source of sources) {
    for (let startIndex = 0; startIndex < source.rowCount; startIndex += BATCH_SIZE) {
      yield Array.from({ length: Math.min(BATCH_SIZE, source.rowCount - startIndex) }, (_, offset) => {
        const rowIndex = startIndex + offset;
        return { source, rowIndex, cells: source.getCells(rowIndex) };
      });
    }
  }
}

/**
 * Imports the `sources` of one record type and returns its `counts` and `errors`. Valid rows are written even
 * when the import will be rejected, so that the types that reference them can be checked.
 */
export async function importRecordType(recordType, sources, context) {
  const { transaction, options } = context;
  const plan = Object.assign(createPlan(recordType, context), indexRowKeys(recordType, sources, options));
  const snapshotKeys = options.snapshot && (await recordType.snapshot?.listStoredKeys(transaction));

  for (const rows of readBatches(sources)) {
    await planBatch(recordType, rows, plan, context);
    // Only a type with checks across rows keeps its changes in memory until the end.
    if (!recordType.reviewChanges) await writeChanges(recordType, plan, context);
    context.advanceProgress(rows.length);
  }
  await recordType.reviewChanges?.(plan.changes, context, plan);
  if (snapshotKeys) await planSnapshot(recordType, snapshotKeys, plan, context);
  await writeChanges(recordType, plan, context);

  // Autovacuum cannot see uncommitted rows, and the rest of the import needs current statistics.
  if (plan.counts.createdCount >= BATCH_SIZE) await analyseTable(transaction, recordType);
  const errors = plan.errors.sort(
    (left, right) => left.file.localeCompare(right.file) || left.row - right.row,
  );
  return { counts: plan.counts, errors };
}
