import { mergeRows } from './mergeRows.js';
import { chooseAction } from './writeChanges.js';

/** Gives the fields that the rows leave open their stored value or, in a new record, their default. */
function fillOmittedFields({ columns, derivedFields }, { record, stored }, context) {
  for (const { field, isStored, defaultValue = null } of columns) {
    if (!isStored || record[field] !== undefined) continue;
    if (stored) record[field] = stored[field];
    else record[field] = typeof defaultValue === 'function' ? defaultValue(context) : defaultValue;
  }
  for (const field of derivedFields) record[field] = stored?.[field] ?? null;
}

/** Merges and validates the `groups` that loadGroups returned, and adds the outcome to `plan`. It runs no query. */
export async function planBatch(recordType, groups, plan, context) {
  for (const group of groups) {
    const record = mergeRows(recordType, group, plan, context);
    if (!record) continue;
    // A change can outlive its batch, so it keeps the positions of its rows without their cells.
    const rows = group.rows.map(({ source, rowIndex }) => ({ source, rowIndex }));
    const change = { record, stored: group.stored, rows, isRejected: false };

    if (!record.deleted) {
      group.record = record;
      fillOmittedFields(recordType, group, context);
      const completion = recordType.completeRecord?.(group, context);
      if (completion) await completion;
      const error = recordType.validateRecord?.(group, context);
      if (error) {
        plan.rejectChange(change, error);
        continue;
      }
    }
    if (!chooseAction(recordType, change)) plan.counts.unchangedCount += 1;
    else if (recordType.defersChange?.(change, context)) plan.deferredChanges.push(change);
    else plan.changes.push(change);
  }
}
