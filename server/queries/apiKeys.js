/** Returns false when `name` is taken. */
export async function insertApiKey(database, name, keyHash) {
  const statement = 'INSERT INTO api_key (name, key_hash) VALUES ($1, $2) ON CONFLICT (name) DO NOTHING';
  return (await database.query(statement, [name, keyHash])).rowCount > 0;
}

export function findApiKey(database, keyHash) {
  return database.queryRow('SELECT name FROM api_key WHERE key_hash = $1', [keyHash]);
}

export function deleteApiKey(database, name) {
  return database.queryRow('DELETE FROM api_key WHERE name = $1 RETURNING name', [name]);
}

export async function listApiKeyNames(database) {
  return (await database.queryRows('SELECT name FROM api_key ORDER BY name')).map((row) => row.name);
}
