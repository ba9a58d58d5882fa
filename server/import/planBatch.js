import { isDeepStrictEqual } from 'node:util';
import { listStoredRecords } from '../queries/importRecords.js';
import { parseRow } from './parseRow.js';

export function listChangedFields({ storedFields }, { record, stored }) {
  return storedFields.filter(
    (field) => record[field] !== stored[field] && !isDeepStrictEqual(record[field], stored[field]),
  );
}

function parseValidRows(rows, plan, context) {
  return rows.flatMap((row) => {
    const { source, rowIndex, cells } = row;
    if (context.isErased(cells[source.recordType.participantColumn])) {
      context.report.erasedRowCount += 1;
      return [];
    }
    const { record, references, errors } = parseRow(source, cells, context);
    const rowErrors = [source.findRowError(rowIndex), plan.findDuplicateError(row), ...errors].filter(
      Boolean,
    );
    if (rowErrors.length === 0) return { source, rowIndex, record, references };
    plan.rejectRow(row, rowErrors);
    return [];
  });
}

/** Gives the fields that a row leaves open their stored value or, in a new record, their default. */
function fillOmittedFields({ columns, derivedFields }, { record, stored }, context) {
  for (const { field, isStored, defaultValue = null } of columns) {
    if (!isStored || record[field] !== undefined) continue;
    if (stored) record[field] = stored[field];
    else record[field] = typeof defaultValue === 'function' ? defaultValue(context) : defaultValue;
  }
  for (const field of derivedFields) record[field] = stored?.[field] ?? null;
}

function chooseAction(recordType, row) {
  if (row.record.deleted) return row.stored && 'delete';
  if (!row.stored) return 'create';
  return listChangedFields(recordType, row).length > 0 ? 'update' : undefined;
}

async function compareWithStoredRecords(recordType, rows, plan, context) {
  const storedRecords = await listStoredRecords(
    context.transaction,
    recordType,
    rows.map((row) => row.record),
  );
  for (const [index, row] of rows.entries()) {
    const { source, rowIndex, record } = row;
    row.stored = storedRecords[index];
    if (!record.deleted) {
      fillOmittedFields(recordType, row, context);
      await recordType.completeRecord?.(row, context);
      const error = recordType.validateRecord?.(row, context);
      if (error) {
        plan.rejectRow(row, [error]);
        continue;
      }
    }
    const action = chooseAction(recordType, row);
    if (action) plan.changes.push({ action, record, stored: row.stored, source, rowIndex });
    else plan.counts.unchangedCount += 1;
  }
}

/** Validates `rows`, compares them with the stored records and adds the outcome to `plan`, without writing. */
export async function planBatch(recordType, rows, plan, context) {
  await context.references.loadReferences(recordType, rows);
  await compareWithStoredRecords(recordType, parseValidRows(rows, plan, context), plan, context);
}
