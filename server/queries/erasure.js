/** Deletes `participantId` with all that references it, and returns the storage keys of their files. */
export async function deleteParticipant(transaction, participantId) {
  const rows = await transaction.queryRows(
    `WITH deleted AS (DELETE FROM participant WHERE id = $1 RETURNING external_id),
     recorded AS (
       INSERT INTO erased_participant
       SELECT sha256(convert_to(external_id, 'UTF8'))
       FROM (SELECT external_id FROM deleted UNION SELECT external_id FROM participant_alias WHERE participant_id = $1) ids
       ON CONFLICT DO NOTHING
     )
     SELECT avatar_key AS key FROM account WHERE participant_id = $1 AND avatar_key IS NOT NULL
     UNION ALL
     SELECT storage_key FROM document WHERE participant_id = $1`,
    [participantId],
  );
  return rows.map((row) => row.key);
}

export async function listErasedIdHashes(database) {
  const rows = await database.queryRows(
    "SELECT encode(external_id_hash, 'hex') AS hash FROM erased_participant",
  );
  return rows.map((row) => row.hash);
}
