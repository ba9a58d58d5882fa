import { listRecordsByField } from '../queries/importRecords.js';

// A snapshot is refused when its absent records exceed both figures of one limit.
const ABSENCE_LIMITS = [
  { maxCount: 10, maxFraction: 0.1 },
  { maxCount: 100, maxFraction: 0.02 },
];

/**
 * Returns, for a snapshot of `recordType`, how many stored records it must list and the keys of those that it does
 * not. It must run before the rows are written.
 */
export async function readSnapshotBaseline({ snapshot }, plan, { transaction, options }) {
  if (!options.snapshot || !snapshot) return undefined;
  const storedKeys = await snapshot.listStoredKeys(transaction);
  return {
    storedCount: storedKeys.length,
    unlistedKeys: storedKeys.filter((keyCells) => !plan.hasRow(keyCells)),
  };
}

/** Adds to `plan` the removal of each record in `unlistedKeys`, except those that the record type keeps. */
export async function planSnapshot(recordType, { storedCount, unlistedKeys }, plan, context) {
  const { name, snapshot, formatKey } = recordType;
  const { transaction, options, summary, errorLog } = context;

  let absentKeys = [];
  for (const keyCells of unlistedKeys) {
    if (plan.matchesRejectedRow(keyCells)) summary.addRecord('retainedRecord', formatKey(keyCells));
    else absentKeys.push(keyCells);
  }
  if (absentKeys.length === 0) return;
  absentKeys = (await snapshot.selectRemovals?.(absentKeys, plan, context)) ?? absentKeys;

  const isExceeded = ({ maxCount, maxFraction }) =>
    absentKeys.length > Math.max(maxCount, storedCount * maxFraction);
  if (!options.force && ABSENCE_LIMITS.some(isExceeded)) {
    const message =
      `lacks ${absentKeys.length} of the ${storedCount} stored ${name} of runs that have not ended, ` +
      'so the export may be truncated. Pass --force if it is complete';
    throw errorLog.createRejection({ file: name, message });
  }

  const absentIds = absentKeys.map(({ recordId }) => recordId);
  for (const stored of await listRecordsByField(transaction, recordType, 'id', absentIds)) {
    plan.changes.push({ stored, record: { ...stored, ...snapshot.removedFields } });
  }
}
