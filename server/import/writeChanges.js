import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { deleteRecords, insertRecords, updateRecords } from '../queries/importRecords.js';
import { createChangeSetEntry } from './changeSet.js';
import { BATCH_SIZE } from './groupRows.js';

export const hasChangedField = ({ record, stored }, field) =>
  record[field] !== stored[field] && !isDeepStrictEqual(record[field], stored[field]);

/** Returns 'create', 'update' or 'delete', or undefined when `change` leaves the database as it is. */
export function chooseAction({ storedFields }, change) {
  if (change.record.deleted) return change.stored && 'delete';
  if (!change.stored) return 'create';
  return storedFields.some((field) => hasChangedField(change, field)) ? 'update' : undefined;
}

function buildPatch({ storedFields }, change) {
  const patch = { id: change.stored.id };
  for (const field of storedFields) if (hasChangedField(change, field)) patch[field] = change.record[field];
  return patch;
}

const WRITERS_BY_ACTION = {
  delete: { writeBatch: deleteRecords, getValue: (_, { stored }) => stored.id },
  update: { writeBatch: updateRecords, getValue: buildPatch },
  create: { writeBatch: insertRecords, getValue: (_, { record }) => record },
};

/**
 * Writes those of `candidates` (`{ record, stored }`) that change something, and adds them to `context.changeSet`.
 * Every write of an import goes through here. Returns the added entries.
 */
export async function writeChanges(recordType, candidates, context) {
  for (const change of candidates) change.action = chooseAction(recordType, change);
  const changes = candidates.filter(({ action }) => action);
  if (changes.length === 0) return [];

  await recordType.beforeWrite?.(changes, context);
  for (const { record, stored } of changes) record.id = stored?.id ?? randomUUID();
  // The caller plans its next batch during the first statement, so that should be the longest.
  const writes = Object.entries(WRITERS_BY_ACTION)
    .map(([action, writer]) => ({
      ...writer,
      actionChanges: changes.filter((change) => change.action === action),
    }))
    .sort((left, right) => right.actionChanges.length - left.actionChanges.length);
  for (const { writeBatch, getValue, actionChanges } of writes) {
    for (let startIndex = 0; startIndex < actionChanges.length; startIndex += BATCH_SIZE) {
      const batch = actionChanges.slice(startIndex, startIndex + BATCH_SIZE);
      await writeBatch(
        context.transaction,
        recordType,
        batch.map((change) => getValue(recordType, change)),
      );
    }
  }
  await recordType.afterWrite?.(changes, context);

  const entries = changes.map((change) => createChangeSetEntry(recordType, change));
  for (const entry of entries) context.changeSet[recordType.name].push(entry);
  return entries;
}
