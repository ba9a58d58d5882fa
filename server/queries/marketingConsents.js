/** Sets marketing_opt_in and, when that changes it, records the time and `source` ('participant' or 'staff'). */
export async function setMarketingConsent(database, participantId, { isOptedIn, source }) {
  await database.query(
    {
      name: 'set_marketing_consent',
      text: `
        WITH changed AS (
          UPDATE participant SET marketing_opt_in = $2 WHERE id = $1 AND marketing_opt_in <> $2 RETURNING id
        )
        INSERT INTO marketing_consent (participant_id, opted_in, source) SELECT id, $2, $3 FROM changed`,
    },
    [participantId, isOptedIn, source],
  );
}
