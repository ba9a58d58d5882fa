export async function listUnreferencedStorageKeys(database, storageKeys) {
  const rows = await database.queryRows(
    `SELECT key FROM unnest($1::text[]) AS key
     WHERE NOT EXISTS (SELECT FROM document WHERE storage_key = key)
       AND NOT EXISTS (SELECT FROM account WHERE avatar_key = key)
       AND NOT EXISTS (SELECT FROM staged_file WHERE storage_key = key)`,
    [storageKeys],
  );
  return rows.map((row) => row.key);
}
