import { ensureAccounts } from './accounts.js';

/** Sets marketing_opt_in and, when that changes it, records the time and `source` ('participant' or 'staff'). */
export async function setMarketingConsent(database, participantId, { isOptedIn, source }) {
  await ensureAccounts(database, [participantId]);
  await database.query(
    {
      name: 'set_marketing_consent',
      text: `
        WITH changed AS (
          UPDATE account SET marketing_opt_in = $2 WHERE participant_id = $1 AND marketing_opt_in <> $2 RETURNING 1
        )
        INSERT INTO marketing_consent (participant_id, opted_in, source) SELECT $1, $2, $3 FROM changed`,
    },
    [participantId, isOptedIn, source],
  );
}
