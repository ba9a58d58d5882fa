import { FLAG } from '../cells/columnTypes.js';

export const DELETED_COLUMN = { type: FLAG, isOptional: true, defaultValue: false, isStored: false };

/**
 * Completes the description of an importable record type.
 *
 * - `name`, `table`.
 * - `columns`: per column name, its `type` and optionally
 *   - `isOptional`: the column may be missing. An empty cell then clears the value, unless there is a
 *     `defaultValue` (or a function of the import context), in which case it keeps the stored value.
 *   - `allowsEmpty`: the column is required but its cells may be empty.
 *   - `references`: the record type that the value identifies.
 *   - `field`: the stored field, when its name differs. `isStored: false` for none.
 * - `keyColumns`: the columns that identify a row; `['id']` by default.
 * - `derivedFields`: stored fields that have no column.
 * - `participantColumn`: the column that names the row's participant; `participantId` by default.
 * - `snapshot`: `listStoredKeys` gives the records that a snapshot must list, `removal` the change for an
 *   absent one.
 *
 * Optional hooks, in the order they run. A `change` is `{ action, record, stored, source, rowIndex }`.
 *
 * - `completeRecord({ record, stored, references, source }, context)` edits `record`; it may be async.
 * - `validateRecord({ record, stored }, context)` returns `{ column, message }` for an invalid record.
 * - `reviewChanges(changes, context, plan)` checks across rows and calls `plan.rejectChange`.
 * - `beforeWrite(changes, context)` and `afterWrite(changes, context)` can run several times in one import.
 */
export function defineRecordType({ columns, keyColumns = ['id'], derivedFields = [], ...description }) {
  const columnList = Object.entries(columns).map(([name, column]) => ({
    name,
    field: name === 'id' ? 'externalId' : name,
    isStored: true,
    ...column,
  }));
  const listFields = (predicate) => columnList.filter(predicate).map((column) => column.field);
  return {
    participantColumn: 'participantId',
    ...description,
    columns: columnList,
    keyColumns,
    derivedFields,
    keyFields: listFields((column) => keyColumns.includes(column.name)),
    storedFields: [...listFields((column) => column.isStored), ...derivedFields],
  };
}

/** Returns the `validateRecord` result for a `record` whose `endField` must follow its `startField`. */
export function validateInterval(record, startField, endField) {
  if (record[endField] > record[startField]) return undefined;
  const [start, end] = [record[startField].toISOString(), record[endField].toISOString()];
  return { column: endField, message: `(${end}) must be later than ${startField} (${start})` };
}
