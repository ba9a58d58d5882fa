export async function insertWithdrawnHashes(database, hashes) {
  await database.query('INSERT INTO withdrawn_record SELECT unnest($1::text[]) ON CONFLICT DO NOTHING', [
    hashes,
  ]);
}

/** Returns those of `hashes` that belong to a withdrawn record. */
export async function listWithdrawnHashes(database, hashes) {
  const rows = await database.queryRows('SELECT hash FROM withdrawn_record WHERE hash = ANY($1)', [hashes]);
  return rows.map((row) => row.hash);
}
