import { listKeyCompletions } from '../queries/importRecords.js';
import { locateRowError } from './createErrorLog.js';
import { readRow } from './groupRows.js';
import { loadGroups } from './loadGroups.js';
import { parseRow } from './parseRow.js';
import { isIdentifier } from './referenceCache.js';
import { isShortenedCell } from './shortenedCells.js';

// A file that was cut during its transfer has lost rows too, so no option applies it.
const ADVICE = 'so the file may be truncated. Export it again, or add a line end if it is complete';

/** Returns whether the key of the group's row, continued in `column`, is that of a stored record without a row. */
async function isShortenedKey(column, { rows: [row], stored }, plan, { transaction, options }) {
  const { source, cells } = row;
  const { recordType } = source;
  // A key that was cut to that of another stored record matters where it makes the first one absent.
  if (stored && !(options.snapshot && recordType.snapshot)) return false;
  if (!recordType.keyColumns.every((name) => isIdentifier(cells[name]))) return false;
  const completions = await listKeyCompletions(transaction, recordType, cells, column.name);
  return completions.some((keyCells) => !plan.hasRow(keyCells));
}

function isShortenedValue(column, { rows: [row], stored, timeZone }, context) {
  if (!stored || column.allowsShortening || (row.isSuperseded && column.ignoresSupersededRows)) return false;
  if (parseRow(row, timeZone, context).values.deleted) return false;
  const storedValue = column.references
    ? context.references.findReference(column.references, 'id', stored[column.field])?.externalId
    : stored[column.field];
  return isShortenedCell(column, row, storedValue, timeZone);
}

/** Returns whether `column` gives a document or message a recipient whose id is the start of another's. */
async function isShortenedRecipient(column, { rows: [row], stored, references }, { transaction }) {
  const recipient = column.name === row.source.recordType.participantColumn && references[column.name];
  if (!recipient || recipient.id === stored?.[column.field]) return false;
  const keyCells = { id: row.source.getCells(row.rowIndex)[column.name] };
  return (await listKeyCompletions(transaction, column.references, keyCells, 'id')).length > 0;
}

async function describeShortening(column, group, plan, context) {
  const symptom = 'is shorter than the stored one';
  if (column.isKey) return (await isShortenedKey(column, group, plan, context)) && symptom;
  if (isShortenedValue(column, group, context)) return symptom;
  return (await isShortenedRecipient(column, group, context)) && "is the start of another participant's id";
}

/** Rejects the import when `source` ends without a line end, in a cell that is the start of its stored value. */
export async function rejectShortenedLastLine(source, plan, context) {
  const { recordType, rowCount } = source;
  if (rowCount === 0 || !source.isUnterminatedRow(rowCount - 1)) return;
  const row = readRow(source, rowCount - 1, context);
  const [group] = await loadGroups(recordType, [[row]], context);

  for (const column of recordType.columns.filter(({ name }) => source.lastCellColumns.includes(name))) {
    const symptom = await describeShortening(column, group, plan, context);
    if (!symptom) continue;
    const message = `${symptom} and has no line end after it, ${ADVICE}`;
    throw context.errorLog.createRejection(locateRowError({ row, column: column.name, message }));
  }
}

/** Rejects the import when `plan` has skipped a last line without a line end. */
export function rejectInvalidLastLine({ invalidUnterminatedRow: row }, { options, errorLog }) {
  // Without skipInvalid, the row's own error rejects the import once every file has been checked.
  if (!row || !options.skipInvalid) return;
  throw errorLog.createRejection(
    locateRowError({ row, message: `is invalid and has no line end, ${ADVICE}` }),
  );
}
