import { listRecordsByField } from '../queries/importRecords.js';
import { ImportRejectedError } from './importErrors.js';

const MAX_ABSENT_COUNT = 10;
const MAX_ABSENT_FRACTION = 0.1;

/** Adds to `plan` the removal of each record in `storedKeys` that no imported row lists. */
export async function planSnapshot(recordType, storedKeys, plan, { transaction, options, report }) {
  const { name, snapshot } = recordType;
  const unlistedKeys = storedKeys.filter((keyCells) => !plan.hasRow(keyCells));
  const absentKeys = unlistedKeys.filter((keyCells) => !plan.matchesRejectedRow(keyCells));
  report.retainedRecordCount += unlistedKeys.length - absentKeys.length;

  if (
    !options.force &&
    absentKeys.length > Math.max(MAX_ABSENT_COUNT, storedKeys.length * MAX_ABSENT_FRACTION)
  ) {
    const message =
      `lacks ${absentKeys.length} of the ${storedKeys.length} stored ${name} of runs that have not ended, ` +
      'so the export may be truncated. Pass --force if it is complete';
    throw new ImportRejectedError([...plan.errors, { file: name, message }]);
  }

  const absentIds = absentKeys.map(({ recordId }) => recordId);
  for (const stored of await listRecordsByField(transaction, recordType, 'id', absentIds)) {
    plan.changes.push({ ...snapshot.removal, stored, record: { ...stored, ...snapshot.removal.record } });
  }
}
