import { readFile } from 'node:fs/promises';
import { connectClient } from '../../server/migrate.js';

/** Loads the database that the released `version` stored into the empty database at `databaseUrl`, after `editDump`. */
export async function restoreDatabase(version, databaseUrl, editDump = (dump) => dump) {
  const client = await connectClient(databaseUrl);
  await client.query(
    editDump(await readFile(new URL(`../storedData/${version}/database.sql`, import.meta.url), 'utf8')),
  );
  await client.end();
}
