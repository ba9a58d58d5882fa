import { FLAG } from '../cells/columnTypes.js';
import { formatLocalInstant } from '../cells/parseInstant.js';

export const DELETED_COLUMN = { type: FLAG, isOptional: true, defaultValue: false, isStored: false };

/**
 * Completes the description of an importable record type.
 *
 * - `name`, `table`.
 * - `columns`: per column name, its `type` and optionally
 *   - `isOptional`: a new record can lack the column. An empty cell then clears the value, unless there is a
 *     `defaultValue` (or a function of the import context), in which case it keeps the stored value.
 *   - `allowsEmpty`: a new record needs the column, but its cells may be empty.
 *   - `isRequiredIn(row)`: overrides whether the row of a new record needs the column.
 *   - `references`: the record type that the value identifies.
 *   - `field`: the stored field, when its name differs. `isStored: false` for none.
 *   - `chooseSpelling(left, right)`: one of two different values that are no conflict, or undefined.
 *   - `ignoresSupersededRows`: rows under an id that a merge has superseded do not set it.
 *   - `allowsShortening`: a value shorter than the stored one is no sign of a truncated file.
 * - `keyColumns`: the columns that identify a row; `['id']` by default. `formatKey(keyCells)` names a record.
 * - `derivedFields`: stored fields that have no column.
 * - `reportedFields`: what the change set keeps of a type with very many records; all stored fields by default.
 * - `participantColumn`: the column that names the row's participant; `participantId` by default.
 * - `requiresEveryRow`: one invalid row rejects its record, whatever other rows with that key say.
 * - `snapshot`: `listStoredKeys` gives the records that a snapshot must list, `selectRemovals` the absent ones
 *   to remove, and `removedFields` what such a record becomes.
 *
 * Optional hooks, in the order they run. A `group` is `{ record, stored, rows, references, timeZone }`; a
 * `change` is `{ record, stored, rows }`, with its `action` from `beforeWrite` on.
 *
 * - `beforeRows(sources, context)`.
 * - `selectRows(parsedRows)` returns those of several rows with one key that are merged.
 * - `completeRecord(group, context)` edits `record`. It may be async, but runs no query.
 * - `validateRecord(group, context)` returns `{ column, message }` for an invalid record.
 * - `reviewChanges(changes, context, plan)` edits records or calls `plan.rejectChange`. It gets one batch at a
 *   time, and at the end, together, the changes for which `defersChange(change, context)` is true.
 * - `beforeWrite(changes, context)` and `afterWrite(changes, context)` can run several times in one import.
 * - `afterRows(plan, context)`.
 */
export function defineRecordType({ columns, keyColumns = ['id'], derivedFields = [], ...description }) {
  const columnList = Object.entries(columns).map(([name, column]) => ({
    name,
    field: name === 'id' ? 'externalId' : name,
    isStored: true,
    isKey: keyColumns.includes(name),
    ...column,
  }));
  const listFields = (isIncluded) => columnList.filter(isIncluded).map((column) => column.field);
  const storedFields = [...listFields((column) => column.isStored), ...derivedFields];
  return {
    reportedFields: storedFields,
    participantColumn: 'participantId',
    formatKey: ({ id }) => id,
    ...description,
    columns: columnList,
    keyColumns,
    derivedFields,
    keyFields: listFields((column) => column.isKey),
    storedFields,
  };
}

export const hasFilledCell = ({ rows }, columnName) => rows.some(({ cells }) => cells[columnName]);

/** Parses `storedText` as a cell of `type`, for a comparison. Version 1.0.0 stored entities and tags as they were. */
export const reparseStoredText = (type, storedText) => type.schema.safeParse(storedText).data;

/** Returns the `validateRecord` result for a `record` whose `endField` must follow its `startField`. */
export function validateInterval({ record, rows, timeZone }, startField, endField) {
  if (record[endField] > record[startField]) return undefined;
  const [start, end] = [startField, endField].map((field) => formatLocalInstant(record[field], timeZone));
  return hasFilledCell({ rows }, endField)
    ? { column: endField, message: `(${end}) must be later than ${startField} (${start})` }
    : { column: startField, message: `(${start}) must be earlier than the stored ${endField} (${end})` };
}
