/** Returns each alias as `aliasId`, with the `externalId` of the participant that it reaches. */
export function listParticipantAliases(database) {
  return database.queryRows(
    `SELECT participant_alias.external_id AS "aliasId", participant.external_id AS "externalId",
            is_superseded AS "isSuperseded"
     FROM participant_alias JOIN participant ON participant.id = participant_id`,
  );
}

/** Stores each of `variants` (`{ variantId, externalId, isSuperseded }`) whose participant exists. */
export async function insertCaseVariants(database, variants) {
  await database.query(
    `INSERT INTO participant_alias (external_id, participant_id, is_superseded)
     SELECT "variantId", id, "isSuperseded"
     FROM json_to_recordset($1) AS variant("variantId" text, "externalId" text, "isSuperseded" boolean)
     JOIN participant ON external_id = "externalId"`,
    [JSON.stringify(variants)],
  );
}

/** Returns those of `externalIds` under which a participant is stored. */
export async function listStoredIds(database, externalIds) {
  const rows = await database.queryRows('SELECT external_id FROM participant WHERE external_id = ANY($1)', [
    externalIds,
  ]);
  return rows.map((row) => row.external_id);
}

/** Returns `{ externalId, address }` for each participant who owns or shares one of the distinct `addresses`. */
export function listAddressHolders(database, addresses) {
  return database.queryRows(
    `SELECT external_id AS "externalId", address FROM unnest($1::text[]) address JOIN participant ON email = address
     UNION ALL
     SELECT external_id, address FROM unnest($1::text[]) address JOIN participant ON shared_email = address`,
    [addresses],
  );
}

export async function countParticipants(database) {
  return (await database.queryRow('SELECT count(*)::int FROM participant')).count;
}
