// Table and field names in this module come from the record type descriptions, never from imported data.

const convertToColumnName = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const formatColumnList = (fields) => fields.map(convertToColumnName).join(', ');
const formatSelectList = (fields) =>
  ['id', ...fields].map((field) => `stored.${convertToColumnName(field)} AS "${field}"`).join(', ');

/** Returns `records` as objects that hold only `fields`, under their column names. */
function convertToRows(records, fields) {
  const columnNames = fields.map(convertToColumnName);
  return records.map((record) => {
    const row = {};
    fields.forEach((field, index) => (row[columnNames[index]] = record[field]));
    return row;
  });
}

// What a referring row needs to know about a referenced record, where that is more than its id.
const REFERENCE_SOURCES = {
  question: 'SELECT id AS external_id, id FROM evaluation_form',
  venue: 'SELECT external_id, id, time_zone AS "timeZone" FROM venue',
  course_run: `
    SELECT course_run.external_id, course_run.id, cancelled, time_zone AS "timeZone"
    FROM course_run JOIN venue ON venue.id = venue_id`,
};

/** Returns the referenced records whose `field`, 'externalId' or 'id', is one of `values`. */
export function listReferences(database, { table }, field, values) {
  const source = REFERENCE_SOURCES[table] ?? `SELECT external_id, id FROM ${table}`;
  return database.queryRows(`SELECT * FROM (${source}) reference("externalId") WHERE "${field}" = ANY($1)`, [
    values,
  ]);
}

/** Returns the key cells of the stored records that differ from `keyCells` by a longer text in `columnName`. */
export async function listKeyCompletions(database, { table, columns }, keyCells, columnName) {
  const keyColumns = columns.filter(({ isKey }) => isKey);
  const formatCell = ({ field, references }) =>
    references
      ? `(SELECT external_id FROM ${references.table} WHERE id = ${convertToColumnName(field)})`
      : convertToColumnName(field);
  const completion = formatCell(keyColumns.find(({ name }) => name === columnName));
  const conditions = keyColumns.map(({ name, field, references }, index) => {
    const parameter = `$${index + 1}`;
    if (name === columnName) {
      return `starts_with(${completion}, ${parameter}) AND ${completion} <> ${parameter}`;
    }
    const value = references
      ? `(SELECT id FROM ${references.table} WHERE external_id = ${parameter})`
      : parameter;
    return `${convertToColumnName(field)} = ${value}`;
  });
  const rows = await database.queryRows(
    `SELECT ${completion} AS completion FROM ${table} WHERE ${conditions.join(' AND ')}`,
    keyColumns.map(({ name }) => keyCells[name]),
  );
  return rows.map((row) => ({ ...keyCells, [columnName]: row.completion }));
}

/** Returns a sparse array that holds, at the index of each of `records`, the stored record with the same key. */
export async function listStoredRecords(database, { table, keyFields, storedFields }, records) {
  // LIMIT tells the planner when there are fewer records than the 100 that it assumes.
  const rows = await database.queryRows(
    `SELECT ordinality::int, ${formatSelectList(storedFields)}
     FROM (SELECT * FROM json_populate_recordset(NULL::${table}, $1) WITH ORDINALITY LIMIT $2) imported
     JOIN ${table} stored USING (${formatColumnList(keyFields)})`,
    [JSON.stringify(convertToRows(records, keyFields)), records.length],
  );
  const storedRecords = new Array(records.length);
  for (const row of rows) storedRecords[row.ordinality - 1] = row;
  return storedRecords;
}

/** Returns the stored records whose `field` is one of `values`. */
export function listRecordsByField(database, { table, storedFields }, field, values) {
  return database.queryRows(
    `SELECT ${formatSelectList(storedFields)} FROM ${table} stored WHERE ${convertToColumnName(field)} = ANY($1)`,
    [values],
  );
}

export async function insertRecords(database, { table, storedFields }, records) {
  const fields = ['id', ...storedFields];
  const columnList = formatColumnList(fields);
  await database.query(
    `INSERT INTO ${table} (${columnList}) SELECT ${columnList} FROM json_populate_recordset(NULL::${table}, $1)`,
    [JSON.stringify(convertToRows(records, fields))],
  );
}

/**
 * Applies `patches`, each an `id` with the fields that change. Other columns keep their current values, so
 * a revocation that commits during the import is not overwritten.
 */
export async function updateRecords(database, { table, keyFields, storedFields }, patches) {
  // Naming a unique column would lock the row against inserts that reference it, such as a sign-in.
  const columnList = formatColumnList(storedFields.filter((field) => !keyFields.includes(field)));
  await database.query(
    `UPDATE ${table} stored SET (${columnList}) = (SELECT ${columnList} FROM jsonb_populate_record(stored, patch))
     FROM jsonb_array_elements($1) AS patch
     WHERE stored.id = (patch ->> 'id')::uuid`,
    [JSON.stringify(convertToRows(patches, ['id', ...storedFields]))],
  );
}

export async function deleteRecords(database, { table }, ids) {
  await database.query(`DELETE FROM ${table} WHERE id = ANY($1)`, [ids]);
}

export async function analyseTable(database, { table }) {
  await database.query(`ANALYZE ${table}`);
}

export async function getTransactionTime(transaction) {
  return (await transaction.queryRow('SELECT now()')).now;
}
