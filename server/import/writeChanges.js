import { randomUUID } from 'node:crypto';
import { deleteRecords, insertRecords, updateRecords } from '../queries/importRecords.js';
import { listChangedFields } from './planBatch.js';

export const BATCH_SIZE = 5000;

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

/** Writes and counts the changes in `plan`, and removes them from it. */
export async function writeChanges(recordType, plan, context) {
  const changes = plan.changes.splice(0).filter((change) => change.action !== 'reject');
  if (changes.length === 0) return;

  await recordType.beforeWrite?.(changes, context);
  for (const { action, record, stored } of changes) {
    if (action === 'create') record.id = randomUUID();
    context.changeSet[recordType.name].push({
      action,
      id: (stored ?? record).id,
      before: stored ?? null,
      after: action === 'delete' ? null : { ...stored, ...record },
    });
  }
  for (const { action, countName, writeBatch, getValue } of ACTION_WRITERS) {
    const values = changes
      .filter((change) => change.action === action)
      .map((change) => getValue(recordType, change));
    for (let startIndex = 0; startIndex < values.length; startIndex += BATCH_SIZE) {
      await writeBatch(context.transaction, recordType, values.slice(startIndex, startIndex + BATCH_SIZE));
    }
    if (values.length > 0) plan.counts[countName] = (plan.counts[countName] ?? 0) + values.length;
  }
  await recordType.afterWrite?.(changes, context);
}
