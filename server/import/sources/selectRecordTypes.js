import { normaliseName } from '../normaliseName.js';
import { RECORD_TYPES } from '../recordTypes/recordTypes.js';
import { findHeader } from './findHeader.js';

// A worksheet with only an id and a name is a lookup table.
const MIN_COLUMN_COUNT = 3;

const normaliseTableName = (name) =>
  normaliseName(name.replace(/\.(csv|tsv|xlsx)$/i, '')).replace('enrollment', 'enrolment');
// Lets "Participants (2)" and "participants-2031-03-27" match.
const removeDigits = (name) => name.replace(/\d/g, '');

/** Returns the one of the normalised `expectedNames` that `tableName` stands for. */
function findExpectedName(tableName, expectedNames) {
  const name = normaliseTableName(tableName);
  if (expectedNames.includes(name)) return name;
  const matches = [...new Set(expectedNames)].filter((other) => removeDigits(other) === removeDigits(name));
  return matches.length === 1 ? matches[0] : undefined;
}

/** Returns the record types that read the file or worksheet `tableName`. */
export function selectRecordTypes(tableName, { type, mapping = {} }) {
  if (type) return RECORD_TYPES.filter(({ name }) => name === type);

  const selectByName = (recordTypes, getName) => {
    const expectedNames = recordTypes.map((recordType) => normaliseTableName(getName(recordType)));
    const expectedName = findExpectedName(tableName, expectedNames);
    return recordTypes.filter((_, index) => expectedNames[index] === expectedName);
  };
  const mappedTypes = selectByName(
    RECORD_TYPES.filter(({ name }) => name in mapping),
    ({ name }) => mapping[name].file || name,
  );
  return mappedTypes.length > 0 ? mappedTypes : selectByName(RECORD_TYPES, ({ name }) => name);
}

/**
 * Gives each of a workbook's `recordTypes` to those of its untyped `tables` that have all its columns. When no
 * worksheet has them or is named after a record type, the one with the most of them takes it.
 */
export function assignWorkbookTypes(tables, recordTypes, mapping) {
  const untypedTables = tables.filter((table) => table.recordTypes.length === 0);
  for (const recordType of recordTypes) {
    const headers = untypedTables
      .map((table) => ({ table, ...findHeader(table.rows, [recordType], mapping) }))
      .sort((left, right) => right.matches.length - left.matches.length);
    const selectedHeaders = headers.filter(
      ({ isPartial, matches }) => !isPartial && matches.length >= MIN_COLUMN_COUNT,
    );
    if (selectedHeaders.length === 0 && untypedTables.length === tables.length) {
      selectedHeaders.push(headers[0]);
    }
    for (const { table } of selectedHeaders) table.recordTypes.push(recordType);
  }
}
