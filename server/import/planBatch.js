import { isDeepStrictEqual } from 'node:util';
import { listStoredRecords } from '../queries/importRecords.js';
import { createPlan } from './createPlan.js';
import { indexRowKeys } from './indexRowKeys.js';
import { parseRow } from './parseRow.js';
import { planSnapshot } from './planSnapshot.js';

export const BATCH_SIZE = 5000;

export function listChangedFields({ storedFields }, { record, stored }) {
  return storedFields.filter(
    (field) => record[field] !== stored[field] && !isDeepStrictEqual(record[field], stored[field]),
  );
}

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
      const error = recordType.validateRecord?.(row);
      if (error) {
        plan.rejectRow(row, [error]);
        continue;
      }
    }
    const action = chooseAction(recordType, row);
    if (action) plan.changes.push({ action, record, stored: row.stored, source, rowIndex });
    else plan.unchangedCount += 1;
  }
}

/** Validates the rows of `sources` and compares them with the stored records, without writing. */
export async function planChanges(recordType, sources, context) {
  const plan = Object.assign(
    createPlan(recordType, context),
    indexRowKeys(recordType, sources, context.options),
  );

  for (const rows of readBatches(sources)) {
    await context.references.load(recordType, rows);
    await compareWithStoredRecords(recordType, parseValidRows(rows, plan, context), plan, context);
    context.advanceProgress(rows.length / 2);
  }

  await recordType.reviewChanges?.(plan.changes, context, plan);
  plan.changes = plan.changes.filter((change) => change.action !== 'reject');
  plan.errors.sort((left, right) => left.file.localeCompare(right.file) || left.row - right.row);
  if (context.options.snapshot && recordType.snapshot) await planSnapshot(recordType, plan, context);
  return plan;
}
