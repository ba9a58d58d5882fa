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

/** Lists the documents and photos, or those of `storageKeys`, under the provider's id of the document or participant. */
export function listFileReferences(database, storageKeys = null) {
  return database.queryRows(
    `SELECT * FROM (
       SELECT 'document' AS type, external_id AS id, storage_key AS "storageKey" FROM document
       UNION ALL
       SELECT 'photo', external_id, avatar_key FROM participant_account WHERE avatar_key IS NOT NULL
     ) reference
     WHERE $1::text[] IS NULL OR "storageKey" = ANY($1) ORDER BY type, id`,
    [storageKeys],
  );
}
