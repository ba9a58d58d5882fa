import { listStoredRecords } from '../queries/importRecords.js';
import { isIdentifier } from './referenceCache.js';

function findGroupReference({ rows, stored }, { name, field, references: referencedType }, references) {
  for (const { cells } of rows) {
    const reference = references.findReference(referencedType, 'externalId', cells[name]);
    if (reference) return reference;
  }
  const lacksColumn = rows.every(({ cells }) => cells[name] === undefined);
  return lacksColumn ? references.findReference(referencedType, 'id', stored?.[field]) : undefined;
}

/** Returns the key of the row with `cells` as stored fields. An unreadable part is undefined. */
function buildKeyRecord({ columns }, cells, references) {
  const keyRecord = {};
  for (const { name, field, isKey, references: referencedType } of columns) {
    if (!isKey) continue;
    if (referencedType) {
      keyRecord[field] = references.findReference(referencedType, 'externalId', cells[name])?.id;
    } else if (isIdentifier(cells[name])) keyRecord[field] = cells[name];
  }
  return keyRecord;
}

/**
 * Reads what the database holds for `groups`, and returns `{ rows, stored, references, timeZone }` for each.
 * `references` has, by column, the record that the rows name or, if they lack the column, that `stored` does.
 * `timeZone` is that of the last reference that has one.
 */
export async function loadGroups(recordType, groups, { transaction, references, config }) {
  const referenceColumns = recordType.columns.filter((column) => column.references);
  const allRows = groups.flat();
  for (const column of referenceColumns) {
    const externalIds = allRows.map(({ cells }) => cells[column.name]);
    await references.loadReferences(column.references, 'externalId', externalIds);
  }

  const keyRecords = groups.map(([{ cells }]) => buildKeyRecord(recordType, cells, references));
  const storedRecords = await listStoredRecords(transaction, recordType, keyRecords);
  for (const column of referenceColumns.filter(({ isKey }) => !isKey)) {
    const ids = storedRecords.map((stored) => stored[column.field]);
    await references.loadReferences(column.references, 'id', ids);
  }

  return groups.map((rows, index) => {
    const group = { rows, stored: storedRecords[index], references: {}, timeZone: config.providerTimeZone };
    for (const column of referenceColumns) {
      const reference = findGroupReference(group, column, references);
      group.references[column.name] = reference;
      group.timeZone = reference?.timeZone ?? group.timeZone;
    }
    return group;
  });
}
