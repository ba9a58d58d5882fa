import { analyseTable, deleteRecords, insertRecords, updateRecords } from '../queries/importRecords.js';
import { BATCH_SIZE, listChangedFields } from './planChanges.js';

function buildPatch(recordType, change) {
  const entries = listChangedFields(recordType, change).map((field) => [field, change.record[field]]);
  return { id: change.stored.id, ...Object.fromEntries(entries) };
}

const ACTION_WRITERS = [
  {
    action: 'delete',
    countName: 'deletedCount',
    writeBatch: deleteRecords,
    getValue: (_, { stored }) => stored.id,
  },
  { action: 'update', countName: 'updatedCount', writeBatch: updateRecords, getValue: buildPatch },
  {
    action: 'create',
    countName: 'createdCount',
    writeBatch: insertRecords,
    getValue: (_, { record }) => record,
  },
];

/** Writes `changes` and returns their counts. `onBatchWritten` receives the fraction that a batch makes up. */
export async function writeChanges(recordType, changes, context, onBatchWritten) {
  const counts = {};
  await recordType.beforeWrite?.(changes, context);
  for (const { action, countName, writeBatch, getValue } of ACTION_WRITERS) {
    const actionChanges = changes.filter((change) => change.action === action);
    counts[countName] = actionChanges.length;
    for (let startIndex = 0; startIndex < actionChanges.length; startIndex += BATCH_SIZE) {
      const values = actionChanges
        .slice(startIndex, startIndex + BATCH_SIZE)
        .map((change) => getValue(recordType, change));
      await writeBatch(context.transaction, recordType, values);
      onBatchWritten(values.length / changes.length);
    }
  }
  // Autovacuum cannot see uncommitted rows, and the rest of the import needs current statistics.
  if (changes.length >= BATCH_SIZE) await analyseTable(context.transaction, recordType);
  await recordType.afterWrite?.(changes, context);
  return counts;
}
