import { readFile } from 'node:fs/promises';
import { connectClient } from '../../server/migrate.js';

/** Loads the database that the released `version` stored into the empty database at `databaseUrl`. */
export async function restoreDatabase(version, databaseUrl) {
  const client = await connectClient(databaseUrl);
  await client.query(
    await readFile(new URL(`../storedData/${version}/database.sql`, import.meta.url), 'utf8'),
  );
  await client.end();
}
