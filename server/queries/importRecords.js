// Table and field names in this module come from the record type descriptions, never from imported data.

const convertToColumnName = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const formatColumnList = (fields) => fields.map(convertToColumnName).join(', ');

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

export function listReferences(database, { table }, externalIds) {
  const source = REFERENCE_SOURCES[table] ?? `SELECT external_id, id FROM ${table}`;
  return database.queryRows(
    `SELECT * FROM (${source}) reference("externalId") WHERE "externalId" = ANY($1)`,
    [externalIds],
  );
}

/** Returns an array that holds, at the index of each of `records`, the stored record with the same key. */
export async function listStoredRecords(database, { table, keyFields, storedFields }, records) {
  const selectList = storedFields.map((field) => `stored.${convertToColumnName(field)} AS "${field}"`);
  const rows = await database.queryRows(
    `SELECT ordinality::int, stored.id, ${selectList.join(', ')}
     FROM json_populate_recordset(NULL::${table}, $1) WITH ORDINALITY AS imported
     JOIN ${table} stored USING (${formatColumnList(keyFields)})`,
    [JSON.stringify(convertToRows(records, keyFields))],
  );
  const storedRecords = new Array(records.length);
  for (const row of rows) storedRecords[row.ordinality - 1] = row;
  return storedRecords;
}

/** Returns the stored records whose `field` is one of `values`. */
export function listRecordsByField(database, { table, storedFields }, field, values) {
  const selectList = storedFields.map((name) => `${convertToColumnName(name)} AS "${name}"`);
  return database.queryRows(
    `SELECT id, ${selectList.join(', ')} FROM ${table} WHERE ${convertToColumnName(field)} = ANY($1)`,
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
export async function updateRecords(database, { table, storedFields }, patches) {
  const columnList = formatColumnList(storedFields);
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
